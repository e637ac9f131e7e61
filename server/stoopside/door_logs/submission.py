"""The transaction that records a batch of door logs, each exactly once."""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, Text, Uuid, any_, bindparam, cast, func, insert, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.auth.sessions import Principal
from stoopside.buildings.queries import list_progress
from stoopside.buildings.schemas import BuildingProgress
from stoopside.buildings.totals import (
    UPDATE_DOORS_KNOCKED,
    LockedBuilding,
    build_knocked_parameters,
    lock_buildings,
)
from stoopside.door_logs.models import DoorLog, RejectionReason
from stoopside.door_logs.rules import STORED_REASONS, find_rejection_reason
from stoopside.door_logs.schemas import DoorLogBatchResult, DoorLogCreate, DoorLogResult
from stoopside.orm import bind_array

NEW_LOG_FIELDS = [
    *DoorLogCreate.model_fields,
    "campaign_id",
    "user_id",
    "team_id",
    "rejection_reason",
]

_new_logs = func.json_populate_recordset(
    literal_column("NULL::door_logs"), cast(bindparam("logs_json", type_=Text), JSON)
).table_valued(*NEW_LOG_FIELDS)

SELECT_STORED_RESULTS = select(DoorLog.id, DoorLog.rejection_reason).where(
    DoorLog.id == any_(bind_array("log_ids", Uuid))
)
# One statement, because round trips are most of the cost of a log.
INSERT_AND_COUNT_LOGS = UPDATE_DOORS_KNOCKED.add_cte(
    insert(DoorLog).from_select(NEW_LOG_FIELDS, select(_new_logs)).cte("inserted_logs")
)


@dataclass(frozen=True)
class Submission:
    result: DoorLogBatchResult
    changed_buildings: list[LockedBuilding]
    overcounted_buildings: set[LockedBuilding]


async def submit_logs(
    session: AsyncSession, user: Principal, logs: list[DoorLogCreate]
) -> Submission:
    buildings = await lock_buildings(session, {log.building_id for log in logs}, user.id)
    # Read under the row locks, so that a concurrent resend has either committed or not begun.
    connection = await session.connection()
    rows = await connection.execute(SELECT_STORED_RESULTS, {"log_ids": [log.id for log in logs]})
    reasons: dict[UUID, RejectionReason | None] = {row.id: row.rejection_reason for row in rows}

    new_rows = []
    knocked_deltas: Counter[LockedBuilding] = Counter()
    overcounted_buildings = set()
    for log in logs:
        if log.id in reasons:
            continue
        building = buildings.get(log.building_id)
        if building is None:
            reasons[log.id] = RejectionReason.BUILDING_NOT_FOUND
            continue
        reason = reasons[log.id] = find_rejection_reason(
            log, building, accepted_doors=knocked_deltas[building], is_organizer=user.is_organizer
        )
        if reason is None or reason in STORED_REASONS:
            knocked_deltas[building] += log.knocked if reason is None else 0
            new_rows.append(
                log.model_dump()
                | {
                    "campaign_id": building.campaign_id,
                    "user_id": user.id,
                    "team_id": building.user_team_id,
                    "rejection_reason": reason,
                }
            )
        if reason == RejectionReason.EXCEEDS_DOOR_COUNT:
            overcounted_buildings.add(building)

    progress: list[BuildingProgress] = []
    if new_rows:
        parameters = build_knocked_parameters(knocked_deltas)
        parameters["logs_json"] = to_json(new_rows).decode()
        rows = await connection.execute(INSERT_AND_COUNT_LOGS, parameters)
        progress += map(BuildingProgress.model_validate, rows)
    # A phone that resends lost the first response, so it needs those buildings' counts too.
    visible_ids = {b.id for b in buildings.values() if b.is_user_signed_up or user.is_organizer}
    if unchanged_ids := visible_ids - {building.id for building in knocked_deltas}:
        progress += await list_progress(session, unchanged_ids)
    results = [DoorLogResult(id=log.id, rejection_reason=reasons[log.id]) for log in logs]
    return Submission(
        result=DoorLogBatchResult(results=results, buildings=progress),
        changed_buildings=list(knocked_deltas),
        overcounted_buildings=overcounted_buildings,
    )
