"""Runs CPU-bound functions in worker processes, where they cannot hold the serving GIL."""

from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, to_process
from sqlalchemy.ext.asyncio import AsyncSession

ResultT = TypeVar("ResultT")
ArgumentTs = TypeVarTuple("ArgumentTs")

# Separate limits, so that a canvasser's request never queues behind an import or a split.
BULK_JOBS = CapacityLimiter(2)
INTERACTIVE_JOBS = CapacityLimiter(2)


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
    return await to_process.run_sync(function, *arguments, cancellable=True, limiter=limiter)
