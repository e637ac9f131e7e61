import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import make_url, text

from stoopside.app import create_app
from stoopside.database import DatabaseConnectionError, DatabaseSession
from tests.support.campaigns import log_doors
from tests.support.faults import cut_connections, fail_once
from tests.support.feed import create_post


def create_client(app):
    transport = ASGITransport(app, raise_app_exceptions=False)
    return AsyncClient(transport=transport, base_url="http://localhost")


async def test_health_returns_503_without_the_database(settings):
    url = make_url(settings.database_url)
    missing_url = url.set(database=f"{url.database}_missing").render_as_string(hide_password=False)
    app = create_app(settings.model_copy(update={"database_url": missing_url}))

    response = await create_client(app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


@pytest.mark.parametrize(
    ("statement", "expected_code"),
    [
        ("SELECT pg_terminate_backend(pg_backend_pid())", "database_unavailable"),
        ("DO $$ BEGIN RAISE deadlock_detected; END $$", "database_unavailable"),
        ("DO $$ BEGIN RAISE disk_full; END $$", "database_unavailable"),
        ("DO $$ BEGIN RAISE lock_not_available; END $$", "database_unavailable"),
        ("DO $$ BEGIN RAISE foreign_key_violation; END $$", "conflict"),
        ("DO $$ BEGIN RAISE check_violation; END $$", "internal_error"),
        ("SELECT 1 / 0", "internal_error"),
    ],
)
async def test_outage_conflict_and_defect_have_distinct_codes(
    settings, session_factory, statement, expected_code
):
    app = create_app(settings)
    app.state.session_factory = session_factory

    @app.get("/statement")
    async def run_statement(session: DatabaseSession):
        await session.execute(text(statement))

    assert (await create_client(app).get("/statement")).json()["code"] == expected_code


async def test_first_request_after_a_restart_succeeds(database_url, volunteer):
    await cut_connections(database_url)

    assert (await volunteer.get("/me")).status_code == 200


async def test_log_sent_while_the_listener_reconnects_is_broadcast(
    database_url, open_socket, member, campaign, building
):
    socket = await open_socket(member)
    await socket.subscribe_to(campaign)
    await cut_connections(database_url)

    await log_doors(member, building, 5)

    assert (await socket.receive_building(building))["doorsKnocked"] == 5


async def test_notice_is_retried_after_a_lost_connection(app, monkeypatch, organizer, volunteer):
    gateway = app.state.push_gateway
    monkeypatch.setattr(
        gateway, "send_to_many", fail_once(gateway.send_to_many, DatabaseConnectionError())
    )

    await create_post(organizer)

    assert len(await volunteer.list_items("/notifications")) == 1


async def test_notice_is_mailed_when_the_push_gateway_fails(
    app, monkeypatch, mail_sink, organizer, member, team
):
    gateway = app.state.push_gateway
    monkeypatch.setattr(gateway, "send_to_many", fail_once(gateway.send_to_many, RuntimeError()))

    await organizer.create_record(f"/teams/{team['id']}/announcements", {"text": "Bring water."})

    assert [mail.recipient for mail in mail_sink.mails] == [member.email]
