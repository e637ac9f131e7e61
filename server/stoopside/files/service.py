from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_thread
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from stoopside.errors import InvalidFieldsError, NotFoundError
from stoopside.files.models import FileKind, StoredFile
from stoopside.files.schemas import FILE_URL_PREFIX
from stoopside.files.storage import delete_files, write_file
from stoopside.orm import get_record
from stoopside.settings import Settings

# A decoded photo takes hundreds of megabytes.
processing_limiter = CapacityLimiter(2)


async def store_upload(session: AsyncSession, settings: Settings, upload: UploadFile) -> StoredFile:
    """Write the file and commit its row. If either fails, no file remains."""
    file_id = uuid4()
    try:
        stored_file = await to_thread.run_sync(
            write_file, settings, file_id, upload.file, upload.size or 0, limiter=processing_limiter
        )
        session.add(stored_file)
        await session.commit()
    except BaseException:
        delete_files(settings, [file_id])
        raise
    return stored_file


async def attach_file(
    session: AsyncSession, url: str, *, field_name: str, kind: FileKind | None = None
) -> StoredFile:
    """Resolve the `url` of an upload, for a record that stores the id in a foreign key."""
    try:
        file_id = UUID(url.removeprefix(FILE_URL_PREFIX))
        stored_file = await get_record(session, StoredFile, file_id, lock=True)
    except (ValueError, NotFoundError) as error:
        raise InvalidFieldsError({field_name: "Upload this file again."}) from error
    if kind is not None and stored_file.kind != kind:
        message = "Choose an image." if kind == FileKind.IMAGE else "Choose a PDF."
        raise InvalidFieldsError({field_name: message})
    stored_file.was_attached = True
    return stored_file
