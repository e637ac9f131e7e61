"""Finds the rows whose position does not belong to the campaign."""

import numpy as np
import shapely

from stoopside.campaigns.area import AreaPolygon
from stoopside.geometry import Booleans, Floats, measure_distances
from stoopside.imports.schemas import SkipReason

# No town lies beyond these latitudes.
MIN_LATITUDE, MAX_LATITUDE = -56, 80
CITY_RADIUS_DEGREES = 0.5
OUTLIER_DISTANCE_DEGREES = 10


def find_misplaced_rows(
    positions: Floats, area: AreaPolygon | None, known_positions: list[tuple[float, float]]
) -> dict[SkipReason, Booleans]:
    """Return disjoint masks over `positions`. `known_positions` lie in the movement's city."""
    swapped_positions = positions[:, ::-1]
    if area is not None:
        polygon = shapely.Polygon(area.coordinates[0], area.coordinates[1:])
        is_outside = ~shapely.intersects_xy(polygon, positions)
        is_swapped = is_outside & shapely.intersects_xy(polygon, swapped_positions)
        if is_outside.all():
            is_swapped |= ~_is_inhabited(positions) & _is_inhabited(swapped_positions)
        return {
            SkipReason.SWAPPED_COORDINATES: is_swapped,
            SkipReason.OUTSIDE_AREA: is_outside & ~is_swapped,
        }
    center = _find_center(positions, known_positions)
    distances = measure_distances(positions, center)
    is_distant = (distances > OUTLIER_DISTANCE_DEGREES) | ~_is_inhabited(positions)
    is_swapped = (distances > 2 * CITY_RADIUS_DEGREES) & _is_near(swapped_positions, center)
    return {
        SkipReason.SWAPPED_COORDINATES: is_swapped,
        SkipReason.DISTANT_COORDINATES: is_distant & ~is_swapped,
    }


def _find_center(positions: Floats, known_positions: list[tuple[float, float]]) -> Floats:
    """Return the median position, with its axes exchanged if only that is plausible."""
    center: Floats = np.quantile(positions, 0.5, axis=0, method="lower")
    known = np.array(known_positions).reshape(-1, 2)
    is_known_only_swapped = (
        _is_near(known, center[::-1]).any() and not _is_near(known, center).any()
    )
    return center[::-1] if is_known_only_swapped or not _is_inhabited(center) else center


def _is_near(positions: Floats, center: Floats) -> Booleans:
    return measure_distances(positions, center) < CITY_RADIUS_DEGREES


def _is_inhabited(positions: Floats) -> Booleans:
    return (positions[..., 1] > MIN_LATITUDE) & (positions[..., 1] < MAX_LATITUDE)
