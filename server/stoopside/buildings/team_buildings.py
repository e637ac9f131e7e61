import hashlib

import numpy as np
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.buildings.queries import READ_COLUMNS
from stoopside.buildings.schemas import BuildingRead
from stoopside.buildings.walk_order import compute_walk_order
from stoopside.geometry import Floats
from stoopside.processes import INTERACTIVE_JOBS, run_in_process
from stoopside.teams.models import Team

# A walk of this size takes a few milliseconds, far less than starting a worker process.
MAX_INLINE_STOP_COUNT = 100
MAX_CACHED_ORDER_COUNT = 2000

# Keyed by a digest of the positions, so no edit can leave an entry stale.
_cached_orders: dict[bytes, list[int]] = {}


async def list_team_buildings(session: AsyncSession, team: Team) -> list[BuildingRead]:
    """List the team's buildings in walk order from its meeting point."""
    rows = await session.execute(
        select(*READ_COLUMNS)
        .where(Building.team_id == team.id)
        .order_by(Building.address, Building.id)
    )
    buildings = [BuildingRead.model_validate(row) for row in rows]
    positions = [(team.meet_lng, team.meet_lat), *((b.lng, b.lat) for b in buildings)]
    return [buildings[index] for index in await _get_walk_order(session, np.array(positions))]


async def _get_walk_order(session: AsyncSession, positions: Floats) -> list[int]:
    key = hashlib.sha256(positions.tobytes()).digest()
    if key in _cached_orders:
        return _cached_orders[key]
    if len(positions) <= MAX_INLINE_STOP_COUNT:
        order = compute_walk_order(positions)
    else:
        order = await run_in_process(session, INTERACTIVE_JOBS, compute_walk_order, positions)
    if len(_cached_orders) >= MAX_CACHED_ORDER_COUNT:
        del _cached_orders[next(iter(_cached_orders))]
    _cached_orders[key] = order
    return order
