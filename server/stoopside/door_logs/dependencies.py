import asyncio
from collections.abc import AsyncIterator
from typing import Annotated, Literal

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, true

from stoopside.database import POOL_SIZE
from stoopside.door_logs.models import IS_COUNTED, IS_REJECTED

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


async def get_sync_state_filter(
    sync_state: Annotated[Literal["synced", "rejected"] | None, Query(alias="syncState")] = None,
) -> ColumnElement[bool]:
    if sync_state is None:
        return true()
    return IS_COUNTED if sync_state == "synced" else IS_REJECTED


SyncStateFilter = Annotated[ColumnElement[bool], Depends(get_sync_state_filter)]
