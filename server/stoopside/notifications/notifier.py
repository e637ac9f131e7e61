from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import BackgroundTasks, Depends, Request
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.background import run_job
from stoopside.database import SessionFactory
from stoopside.mail.mailer import Mailer
from stoopside.mail.queue import enqueue_mail, send_queued_mail
from stoopside.notifications.gateway import PushGateway
from stoopside.notifications.models import Subject
from stoopside.users.models import User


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


@dataclass(frozen=True)
class Notifier:
    """Delivers notices after the response, so a request does not wait for its recipients."""

    background_tasks: BackgroundTasks
    session_factory: SessionFactory
    gateway: PushGateway
    mailer: Mailer
    time_zone: ZoneInfo

    def notify_users(self, select_user_ids: Select[UUID], notice: Notice) -> None:
        """Push `notice` to the selected users whose toggles allow its category."""
        self.background_tasks.add_task(run_job, self._push_notice, select_user_ids, notice)

    async def notify_and_mail_users(
        self, session: AsyncSession, select_user_ids: Select[UUID], notice: Notice
    ) -> None:
        """Also queue `notice` as mail, because only mail reaches a phone whose app is closed."""
        self.notify_users(select_user_ids, notice)
        select_recipient_ids = _select_recipient_ids(select_user_ids, notice.category)
        await enqueue_mail(session, select_recipient_ids, notice.title, notice.body)
        self.background_tasks.add_task(run_job, send_queued_mail, self.session_factory, self.mailer)

    def register_token(self, token: str, session_id: UUID) -> None:
        """Runs after the response, so that a request never holds two pooled connections."""
        self.background_tasks.add_task(run_job, self.gateway.register, token, session_id)

    def format_time(self, instant: datetime) -> str:
        """Format as "Saturday, January 16 at 10:00 AM" in the movement's time zone."""
        time = instant.astimezone(self.time_zone)
        return f"{time:%A, %B} {time.day} at {time.hour % 12 or 12}:{time:%M %p}"

    async def _push_notice(self, select_user_ids: Select[UUID], notice: Notice) -> None:
        async with self.session_factory() as session:
            result = await session.scalars(_select_recipient_ids(select_user_ids, notice.category))
        if recipient_ids := result.all():
            await self.gateway.send_to_many(
                recipient_ids, notice.title, notice.body, notice.subject
            )


def _select_recipient_ids(select_user_ids: Select[UUID], category: Category) -> Select[UUID]:
    return select(User.id).where(
        User.id.in_(select_user_ids), User.push_enabled, CATEGORY_TOGGLES[category], ~User.suspended
    )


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
