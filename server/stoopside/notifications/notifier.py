import asyncio
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import BackgroundTasks, Depends, Request
from sqlalchemy import Select, select

from stoopside.background import run_job
from stoopside.database import SessionFactory
from stoopside.mail.mailer import Mailer
from stoopside.notifications.gateway import PushGateway
from stoopside.notifications.models import Subject
from stoopside.users.models import User

MAX_CONCURRENT_MAILS = 5


class Category(Enum):
    NEWS = auto()
    EVENTS = auto()
    TEAM = auto()


CATEGORY_TOGGLES = {
    Category.NEWS: User.notify_news,
    Category.EVENTS: User.notify_events,
    Category.TEAM: User.notify_team,
}


@dataclass(frozen=True)
class Notice:
    category: Category
    title: str
    body: str
    subject: Subject
    # Only email reaches a phone whose app is closed.
    send_email: bool = False


@dataclass(frozen=True)
class Notifier:
    """Delivers notices after the response, so a request does not wait for its recipients."""

    background_tasks: BackgroundTasks
    session_factory: SessionFactory
    gateway: PushGateway
    mailer: Mailer
    time_zone: ZoneInfo

    def notify_users(self, user_ids: Select[UUID] | list[UUID], notice: Notice) -> None:
        """Schedule `notice` for those of `user_ids` whose toggles allow its category."""
        self.background_tasks.add_task(run_job, self._deliver_notice, user_ids, notice)

    def register_token(self, session_id: UUID, token: str) -> None:
        """Runs after the response, so that a request never holds two pooled connections."""
        self.background_tasks.add_task(run_job, self.gateway.register, session_id, token)

    def format_time(self, instant: datetime) -> str:
        """Format as "Saturday, January 16 at 10:00 AM" in the movement's time zone."""
        time = instant.astimezone(self.time_zone)
        return f"{time:%A, %B} {time.day} at {time.hour % 12 or 12}:{time:%M %p}"

    async def _deliver_notice(self, user_ids: Select[UUID] | list[UUID], notice: Notice) -> None:
        statement = select(User.id, User.email).where(
            User.id.in_(user_ids),
            User.push_enabled,
            CATEGORY_TOGGLES[notice.category],
            ~User.suspended,
        )
        async with self.session_factory() as session:
            recipients = (await session.execute(statement)).all()
        if not recipients:
            return
        recipient_ids = [recipient.id for recipient in recipients]
        # A job of its own, so that the mail is sent even if the gateway fails.
        await run_job(self.gateway.send, recipient_ids, notice.title, notice.body, notice.subject)
        if notice.send_email:
            await self._mail_notice([recipient.email for recipient in recipients], notice)

    async def _mail_notice(self, emails: list[str], notice: Notice) -> None:
        semaphore = asyncio.Semaphore(MAX_CONCURRENT_MAILS)

        async def send_mail(email: str) -> None:
            async with semaphore:
                await self.mailer.send_mail(email, notice.title, "notice", body=notice.body)

        await asyncio.gather(*map(send_mail, emails))


async def get_notifier(request: Request, background_tasks: BackgroundTasks) -> Notifier:
    state = request.app.state
    return Notifier(
        background_tasks,
        state.session_factory,
        state.push_gateway,
        state.mailer,
        state.settings.time_zone,
    )


AppNotifier = Annotated[Notifier, Depends(get_notifier)]
