from io import StringIO

from alembic import command

from stoopside.migration import create_alembic_config


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()
