from uuid import uuid4

import pytest

from tests.support.campaigns import log_doors


async def test_subscription_starts_with_every_street(
    open_socket, volunteer, campaign, create_building
):
    await create_building(streetName="West 120 Street")
    await create_building(streetName="West 121 Street")

    frame = await (await open_socket(volunteer)).subscribe_to(campaign)

    assert {street["name"] for street in frame["streets"]} == {"West 120 Street", "West 121 Street"}


async def test_log_is_broadcast_with_only_what_changed(
    open_socket, volunteer, member, campaign, building, create_building
):
    await create_building(streetName="West 121 Street")
    socket = await open_socket(volunteer)
    await socket.subscribe_to(campaign)

    await log_doors(member, building, 5)

    frame = await socket.receive_frame(type="total", doorsKnocked=5)
    assert [street["id"] for street in frame["streets"]] == [building["streetId"]]


async def test_frame_carries_the_building_with_a_higher_version(
    open_socket, member, campaign, building
):
    socket = await open_socket(member)
    await socket.subscribe_to(campaign)

    await log_doors(member, building, 5)

    progress = await socket.receive_building(building)
    assert (progress["doorsKnocked"], progress["status"]) == (5, "started")
    assert progress["version"] > building["version"]


async def test_total_falls_when_a_log_is_undone(open_socket, member, campaign, building):
    log = await log_doors(member, building, 5)
    socket = await open_socket(member)
    await socket.subscribe_to(campaign)

    await member.delete(f"/door-logs/{log['id']}")

    frame = await socket.receive_frame(type="total", doorsKnocked=0)
    assert frame["streets"][0]["doorsKnocked"] == 0


async def test_lost_event_is_repaired_by_resynchronization(
    app, monkeypatch, open_socket, member, campaign, building
):
    socket = await open_socket(member)
    await socket.subscribe_to(campaign)
    monkeypatch.setattr(app.state.publisher, "publish_events", lambda events: None)
    await log_doors(member, building, 5)

    await app.state.hub.resynchronize_state()

    assert (await socket.receive_building(building))["doorsKnocked"] == 5


async def test_closing_a_campaign_asks_for_a_refetch(
    open_socket, volunteer, campaign, set_campaign_status
):
    socket = await open_socket(volunteer)
    await socket.subscribe_to(campaign)

    await set_campaign_status("closed")

    assert await socket.receive_frame() == {"type": "invalidate", "campaignId": campaign["id"]}


async def test_volunteer_gets_no_totals_of_a_draft(open_socket, volunteer, create_campaign):
    draft = await create_campaign(status="draft")
    socket = await open_socket(volunteer)

    await socket.send_frame(type="subscribe", campaignId=draft["id"])

    assert (await socket.receive_frame())["type"] == "invalidate"


@pytest.fixture
async def draft_subscriber(open_socket, volunteer, campaign, building, set_campaign_status):
    """A volunteer's socket, subscribed to a campaign that has since gone back to draft."""
    socket = await open_socket(volunteer)
    await socket.subscribe_to(campaign)
    await set_campaign_status("draft")
    await socket.receive_frame(type="invalidate")
    return socket


async def test_campaign_back_in_draft_is_broadcast_to_organizers_only(
    open_socket, draft_subscriber, organizer, campaign, building
):
    organizer_socket = await open_socket(organizer)
    await organizer_socket.subscribe_to(campaign)

    await organizer.patch(f"/buildings/{building['id']}", json={"streetName": "Lenox Avenue"})

    await organizer_socket.receive_building(building)
    await draft_subscriber.send_frame(type="ping")
    assert await draft_subscriber.receive_frame() == {"type": "pong"}


async def test_reopened_draft_asks_for_a_refetch(draft_subscriber, campaign, set_campaign_status):
    await set_campaign_status("open")

    frame = await draft_subscriber.receive_frame()
    assert frame == {"type": "invalidate", "campaignId": campaign["id"]}


async def test_totals_resume_when_a_draft_is_reopened(
    draft_subscriber, organizer, building, set_campaign_status
):
    await set_campaign_status("open")

    await log_doors(organizer, building, 5)

    assert (await draft_subscriber.receive_building(building))["doorsKnocked"] == 5


async def test_subscription_before_authentication_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send_frame(type="subscribe", campaignId=str(uuid4()))

    assert await socket.wait_for_close_code() == 4401


async def test_invalid_token_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send_frame(type="auth", token="invalid")

    assert await socket.wait_for_close_code() == 4401


async def test_malformed_frame_closes_the_socket(open_socket, volunteer):
    socket = await open_socket(volunteer)

    await socket.websocket.send(b"\x00")

    assert await socket.wait_for_close_code() == 1008


async def test_sign_out_closes_the_open_socket(open_socket, volunteer):
    socket = await open_socket(volunteer)

    await volunteer.post("/auth/sign-out")

    assert await socket.wait_for_close_code() == 4401
