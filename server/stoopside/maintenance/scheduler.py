from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from stoopside.database import SessionFactory
from stoopside.settings import Settings


@asynccontextmanager
async def run_scheduler(session_factory: SessionFactory, settings: Settings) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=settings.time_zone)
    scheduler.start()
    yield
    scheduler.shutdown(wait=False)
