"""The transaction that records a batch of door logs, each exactly once.

This is the server's most frequent write, and its cost is mostly per statement and per awaited call.
So each statement covers several tables, and all run in one `run_sync` call, with no ORM session.
"""

from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Connection,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    insert,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncEngine

from stoopside.auth.sessions import Principal, load_principal
from stoopside.buildings.queries import SELECT_PROGRESS
from stoopside.buildings.schemas import BuildingProgress
from stoopside.buildings.totals import (
    LOCK_BUILDINGS,
    SELECT_LOCKED_BUILDINGS,
    UPDATE_DOORS_KNOCKED,
    LockedBuilding,
    build_knocked_parameters,
)
from stoopside.door_logs.models import DoorLog, RejectionReason
from stoopside.door_logs.rules import STORED_REASONS, find_rejection_reason
from stoopside.door_logs.schemas import DoorLogBatchResult, DoorLogCreate, DoorLogResult
from stoopside.door_logs.write_limit import write_semaphore
from stoopside.orm import bind_array

NEW_LOG_FIELDS = [
    *DoorLogCreate.model_fields,
    "campaign_id",
    "user_id",
    "team_id",
    "rejection_reason",
]

_buildings = SELECT_LOCKED_BUILDINGS.subquery()
_stored_logs = (
    select(DoorLog.id, DoorLog.building_id, DoorLog.rejection_reason)
    .where(DoorLog.id == any_(bind_array("log_ids", Uuid)))
    .subquery()
)
_new_logs = func.json_populate_recordset(
    literal_column("NULL::door_logs"), cast(bindparam("logs_json", type_=Text), JSON)
).table_valued(*NEW_LOG_FIELDS)

SELECT_STORED_LOGS_AND_BUILDINGS = select(
    _stored_logs.c.id, _stored_logs.c.rejection_reason, _buildings
).join_from(_stored_logs, _buildings, _stored_logs.c.building_id == _buildings.c.id, full=True)
INSERT_AND_COUNT_LOGS = UPDATE_DOORS_KNOCKED.add_cte(
    insert(DoorLog).from_select(NEW_LOG_FIELDS, select(_new_logs)).cte("inserted_logs")
)

ReasonsByLogId = dict[UUID, RejectionReason | None]


@dataclass(frozen=True)
class Submission:
    result: DoorLogBatchResult
    changed_buildings: list[LockedBuilding]
    overcounted_buildings: set[LockedBuilding]


async def submit_logs(
    engine: AsyncEngine, session_id: UUID, logs: list[DoorLogCreate]
) -> Submission:
    """Authenticate `session_id`, record `logs` and commit."""
    async with write_semaphore, engine.connect() as connection:
        return await connection.run_sync(_run_transaction, session_id, logs)


def _run_transaction(
    connection: Connection, session_id: UUID, logs: list[DoorLogCreate]
) -> Submission:
    user = load_principal(connection, session_id)
    submission = record_logs(connection, user, logs)
    connection.commit()
    return submission


def record_logs(connection: Connection, user: Principal, logs: list[DoorLogCreate]) -> Submission:
    buildings, reasons = _lock_and_read_batch(connection, user, logs)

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
        rows = connection.execute(INSERT_AND_COUNT_LOGS, parameters)
        progress += map(BuildingProgress.model_validate, rows)
    # A phone that resends lost the first response, so it needs those buildings' counts too.
    visible_ids = {b.id for b in buildings.values() if b.is_user_signed_up or user.is_organizer}
    if unchanged_ids := visible_ids - {building.id for building in knocked_deltas}:
        rows = connection.execute(SELECT_PROGRESS, {"building_ids": list(unchanged_ids)})
        progress += map(BuildingProgress.model_validate, rows)
    results = [DoorLogResult(id=log.id, rejection_reason=reasons[log.id]) for log in logs]
    return Submission(
        result=DoorLogBatchResult(results=results, buildings=progress),
        changed_buildings=list(knocked_deltas),
        overcounted_buildings=overcounted_buildings,
    )


def _lock_and_read_batch(
    connection: Connection, user: Principal, logs: list[DoorLogCreate]
) -> tuple[dict[UUID, LockedBuilding], ReasonsByLogId]:
    """Return the buildings of `logs` by id, and the results of those that are already stored."""
    building_ids = list({log.building_id for log in logs})
    connection.execute(LOCK_BUILDINGS, {"building_ids": building_ids})
    # Read under the row locks, so that a concurrent resend has either committed or not begun.
    rows = connection.execute(
        SELECT_STORED_LOGS_AND_BUILDINGS,
        {"building_ids": building_ids, "user_id": user.id, "log_ids": [log.id for log in logs]},
    )
    buildings = {}
    reasons = {}
    for log_id, reason, building_id, *building_columns in rows:
        if log_id is not None:
            reasons[log_id] = reason
        if building_id is not None:
            buildings[building_id] = LockedBuilding(building_id, *building_columns)
    return buildings, reasons
