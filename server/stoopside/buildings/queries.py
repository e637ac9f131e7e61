from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.buildings.schemas import BuildingProgress, BuildingRead
from stoopside.orm import bind_array, get_row, get_schema_columns
from stoopside.pagination import Page, PageRequest, fetch_page

PROGRESS_COLUMNS = get_schema_columns(Building, BuildingProgress)
READ_COLUMNS = get_schema_columns(Building, BuildingRead)
SELECT_PROGRESS = select(*PROGRESS_COLUMNS).where(
    Building.id == any_(bind_array("building_ids", Uuid))
)


async def read_building(session: AsyncSession, building_id: UUID) -> BuildingRead:
    row = await get_row(session, select(*READ_COLUMNS), Building, building_id)
    return BuildingRead.model_validate(row)


async def list_campaign_buildings(
    session: AsyncSession, campaign_id: UUID, paging: PageRequest, street_id: UUID | None
) -> Page[BuildingRead]:
    statement = select(*READ_COLUMNS).where(Building.campaign_id == campaign_id)
    if street_id is not None:
        statement = statement.where(Building.street_id == street_id)
    return await fetch_page(
        session, statement, paging, order_by=[Building.id], build_item=BuildingRead.model_validate
    )


async def list_progress(
    session: AsyncSession, building_ids: Iterable[UUID]
) -> list[BuildingProgress]:
    rows = await session.execute(SELECT_PROGRESS, {"building_ids": list(building_ids)})
    return [BuildingProgress.model_validate(row) for row in rows]


def match_recent_changes(max_age: timedelta) -> ColumnElement[bool]:
    return Building.changed_at > func.now() - max_age


async def get_recent_versions(
    session: AsyncSession, campaign_id: UUID, max_age: timedelta
) -> dict[UUID, int]:
    """Return the version of each building that changed within `max_age`."""
    rows = await session.execute(
        select(Building.id, Building.version).where(
            Building.campaign_id == campaign_id, match_recent_changes(max_age)
        )
    )
    return {row.id: row.version for row in rows}
