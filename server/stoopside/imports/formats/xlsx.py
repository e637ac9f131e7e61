import io
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import islice
from zipfile import BadZipFile, ZipFile

from openpyxl import Workbook, load_workbook

from stoopside.body_limit import MEGABYTE
from stoopside.imports.errors import AddressFileError
from stoopside.imports.limits import MAX_LEADING_ROW_COUNT, MAX_UNPACKED_SIZE, check_row_count
from stoopside.imports.tables import (
    Row,
    Table,
    build_table,
    count_leading_rows,
    format_cell,
    score_header,
)

EXCEL_ROW_LIMIT = 1_048_576
# openpyxl has no error type of its own for a damaged file. XML errors are SyntaxErrors.
WORKBOOK_ERRORS = (
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)


def read_workbook(content: bytes) -> Table:
    """Read the sheet with the most known headers, or else the first one that has most rows."""
    with _report_damage():
        archive = ZipFile(io.BytesIO(content))
        _check_size(archive)
        row_count = _count_rows(archive)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    samples = {
        sheet.title: list(
            islice(filter(any, _read_grid(workbook, sheet.title)), MAX_LEADING_ROW_COUNT)
        )
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
    }
    if not samples:
        return build_table([])
    title = max(samples, key=lambda name: (score_header(samples[name]), len(samples[name])))
    check_row_count(row_count - count_leading_rows(_read_grid(workbook, title)))
    table = build_table(_read_grid(workbook, title))
    return Table(
        table.column_names,
        # A sheet's cells cannot shift, so one beyond the header is only a note.
        (Row(row.number, row.cells) for row in table.rows),
        estimated_length=max(1, row_count),
        unread_sheet_names=[name for name, rows in samples.items() if rows and name != title],
    )


def _check_size(archive: ZipFile) -> None:
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_SIZE:
        raise AddressFileError(
            f"This workbook unpacks to more than {MAX_UNPACKED_SIZE // MEGABYTE} MB. "
            "Save a smaller part of it, or save it as CSV."
        )


def _count_rows(archive: ZipFile) -> int:
    """Count the longest sheet's rows. Parsing half a million would take most of a minute."""
    names = [name for name in archive.namelist() if name.startswith("xl/worksheets/")]
    return max((archive.read(name).count(b"</row>") for name in names), default=0)


def _read_grid(workbook: Workbook, title: str) -> Iterator[list[str]]:
    sheet = workbook[title]
    with _report_damage():
        # Some programs record a wrong size, at which openpyxl would stop reading.
        if hasattr(sheet, "reset_dimensions"):
            sheet.reset_dimensions()
        for values in islice(sheet.values, EXCEL_ROW_LIMIT):
            yield [format_cell(value) for value in values]


@contextmanager
def _report_damage() -> Iterator[None]:
    try:
        yield
    except WORKBOOK_ERRORS as error:
        raise AddressFileError(
            "This isn't a readable XLSX workbook. If it is a ZIP archive, unpack it first. "
            "Otherwise save it again as XLSX or CSV."
        ) from error
