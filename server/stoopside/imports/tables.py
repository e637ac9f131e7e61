"""The form that every file format is read into, and the search for a grid's header row."""

import re
from collections import Counter
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass, field
from itertools import chain, islice
from typing import NamedTuple

from stoopside.imports.errors import AddressFileError
from stoopside.imports.headers import count_known_headers
from stoopside.imports.limits import MAX_COLUMN_COUNT, MAX_LEADING_ROW_COUNT

NUMERIC_CELL = re.compile(r"[-+]?\d[-\d., ]*")


class Row(NamedTuple):
    # As a spreadsheet shows it: titles, the header and empty rows count.
    number: int
    cells: Mapping[str, str]
    has_extra_cells: bool = False


@dataclass
class Table:
    column_names: list[str]
    rows: Iterator[Row]
    # About the number of the last row. It serves only to report progress.
    estimated_length: int = 1
    unread_sheet_names: list[str] = field(default_factory=list)
    is_encoding_guessed: bool = False


def format_cell(value: object) -> str:
    """Convert a typed XLSX or JSON value to the text that a CSV file would hold."""
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value)


def score_header(grid: Iterable[list[str]]) -> int:
    """Count the known headers in the best row. A single one may be a title, and scores zero."""
    score = max(map(count_known_headers, grid), default=0)
    return score if score > 1 else 0


def build_table(grid: Iterable[list[str]]) -> Table:
    lines = ((number, cells) for number, cells in enumerate(grid, 1) if any(map(str.strip, cells)))
    first_lines = list(islice(lines, MAX_LEADING_ROW_COUNT))
    first_rows = [cells for _, cells in first_lines]
    header, data_index = _find_header(first_rows)
    column_count = len(header) or max(map(len, first_rows), default=0)
    if column_count > MAX_COLUMN_COUNT:
        raise AddressFileError(f"This file has more than {MAX_COLUMN_COUNT:,} columns.")
    names = _name_columns(header or [""] * column_count)
    rows = (
        Row(
            number, dict(zip(names, cells, strict=False)), any(map(str.strip, cells[column_count:]))
        )
        for number, cells in chain(first_lines[data_index:], lines)
    )
    return Table(names, rows)


def count_leading_rows(grid: Iterable[list[str]]) -> int:
    """Count the rows above the first data row."""
    return next((row.number - 1 for row in build_table(grid).rows), 0)


def _find_header(rows: list[list[str]]) -> tuple[list[str], int]:
    """Return the header, which is empty if there is none, and the index of the first data row."""
    if best_score := score_header(rows):
        header_index = [count_known_headers(cells) for cells in rows].index(best_score)
        return rows[header_index], header_index + 1
    for index, cells in enumerate(rows):
        if _count_values(cells) > 1 and any(NUMERIC_CELL.fullmatch(cell) for cell in cells):
            has_header = index > 0 and _count_values(rows[index - 1]) >= _count_values(cells)
            return rows[index - 1] if has_header else [], index
    return [], 0


def _count_values(cells: list[str]) -> int:
    return sum(1 for cell in cells if cell.strip())


def _name_columns(header: list[str]) -> list[str]:
    names = []
    name_counts: Counter[str] = Counter()
    for column_number, cell in enumerate(header, 1):
        name = " ".join(cell.split()) or f"Column {column_number}"
        name_counts[name] += 1
        names.append(name if name_counts[name] == 1 else f"{name} (column {column_number})")
    return names
