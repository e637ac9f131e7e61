from fastapi import APIRouter

from stoopside.auth.dependencies import CurrentUser
from stoopside.database import DatabaseSession
from stoopside.orm import get_record
from stoopside.users.models import User
from stoopside.users.schemas import ProfileUpdate, UserRead

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(session: DatabaseSession, user: CurrentUser) -> UserRead:
    return UserRead.model_validate(await get_record(session, User, user.id))


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, session: DatabaseSession, user: CurrentUser
) -> UserRead:
    profile = await get_record(session, User, user.id, lock=True)
    body.apply_to(profile)
    return UserRead.model_validate(profile)
