"""Create and drop the development and test databases."""

import asyncio
import os
import secrets
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

from sqlalchemy import delete, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from stoopside.database import create_engine, create_session_factory
from stoopside.migration import migrate_database
from stoopside.orm import Base

DEFAULT_DATABASE_URL = "postgresql://localhost/stoopside_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    asyncio.run(_create_database(database_url))
    migrate_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    database_url = _replace_name(get_database_url(), f"stoopside_test_{secrets.token_hex(6)}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        asyncio.run(_drop_database(database_url))


@asynccontextmanager
async def open_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    engine = create_engine(database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()


async def delete_all_rows(session: AsyncSession) -> None:
    for table in reversed(Base.metadata.sorted_tables):
        await session.execute(delete(table))


def _replace_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@asynccontextmanager
async def _connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    async with open_transaction(_replace_name(database_url, "postgres")) as session:
        yield await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


async def _create_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    async with _connect_to_server(database_url) as connection:
        select_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(select_database, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            await connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


async def _drop_database(database_url: str) -> None:
    name = make_url(database_url).database
    async with _connect_to_server(database_url) as connection:
        await connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
