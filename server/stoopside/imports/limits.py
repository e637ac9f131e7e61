from stoopside.body_limit import MEGABYTE
from stoopside.buildings.models import MAX_BUILDINGS_PER_CAMPAIGN
from stoopside.imports.errors import AddressFileError

MAX_FILE_SIZE = 50 * MEGABYTE
MAX_UNPACKED_SIZE = 250 * MEGABYTE
MAX_ROW_COUNT = 500_000
MAX_COLUMN_COUNT = 2000
# The header and the titles above it.
MAX_LEADING_ROW_COUNT = 50


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise AddressFileError(
            f"This file has more than {MAX_ROW_COUNT:,} rows. Save a smaller part of it."
        )


def check_building_count(building_count: int) -> None:
    if building_count > MAX_BUILDINGS_PER_CAMPAIGN:
        raise AddressFileError(
            f"This file has more than {MAX_BUILDINGS_PER_CAMPAIGN:,} buildings, the most that a "
            "campaign can have. Draw a smaller area for the campaign first: rows outside it are "
            "skipped."
        )
