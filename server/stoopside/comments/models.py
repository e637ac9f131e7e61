from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Record, get_current_time


class Comment(Record):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Empty once the comment is deleted.
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted: Mapped[bool] = mapped_column(default=False)
