import csv
import io
import re
from collections import Counter
from collections.abc import Iterator
from itertools import islice

from stoopside.imports.errors import AddressFileError
from stoopside.imports.limits import MAX_LEADING_ROW_COUNT, MAX_ROW_COUNT, check_row_count
from stoopside.imports.tables import Table, build_table, count_leading_rows, score_header

# The comma is last, so that it loses a tie that decimal commas cause.
DELIMITERS = "\t;|,"
SAMPLE_LENGTH = 65_536
QUOTED_CELL = re.compile(r'^ *"([^"]*)" *$')


def read_delimited_text(text: str) -> Table:
    delimiter = max(DELIMITERS, key=lambda delimiter: _score_delimiter(text, delimiter))
    lines = io.StringIO(text, newline="").readlines()
    if len(lines) > MAX_ROW_COUNT:
        # Counting is several times faster than parsing, so an oversized file is refused early.
        leading_row_count = count_leading_rows(_read_grid(lines, delimiter))
        check_row_count(sum(map(any, _read_grid(lines, delimiter))) - leading_row_count)
    table = build_table(_read_grid(lines, delimiter))
    table.estimated_length = len(lines)
    return table


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Prefer the delimiter that reveals a header, then the one with most rows of one width."""
    reader = csv.reader(io.StringIO(text[:SAMPLE_LENGTH], newline=""), delimiter=delimiter)
    rows = list(islice(filter(any, reader), MAX_LEADING_ROW_COUNT))
    width_counts = Counter(len(cells) for cells in rows if len(cells) > 1)
    return score_header(rows), max(width_counts.values(), default=0)


def _read_grid(lines: list[str], delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quotation mark would turn all later rows into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    while (line_index := reader.line_num) < len(lines):
        row_number += 1
        try:
            yield next(reader)
        except csv.Error:
            yield _split_unquoted_line(lines[line_index], delimiter, row_number)


def _split_unquoted_line(line: str, delimiter: str, row_number: int) -> list[str]:
    """Read a line in which some quotation marks are text, as in the cell `"Zum Löwen" Apotheke`."""
    cells = line.rstrip("\r\n").split(delimiter)
    if any(cell.count('"') % 2 for cell in cells):
        raise AddressFileError(
            f'Row {row_number:,} has a quotation mark (") that is misplaced or never closed.'
        )
    return [QUOTED_CELL.sub(r"\1", cell) for cell in cells]
