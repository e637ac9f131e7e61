import numpy as np
import pytest

from benchmarks.planning import measure_path
from stoopside.buildings.walk_order import WINDOW_SIZE, compute_walk_order
from stoopside.splits.runs import get_positions
from tests.support.planning import build_grid_sites


@pytest.mark.parametrize("stop_count", [0, 1, 2, WINDOW_SIZE - 1, WINDOW_SIZE, 3 * WINDOW_SIZE])
def test_walk_visits_every_building_once(stop_count):
    positions = np.random.default_rng(1).random((stop_count + 1, 2)) / 100

    assert sorted(compute_walk_order(positions)) == list(range(stop_count))


def test_walk_clears_the_short_end_of_a_street_first():
    positions = np.array([(offset / 10_000, 0) for offset in [0, 1, 2, 9, -2]])

    assert compute_walk_order(positions) == [3, 0, 1, 2]


def test_walk_is_far_shorter_than_address_order():
    positions = get_positions(build_grid_sites(street_count=3, block_count=1))

    walk = np.vstack([positions[0], positions[1:][compute_walk_order(positions)]])

    assert measure_path(walk) <= 0.42 * measure_path(positions)


async def test_walk_follows_a_moved_meeting_point(organizer, team, create_building):
    await create_building(teamId=team["id"], lat=40.806)
    distant_building = await create_building(teamId=team["id"], lat=40.81)
    await organizer.list_items(f"/teams/{team['id']}/buildings")

    await organizer.patch(f"/teams/{team['id']}", json={"meetLat": 40.811})

    walk = await organizer.list_items(f"/teams/{team['id']}/buildings")
    assert walk[0]["id"] == distant_building["id"]
