from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.comments.models import Comment
from stoopside.comments.schemas import CommentRead
from stoopside.moderation.models import Block
from stoopside.orm import get_record, get_row
from stoopside.pagination import Page, PageRequest, fetch_page
from stoopside.posts.models import Post
from stoopside.users.models import User

SELECT_COMMENTS = select(
    Comment.id,
    Comment.post_id,
    Comment.text,
    Comment.created_at,
    Comment.deleted,
    User.id.label("user_id"),
    User.display_name.label("author_name"),
).outerjoin_from(Comment, User, (User.id == Comment.user_id) & ~Comment.deleted)


async def read_comment(session: AsyncSession, comment_id: UUID) -> CommentRead:
    return CommentRead.model_validate(await get_row(session, SELECT_COMMENTS, Comment, comment_id))


async def list_comments(
    session: AsyncSession, user_id: UUID, post_id: UUID, paging: PageRequest
) -> Page[CommentRead]:
    await get_record(session, Post, post_id)
    is_blocked = exists().where(Block.user_id == user_id, Block.blocked_user_id == Comment.user_id)
    return await fetch_page(
        session,
        SELECT_COMMENTS.where(Comment.post_id == post_id, ~is_blocked),
        paging,
        order_by=[Comment.created_at, Comment.id],
        build_item=CommentRead.model_validate,
    )
