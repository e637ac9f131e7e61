from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Base, Record, build_search_index, get_current_time


class Post(Record):
    __tablename__ = "posts"
    __table_args__ = (Index(None, "published_at", "id"), build_search_index("title"))

    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    body: Mapped[str]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    featured_event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Triggers on likes and comments maintain the counts, also in the cascade from a deleted user.
    like_count: Mapped[int] = mapped_column(server_default="0")
    comment_count: Mapped[int] = mapped_column(server_default="0")


class Like(Base):
    __tablename__ = "likes"

    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
