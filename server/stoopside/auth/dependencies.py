from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from stoopside.auth.sessions import Principal, authenticate_token
from stoopside.database import DatabaseSession
from stoopside.errors import ForbiddenError, UnauthenticatedError
from stoopside.settings import AppSettings

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def authenticate_request(
    credentials: Credentials, session: DatabaseSession, settings: AppSettings
) -> Principal:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return await authenticate_token(session, settings, credentials.credentials)


CurrentUser = Annotated[Principal, Depends(authenticate_request)]


async def require_organizer(user: CurrentUser) -> None:
    if not user.is_organizer:
        raise ForbiddenError(f"user_id={user.id} does not have role=organizer")


# A route's `dependencies`.
ORGANIZER_ONLY = [Depends(require_organizer)]
