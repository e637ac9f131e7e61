"""Planar geometry at city scale. A position is [longitude, latitude]; a point is in metres."""

import numpy as np
import shapely
from numpy.typing import NDArray

from stoopside.campaigns.area import AreaPolygon

Floats = NDArray[np.float64]
Integers = NDArray[np.intp]
Booleans = NDArray[np.bool_]

METERS_PER_DEGREE = 111_195


def get_projection_scale(positions: Floats) -> Floats:
    """Return the metres per degree of longitude and of latitude around `positions`."""
    latitude = np.radians(np.median(positions[:, 1]))
    return np.array([np.cos(latitude) * METERS_PER_DEGREE, METERS_PER_DEGREE])


def project_positions(positions: Floats) -> Floats:
    points: Floats = (positions - np.median(positions, axis=0)) * get_projection_scale(positions)
    return points


def measure_distances(points: Floats, other_points: Floats) -> Floats:
    """Return the distances between two arrays of points that broadcast together."""
    offsets = points - other_points
    return np.sqrt(offsets[..., 0] ** 2 + offsets[..., 1] ** 2)


def build_outline(positions: Floats, margin_meters: float, convexity: float = 1) -> AreaPolygon:
    """Enclose `positions`. A `convexity` of 1 gives their convex hull, a lower one indents it."""
    scale = get_projection_scale(positions)
    points = shapely.MultiPoint(positions * scale)
    hull = points.convex_hull if convexity == 1 else shapely.concave_hull(points, convexity)
    outline = hull.buffer(margin_meters, quad_segs=2).simplify(margin_meters / 3)
    ring = shapely.get_coordinates(shapely.get_exterior_ring(outline)) / scale
    ring = ring.clip([-180, -90], [180, 90]).round(7)
    return AreaPolygon(type="Polygon", coordinates=[ring.tolist()])
