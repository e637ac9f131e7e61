from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Base, Record, get_current_time


class CampaignStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    CLOSED = "closed"


class Campaign(Record):
    """The door total is the sum over the streets, so logs do not contend on this row."""

    __tablename__ = "campaigns"
    __table_args__ = (Index(None, "starts_on", "id"),)

    name: Mapped[str]
    area_polygon: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    starts_on: Mapped[date]
    ends_on: Mapped[date]
    door_target: Mapped[int]
    status: Mapped[CampaignStatus]


class CampaignSignup(Base):
    __tablename__ = "campaign_signups"

    campaign_id: Mapped[UUID] = mapped_column(
        ForeignKey("campaigns.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    signed_up_at: Mapped[datetime] = mapped_column(default=get_current_time)
