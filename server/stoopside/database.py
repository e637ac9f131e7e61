from collections.abc import AsyncIterator
from typing import Annotated

import asyncpg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, Dialect, event, make_url
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import DBAPIError, InvalidatePoolError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.pool import ConnectionPoolEntry

POOL_SIZE = 12
# The longest wait for a connection or a lock. The app stops waiting after 15 seconds.
WAIT_TIMEOUT_SECONDS = 10
SERVER_SETTINGS = {
    "lock_timeout": f"{WAIT_TIMEOUT_SECONDS}s",
    # Releases the locks of a host that lost its power or network during a transaction.
    "idle_in_transaction_session_timeout": "60s",
    # Compiling a query takes longer than running any of this server's.
    "jit": "off",
}

SessionFactory = async_sessionmaker[AsyncSession]


class DatabaseConnectionError(Exception):
    """A connection could not be opened, or was lost."""


# A later attempt can succeed. OperationalError covers deadlocks, lock timeouts and a full disk.
TRANSIENT_ERRORS = (DatabaseConnectionError, OperationalError, PoolTimeoutError)
DATABASE_ERRORS = (*TRANSIENT_ERRORS, DBAPIError)


def build_engine_url(database_url: str) -> URL:
    """Convert a libpq URL to the asyncpg dialect, which names `sslmode` `ssl`."""
    url = make_url(database_url)
    query = {("ssl" if key == "sslmode" else key): value for key, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_engine(database_url: str) -> AsyncEngine:
    engine = create_async_engine(
        build_engine_url(database_url),
        connect_args={"timeout": WAIT_TIMEOUT_SECONDS, "server_settings": SERVER_SETTINGS},
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Reuses the connection that has already prepared the statements.
        pool_use_lifo=True,
        pool_timeout=WAIT_TIMEOUT_SECONDS,
        # Keeps email addresses out of logged exceptions.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "do_connect", _open_connection)
    event.listen(engine.sync_engine, "checkout", _check_connection_is_open)
    event.listen(engine.sync_engine, "handle_error", _raise_on_lost_connection)
    return engine


def _open_connection(
    dialect: Dialect, _entry: object, arguments: list[object], options: dict[str, object]
) -> object:
    """asyncpg raises plain OSErrors, which callers could not tell from those of a file."""
    try:
        return dialect.connect(*arguments, **options)
    except (OSError, dialect.loaded_dbapi.Error) as error:
        raise DatabaseConnectionError(f"{type(error).__name__}: {error}") from error


def _check_connection_is_open(_adapter: object, entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Reconnect after a restart of PostgreSQL. pool_pre_ping would cost three round trips."""
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise InvalidatePoolError("PostgreSQL closed a pooled connection")


def _raise_on_lost_connection(context: ExceptionContext) -> None:
    error = context.original_exception
    # asyncpg raises these if it uses a connection before it has seen the socket close.
    if isinstance(error, OSError) or isinstance(error.__cause__, asyncpg.InternalClientError):
        context.is_disconnect = True
    # A cancellation counts as a disconnect too, and must propagate unchanged.
    if context.is_disconnect and isinstance(error, Exception):
        raise DatabaseConnectionError(str(error))


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def begin_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    session_factory: SessionFactory = connection.app.state.session_factory
    async with session_factory() as session:
        yield session
        await session.commit()


# The function scope commits before the response is sent, so a failed commit is never a 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
