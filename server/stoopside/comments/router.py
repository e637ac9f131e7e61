from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import CurrentUser
from stoopside.comments import queries, service
from stoopside.comments.schemas import CommentCreate, CommentRead
from stoopside.database import DatabaseSession
from stoopside.pagination import Page, Paging

router = APIRouter(tags=["comments"])


@router.get("/posts/{post_id}/comments")
async def list_comments(
    post_id: UUID, session: DatabaseSession, user: CurrentUser, paging: Paging
) -> Page[CommentRead]:
    return await queries.list_comments(session, user.id, post_id, paging)


@router.post("/posts/{post_id}/comments", status_code=201)
async def create_comment(
    post_id: UUID, body: CommentCreate, session: DatabaseSession, user: CurrentUser
) -> CommentRead:
    await service.create_comment(session, post_id, user.id, body)
    return await queries.read_comment(session, body.id)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await service.delete_comment(session, user, comment_id)
