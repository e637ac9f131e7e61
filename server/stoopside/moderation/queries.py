from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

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
    reports = (
        select(
            CommentReport.comment_id,
            func.count().label("report_count"),
            func.min(CommentReport.created_at).label("reported_at"),
        )
        .group_by(CommentReport.comment_id)
        .subquery()
    )
    statement = (
        SELECT_COMMENTS.add_columns(*reports.columns, Post.title.label("post_title"))
        .join(reports, reports.c.comment_id == Comment.id)
        .join(Post, Post.id == Comment.post_id)
    )
    return await fetch_page(
        session,
        statement,
        paging,
        order_by=[reports.c.reported_at, Comment.id],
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
