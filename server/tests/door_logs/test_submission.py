import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.campaigns import build_log, get_totals, log_doors, send_logs


async def test_log_raises_building_street_and_campaign_totals(member, building):
    result = await log_doors(member, building, 5)

    assert result["syncState"] == "synced"
    assert await get_totals(member, building) == (5, 5, 5)


@pytest.mark.parametrize(("knocked", "expected_status"), [(1, "started"), (10, "done")])
async def test_building_status_follows_doors_knocked(member, building, knocked, expected_status):
    await log_doors(member, building, knocked)

    assert (await member.get_json(f"/buildings/{building['id']}"))["status"] == expected_status


async def test_overcount_is_rejected(member, building):
    await log_doors(member, building, 8)

    result = await log_doors(member, building, 4)

    assert (result["syncState"], result["rejectionReason"]) == ("rejected", "exceeds_door_count")
    assert await get_totals(member, building) == (8, 8, 8)


async def test_overcount_notifies_only_the_lead(member, lead, building, push_gateway):
    await log_doors(member, building, 11)

    assert [str(message.user_id) for message in push_gateway.messages] == [lead.id]


async def test_batch_is_validated_in_order(member, building):
    results = await send_logs(member, *(build_log(building, knocked) for knocked in (6, 6, 4)))

    assert [result["syncState"] for result in results] == ["synced", "rejected", "synced"]


@pytest.mark.parametrize(
    "counts",
    [
        {"knocked": 0},
        {"knocked": 2**40},
        {"answered": 2, "notHome": 2},
        {"refused": -1},
        {"knocked": 1.5},
    ],
)
async def test_invalid_counts_do_not_fail_the_batch(member, building, counts):
    results = await send_logs(member, build_log(building, 3) | counts, build_log(building, 2))

    assert [result["rejectionReason"] for result in results] == ["invalid_counts", None]


async def test_log_for_unknown_building_is_rejected(member):
    result = await log_doors(member, {"id": str(uuid4())}, 1)

    assert result["rejectionReason"] == "building_not_found"


async def test_log_without_signup_is_rejected(volunteer, building):
    assert (await log_doors(volunteer, building, 1))["rejectionReason"] == "not_signed_up"


async def test_log_for_closed_campaign_is_rejected(member, building, set_campaign_status):
    await set_campaign_status("closed")

    assert (await log_doors(member, building, 1))["rejectionReason"] == "campaign_closed"


async def test_log_from_outside_the_team_is_accepted(create_canvasser, building):
    assert (await log_doors(await create_canvasser(), building, 1))["syncState"] == "synced"


async def test_organizer_logs_without_signup(organizer, building):
    assert (await log_doors(organizer, building, 1))["syncState"] == "synced"


async def test_future_time_is_replaced_with_time_of_receipt(member, building):
    await log_doors(member, building, 1, loggedAt="9999-12-31T23:59:59-12:00")

    [log] = await member.list_items("/me/door-logs")
    assert datetime.fromisoformat(log["loggedAt"]) <= datetime.now(UTC)


async def test_log_repeated_within_a_batch_is_counted_once(member, building):
    log = build_log(building, 3)

    await send_logs(member, log, log)

    assert await get_totals(member, building) == (3, 3, 3)


async def test_resend_returns_the_current_count_of_the_building(member, building):
    log = build_log(building, 3)
    await send_logs(member, log)

    response = await member.post("/door-logs", json={"logs": [log]})

    assert [progress["doorsKnocked"] for progress in response.json()["buildings"]] == [3]


async def test_stored_log_id_is_not_counted_for_another_building(member, building, create_building):
    other_building = await create_building(streetName="Lenox Avenue")
    log = await log_doors(member, building, 3)

    await log_doors(member, other_building, 2, id=log["id"])

    assert await get_totals(member, other_building) == (0, 0, 3)


async def test_batch_with_resent_and_new_logs_counts_each_once(member, building):
    stored_logs = [build_log(building, 1), build_log(building, 2)]
    await send_logs(member, *stored_logs)

    await send_logs(member, *stored_logs, build_log(building, 4))

    assert await get_totals(member, building) == (7, 7, 7)


async def test_concurrent_resends_are_counted_once(member, building):
    log = build_log(building, 3)

    batches = await asyncio.gather(*(send_logs(member, log) for _ in range(16)))

    assert {result["syncState"] for [result] in batches} == {"synced"}
    assert await get_totals(member, building) == (3, 3, 3)


async def test_concurrent_logs_never_exceed_the_building(member, building):
    results = await asyncio.gather(*(log_doors(member, building, 3) for _ in range(16)))

    assert [result["syncState"] for result in results].count("synced") == 3
    assert await get_totals(member, building) == (9, 9, 9)


async def test_batches_that_share_only_streets_do_not_deadlock(member, create_building):
    batches = [
        [await create_building(streetName=f"Street {n}", houseNumber=str(number)) for n in order]
        for number, order in enumerate([(1, 2, 3), (3, 2, 1)] * 4, 1)
    ]

    await asyncio.gather(
        *(send_logs(member, *(build_log(building, 1) for building in batch)) for batch in batches)
    )

    assert await get_totals(member, batches[0][0]) == (1, 8, 24)


async def test_batches_in_opposite_orders_do_not_deadlock(member, create_building):
    buildings = [await create_building(streetName=f"Street {n}", doorCount=16) for n in range(6)]
    orders = [buildings, buildings[::-1]] * 8

    await asyncio.gather(
        *(send_logs(member, *(build_log(building, 1) for building in order)) for order in orders)
    )

    assert await get_totals(member, buildings[0]) == (16, 16, 96)
