from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.campaigns import queries, service
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.campaigns.models import CampaignStatus
from stoopside.campaigns.schemas import CampaignCreate, CampaignRead, CampaignUpdate
from stoopside.database import DatabaseSession
from stoopside.files.purge import PURGES_FILES
from stoopside.live.updates import LiveUpdates
from stoopside.pagination import Page, Paging
from stoopside.schemas import SearchText

router = APIRouter(prefix="/campaigns", tags=["campaigns"])


@router.get("")
async def list_campaigns(
    session: DatabaseSession,
    user: CurrentUser,
    paging: Paging,
    status: CampaignStatus | None = None,
    search: SearchText = "",
) -> Page[CampaignRead]:
    return await queries.list_campaigns(session, user, paging, status, search)


@router.post("", status_code=201, dependencies=ORGANIZER_ONLY)
async def create_campaign(
    body: CampaignCreate, session: DatabaseSession, user: CurrentUser
) -> CampaignRead:
    campaign = await service.create_campaign(session, body)
    return await queries.read_campaign(session, user, campaign.id)


@router.get("/{campaign_id}")
async def get_campaign(
    campaign_id: UUID, session: DatabaseSession, user: CurrentUser
) -> CampaignRead:
    return await queries.read_campaign(session, user, campaign_id)


@router.patch("/{campaign_id}", dependencies=ORGANIZER_ONLY)
async def update_campaign(
    campaign_id: UUID,
    body: CampaignUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    live: LiveUpdates,
) -> CampaignRead:
    await service.update_campaign(session, campaign_id, body)
    live.invalidate_campaign(campaign_id)
    return await queries.read_campaign(session, user, campaign_id)


@router.delete("/{campaign_id}", status_code=204, dependencies=ORGANIZER_ONLY + PURGES_FILES)
async def delete_campaign(campaign_id: UUID, session: DatabaseSession, live: LiveUpdates) -> None:
    await service.delete_campaign(session, campaign_id)
    live.invalidate_campaign(campaign_id)


@router.put("/{campaign_id}/signup")
async def create_signup(
    campaign: VisibleCampaign, session: DatabaseSession, user: CurrentUser
) -> CampaignRead:
    await service.create_signup(session, campaign, user.id)
    return await queries.read_campaign(session, user, campaign.id)


@router.delete("/{campaign_id}/signup", status_code=204)
async def delete_signup(
    campaign: VisibleCampaign, session: DatabaseSession, user: CurrentUser
) -> None:
    await service.delete_signup(session, campaign.id, user.id)
