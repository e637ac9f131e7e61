from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.auth.codes import delete_challenge
from stoopside.comments.models import Comment
from stoopside.events.models import Event, Rsvp
from stoopside.orm import get_record
from stoopside.posts.models import Like, Post
from stoopside.users.models import User
from stoopside.users.service import check_not_last_organizer


async def delete_account(session: AsyncSession, user_id: UUID) -> None:
    """Foreign keys anonymise door logs, signatures and posts, and delete every other record."""
    await check_not_last_organizer(session, user_id)
    await _lock_counters(session, user_id)
    user = await get_record(session, User, user_id)
    await delete_challenge(session, user.email)
    await session.delete(user)


async def _lock_counters(session: AsyncSession, user_id: UUID) -> None:
    """Lock the posts and events whose counts the cascade changes.

    Other requests lock these rows before their likes, comments and RSVPs. The cascade alone would
    lock in the opposite order, and could deadlock with them.
    """
    post_ids = union(
        select(Like.post_id).filter_by(user_id=user_id),
        select(Comment.post_id).filter_by(user_id=user_id),
    )
    event_ids = select(Rsvp.event_id).filter_by(user_id=user_id)
    # Events come first, because deleting an event updates the posts that feature it.
    for statement in (
        select(Event.id).where(Event.id.in_(event_ids)).order_by(Event.id),
        select(Post.id).where(Post.id.in_(post_ids)).order_by(Post.id),
    ):
        await session.execute(statement.with_for_update(key_share=True))
