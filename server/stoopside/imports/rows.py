"""Turns a table's rows into addresses."""

import re
from typing import NamedTuple

from stoopside.imports.addresses import count_full_addresses, split_address
from stoopside.imports.columns import Samples
from stoopside.imports.schemas import ColumnMapping, SkipReason
from stoopside.imports.tables import Row
from stoopside.imports.values import (
    SkippedRowError,
    clean_cell,
    parse_coordinate,
    parse_door_count,
    split_position,
)

MAX_STREET_LENGTH = 120
MAX_HOUSE_NUMBER_LENGTH = 79
# Spanish registers write "sin número", and French ones 99999, for a place without a number.
MISSING_HOUSE_NUMBERS = {"", "s/n", "sn", "99999"}
# Spreadsheets turn a house number such as 1-3 into a date.
DATE = re.compile(
    r"\d{4}-\d\d-\d\d( .*)?|\d\d?[./]\d\d?[./]\d{4}"
    r"|(\d\d?-)?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(-\d+)?",
    re.IGNORECASE,
)
# As in "0012" and "12.0".
ZERO_PADDING = re.compile(r"^0+(?=\d)|(?<=\d)[.,](0{1,2}|0{4,})$")
# A spreadsheet's number format turns 2003 into "2,003". "2.000" can also mean 2, so it stays.
GROUPED_NUMBER = re.compile(r"^([1-9]\d?)(?:[, '’]|\.(?!000))(\d{3})$")
UNREADABLE_TEXT = re.compile(r"[\x00-\x1f\ufffd]|#(REF!|VALUE!|NAME\?|DIV/0!)")


class AddressRow(NamedTuple):
    number: int
    street_name: str
    house_number: str
    lng: float
    lat: float
    door_count: int | None


class RowParser:
    def __init__(self, mapping: ColumnMapping, samples: Samples) -> None:
        self._mapping = mapping
        # Decided once per file, because "12 Highway 61" can be read in both orders.
        addresses = samples[mapping.house_number[0]]
        number_first_count = count_full_addresses(addresses, is_number_first=True)
        number_last_count = count_full_addresses(addresses, is_number_first=False)
        self._is_number_first = number_first_count >= number_last_count
        self._is_latitude_first = not mapping.latitude[0].lower().startswith(("lon", "lng"))

    def parse_row(self, row: Row) -> AddressRow:
        """Raises SkippedRowError."""
        if row.has_extra_cells:
            raise SkippedRowError(SkipReason.EXTRA_CELLS)
        street_name, house_number = self._read_address(row)
        latitude, longitude = self._read_position(row)
        lat, lng = parse_coordinate(latitude), parse_coordinate(longitude)
        # Geocoders write 0, 0 for an address that they did not find.
        if lat == lng == 0:
            raise SkippedRowError(SkipReason.NO_COORDINATES)
        decimal_mark = "," if "," in latitude else "."
        door_count = parse_door_count(_join_cells(row, self._mapping.doors), decimal_mark)
        return AddressRow(row.number, street_name, house_number, lng, lat, door_count)

    def _read_address(self, row: Row) -> tuple[str, str]:
        street = _join_cells(row, self._mapping.street)
        if not street:
            raise SkippedRowError(SkipReason.NO_STREET)
        if self._mapping.street == self._mapping.house_number:
            street, number = split_address(street, is_number_first=self._is_number_first)
        else:
            number = ZERO_PADDING.sub("", _join_cells(row, self._mapping.house_number))
            number = GROUPED_NUMBER.sub(r"\1\2", number)
        if number.lower() in MISSING_HOUSE_NUMBERS:
            raise SkippedRowError(SkipReason.NO_HOUSE_NUMBER)
        if DATE.fullmatch(number):
            raise SkippedRowError(SkipReason.DATE_AS_HOUSE_NUMBER)
        for suffix in _join_cells(row, self._mapping.suffix).split():
            number += f"-{suffix}" if suffix.isdigit() else f" {suffix}"
        is_too_long = len(street) > MAX_STREET_LENGTH or len(number) > MAX_HOUSE_NUMBER_LENGTH
        if is_too_long or UNREADABLE_TEXT.search(street + number):
            raise SkippedRowError(SkipReason.INVALID_ADDRESS)
        return street, number

    def _read_position(self, row: Row) -> tuple[str, str]:
        latitude = _join_cells(row, self._mapping.latitude)
        if self._mapping.latitude == self._mapping.longitude:
            return split_position(latitude, is_latitude_first=self._is_latitude_first)
        return latitude, _join_cells(row, self._mapping.longitude)


def _join_cells(row: Row, column_names: list[str]) -> str:
    values = [clean_cell(row.cells.get(name, "")) for name in column_names]
    return " ".join(filter(None, values))
