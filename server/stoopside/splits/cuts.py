"""Divides a group of buildings in two.

The buildings are sorted along several directions, singly and with each run moving as a whole.
Prefix sums then give the cost of cutting every order at every index: the parts' spread, their
distance from an equal share of doors, and the runs that the cut divides.
"""

from dataclasses import dataclass
from functools import cached_property

import numpy as np

from stoopside.geometry import Booleans, Floats, Integers

DIRECTION_COUNT = 8
# How far a building's sort position moves toward the centre of its run.
RUN_COHESIONS = np.array([0, 0.6, 0.999])
# The costs are relative to the spread of the undivided group, which is 1.
DIVIDED_RUN_COST = 0.012
STRANDED_HOUSES_COST = 0.04
MAX_STRANDED_HOUSE_COUNT = 3
MAX_REUNITED_RUN_COUNT = 6
IMBALANCE_COST = 3
BALANCE_TOLERANCE = 0.04
EXCESS_IMBALANCE_COST = 20


@dataclass(frozen=True)
class Group:
    """Buildings in street-side order. A weight of 1 is one team's share of the doors."""

    points: Floats
    weights: Floats
    # Whether each building but the last is in one run with the next.
    is_linked: Booleans

    def select_buildings(self, indexes: Integers) -> "Group":
        """`indexes` is ascending."""
        is_linked = self.is_linked[indexes[:-1]] & (np.diff(indexes) == 1)
        return Group(self.points[indexes], self.weights[indexes], is_linked)

    @cached_property
    def run_indexes(self) -> Integers:
        return np.concatenate([[0], np.cumsum(~self.is_linked)])

    @cached_property
    def run_centers(self) -> Floats:
        """The centre of each building's run."""
        sums = np.stack([np.bincount(self.run_indexes, axis) for axis in self.points.T])
        centers: Floats = (sums / np.bincount(self.run_indexes)).T
        return centers[self.run_indexes]


def build_sort_keys(group: Group, rotation: float = 0) -> Floats:
    """Return a row of keys per candidate order. `rotation` is a share of the angular step."""
    points = group.points.T + RUN_COHESIONS[:, None, None] * (group.run_centers - group.points).T
    angles = ((np.arange(DIRECTION_COUNT) + rotation) * np.pi / DIRECTION_COUNT)[:, None, None]
    keys: Floats = np.cos(angles) * points[:, 0] + np.sin(angles) * points[:, 1]
    return keys.reshape(-1, len(group.weights))


def build_transfer_keys(group: Group, is_first: Booleans) -> Floats:
    """Return orders that differ little from the cut `is_first`.

    The first order is that cut itself. In each other one, a divided run is reunited on one side,
    and the remaining pieces of runs are sorted so that those nearest the cut can pay for it.
    """
    is_divided = group.is_linked & (is_first[:-1] != is_first[1:])
    pieces = Group(group.points, group.weights, group.is_linked & ~is_divided)
    axis = group.points[~is_first].mean(axis=0) - group.points[is_first].mean(axis=0)
    offsets = (pieces.run_centers + group.points / 1000) @ axis
    sides = [is_first]
    for link in np.flatnonzero(is_divided)[:MAX_REUNITED_RUN_COUNT]:
        is_in_run = group.run_indexes == group.run_indexes[link]
        sides += [is_first | is_in_run, is_first & ~is_in_run]
    keys: Floats = np.where(sides, offsets - np.ptp(offsets) - 1, offsets)
    return keys


def find_best_cut(group: Group, sort_keys: Floats, team_counts: tuple[int, int]) -> Booleans:
    """Return the mask of the first part. Each part gets at least a building for each team.

    Of equal cuts, the one in the earliest row of `sort_keys` wins.
    """
    orders = np.argsort(sort_keys, axis=1, kind="stable")
    costs = _measure_part_costs(group, orders, team_counts) + _measure_run_costs(group, orders)
    building_count = len(group.weights)
    costs[:, : team_counts[0] - 1] = np.inf
    costs[:, building_count - team_counts[1] :] = np.inf
    order_index, last_index = divmod(int(costs.round(6).argmin()), building_count - 1)
    is_first = np.zeros(building_count, dtype=bool)
    is_first[orders[order_index, : last_index + 1]] = True
    return is_first


def _measure_part_costs(group: Group, orders: Integers, team_counts: tuple[int, int]) -> Floats:
    x, y = (group.points - group.points.mean(axis=0)).T
    moments = group.weights * np.stack([np.ones_like(x), x, y, x * x + y * y])
    total = moments.sum(axis=1)[:, None, None]
    first = np.take(moments, orders[:, :-1], axis=1).cumsum(axis=2)
    second = total - first
    # One metre is added for a group whose buildings all have the same position.
    spread = (_measure_spread(first) + _measure_spread(second)) / (_measure_spread(total) + 1)
    return (
        spread
        + _measure_imbalance_cost(first[0] - team_counts[0])
        + _measure_imbalance_cost(second[0] - team_counts[1])
    )


def _measure_spread(moments: Floats) -> Floats:
    """Return the weight times the root-mean-square distance from the weighted centre."""
    weight, x_sum, y_sum, square_sum = moments
    spread: Floats = np.sqrt(np.maximum(weight * square_sum - x_sum**2 - y_sum**2, 0))
    return spread


def _measure_imbalance_cost(deviations: Floats) -> Floats:
    # Convex, so that a surplus that two teams cannot remove spreads to their neighbours.
    excess = np.maximum(np.abs(deviations) - BALANCE_TOLERANCE, 0)
    costs: Floats = IMBALANCE_COST * deviations**2
    costs += EXCESS_IMBALANCE_COST * excess * (1 + excess / BALANCE_TOLERANCE)
    return costs


def _measure_run_costs(group: Group, orders: Integers) -> Floats:
    """A link is divided by every cut between the ranks of its two buildings."""
    order_count, building_count = orders.shape
    links = np.flatnonzero(group.is_linked)
    runs = group.run_indexes
    count_before = links + 1 - np.searchsorted(runs, runs[links])
    count_after = np.bincount(runs)[runs[links]] - count_before
    is_stranding = np.minimum(count_before, count_after) <= MAX_STRANDED_HOUSE_COUNT
    link_costs = np.tile(DIVIDED_RUN_COST + STRANDED_HOUSES_COST * is_stranding, order_count)

    # Ranks index the flattened orders, so that one bincount serves them all.
    ranks = np.empty_like(orders)
    np.put_along_axis(ranks, orders, np.arange(orders.size).reshape(orders.shape), axis=1)
    ends = ranks[:, links].ravel(), ranks[:, links + 1].ravel()
    opened = np.bincount(np.minimum(*ends), link_costs, orders.size)
    closed = np.bincount(np.maximum(*ends), link_costs, orders.size)
    steps = (opened - closed).reshape(order_count, building_count)
    return steps.cumsum(axis=1, dtype=np.float64)[:, :-1]
