from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.buildings import changes, queries, service, team_buildings
from stoopside.buildings.schemas import (
    BuildingChanges,
    BuildingCreate,
    BuildingRead,
    BuildingUpdate,
)
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.campaigns.queries import get_visible_campaign
from stoopside.database import DatabaseSession
from stoopside.live.updates import LiveUpdates
from stoopside.pagination import BulkPaging, Page, slice_page
from stoopside.teams.dependencies import VisibleTeam

router = APIRouter(tags=["buildings"])


@router.get("/campaigns/{campaign_id}/buildings")
async def list_campaign_buildings(
    campaign: VisibleCampaign,
    session: DatabaseSession,
    paging: BulkPaging,
    street_id: Annotated[UUID | None, Query(alias="streetId")] = None,
) -> Page[BuildingRead]:
    return await queries.list_campaign_buildings(session, campaign.id, paging, street_id)


@router.get("/campaigns/{campaign_id}/building-changes")
async def get_building_changes(
    campaign: VisibleCampaign,
    session: DatabaseSession,
    max_age_seconds: Annotated[int, Query(alias="maxAgeSeconds", ge=0)] = 60,
) -> BuildingChanges:
    return await changes.read_building_changes(session, campaign.id, max_age_seconds)


@router.get("/teams/{team_id}/buildings")
async def list_team_buildings(
    team: VisibleTeam, session: DatabaseSession, paging: BulkPaging
) -> Page[BuildingRead]:
    """List the team's buildings in walk order."""
    return slice_page(await team_buildings.list_team_buildings(session, team), paging)


@router.post("/campaigns/{campaign_id}/buildings", status_code=201, dependencies=ORGANIZER_ONLY)
async def create_building(
    campaign_id: UUID, body: BuildingCreate, session: DatabaseSession, live: LiveUpdates
) -> BuildingRead:
    building = await service.create_building(session, campaign_id, body)
    live.invalidate_campaign(campaign_id)
    return await queries.read_building(session, building.id)


@router.get("/buildings/{building_id}")
async def get_building(
    building_id: UUID, session: DatabaseSession, user: CurrentUser
) -> BuildingRead:
    building = await queries.read_building(session, building_id)
    await get_visible_campaign(session, user, building.campaign_id)
    return building


@router.patch("/buildings/{building_id}")
async def update_building(
    building_id: UUID,
    body: BuildingUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    live: LiveUpdates,
) -> BuildingRead:
    building = await service.update_building(session, user, building_id, body)
    live.publish_buildings([building])
    if service.is_structural_update(body):
        live.invalidate_campaign(building.campaign_id)
    return await queries.read_building(session, building_id)


@router.delete("/buildings/{building_id}", status_code=204, dependencies=ORGANIZER_ONLY)
async def delete_building(building_id: UUID, session: DatabaseSession, live: LiveUpdates) -> None:
    building = await service.delete_building(session, building_id)
    live.invalidate_campaign(building.campaign_id)
