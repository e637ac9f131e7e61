"""From a file's bytes to its buildings. It uses no database, and runs in a worker process."""

from collections import defaultdict
from dataclasses import dataclass, field
from itertools import compress

import numpy as np

from stoopside.buildings.models import MAX_BUILDINGS_PER_CAMPAIGN, MAX_DOOR_COUNT
from stoopside.campaigns.area import AreaPolygon
from stoopside.geometry import build_outline
from stoopside.imports.columns import choose_columns, sample_columns
from stoopside.imports.diagnosis import SkippedRows, check_coordinates, check_mapping
from stoopside.imports.errors import AddressFileError
from stoopside.imports.formats.detection import read_table
from stoopside.imports.limits import check_row_count
from stoopside.imports.merging import (
    ImportedBuilding,
    RowGroups,
    count_distant_rows,
    group_rows,
    merge_rows,
)
from stoopside.imports.placement import find_misplaced_rows
from stoopside.imports.rows import AddressRow, RowParser
from stoopside.imports.schemas import ColumnChoice, ColumnMapping, FileReport, SkipCount, SkippedRow
from stoopside.imports.tables import Table
from stoopside.imports.values import SkippedRowError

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


def parse_address_file(request: ParseRequest) -> ParsedFile:
    """Raises AddressFileError."""
    table = read_table(request.content)
    samples = sample_columns(table)
    if not any(samples.values()):
        raise AddressFileError("This file has no addresses in it.")
    choice = choose_columns(samples, request.mapping)
    check_mapping(choice)
    rows, skipped = _parse_rows(table, RowParser(choice.column_mapping, samples))
    rows, misplaced = _remove_misplaced_rows(rows, request)
    skipped |= misplaced
    check_coordinates(choice, len(rows), skipped)
    groups = group_rows(rows)
    buildings = _merge_within_limits(groups, choice)

    positions = [(building.lng, building.lat) for building in buildings]
    area = request.area
    if area is None and buildings:
        area = build_outline(np.array(positions), AREA_MARGIN_METERS)
    skipped_row_count = sum(map(len, skipped.values()))
    accented_names = (b.street_name for b in buildings if not b.street_name.isascii())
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
        area_polygon=area,
        positions=positions,
    )
    return ParsedFile(buildings, report)


def _parse_rows(table: Table, parser: RowParser) -> tuple[list[AddressRow], SkippedRows]:
    rows = []
    skipped = defaultdict(list)
    for row_count, row in enumerate(table.rows, 1):
        check_row_count(row_count)
        try:
            rows.append(parser.parse_row(row))
        except SkippedRowError as error:
            skipped[error.reason].append(row.number)
    return rows, dict(skipped)


def _remove_misplaced_rows(
    rows: list[AddressRow], request: ParseRequest
) -> tuple[list[AddressRow], SkippedRows]:
    if not rows:
        return [], {}
    positions = np.array([(row.lng, row.lat) for row in rows])
    masks = find_misplaced_rows(positions, request.area, request.known_positions)
    skipped = {
        reason: [row.number for row in compress(rows, mask)]
        for reason, mask in masks.items()
        if mask.any()
    }
    return list(compress(rows, ~np.any(list(masks.values()), axis=0))), skipped


def _merge_within_limits(groups: RowGroups, choice: ColumnChoice) -> list[ImportedBuilding]:
    if len(groups) > MAX_BUILDINGS_PER_CAMPAIGN:
        raise AddressFileError(
            f"This file has {len(groups):,} buildings, and a campaign can have up to "
            f"{MAX_BUILDINGS_PER_CAMPAIGN:,}. Draw a smaller area for the campaign first: "
            "rows outside it are skipped."
        )
    buildings = merge_rows(groups)
    for building in buildings:
        if building.door_count > MAX_DOOR_COUNT:
            raise AddressFileError(
                f"The rows for {building.house_number} {building.street_name} add up to more "
                f"than {MAX_DOOR_COUNT:,} doors. Check the column for doors.",
                choice,
            )
    return buildings


def _list_skipped_rows(skipped: SkippedRows) -> list[SkippedRow]:
    rows = (
        SkippedRow(row_number=row_number, reason=reason)
        for reason, row_numbers in skipped.items()
        for row_number in row_numbers[:MAX_LISTED_ROWS_PER_REASON]
    )
    return sorted(rows, key=lambda row: row.row_number)
