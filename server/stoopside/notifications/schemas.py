from datetime import datetime
from typing import Annotated
from uuid import UUID

from stoopside.notifications.models import SubjectKind
from stoopside.schemas import ApiModel, limit_text


class NotificationMessage(ApiModel):
    id: UUID
    title: str
    body: str
    subject_kind: SubjectKind
    subject_id: UUID
    created_at: datetime


class NotificationRead(NotificationMessage):
    is_read: bool


class InboxSummary(ApiModel):
    unread_count: int


class PushTokenUpdate(ApiModel):
    token: Annotated[str, limit_text(1, 4096)]
