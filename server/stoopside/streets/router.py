from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.database import DatabaseSession
from stoopside.live.updates import LiveUpdates
from stoopside.pagination import BulkPaging, Page, slice_page
from stoopside.streets import renaming, service
from stoopside.streets.schemas import StreetRead, StreetUpdate

router = APIRouter(tags=["streets"])


@router.get("/campaigns/{campaign_id}/streets")
async def list_streets(
    campaign: VisibleCampaign, session: DatabaseSession, paging: BulkPaging
) -> Page[StreetRead]:
    """List the streets in natural order."""
    return slice_page(await service.list_streets(session, campaign.id), paging)


@router.patch("/streets/{street_id}", dependencies=ORGANIZER_ONLY)
async def update_street(
    street_id: UUID, body: StreetUpdate, session: DatabaseSession, live: LiveUpdates
) -> StreetRead:
    """Rename a street. If another street has that name, merge into it and return that street."""
    street = await renaming.rename_street(session, street_id, body.name)
    live.invalidate_campaign(street.campaign_id)
    return StreetRead.model_validate(street)
