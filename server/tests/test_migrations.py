import asyncio
from io import StringIO

import pytest
from alembic import command
from sqlalchemy import text

from dev.databases import create_temporary_database, open_transaction
from dev.seed.movement import seed_empty_database
from stoopside.migration import create_alembic_config, migrate_database

RELEASED_REVISION = "0006"


async def read_all_rows(database_url):
    """Return the rows of each table, by table name."""
    select_names = text(
        "SELECT tablename FROM pg_tables "
        "WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
    )
    async with open_transaction(database_url) as session:
        return {
            name: (await session.execute(text(f"SELECT * FROM {name} ORDER BY 1, 2"))).all()
            for name in await session.scalars(select_names)
        }


@pytest.fixture
def released_database_url(settings, tmp_path):
    """The demo movement, in the schema of the previous release."""
    with create_temporary_database() as url:
        overrides = {"database_url": url, "upload_directory": tmp_path}
        asyncio.run(seed_empty_database(settings.model_copy(update=overrides)))
        command.downgrade(create_alembic_config(url), RELEASED_REVISION)
        yield url


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_upgrade_keeps_every_row(released_database_url):
    expected_rows = asyncio.run(read_all_rows(released_database_url))

    migrate_database(released_database_url)

    rows = asyncio.run(read_all_rows(released_database_url))
    assert expected_rows["events"]
    assert {name: rows[name] for name in expected_rows} == expected_rows
