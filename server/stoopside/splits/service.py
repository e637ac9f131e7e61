from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.bulk import update_buildings
from stoopside.buildings.models import Building
from stoopside.campaigns.locks import lock_campaign
from stoopside.errors import ConflictError, InvalidFieldsError
from stoopside.notifications.notifier import Notifier
from stoopside.orm import count_rows, match_ids
from stoopside.processes import BULK_JOBS, run_in_process
from stoopside.progress import ReportProgress
from stoopside.splits import queries
from stoopside.splits.planning import Assignment, SplitBuilding, plan_split
from stoopside.splits.queries import TeamState
from stoopside.splits.schemas import SplitRequest, SplitResult
from stoopside.teams.models import Team
from stoopside.teams.schemas import TeamUpdate
from stoopside.teams.service import update_team

MEETING_FIELDS = {"meet_place", "meet_lat", "meet_lng"}


class NothingToSplitError(ConflictError):
    code = "nothing_to_split"


async def split_campaign(
    session: AsyncSession,
    notifier: Notifier,
    campaign_id: UUID,
    body: SplitRequest,
    report_progress: ReportProgress,
) -> SplitResult:
    buildings = await queries.list_buildings(session, campaign_id)
    states = await queries.list_team_states(session, campaign_id)
    _check_team_count(body.team_count, buildings, states)
    teams = [state.team for state in states]
    kept_teams, removed_teams = teams[: body.team_count], teams[body.team_count :]
    assignments = await run_in_process(
        session, BULK_JOBS, plan_split, buildings, kept_teams, body.team_count, report_progress
    )
    if not body.dry_run:
        await lock_campaign(session, campaign_id)
        locked_teams = await queries.lock_teams(session, campaign_id)
        await _check_plan_is_current(session, campaign_id, states, body.team_count, len(buildings))
        await _store_teams(session, notifier, campaign_id, body, assignments, locked_teams)
        await _assign_buildings(session, assignments)
        await session.execute(delete(Team).where(match_ids(Team.id, (t.id for t in removed_teams))))
    return SplitResult(
        teams=[assignment.team for assignment in assignments],
        door_count=sum(assignment.team.door_count for assignment in assignments),
        removed_team_names=[team.name for team in removed_teams],
    )


def _check_team_count(
    team_count: int, buildings: list[SplitBuilding], states: list[TeamState]
) -> None:
    unfinished_count = sum(building.remaining_doors > 0 for building in buildings)
    if unfinished_count == 0:
        raise NothingToSplitError("the campaign has no building with remaining doors")
    if team_count > unfinished_count:
        message = f"Choose at most {unfinished_count:,}: each team needs a building to knock."
        raise InvalidFieldsError({"teamCount": message})
    active_count = sum(state.is_active for state in states)
    if team_count < active_count:
        message = f"{active_count} teams have members or logs. To have fewer, delete some first."
        raise InvalidFieldsError({"teamCount": message})


async def _check_plan_is_current(
    session: AsyncSession,
    campaign_id: UUID,
    planned_states: list[TeamState],
    team_count: int,
    building_count: int,
) -> None:
    """Logs and joins may continue during the computation, except in a team that it removes."""
    states = await queries.list_team_states(session, campaign_id)
    if (
        {state.team for state in states} != {state.team for state in planned_states}
        or not set(planned_states[team_count:]) <= set(states)
        or await count_rows(session, Building.campaign_id == campaign_id) != building_count
    ):
        raise ConflictError(f"campaign_id={campaign_id} changed during the split")


async def _store_teams(
    session: AsyncSession,
    notifier: Notifier,
    campaign_id: UUID,
    body: SplitRequest,
    assignments: list[Assignment],
    stored_teams: dict[UUID, Team],
) -> None:
    for team in (assignment.team for assignment in assignments):
        meeting = team.model_dump(include=MEETING_FIELDS)
        if team.id is None:
            team.id = uuid4()
            options = body.model_dump(include={"meet_at", "capacity"})
            session.add(
                Team(id=team.id, campaign_id=campaign_id, name=team.name, **meeting, **options)
            )
        elif team.meet_place != stored_teams[team.id].meet_place:
            await update_team(session, notifier, team.id, TeamUpdate(**meeting))
    await session.flush()


async def _assign_buildings(session: AsyncSession, assignments: list[Assignment]) -> None:
    rows = [
        {"id": building_id, "team_id": assignment.team.id}
        for assignment in assignments
        for building_id in assignment.added_building_ids
    ]
    await update_buildings(session, rows)
