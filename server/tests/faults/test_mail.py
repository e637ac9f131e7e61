import aiosmtplib
import pytest
from tenacity import wait_none

from stoopside.mail.mailer import MAX_ATTEMPT_COUNT, Mailer

EMAIL = "maya@example.org"
TEMPORARY_FAILURE = aiosmtplib.SMTPDataError(451, f"Try {EMAIL} again later")


def build_recipient_refusal(code):
    refusal = aiosmtplib.SMTPRecipientRefused(code, f"{EMAIL} is refused", EMAIL)
    return aiosmtplib.SMTPRecipientsRefused([refusal])


@pytest.fixture
def request_code(client, monkeypatch):
    send_message = aiosmtplib.send
    monkeypatch.setattr(Mailer._deliver_with_retries.retry, "wait", wait_none())

    async def request_code(*errors):
        """Request a code from a mail server that fails with each of `errors`, then accepts."""
        remaining_errors = list(errors)

        async def fail_or_send(*arguments, **options):
            if remaining_errors:
                raise remaining_errors.pop(0)
            return await send_message(*arguments, **options)

        monkeypatch.setattr(aiosmtplib, "send", fail_or_send)
        (await client.post("/auth/request-code", json={"email": EMAIL})).raise_for_status()

    return request_code


async def test_mail_is_retried_until_it_is_delivered(request_code, mail_sink):
    await request_code(ConnectionRefusedError(), TEMPORARY_FAILURE, build_recipient_refusal(450))

    assert [mail.recipient for mail in mail_sink.mails] == [EMAIL]


async def test_mail_to_an_unknown_mailbox_is_not_retried(request_code, mail_sink):
    await request_code(build_recipient_refusal(550))

    assert mail_sink.mails == []


async def test_failure_is_logged_with_its_code_and_no_address(request_code, caplog):
    await request_code(TEMPORARY_FAILURE)

    assert "smtp_code=451" in caplog.text
    assert EMAIL not in caplog.text


async def test_abandoned_mail_is_logged(request_code, caplog):
    await request_code(*[TEMPORARY_FAILURE] * MAX_ATTEMPT_COUNT)

    assert f"abandoned after attempt_count={MAX_ATTEMPT_COUNT}" in caplog.text
