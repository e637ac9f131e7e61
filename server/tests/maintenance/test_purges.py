from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from stoopside.auth.models import SignInChallenge, UserSession
from stoopside.files.models import FileKind, StoredFile
from stoopside.maintenance.purges import PURGE_LOCK_KEY
from stoopside.maintenance.scheduler import create_scheduler
from stoopside.notifications.models import InboxEntry, Notification
from stoopside.rate_limits.models import RateLimitWindow
from tests.support.notifications import send_notification


@pytest.fixture
def purge_and_count(session_factory, settings):
    """Run the scheduled job after `delay`, and count the remaining rows of `model`."""
    job = create_scheduler(session_factory, settings).get_job("purge")

    async def purge_and_count(model, delay):
        with time_machine.travel(datetime.now(UTC) + delay):
            await job.func(*job.args)
        async with session_factory() as session:
            return await session.scalar(select(func.count()).select_from(model))

    return purge_and_count


@pytest.mark.parametrize(
    ("model", "retention"),
    [
        (SignInChallenge, timedelta(minutes=70)),
        (RateLimitWindow, timedelta(hours=1)),
        (StoredFile, timedelta(days=1)),
        (UserSession, timedelta(days=90)),
        (Notification, timedelta(days=90)),
        (InboxEntry, timedelta(days=90)),
    ],
)
async def test_row_is_kept_for_its_retention_period(
    app, client, volunteer, session_factory, purge_and_count, model, retention
):
    await client.post("/auth/request-code", json={"email": "new@example.org"})
    await send_notification(app, volunteer)
    async with session_factory.begin() as session:
        session.add(StoredFile(kind=FileKind.PDF))
    margin = timedelta(minutes=5)

    assert await purge_and_count(model, retention - margin) == 1
    assert await purge_and_count(model, retention + margin) == 0


async def test_lock_count_outlives_the_code(session_factory, purge_and_count):
    async with session_factory.begin() as session:
        session.add(SignInChallenge(email="locked@example.org", lock_count=8))

    assert await purge_and_count(SignInChallenge, timedelta(days=13)) == 1
    assert await purge_and_count(SignInChallenge, timedelta(days=15)) == 0


async def test_job_does_nothing_while_another_worker_holds_the_lock(
    volunteer, session_factory, purge_and_count
):
    async with session_factory.begin() as other_worker_session:
        await other_worker_session.execute(select(func.pg_advisory_xact_lock(PURGE_LOCK_KEY)))

        assert await purge_and_count(UserSession, timedelta(days=91)) == 1
