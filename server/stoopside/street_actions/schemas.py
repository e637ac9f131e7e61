from datetime import datetime
from typing import Annotated
from uuid import UUID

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

# A card in the list shows the whole description.
Description = Annotated[str, limit_text(0, 2000)]


class StreetActionCreate(ApiModel):
    title: Title
    description: Description = ""
    starts_at: Instant
    meet_place: Title
    lat: Latitude
    lng: Longitude


class StreetActionUpdate(PatchModel):
    title: Title = OMITTED
    description: Description = OMITTED
    starts_at: Instant = OMITTED
    meet_place: Title = OMITTED
    lat: Latitude = OMITTED
    lng: Longitude = OMITTED


class StreetActionRead(ApiModel):
    id: UUID
    title: str
    description: str
    starts_at: datetime
    meet_place: str
    lat: float
    lng: float
