from datetime import date
from uuid import UUID

from stoopside.campaigns.area import AreaPolygon
from stoopside.campaigns.models import CampaignStatus
from stoopside.schemas import (
    OMITTED,
    ApiModel,
    CalendarDate,
    Instant,
    PatchModel,
    PositiveCount,
    Title,
)


class CampaignCreate(ApiModel):
    name: Title
    area_polygon: AreaPolygon | None = None
    starts_on: CalendarDate
    ends_on: CalendarDate
    door_target: PositiveCount
    status: CampaignStatus = CampaignStatus.DRAFT


class CampaignUpdate(PatchModel):
    name: Title = OMITTED
    area_polygon: AreaPolygon | None = OMITTED
    starts_on: CalendarDate = OMITTED
    ends_on: CalendarDate = OMITTED
    door_target: PositiveCount = OMITTED
    status: CampaignStatus = OMITTED


class MyTeam(ApiModel):
    id: UUID
    name: str
    meet_place: str
    meet_at: Instant
    is_lead: bool


class CampaignRead(ApiModel):
    id: UUID
    name: str
    area_polygon: AreaPolygon | None
    starts_on: date
    ends_on: date
    door_target: int
    door_total: int
    doors_knocked: int
    status: CampaignStatus
    is_signed_up: bool
    my_team: MyTeam | None
