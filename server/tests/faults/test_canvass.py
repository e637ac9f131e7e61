import os
import signal

import pytest

from stoopside.buildings.models import MAX_DOOR_COUNT
from tests.support.canvass import Canvass
from tests.support.faults import cut_connections, wait_until


async def kill_workers(canvass, database_url):
    worker_ids = list(await canvass.server.measure_workers())
    assert len(worker_ids) == 2
    for worker_id in worker_ids:
        os.kill(worker_id, signal.SIGKILL)


async def cut_database_connections(canvass, database_url):
    for _ in range(5):
        await cut_connections(database_url)
        await canvass.wait_for_more_logs()


async def drop_responses(canvass, database_url):
    canvass.drops_responses = True


@pytest.mark.parametrize("inject_fault", [kill_workers, cut_database_connections, drop_responses])
async def test_every_log_is_counted_once_and_reaches_every_subscriber(
    server, database_url, member, campaign, create_building, inject_fault
):
    buildings = [
        await create_building(streetName=name, doorCount=MAX_DOOR_COUNT)
        for name in ["Lenox Avenue", "West 120 Street", "West 120 Street"]
    ]
    canvass = Canvass(server, member, buildings)

    async with canvass.run_subscribers():
        async with canvass.run_authors():
            await inject_fault(canvass, database_url)
        await wait_until(lambda: set(canvass.subscriber_totals) == {canvass.logged_door_count})

    path = f"/campaigns/{campaign['id']}"
    stored_buildings = await member.list_items(f"{path}/buildings")
    assert (
        (await member.get_json("/me/stats"))["doorsKnocked"]
        == sum(building["doorsKnocked"] for building in stored_buildings)
        == (await member.get_json(path))["doorsKnocked"]
        == canvass.logged_door_count
    )
