from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from stoopside.schemas import ApiModel, limit_text


class CommentCreate(ApiModel):
    """A client that sends its own `id` can repeat the request without posting twice."""

    id: UUID = Field(default_factory=uuid4)
    text: Annotated[str, limit_text(1, 1000)]


class CommentRead(ApiModel):
    """A deleted comment has no author and an empty `text`."""

    id: UUID
    post_id: UUID
    user_id: UUID | None
    author_name: str | None
    text: str
    created_at: datetime
    deleted: bool
