from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.orm import get_row
from stoopside.streets.names import build_natural_sort_key
from stoopside.teams.models import Team, TeamMember
from stoopside.teams.schemas import TeamMemberRead, TeamRead
from stoopside.users.models import User


async def read_team(session: AsyncSession, team_id: UUID) -> TeamRead:
    return TeamRead.model_validate(await get_row(session, _select_teams(), Team, team_id))


async def list_teams(session: AsyncSession, campaign_id: UUID) -> list[TeamRead]:
    rows = await session.execute(_select_teams().where(Team.campaign_id == campaign_id))
    teams = [TeamRead.model_validate(row) for row in rows]
    return sorted(teams, key=lambda team: (build_natural_sort_key(team.name), team.id))


async def list_members(session: AsyncSession, team_id: UUID) -> list[TeamMemberRead]:
    rows = await session.execute(
        select(*TeamMember.__table__.columns, User.display_name)
        .join_from(TeamMember, User, User.id == TeamMember.user_id)
        .where(TeamMember.team_id == team_id)
        .order_by(TeamMember.is_lead.desc(), TeamMember.joined_at, TeamMember.user_id)
    )
    return [TeamMemberRead.model_validate(row) for row in rows]


def select_member_ids(team_id: UUID) -> Select[UUID]:
    return select(TeamMember.user_id).where(TeamMember.team_id == team_id)


def _select_teams() -> Select[*tuple[Any, ...]]:
    return (
        select(
            *Team.__table__.columns,
            func.count(TeamMember.user_id).label("member_count"),
            func.count().filter(TeamMember.is_lead).label("lead_count"),
        )
        .outerjoin_from(Team, TeamMember)
        .group_by(Team.id)
    )
