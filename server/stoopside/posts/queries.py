from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, func, select, true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.events.models import Event
from stoopside.files.models import StoredFile
from stoopside.orm import get_row
from stoopside.pagination import Page, PageRequest, fetch_page
from stoopside.posts.models import Like, Post
from stoopside.posts.schemas import PostRead
from stoopside.users.models import User

FEATURED_EVENT = (
    select(Event.id, Event.title, Event.starts_at, Event.cancelled)
    .where(Event.id == Post.featured_event_id)
    .lateral()
)
SELECT_POSTS = (
    select(
        *Post.__table__.columns,
        User.display_name.label("author_name"),
        StoredFile.id.label("image_url"),
        (StoredFile.width / StoredFile.height).label("image_aspect_ratio"),
        func.to_jsonb(FEATURED_EVENT.table_valued(), type_=JSONB).label("featured_event"),
    )
    .outerjoin_from(Post, User)
    .outerjoin(StoredFile, StoredFile.id == Post.image_id)
    .outerjoin(FEATURED_EVENT, true())
)


async def read_post(session: AsyncSession, user_id: UUID, post_id: UUID) -> PostRead:
    return PostRead.model_validate(await get_row(session, _select_posts(user_id), Post, post_id))


async def list_posts(
    session: AsyncSession, user_id: UUID, paging: PageRequest, search: str
) -> Page[PostRead]:
    statement = _select_posts(user_id)
    if search:
        statement = statement.where(Post.title.icontains(search, autoescape=True))
    return await fetch_page(
        session,
        statement,
        paging,
        order_by=[Post.published_at, Post.id],
        descending=True,
        build_item=PostRead.model_validate,
    )


def _select_posts(user_id: UUID) -> Select[*tuple[Any, ...]]:
    is_liked = exists().where(Like.post_id == Post.id, Like.user_id == user_id)
    return SELECT_POSTS.add_columns(is_liked.label("is_liked"))
