"""The messages that workers exchange through PostgreSQL NOTIFY. They carry ids, not values."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

NOTIFY_CHANNEL = "stoopside_live"
# Keeps an event below NOTIFY's payload limit of 7,999 bytes.
MAX_IDS_PER_EVENT = 150


class BuildingsChanged(BaseModel):
    kind: Literal["buildings_changed"] = "buildings_changed"
    campaign_id: UUID
    building_ids: list[UUID]


class CampaignInvalidated(BaseModel):
    kind: Literal["campaign_invalidated"] = "campaign_invalidated"
    campaign_id: UUID


class SessionsRevoked(BaseModel):
    kind: Literal["sessions_revoked"] = "sessions_revoked"


class NotificationCreated(BaseModel):
    kind: Literal["notification_created"] = "notification_created"
    notification_id: UUID


class JobProgressed(BaseModel):
    kind: Literal["job_progressed"] = "job_progressed"
    session_id: UUID
    job_id: UUID
    share: float


LiveEvent = (
    JobProgressed | BuildingsChanged | CampaignInvalidated | SessionsRevoked | NotificationCreated
)

event_adapter: TypeAdapter[LiveEvent] = TypeAdapter(
    Annotated[LiveEvent, Field(discriminator="kind")]
)
