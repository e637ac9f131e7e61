"""Feeds the hub with the events of all workers, through PostgreSQL LISTEN."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import NoReturn

from sqlalchemy.ext.asyncio import AsyncEngine

from stoopside.live.events import NOTIFY_CHANNEL, event_adapter
from stoopside.live.hub import LiveHub

logger = logging.getLogger(__name__)

RESYNC_INTERVAL_SECONDS = 5
RECONNECT_DELAY_SECONDS = 0.5
HEALTH_CHECK_TIMEOUT_SECONDS = 5


@asynccontextmanager
async def run_listener(engine: AsyncEngine, hub: LiveHub) -> AsyncIterator[None]:
    task = asyncio.create_task(_listen_with_reconnect(engine, hub))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _listen_with_reconnect(engine: AsyncEngine, hub: LiveHub) -> None:
    while True:
        try:
            await _listen_for_events(engine, hub)
        except Exception as error:
            # Without this task the worker would serve frozen totals, so no error may end it.
            logger.warning("LISTEN connection failed, reconnecting: %r", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_for_events(engine: AsyncEngine, hub: LiveHub) -> None:
    pooled_connection = await engine.raw_connection()
    connection = pooled_connection.driver_connection
    assert connection is not None
    pooled_connection.detach()
    # None marks the end of the connection.
    payloads: asyncio.Queue[str | None] = asyncio.Queue()
    try:
        connection.add_termination_listener(lambda _connection: payloads.put_nowait(None))
        await connection.add_listener(
            NOTIFY_CHANNEL, lambda _connection, _pid, _channel, text: payloads.put_nowait(text)
        )
        # Events published while this worker was not listening are lost.
        hub.invalidate_campaigns()
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_dispatch_events(payloads, hub))
            while True:
                await hub.resynchronize_state()
                await asyncio.sleep(RESYNC_INTERVAL_SECONDS)
                await connection.execute("SELECT 1", timeout=HEALTH_CHECK_TIMEOUT_SECONDS)
    finally:
        connection.terminate()


async def _dispatch_events(payloads: asyncio.Queue[str | None], hub: LiveHub) -> NoReturn:
    while (payload := await payloads.get()) is not None:
        await hub.handle_event(event_adapter.validate_json(payload))
    raise ConnectionResetError("PostgreSQL closed the LISTEN connection")
