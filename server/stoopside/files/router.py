import asyncio
import errno
import logging
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from stoopside.auth.dependencies import ORGANIZER_ONLY
from stoopside.database import DatabaseSession
from stoopside.errors import InvalidFieldsError, NotFoundError
from stoopside.files.errors import StorageFullError
from stoopside.files.models import StoredFile
from stoopside.files.schemas import FileRead
from stoopside.files.service import store_upload
from stoopside.files.storage import MEDIA_TYPES, get_file_path
from stoopside.orm import get_record
from stoopside.settings import AppSettings

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/files", tags=["files"])

# An UploadFile parameter would make FastAPI read the body before authentication.
UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}}}
DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}


@router.post(
    "", status_code=201, dependencies=ORGANIZER_ONLY, openapi_extra={"requestBody": UPLOAD_BODY}
)
async def upload_file(
    request: Request, session: DatabaseSession, settings: AppSettings
) -> FileRead:
    # Return the connection that authentication used to the pool, since an upload can take minutes.
    await session.commit()
    try:
        async with request.form(max_files=1, max_fields=10) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidFieldsError({"file": "Choose a file."})
            file = await store_upload(session, settings, upload)
    except ClientDisconnect as error:
        raise InvalidFieldsError({"file": "The upload was interrupted."}) from error
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        logger.error("upload refused: %s", error)
        raise StorageFullError("the server has no disk space for this file") from error
    return FileRead(id=file.id, url=file.id, kind=file.kind, width=file.width, height=file.height)


@router.get("/{file_id}", response_class=FileResponse)
async def download_file(
    file_id: UUID, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    stored_file = await get_record(session, StoredFile, file_id)
    path = get_file_path(settings, file_id)
    if not await asyncio.to_thread(path.is_file):
        raise NotFoundError(f"file_id={file_id} is missing from the upload directory")
    return FileResponse(path, media_type=MEDIA_TYPES[stored_file.kind], headers=DOWNLOAD_HEADERS)
