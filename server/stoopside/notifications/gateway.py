from abc import ABC, abstractmethod
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert, literal, select, update

from stoopside.auth.models import UserSession
from stoopside.database import SessionFactory
from stoopside.live.events import NotificationCreated
from stoopside.live.publisher import EventPublisher
from stoopside.notifications.models import InboxEntry, Notification, Subject
from stoopside.orm import match_ids
from stoopside.users.models import User


class PushGateway(ABC):
    @abstractmethod
    async def register(self, token: str, session_id: UUID) -> None:
        """Record the push token of the installation that holds the session."""

    @abstractmethod
    async def send(self, user_id: UUID, title: str, body: str, subject: Subject) -> None:
        """Deliver a message to one user. A tap on it opens `subject`."""

    async def send_to_many(
        self, user_ids: Sequence[UUID], title: str, body: str, subject: Subject
    ) -> None:
        """A gateway that can deliver in bulk overrides this."""
        for user_id in user_ids:
            await self.send(user_id, title, body, subject)


class InboxPushGateway(PushGateway):
    """Delivery with no vendor: store the message in each inbox, and send it over /live."""

    def __init__(self, session_factory: SessionFactory, publisher: EventPublisher) -> None:
        self._session_factory = session_factory
        self._publisher = publisher

    async def register(self, token: str, session_id: UUID) -> None:
        async with self._session_factory.begin() as session:
            await session.execute(
                update(UserSession).where(UserSession.id == session_id).values(push_token=token)
            )

    async def send(self, user_id: UUID, title: str, body: str, subject: Subject) -> None:
        await self.send_to_many([user_id], title, body, subject)

    async def send_to_many(
        self, user_ids: Sequence[UUID], title: str, body: str, subject: Subject
    ) -> None:
        notification = Notification(
            title=title, body=body, subject_kind=subject.kind, subject_id=subject.id
        )
        async with self._session_factory.begin() as session:
            session.add(notification)
            await session.flush()
            # The key share lock skips a user whose account is being deleted concurrently.
            recipients = (
                select(User.id, literal(notification.id))
                .where(match_ids(User.id, user_ids))
                .with_for_update(read=True, key_share=True)
            )
            await session.execute(
                insert(InboxEntry).from_select(["user_id", "notification_id"], recipients)
            )
        await self._publisher.publish_events([NotificationCreated(notification_id=notification.id)])
