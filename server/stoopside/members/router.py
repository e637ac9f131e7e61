from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY
from stoopside.database import DatabaseSession
from stoopside.live.updates import LiveUpdates
from stoopside.members import service
from stoopside.members.schemas import MemberUpdate
from stoopside.orm import get_record
from stoopside.pagination import Page, Paging
from stoopside.schemas import SearchText
from stoopside.users.models import User
from stoopside.users.schemas import UserRead

router = APIRouter(prefix="/users", tags=["members"], dependencies=ORGANIZER_ONLY)


@router.get("")
async def list_users(
    session: DatabaseSession, paging: Paging, search: SearchText = ""
) -> Page[UserRead]:
    return await service.list_users(session, paging, search)


@router.get("/{user_id}")
async def get_user(user_id: UUID, session: DatabaseSession) -> UserRead:
    return UserRead.model_validate(await get_record(session, User, user_id))


@router.patch("/{user_id}")
async def update_user(
    user_id: UUID, body: MemberUpdate, session: DatabaseSession, live: LiveUpdates
) -> UserRead:
    user = await service.update_user(session, user_id, body)
    live.close_revoked_sessions()
    return UserRead.model_validate(user)
