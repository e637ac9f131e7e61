from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.errors import NotFoundError
from stoopside.notifications.models import InboxEntry, Notification, SubjectKind
from stoopside.notifications.schemas import NotificationRead
from stoopside.orm import count_rows
from stoopside.pagination import Page, PageRequest, fetch_page
from stoopside.posts.models import Post


async def list_notifications(
    session: AsyncSession, user_id: UUID, paging: PageRequest
) -> Page[NotificationRead]:
    return await fetch_page(
        session,
        select(*Notification.__table__.columns, InboxEntry.is_read).where(match_inbox(user_id)),
        paging,
        order_by=[Notification.created_at, Notification.id],
        descending=True,
        build_item=NotificationRead.model_validate,
    )


async def count_unread_entries(session: AsyncSession, user_id: UUID) -> int:
    return await count_rows(session, match_inbox(user_id), ~InboxEntry.is_read)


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


def match_inbox(user_id: UUID) -> ColumnElement[bool]:
    """The notification of a post quotes it, so deleting the post hides the notification too."""
    # With EXISTS under OR, PostgreSQL would read the id of every post for each request.
    post_id = select(Post.id).where(Post.id == Notification.subject_id).scalar_subquery()
    return and_(
        InboxEntry.user_id == user_id,
        InboxEntry.notification_id == Notification.id,
        or_(Notification.subject_kind != SubjectKind.POST, post_id.is_not(None)),
    )
