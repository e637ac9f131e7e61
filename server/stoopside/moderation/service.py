from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.comments.models import Comment
from stoopside.errors import InvalidFieldsError, NotFoundError
from stoopside.moderation.models import Block, CommentReport
from stoopside.orm import get_record
from stoopside.users.models import User


async def create_report(session: AsyncSession, comment_id: UUID, user_id: UUID) -> None:
    comment = await get_record(session, Comment, comment_id, lock=True)
    if comment.deleted:
        raise NotFoundError(f"Comment id={comment_id} was deleted")
    await session.execute(
        insert(CommentReport)
        .values(comment_id=comment_id, user_id=user_id)
        .on_conflict_do_nothing()
    )


async def delete_reports(session: AsyncSession, comment_id: UUID) -> None:
    await session.execute(delete(CommentReport).filter_by(comment_id=comment_id))


async def create_block(session: AsyncSession, user_id: UUID, blocked_user_id: UUID) -> None:
    if blocked_user_id == user_id:
        raise InvalidFieldsError({"userId": "You can't block yourself."})
    await get_record(session, User, blocked_user_id)
    await session.execute(
        insert(Block)
        .values(user_id=user_id, blocked_user_id=blocked_user_id)
        .on_conflict_do_nothing()
    )


async def delete_block(session: AsyncSession, user_id: UUID, blocked_user_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(user_id=user_id, blocked_user_id=blocked_user_id))
