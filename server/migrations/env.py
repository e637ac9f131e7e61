import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from stoopside.database import create_engine
from stoopside.orm import Base
from stoopside.settings import SERVER_DIRECTORY, DatabaseSettings


def import_models() -> None:
    """Register the tables of every domain package on Base.metadata."""
    for path in SERVER_DIRECTORY.glob("stoopside/*/models.py"):
        import_module(f"stoopside.{path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


import_models()
asyncio.run(connect_and_migrate())
