import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Annotated

import aiosmtplib
from fastapi import Depends, Request
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from tenacity import retry, retry_if_result, stop_after_attempt, wait_exponential

from stoopside.settings import Settings

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 5
SMTP_TIMEOUT_SECONDS = 20
FIRST_PERMANENT_SMTP_CODE = 500

templates = Environment(
    loader=PackageLoader("stoopside.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


class Mailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(
        self, recipient: str, subject: str, template_name: str, **context: object
    ) -> None:
        """Send a mail that must not be stored, retrying in memory. A failure is only logged."""
        message = self.build_message(recipient, subject, template_name, **context)
        await self._deliver_with_retries(message, recipient)

    def build_message(
        self, recipient: str, subject: str, template_name: str, **context: object
    ) -> EmailMessage:
        """Render the text and HTML versions of a template."""
        context |= {"subject": subject, "movement_name": self._settings.movement_name}
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = recipient
        message["Subject"] = _sanitize_header(subject)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        message.set_content(templates.get_template(f"{template_name}.txt").render(context))
        message.add_alternative(
            templates.get_template(f"{template_name}.html").render(context), subtype="html"
        )
        return message

    @retry(
        retry=retry_if_result(lambda is_finished: not is_finished),
        stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
        wait=wait_exponential(exp_base=3),
        retry_error_callback=lambda state: logger.error(
            "mail abandoned after attempt_count=%d", state.attempt_number
        ),
    )
    async def _deliver_with_retries(self, message: EmailMessage, recipient: str) -> bool:
        return await self.attempt_delivery(message, recipient)

    async def attempt_delivery(self, message: EmailMessage, recipient: str) -> bool:
        """Return whether the message was delivered, or its recipient permanently refused."""
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                local_hostname=settings.public_url.host,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            [refusal] = error.recipients
            _log_failure(message, refusal)
            return refusal.code >= FIRST_PERMANENT_SMTP_CODE
        except (aiosmtplib.SMTPException, OSError) as error:
            _log_failure(message, error)
            return False
        return True


def _sanitize_header(text: str) -> str:
    """Remove line breaks, and break up "=?": it starts an encoded word, which can hold one."""
    return " ".join(text.split()).replace("=?", "= ?")


def _log_failure(message: EmailMessage, error: Exception) -> None:
    """The text of an SMTP reply is left out, because it can quote the recipient's address."""
    logger.warning(
        "mail %s failed: %s, smtp_code=%s",
        message["Message-ID"].strip("<").partition("@")[0],
        type(error).__name__,
        getattr(error, "code", None),
    )


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


AppMailer = Annotated[Mailer, Depends(get_mailer)]
