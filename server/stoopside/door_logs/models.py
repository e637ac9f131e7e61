from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Record

REJECTED_ROWS = text("rejection_reason IS NOT NULL AND NOT removed")


class SyncState(StrEnum):
    # Only a phone holds pending logs.
    PENDING = "pending"
    SYNCED = "synced"
    REJECTED = "rejected"


class RejectionReason(StrEnum):
    EXCEEDS_DOOR_COUNT = "exceeds_door_count"
    CAMPAIGN_CLOSED = "campaign_closed"
    INVALID_COUNTS = "invalid_counts"
    NOT_SIGNED_UP = "not_signed_up"
    BUILDING_NOT_FOUND = "building_not_found"


class DoorLog(Record):
    """The id comes from the phone. A removed log keeps its row, so a resend cannot restore it."""

    __tablename__ = "door_logs"
    __table_args__ = (
        Index(None, "building_id", "logged_at"),
        Index(None, "campaign_id", "logged_at"),
        Index(None, "user_id", "logged_at"),
        Index("ix_door_logs_rejected", "campaign_id", "logged_at", postgresql_where=REJECTED_ROWS),
        Index(
            "ix_door_logs_rejected_user_id", "user_id", "logged_at", postgresql_where=REJECTED_ROWS
        ),
        Index(None, "corrected_by_id", postgresql_where=text("corrected_by_id IS NOT NULL")),
        CheckConstraint(
            "knocked >= 1 AND answered + not_home + refused <= knocked", name="counts_valid"
        ),
    )

    building_id: Mapped[UUID] = mapped_column(ForeignKey("buildings.id", ondelete="CASCADE"))
    # Copied from the building, which never changes campaign. A foreign key would make every log
    # lock the campaign's row.
    campaign_id: Mapped[UUID]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # The author's team at submission, which keeps the log if its building is reassigned. It has no
    # foreign key for the same reason.
    team_id: Mapped[UUID | None] = mapped_column(index=True)
    knocked: Mapped[int]
    answered: Mapped[int]
    not_home: Mapped[int]
    refused: Mapped[int]
    logged_at: Mapped[datetime]
    rejection_reason: Mapped[RejectionReason | None]
    removed: Mapped[bool] = mapped_column(server_default="false")
    corrected_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )

    @property
    def counted_doors(self) -> int:
        return self.knocked if self.rejection_reason is None and not self.removed else 0


IS_COUNTED = and_(DoorLog.rejection_reason.is_(None), ~DoorLog.removed)
IS_REJECTED = and_(DoorLog.rejection_reason.is_not(None), ~DoorLog.removed)
