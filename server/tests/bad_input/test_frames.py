from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from websockets import ConnectionClosed

from stoopside.live import router
from tests.support.bad_values import SEEDED, bad_values, damage_document, serialize_json


@settings(SEEDED, max_examples=100)
@given(frame=damage_document({"type": "auth", "token": "invalid"}, bad_values))
async def test_damaged_first_frame_closes_the_socket_with_no_reply(open_socket, frame):
    socket = await open_socket()

    await socket.websocket.send(serialize_json(frame))

    with pytest.raises(ConnectionClosed, match=r"received (1008|4401)"):
        await socket.receive_frame()


@settings(SEEDED, max_examples=100)
@given(data=st.data(), frame_type=st.sampled_from(["subscribe", "unsubscribe"]))
async def test_damaged_frame_is_ignored_or_refused(
    open_socket, volunteer, campaign, foreign_ids, data, frame_type
):
    frame = {"type": frame_type, "campaignId": campaign["id"]}
    damaged_frame = data.draw(damage_document(frame, bad_values | st.sampled_from(foreign_ids)))
    socket = await open_socket(volunteer)

    with suppress(ConnectionClosed):
        await socket.websocket.send(serialize_json(damaged_frame))
        await socket.send_frame(type="ping")
        await socket.receive_frame(type="pong")

    assert socket.websocket.close_code in (None, 1008)


async def test_silent_socket_is_closed_with_no_frame(monkeypatch, open_socket):
    monkeypatch.setattr(router, "AUTH_TIMEOUT_SECONDS", 0.01)
    socket = await open_socket()

    with pytest.raises(ConnectionClosed, match="received 1013"):
        await socket.receive_frame()


async def test_subscription_over_the_limit_closes_the_socket(
    open_socket, volunteer, campaign, create_campaign
):
    socket = await open_socket(volunteer)
    for _ in range(router.MAX_SUBSCRIPTION_COUNT):
        await socket.subscribe_to(await create_campaign())

    await socket.send_frame(type="subscribe", campaignId=campaign["id"])

    assert await socket.wait_for_close_code() == 1008
