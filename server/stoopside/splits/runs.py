"""A run is a row of neighbouring buildings on one side of a street, usually one block long."""

from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

import numpy as np

from stoopside.geometry import Booleans, Floats, measure_distances
from stoopside.streets.names import DIGIT_RUN, build_natural_sort_key

MIN_BLOCK_GAP_METERS = 40
# Where houses stand far apart, a gap ends a run only at this multiple of their usual spacing.
BLOCK_GAP_SPACING_RATIO = 2.5


class Site(NamedTuple):
    """What the split needs to know of a building."""

    street_key: str
    house_number: str
    lng: float
    lat: float
    door_count: int


def get_positions(sites: Sequence[Site]) -> Floats:
    return np.array([(site.lng, site.lat) for site in sites])


def get_street_side(site: Site) -> tuple[str, int]:
    """Odd and even numbers face each other."""
    digits = DIGIT_RUN.search(site.house_number)
    return site.street_key, int(digits[0]) % 2 if digits else 0


def order_by_street_side(sites: Sequence[Site]) -> list[int]:
    """Return the indexes of `sites` in an order that does not depend on the given one."""
    keys = [
        (get_street_side(site), build_natural_sort_key(site.house_number), site) for site in sites
    ]
    return sorted(range(len(sites)), key=keys.__getitem__)


def find_links(ordered_sites: Sequence[Site], points: Floats) -> Booleans:
    """Return, for each site but the last, whether the next one continues its run."""
    sides = [get_street_side(site) for site in ordered_sites]
    is_same_side = np.array([a == b for a, b in pairwise(sides)], dtype=bool)
    gaps = measure_distances(points[:-1], points[1:])
    spacing = float(np.median(gaps[is_same_side])) if is_same_side.any() else 0
    max_gap = max(MIN_BLOCK_GAP_METERS, BLOCK_GAP_SPACING_RATIO * spacing)
    is_linked: Booleans = is_same_side & (gaps <= max_gap)
    return is_linked
