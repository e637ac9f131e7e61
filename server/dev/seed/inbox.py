import textwrap

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from stoopside.notifications.models import InboxEntry, Notification, SubjectKind
from stoopside.posts.models import Post
from stoopside.posts.notices import MAX_EXCERPT_LENGTH

UNREAD_COUNT = 2


async def seed_inbox(session: AsyncSession, people: People) -> None:
    """Notify the demo volunteer and lead of the seeded posts. The newest are unread."""
    posts = await session.scalars(select(Post).order_by(Post.published_at.desc()))
    notifications = [
        Notification(
            title=post.title,
            body=textwrap.shorten(post.body, MAX_EXCERPT_LENGTH, placeholder="…"),
            subject_kind=SubjectKind.POST,
            subject_id=post.id,
            created_at=post.published_at,
        )
        for post in posts
    ]
    session.add_all(notifications)
    await session.flush()
    session.add_all(
        InboxEntry(user_id=user.id, notification_id=notification.id, is_read=index >= UNREAD_COUNT)
        for index, notification in enumerate(notifications)
        for user in (people.volunteer, people.lead)
    )
