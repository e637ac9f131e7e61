from uuid import UUID

from pydantic import Field

from stoopside.files.models import FileKind
from stoopside.files.schemas import FileUrl
from stoopside.schemas import OMITTED, ApiModel, PatchModel, Title


class MaterialCreate(ApiModel):
    title: Title
    file_url: str


class MaterialUpdate(PatchModel):
    title: Title = OMITTED
    # Excluded from apply_to, because the row stores the file's id.
    file_url: str = Field(default=OMITTED, exclude=True)


class MaterialRead(ApiModel):
    id: UUID
    campaign_id: UUID
    title: str
    kind: FileKind
    file_url: FileUrl
