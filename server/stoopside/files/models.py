from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Record, get_current_time


class FileKind(StrEnum):
    IMAGE = "image"
    PDF = "pdf"


class StoredFile(Record):
    """An upload. It is kept while any foreign key refers to it."""

    __tablename__ = "stored_files"

    kind: Mapped[FileKind]
    # In pixels. Null for a PDF.
    width: Mapped[int | None]
    height: Mapped[int | None]
    # Distinguishes a file whose record is gone from one whose form has not been saved yet.
    was_attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
