from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stoopside.assignments import service
from stoopside.assignments.schemas import (
    BuildingAssignment,
    TeamMemberCreate,
    TeamMemberUpdate,
    VolunteerRead,
)
from stoopside.auth.dependencies import ORGANIZER_ONLY
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.database import DatabaseSession
from stoopside.live.updates import LiveUpdates
from stoopside.pagination import Page, Paging
from stoopside.schemas import SearchText
from stoopside.teams.dependencies import VisibleTeam
from stoopside.teams.membership import leave_team
from stoopside.teams.schemas import TeamMemberRead

router = APIRouter(tags=["assignments"], dependencies=ORGANIZER_ONLY)


@router.get("/campaigns/{campaign_id}/volunteers")
async def list_volunteers(
    campaign: VisibleCampaign,
    session: DatabaseSession,
    paging: Paging,
    search: SearchText = "",
    team_id: Annotated[UUID | None, Query(alias="teamId")] = None,
    unassigned: bool = False,
) -> Page[VolunteerRead]:
    return await service.list_volunteers(
        session, campaign.id, paging, search=search, team_id=team_id, unassigned=unassigned
    )


@router.post("/teams/{team_id}/members", status_code=201)
async def assign_team_member(
    team: VisibleTeam, body: TeamMemberCreate, session: DatabaseSession, live: LiveUpdates
) -> TeamMemberRead:
    live.invalidate_campaign(team.campaign_id)
    return await service.assign_member(session, team, body)


@router.patch("/teams/{team_id}/members/{user_id}")
async def update_team_member(
    team: VisibleTeam,
    user_id: UUID,
    body: TeamMemberUpdate,
    session: DatabaseSession,
    live: LiveUpdates,
) -> TeamMemberRead:
    live.invalidate_campaign(team.campaign_id)
    return await service.set_lead(session, team.id, user_id, body.is_lead)


@router.delete("/teams/{team_id}/members/{user_id}", status_code=204)
async def remove_team_member(
    team: VisibleTeam, user_id: UUID, session: DatabaseSession, live: LiveUpdates
) -> None:
    await leave_team(session, team.id, user_id)
    live.invalidate_campaign(team.campaign_id)


@router.post("/campaigns/{campaign_id}/building-assignments", status_code=204)
async def assign_buildings(
    campaign_id: UUID, body: BuildingAssignment, session: DatabaseSession, live: LiveUpdates
) -> None:
    await service.assign_buildings(session, campaign_id, body)
    live.invalidate_campaign(campaign_id)
