from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.database import DatabaseSession
from stoopside.live.updates import LiveUpdates
from stoopside.notifications.notifier import AppNotifier
from stoopside.pagination import BulkPaging, Page, slice_page
from stoopside.teams import membership, queries, service
from stoopside.teams.dependencies import VisibleTeam
from stoopside.teams.permissions import require_member
from stoopside.teams.schemas import TeamCreate, TeamMemberRead, TeamRead, TeamUpdate

router = APIRouter(tags=["teams"])


@router.get("/campaigns/{campaign_id}/teams")
async def list_teams(
    campaign: VisibleCampaign, session: DatabaseSession, paging: BulkPaging
) -> Page[TeamRead]:
    return slice_page(await queries.list_teams(session, campaign.id), paging)


@router.post("/campaigns/{campaign_id}/teams", status_code=201, dependencies=ORGANIZER_ONLY)
async def create_team(
    campaign_id: UUID, body: TeamCreate, session: DatabaseSession, live: LiveUpdates
) -> TeamRead:
    team = await service.create_team(session, campaign_id, body)
    live.invalidate_campaign(campaign_id)
    return await queries.read_team(session, team.id)


@router.get("/teams/{team_id}")
async def get_team(team: VisibleTeam, session: DatabaseSession) -> TeamRead:
    return await queries.read_team(session, team.id)


@router.patch("/teams/{team_id}", dependencies=ORGANIZER_ONLY)
async def update_team(
    team: VisibleTeam,
    body: TeamUpdate,
    session: DatabaseSession,
    live: LiveUpdates,
    notifier: AppNotifier,
) -> TeamRead:
    # Background tasks run in order, and the live update must not wait for the notice's mail.
    live.invalidate_campaign(team.campaign_id)
    await service.update_team(session, notifier, team.id, body)
    return await queries.read_team(session, team.id)


@router.delete("/teams/{team_id}", status_code=204, dependencies=ORGANIZER_ONLY)
async def delete_team(team: VisibleTeam, session: DatabaseSession, live: LiveUpdates) -> None:
    await service.delete_team(session, team)
    live.invalidate_campaign(team.campaign_id)


@router.put("/teams/{team_id}/membership")
async def join_team(team: VisibleTeam, session: DatabaseSession, user: CurrentUser) -> TeamRead:
    await membership.join_team(session, team, user.id)
    return await queries.read_team(session, team.id)


@router.delete("/teams/{team_id}/membership", status_code=204)
async def leave_team(team: VisibleTeam, session: DatabaseSession, user: CurrentUser) -> None:
    await membership.leave_team(session, team.id, user.id)


@router.get("/teams/{team_id}/members")
async def list_team_members(
    team: VisibleTeam, session: DatabaseSession, user: CurrentUser, paging: BulkPaging
) -> Page[TeamMemberRead]:
    await require_member(session, user, team.id)
    return slice_page(await queries.list_members(session, team.id), paging)
