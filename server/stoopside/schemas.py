"""The base model and the constrained types that all request and response schemas use."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1970
MAX_YEAR = 2200
MIN_INSTANT = datetime(MIN_YEAR, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime.max.replace(year=MAX_YEAR, tzinfo=UTC)
MAX_COUNT = 100_000_000

# The default of a PATCH field: the field may be absent, and is null only if its type allows it.
OMITTED: Any = None


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


class PatchModel(ApiModel):
    def apply_to(self, record: object) -> None:
        """Copy the fields that the request included onto `record`."""
        for name, value in self.model_dump(include=self.model_fields_set).items():
            setattr(record, name, value)


def limit_text(min_length: int, max_length: int) -> StringConstraints:
    """Trim a string, bound its length in code points and refuse NUL, as PostgreSQL does."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def normalize_instant(value: datetime) -> datetime:
    # The range is in UTC, because responses and cursors validate the stored value again.
    if not MIN_INSTANT <= value <= MAX_INSTANT:
        raise ValueError(f"Choose a year from {MIN_YEAR} to {MAX_YEAR}.")
    return value.astimezone(UTC)


def normalize_email(email: str) -> str:
    # In a mail header, "=?" starts an encoded word, which could decode to another address.
    if "=?" in email:
        raise ValueError("Enter a valid email address.")
    return email.lower()


Title = Annotated[str, limit_text(1, 120)]
LongText = Annotated[str, limit_text(1, 20_000)]
SearchText = Annotated[str, limit_text(0, 120)]
Email = Annotated[EmailStr, AfterValidator(normalize_email)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
PositiveCount = Annotated[int, Field(ge=1, le=MAX_COUNT, strict=True)]
Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
CalendarDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
