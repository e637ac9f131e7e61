"""Chooses the columns of a table by their headers, checked against their first values."""

import re
from collections.abc import Callable
from itertools import chain, islice

from stoopside.imports import headers
from stoopside.imports.addresses import count_full_addresses
from stoopside.imports.formats.geojson import GEOMETRY_COLUMN
from stoopside.imports.schemas import ColumnChoice, ColumnMapping, FileColumn
from stoopside.imports.tables import Table
from stoopside.imports.values import SkippedRowError, clean_cell, parse_coordinate, split_position

SAMPLE_ROW_COUNT = 500
EXAMPLE_COUNT = 3
MAX_EXAMPLE_LENGTH = 40
STREET_TYPES = {
    "st",
    "street",
    "ave",
    "av",
    "avenue",
    "rd",
    "road",
    "dr",
    "blvd",
    "ln",
    "ct",
    "pl",
    "way",
}

# The non-empty values in each column's first rows, by column name.
Samples = dict[str, list[str]]


def sample_columns(table: Table) -> Samples:
    """Read the first rows of `table` without consuming them."""
    rows = list(islice(table.rows, SAMPLE_ROW_COUNT))
    table.rows = chain(rows, table.rows)
    return {
        name: [value for row in rows if (value := clean_cell(row.cells.get(name, "")))]
        for name in table.column_names
    }


def choose_columns(samples: Samples, requested: ColumnMapping | None) -> ColumnChoice:
    street, house_number, suffix = _find_address_columns(samples)
    latitude, longitude = _find_position_columns(samples)
    mapping = ColumnMapping(
        street=street,
        house_number=house_number,
        suffix=suffix,
        latitude=latitude,
        longitude=longitude,
        doors=_match_headers(samples, headers.DOORS)[:1],
    )
    if requested is not None:
        mapping = mapping.model_copy(update=requested.model_dump(exclude_unset=True))
    columns = [FileColumn(name=name, examples=_list_examples(samples[name])) for name in samples]
    return ColumnChoice(columns=columns, column_mapping=mapping)


def _list_examples(values: list[str]) -> list[str]:
    return [value[:MAX_EXAMPLE_LENGTH] for value in islice(dict.fromkeys(values), EXAMPLE_COUNT)]


def _match_headers(samples: Samples, known_headers: list[str]) -> list[str]:
    names = [name for name in samples if headers.normalize_header(name) in known_headers]
    return sorted(names, key=lambda name: known_headers.index(headers.normalize_header(name)))


def _find_columns(samples: Samples, *header_lists: list[str]) -> list[str]:
    """Return the preferred column of each list. One that has values precedes an empty one."""
    matches = (_match_headers(samples, known_headers) for known_headers in header_lists)
    return [min(names, key=lambda name: not samples[name]) for names in matches if names]


def _find_address_columns(samples: Samples) -> tuple[list[str], list[str], list[str]]:
    """Return the columns of the street, the house number and the suffix."""
    street = _find_columns(samples, headers.STREET)
    house_number = _find_columns(samples, headers.HOUSE_NUMBER)
    if not (street and house_number):
        for name in _match_headers(samples, headers.ADDRESS) + street:
            if _has_full_addresses(samples[name]):
                return [name], [name], []
        street = street or _find_columns(samples, headers.ADDRESS)
    suffix = _find_columns(samples, *headers.SUFFIX_PARTS)
    # Some American registers call the "St" of "Main St" the suffix, or just the type.
    type_candidates = suffix + _match_headers(samples, ["type"])
    street_type = [name for name in type_candidates if _has_street_types(samples[name])]
    if street and headers.normalize_header(street[0]) not in headers.FULL_STREET:
        before = _find_columns(samples, *headers.STREET_PARTS_BEFORE)
        after = street_type + _find_columns(samples, *headers.STREET_PARTS_AFTER)
        street = [
            name
            for name in before + street + after
            if name in street or not _is_repeated_in(samples[name], samples[street[0]])
        ]
    return street, house_number, [name for name in suffix if name not in street_type]


def _has_full_addresses(values: list[str]) -> bool:
    counts = (count_full_addresses(values, is_number_first=order) for order in (True, False))
    return max(counts) > len(values) / 2


def _has_street_types(values: list[str]) -> bool:
    return sum(value.lower() in STREET_TYPES for value in values) > len(values) / 2


def _is_repeated_in(parts: list[str], street_names: list[str]) -> bool:
    """Whether the street names already contain the values of a column such as the street type."""
    distinct_parts = {part.lower() for part in parts}
    match_count = sum(1 for name in street_names if distinct_parts & set(name.lower().split()))
    return match_count > len(parts) * 0.9


def _find_position_columns(samples: Samples) -> tuple[list[str], list[str]]:
    """Prefer columns in degrees. Others are still returned, so that the refusal can name them."""
    if samples.get(GEOMETRY_COLUMN):
        return [GEOMETRY_COLUMN], [GEOMETRY_COLUMN]
    latitude = _find_coordinate_column(samples, headers.LATITUDE_PATTERNS)
    longitude = _find_coordinate_column(samples, headers.LONGITUDE_PATTERNS)
    if not (latitude and longitude and _can_parse(samples[latitude[0]], parse_coordinate)):
        for name in _match_headers(samples, headers.POSITION):
            if _can_parse(samples[name], split_position):
                return [name], [name]
    return latitude, longitude


def _find_coordinate_column(samples: Samples, patterns: list[re.Pattern[str]]) -> list[str]:
    names = [
        name
        for pattern in patterns
        for name in samples
        if pattern.search(headers.normalize_header(name))
    ]
    return sorted(names, key=lambda name: not _can_parse(samples[name], parse_coordinate))[:1]


def _can_parse(values: list[str], parse_value: Callable[[str], object]) -> bool:
    """Whether `parse_value` accepts most of `values`."""
    failure_count = 0
    for value in values:
        try:
            parse_value(value)
        except SkippedRowError:
            failure_count += 1
    return failure_count < len(values) / 2
