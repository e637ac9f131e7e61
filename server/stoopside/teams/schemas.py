from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from stoopside.schemas import OMITTED, ApiModel, Instant, Latitude, Longitude, PatchModel, Title
from stoopside.teams.models import DEFAULT_CAPACITY

Capacity = Annotated[int, Field(ge=1, le=1000, strict=True)]


class TeamCreate(ApiModel):
    name: Title
    meet_place: Title
    meet_lat: Latitude
    meet_lng: Longitude
    meet_at: Instant
    capacity: Capacity = DEFAULT_CAPACITY


class TeamUpdate(PatchModel):
    name: Title = OMITTED
    meet_place: Title = OMITTED
    meet_lat: Latitude = OMITTED
    meet_lng: Longitude = OMITTED
    meet_at: Instant = OMITTED
    capacity: Capacity = OMITTED


class TeamRead(ApiModel):
    id: UUID
    campaign_id: UUID
    name: str
    meet_place: str
    meet_lat: float
    meet_lng: float
    meet_at: datetime
    capacity: int
    member_count: int
    lead_count: int


class TeamMemberRead(ApiModel):
    team_id: UUID
    user_id: UUID
    display_name: str
    is_lead: bool
    joined_at: datetime
