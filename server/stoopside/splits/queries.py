from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Text, case, cast, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.bulk import stream_rows
from stoopside.buildings.models import Building, BuildingStatus
from stoopside.splits.planning import ExistingTeam, Meeting, SplitBuilding
from stoopside.streets.models import Street
from stoopside.streets.names import build_natural_sort_key
from stoopside.teams.models import Team, TeamMember


class TeamState(NamedTuple):
    team: ExistingTeam
    # It has members, or buildings that were visited.
    is_active: bool


async def list_buildings(session: AsyncSession, campaign_id: UUID) -> list[SplitBuilding]:
    remaining_doors = case(
        (Building.status == BuildingStatus.DONE, 0),
        else_=Building.door_count - Building.doors_knocked,
    )
    statement = (
        select(
            cast(Building.id, Text),
            cast(Building.team_id, Text),
            Building.address,
            Street.name_key,
            Building.house_number,
            Building.lng,
            Building.lat,
            remaining_doors,
        )
        .join_from(Building, Street)
        .where(Building.campaign_id == campaign_id)
    )
    return [SplitBuilding(*row) async for row in stream_rows(session, statement)]


async def lock_teams(session: AsyncSession, campaign_id: UUID) -> dict[UUID, Team]:
    """Lock the rows too, because joining a team does not take the campaign's lock."""
    statement = select(Team).filter_by(campaign_id=campaign_id).order_by(Team.id).with_for_update()
    return {team.id: team for team in await session.scalars(statement)}


async def list_team_states(session: AsyncSession, campaign_id: UUID) -> list[TeamState]:
    """List the active teams first, and otherwise in natural order."""
    is_active = exists().where(TeamMember.team_id == Team.id) | exists().where(
        Building.campaign_id == campaign_id,
        Building.team_id == Team.id,
        Building.status != BuildingStatus.TODO,
    )
    rows = await session.execute(
        select(Team.id, Team.name, is_active, Team.meet_place, Team.meet_lng, Team.meet_lat).where(
            Team.campaign_id == campaign_id
        )
    )
    states = [
        TeamState(ExistingTeam(team_id, name, Meeting(place, lng, lat)), is_active)
        for team_id, name, is_active, place, lng, lat in rows
    ]
    return sorted(
        states, key=lambda s: (not s.is_active, build_natural_sort_key(s.team.name), s.team.id)
    )
