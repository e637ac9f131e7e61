"""Issue and verify the six-digit sign-in codes."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.auth.models import SignInChallenge
from stoopside.errors import ApiError, RateLimitedError
from stoopside.orm import get_current_time
from stoopside.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
FIRST_LOCK_MINUTES = 15
MAX_LOCK_MINUTES = 24 * 60
MIN_REQUEST_INTERVAL = timedelta(seconds=30)
REQUEST_WINDOW = timedelta(hours=1)
MAX_REQUESTS_PER_WINDOW = 5


class WrongCodeError(ApiError):
    status_code = 401
    code = "wrong_code"

    def __init__(self, remaining_attempts: int | None = None) -> None:
        super().__init__("code does not match a live code of this email")
        self.body.remaining_attempts = remaining_attempts


class ExpiredCodeError(ApiError):
    status_code = 410
    code = "expired_code"


class EmailLockedError(RateLimitedError):
    code = "email_locked"


def compute_hmac(settings: Settings, message: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, message.encode(), "sha256").hexdigest()


async def issue_code(session: AsyncSession, settings: Settings, email: str) -> str:
    """Replace the code of `email`. The failure count carries over to the new code."""
    # The no-op update locks an existing row and returns it.
    result = await session.scalars(
        insert(SignInChallenge)
        .values(email=email)
        .on_conflict_do_update(index_elements=[SignInChallenge.email], set_={"email": email})
        .returning(SignInChallenge)
    )
    challenge = result.one()
    now = get_current_time()
    _check_not_locked(challenge, now)
    _record_request(challenge, now)
    code = f"{secrets.randbelow(1_000_000):06d}"
    challenge.code_hash = compute_hmac(settings, f"{email}:{code}")
    challenge.expires_at = now + CODE_LIFETIME
    return code


async def consume_code(session: AsyncSession, settings: Settings, email: str, code: str) -> None:
    challenge = await session.get(SignInChallenge, email, with_for_update=True)
    if challenge is None:
        raise WrongCodeError
    now = get_current_time()
    _check_not_locked(challenge, now)
    if challenge.code_hash is None:
        raise WrongCodeError
    if challenge.expires_at <= now:
        raise ExpiredCodeError(f"code is older than {CODE_LIFETIME}")
    if not hmac.compare_digest(challenge.code_hash, compute_hmac(settings, f"{email}:{code}")):
        remaining_attempts = _record_failure(challenge, now)
        # Raising rolls the transaction back, so the failure is committed first.
        await session.commit()
        raise WrongCodeError(remaining_attempts)
    await delete_challenge(session, email)


async def delete_challenge(session: AsyncSession, email: str) -> None:
    await session.execute(delete(SignInChallenge).where(SignInChallenge.email == email))


def _check_not_locked(challenge: SignInChallenge, now: datetime) -> None:
    if challenge.locked_until is not None and challenge.locked_until > now:
        raise EmailLockedError(
            f"email is locked after {MAX_FAILURE_COUNT} failed attempts",
            retry_after=challenge.locked_until - now,
        )


def _record_request(challenge: SignInChallenge, now: datetime) -> None:
    request_times = [time for time in challenge.request_times if time > now - REQUEST_WINDOW]
    if len(request_times) >= MAX_REQUESTS_PER_WINDOW:
        raise RateLimitedError(
            f"an email can request {MAX_REQUESTS_PER_WINDOW} codes per {REQUEST_WINDOW}",
            retry_after=request_times[0] + REQUEST_WINDOW - now,
        )
    if request_times and request_times[-1] > now - MIN_REQUEST_INTERVAL:
        raise RateLimitedError(
            f"an email can request one code per {MIN_REQUEST_INTERVAL}",
            retry_after=request_times[-1] + MIN_REQUEST_INTERVAL - now,
        )
    challenge.request_times = [*request_times, now]


def _record_failure(challenge: SignInChallenge, now: datetime) -> int:
    """Count a wrong guess, lock the email on the last one, and return the remaining attempts."""
    challenge.failure_count += 1
    remaining_attempts = MAX_FAILURE_COUNT - challenge.failure_count
    if remaining_attempts == 0:
        lock_minutes = min(FIRST_LOCK_MINUTES * 2**challenge.lock_count, MAX_LOCK_MINUTES)
        challenge.locked_until = now + timedelta(minutes=lock_minutes)
        challenge.lock_count += 1
        challenge.failure_count = 0
        challenge.code_hash = None
    return remaining_attempts
