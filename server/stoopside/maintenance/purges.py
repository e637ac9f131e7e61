from datetime import timedelta

from sqlalchemy import Delete, and_, delete, func, select

from stoopside.auth.models import SignInChallenge, UserSession
from stoopside.auth.sessions import IDLE_TIMEOUT
from stoopside.database import SessionFactory
from stoopside.files.purge import purge_unattached_files
from stoopside.notifications.models import Notification
from stoopside.orm import get_current_time
from stoopside.rate_limits.models import RateLimitWindow
from stoopside.settings import Settings

NOTIFICATION_RETENTION = timedelta(days=90)
# A challenge also holds the request times of its email, so it outlives the request window.
CHALLENGE_RETENTION = timedelta(hours=1)
# Deleting a challenge resets its failure and lock counts, which must not speed up guessing.
FAILED_CHALLENGE_RETENTION = timedelta(days=14)

PURGE_LOCK_KEY = func.hashtextextended("purge_expired_data", 0)


async def purge_expired_data(session_factory: SessionFactory, settings: Settings) -> None:
    """Every worker calls this at the same time, and the one that gets the lock does the work."""
    async with session_factory.begin() as lock_session:
        if not await lock_session.scalar(select(func.pg_try_advisory_xact_lock(PURGE_LOCK_KEY))):
            return
        # Separate transactions, so that a sign-in never waits for the purge of another table.
        for statement in _build_deletions():
            async with session_factory.begin() as session:
                await session.execute(statement)
        await purge_unattached_files(session_factory, settings)


def _build_deletions() -> list[Delete]:
    now = get_current_time()
    has_no_failures = and_(SignInChallenge.failure_count == 0, SignInChallenge.lock_count == 0)
    return [
        delete(SignInChallenge).where(
            SignInChallenge.expires_at < now - CHALLENGE_RETENTION, has_no_failures
        ),
        delete(SignInChallenge).where(
            SignInChallenge.expires_at < now - FAILED_CHALLENGE_RETENTION
        ),
        delete(UserSession).where(UserSession.last_used_at < now - IDLE_TIMEOUT),
        delete(Notification).where(Notification.created_at < now - NOTIFICATION_RETENTION),
        delete(RateLimitWindow).where(RateLimitWindow.ends_at < now),
    ]
