from datetime import datetime
from typing import Annotated
from uuid import UUID

from stoopside.schemas import OMITTED, ApiModel, PatchModel, limit_text
from stoopside.users.models import Role


class UserRead(ApiModel):
    """The whole account. Visible to its owner and to organizers."""

    id: UUID
    email: str
    display_name: str
    neighbourhood: str | None
    role: Role
    suspended: bool
    created_at: datetime
    push_enabled: bool
    notify_news: bool
    notify_events: bool
    notify_team: bool


class ProfileUpdate(PatchModel):
    display_name: Annotated[str, limit_text(2, 40)] = OMITTED
    neighbourhood: Annotated[str, limit_text(0, 60)] | None = OMITTED
    push_enabled: bool = OMITTED
    notify_news: bool = OMITTED
    notify_events: bool = OMITTED
    notify_team: bool = OMITTED
