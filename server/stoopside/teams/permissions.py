"""Who may act on a team. An organizer passes every check."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.auth.sessions import Principal
from stoopside.errors import ForbiddenError
from stoopside.teams.models import TeamMember


async def has_member_access(session: AsyncSession, user: Principal, team_id: UUID | None) -> bool:
    return user.is_organizer or await _find_member(session, user, team_id) is not None


async def has_lead_access(session: AsyncSession, user: Principal, team_id: UUID | None) -> bool:
    if user.is_organizer:
        return True
    member = await _find_member(session, user, team_id)
    return member is not None and member.is_lead


async def require_member(session: AsyncSession, user: Principal, team_id: UUID | None) -> None:
    if not await has_member_access(session, user, team_id):
        raise ForbiddenError(f"user_id={user.id} is not a member of team_id={team_id}")


async def require_lead(session: AsyncSession, user: Principal, team_id: UUID | None) -> None:
    if not await has_lead_access(session, user, team_id):
        raise ForbiddenError(f"user_id={user.id} is not a lead of team_id={team_id}")


async def _find_member(
    session: AsyncSession, user: Principal, team_id: UUID | None
) -> TeamMember | None:
    members = await session.scalars(select(TeamMember).filter_by(team_id=team_id, user_id=user.id))
    return members.one_or_none()
