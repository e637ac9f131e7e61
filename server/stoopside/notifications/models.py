from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Base, Record, get_current_time


class SubjectKind(StrEnum):
    POST = "post"
    EVENT = "event"
    CAMPAIGN = "campaign"
    TEAM = "team"
    TEAM_LOGS = "team_logs"


@dataclass(frozen=True)
class Subject:
    """The record that a tap on a notification opens."""

    kind: SubjectKind
    id: UUID


class Notification(Record):
    """One message, stored once for all its recipients. Its text never names a user."""

    __tablename__ = "notifications"

    title: Mapped[str]
    body: Mapped[str]
    subject_kind: Mapped[SubjectKind]
    subject_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class InboxEntry(Base):
    __tablename__ = "inbox_entries"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    is_read: Mapped[bool] = mapped_column(server_default="false")
