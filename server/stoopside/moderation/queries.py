from uuid import UUID

from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from stoopside.comments.models import Comment
from stoopside.comments.queries import SELECT_COMMENTS
from stoopside.moderation.models import Block, CommentReport
from stoopside.moderation.schemas import BlockedUser, ReportedComment
from stoopside.pagination import Page, PageRequest, fetch_page
from stoopside.posts.models import Post
from stoopside.users.models import User


async def list_reported_comments(
    session: AsyncSession, paging: PageRequest
) -> Page[ReportedComment]:
    other = aliased(CommentReport)
    is_same_comment = other.comment_id == CommentReport.comment_id
    is_earlier = tuple_(other.created_at, other.user_id) < tuple_(
        CommentReport.created_at, CommentReport.user_id
    )
    report_count = select(func.count()).where(is_same_comment).scalar_subquery()
    # A comment's first report stands for it, so that a page reads only its own reports.
    statement = (
        SELECT_COMMENTS.add_columns(
            report_count.label("report_count"),
            CommentReport.created_at.label("reported_at"),
            Post.title.label("post_title"),
        )
        .join(CommentReport, CommentReport.comment_id == Comment.id)
        .join(Post, Post.id == Comment.post_id)
        .where(~exists().where(is_same_comment, is_earlier))
    )
    return await fetch_page(
        session,
        statement,
        paging,
        order_by=[CommentReport.created_at, CommentReport.comment_id],
        build_item=ReportedComment.model_validate,
    )


async def list_blocked_users(
    session: AsyncSession, user_id: UUID, paging: PageRequest
) -> Page[BlockedUser]:
    statement = (
        select(User.id.label("user_id"), User.display_name)
        .join(Block, Block.blocked_user_id == User.id)
        .where(Block.user_id == user_id)
    )
    return await fetch_page(
        session,
        statement,
        paging,
        order_by=[User.display_name, User.id],
        build_item=BlockedUser.model_validate,
    )
