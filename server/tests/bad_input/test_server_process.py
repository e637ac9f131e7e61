"""The limits and the log, where they depend on how `serve` configures uvicorn."""

import pytest
from httpx import AsyncClient
from sqlalchemy import text, update
from websockets.asyncio.client import connect

from stoopside.auth.router import CLIENT_ADDRESS_LIMIT
from stoopside.rate_limits.models import RateLimitWindow
from stoopside.serving import MAX_FRAME_SIZE
from tests.support.faults import wait_until
from tests.support.live import LiveSocket

EMAIL = "maya@example.org"


@pytest.fixture
async def client(server, session_factory):
    async with AsyncClient(base_url=server.url, trust_env=False) as client:
        yield client


@pytest.fixture
async def failing_user_insert(session_factory):
    """Make PostgreSQL raise an error that quotes a new user's row."""
    async with session_factory.begin() as session:
        await session.execute(text("ALTER TABLE users ADD CONSTRAINT test_failure CHECK (false)"))
    yield
    async with session_factory.begin() as session:
        await session.execute(text("ALTER TABLE users DROP CONSTRAINT test_failure"))


@pytest.fixture
async def code(client, mail_sink):
    await client.post("/auth/request-code", json={"email": EMAIL})
    await wait_until(lambda: mail_sink.mails)
    return mail_sink.mails[0].code


async def test_oversized_frame_closes_the_socket(server):
    async with connect(server.live_url, proxy=None) as websocket:
        await websocket.send("x" * (MAX_FRAME_SIZE + 1))

        assert await LiveSocket(websocket).wait_for_close_code() == 1009


@pytest.mark.parametrize(
    ("limited_address", "forwarded_for", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        # A proxy appends the real address to what the client claimed.
        ("192.0.2.1", "192.0.2.2, 192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_code_limit_follows_the_forwarded_address(
    client, session_factory, mail_sink, limited_address, forwarded_for, expected_status
):
    async def request_code(email, address):
        headers = {"X-Forwarded-For": address}
        response = await client.post("/auth/request-code", json={"email": email}, headers=headers)
        if response.is_success:
            await wait_until(lambda: email in [mail.recipient for mail in mail_sink.mails])
        return response

    await request_code("rosa@example.org", limited_address)
    async with session_factory.begin() as session:
        await session.execute(
            update(RateLimitWindow).values(request_count=CLIENT_ADDRESS_LIMIT.max_request_count)
        )

    assert (await request_code(EMAIL, forwarded_for)).status_code == expected_status


async def test_log_holds_no_searched_email(server_log_path, client, organizer):
    await client.get("/users", params={"search": EMAIL}, headers=organizer.headers)

    assert "maya" not in server_log_path.read_text()


async def test_log_holds_no_token_from_a_socket_url(server, server_log_path, organizer):
    async with connect(f"{server.live_url}?token={organizer.token}", proxy=None):
        pass

    assert organizer.token not in server_log_path.read_text()


async def test_logged_error_holds_no_email_or_code(
    server_log_path, client, code, failing_user_insert
):
    await client.post("/auth/verify", json={"email": EMAIL, "code": code})

    await wait_until(lambda: "test_failure" in server_log_path.read_text())
    assert EMAIL not in server_log_path.read_text()
    assert code not in server_log_path.read_text()
