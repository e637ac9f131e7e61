import errno
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from stoopside.errors import InvalidFieldsError
from stoopside.files.errors import StorageFullError

logger = logging.getLogger(__name__)


@asynccontextmanager
async def open_upload_form(request: Request) -> AsyncIterator[tuple[UploadFile, FormData]]:
    """Yield the field `file` and its form. A full disk, here or in the block, is a refusal."""
    try:
        async with request.form(max_files=1, max_fields=10) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidFieldsError({"file": "Choose a file."})
            yield upload, form
    except ClientDisconnect as error:
        raise InvalidFieldsError({"file": "The upload was interrupted."}) from error
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        logger.error("upload refused: %s", error)
        raise StorageFullError("the server has no disk space for this file") from error
