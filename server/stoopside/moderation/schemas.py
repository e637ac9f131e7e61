from datetime import datetime
from uuid import UUID

from stoopside.schemas import ApiModel


class ReportedComment(ApiModel):
    id: UUID
    post_id: UUID
    post_title: str
    user_id: UUID
    author_name: str
    text: str
    created_at: datetime
    report_count: int
    reported_at: datetime


class BlockedUser(ApiModel):
    user_id: UUID
    display_name: str
