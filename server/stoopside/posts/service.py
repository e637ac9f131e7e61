from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.errors import InvalidFieldsError
from stoopside.events.models import Event
from stoopside.files.models import FileKind
from stoopside.files.service import attach_file
from stoopside.orm import get_record
from stoopside.posts.models import Like, Post
from stoopside.posts.schemas import PostCreate, PostUpdate


async def lock_post(session: AsyncSession, post_id: UUID) -> Post:
    """Lock a post before its likes or comments, the order in which its deletion locks them."""
    return await get_record(session, Post, post_id, lock=True)


async def create_post(session: AsyncSession, author_id: UUID, body: PostCreate) -> Post:
    await _check_event_exists(session, body.featured_event_id)
    post = Post(
        **body.model_dump(exclude={"image_url"}),
        author_id=author_id,
        image_id=await _attach_image(session, body.image_url),
    )
    session.add(post)
    await session.flush()
    return post


async def update_post(session: AsyncSession, post_id: UUID, body: PostUpdate) -> None:
    post = await lock_post(session, post_id)
    await _check_event_exists(session, body.featured_event_id)
    if "image_url" in body.model_fields_set:
        post.image_id = await _attach_image(session, body.image_url)
    body.apply_to(post)


async def delete_post(session: AsyncSession, post_id: UUID) -> None:
    await session.delete(await lock_post(session, post_id))


async def create_like(session: AsyncSession, post_id: UUID, user_id: UUID) -> None:
    await lock_post(session, post_id)
    await session.execute(
        insert(Like).values(post_id=post_id, user_id=user_id).on_conflict_do_nothing()
    )


async def delete_like(session: AsyncSession, post_id: UUID, user_id: UUID) -> None:
    await lock_post(session, post_id)
    await session.execute(delete(Like).filter_by(post_id=post_id, user_id=user_id))


async def _attach_image(session: AsyncSession, image_url: str | None) -> UUID | None:
    if image_url is None:
        return None
    return (await attach_file(session, image_url, field_name="imageUrl", kind=FileKind.IMAGE)).id


async def _check_event_exists(session: AsyncSession, event_id: UUID | None) -> None:
    if event_id is not None and await session.get(Event, event_id) is None:
        raise InvalidFieldsError({"featuredEventId": "That event was deleted. Choose another."})
