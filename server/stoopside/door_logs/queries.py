from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.door_logs.models import DoorLog
from stoopside.door_logs.schemas import DoorLogRead
from stoopside.orm import get_row
from stoopside.pagination import Page, PageRequest, fetch_page
from stoopside.users.models import User

_select_name = select(User.display_name)
_select_building = select().where(Building.id == DoorLog.building_id)

# Subqueries run after the LIMIT. With joins, PostgreSQL first joins all the logs of a team.
SELECT_LOGS = select(
    *DoorLog.__table__.columns,
    _select_name.where(User.id == DoorLog.user_id).label("author_name"),
    _select_name.where(User.id == DoorLog.corrected_by_id).label("corrected_by_name"),
    _select_building.add_columns(Building.address).label("address"),
    _select_building.add_columns(Building.door_count).label("building_door_count"),
    _select_building.add_columns(Building.doors_knocked).label("building_doors_knocked"),
).where(~DoorLog.removed)


def match_team_logs(team_id: UUID) -> ColumnElement[bool]:
    """Match the logs that the team made, and the logs of its buildings."""
    # With an array, unlike an IN subquery, PostgreSQL can use an index for each side of the OR.
    building_ids = func.array(
        select(Building.id).filter_by(team_id=team_id).correlate(None).scalar_subquery()
    )
    return (DoorLog.team_id == team_id) | (DoorLog.building_id == any_(building_ids))


async def read_log(session: AsyncSession, log_id: UUID) -> DoorLogRead:
    return DoorLogRead.model_validate(await get_row(session, SELECT_LOGS, DoorLog, log_id))


async def list_logs(
    session: AsyncSession, paging: PageRequest, *conditions: ColumnElement[bool]
) -> Page[DoorLogRead]:
    """List the logs that match `conditions`, newest first."""
    return await fetch_page(
        session,
        SELECT_LOGS.where(*conditions),
        paging,
        order_by=[DoorLog.logged_at, DoorLog.id],
        descending=True,
        build_item=DoorLogRead.model_validate,
    )
