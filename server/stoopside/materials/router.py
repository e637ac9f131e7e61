from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.campaigns.queries import get_visible_campaign
from stoopside.database import DatabaseSession
from stoopside.files.purge import PURGES_FILES
from stoopside.live.updates import LiveUpdates
from stoopside.materials import queries, service
from stoopside.materials.schemas import MaterialCreate, MaterialRead, MaterialUpdate
from stoopside.pagination import Page, Paging

router = APIRouter(tags=["materials"])


@router.get("/campaigns/{campaign_id}/materials")
async def list_materials(
    campaign: VisibleCampaign, session: DatabaseSession, paging: Paging
) -> Page[MaterialRead]:
    return await queries.list_materials(session, campaign.id, paging)


@router.post("/campaigns/{campaign_id}/materials", status_code=201, dependencies=ORGANIZER_ONLY)
async def create_material(
    campaign: VisibleCampaign, body: MaterialCreate, session: DatabaseSession, live: LiveUpdates
) -> MaterialRead:
    material = await service.create_material(session, campaign.id, body)
    live.invalidate_campaign(campaign.id)
    return await queries.read_material(session, material.id)


@router.get("/materials/{material_id}")
async def get_material(
    material_id: UUID, session: DatabaseSession, user: CurrentUser
) -> MaterialRead:
    material = await queries.read_material(session, material_id)
    await get_visible_campaign(session, user, material.campaign_id)
    return material


@router.patch("/materials/{material_id}", dependencies=ORGANIZER_ONLY + PURGES_FILES)
async def update_material(
    material_id: UUID, body: MaterialUpdate, session: DatabaseSession, live: LiveUpdates
) -> MaterialRead:
    material = await service.update_material(session, material_id, body)
    live.invalidate_campaign(material.campaign_id)
    return await queries.read_material(session, material_id)


@router.delete(
    "/materials/{material_id}", status_code=204, dependencies=ORGANIZER_ONLY + PURGES_FILES
)
async def delete_material(material_id: UUID, session: DatabaseSession, live: LiveUpdates) -> None:
    material = await service.delete_material(session, material_id)
    live.invalidate_campaign(material.campaign_id)
