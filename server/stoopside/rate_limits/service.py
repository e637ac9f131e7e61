from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.errors import RateLimitedError
from stoopside.orm import get_current_time
from stoopside.rate_limits.models import RateLimitWindow


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, client_key: str) -> None:
    """Count one request in a fixed window that all workers share."""
    now = get_current_time()
    has_expired = RateLimitWindow.ends_at <= now
    result = await session.execute(
        insert(RateLimitWindow)
        .values(key=f"{limit.name}:{client_key}", request_count=1, ends_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitWindow.request_count + 1),
                "ends_at": case((has_expired, now + limit.window), else_=RateLimitWindow.ends_at),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.ends_at)
    )
    request_count, ends_at = result.one()
    if request_count > limit.max_request_count:
        raise RateLimitedError(
            f"{limit.name} allows {limit.max_request_count} requests per {limit.window}",
            retry_after=ends_at - now,
        )
