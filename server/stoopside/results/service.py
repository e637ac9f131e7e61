from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Date, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.campaigns.models import Campaign
from stoopside.door_logs.models import IS_COUNTED, IS_REJECTED, DoorLog
from stoopside.errors import NotFoundError
from stoopside.orm import count_rows, get_current_time
from stoopside.results.pace import compute_needed_pace, list_day_totals
from stoopside.results.schemas import Outcomes, Results, TeamProgress
from stoopside.streets.names import build_natural_sort_key
from stoopside.teams.models import Team

OUTCOME_SUMS = [
    func.sum(column).label(column.key)
    for column in (DoorLog.answered, DoorLog.not_home, DoorLog.refused)
]


async def read_results(
    session: AsyncSession, campaign: Campaign, team_id: UUID | None, time_zone: ZoneInfo
) -> Results:
    teams = await _list_team_progress(session, campaign.id, team_id)
    door_target = campaign.door_target
    log_conditions = [DoorLog.campaign_id == campaign.id]
    if team_id is not None:
        if not teams:
            raise NotFoundError(f"campaign_id={campaign.id} has no team_id={team_id}")
        door_target = teams[0].door_total
        log_conditions.append(
            DoorLog.building_id.in_(select(Building.id).filter_by(team_id=team_id))
        )

    day = cast(func.timezone(time_zone.key, DoorLog.logged_at), Date).label("day")
    statement = select(day, func.sum(DoorLog.knocked).label("knocked"), *OUTCOME_SUMS)
    rows = (await session.execute(statement.where(IS_COUNTED, *log_conditions).group_by(day))).all()
    doors_knocked = sum(row.knocked for row in rows)
    outcomes = {sum_.name: sum(getattr(row, sum_.name) for row in rows) for sum_ in OUTCOME_SUMS}
    today = get_current_time().astimezone(time_zone).date()
    return Results(
        doors_knocked=doors_knocked,
        door_target=door_target,
        today=today,
        days=list_day_totals(campaign, {row.day: row.knocked for row in rows}, today),
        doors_per_day_needed=compute_needed_pace(campaign, door_target - doors_knocked, today),
        outcomes=Outcomes(**outcomes, unrecorded=doors_knocked - sum(outcomes.values())),
        teams=teams,
        recount_count=await count_rows(session, IS_REJECTED, *log_conditions),
    )


async def _list_team_progress(
    session: AsyncSession, campaign_id: UUID, team_id: UUID | None
) -> list[TeamProgress]:
    statement = (
        select(
            Team.id,
            Team.name,
            func.coalesce(func.sum(Building.door_count), 0).label("door_total"),
            func.coalesce(func.sum(Building.doors_knocked), 0).label("doors_knocked"),
        )
        .outerjoin_from(Team, Building)
        .where(Team.campaign_id == campaign_id)
        .group_by(Team.id)
    )
    if team_id is not None:
        statement = statement.where(Team.id == team_id)
    teams = [TeamProgress.model_validate(row) for row in await session.execute(statement)]
    return sorted(teams, key=lambda team: (build_natural_sort_key(team.name), team.id))
