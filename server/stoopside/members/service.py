from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.auth.models import UserSession
from stoopside.members.schemas import MemberUpdate
from stoopside.orm import get_record
from stoopside.pagination import Page, PageRequest, fetch_page
from stoopside.users.models import Role, User
from stoopside.users.schemas import UserRead
from stoopside.users.service import check_not_last_organizer


def match_user_search(search: str) -> ColumnElement[bool]:
    if not search:
        return true()
    matches_name = User.display_name.icontains(search, autoescape=True)
    return matches_name | User.email.icontains(search, autoescape=True)


async def list_users(session: AsyncSession, paging: PageRequest, search: str) -> Page[UserRead]:
    return await fetch_page(
        session,
        select(User.__table__).where(match_user_search(search)),
        paging,
        order_by=[User.display_name, User.id],
        build_item=UserRead.model_validate,
    )


async def update_user(session: AsyncSession, user_id: UUID, body: MemberUpdate) -> User:
    if body.suspended or body.role == Role.VOLUNTEER:
        await check_not_last_organizer(session, user_id)
    user = await get_record(session, User, user_id, lock=True)
    body.apply_to(user)
    if user.suspended:
        await session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    return user
