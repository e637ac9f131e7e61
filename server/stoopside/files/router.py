import asyncio
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from stoopside.auth.dependencies import ORGANIZER_ONLY
from stoopside.database import DatabaseSession
from stoopside.errors import NotFoundError
from stoopside.files.forms import open_upload_form
from stoopside.files.models import StoredFile
from stoopside.files.schemas import FileRead
from stoopside.files.service import store_upload
from stoopside.files.storage import MEDIA_TYPES, get_file_path
from stoopside.orm import get_record
from stoopside.processes import release_connection
from stoopside.settings import AppSettings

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
    await release_connection(session)
    async with open_upload_form(request) as (upload, _):
        file = await store_upload(session, settings, upload)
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
