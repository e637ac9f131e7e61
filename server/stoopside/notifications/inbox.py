from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.errors import NotFoundError
from stoopside.notifications.models import InboxEntry, Notification
from stoopside.notifications.schemas import NotificationRead
from stoopside.orm import count_rows
from stoopside.pagination import Page, PageRequest, fetch_page


async def list_notifications(
    session: AsyncSession, user_id: UUID, paging: PageRequest
) -> Page[NotificationRead]:
    statement = (
        select(*Notification.__table__.columns, InboxEntry.is_read)
        .join_from(InboxEntry, Notification)
        .where(InboxEntry.user_id == user_id)
    )
    return await fetch_page(
        session,
        statement,
        paging,
        order_by=[Notification.created_at, Notification.id],
        descending=True,
        build_item=NotificationRead.model_validate,
    )


async def count_unread_entries(session: AsyncSession, user_id: UUID) -> int:
    return await count_rows(session, InboxEntry.user_id == user_id, ~InboxEntry.is_read)


async def mark_entry_read(session: AsyncSession, user_id: UUID, notification_id: UUID) -> None:
    updated_id = await session.scalar(
        update(InboxEntry)
        .filter_by(user_id=user_id, notification_id=notification_id)
        .values(is_read=True)
        .returning(InboxEntry.notification_id)
    )
    if updated_id is None:
        raise NotFoundError(f"Notification id={notification_id} does not exist")


async def mark_all_entries_read(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        update(InboxEntry).filter_by(user_id=user_id, is_read=False).values(is_read=True)
    )
