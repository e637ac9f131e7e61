import asyncio
from socket import SO_RCVBUF, SOL_SOCKET

import pytest
from websockets import ConnectionClosed

from stoopside.live import channel, router
from stoopside.live.connection import MAX_QUEUED_FRAME_COUNT
from stoopside.live.events import SessionsRevoked
from tests.support.campaigns import log_doors
from tests.support.faults import fail_once, wait_until
from tests.support.notifications import send_notification


@pytest.fixture
async def stalled_socket(app, open_socket, volunteer, campaign):
    """A subscriber that has stopped reading, and has been sent more than TCP buffers."""
    socket = await open_socket(volunteer)
    await socket.subscribe_to(campaign)
    transport = socket.websocket.transport
    transport.get_extra_info("socket").setsockopt(SOL_SOCKET, SO_RCVBUF, 200_000)
    transport.pause_reading()
    reading_socket = await open_socket(volunteer)
    for _ in range(2 * MAX_QUEUED_FRAME_COUNT):
        await send_notification(app, volunteer, title="x" * 250_000)
        await reading_socket.receive_frame(type="notification")
    yield socket
    transport.abort()


async def test_stalled_subscriber_does_not_block_another(
    open_socket, stalled_socket, member, campaign, building
):
    socket = await open_socket(member)
    await socket.subscribe_to(campaign)

    await log_doors(member, building, 5)

    assert (await socket.receive_building(building))["doorsKnocked"] == 5


async def test_stalled_subscriber_is_told_to_reconnect(stalled_socket):
    stalled_socket.websocket.transport.resume_reading()

    with pytest.raises(ConnectionClosed, match="received 1013"):
        await stalled_socket.receive_frame(type="pong")


async def test_broadcasts_survive_an_unexpected_error(
    monkeypatch, open_socket, member, campaign, building
):
    socket = await open_socket(member)
    await socket.subscribe_to(campaign)
    monkeypatch.setattr(channel, "list_progress", fail_once(channel.list_progress, RuntimeError()))

    await log_doors(member, building, 5)

    assert (await socket.receive_building(building))["doorsKnocked"] == 5


async def test_slow_resynchronization_does_not_block_events(
    app, monkeypatch, open_socket, member, campaign, building
):
    socket = await open_socket(member)
    await socket.subscribe_to(campaign)
    has_started, may_finish = asyncio.Event(), asyncio.Event()

    async def resynchronize_slowly():
        has_started.set()
        await may_finish.wait()

    monkeypatch.setattr(app.state.hub, "resynchronize_state", resynchronize_slowly)
    await wait_until(has_started.is_set)
    try:
        await log_doors(member, building, 5)

        assert (await socket.receive_building(building))["doorsKnocked"] == 5
    finally:
        may_finish.set()


async def test_sign_out_during_authentication_closes_the_socket(
    app, monkeypatch, open_socket, volunteer
):
    authenticate_token = router.authenticate_token

    async def authenticate_then_sign_out(*arguments):
        user = await authenticate_token(*arguments)
        await volunteer.post("/auth/sign-out")
        await app.state.hub.handle_event(SessionsRevoked())
        return user

    monkeypatch.setattr(router, "authenticate_token", authenticate_then_sign_out)

    with pytest.raises(ConnectionClosed, match="received 4401"):
        await open_socket(volunteer)
