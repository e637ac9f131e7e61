from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Record


class Street(Record):
    __tablename__ = "streets"
    __table_args__ = (
        UniqueConstraint("campaign_id", "name_key"),
        CheckConstraint("doors_knocked BETWEEN 0 AND door_total", name="doors_knocked_in_range"),
    )

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"))
    name: Mapped[str]
    # normalize_name(name): two spellings of one street have the same key.
    name_key: Mapped[str]
    door_total: Mapped[int] = mapped_column(default=0)
    doors_knocked: Mapped[int] = mapped_column(default=0)
    version: Mapped[int] = mapped_column(default=1)
