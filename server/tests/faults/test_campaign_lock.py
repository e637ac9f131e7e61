"""Logs that arrive while an organizer's change holds, or waits for, the campaign's lock."""

import asyncio
from contextlib import asynccontextmanager
from uuid import UUID

import pytest

from stoopside.campaigns.locks import lock_campaign
from stoopside.database import POOL_SIZE
from stoopside.door_logs.write_limit import MAX_CONCURRENT_WRITES
from tests.support.campaigns import get_totals, log_doors
from tests.support.faults import wait_for_lock_waits


@pytest.fixture
def hold_campaign_lock(session_factory, campaign):
    @asynccontextmanager
    async def hold_campaign_lock():
        """Yield a task group. Its tasks are awaited once the lock is released."""
        async with asyncio.TaskGroup() as group, session_factory.begin() as session:
            await lock_campaign(session, UUID(campaign["id"]))
            yield group

    return hold_campaign_lock


@pytest.fixture
def log_during_change(database_url, hold_campaign_lock, member, building):
    async def log_during_change(change_request):
        async with hold_campaign_lock() as group:
            change = group.create_task(change_request)
            await wait_for_lock_waits(database_url, 1)
            log = group.create_task(log_doors(member, building, 3))
            await wait_for_lock_waits(database_url, 2)
        change.result().raise_for_status()
        return log.result()

    return log_during_change


async def test_log_during_closing_is_rejected(log_during_change, organizer, campaign):
    closing = organizer.patch(f"/campaigns/{campaign['id']}", json={"status": "closed"})

    assert (await log_during_change(closing))["rejectionReason"] == "campaign_closed"


async def test_log_during_deletion_is_rejected(log_during_change, organizer, campaign):
    deletion = organizer.delete(f"/campaigns/{campaign['id']}")

    assert (await log_during_change(deletion))["rejectionReason"] == "building_not_found"


async def test_log_during_reassignment_is_counted(log_during_change, organizer, campaign, building):
    path = f"/campaigns/{campaign['id']}/building-assignments"

    await log_during_change(
        organizer.post(path, json={"teamId": None, "buildingIds": [building["id"]]})
    )

    assert await get_totals(organizer, building) == (3, 3, 3)


async def test_log_during_a_move_counts_for_the_new_street(log_during_change, organizer, building):
    await log_during_change(
        organizer.patch(f"/buildings/{building['id']}", json={"streetName": "Lenox Avenue"})
    )

    assert await get_totals(organizer, building) == (3, 3, 3)


async def test_waiting_logs_leave_connections_for_other_requests(
    database_url, hold_campaign_lock, member, create_building
):
    building = await create_building(doorCount=100)

    async with hold_campaign_lock() as group:
        logs = [group.create_task(log_doors(member, building, 1)) for _ in range(3 * POOL_SIZE)]
        await wait_for_lock_waits(database_url, MAX_CONCURRENT_WRITES)

        assert (await member.get("/me")).status_code == 200
        assert not any(log.done() for log in logs)
