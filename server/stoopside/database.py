from collections.abc import AsyncIterator
from typing import Annotated

from asyncpg import InterfaceError, PostgresError
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

POOL_SIZE = 12
# asyncpg raises its own errors and OSError, unwrapped, while it connects.
DATABASE_ERRORS = (DBAPIError, PoolTimeoutError, PostgresError, InterfaceError, OSError)

SessionFactory = async_sessionmaker[AsyncSession]


def build_engine_url(database_url: str) -> URL:
    """Convert a libpq URL to the asyncpg dialect, which names `sslmode` `ssl`."""
    url = make_url(database_url)
    query = {("ssl" if key == "sslmode" else key): value for key, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_engine(database_url: str) -> AsyncEngine:
    # hide_parameters keeps email addresses out of logged exceptions.
    return create_async_engine(
        build_engine_url(database_url), pool_size=POOL_SIZE, max_overflow=0, hide_parameters=True
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def begin_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    session_factory: SessionFactory = connection.app.state.session_factory
    async with session_factory() as session:
        yield session
        await session.commit()


# The function scope commits before the response is sent, so a failed commit is never a 2xx.
DatabaseSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
