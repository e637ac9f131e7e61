from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.campaigns.locks import lock_campaign
from stoopside.errors import ConflictError
from stoopside.orm import get_record, get_schema_columns
from stoopside.streets.models import Street
from stoopside.streets.names import build_natural_sort_key, normalize_name
from stoopside.streets.schemas import StreetProgress, StreetRead

SELECT_PROGRESS = select(*get_schema_columns(Street, StreetProgress)).where(
    Street.campaign_id == bindparam("campaign_id")
)


class StreetNotEmptyError(ConflictError):
    code = "street_not_empty"


async def list_streets(session: AsyncSession, campaign_id: UUID) -> list[StreetRead]:
    rows = await session.execute(select(Street.__table__).filter_by(campaign_id=campaign_id))
    streets = [StreetRead.model_validate(row) for row in rows]
    return sorted(streets, key=lambda street: build_natural_sort_key(street.name))


async def read_street_progress(
    session: AsyncSession, campaign_id: UUID, known_streets: Mapping[UUID, StreetProgress]
) -> dict[UUID, StreetProgress]:
    """Read every street. One whose version is unchanged is the object from `known_streets`."""
    connection = await session.connection()
    streets = {}
    for row in await connection.execute(SELECT_PROGRESS, {"campaign_id": campaign_id}):
        street = known_streets.get(row.id)
        if street is None or street.version != row.version:
            street = StreetProgress.model_validate(row)
        streets[row.id] = street
    return streets


async def get_or_create_street(session: AsyncSession, campaign_id: UUID, name: str) -> Street:
    """The caller holds the campaign's exclusive lock."""
    name_key = normalize_name(name)
    street = await session.scalar(
        select(Street).filter_by(campaign_id=campaign_id, name_key=name_key)
    )
    if street is None:
        street = Street(campaign_id=campaign_id, name=name, name_key=name_key)
        session.add(street)
        await session.flush()
    return street


async def delete_street(session: AsyncSession, street_id: UUID) -> None:
    street = await lock_street(session, street_id)
    if street.door_total > 0:
        raise StreetNotEmptyError(f"street_id={street_id} has door_total={street.door_total}")
    await session.delete(street)


async def lock_street(session: AsyncSession, street_id: UUID) -> Street:
    """Load a street under its campaign's exclusive lock."""
    await lock_campaign(session, (await get_record(session, Street, street_id)).campaign_id)
    return await get_record(session, Street, street_id)


async def recount_door_totals(session: AsyncSession, campaign_id: UUID) -> None:
    """Sum the doors of each street anew. The caller holds the campaign's exclusive lock."""
    door_total = (
        select(func.sum(Building.door_count))
        .where(Building.street_id == Street.id)
        .scalar_subquery()
    )
    connection = await session.connection()
    await connection.execute(
        update(Street)
        .where(Street.campaign_id == campaign_id, Street.door_total != door_total)
        .values(door_total=door_total, version=Street.version + 1)
    )
