"""Refuses a file whose columns are wrong as a whole, with a message that names the cause."""

from stoopside.imports.errors import AddressFileError
from stoopside.imports.schemas import ColumnChoice, SkipReason

REQUIRED_FIELDS = ["street", "house_number", "latitude", "longitude"]

# Row numbers by reason.
SkippedRows = dict[SkipReason, list[int]]


def check_mapping(choice: ColumnChoice) -> None:
    mapping = dict(choice.column_mapping)
    chosen_names = {name for names in mapping.values() for name in names}
    if unknown_names := chosen_names - {column.name for column in choice.columns}:
        raise AddressFileError(f"This file has no column named “{min(unknown_names)}”.", choice)
    if missing_fields := [field for field in REQUIRED_FIELDS if not mapping[field]]:
        *labels, last_label = (field.replace("_", " ") for field in missing_fields)
        subject = f"columns for {', '.join(labels)} and" if labels else "column for"
        raise AddressFileError(f"Choose the {subject} {last_label}.", choice)


def check_coordinates(choice: ColumnChoice, usable_row_count: int, skipped: SkippedRows) -> None:
    if len(skipped.get(SkipReason.PROJECTED_COORDINATES, [])) > usable_row_count + len(
        skipped.get(SkipReason.OUTSIDE_AREA, [])
    ):
        raise AddressFileError(
            "The coordinates are projected (meters or feet), not latitude and longitude in "
            "degrees. Choose other columns, or export the file in WGS 84 (EPSG:4326).",
            choice,
        )
    if len(skipped.get(SkipReason.SWAPPED_COORDINATES, [])) > usable_row_count:
        is_one_column = choice.column_mapping.latitude == choice.column_mapping.longitude
        remedy = (
            "Export the file again with them in the other order."
            if is_one_column
            else "Choose each one's column for the other."
        )
        raise AddressFileError(
            f"Latitude and longitude are swapped. {remedy} "
            "If they are right, draw the campaign's area first.",
            choice,
        )
