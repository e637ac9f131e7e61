from asyncio import CancelledError
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from stoopside.database import SessionFactory
from stoopside.mail.mailer import Mailer
from stoopside.mail.queue import send_queued_mail
from stoopside.maintenance.purges import purge_expired_data
from stoopside.orm import get_current_time
from stoopside.settings import Settings


def create_scheduler(session_factory: SessionFactory, settings: Settings) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(
        timezone=settings.time_zone, job_defaults={"misfire_grace_time": None}
    )
    # Unlike an interval, a cron trigger fires in all workers at once, whenever they started.
    scheduler.add_job(
        purge_expired_data, "cron", minute=17, id="purge", args=[session_factory, settings]
    )
    scheduler.add_job(
        _retry_queued_mail,
        "interval",
        minutes=1,
        next_run_time=get_current_time(),
        id="mail",
        args=[session_factory, Mailer(settings)],
    )
    return scheduler


@asynccontextmanager
async def run_scheduler(session_factory: SessionFactory, settings: Settings) -> AsyncIterator[None]:
    scheduler = create_scheduler(session_factory, settings)
    scheduler.start()
    yield
    scheduler.shutdown(wait=False)


async def _retry_queued_mail(session_factory: SessionFactory, mailer: Mailer) -> None:
    # Shutdown cancels a running job, which APScheduler would log as an error. No mail is lost.
    with suppress(CancelledError):
        await send_queued_mail(session_factory, mailer)
