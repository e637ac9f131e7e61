from typing import Annotated
from uuid import UUID

from pydantic import Field

from stoopside.campaigns.area import AreaPolygon
from stoopside.schemas import ApiModel, Instant
from stoopside.teams.models import DEFAULT_CAPACITY, MAX_TEAMS_PER_CAMPAIGN
from stoopside.teams.schemas import Capacity


class SplitRequest(ApiModel):
    """`teamCount` includes the existing teams. `meetAt` and `capacity` apply to new ones."""

    team_count: Annotated[int, Field(ge=1, le=MAX_TEAMS_PER_CAMPAIGN, strict=True)]
    meet_at: Instant
    capacity: Capacity = DEFAULT_CAPACITY
    dry_run: bool = False


class SplitTeam(ApiModel):
    """The counts cover the buildings and doors that remain to be knocked."""

    id: UUID | None = Field(description="Null for a team that a dry run would create.")
    name: str
    building_count: int
    door_count: int
    meet_place: str
    meet_lat: float
    meet_lng: float
    center_lat: float
    center_lng: float
    outline: AreaPolygon


class SplitResult(ApiModel):
    teams: list[SplitTeam]
    door_count: int
    removed_team_names: list[str] = Field(
        description="Teams beyond `teamCount`. Only teams without members or logs are removed."
    )
