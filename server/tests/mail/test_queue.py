import asyncio
from contextlib import contextmanager
from datetime import UTC, datetime
from unittest.mock import patch

import aiosmtplib
import pytest
import time_machine
from sqlalchemy import func, select, update
from tenacity import wait_none

from stoopside.mail.mailer import Mailer
from stoopside.mail.models import QueuedMail
from stoopside.mail.queue import MAX_CONCURRENT_MAILS, MAX_MAIL_AGE, RETRY_DELAY
from stoopside.maintenance.scheduler import create_scheduler
from tests.support.faults import wait_until
from tests.support.feed import create_event, set_rsvp
from tests.support.server import run_workers


@contextmanager
def fail_smtp(error=ConnectionRefusedError):
    with patch("aiosmtplib.send", side_effect=error) as send:
        yield send


async def count_queued_mails(session_factory):
    async with session_factory() as session:
        return await session.scalar(select(func.count(QueuedMail.id)))


def set_cancelled(organizer, event, is_cancelled=True):
    return organizer.patch(f"/events/{event['id']}", json={"cancelled": is_cancelled})


@pytest.fixture
async def event(organizer, volunteer):
    event = await create_event(organizer, title="Rally")
    await set_rsvp(volunteer, event)
    return event


@pytest.fixture
async def attendees(event, volunteer, create_account):
    """More attendees than one batch of mail holds."""
    accounts = [await create_account() for _ in range(2 * MAX_CONCURRENT_MAILS)]
    for account in accounts:
        await set_rsvp(account, event)
    return [volunteer, *accounts]


@pytest.fixture
async def unsent_cancellation(organizer, event):
    with fail_smtp():
        await set_cancelled(organizer, event)


@pytest.fixture
def run_mail_job(session_factory, settings):
    job = create_scheduler(session_factory, settings).get_job("mail")

    async def run_mail_job(delay, worker_count=1):
        with time_machine.travel(datetime.now(UTC) + delay):
            await asyncio.gather(*(job.func(*job.args) for _ in range(worker_count)))

    return run_mail_job


async def test_unsent_cancellation_is_mailed_by_a_newly_started_server(
    environment, server_log_path, session_factory, mail_sink, volunteer, unsent_cancellation
):
    async with session_factory.begin() as session:
        await session.execute(update(QueuedMail).values(next_attempt_at=QueuedMail.created_at))

    async with run_workers(environment, server_log_path):
        await wait_until(lambda: mail_sink.mails)

    mails = [(mail.recipient, mail.subject) for mail in mail_sink.mails]
    assert mails == [(volunteer.email, "Cancelled: Rally")]


async def test_mail_is_queued_with_the_change_that_it_reports(organizer, event, session_factory):
    with patch("starlette.background.BackgroundTasks.add_task"):
        await organizer.delete(f"/events/{event['id']}")

    assert await count_queued_mails(session_factory) == 1


async def test_delivered_mail_leaves_the_queue(organizer, event, attendees, session_factory):
    await set_cancelled(organizer, event)

    assert await count_queued_mails(session_factory) == 0


async def test_failed_mail_waits_for_the_retry_delay(unsent_cancellation, run_mail_job, mail_sink):
    await run_mail_job(RETRY_DELAY / 2)

    assert mail_sink.mails == []


async def test_concurrent_workers_send_each_mail_once(
    organizer, event, attendees, run_mail_job, mail_sink
):
    with fail_smtp():
        await set_cancelled(organizer, event)

    await run_mail_job(RETRY_DELAY, worker_count=4)

    recipients = [mail.recipient for mail in mail_sink.mails]
    assert sorted(recipients) == sorted(account.email for account in attendees)


async def test_outage_costs_one_batch_of_attempts(organizer, event, attendees):
    with fail_smtp() as send:
        await set_cancelled(organizer, event)

    assert send.call_count == MAX_CONCURRENT_MAILS


async def test_retried_mail_precedes_a_later_one(
    organizer, event, unsent_cancellation, run_mail_job, mail_sink
):
    await set_cancelled(organizer, event, is_cancelled=False)

    await run_mail_job(RETRY_DELAY)

    assert [mail.subject for mail in mail_sink.mails] == ["Cancelled: Rally", "Back on: Rally"]


async def test_mail_to_an_unknown_mailbox_leaves_the_queue(
    organizer, volunteer, event, session_factory
):
    refusal = aiosmtplib.SMTPRecipientRefused(550, "No such mailbox", volunteer.email)

    with fail_smtp(aiosmtplib.SMTPRecipientsRefused([refusal])):
        await set_cancelled(organizer, event)

    assert await count_queued_mails(session_factory) == 0


async def test_expired_mail_is_abandoned_with_a_log_entry(
    unsent_cancellation, run_mail_job, mail_sink, caplog
):
    await run_mail_job(MAX_MAIL_AGE)

    assert mail_sink.mails == []
    assert "mail_count=1" in caplog.text


async def test_account_deletion_removes_its_mail(volunteer, unsent_cancellation, session_factory):
    (await volunteer.delete("/me")).raise_for_status()

    assert await count_queued_mails(session_factory) == 0


async def test_toggle_that_is_off_stops_the_mail(organizer, volunteer, event, mail_sink):
    await volunteer.patch("/me", json={"notifyEvents": False})

    await set_cancelled(organizer, event)

    assert mail_sink.mails == []


async def test_sign_in_code_is_never_queued(client, session_factory, monkeypatch):
    monkeypatch.setattr(Mailer._deliver_with_retries.retry, "wait", wait_none())

    with fail_smtp():
        response = await client.post("/auth/request-code", json={"email": "maya@example.org"})

    assert (response.status_code, await count_queued_mails(session_factory)) == (200, 0)
