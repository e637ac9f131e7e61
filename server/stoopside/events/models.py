from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Base, Record, build_search_index, get_current_time


class Event(Record):
    __tablename__ = "events"
    __table_args__ = (
        Index(None, "starts_at", "id"),
        Index("ix_events_featured", "starts_at", "id", postgresql_where=text("featured")),
        build_search_index("title"),
    )

    title: Mapped[str]
    description: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)
    place_name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    featured: Mapped[bool] = mapped_column(default=False)
    cancelled: Mapped[bool] = mapped_column(default=False)
    # A trigger on rsvps maintains it, so it also follows the cascade from a deleted user.
    going_count: Mapped[int] = mapped_column(server_default="0")

    @property
    def has_ended(self) -> bool:
        return self.ends_at <= get_current_time()


EVENT_DURATION = Event.ends_at - Event.starts_at
Index("ix_events_duration", EVENT_DURATION)


class RsvpStatus(StrEnum):
    GOING = "going"
    NOT_GOING = "notGoing"


class Rsvp(Base):
    __tablename__ = "rsvps"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    status: Mapped[RsvpStatus]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
