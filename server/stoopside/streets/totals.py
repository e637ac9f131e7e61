"""Adds to the totals of streets."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Integer, Uuid, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.orm import bind_array
from stoopside.streets.models import Street

_deltas = (
    func.unnest(
        bind_array("street_ids", Uuid),
        bind_array("street_door_deltas", Integer),
        bind_array("street_knocked_deltas", Integer),
    )
    .table_valued("street_id", "door_delta", "knocked_delta")
    .render_derived()
)
# The rows are locked in id order, so that concurrent transactions cannot deadlock.
_locked_deltas = (
    select(_deltas)
    .join(Street, Street.id == _deltas.c.street_id)
    .order_by(Street.id)
    .with_for_update(of=Street, key_share=True)
    .subquery()
)

UPDATE_STREET_TOTALS = (
    update(Street)
    .where(Street.id == _locked_deltas.c.street_id)
    .values(
        door_total=Street.door_total + _locked_deltas.c.door_delta,
        doors_knocked=Street.doors_knocked + _locked_deltas.c.knocked_delta,
        version=Street.version + 1,
    )
)


@dataclass(frozen=True)
class StreetDelta:
    street_id: UUID
    door_delta: int = 0
    knocked_delta: int = 0


def build_street_parameters(deltas: Iterable[StreetDelta]) -> dict[str, object]:
    """Return the parameters of UPDATE_STREET_TOTALS, with the deltas of each street summed."""
    door_deltas: Counter[UUID] = Counter()
    knocked_deltas: Counter[UUID] = Counter()
    for delta in deltas:
        door_deltas[delta.street_id] += delta.door_delta
        knocked_deltas[delta.street_id] += delta.knocked_delta
    return {
        "street_ids": list(door_deltas),
        "street_door_deltas": list(door_deltas.values()),
        "street_knocked_deltas": list(knocked_deltas.values()),
    }


async def add_to_street_totals(session: AsyncSession, deltas: Iterable[StreetDelta]) -> None:
    connection = await session.connection()
    await connection.execute(UPDATE_STREET_TOTALS, build_street_parameters(deltas))
