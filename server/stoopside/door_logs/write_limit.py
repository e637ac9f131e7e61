"""Limits how many of a worker's requests write door logs at once."""

import asyncio
from collections.abc import AsyncIterator

from stoopside.database import POOL_SIZE

# Writes wait while a bulk change holds their campaign's lock, so they get only part of the pool.
MAX_CONCURRENT_WRITES = POOL_SIZE - 4

write_semaphore = asyncio.Semaphore(MAX_CONCURRENT_WRITES)


async def limit_concurrent_writes() -> AsyncIterator[None]:
    async with write_semaphore:
        yield


async def wait_for_queued_writes() -> None:
    """The semaphore is first in, first out, so this returns once all earlier writes have begun."""
    async with write_semaphore:
        pass
