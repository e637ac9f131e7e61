from operator import attrgetter
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.campaigns.locks import lock_campaign
from stoopside.errors import ConflictError, InvalidFieldsError
from stoopside.notifications.notifier import Notifier
from stoopside.orm import count_rows, get_record
from stoopside.teams.models import MAX_TEAMS_PER_CAMPAIGN, Team, TeamMember
from stoopside.teams.notices import notify_members_of_meeting
from stoopside.teams.schemas import TeamCreate, TeamUpdate

get_meeting = attrgetter("meet_at", "meet_place", "meet_lat", "meet_lng")


class TooManyTeamsError(ConflictError):
    code = "too_many_teams"


async def create_team(session: AsyncSession, campaign_id: UUID, body: TeamCreate) -> Team:
    await lock_campaign(session, campaign_id)
    if await count_rows(session, Team.campaign_id == campaign_id) >= MAX_TEAMS_PER_CAMPAIGN:
        raise TooManyTeamsError(f"campaign_id={campaign_id} has {MAX_TEAMS_PER_CAMPAIGN} teams")
    team = Team(campaign_id=campaign_id, **body.model_dump())
    session.add(team)
    await session.flush()
    return team


async def update_team(
    session: AsyncSession, notifier: Notifier, team_id: UUID, body: TeamUpdate
) -> None:
    team = await get_record(session, Team, team_id, lock=True)
    previous_meeting = get_meeting(team)
    body.apply_to(team)
    member_count = await count_rows(session, TeamMember.team_id == team_id)
    if team.capacity < member_count:
        raise InvalidFieldsError({"capacity": f"This team already has {member_count} members."})
    if get_meeting(team) != previous_meeting:
        await notify_members_of_meeting(session, notifier, team)


async def delete_team(session: AsyncSession, team: Team) -> None:
    # Unassigning the buildings locks their rows in no fixed order, so logs must not be running.
    await lock_campaign(session, team.campaign_id)
    # The foreign key would also unassign them, but without advancing their versions.
    await session.execute(update(Building).filter_by(team_id=team.id).values(team_id=None))
    await session.delete(await get_record(session, Team, team.id))
