from datetime import datetime
from uuid import UUID

from stoopside.schemas import OMITTED, ApiModel, Instant, LongText, PatchModel, PositiveCount, Title


class PetitionCreate(ApiModel):
    title: Title
    body: LongText
    goal: PositiveCount
    closes_at: Instant | None = None


class PetitionUpdate(PatchModel):
    title: Title = OMITTED
    body: LongText = OMITTED
    goal: PositiveCount = OMITTED
    closes_at: Instant | None = OMITTED


class PetitionRead(ApiModel):
    id: UUID
    title: str
    body: str
    goal: int
    signature_count: int
    closes_at: datetime | None
    is_closed: bool
    is_signed: bool
