"""Reads single cells. A value that could be misread raises SkippedRowError."""

import math
import re
import unicodedata

import shapely

from stoopside.buildings.models import MAX_DOOR_COUNT
from stoopside.imports.schemas import SkipReason

MISSING_VALUES = {
    "-",
    "--",
    "–",
    "—",
    "?",
    "n/a",
    "#n/a",
    "na",
    "nan",
    "null",
    "<null>",
    "none",
    "\\n",
}
# Exports put an apostrophe before text that a spreadsheet would run as a formula.
FORMULA_ESCAPE = re.compile(r"^'(?=[-=+@\d])")
SEXAGESIMAL_ANGLE = re.compile(
    r"(?P<prefix>[-NSEW]?) ?(?P<degrees>\d+(?:\.\d+)?) ?[°º]? ?"
    r"(?:(?<!\d)(?P<minutes>\d+(?:\.\d+)?)['’\u2032] ?)?"
    r"(?:(?<!\d)(?P<seconds>\d+(?:\.\d+)?)(?:[\"”\u2033]|'') ?)?(?P<suffix>[-NSEW]?)"
)
# Word processors change the minus sign, and accounting formats replace it with parentheses.
NUMBER_PUNCTUATION = str.maketrans(
    ",\N{FULLWIDTH FULL STOP}\N{MINUS SIGN}\N{EN DASH}\N{FULLWIDTH HYPHEN-MINUS}(", "..----", ")"
)
PAIR_SEPARATOR = re.compile(r" ?; ?|,? ")
WKT_START = re.compile(r"(?:SRID=\d+;)?(?=(?:MULTI)?(?:POINT|POLYGON))", re.IGNORECASE)
# Keyed by the decimal mark. Three digits after the other mark are a group of thousands.
WHOLE_NUMBERS = {
    ".": re.compile(r"\+?([1-9]\d?[, '’]\d{3}|\d{1,9})(?:\.0*|,00?)?"),
    ",": re.compile(r"\+?([1-9]\d?[. '’]\d{3}|\d{1,9})(?:,0*|\.00?)?"),
}


class SkippedRowError(Exception):
    def __init__(self, reason: SkipReason) -> None:
        self.reason = reason


def clean_cell(cell: str) -> str:
    text = " ".join(cell.split())
    if not text.isascii():
        text = unicodedata.normalize("NFC", text).strip("\u200b\ufeff")
    if text.startswith("'"):
        return FORMULA_ESCAPE.sub("", text)
    return "" if text.lower() in MISSING_VALUES else text


def parse_coordinate(text: str) -> float:
    """Read "-73.95", "-73,95", "73.95 W" or degrees, minutes and seconds."""
    if not text:
        raise SkippedRowError(SkipReason.NO_COORDINATES)
    try:
        degrees = float(text.replace(",", "."))
    except ValueError:
        degrees = _parse_angle(text.translate(NUMBER_PUNCTUATION).upper())
    if not math.isfinite(degrees):
        raise SkippedRowError(SkipReason.INVALID_COORDINATES)
    if abs(degrees) > 180:
        raise SkippedRowError(SkipReason.PROJECTED_COORDINATES)
    return degrees


def split_position(text: str, *, is_latitude_first: bool = True) -> tuple[str, str]:
    """Return the latitude and the longitude of a number pair, or of a WKT or GeoJSON geometry."""
    if not text:
        raise SkippedRowError(SkipReason.NO_COORDINATES)
    if wkt_start := WKT_START.match(text):
        return _get_centroid(shapely.from_wkt(text[wkt_start.end() :], on_invalid="ignore"))
    if text.startswith("{"):
        return _get_centroid(shapely.from_geojson(text, on_invalid="ignore"))
    pair = text.strip("()[] ")
    parts = PAIR_SEPARATOR.split(pair) if PAIR_SEPARATOR.search(pair) else pair.split(",")
    # "40,8" is one number with a decimal comma.
    if len(parts) != 2 or parts[1].isdigit():
        raise SkippedRowError(SkipReason.INVALID_COORDINATES)
    return (parts[0], parts[1]) if is_latitude_first else (parts[1], parts[0])


def parse_door_count(text: str, decimal_mark: str) -> int | None:
    if not text:
        return None
    match = WHOLE_NUMBERS[decimal_mark].fullmatch(text)
    if match is None:
        raise SkippedRowError(SkipReason.INVALID_DOORS)
    door_count = int("".join(filter(str.isdigit, match[1])))
    if door_count == 0:
        raise SkippedRowError(SkipReason.ZERO_DOORS)
    if door_count > MAX_DOOR_COUNT:
        raise SkippedRowError(SkipReason.INVALID_DOORS)
    return door_count


def _parse_angle(text: str) -> float:
    match = SEXAGESIMAL_ANGLE.fullmatch(text)
    if match is None:
        raise SkippedRowError(SkipReason.INVALID_COORDINATES)
    minutes = float(match["minutes"] or 0) + float(match["seconds"] or 0) / 60
    degrees = float(match["degrees"]) + minutes / 60
    return -degrees if {match["prefix"], match["suffix"]} & {"-", "S", "W"} else degrees


def _get_centroid(geometry: shapely.Geometry | None) -> tuple[str, str]:
    if geometry is None or shapely.is_empty(geometry):
        raise SkippedRowError(SkipReason.INVALID_COORDINATES)
    centroid = shapely.centroid(geometry)
    return str(centroid.y), str(centroid.x)
