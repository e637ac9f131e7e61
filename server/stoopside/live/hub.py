from uuid import UUID

from sqlalchemy import select

from stoopside.auth.sessions import list_active_principals
from stoopside.database import SessionFactory
from stoopside.live.channel import CampaignChannel
from stoopside.live.connection import CloseCode, LiveConnection, broadcast_frame
from stoopside.live.events import (
    BuildingsChanged,
    CampaignInvalidated,
    JobProgressed,
    LiveEvent,
    NotificationCreated,
    SessionsRevoked,
)
from stoopside.live.schemas import NotificationFrame, ProgressFrame
from stoopside.notifications.models import InboxEntry, Notification
from stoopside.notifications.schemas import NotificationMessage
from stoopside.orm import match_ids


class LiveHub:
    """Routes events to the sockets of this worker."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self.revocation_count = 0
        self._session_factory = session_factory
        self._connections: set[LiveConnection] = set()
        self._channels: dict[UUID, CampaignChannel] = {}

    def add_connection(self, connection: LiveConnection) -> None:
        self._connections.add(connection)

    def remove_connection(self, connection: LiveConnection) -> None:
        self._connections.discard(connection)
        for campaign_id in list(connection.campaign_ids):
            self.remove_subscription(connection, campaign_id)

    def add_subscription(self, connection: LiveConnection, campaign_id: UUID) -> None:
        if campaign_id not in self._channels:
            self._channels[campaign_id] = CampaignChannel(campaign_id, self._session_factory)
        self._channels[campaign_id].add_subscriber(connection)
        connection.campaign_ids.add(campaign_id)

    def remove_subscription(self, connection: LiveConnection, campaign_id: UUID) -> None:
        if campaign_id not in connection.campaign_ids:
            return
        connection.campaign_ids.remove(campaign_id)
        channel = self._channels[campaign_id]
        channel.remove_subscriber(connection)
        if not channel.subscribers:
            del self._channels[campaign_id]

    async def handle_event(self, event: LiveEvent) -> None:
        match event:
            case BuildingsChanged() if event.campaign_id in self._channels:
                self._channels[event.campaign_id].mark_buildings_changed(event.building_ids)
            case CampaignInvalidated() if event.campaign_id in self._channels:
                self._channels[event.campaign_id].send_invalidation()
            case SessionsRevoked():
                self.revocation_count += 1
                await self._close_revoked_sessions()
            case JobProgressed():
                self._send_progress(event)
            case NotificationCreated():
                await self._send_notification(event.notification_id)

    def invalidate_campaigns(self) -> None:
        for channel in self._channels.values():
            channel.send_invalidation()

    async def resynchronize_state(self) -> None:
        await self._close_revoked_sessions()
        for channel in list(self._channels.values()):
            await channel.resynchronize_totals()

    async def _close_revoked_sessions(self) -> None:
        connections = list(self._connections)
        async with self._session_factory() as session:
            principals = await list_active_principals(
                session, {connection.user.session_id for connection in connections}
            )
        for connection in connections:
            principal = principals.get(connection.user.session_id)
            if principal is None:
                connection.request_close(CloseCode.UNAUTHENTICATED)
            elif principal != connection.user:
                # The client reconnects, and its subscriptions are checked against its new role.
                connection.request_close(CloseCode.TRY_AGAIN_LATER)

    def _send_progress(self, event: JobProgressed) -> None:
        broadcast_frame(
            (c for c in self._connections if c.user.session_id == event.session_id),
            ProgressFrame(type="progress", job_id=event.job_id, share=event.share),
        )

    async def _send_notification(self, notification_id: UUID) -> None:
        connected_user_ids = {connection.user.id for connection in self._connections}
        select_recipient_ids = select(InboxEntry.user_id).where(
            InboxEntry.notification_id == notification_id,
            match_ids(InboxEntry.user_id, connected_user_ids),
        )
        async with self._session_factory() as session:
            notification = await session.get(Notification, notification_id)
            recipient_ids = set(await session.scalars(select_recipient_ids))
        if not recipient_ids:
            return
        broadcast_frame(
            (connection for connection in self._connections if connection.user.id in recipient_ids),
            NotificationFrame(
                type="notification", notification=NotificationMessage.model_validate(notification)
            ),
        )
