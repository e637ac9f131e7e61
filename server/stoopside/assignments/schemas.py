from typing import Annotated
from uuid import UUID

from pydantic import Field

from stoopside.buildings.models import MAX_BUILDINGS_PER_CAMPAIGN
from stoopside.schemas import ApiModel


class VolunteerRead(ApiModel):
    """A user who is signed up to a campaign, with their team if they have one."""

    id: UUID
    display_name: str
    email: str
    team_id: UUID | None
    team_name: str | None
    is_lead: bool


class TeamMemberCreate(ApiModel):
    user_id: UUID
    is_lead: bool = False


class TeamMemberUpdate(ApiModel):
    is_lead: bool


class BuildingAssignment(ApiModel):
    """A null `teamId` unassigns the buildings."""

    team_id: UUID | None
    building_ids: Annotated[set[UUID], Field(min_length=1, max_length=MAX_BUILDINGS_PER_CAMPAIGN)]
