from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from stoopside.auth.dependencies import ORGANIZER_ONLY
from stoopside.body_limit import MEGABYTE
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.database import DatabaseSession
from stoopside.errors import ContentTooLargeError
from stoopside.files.forms import open_upload_form
from stoopside.imports import service
from stoopside.imports.limits import MAX_FILE_SIZE
from stoopside.imports.schemas import ColumnsErrorBody, ImportOptions, ImportResult
from stoopside.live.job_progress import JobProgress
from stoopside.live.updates import LiveUpdates
from stoopside.processes import release_connection

router = APIRouter(tags=["imports"])

# FastAPI would read declared form parameters before authentication, so they are described here.
FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": {"type": "string", "format": "binary", "description": "CSV, XLSX or GeoJSON."},
        "dryRun": {"type": "boolean", "description": "Report the result and store nothing."},
        "columnMapping": {"type": "string", "description": "Fields of ColumnMapping, as JSON."},
    },
}


@router.post(
    "/campaigns/{campaign_id}/building-imports",
    status_code=201,
    dependencies=ORGANIZER_ONLY,
    responses={
        200: {"model": ImportResult, "description": "The result of a dry run"},
        422: {"model": ColumnsErrorBody, "description": "The file cannot be imported"},
    },
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": FORM_SCHEMA}},
        }
    },
)
async def import_buildings(
    campaign: VisibleCampaign,
    request: Request,
    response: Response,
    session: DatabaseSession,
    live: LiveUpdates,
    report_progress: JobProgress,
) -> ImportResult:
    """Add the buildings of an address file, all or nothing."""
    # An upload from a phone can take minutes.
    await release_connection(session)
    content, options = await _read_form(request)
    result = await service.import_buildings(session, campaign, content, options, report_progress)
    if options.dry_run:
        response.status_code = 200
    else:
        live.invalidate_campaign(campaign.id)
    return result


async def _read_form(request: Request) -> tuple[bytes, ImportOptions]:
    async with open_upload_form(request) as (file, form):
        content = await file.read()
        if len(content) > MAX_FILE_SIZE:
            raise ContentTooLargeError(
                f"file_size={len(content)} exceeds {MAX_FILE_SIZE // MEGABYTE} MB"
            )
        try:
            # A dryRun in the query string counts too, because ignoring it would store the file.
            return content, ImportOptions.model_validate({**request.query_params, **form})
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from error
