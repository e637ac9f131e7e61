"""Reads a FeatureCollection, an array of features, or one feature per line."""

import json
import re
from collections import Counter
from collections.abc import Iterator
from itertools import islice
from typing import Any

from shapely.errors import ShapelyError
from shapely.geometry import shape

from stoopside.imports.errors import AddressFileError
from stoopside.imports.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT, check_row_count
from stoopside.imports.tables import Row, Table, format_cell

GEOMETRY_COLUMN = "Map shape"
# RFC 8142 starts each feature with the record separator, 0x1E.
DOCUMENT_START = re.compile(r"[^\s\x1e,]")
GEOMETRY_ERRORS = (AttributeError, LookupError, OverflowError, ShapelyError, TypeError, ValueError)


def read_geojson(text: str) -> Table:
    features = list(islice(_read_features(text), MAX_ROW_COUNT + 1))
    check_row_count(len(features))
    name_counts = Counter(name for feature in features for name in _get_properties(feature))
    names = [_format_text(name) for name, _ in name_counts.most_common(MAX_COLUMN_COUNT)]
    rows = (Row(number, _read_cells(feature)) for number, feature in enumerate(features, 1))
    return Table([*names, GEOMETRY_COLUMN], rows, estimated_length=len(features))


def _read_features(text: str) -> Iterator[dict[str, Any]]:
    for document in _read_documents(text):
        features = document.get("features", [document]) if isinstance(document, dict) else document
        if not isinstance(features, list) or not all(map(_is_feature, features)):
            raise AddressFileError("This JSON file isn't GeoJSON. Export it as GeoJSON or CSV.")
        yield from features


def _is_feature(value: object) -> bool:
    return isinstance(value, dict) and ("geometry" in value or "properties" in value)


def _read_documents(text: str) -> Iterator[object]:
    decoder = json.JSONDecoder()
    offset = 0
    while start := DOCUMENT_START.search(text, offset):
        try:
            document, offset = decoder.raw_decode(text, start.start())
        except json.JSONDecodeError as error:
            raise AddressFileError(
                f"This GeoJSON file is damaged or cut off at line {error.lineno:,}."
            ) from error
        except (RecursionError, ValueError) as error:
            raise AddressFileError("This GeoJSON file is damaged.") from error
        yield document


def _get_properties(feature: dict[str, Any]) -> dict[str, Any]:
    properties = feature.get("properties")
    if not isinstance(properties, dict):
        return {}
    # Some OpenStreetMap converters nest the tags.
    if isinstance(tags := properties.get("tags"), dict):
        return {name: value for name, value in properties.items() if name != "tags"} | tags
    return properties


def _read_cells(feature: dict[str, Any]) -> dict[str, str]:
    properties = _get_properties(feature)
    cells = {_format_text(name): _format_text(value) for name, value in properties.items()}
    return cells | {GEOMETRY_COLUMN: _format_position(feature.get("geometry"))}


def _format_text(value: object) -> str:
    # A JSON escape can hold a lone surrogate, which neither a response nor PostgreSQL accepts.
    return format_cell(value).encode(errors="replace").decode()


def _format_position(geometry: dict[str, Any] | None) -> str:
    """Return a point, or the centre of a footprint, as "latitude, longitude"."""
    if not geometry:
        return ""
    try:
        is_point = geometry["type"] == "Point"
        position = geometry["coordinates"] if is_point else shape(geometry).centroid.coords[0]
        return f"{float(position[1]):.7f}, {float(position[0]):.7f}"
    except GEOMETRY_ERRORS:
        return "unreadable"
