from datetime import datetime
from uuid import UUID

from pydantic import Field

from stoopside.files.schemas import FileUrl
from stoopside.schemas import OMITTED, ApiModel, Instant, LongText, PatchModel, Title


class PostCreate(ApiModel):
    title: Title
    body: LongText
    image_url: str | None = None
    featured_event_id: UUID | None = None


class PostUpdate(PatchModel):
    title: Title = OMITTED
    body: LongText = OMITTED
    # Excluded from apply_to, because the row stores the file's id.
    image_url: str | None = Field(default=OMITTED, exclude=True)
    featured_event_id: UUID | None = OMITTED


class FeaturedEvent(ApiModel):
    id: UUID
    title: str
    starts_at: Instant
    cancelled: bool


class PostRead(ApiModel):
    id: UUID
    author_id: UUID | None
    author_name: str | None
    title: str
    body: str
    image_url: FileUrl | None
    image_aspect_ratio: float | None
    featured_event_id: UUID | None
    featured_event: FeaturedEvent | None
    published_at: datetime
    like_count: int
    comment_count: int
    is_liked: bool
