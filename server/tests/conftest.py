"""One database, mail sink and app per test run. Every test starts with empty tables."""

from contextlib import nullcontext
from unittest.mock import patch

import pytest
from httpx import ASGITransport, AsyncClient

from dev.databases import create_temporary_database, delete_all_rows
from dev.environment import build_environment
from dev.mail_sink import run_mail_sink
from dev.push_gateway import FakePushGateway
from stoopside.app import create_app
from stoopside.settings import Settings

pytest_plugins = [
    "tests.support.accounts",
    "tests.support.campaigns",
    "tests.support.live",
    "tests.support.server",
]


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def mail_sink():
    with run_mail_sink() as sink:
        yield sink


@pytest.fixture(scope="session")
def environment(database_url, mail_sink, tmp_path_factory):
    upload_directory = tmp_path_factory.mktemp("uploads")
    return build_environment(
        database_url, "https://stoopside.example.org", mail_sink.port, upload_directory
    )


@pytest.fixture(scope="session")
def settings(environment):
    return Settings(_env_file=None, **{name.lower(): value for name, value in environment.items()})


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    # Tests call the scheduled jobs themselves, so that none runs in the middle of another test.
    with patch("stoopside.app.run_scheduler", return_value=nullcontext()):
        async with app.router.lifespan_context(app):
            yield app


@pytest.fixture
async def session_factory(app, mail_sink):
    mail_sink.mails.clear()
    async with app.state.session_factory.begin() as session:
        await delete_all_rows(session)
    return app.state.session_factory


@pytest.fixture
def client(app, session_factory):
    """A signed-out client. A request returns once its background tasks have finished."""
    return AsyncClient(transport=ASGITransport(app), base_url="http://localhost")


@pytest.fixture
def push_gateway(app):
    """Replace the inbox gateway with one that records messages."""
    inbox_gateway, app.state.push_gateway = app.state.push_gateway, FakePushGateway()
    yield app.state.push_gateway
    app.state.push_gateway = inbox_gateway
