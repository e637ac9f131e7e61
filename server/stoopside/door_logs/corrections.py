"""Change stored logs: correct, remove and resubmit."""

from collections import Counter
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.auth.sessions import Principal
from stoopside.buildings.schemas import BuildingUpdate
from stoopside.buildings.service import update_building
from stoopside.buildings.totals import LockedBuilding, add_knocked_doors, lock_buildings
from stoopside.campaigns.locks import lock_campaign
from stoopside.campaigns.models import Campaign, CampaignStatus
from stoopside.campaigns.service import check_campaign_is_open
from stoopside.door_logs.models import IS_REJECTED, DoorLog, RejectionReason
from stoopside.door_logs.rules import exceeds_door_count, has_valid_counts
from stoopside.door_logs.schemas import DoorLogUpdate, ResubmissionSummary
from stoopside.errors import ConflictError, ForbiddenError, InvalidFieldsError, NotFoundError
from stoopside.orm import get_record
from stoopside.teams.permissions import has_lead_access


class ExceedsDoorCountError(ConflictError):
    code = "exceeds_door_count"


async def correct_log(
    session: AsyncSession, user: Principal, log_id: UUID, body: DoorLogUpdate
) -> LockedBuilding:
    """Change the counts. A log that awaited a recount is accepted with its new counts."""
    log, building = await _lock_log_for_lead(session, user, log_id)
    previous_doors = log.counted_doors
    body.apply_to(log)
    if not has_valid_counts(log):
        raise InvalidFieldsError(
            {"knocked": "Log at least one door, and no fewer doors than outcomes."}
        )
    log.corrected_by_id = user.id
    if log.rejection_reason == RejectionReason.EXCEEDS_DOOR_COUNT:
        log.rejection_reason = None
    await _add_doors(session, building, log.counted_doors - previous_doors)
    return building


async def remove_log(session: AsyncSession, user: Principal, log_id: UUID) -> LockedBuilding:
    """Idempotent, because the phone's outbox resends an undo whose response was lost."""
    log, building = await _lock_log(session, user, log_id)
    if not await _can_correct(session, user, log, building):
        if log.user_id != user.id:
            raise ForbiddenError(f"user_id={user.id} is not the author or lead of log_id={log_id}")
        if log.counted_doors > 0:
            check_campaign_is_open(await get_record(session, Campaign, log.campaign_id))
    await _add_doors(session, building, -log.counted_doors)
    log.removed = True
    return building


async def resubmit_log(
    session: AsyncSession, user: Principal, log_id: UUID, door_count: int | None
) -> LockedBuilding:
    log, building = await _lock_log_for_lead(session, user, log_id)
    if log.rejection_reason is None:
        return building
    if log.rejection_reason == RejectionReason.CAMPAIGN_CLOSED:
        check_campaign_is_open(await get_record(session, Campaign, log.campaign_id))
    if door_count is not None and door_count > building.door_count:
        await update_building(session, user, building.id, BuildingUpdate(door_count=door_count))
        building = building._replace(door_count=door_count)
    log.rejection_reason = None
    await _add_doors(session, building, log.knocked)
    return building


async def resubmit_closed_logs(
    session: AsyncSession, user: Principal, campaign_id: UUID
) -> ResubmissionSummary:
    """Accept the logs that arrived while the campaign was closed. Over-counts await a recount."""
    check_campaign_is_open(await lock_campaign(session, campaign_id))
    result = await session.scalars(
        select(DoorLog)
        .filter_by(campaign_id=campaign_id, rejection_reason=RejectionReason.CAMPAIGN_CLOSED)
        .where(IS_REJECTED)
        .order_by(DoorLog.logged_at, DoorLog.id)
    )
    logs = result.all()
    buildings = await lock_buildings(session, {log.building_id for log in logs}, user.id)
    knocked_deltas: Counter[LockedBuilding] = Counter()
    for log in logs:
        building = buildings[log.building_id]
        is_overcount = exceeds_door_count(building, knocked_deltas[building] + log.knocked)
        log.rejection_reason = RejectionReason.EXCEEDS_DOOR_COUNT if is_overcount else None
        knocked_deltas[building] += log.counted_doors
    await add_knocked_doors(session, knocked_deltas)
    accepted_count = sum(log.rejection_reason is None for log in logs)
    return ResubmissionSummary(
        accepted_count=accepted_count, rejected_count=len(logs) - accepted_count
    )


async def _lock_log(
    session: AsyncSession, user: Principal, log_id: UUID
) -> tuple[DoorLog, LockedBuilding]:
    """The building's row lock guards its logs, so the log is read again once that is held."""
    building_id = (await get_record(session, DoorLog, log_id)).building_id
    buildings = await lock_buildings(session, [building_id], user.id)
    return await get_record(session, DoorLog, log_id), buildings[building_id]


async def _lock_log_for_lead(
    session: AsyncSession, user: Principal, log_id: UUID
) -> tuple[DoorLog, LockedBuilding]:
    log, building = await _lock_log(session, user, log_id)
    if not await _can_correct(session, user, log, building):
        raise ForbiddenError(f"user_id={user.id} is not a lead of log_id={log_id}")
    if log.removed:
        raise NotFoundError(f"DoorLog id={log_id} was removed")
    return log, building


async def _can_correct(
    session: AsyncSession, user: Principal, log: DoorLog, building: LockedBuilding
) -> bool:
    """Whether `user` leads the team that made the log, or the team that has its building."""
    if building.campaign_status == CampaignStatus.DRAFT:
        return user.is_organizer
    leads_author = await has_lead_access(session, user, log.team_id)
    return leads_author or await has_lead_access(session, user, building.team_id)


async def _add_doors(session: AsyncSession, building: LockedBuilding, delta: int) -> None:
    if exceeds_door_count(building, delta):
        raise ExceedsDoorCountError(
            f"doors_knocked={building.doors_knocked + delta} exceeds doors in building "
            f"id={building.id}, door_count={building.door_count}"
        )
    await add_knocked_doors(session, {building: delta})
