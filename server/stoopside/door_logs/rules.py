"""The rules that accept or reject a door log."""

from stoopside.buildings.totals import LockedBuilding
from stoopside.campaigns.models import CampaignStatus
from stoopside.door_logs.models import DoorLog, RejectionReason
from stoopside.door_logs.schemas import DoorLogCreate
from stoopside.schemas import MAX_COUNT

# A lead can resolve these rejections, so their logs are stored.
STORED_REASONS = {RejectionReason.EXCEEDS_DOOR_COUNT, RejectionReason.CAMPAIGN_CLOSED}


def has_valid_counts(log: DoorLog | DoorLogCreate) -> bool:
    outcomes = (log.answered, log.not_home, log.refused)
    return 1 <= log.knocked <= MAX_COUNT and min(outcomes) >= 0 and sum(outcomes) <= log.knocked


def exceeds_door_count(building: LockedBuilding, added_doors: int) -> bool:
    return building.doors_knocked + added_doors > building.door_count


def find_rejection_reason(
    log: DoorLogCreate, building: LockedBuilding, *, accepted_doors: int, is_organizer: bool
) -> RejectionReason | None:
    """`accepted_doors` is what earlier logs of the same batch added to `building`."""
    if not has_valid_counts(log):
        return RejectionReason.INVALID_COUNTS
    if not (is_organizer or building.is_user_signed_up):
        return RejectionReason.NOT_SIGNED_UP
    if building.campaign_status != CampaignStatus.OPEN:
        return RejectionReason.CAMPAIGN_CLOSED
    if exceeds_door_count(building, accepted_doors + log.knocked):
        return RejectionReason.EXCEEDS_DOOR_COUNT
    return None
