from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.auth.sessions import Principal
from stoopside.comments.models import Comment
from stoopside.comments.schemas import CommentCreate
from stoopside.errors import ConflictError, ForbiddenError
from stoopside.moderation.service import delete_reports
from stoopside.orm import get_record
from stoopside.posts.service import lock_post
from stoopside.rate_limits.service import RateLimit, enforce_rate_limit

COMMENT_RATE_LIMIT = RateLimit("comments", max_request_count=60, window=timedelta(minutes=10))


async def create_comment(
    session: AsyncSession, post_id: UUID, user_id: UUID, body: CommentCreate
) -> None:
    await lock_post(session, post_id)
    if existing := await session.get(Comment, body.id):
        if (existing.post_id, existing.user_id) != (post_id, user_id):
            raise ConflictError(f"id={body.id} belongs to another comment")
        return
    await enforce_rate_limit(session, COMMENT_RATE_LIMIT, str(user_id))
    session.add(Comment(id=body.id, post_id=post_id, user_id=user_id, text=body.text))


async def delete_comment(session: AsyncSession, user: Principal, comment_id: UUID) -> None:
    comment = await get_record(session, Comment, comment_id)
    if comment.user_id != user.id and not user.is_organizer:
        raise ForbiddenError(f"user_id={user.id} is not the author of comment_id={comment_id}")
    await lock_post(session, comment.post_id)
    comment.deleted = True
    comment.text = ""
    await delete_reports(session, comment_id)
