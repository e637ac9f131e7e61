from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from stoopside.orm import Record, build_search_index


class StreetAction(Record):
    __tablename__ = "street_actions"
    __table_args__ = (Index(None, "starts_at", "id"), build_search_index("title"))

    title: Mapped[str]
    description: Mapped[str]
    starts_at: Mapped[datetime]
    meet_place: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
