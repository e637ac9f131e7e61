from datetime import datetime
from typing import Any

from stoopside.schemas import ApiModel
from stoopside.users.schemas import UserRead

ExportRows = list[dict[str, Any]]


class AccountStats(ApiModel):
    doors_knocked: int
    upcoming_rsvp_count: int
    team_count: int


class AccountExport(ApiModel):
    exported_at: datetime
    profile: UserRead
    sessions: ExportRows
    posts: ExportRows
    comments: ExportRows
    likes: ExportRows
    reports: ExportRows
    blocks: ExportRows
    rsvps: ExportRows
    signatures: ExportRows
    campaigns: ExportRows
    teams: ExportRows
    door_logs: ExportRows
    notifications: ExportRows
