"""The upload directory. These functions block, so request handlers run them in a thread."""

import shutil
from collections.abc import Iterable
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from stoopside.body_limit import MEGABYTE
from stoopside.files.errors import FileTooLargeError
from stoopside.files.images import normalize_image
from stoopside.files.models import FileKind, StoredFile
from stoopside.settings import Settings

PDF_SIGNATURE = b"%PDF-"
JPEG_QUALITY = 85
MAX_SIZES = {FileKind.IMAGE: 20 * MEGABYTE, FileKind.PDF: 50 * MEGABYTE}
MEDIA_TYPES = {FileKind.IMAGE: "image/jpeg", FileKind.PDF: "application/pdf"}


def get_file_path(settings: Settings, file_id: UUID) -> Path:
    return settings.upload_directory / str(file_id)


def write_file(settings: Settings, file_id: UUID, source: BinaryIO, size: int) -> StoredFile:
    """Detect the type of `source` from its content, write it and return its unsaved row."""
    kind = FileKind.PDF if source.read(len(PDF_SIGNATURE)) == PDF_SIGNATURE else FileKind.IMAGE
    source.seek(0)
    if size > MAX_SIZES[kind]:
        raise FileTooLargeError(f"size={size} exceeds {MAX_SIZES[kind]} bytes for kind={kind}")
    settings.upload_directory.mkdir(parents=True, exist_ok=True)
    path = get_file_path(settings, file_id)
    if kind == FileKind.PDF:
        with path.open("wb") as target:
            shutil.copyfileobj(source, target)
        return StoredFile(id=file_id, kind=kind)
    image = normalize_image(source)
    image.save(path, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return StoredFile(id=file_id, kind=kind, width=image.width, height=image.height)


def delete_files(settings: Settings, file_ids: Iterable[UUID]) -> None:
    for file_id in file_ids:
        get_file_path(settings, file_id).unlink(missing_ok=True)
