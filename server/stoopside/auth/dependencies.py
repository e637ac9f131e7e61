from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from stoopside.auth.sessions import Principal, decode_session_id, load_principal
from stoopside.database import DatabaseSession
from stoopside.errors import ForbiddenError, UnauthenticatedError

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_session_id(request: Request, credentials: Credentials) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return decode_session_id(request.app.state.settings.secret_key, credentials.credentials)


# The token's signature is valid, but its session may have been revoked.
ClaimedSessionId = Annotated[UUID, Depends(get_session_id)]


async def authenticate_request(session_id: ClaimedSessionId, session: DatabaseSession) -> Principal:
    return await session.run_sync(load_principal, session_id)


CurrentUser = Annotated[Principal, Depends(authenticate_request)]


async def require_organizer(user: CurrentUser) -> None:
    if not user.is_organizer:
        raise ForbiddenError(f"user_id={user.id} does not have role=organizer")


# A route's `dependencies`.
ORGANIZER_ONLY = [Depends(require_organizer)]
