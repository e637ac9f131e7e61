"""Partitions buildings into compact territories with equal doors.

Recursive bisection gives a first partition, and balanced k-means rounds it. Each pair of adjacent
territories is then joined and cut anew, which evens the doors and reunites runs of neighbours.
Every stage has a fixed number of rounds, so the time grows about linearly with the input.
"""

from collections.abc import Sequence

import numpy as np

from stoopside.geometry import Floats, Integers, project_positions
from stoopside.progress import ReportProgress, ignore_progress
from stoopside.splits.cuts import Group, build_sort_keys, build_transfer_keys, find_best_cut
from stoopside.splits.relaxation import find_nearest_centers, relax_territories
from stoopside.splits.runs import Site, find_links, get_positions, order_by_street_side

MAX_IMBALANCE = 0.05
ROUND_COUNT = 6
# Further rounds, only around territories that are still out of balance.
REPAIR_ROUND_COUNT = 12
NEIGHBOR_COUNT = 5
# Its multiples are evenly spread modulo 1, so each round tries new directions.
GOLDEN_RATIO = (1 + 5**0.5) / 2


def partition_sites(
    sites: Sequence[Site], team_count: int, report_progress: ReportProgress = ignore_progress
) -> list[list[int]]:
    """Return the indexes of each territory's sites. `team_count` is at most `len(sites)`."""
    order = order_by_street_side(sites)
    ordered_sites = [sites[index] for index in order]
    points = project_positions(get_positions(ordered_sites))
    weights = _build_weights(np.array([site.door_count for site in ordered_sites]), team_count)
    group = Group(points, weights, find_links(ordered_sites, points))
    bisection = _bisect_group(group, np.arange(len(sites)), team_count)
    territories = _refine_territories(group, relax_territories(group, bisection), report_progress)
    if _measure_imbalances(group, territories).max() > MAX_IMBALANCE:
        # k-means does not carry a surplus across a wide gap, as between villages; bisection does.
        candidates = [territories, _refine_territories(group, bisection, ignore_progress)]
        territories = min(candidates, key=lambda c: (_measure_imbalances(group, c) ** 4).sum())
    return [[order[index] for index in territory] for territory in territories]


def _build_weights(door_counts: Integers, team_count: int) -> Floats:
    """Scale doors to team shares. A building above one share fills a team, and counts as one."""
    descending_counts = np.sort(door_counts)[::-1]
    remaining_doors = int(door_counts.sum())
    for index in range(team_count):
        share = remaining_doors / (team_count - index)
        if descending_counts[index] <= share:
            break
        remaining_doors -= descending_counts[index]
    return np.minimum(door_counts / share, 1)


def _bisect_group(group: Group, indexes: Integers, team_count: int) -> list[Integers]:
    if team_count == 1:
        return [indexes]
    first_count, second_count = team_count // 2, team_count - team_count // 2
    part = group.select_buildings(indexes)
    sort_keys = build_sort_keys(part)
    if first_count != second_count:
        # The smaller part may lie at either end, so alternate orders are reversed.
        sort_keys[::2] *= -1
    is_first = find_best_cut(part, sort_keys, (first_count, second_count))
    return [
        *_bisect_group(group, indexes[is_first], first_count),
        *_bisect_group(group, indexes[~is_first], second_count),
    ]


def _measure_imbalances(group: Group, territories: list[Integers]) -> Floats:
    return np.array([abs(group.weights[territory].sum() - 1) for territory in territories])


def _refine_territories(
    group: Group, initial_territories: list[Integers], report_progress: ReportProgress
) -> list[Integers]:
    territories = list(initial_territories)
    for round_index in range(ROUND_COUNT + REPAIR_ROUND_COUNT):
        if round_index <= ROUND_COUNT:
            # The work before these rounds, and that after them, each take about as long as one.
            report_progress((round_index + 1) / (ROUND_COUNT + 2))
        _recut_pairs(group, territories, round_index)
    return territories


def _recut_pairs(group: Group, territories: list[Integers], round_index: int) -> None:
    is_repair = round_index >= ROUND_COUNT
    is_balanced = _measure_imbalances(group, territories) < MAX_IMBALANCE
    if is_repair and is_balanced.all():
        return
    generator = np.random.default_rng(round_index)
    for first, second in _list_adjacent_pairs(group, territories):
        if is_repair and is_balanced[first] and is_balanced[second]:
            continue
        indexes = np.sort(np.concatenate([territories[first], territories[second]]))
        pair = group.select_buildings(indexes)
        sort_keys = build_sort_keys(pair, rotation=(round_index + 1) * GOLDEN_RATIO % 1)
        if is_repair:
            # No straight cut balances a few large buildings, so those near it may change sides.
            sort_keys += generator.normal(size=sort_keys.shape) * pair.points.std(axis=0).mean() / 2
        # The current cut is the first candidate, so a pair never gets worse.
        transfer_keys = build_transfer_keys(pair, np.isin(indexes, territories[first]))
        is_first = find_best_cut(pair, np.vstack([transfer_keys, sort_keys]), (1, 1))
        territories[first], territories[second] = indexes[is_first], indexes[~is_first]


def _list_adjacent_pairs(group: Group, territories: list[Integers]) -> list[tuple[int, int]]:
    centers = np.array([group.points[territory].mean(axis=0) for territory in territories])
    nearest = find_nearest_centers(centers, NEIGHBOR_COUNT + 1)[:, 1:]
    pairs = {
        (min(index, neighbor), max(index, neighbor))
        for index, neighbors in enumerate(nearest.tolist())
        for neighbor in neighbors
    }
    return sorted(pairs)
