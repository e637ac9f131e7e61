"""Sessions: a signed token names a row, so deleting the row revokes the token."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from itertools import starmap
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import Connection, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from stoopside.auth.models import UserSession
from stoopside.errors import ForbiddenError, UnauthenticatedError
from stoopside.orm import get_current_time, match_ids
from stoopside.settings import Settings
from stoopside.users.models import Role, User

IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is written at most this often, so that most requests write nothing.
RENEWAL_INTERVAL = timedelta(hours=12)
TOKEN_ALGORITHM = "HS256"
MAX_CACHED_TOKENS = 5000

SELECT_SESSION = (
    select(User.id, User.role, UserSession.last_used_at)
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("session_id"), ~User.suspended)
)


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"


@dataclass(frozen=True)
class Principal:
    """The authenticated user of a request."""

    id: UUID
    session_id: UUID
    is_organizer: bool


async def create_session_token(session: AsyncSession, settings: Settings, user: User) -> str:
    if user.suspended:
        raise AccountSuspendedError(f"user_id={user.id} is suspended")
    user_session = UserSession(user_id=user.id)
    session.add(user_session)
    await session.flush()
    return encode_token(settings, user_session.id)


def encode_token(settings: Settings, session_id: UUID) -> str:
    return jwt.encode(
        {"sid": str(session_id)}, _load_signing_key(settings.secret_key), TOKEN_ALGORITHM
    )


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Principal:
    return await session.run_sync(load_principal, decode_session_id(settings.secret_key, token))


def load_principal(database: Session | Connection, session_id: UUID) -> Principal:
    """Call through `run_sync`, before any other statement: a renewal commits."""
    row = database.execute(SELECT_SESSION, {"session_id": session_id}).one_or_none()
    now = get_current_time()
    if row is None or row.last_used_at < now - IDLE_TIMEOUT:
        raise UnauthenticatedError("session has expired or was revoked")
    if row.last_used_at < now - RENEWAL_INTERVAL:
        database.execute(
            update(UserSession).where(UserSession.id == session_id).values(last_used_at=now)
        )
        database.commit()
    return Principal(id=row.id, session_id=session_id, is_organizer=row.role == Role.ORGANIZER)


async def list_active_principals(
    session: AsyncSession, session_ids: Iterable[UUID]
) -> dict[UUID, Principal]:
    """Return the current principal of each session that is still valid, by session id."""
    rows = await session.execute(
        select(User.id, UserSession.id, User.role == Role.ORGANIZER)
        .join_from(UserSession, User)
        .where(match_ids(UserSession.id, session_ids), ~User.suspended)
    )
    return {principal.session_id: principal for principal in starmap(Principal, rows)}


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


@lru_cache(maxsize=MAX_CACHED_TOKENS)
def decode_session_id(secret_key: SecretStr, token: str) -> UUID:
    """A token never changes or expires by itself, so one check of its signature is enough."""
    key = _load_signing_key(secret_key)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is malformed or has an invalid signature") from error
    return UUID(claims["sid"])


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)
