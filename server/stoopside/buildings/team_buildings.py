from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.buildings.queries import READ_COLUMNS
from stoopside.buildings.schemas import BuildingRead
from stoopside.streets.names import build_natural_sort_key
from stoopside.teams.models import Team


async def list_team_buildings(session: AsyncSession, team: Team) -> list[BuildingRead]:
    rows = await session.execute(select(*READ_COLUMNS).where(Building.team_id == team.id))
    buildings = [BuildingRead.model_validate(row) for row in rows]
    return sorted(buildings, key=lambda b: (b.street_id, build_natural_sort_key(b.address)))
