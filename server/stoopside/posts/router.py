from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.database import DatabaseSession
from stoopside.files.purge import PURGES_FILES
from stoopside.notifications.notifier import AppNotifier
from stoopside.pagination import Page, Paging
from stoopside.posts import queries, service
from stoopside.posts.notices import notify_members_of_post
from stoopside.posts.schemas import PostCreate, PostRead, PostUpdate
from stoopside.schemas import SearchText

router = APIRouter(prefix="/posts", tags=["posts"])


@router.get("")
async def list_posts(
    session: DatabaseSession, user: CurrentUser, paging: Paging, search: SearchText = ""
) -> Page[PostRead]:
    return await queries.list_posts(session, user.id, paging, search)


@router.post("", status_code=201, dependencies=ORGANIZER_ONLY)
async def create_post(
    body: PostCreate, session: DatabaseSession, user: CurrentUser, notifier: AppNotifier
) -> PostRead:
    post = await service.create_post(session, user.id, body)
    notify_members_of_post(notifier, post)
    return await queries.read_post(session, user.id, post.id)


@router.get("/{post_id}")
async def get_post(post_id: UUID, session: DatabaseSession, user: CurrentUser) -> PostRead:
    return await queries.read_post(session, user.id, post_id)


@router.patch("/{post_id}", dependencies=ORGANIZER_ONLY + PURGES_FILES)
async def update_post(
    post_id: UUID, body: PostUpdate, session: DatabaseSession, user: CurrentUser
) -> PostRead:
    await service.update_post(session, post_id, body)
    return await queries.read_post(session, user.id, post_id)


@router.delete("/{post_id}", status_code=204, dependencies=ORGANIZER_ONLY + PURGES_FILES)
async def delete_post(post_id: UUID, session: DatabaseSession) -> None:
    await service.delete_post(session, post_id)


@router.put("/{post_id}/like")
async def create_like(post_id: UUID, session: DatabaseSession, user: CurrentUser) -> PostRead:
    await service.create_like(session, post_id, user.id)
    return await queries.read_post(session, user.id, post_id)


@router.delete("/{post_id}/like")
async def delete_like(post_id: UUID, session: DatabaseSession, user: CurrentUser) -> PostRead:
    await service.delete_like(session, post_id, user.id)
    return await queries.read_post(session, user.id, post_id)
