from typing import Any
from uuid import UUID

from sqlalchemy import Numeric, Select, cast, func, select

from stoopside.buildings.models import Building
from stoopside.door_logs.models import IS_COUNTED, DoorLog
from stoopside.events.models import Rsvp, RsvpStatus
from stoopside.petitions.models import Signature
from stoopside.results.service import OUTCOME_SUMS
from stoopside.streets.models import Street
from stoopside.teams.models import Team
from stoopside.users.models import User


def select_buildings(campaign_id: UUID, team_id: UUID | None) -> Select[*tuple[Any, ...]]:
    """The first five headers are ones that the import recognizes."""
    log_conditions = [DoorLog.campaign_id == campaign_id, IS_COUNTED]
    if team_id is not None:
        team_building_ids = select(Building.id).filter_by(team_id=team_id)
        log_conditions.append(DoorLog.building_id.in_(team_building_ids))
    outcomes = (
        select(DoorLog.building_id, *OUTCOME_SUMS)
        .where(*log_conditions)
        .group_by(DoorLog.building_id)
        .subquery()
    )
    leading_number = cast(func.substring(Building.house_number, "^[0-9]+"), Numeric)
    statement = (
        select(
            Street.name.label("street"),
            Building.house_number,
            Building.lat.label("latitude"),
            Building.lng.label("longitude"),
            Building.door_count.label("doors"),
            Building.doors_knocked,
            *(func.coalesce(outcomes.c[sum_.name], 0).label(sum_.name) for sum_ in OUTCOME_SUMS),
            Building.status,
            Building.access_status,
            Team.name.label("team"),
            Building.address,
        )
        .join_from(Building, Street)
        .outerjoin(Team, Team.id == Building.team_id)
        .outerjoin(outcomes, outcomes.c.building_id == Building.id)
        .where(Building.campaign_id == campaign_id)
        .order_by(Street.name_key, leading_number, Building.house_number)
    )
    return statement if team_id is None else statement.where(Building.team_id == team_id)


def select_attendees(event_id: UUID) -> Select[*tuple[Any, ...]]:
    name = User.display_name.label("name")
    return (
        select(name, User.email, User.neighbourhood, Rsvp.updated_at.label("confirmed_at"))
        .join_from(Rsvp, User)
        .where(Rsvp.event_id == event_id, Rsvp.status == RsvpStatus.GOING)
        .order_by(name, User.email)
    )


def select_signers(petition_id: UUID) -> Select[*tuple[Any, ...]]:
    """A deleted account's signature is listed without a name, so the rows equal the count."""
    return (
        select(User.display_name.label("name"), User.email, User.neighbourhood, Signature.signed_at)
        .outerjoin_from(Signature, User)
        .where(Signature.petition_id == petition_id)
        .order_by(Signature.signed_at, Signature.id)
    )
