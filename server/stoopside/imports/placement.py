"""Finds where a file's addresses lie, and the rows that do not belong to the campaign."""

from dataclasses import dataclass

import numpy as np
import shapely

from stoopside.campaigns.area import AreaPolygon
from stoopside.geometry import Booleans, Floats, measure_distances
from stoopside.imports.schemas import SkipReason
from stoopside.imports.towns import NearestTown, find_nearest_town

# No town lies beyond these latitudes.
MIN_LATITUDE, MAX_LATITUDE = -56, 80
CITY_RADIUS_DEGREES = 0.5
OUTLIER_DISTANCE_DEGREES = 10
NEAR_TOWN_METERS = 50_000
# One axis order prevails if the other is not near a town, and this many times as far from one.
DECISIVE_DISTANCE_RATIO = 4


@dataclass(frozen=True)
class FileLocation:
    # In the right axis order, even if the file's is swapped.
    center: Floats
    # The nearest town, if both axis orders are plausible.
    unconfirmed_town_name: str | None = None


def locate_file(positions: Floats, known_positions: list[tuple[float, float]]) -> FileLocation:
    """Judge the axis order by `known_positions`, in the movement's city, or else by towns."""
    center: Floats = np.quantile(positions, 0.5, axis=0, method="lower")
    known = np.array(known_positions).reshape(-1, 2)
    if _is_near(known, center).any():
        return FileLocation(center)
    town, swapped_town = find_nearest_town(center), find_nearest_town(center[::-1])
    if _is_near(known, center[::-1]).any() or _is_remote(town, swapped_town):
        return FileLocation(center[::-1])
    if _is_remote(swapped_town, town):
        return FileLocation(center)
    return FileLocation(center, unconfirmed_town_name=town.name)


def find_misplaced_rows(
    positions: Floats, area: AreaPolygon | None, location: FileLocation
) -> dict[SkipReason, Booleans]:
    """Return disjoint masks over `positions`."""
    swapped_positions = positions[:, ::-1]
    distances = measure_distances(positions, location.center)
    is_swapped = (distances > 2 * CITY_RADIUS_DEGREES) & _is_near(
        swapped_positions, location.center
    )
    if area is None:
        reason = SkipReason.DISTANT_COORDINATES
        is_misplaced = (distances > OUTLIER_DISTANCE_DEGREES) | ~_is_inhabited(positions)
    else:
        reason = SkipReason.OUTSIDE_AREA
        polygon = shapely.Polygon(area.coordinates[0], area.coordinates[1:])
        is_misplaced = ~shapely.intersects_xy(polygon, positions)
        is_swapped = is_misplaced & (is_swapped | shapely.intersects_xy(polygon, swapped_positions))
    return {SkipReason.SWAPPED_COORDINATES: is_swapped, reason: is_misplaced & ~is_swapped}


def _is_remote(town: NearestTown, other_town: NearestTown) -> bool:
    return town.distance_meters > max(
        NEAR_TOWN_METERS, DECISIVE_DISTANCE_RATIO * other_town.distance_meters
    )


def _is_near(positions: Floats, center: Floats) -> Booleans:
    return measure_distances(positions, center) < CITY_RADIUS_DEGREES


def _is_inhabited(positions: Floats) -> Booleans:
    return (positions[:, 1] > MIN_LATITUDE) & (positions[:, 1] < MAX_LATITUDE)
