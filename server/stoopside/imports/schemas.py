from enum import StrEnum
from typing import Annotated

from pydantic import BeforeValidator, ConfigDict, Field, Json

from stoopside.campaigns.area import AreaPolygon
from stoopside.errors import ErrorBody
from stoopside.schemas import ApiModel

ColumnNames = Annotated[
    list[str], BeforeValidator(lambda value: [value] if isinstance(value, str) else value or [])
]


class ColumnMapping(ApiModel):
    """The column names of each value. The cells of several columns are joined in order.

    A column that holds a whole address is named for both `street` and `houseNumber`, and one
    that holds a whole position for both `latitude` and `longitude`.
    """

    model_config = ConfigDict(extra="forbid", json_schema_serialization_defaults_required=True)

    street: ColumnNames = Field(default=[], max_length=8)
    house_number: ColumnNames = Field(default=[], max_length=1)
    suffix: ColumnNames = Field(default=[], max_length=8)
    latitude: ColumnNames = Field(default=[], max_length=1)
    longitude: ColumnNames = Field(default=[], max_length=1)
    doors: ColumnNames = Field(default=[], max_length=1)


class ImportOptions(ApiModel):
    """The form fields beside `file`. A value that `columnMapping` omits is recognized."""

    dry_run: bool = False
    column_mapping: Json[ColumnMapping] | None = None


class FileColumn(ApiModel):
    name: str
    examples: list[str]


class ColumnChoice(ApiModel):
    columns: list[FileColumn]
    column_mapping: ColumnMapping


class ColumnsErrorBody(ErrorBody, ColumnChoice):
    """A refusal with the code `unusable_columns`, which another `columnMapping` may resolve."""


class SkipReason(StrEnum):
    NO_STREET = "no_street"
    NO_HOUSE_NUMBER = "no_house_number"
    INVALID_ADDRESS = "invalid_address"
    DATE_AS_HOUSE_NUMBER = "date_as_house_number"
    NO_COORDINATES = "no_coordinates"
    INVALID_COORDINATES = "invalid_coordinates"
    PROJECTED_COORDINATES = "projected_coordinates"
    SWAPPED_COORDINATES = "swapped_coordinates"
    DISTANT_COORDINATES = "distant_coordinates"
    OUTSIDE_AREA = "outside_area"
    ZERO_DOORS = "zero_doors"
    INVALID_DOORS = "invalid_doors"
    EXTRA_CELLS = "extra_cells"


class SkippedRow(ApiModel):
    row_number: int
    reason: SkipReason


class SkipCount(ApiModel):
    reason: SkipReason
    row_count: int


class FileReport(ColumnChoice):
    """`rowCount` equals `buildingCount` + `mergedRowCount` + `skippedRowCount`."""

    row_count: int
    building_count: int
    street_count: int
    door_count: int
    merged_row_count: int
    distant_merged_row_count: int = Field(
        description="Merged rows that lie far from the first row with their address."
    )
    assumed_door_count: int = Field(description="Rows without a door value, counted as one door.")
    skipped_row_count: int
    skip_counts: list[SkipCount]
    skipped_rows: list[SkippedRow] = Field(description="The first 1,000 rows of each reason.")
    unread_sheet_names: list[str]
    guessed_spelling: str | None = Field(
        description="A street name with accents to check, if the file is not in a Unicode encoding."
    )
    unconfirmed_town_name: str | None = Field(
        description="The nearest town, if the coordinates would also be plausible when swapped."
    )
    area_polygon: AreaPolygon | None
    positions: list[tuple[float, float]] = Field(description="[longitude, latitude] per building.")


class ImportResult(FileReport):
    """The inherited counts describe the file, and these its effect on the campaign."""

    new_building_count: int
    updated_building_count: int
