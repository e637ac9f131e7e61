from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Record

MAX_DOOR_COUNT = 20_000
MAX_BUILDINGS_PER_CAMPAIGN = 25_000


class BuildingStatus(StrEnum):
    TODO = "todo"
    STARTED = "started"
    DONE = "done"


class LeadMark(StrEnum):
    STARTED = "started"
    DONE = "done"


class AccessStatus(StrEnum):
    LOCKED_ENTRANCE = "locked_entrance"
    DO_NOT_RETURN = "do_not_return"
    VACANT = "vacant"


STATUS_EXPRESSION = (
    "CASE WHEN doors_knocked = door_count OR mark = 'done' THEN 'done' "
    "WHEN doors_knocked > 0 OR mark = 'started' THEN 'started' ELSE 'todo' END"
)


class Building(Record):
    __tablename__ = "buildings"
    __table_args__ = (
        Index(None, "campaign_id", "id"),
        CheckConstraint("door_count > 0", name="door_count_positive"),
        CheckConstraint("doors_knocked BETWEEN 0 AND door_count", name="doors_knocked_in_range"),
    )

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"))
    team_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("teams.id", ondelete="SET NULL"), index=True
    )
    street_id: Mapped[UUID] = mapped_column(
        ForeignKey("streets.id", ondelete="CASCADE"), index=True
    )
    address: Mapped[str]
    # Identifies the building within its street, suffix included.
    house_number: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    door_count: Mapped[int]
    doors_knocked: Mapped[int] = mapped_column(default=0)
    mark: Mapped[LeadMark | None]
    access_status: Mapped[AccessStatus | None]
    status: Mapped[BuildingStatus] = mapped_column(Computed(STATUS_EXPRESSION, persisted=True))
    # Every UPDATE advances both: phones compare `version`, and changes are found by `changed_at`.
    version: Mapped[int] = mapped_column(default=1, onupdate=text("buildings.version + 1"))
    changed_at: Mapped[datetime | None] = mapped_column(onupdate=func.clock_timestamp())
