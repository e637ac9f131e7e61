"""The locking and counting that every change to knocked doors goes through.

The statements are built once and run on the connection, without ORM instances, because they are
on the path of every door log.
"""

from collections.abc import Collection, Mapping
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Integer, Uuid, any_, bindparam, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.buildings.queries import PROGRESS_COLUMNS
from stoopside.campaigns.locks import build_lock_key
from stoopside.campaigns.models import Campaign, CampaignSignup, CampaignStatus
from stoopside.orm import bind_array
from stoopside.streets.totals import UPDATE_STREET_TOTALS, StreetDelta, build_street_parameters
from stoopside.teams.models import TeamMember


class LockedBuilding(NamedTuple):
    id: UUID
    campaign_id: UUID
    street_id: UUID
    team_id: UUID | None
    address: str
    door_count: int
    doors_knocked: int
    campaign_status: CampaignStatus
    is_user_signed_up: bool
    user_team_id: UUID | None


_building_ids = bind_array("building_ids", Uuid)
_campaign_ids = (
    select(Building.campaign_id)
    .where(Building.id == any_(_building_ids))
    .distinct()
    .order_by(Building.campaign_id)
    .subquery()
)
_deltas = (
    func.unnest(_building_ids, bind_array("knocked_deltas", Integer))
    .table_valued("building_id", "knocked_delta")
    .render_derived()
)

_locked_campaign_count = select(
    func.count(func.pg_advisory_xact_lock_shared(build_lock_key(_campaign_ids.c.campaign_id)))
).scalar_subquery()

# Rows are filtered before they are locked, so the campaigns' shared locks are taken first. Both
# kinds are taken in id order, which excludes deadlocks.
LOCK_BUILDINGS = (
    select(Building.id)
    .where(Building.id == any_(_building_ids), _locked_campaign_count > 0)
    .order_by(Building.id)
    .with_for_update(key_share=True)
)
# A separate statement, because a statement does not see what commits while it waits for a lock.
SELECT_LOCKED_BUILDINGS = (
    select(
        Building.id,
        Building.campaign_id,
        Building.street_id,
        Building.team_id,
        Building.address,
        Building.door_count,
        Building.doors_knocked,
        Campaign.status,
        exists().where(
            CampaignSignup.campaign_id == Building.campaign_id,
            CampaignSignup.user_id == bindparam("user_id"),
        ),
        select(TeamMember.team_id)
        .filter_by(campaign_id=Building.campaign_id, user_id=bindparam("user_id"))
        .scalar_subquery(),
    )
    .join_from(Building, Campaign)
    .where(Building.id == any_(_building_ids))
)
UPDATE_DOORS_KNOCKED = (
    update(Building)
    .where(Building.id == _deltas.c.building_id)
    .values(doors_knocked=Building.doors_knocked + _deltas.c.knocked_delta)
    .returning(*PROGRESS_COLUMNS)
    .add_cte(UPDATE_STREET_TOTALS.cte("updated_streets"))
)


async def lock_buildings(
    session: AsyncSession, building_ids: Collection[UUID], user_id: UUID
) -> dict[UUID, LockedBuilding]:
    connection = await session.connection()
    parameters = {"building_ids": list(building_ids), "user_id": user_id}
    await connection.execute(LOCK_BUILDINGS, parameters)
    rows = await connection.execute(SELECT_LOCKED_BUILDINGS, parameters)
    return {row.id: LockedBuilding._make(row) for row in rows}


def build_knocked_parameters(knocked_deltas: Mapping[LockedBuilding, int]) -> dict[str, object]:
    """Return the parameters of UPDATE_DOORS_KNOCKED."""
    return {
        "building_ids": [building.id for building in knocked_deltas],
        "knocked_deltas": list(knocked_deltas.values()),
        **build_street_parameters(
            StreetDelta(building.street_id, knocked_delta=delta)
            for building, delta in knocked_deltas.items()
        ),
    }


async def add_knocked_doors(
    session: AsyncSession, knocked_deltas: Mapping[LockedBuilding, int]
) -> None:
    """Add each delta to its building and street. A zero delta still advances the versions."""
    connection = await session.connection()
    await connection.execute(UPDATE_DOORS_KNOCKED, build_knocked_parameters(knocked_deltas))
