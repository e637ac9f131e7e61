from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Text, UniqueConstraint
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
    # The keys from before a rename or a merge, by which a repeated import finds the street.
    former_name_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    door_total: Mapped[int] = mapped_column(default=0)
    doors_knocked: Mapped[int] = mapped_column(default=0)
    version: Mapped[int] = mapped_column(default=1)
