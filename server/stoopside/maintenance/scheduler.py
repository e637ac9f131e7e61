from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from stoopside.database import SessionFactory
from stoopside.maintenance.purges import purge_expired_data
from stoopside.settings import Settings


def create_scheduler(session_factory: SessionFactory, settings: Settings) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=settings.time_zone)
    # Unlike an interval, a cron trigger fires in all workers at once, whenever they started.
    scheduler.add_job(
        purge_expired_data,
        "cron",
        minute=17,
        args=[session_factory, settings],
        misfire_grace_time=None,
    )
    return scheduler


@asynccontextmanager
async def run_scheduler(session_factory: SessionFactory, settings: Settings) -> AsyncIterator[None]:
    scheduler = create_scheduler(session_factory, settings)
    scheduler.start()
    yield
    scheduler.shutdown(wait=False)
