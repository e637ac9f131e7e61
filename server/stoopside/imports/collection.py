"""Sorts a file's rows, a chunk at a time, into buildings and skipped rows."""

from collections import defaultdict
from functools import cache
from itertools import compress

import numpy as np

from stoopside.campaigns.area import AreaPolygon
from stoopside.imports.diagnosis import SkippedRows
from stoopside.imports.merging import RowGroups
from stoopside.imports.placement import FileLocation, find_misplaced_rows, locate_file
from stoopside.imports.rows import AddressRow, RowParser
from stoopside.imports.tables import Row
from stoopside.imports.values import SkippedRowError
from stoopside.streets.names import normalize_house_number, normalize_name


class RowCollector:
    def __init__(
        self,
        parser: RowParser,
        area: AreaPolygon | None,
        known_positions: list[tuple[float, float]],
    ) -> None:
        self.groups: RowGroups = defaultdict(list)
        self.skipped: SkippedRows = defaultdict(list)
        # Judged by the first chunk that has positions.
        self.location: FileLocation | None = None
        self._parser = parser
        self._area = area
        self._known_positions = known_positions
        self._get_street_key = cache(normalize_name)
        self._get_number_key = cache(normalize_house_number)

    def add_rows(self, chunk: list[Row]) -> None:
        for row in self._remove_misplaced_rows(self._parse_rows(chunk)):
            key = self._get_street_key(row.street_name), self._get_number_key(row.house_number)
            self.groups[key].append(row)

    def _parse_rows(self, chunk: list[Row]) -> list[AddressRow]:
        rows = []
        for row in chunk:
            try:
                rows.append(self._parser.parse_row(row))
            except SkippedRowError as error:
                self.skipped[error.reason].append(row.number)
        return rows

    def _remove_misplaced_rows(self, rows: list[AddressRow]) -> list[AddressRow]:
        if not rows:
            return []
        positions = np.array([(row.lng, row.lat) for row in rows])
        self.location = self.location or locate_file(positions, self._known_positions)
        masks = find_misplaced_rows(positions, self._area, self.location)
        for reason, mask in masks.items():
            for row in compress(rows, mask):
                self.skipped[reason].append(row.number)
        return list(compress(rows, ~np.any(list(masks.values()), axis=0)))
