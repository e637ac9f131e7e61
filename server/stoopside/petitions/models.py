from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Record, get_current_time


class Petition(Record):
    __tablename__ = "petitions"

    title: Mapped[str]
    body: Mapped[str]
    goal: Mapped[int]
    signature_count: Mapped[int] = mapped_column(default=0)
    closes_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Signature(Record):
    """A petition cannot be unsigned, so a deleted account leaves its signature without a user."""

    __tablename__ = "signatures"
    __table_args__ = (UniqueConstraint("petition_id", "user_id"),)

    petition_id: Mapped[UUID] = mapped_column(ForeignKey("petitions.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    signed_at: Mapped[datetime] = mapped_column(default=get_current_time)
