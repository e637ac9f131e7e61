"""An organizer's assignment of volunteers and buildings to teams."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.assignments.schemas import BuildingAssignment, TeamMemberCreate, VolunteerRead
from stoopside.buildings.models import Building
from stoopside.buildings.service import check_team_in_campaign
from stoopside.campaigns.locks import lock_campaign
from stoopside.campaigns.models import CampaignSignup
from stoopside.errors import InvalidFieldsError, NotFoundError
from stoopside.members.service import match_user_search
from stoopside.orm import match_ids
from stoopside.pagination import Page, PageRequest, fetch_page
from stoopside.teams.membership import lock_membership, reserve_capacity
from stoopside.teams.models import Team, TeamMember
from stoopside.teams.queries import list_members
from stoopside.teams.schemas import TeamMemberRead
from stoopside.users.models import User


async def list_volunteers(
    session: AsyncSession,
    campaign_id: UUID,
    paging: PageRequest,
    *,
    search: str,
    team_id: UUID | None,
    unassigned: bool,
) -> Page[VolunteerRead]:
    statement = (
        select(
            User.id,
            User.display_name,
            User.email,
            TeamMember.team_id,
            Team.name.label("team_name"),
            TeamMember.is_lead.is_(True).label("is_lead"),
        )
        .join_from(CampaignSignup, User)
        .outerjoin_from(CampaignSignup, TeamMember)
        .outerjoin_from(TeamMember, Team)
        .where(CampaignSignup.campaign_id == campaign_id, match_user_search(search))
    )
    if team_id is not None:
        statement = statement.where(TeamMember.team_id == team_id)
    if unassigned:
        statement = statement.where(TeamMember.user_id.is_(None))
    return await fetch_page(
        session,
        statement,
        paging,
        order_by=[User.display_name, User.id],
        build_item=VolunteerRead.model_validate,
    )


async def assign_member(
    session: AsyncSession, team: Team, body: TeamMemberCreate
) -> TeamMemberRead:
    """Put a signed-up user into `team`, moving them if they are in another."""
    member = await lock_membership(session, team.campaign_id, body.user_id)
    if member is None or member.team_id != team.id:
        await reserve_capacity(session, team.id)
    await session.merge(
        TeamMember(campaign_id=team.campaign_id, team_id=team.id, **body.model_dump())
    )
    return await _read_member(session, team.id, body.user_id)


async def set_lead(
    session: AsyncSession, team_id: UUID, user_id: UUID, is_lead: bool
) -> TeamMemberRead:
    await session.execute(
        update(TeamMember).filter_by(team_id=team_id, user_id=user_id).values(is_lead=is_lead)
    )
    return await _read_member(session, team_id, user_id)


async def assign_buildings(
    session: AsyncSession, campaign_id: UUID, body: BuildingAssignment
) -> None:
    await lock_campaign(session, campaign_id)
    await check_team_in_campaign(session, campaign_id, body.team_id)
    updated_ids = await session.scalars(
        update(Building)
        .where(Building.campaign_id == campaign_id, match_ids(Building.id, body.building_ids))
        .values(team_id=body.team_id)
        .returning(Building.id)
    )
    if set(updated_ids) != body.building_ids:
        raise InvalidFieldsError(
            {"buildingIds": "Some of these buildings are not in the campaign."}
        )


async def _read_member(session: AsyncSession, team_id: UUID, user_id: UUID) -> TeamMemberRead:
    for member in await list_members(session, team_id):
        if member.user_id == user_id:
            return member
    raise NotFoundError(f"user_id={user_id} is not a member of team_id={team_id}")
