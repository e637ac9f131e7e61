from fastapi import APIRouter

from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.database import DatabaseSession
from stoopside.pagination import BulkPaging, Page, slice_page
from stoopside.streets import service
from stoopside.streets.schemas import StreetRead

router = APIRouter(tags=["streets"])


@router.get("/campaigns/{campaign_id}/streets")
async def list_streets(
    campaign: VisibleCampaign, session: DatabaseSession, paging: BulkPaging
) -> Page[StreetRead]:
    """List the streets in natural order."""
    return slice_page(await service.list_streets(session, campaign.id), paging)
