import re
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.auth.dependencies import require_organizer
from stoopside.auth.sessions import Principal
from stoopside.buildings.models import (
    MAX_BUILDINGS_PER_CAMPAIGN,
    Building,
    BuildingStatus,
    LeadMark,
)
from stoopside.buildings.schemas import BuildingCreate, BuildingUpdate
from stoopside.buildings.totals import lock_buildings
from stoopside.campaigns.locks import lock_campaign
from stoopside.campaigns.queries import get_visible_campaign
from stoopside.errors import ConflictError, InvalidFieldsError
from stoopside.orm import count_rows, get_record
from stoopside.streets.models import Street
from stoopside.streets.names import normalize_house_number, normalize_name
from stoopside.streets.service import get_or_create_street
from stoopside.streets.totals import StreetDelta, add_to_street_totals
from stoopside.teams.models import Team
from stoopside.teams.permissions import require_lead, require_member

MEMBER_FIELDS = {"access_status"}
LEAD_FIELDS = MEMBER_FIELDS | {"status", "door_count"}


class TooManyBuildingsError(ConflictError):
    code = "too_many_buildings"


def is_structural_update(body: BuildingUpdate) -> bool:
    """Whether `body` has fields that only organizers set and that no total frame carries."""
    return not body.model_fields_set <= LEAD_FIELDS


async def create_building(
    session: AsyncSession, campaign_id: UUID, body: BuildingCreate
) -> Building:
    await lock_campaign(session, campaign_id)
    if await count_rows(session, Building.campaign_id == campaign_id) >= MAX_BUILDINGS_PER_CAMPAIGN:
        raise TooManyBuildingsError(
            f"campaign_id={campaign_id} has {MAX_BUILDINGS_PER_CAMPAIGN} buildings"
        )
    await check_team_in_campaign(session, campaign_id, body.team_id)
    street = await _resolve_street(session, campaign_id, body.street_id, body.street_name)
    building = Building(campaign_id=campaign_id, **body.model_dump(exclude={"street_name"}))
    await _set_street(session, building, street)
    session.add(building)
    await session.flush()
    await add_to_street_totals(session, [_build_addition(building)])
    return building


async def update_building(
    session: AsyncSession, user: Principal, building_id: UUID, body: BuildingUpdate
) -> Building:
    building = await _lock_for_update(session, user, building_id, body)
    if body.door_count is not None and body.door_count < building.doors_knocked:
        raise InvalidFieldsError(
            {"doorCount": f"{building.doors_knocked} doors are already knocked here."}
        )
    await check_team_in_campaign(session, building.campaign_id, body.team_id)
    street = await _resolve_street(
        session, building.campaign_id, body.street_id or building.street_id, body.street_name
    )
    removal = _build_removal(building)
    previous_address = building.address
    body.apply_to(building)
    if "status" in body.model_fields_set:
        building.mark = None if body.status == BuildingStatus.TODO else LeadMark(body.status)
    building.street_id = street.id
    if street.id != removal.street_id or building.address != previous_address:
        await _set_street(session, building, street)
    await session.flush()
    await add_to_street_totals(session, [removal, _build_addition(building)])
    return building


async def delete_building(session: AsyncSession, building_id: UUID) -> Building:
    building = await _lock_with_campaign(session, building_id)
    await add_to_street_totals(session, [_build_removal(building)])
    await session.delete(building)
    return building


def extract_house_number(address: str, street_name: str) -> str:
    """Return the text beside the street name that has a digit, or else all of `address`.

    A note, as in "3 Main St (rear entrance)", is not part of the number.
    """
    street_pattern = rf"(?<!\w){re.escape(normalize_name(street_name))}(?!\w)"
    if not re.search(street_pattern, normalize_name(address)):
        return address
    parts = re.split(rf"{street_pattern}|[,()]", normalize_name(address))
    return next((part.strip().upper() for part in parts if re.search(r"\d", part)), address)


def _build_addition(building: Building) -> StreetDelta:
    return StreetDelta(building.street_id, building.door_count, building.doors_knocked)


def _build_removal(building: Building) -> StreetDelta:
    return StreetDelta(building.street_id, -building.door_count, -building.doors_knocked)


async def _lock_with_campaign(session: AsyncSession, building_id: UUID) -> Building:
    building = await get_record(session, Building, building_id)
    await lock_campaign(session, building.campaign_id)
    # Logs may have committed while this transaction waited for the lock.
    return await get_record(session, Building, building_id)


async def _lock_for_update(
    session: AsyncSession, user: Principal, building_id: UUID, body: BuildingUpdate
) -> Building:
    """Check that `user` may set the fields of `body`, and take the lock that they need."""
    if is_structural_update(body):
        await require_organizer(user)
        return await _lock_with_campaign(session, building_id)
    await lock_buildings(session, [building_id], user.id)
    building = await get_record(session, Building, building_id)
    await get_visible_campaign(session, user, building.campaign_id)
    require_access = require_member if body.model_fields_set == MEMBER_FIELDS else require_lead
    await require_access(session, user, building.team_id)
    return building


async def check_team_in_campaign(
    session: AsyncSession, campaign_id: UUID, team_id: UUID | None
) -> None:
    if team_id is None:
        return
    team = await session.get(Team, team_id)
    if team is None or team.campaign_id != campaign_id:
        raise InvalidFieldsError({"teamId": "Choose a team of this campaign."})


async def _resolve_street(
    session: AsyncSession, campaign_id: UUID, street_id: UUID | None, street_name: str | None
) -> Street:
    if street_name is not None:
        return await get_or_create_street(session, campaign_id, street_name)
    street = await session.scalar(select(Street).filter_by(id=street_id, campaign_id=campaign_id))
    if street is None:
        raise InvalidFieldsError({"streetId": "Choose a street of this campaign."})
    return street


async def _set_street(session: AsyncSession, building: Building, street: Street) -> None:
    """Put `building` on `street`, unless another building there has the same house number."""
    house_number = extract_house_number(building.address, street.name)
    existing_numbers = await session.scalars(
        select(Building.house_number).where(
            Building.street_id == street.id, Building.id != building.id
        )
    )
    if normalize_house_number(house_number) in map(normalize_house_number, existing_numbers):
        raise InvalidFieldsError({"address": "This campaign already has that address."})
    building.street_id = street.id
    building.house_number = house_number
