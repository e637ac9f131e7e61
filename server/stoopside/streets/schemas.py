from uuid import UUID

from stoopside.schemas import ApiModel, Title


class StreetName(ApiModel):
    name: Title


class StreetProgress(ApiModel):
    id: UUID
    name: str
    door_total: int
    doors_knocked: int
    version: int


class StreetRead(StreetProgress):
    campaign_id: UUID
