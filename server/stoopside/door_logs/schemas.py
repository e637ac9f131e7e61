from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, StrictInt, computed_field

from stoopside.buildings.schemas import BuildingProgress, DoorCount
from stoopside.door_logs.models import RejectionReason, SyncState
from stoopside.orm import get_current_time
from stoopside.schemas import OMITTED, ApiModel, PatchModel

MAX_BATCH_SIZE = 100
EARLIEST_PLAUSIBLE_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def correct_clock_error(logged_at: datetime) -> datetime:
    """Replace an impossible time with the time of receipt: a wrong clock must not cost a log."""
    now = get_current_time()
    return logged_at if EARLIEST_PLAUSIBLE_TIME <= logged_at <= now else now


class DoorLogCreate(ApiModel):
    """The counts have no bounds here, because an invalid log is rejected without its batch."""

    id: UUID
    building_id: UUID
    knocked: StrictInt
    answered: StrictInt = 0
    not_home: StrictInt = 0
    refused: StrictInt = 0
    logged_at: Annotated[AwareDatetime, AfterValidator(correct_clock_error)]


class DoorLogBatch(ApiModel):
    logs: Annotated[list[DoorLogCreate], Field(min_length=1, max_length=MAX_BATCH_SIZE)]


class DoorLogUpdate(PatchModel):
    knocked: StrictInt = OMITTED
    answered: StrictInt = OMITTED
    not_home: StrictInt = OMITTED
    refused: StrictInt = OMITTED


class Resubmission(ApiModel):
    """`doorCount` replaces the building's door count in the same transaction."""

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
