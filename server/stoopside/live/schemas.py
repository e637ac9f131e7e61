"""The frames of the /live WebSocket."""

from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from stoopside.buildings.schemas import BuildingProgress
from stoopside.notifications.schemas import NotificationMessage
from stoopside.schemas import ApiModel
from stoopside.streets.schemas import StreetProgress


class AuthFrame(ApiModel):
    type: Literal["auth"]
    token: str


class SubscribeFrame(ApiModel):
    type: Literal["subscribe"]
    campaign_id: UUID


class UnsubscribeFrame(ApiModel):
    type: Literal["unsubscribe"]
    campaign_id: UUID


class PingFrame(ApiModel):
    type: Literal["ping"]


class PongFrame(ApiModel):
    type: Literal["pong"]


class TotalFrame(ApiModel):
    """Absolute values: every street after a subscription, afterwards what changed."""

    type: Literal["total"]
    campaign_id: UUID
    doors_knocked: int
    streets: list[StreetProgress]
    buildings: list[BuildingProgress] = Field(default_factory=list)


class InvalidateFrame(ApiModel):
    """Asks the client to refetch the campaign."""

    type: Literal["invalidate"]
    campaign_id: UUID


class NotificationFrame(ApiModel):
    type: Literal["notification"]
    notification: NotificationMessage


class ProgressFrame(ApiModel):
    """The finished share, from 0 to 1, of the import or split that was requested with `jobId`."""

    type: Literal["progress"]
    job_id: UUID
    share: float


class ClientFrame(RootModel[AuthFrame | SubscribeFrame | UnsubscribeFrame | PingFrame]):
    pass


class ServerFrame(
    RootModel[TotalFrame | InvalidateFrame | NotificationFrame | ProgressFrame | PongFrame]
):
    pass
