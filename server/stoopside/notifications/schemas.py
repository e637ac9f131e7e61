from datetime import datetime
from uuid import UUID

from stoopside.notifications.models import SubjectKind
from stoopside.schemas import ApiModel


class NotificationMessage(ApiModel):
    id: UUID
    title: str
    body: str
    subject_kind: SubjectKind
    subject_id: UUID
    created_at: datetime
