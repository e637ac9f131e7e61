from typing import Annotated
from uuid import UUID

from pydantic import Field

from stoopside.buildings.models import MAX_DOOR_COUNT, AccessStatus, BuildingStatus, LeadMark
from stoopside.schemas import OMITTED, ApiModel, Latitude, Longitude, PatchModel, Title, limit_text

Address = Annotated[str, limit_text(1, 200)]
DoorCount = Annotated[int, Field(ge=1, le=MAX_DOOR_COUNT, strict=True)]


class BuildingCreate(ApiModel):
    """Takes `streetId` for an existing street, or `streetName` to find or create one."""

    address: Address
    street_id: UUID | None = None
    street_name: Title | None = None
    team_id: UUID | None = None
    lat: Latitude
    lng: Longitude
    door_count: DoorCount


class BuildingUpdate(PatchModel):
    """A teammate sets `accessStatus`, a lead also `status` and `doorCount`, an organizer all."""

    access_status: AccessStatus | None = OMITTED
    # Sets the lead's mark, which `todo` clears. Knocked doors can still make the status higher.
    status: Annotated[BuildingStatus, Field(exclude=True)] = OMITTED
    door_count: DoorCount = OMITTED
    address: Address = OMITTED
    street_id: UUID = OMITTED
    street_name: Annotated[Title, Field(exclude=True)] = OMITTED
    team_id: UUID | None = OMITTED
    lat: Latitude = OMITTED
    lng: Longitude = OMITTED


class BuildingProgress(ApiModel):
    """The fields that change during a canvass, as /live sends them."""

    id: UUID
    door_count: int
    doors_knocked: int
    status: BuildingStatus
    mark: LeadMark | None
    access_status: AccessStatus | None
    version: int


class BuildingRead(BuildingProgress):
    campaign_id: UUID
    team_id: UUID | None
    street_id: UUID
    address: str
    lat: float
    lng: float


class BuildingChanges(ApiModel):
    """Recently changed buildings, which may not be all that changed.

    `checksum` is the sum, over every building of the campaign, of its `version` and the first eight
    hexadecimal digits of its `id`. A list with another checksum is outdated.
    """

    buildings: list[BuildingRead]
    checksum: int
