"""From a file's bytes to its buildings. It uses no database, and runs in a worker process."""

from dataclasses import dataclass, field
from itertools import islice

import numpy as np

from stoopside.buildings.models import MAX_DOOR_COUNT
from stoopside.campaigns.area import AreaPolygon
from stoopside.geometry import build_outline
from stoopside.imports.collection import RowCollector
from stoopside.imports.columns import choose_columns, sample_columns
from stoopside.imports.diagnosis import SkippedRows, check_coordinates, check_mapping
from stoopside.imports.errors import AddressFileError
from stoopside.imports.formats.detection import read_table
from stoopside.imports.limits import check_building_count, check_row_count
from stoopside.imports.merging import ImportedBuilding, count_distant_rows, merge_rows
from stoopside.imports.rows import RowParser
from stoopside.imports.schemas import ColumnChoice, ColumnMapping, FileReport, SkipCount, SkippedRow
from stoopside.imports.tables import Table
from stoopside.progress import ReportProgress, ignore_progress

CHUNK_ROW_COUNT = 10_000
AREA_MARGIN_METERS = 40
MAX_LISTED_ROWS_PER_REASON = 1000


@dataclass(frozen=True)
class ParseRequest:
    content: bytes
    mapping: ColumnMapping | None = None
    area: AreaPolygon | None = None
    # A position in each campaign that has an area.
    known_positions: list[tuple[float, float]] = field(default_factory=list)


@dataclass(frozen=True)
class ParsedFile:
    buildings: list[ImportedBuilding]
    report: FileReport


def parse_address_file(
    request: ParseRequest, report_progress: ReportProgress = ignore_progress
) -> ParsedFile:
    """Raises AddressFileError."""
    table = read_table(request.content)
    samples = sample_columns(table)
    if not any(samples.values()):
        raise AddressFileError("This file has no addresses in it.")
    choice = choose_columns(samples, request.mapping)
    check_mapping(choice)
    parser = RowParser(choice.column_mapping, samples)
    collector = RowCollector(parser, request.area, request.known_positions)
    _collect_rows(table, collector, report_progress)
    groups, skipped, location = collector.groups, collector.skipped, collector.location
    rows = [row for group in groups.values() for row in group]
    check_coordinates(choice, len(rows), skipped)
    buildings = merge_rows(groups)
    _check_door_counts(buildings, choice)

    positions = [(building.lng, building.lat) for building in buildings]
    area = request.area
    if area is None and buildings:
        area = build_outline(np.array(positions), AREA_MARGIN_METERS)
    skipped_row_count = sum(map(len, skipped.values()))
    accented_names = (b.street_name for b in buildings if not b.street_name.isascii())
    town_name = location.unconfirmed_town_name if location and request.area is None else None
    report = FileReport(
        **dict(choice),
        row_count=len(rows) + skipped_row_count,
        building_count=len(buildings),
        street_count=len({building.street_key for building in buildings}),
        door_count=sum(building.door_count for building in buildings),
        merged_row_count=len(rows) - len(buildings),
        distant_merged_row_count=count_distant_rows(groups),
        assumed_door_count=sum(row.door_count is None for row in rows),
        skipped_row_count=skipped_row_count,
        skip_counts=[
            SkipCount(reason=reason, row_count=len(skipped[reason])) for reason in skipped
        ],
        skipped_rows=_list_skipped_rows(skipped),
        unread_sheet_names=table.unread_sheet_names,
        guessed_spelling=next(accented_names, None) if table.is_encoding_guessed else None,
        unconfirmed_town_name=town_name,
        area_polygon=area,
        positions=positions,
    )
    return ParsedFile(buildings, report)


def _collect_rows(table: Table, collector: RowCollector, report_progress: ReportProgress) -> None:
    """Check the limits after each chunk, so that an oversized file is refused before its end."""
    row_count = 0
    while chunk := list(islice(table.rows, CHUNK_ROW_COUNT)):
        row_count += len(chunk)
        check_row_count(row_count)
        collector.add_rows(chunk)
        check_building_count(len(collector.groups))
        report_progress(min(1, chunk[-1].number / table.estimated_length))


def _check_door_counts(buildings: list[ImportedBuilding], choice: ColumnChoice) -> None:
    for building in buildings:
        if building.door_count > MAX_DOOR_COUNT:
            raise AddressFileError(
                f"The rows for {building.house_number} {building.street_name} add up to more "
                f"than {MAX_DOOR_COUNT:,} doors. Check the column for doors.",
                choice,
            )


def _list_skipped_rows(skipped: SkippedRows) -> list[SkippedRow]:
    rows = (
        SkippedRow(row_number=row_number, reason=reason)
        for reason, row_numbers in skipped.items()
        for row_number in row_numbers[:MAX_LISTED_ROWS_PER_REASON]
    )
    return sorted(rows, key=lambda row: row.row_number)
