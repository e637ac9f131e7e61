"""Harlem's street grid, as an affine map from (street number, avenue index) to coordinates."""

from dataclasses import dataclass
from typing import Any, NamedTuple


class Point(NamedTuple):
    lat: float
    lng: float


# Avenue indexes increase westward.
AVENUE_NAMES = ["Malcolm X Blvd", "Powell Blvd", "Douglass Blvd"]
CORNER_112_MALCOLM_X = Point(40.79948, -73.95155)
CORNER_112_DOUGLASS = Point(40.80186, -73.95724)
CORNER_124_MALCOLM_X = Point(40.80710, -73.94598)


@dataclass(frozen=True)
class BaseMap:
    """What the preview draws in place of map tiles."""

    streets: list[list[Point]]
    avenues: list[list[Point]]
    parks: list[list[Point]]


def locate_point(street_number: float, avenue_index: float) -> Point:
    north, west = (street_number - 112) / 12, avenue_index / 2
    lat, lng = (
        round(origin + north * (north_end - origin) + west * (west_end - origin), 6)
        for origin, north_end, west_end in zip(
            CORNER_112_MALCOLM_X, CORNER_124_MALCOLM_X, CORNER_112_DOUGLASS, strict=True
        )
    )
    return Point(lat, lng)


def build_rectangle(south: float, north: float, east: float, west: float) -> list[Point]:
    corners = [(south, east), (north, east), (north, west), (south, west), (south, east)]
    return [locate_point(*corner) for corner in corners]


def build_area_polygon(street_numbers: range) -> dict[str, Any]:
    corners = build_rectangle(street_numbers[0] - 0.5, street_numbers[-1] + 0.5, -0.03, 2.03)
    return {"type": "Polygon", "coordinates": [[[point.lng, point.lat] for point in corners]]}


def build_base_map() -> BaseMap:
    avenue_indexes = [-3.9, -3.35, -2.8, -2.25, -1.7, -1.15, 0, 1, 2, 2.5, 3, 4.1, 5.1, 6]
    return BaseMap(
        streets=[[locate_point(number, -5), locate_point(number, 7)] for number in range(96, 141)],
        avenues=[[locate_point(96, index), locate_point(140, index)] for index in avenue_indexes],
        parks=[
            build_rectangle(96, 109.85, -1.1, 1.95),  # Central Park
            build_rectangle(120.15, 123.85, -1.65, -0.6),  # Marcus Garvey Park
            build_rectangle(110.15, 122.85, 3.05, 3.55),  # Morningside Park
        ],
    )
