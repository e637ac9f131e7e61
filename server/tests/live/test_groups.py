"""A campaign with more subscribers than one group holds."""

import asyncio
from uuid import uuid4

import pytest

from stoopside.live import groups
from stoopside.live.groups import SubscriberGroups
from tests.support.campaigns import log_doors


@pytest.fixture(autouse=True)
def limit_group_size(monkeypatch):
    monkeypatch.setattr(groups, "MAX_GROUP_SIZE", 2)


@pytest.fixture
async def sockets(open_socket, volunteer, campaign, building):
    sockets = [await open_socket(volunteer) for _ in range(5)]
    for socket in sockets:
        await socket.subscribe_to(campaign)
    return sockets


def build_groups(*connections):
    subscriber_groups = SubscriberGroups()
    for connection in connections:
        subscriber_groups.add_connection(connection, sent_streets={})
    return subscriber_groups


def take_next_connections(subscriber_groups):
    """Change a street, and return the connections that are sent it first."""
    streets = {uuid4(): object()}
    group = subscriber_groups.find_outdated_group(streets)
    subscriber_groups.mark_group_sent(group, streets)
    return group.connections


async def receive_until_total(socket, expected_total):
    frames = [await socket.receive_frame(type="total")]
    while frames[-1]["doorsKnocked"] != expected_total:
        frames.append(await socket.receive_frame(type="total"))
    return frames


async def test_log_reaches_every_group(sockets, member, building):
    await log_doors(member, building, 5)

    received = [await socket.receive_building(building) for socket in sockets]
    assert [progress["doorsKnocked"] for progress in received] == [5] * len(sockets)


async def test_group_misses_no_street_that_changed_during_a_round(
    open_socket, member, campaign, create_building
):
    buildings = [await create_building(streetName=f"West {number} Street") for number in range(12)]
    sockets = [await open_socket(member) for _ in range(5)]
    for socket in sockets:
        await socket.subscribe_to(campaign)

    for building in buildings:
        await log_doors(member, building, 1)

    for socket in sockets:
        frames = await receive_until_total(socket, len(buildings))
        street_ids = {street["id"] for frame in frames for street in frame["streets"]}
        assert street_ids == {building["streetId"] for building in buildings}


async def test_group_misses_no_building_of_concurrent_logs(sockets, member, create_building):
    buildings = [await create_building() for _ in range(12)]

    await asyncio.gather(*(log_doors(member, building, 1) for building in buildings))

    for socket in sockets:
        received_ids = set()
        while len(received_ids) < len(buildings):
            frame = await socket.receive_frame(type="total")
            received_ids |= {progress["id"] for progress in frame["buildings"]}
        assert received_ids == {building["id"] for building in buildings}


def test_groups_are_sent_round_robin_while_totals_keep_changing():
    subscriber_groups = build_groups("a", "b", "c")

    recipients = [take_next_connections(subscriber_groups) for _ in range(3)]

    assert recipients == [{"a", "b"}, {"c"}, {"a", "b"}]


def test_connection_that_subscribes_twice_is_in_one_group():
    subscriber_groups = build_groups("a", "b", "c", "a")

    recipients = [take_next_connections(subscriber_groups) for _ in range(2)]

    assert recipients == [{"a", "b"}, {"c"}]


def test_group_without_connections_is_removed():
    subscriber_groups = build_groups("a", "b", "c")

    subscriber_groups.remove_connection("c")

    recipients = [take_next_connections(subscriber_groups) for _ in range(2)]
    assert recipients == [{"a", "b"}, {"a", "b"}]
