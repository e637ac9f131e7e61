"""Rounds the rectangles of a bisection into compact cells, by balanced k-means.

Each building is shared among the nearest territories, more sharply as the temperature falls. A
territory with too many doors gets a higher offset on its distances, and so loses its outskirts.
"""

import numpy as np

from stoopside.geometry import Floats, Integers, measure_distances
from stoopside.splits.cuts import Group

# Relative to the mean square distance within a territory.
TEMPERATURES = np.geomspace(0.8, 0.05, 16)
ITERATIONS_PER_TEMPERATURE = 12
CANDIDATE_COUNT = 8
OFFSET_STEP = 1.5


def relax_territories(group: Group, territories: list[Integers]) -> list[Integers]:
    team_count = len(territories)
    labels = np.empty(len(group.weights), dtype=np.intp)
    for label, territory in enumerate(territories):
        labels[territory] = label
    _, centers = _measure_territories(group, labels[None], group.weights[None], team_count)
    square_distances = measure_distances(group.points, centers[labels]) ** 2
    scale = np.median(np.bincount(labels, group.weights * square_distances)) + 1
    offsets = np.zeros(team_count)
    for temperature in TEMPERATURES * scale:
        candidates = np.take(find_nearest_centers(centers, CANDIDATE_COUNT).T, labels, axis=1)
        for _ in range(ITERATIONS_PER_TEMPERATURE):
            costs = offsets[candidates]
            for axis in (0, 1):
                costs += (centers[:, axis][candidates] - group.points[:, axis]) ** 2
            # The floor keeps every territory's total above zero.
            shares = np.exp(np.maximum((costs.min(axis=0) - costs) / temperature, -30))
            shares *= group.weights / shares.sum(axis=0)
            totals, centers = _measure_territories(group, candidates, shares, team_count)
            offsets += OFFSET_STEP * temperature * np.log(totals)
        labels = candidates[costs.argmin(axis=0), np.arange(len(labels))]
        _fill_empty_territories(group, labels, centers)
    return [np.flatnonzero(labels == label) for label in range(team_count)]


def find_nearest_centers(centers: Floats, count: int) -> Integers:
    """Return a row of `count` indexes per centre, which starts with its own."""
    distances = measure_distances(centers[:, None], centers)
    np.fill_diagonal(distances, -1)
    return np.argsort(distances, axis=1, kind="stable")[:, :count]


def _measure_territories(
    group: Group, candidates: Integers, shares: Floats, team_count: int
) -> tuple[Floats, Floats]:
    """Return each territory's total weight and its centre."""
    totals, *sums = (
        np.bincount(candidates.ravel(), (shares * factor).ravel(), team_count)
        for factor in (1, *group.points.T)
    )
    return totals.astype(float), (np.array(sums) / totals).T


def _fill_empty_territories(group: Group, labels: Integers, centers: Floats) -> None:
    for label in np.flatnonzero(np.bincount(labels, minlength=len(centers)) == 0):
        distances = measure_distances(group.points, centers[label])
        distances[np.bincount(labels)[labels] == 1] = np.inf
        labels[distances.argmin()] = label
