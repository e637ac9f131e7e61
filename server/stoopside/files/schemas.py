from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator

from stoopside.files.models import FileKind
from stoopside.schemas import ApiModel

FILE_URL_PREFIX = "/files/"


def format_file_url(value: object) -> object:
    return f"{FILE_URL_PREFIX}{value}" if isinstance(value, UUID) else value


# A response field that is given a file's id and shows its path on this server.
FileUrl = Annotated[str, BeforeValidator(format_file_url)]


class FileRead(ApiModel):
    id: UUID
    url: FileUrl
    kind: FileKind
    width: int | None
    height: int | None
