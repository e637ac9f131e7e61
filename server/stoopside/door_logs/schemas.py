from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    StrictInt,
    computed_field,
)

from stoopside.buildings.schemas import BuildingProgress, DoorCount
from stoopside.door_logs.models import RejectionReason, SyncState
from stoopside.orm import get_current_time
from stoopside.schemas import OMITTED, ApiModel, PatchModel

MAX_BATCH_SIZE = 100
EARLIEST_PLAUSIBLE_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def correct_clock_error(logged_at: datetime) -> datetime:
    """Replace an impossible time with the time of receipt: a wrong clock must not cost a log."""
    now = get_current_time()
    is_plausible = logged_at.tzinfo is not None and EARLIEST_PLAUSIBLE_TIME <= logged_at <= now
    return logged_at if is_plausible else now


def replace_non_integer(count: object) -> int:
    """A negative count rejects one log, where a validation error would fail its whole batch."""
    return count if type(count) is int else -1


SubmittedCount = Annotated[int, BeforeValidator(replace_non_integer)]


class DoorLogCreate(ApiModel):
    """The counts have no bounds here, because an invalid log is rejected without its batch."""

    id: UUID
    building_id: UUID
    knocked: SubmittedCount
    answered: SubmittedCount = 0
    not_home: SubmittedCount = 0
    refused: SubmittedCount = 0
    logged_at: Annotated[datetime, AfterValidator(correct_clock_error)]


class DoorLogBatch(ApiModel):
    logs: Annotated[list[DoorLogCreate], Field(min_length=1, max_length=MAX_BATCH_SIZE)]


class DoorLogUpdate(PatchModel):
    knocked: StrictInt = OMITTED
    answered: StrictInt = OMITTED
    not_home: StrictInt = OMITTED
    refused: StrictInt = OMITTED


class Resubmission(ApiModel):
    """`doorCount` raises the building's door count in the same transaction."""

    door_count: DoorCount | None = None


class DoorLogResult(ApiModel):
    id: UUID
    rejection_reason: RejectionReason | None

    @computed_field
    def sync_state(self) -> SyncState:
        return SyncState.SYNCED if self.rejection_reason is None else SyncState.REJECTED


class DoorLogBatchResult(ApiModel):
    results: list[DoorLogResult]
    buildings: list[BuildingProgress]


class DoorLogRead(DoorLogResult):
    building_id: UUID
    user_id: UUID | None
    author_name: str | None
    knocked: int
    answered: int
    not_home: int
    refused: int
    logged_at: datetime
    corrected_by_id: UUID | None
    corrected_by_name: str | None
    campaign_id: UUID
    address: str
    building_door_count: int
    building_doors_knocked: int


class ResubmissionSummary(ApiModel):
    accepted_count: int
    rejected_count: int
