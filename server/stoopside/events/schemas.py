from datetime import datetime
from typing import Annotated
from uuid import UUID

from stoopside.events.models import RsvpStatus
from stoopside.schemas import (
    OMITTED,
    ApiModel,
    Instant,
    Latitude,
    Longitude,
    PatchModel,
    Title,
    limit_text,
)

Description = Annotated[str, limit_text(0, 20_000)]


class EventCreate(ApiModel):
    title: Title
    description: Description = ""
    starts_at: Instant
    ends_at: Instant
    place_name: Title
    lat: Latitude
    lng: Longitude
    featured: bool = False
    cancelled: bool = False


class EventUpdate(PatchModel):
    title: Title = OMITTED
    description: Description = OMITTED
    starts_at: Instant = OMITTED
    ends_at: Instant = OMITTED
    place_name: Title = OMITTED
    lat: Latitude = OMITTED
    lng: Longitude = OMITTED
    featured: bool = OMITTED
    cancelled: bool = OMITTED


class EventRead(ApiModel):
    id: UUID
    title: str
    description: str
    starts_at: datetime
    ends_at: datetime
    place_name: str
    lat: float
    lng: float
    featured: bool
    cancelled: bool
    going_count: int
    is_going: bool


class RsvpUpdate(ApiModel):
    status: RsvpStatus
