import csv
import io
import re
from collections.abc import AsyncIterator, Iterable, Sequence
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from anyio.lowlevel import checkpoint
from fastapi.responses import StreamingResponse
from sqlalchemy import Result

# In many regions Excel splits lines at semicolons, so a cell can also start after one.
FORMULA_START = re.compile(r"(?:^|(?<=[;\n]))(?=[-=+@\t\r])")
ROWS_PER_CHUNK = 500


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def build_csv_response(
    result: Result[*tuple[Any, ...]], file_name: str, time_zone: ZoneInfo
) -> CsvResponse:
    """The column labels of `result` become the header."""
    return CsvResponse(
        _generate_chunks(result, time_zone),
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )


async def _generate_chunks(
    result: Result[*tuple[Any, ...]], time_zone: ZoneInfo
) -> AsyncIterator[str]:
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    yield "\N{BYTE ORDER MARK}" + _format_rows([list(result.keys())], time_zone)
    for rows in result.partitions(ROWS_PER_CHUNK):
        yield _format_rows(rows, time_zone)
        # Other requests run between the chunks.
        await checkpoint()


def _format_rows(rows: Iterable[Sequence[object]], time_zone: ZoneInfo) -> str:
    output = io.StringIO()
    csv.writer(output).writerows([_format_value(value, time_zone) for value in row] for row in rows)
    return output.getvalue()


def _format_value(value: object, time_zone: ZoneInfo) -> object:
    if isinstance(value, datetime):
        return f"{value.astimezone(time_zone):%Y-%m-%d %H:%M}"
    if isinstance(value, str):
        return FORMULA_START.sub("'", value)
    return value
