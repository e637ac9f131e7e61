from uuid import UUID

from fastapi import APIRouter, Request

from stoopside.auth.dependencies import ORGANIZER_ONLY, ClaimedSessionId, CurrentUser
from stoopside.buildings.models import Building
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.campaigns.queries import get_visible_campaign
from stoopside.database import DatabaseSession
from stoopside.door_logs import corrections, queries
from stoopside.door_logs.dependencies import SyncStateFilter
from stoopside.door_logs.models import DoorLog
from stoopside.door_logs.notices import notify_leads_of_recount
from stoopside.door_logs.schemas import (
    DoorLogBatch,
    DoorLogBatchResult,
    DoorLogRead,
    DoorLogUpdate,
    Resubmission,
    ResubmissionSummary,
)
from stoopside.door_logs.submission import submit_logs
from stoopside.live.updates import LiveUpdates
from stoopside.notifications.notifier import AppNotifier
from stoopside.orm import get_record
from stoopside.pagination import Page, Paging
from stoopside.teams.dependencies import VisibleTeam
from stoopside.teams.permissions import has_member_access, require_lead, require_member

router = APIRouter(tags=["door logs"])
correction_router = APIRouter(tags=["door logs"])
# Its route authenticates inside its own transaction.
submission_router = APIRouter(tags=["door logs"])


@submission_router.post("/door-logs")
async def submit_door_logs(
    body: DoorLogBatch,
    request: Request,
    session_id: ClaimedSessionId,
    live: LiveUpdates,
    notifier: AppNotifier,
) -> DoorLogBatchResult:
    """Record each log once. A log id that is already stored returns its stored result."""
    submission = await submit_logs(request.app.state.engine, session_id, body.logs)
    live.publish_buildings(submission.changed_buildings)
    for building in submission.overcounted_buildings:
        notify_leads_of_recount(notifier, building)
    return submission.result


@correction_router.patch("/door-logs/{log_id}")
async def correct_door_log(
    log_id: UUID,
    body: DoorLogUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    live: LiveUpdates,
) -> DoorLogRead:
    building = await corrections.correct_log(session, user, log_id, body)
    live.publish_buildings([building])
    return await queries.read_log(session, log_id)


@correction_router.delete("/door-logs/{log_id}", status_code=204)
async def remove_door_log(
    log_id: UUID, session: DatabaseSession, user: CurrentUser, live: LiveUpdates
) -> None:
    building = await corrections.remove_log(session, user, log_id)
    live.publish_buildings([building])


@correction_router.post("/door-logs/{log_id}/resubmission")
async def resubmit_door_log(
    log_id: UUID,
    session: DatabaseSession,
    user: CurrentUser,
    live: LiveUpdates,
    body: Resubmission | None = None,
) -> DoorLogRead:
    door_count = body.door_count if body else None
    building = await corrections.resubmit_log(session, user, log_id, door_count)
    live.publish_buildings([building])
    return await queries.read_log(session, log_id)


@correction_router.post(
    "/campaigns/{campaign_id}/door-log-resubmissions", dependencies=ORGANIZER_ONLY
)
async def resubmit_closed_door_logs(
    campaign_id: UUID, session: DatabaseSession, user: CurrentUser, live: LiveUpdates
) -> ResubmissionSummary:
    live.invalidate_campaign(campaign_id)
    return await corrections.resubmit_closed_logs(session, user, campaign_id)


@router.get("/door-logs/{log_id}")
async def get_door_log(log_id: UUID, session: DatabaseSession, user: CurrentUser) -> DoorLogRead:
    log = await get_record(session, DoorLog, log_id)
    if log.user_id != user.id:
        await get_visible_campaign(session, user, log.campaign_id)
        await require_member(session, user, log.team_id)
    return await queries.read_log(session, log_id)


@router.get("/buildings/{building_id}/door-logs")
async def list_building_door_logs(
    building_id: UUID, session: DatabaseSession, user: CurrentUser, paging: Paging
) -> Page[DoorLogRead]:
    """The building's team and organizers get every log; other users get their own."""
    building = await get_record(session, Building, building_id)
    await get_visible_campaign(session, user, building.campaign_id)
    conditions = [DoorLog.building_id == building_id]
    if not await has_member_access(session, user, building.team_id):
        conditions.append(DoorLog.user_id == user.id)
    return await queries.list_logs(session, paging, *conditions)


@router.get("/teams/{team_id}/door-logs")
async def list_team_door_logs(
    team: VisibleTeam,
    session: DatabaseSession,
    user: CurrentUser,
    paging: Paging,
    state_filter: SyncStateFilter,
) -> Page[DoorLogRead]:
    await require_lead(session, user, team.id)
    return await queries.list_logs(session, paging, queries.match_team_logs(team.id), state_filter)


@router.get("/campaigns/{campaign_id}/door-logs", dependencies=ORGANIZER_ONLY)
async def list_campaign_door_logs(
    campaign: VisibleCampaign,
    session: DatabaseSession,
    paging: Paging,
    state_filter: SyncStateFilter,
) -> Page[DoorLogRead]:
    return await queries.list_logs(
        session, paging, DoorLog.campaign_id == campaign.id, state_filter
    )


@router.get("/me/door-logs")
async def list_my_door_logs(
    session: DatabaseSession, user: CurrentUser, paging: Paging, state_filter: SyncStateFilter
) -> Page[DoorLogRead]:
    return await queries.list_logs(session, paging, DoorLog.user_id == user.id, state_filter)
