from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.database import DatabaseSession
from stoopside.moderation import queries, service
from stoopside.moderation.schemas import BlockedUser, ReportedComment
from stoopside.pagination import Page, Paging

router = APIRouter(tags=["moderation"])


@router.put("/comments/{comment_id}/report", status_code=204)
async def report_comment(comment_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await service.create_report(session, comment_id, user.id)


@router.get("/reported-comments", dependencies=ORGANIZER_ONLY)
async def list_reported_comments(session: DatabaseSession, paging: Paging) -> Page[ReportedComment]:
    return await queries.list_reported_comments(session, paging)


@router.delete("/comments/{comment_id}/reports", status_code=204, dependencies=ORGANIZER_ONLY)
async def dismiss_reports(comment_id: UUID, session: DatabaseSession) -> None:
    await service.delete_reports(session, comment_id)


@router.get("/me/blocks")
async def list_blocked_users(
    session: DatabaseSession, user: CurrentUser, paging: Paging
) -> Page[BlockedUser]:
    return await queries.list_blocked_users(session, user.id, paging)


@router.put("/me/blocks/{user_id}", status_code=204)
async def create_block(user_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await service.create_block(session, user.id, blocked_user_id=user_id)


@router.delete("/me/blocks/{user_id}", status_code=204)
async def delete_block(user_id: UUID, session: DatabaseSession, user: CurrentUser) -> None:
    await service.delete_block(session, user.id, blocked_user_id=user_id)
