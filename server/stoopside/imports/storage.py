"""Compares a file's buildings with a campaign's, and stores the difference."""

from collections import defaultdict
from dataclasses import dataclass, field
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.bulk import insert_records, stream_rows, update_buildings
from stoopside.buildings.models import MAX_BUILDINGS_PER_CAMPAIGN, Building, BuildingStatus
from stoopside.buildings.service import TooManyBuildingsError
from stoopside.imports.addresses import is_number_written_first
from stoopside.imports.merging import ImportedBuilding
from stoopside.streets.models import Street
from stoopside.streets.names import format_address, normalize_house_number
from stoopside.streets.service import recount_door_totals


class StoredStreet(NamedTuple):
    id: UUID
    name: str


@dataclass
class ImportChanges:
    new_buildings: list[ImportedBuilding] = field(default_factory=list)
    door_counts: dict[UUID, int] = field(default_factory=dict)


async def find_changes(
    session: AsyncSession, campaign_id: UUID, buildings: list[ImportedBuilding]
) -> ImportChanges:
    """A file updates only buildings that nobody has visited: canvassers know the others better."""
    streets = await _load_streets(session, campaign_id)
    columns = Building.id, Building.street_id, Building.house_number, Building.door_count
    statement = select(*columns, Building.status).filter_by(campaign_id=campaign_id)
    get_number_key = cache(normalize_house_number)
    stored_buildings = defaultdict(list)
    async for row in stream_rows(session, statement):
        stored_buildings[row.street_id, get_number_key(row.house_number)].append(row)

    changes = ImportChanges()
    for building in buildings:
        street = streets.get(building.street_key)
        matches = stored_buildings.get((street.id, building.number_key)) if street else None
        if not matches:
            changes.new_buildings.append(building)
        elif building.is_door_count_known and len(matches) == 1:
            [stored] = matches
            if stored.door_count != building.door_count and stored.status == BuildingStatus.TODO:
                changes.door_counts[stored.id] = building.door_count
    building_count = sum(map(len, stored_buildings.values())) + len(changes.new_buildings)
    if building_count > MAX_BUILDINGS_PER_CAMPAIGN:
        raise TooManyBuildingsError(
            f"building_count={building_count} would exceed {MAX_BUILDINGS_PER_CAMPAIGN}"
        )
    return changes


async def store_changes(session: AsyncSession, campaign_id: UUID, changes: ImportChanges) -> None:
    """The caller holds the campaign's exclusive lock."""
    streets = await _create_streets(session, campaign_id, changes.new_buildings)
    is_number_first = is_number_written_first({street.name for street in streets.values()})
    new_rows = []
    for building in changes.new_buildings:
        street = streets[building.street_key]
        address = format_address(
            street.name, building.house_number, is_number_first=is_number_first
        )
        new_rows.append(
            {
                "campaign_id": campaign_id,
                "street_id": street.id,
                "address": address,
                "house_number": building.house_number,
                "lat": building.lat,
                "lng": building.lng,
                "door_count": building.door_count,
            }
        )
    await insert_records(session, Building, new_rows)
    await update_buildings(
        session, [{"id": id_, "door_count": count} for id_, count in changes.door_counts.items()]
    )
    await recount_door_totals(session, campaign_id)


async def _load_streets(session: AsyncSession, campaign_id: UUID) -> dict[str, StoredStreet]:
    """Index the streets by their former name keys too. A current key takes precedence."""
    rows = (
        await session.execute(select(Street.__table__).filter_by(campaign_id=campaign_id))
    ).all()
    former = {key: StoredStreet(row.id, row.name) for row in rows for key in row.former_name_keys}
    return former | {row.name_key: StoredStreet(row.id, row.name) for row in rows}


async def _create_streets(
    session: AsyncSession, campaign_id: UUID, buildings: list[ImportedBuilding]
) -> dict[str, StoredStreet]:
    streets = await _load_streets(session, campaign_id)
    names = {building.street_key: building.street_name for building in buildings}
    new_rows = [
        {"campaign_id": campaign_id, "name": name, "name_key": name_key}
        for name_key, name in names.items()
        if name_key not in streets
    ]
    await insert_records(session, Street, new_rows)
    return await _load_streets(session, campaign_id)
