import random
from collections import Counter

import numpy as np
import pytest

from benchmarks.planning import measure_mean_distance, run_k_means
from stoopside.geometry import project_positions
from stoopside.splits.partition import partition_sites
from stoopside.splits.runs import Site, get_positions, get_street_side
from tests.support.planning import build_grid_sites

SITES = build_grid_sites(street_count=9, block_count=4)
TEAM_COUNT = 14


@pytest.fixture(scope="module")
def territories():
    return partition_sites(SITES, TEAM_COUNT)


def measure_imbalance(sites, territories):
    totals = np.array([sum(sites[i].door_count for i in territory) for territory in territories])
    return np.abs(totals / totals.mean() - 1).max()


def test_every_building_is_in_one_territory(territories):
    assert sorted(np.concatenate(territories)) == list(range(len(SITES)))


def test_doors_are_within_5_percent_of_the_mean(territories):
    assert measure_imbalance(SITES, territories) <= 0.05


def test_territories_are_within_10_percent_of_the_k_means_distance(territories):
    points = project_positions(get_positions(SITES))
    doors = np.array([site.door_count for site in SITES], dtype=float)
    labels = np.zeros(len(SITES), dtype=int)
    for label, territory in enumerate(territories):
        labels[territory] = label

    baseline = measure_mean_distance(points, doors, run_k_means(points, doors, TEAM_COUNT, seed=0))

    assert measure_mean_distance(points, doors, labels) <= 1.1 * baseline


def test_no_territory_has_only_a_few_houses_of_a_block_side(territories):
    house_counts = Counter(
        (label, get_street_side(SITES[index]), int(SITES[index].house_number) // 100)
        for label, territory in enumerate(territories)
        for index in territory
    )

    assert min(house_counts.values()) > 3


def test_input_order_does_not_change_the_split(territories):
    shuffled_sites = random.Random(1).sample(SITES, len(SITES))

    shuffled_territories = partition_sites(shuffled_sites, TEAM_COUNT)

    assert [[shuffled_sites[i] for i in territory] for territory in shuffled_territories] == [
        [SITES[i] for i in territory] for territory in territories
    ]


def test_other_teams_are_balanced_beside_an_oversized_building():
    sites = [Site("tower plaza", "1", -73.9595, 40.796, 5000), *build_grid_sites(4, 1)]

    other_territories = [territory for territory in partition_sites(sites, 4) if 0 not in territory]

    assert measure_imbalance(sites, other_territories) <= 0.05


@pytest.mark.parametrize("team_count", [1, 3, 12])
def test_buildings_at_one_position_are_shared_equally(team_count):
    sites = [Site("main st", str(number), -73.95, 40.8, 2) for number in range(12)]

    assert measure_imbalance(sites, partition_sites(sites, team_count)) == 0
