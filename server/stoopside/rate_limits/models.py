from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    ends_at: Mapped[datetime]
