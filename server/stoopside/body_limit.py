import re

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from stoopside.error_handlers import build_error_response
from stoopside.errors import ContentTooLargeError

MEGABYTE = 1024 * 1024
MAX_JSON_BODY_SIZE = MEGABYTE
# A 50 MB file plus its multipart framing.
MAX_UPLOAD_BODY_SIZE = 51 * MEGABYTE
UPLOAD_PATH = re.compile(r"/files|/campaigns/[^/]+/building-imports")


class BodyLimitMiddleware:
    """Apply the upload limit to upload routes and the JSON limit to all others."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self._select_handler(scope) if scope["type"] == "http" else self.app
        await handler(scope, receive, send)

    def _select_handler(self, scope: Scope) -> ASGIApp:
        is_upload = UPLOAD_PATH.fullmatch(scope["path"])
        max_size = MAX_UPLOAD_BODY_SIZE if is_upload else MAX_JSON_BODY_SIZE
        content_length = int(Headers(scope=scope).get("content-length", 0))
        if content_length > max_size:
            return build_error_response(
                ContentTooLargeError(f"content_length={content_length} exceeds {max_size} bytes")
            )
        # A chunked body declares no length, so it is counted while it is read.
        return RequestBodyLimitMiddleware(self.app, max_size)
