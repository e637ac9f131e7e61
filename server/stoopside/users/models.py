from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Record, build_search_index, get_current_time


class Role(StrEnum):
    VOLUNTEER = "volunteer"
    ORGANIZER = "organizer"


class User(Record):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "display_name", "id"),
        build_search_index("display_name", "email"),
    )

    email: Mapped[str] = mapped_column(unique=True)
    # Empty until Profile setup is complete.
    display_name: Mapped[str] = mapped_column(default="")
    neighbourhood: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.VOLUNTEER)
    suspended: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    push_enabled: Mapped[bool] = mapped_column(default=True)
    notify_news: Mapped[bool] = mapped_column(default=True)
    notify_events: Mapped[bool] = mapped_column(default=True)
    notify_team: Mapped[bool] = mapped_column(default=True)
