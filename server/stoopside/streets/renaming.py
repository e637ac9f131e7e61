from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.bulk import update_buildings
from stoopside.buildings.models import Building
from stoopside.streets.models import Street
from stoopside.streets.names import format_address, normalize_name
from stoopside.streets.service import lock_street


async def rename_street(session: AsyncSession, street_id: UUID, name: str) -> Street:
    """A merge keeps every building, even two with one number: phones may hold logs for both."""
    street = await lock_street(session, street_id)
    name_key = normalize_name(name)
    target = await session.scalar(
        select(Street).filter_by(campaign_id=street.campaign_id, name_key=name_key)
    )
    target = target or street
    known_keys = {street.name_key, *street.former_name_keys, *target.former_name_keys}
    target.former_name_keys = sorted(known_keys - {name_key})
    target.version += 1
    if target is street:
        street.name, street.name_key = name, name_key
        await _move_buildings(session, street, street)
    else:
        target.door_total += street.door_total
        target.doors_knocked += street.doors_knocked
        await _move_buildings(session, street, target)
        await session.delete(street)
    return target


async def _move_buildings(session: AsyncSession, source: Street, target: Street) -> None:
    buildings = await session.execute(
        select(Building.id, Building.address, Building.house_number).filter_by(street_id=source.id)
    )
    rows = [
        {
            "id": building.id,
            "street_id": target.id,
            "address": _rewrite_address(building.address, building.house_number, target.name),
        }
        for building in buildings
    ]
    await update_buildings(session, rows)


def _rewrite_address(address: str, house_number: str, street_name: str) -> str:
    # An address that does not name its street, such as "Lincoln Houses", is its own number.
    if address == house_number:
        return address
    is_number_last = normalize_name(address).endswith(f" {normalize_name(house_number)}")
    return format_address(street_name, house_number, is_number_first=not is_number_last)
