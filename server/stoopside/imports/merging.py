"""The counting rule: rows with the same street and house number are one building."""

import math
from collections import Counter
from typing import NamedTuple

from stoopside.imports.addresses import (
    format_house_number,
    format_street_name,
)
from stoopside.imports.rows import AddressRow

# About 300 metres: more than one address spans.
DISTANT_ROW_DEGREES = 0.003

# The rows of each building, by street key and house number key.
RowGroups = dict[tuple[str, str], list[AddressRow]]


class ImportedBuilding(NamedTuple):
    street_key: str
    number_key: str
    street_name: str
    house_number: str
    lng: float
    lat: float
    door_count: int
    # A single row without a door value says nothing about the building's size.
    is_door_count_known: bool


def merge_rows(groups: RowGroups) -> list[ImportedBuilding]:
    """A building takes the position of its first row, and a street its most frequent spelling."""
    spelling_counts = Counter((key, rows[0].street_name) for (key, _), rows in groups.items())
    street_names: dict[str, str] = {}
    for (street_key, spelling), _ in spelling_counts.most_common():
        street_names.setdefault(street_key, format_street_name(spelling))
    return [
        ImportedBuilding(
            street_key=street_key,
            number_key=number_key,
            street_name=street_names[street_key],
            house_number=format_house_number(rows[0].house_number),
            lng=rows[0].lng,
            lat=rows[0].lat,
            door_count=sum(row.door_count or 1 for row in rows),
            is_door_count_known=len(rows) > 1 or rows[0].door_count is not None,
        )
        for (street_key, number_key), rows in groups.items()
    ]


def count_distant_rows(groups: RowGroups) -> int:
    """Count the merged rows that are probably the same address in another town."""
    return sum(
        math.hypot(row.lng - first.lng, row.lat - first.lat) > DISTANT_ROW_DEGREES
        for first, *other_rows in groups.values()
        for row in other_rows
    )
