"""An SMTP server on loopback that records mail instead of delivering it."""

import re
import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

CODE_SUBJECT = re.compile(r"(\d{6}) is your .* sign-in code")


@dataclass(frozen=True)
class RecordedMail:
    recipient: str
    subject: str
    text: str
    html: str
    code: str | None


class MailSink:
    def __init__(self, on_mail: Callable[[RecordedMail], None] | None) -> None:
        self.port = find_free_port()
        self.mails: list[RecordedMail] = []
        self._on_mail = on_mail

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text, html = (part.get_content() for part in message.iter_parts())
        subject = str(message["Subject"])
        code_match = CODE_SUBJECT.fullmatch(subject)
        code = code_match[1] if code_match else None
        mail = RecordedMail(envelope.rcpt_tos[0], subject, text, html, code)
        self.mails.append(mail)
        if self._on_mail:
            self._on_mail(mail)
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_mail_sink(on_mail: Callable[[RecordedMail], None] | None = None) -> Iterator[MailSink]:
    sink = MailSink(on_mail)
    controller = Controller(sink, hostname="127.0.0.1", port=sink.port, server_hostname="localhost")
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()
