"""Work that follows a response."""

import logging
from collections.abc import Awaitable, Callable
from typing import TypeVarTuple

from tenacity import retry, retry_if_exception_type, stop_after_attempt, wait_exponential

from stoopside.database import TRANSIENT_ERRORS

logger = logging.getLogger(__name__)

Arguments = TypeVarTuple("Arguments")

# The waits add up to 32 seconds, which outlasts a restart of PostgreSQL.
retry_transient_errors = retry(
    retry=retry_if_exception_type(TRANSIENT_ERRORS),
    stop=stop_after_attempt(8),
    wait=wait_exponential(multiplier=0.25),
    reraise=True,
)


async def run_job(job: Callable[[*Arguments], Awaitable[None]], *arguments: *Arguments) -> None:
    """Retry `job` through an outage. A failure is logged, so that the next task still runs."""
    try:
        await retry_transient_errors(job)(*arguments)
    except Exception:
        logger.exception("job=%s failed", job.__qualname__)
