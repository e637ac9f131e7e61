"""Runs CPU-bound functions in worker processes, where they cannot hold the serving GIL."""

import gc
from collections.abc import Callable
from functools import partial
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, to_process
from sqlalchemy.ext.asyncio import AsyncSession

ResultT = TypeVar("ResultT")
ArgumentTs = TypeVarTuple("ArgumentTs")

# Separate limits, so that a canvasser's request never queues behind an import or a split.
BULK_JOBS = CapacityLimiter(2)
INTERACTIVE_JOBS = CapacityLimiter(2)
# At the default of 700, collections take half the time of parsing a large file.
JOB_GC_THRESHOLD = 50_000


async def release_connection(session: AsyncSession) -> None:
    """End the transaction, which returns its connection to the pool until the next query."""
    await session.commit()


async def run_in_process(
    session: AsyncSession,
    limiter: CapacityLimiter,
    function: Callable[[*ArgumentTs], ResultT],
    *arguments: *ArgumentTs,
) -> ResultT:
    """Release the connection of `session`, then wait for `function(*arguments)`."""
    await release_connection(session)
    job = partial(function, *arguments)
    return await to_process.run_sync(_run_job, job, cancellable=True, limiter=limiter)


def _run_job(job: Callable[[], ResultT]) -> ResultT:
    gc.set_threshold(JOB_GC_THRESHOLD)
    return job()
