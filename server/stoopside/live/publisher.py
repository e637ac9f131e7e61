import asyncio
import time

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from stoopside.background import run_job
from stoopside.live.events import NOTIFY_CHANNEL, LiveEvent

# Under load, the events of this interval share one round trip. An idle worker sends at once.
MIN_SEND_INTERVAL_SECONDS = 0.02
NOTIFY_ALL = select(
    func.pg_notify(NOTIFY_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


class EventPublisher:
    """Sends events to every worker. Events that arrive during a send share the next one."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        self._pending_payloads: list[str] = []
        self._lock = asyncio.Lock()
        self._next_send_time = 0.0

    async def publish_events(self, events: list[LiveEvent]) -> None:
        """Call after the commit: NOTIFY inside a transaction serializes all commits.

        Only the caller that schedules a send waits for it.
        """
        is_send_scheduled = bool(self._pending_payloads)
        self._pending_payloads += [event.model_dump_json() for event in events]
        if events and not is_send_scheduled:
            # Later callers rely on this send, so cancelling this caller must not cancel it.
            await asyncio.shield(self._send_pending_payloads())

    async def _send_pending_payloads(self) -> None:
        async with self._lock:
            await asyncio.sleep(max(0, self._next_send_time - time.monotonic()))
            self._next_send_time = time.monotonic() + MIN_SEND_INTERVAL_SECONDS
            payloads, self._pending_payloads = self._pending_payloads, []
            await run_job(self._send_payloads, payloads)

    async def _send_payloads(self, payloads: list[str]) -> None:
        async with self._engine.connect() as connection:
            await connection.execute(NOTIFY_ALL, {"payloads": payloads})
