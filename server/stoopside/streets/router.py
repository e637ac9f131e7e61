from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.campaigns.locks import lock_campaign
from stoopside.campaigns.queries import get_visible_campaign
from stoopside.database import DatabaseSession
from stoopside.live.updates import LiveUpdates
from stoopside.orm import get_record
from stoopside.pagination import BulkPaging, Page, slice_page
from stoopside.streets import renaming, service
from stoopside.streets.models import Street
from stoopside.streets.schemas import StreetName, StreetRead

router = APIRouter(tags=["streets"])


@router.get("/campaigns/{campaign_id}/streets")
async def list_streets(
    campaign: VisibleCampaign, session: DatabaseSession, paging: BulkPaging
) -> Page[StreetRead]:
    """List the streets in natural order."""
    return slice_page(await service.list_streets(session, campaign.id), paging)


@router.post("/campaigns/{campaign_id}/streets", status_code=201, dependencies=ORGANIZER_ONLY)
async def create_street(
    campaign_id: UUID, body: StreetName, session: DatabaseSession
) -> StreetRead:
    """Create an empty street, or return the street that already has this name."""
    await lock_campaign(session, campaign_id)
    street = await service.get_or_create_street(session, campaign_id, body.name)
    return StreetRead.model_validate(street)


@router.get("/streets/{street_id}")
async def get_street(street_id: UUID, session: DatabaseSession, user: CurrentUser) -> StreetRead:
    street = await get_record(session, Street, street_id)
    await get_visible_campaign(session, user, street.campaign_id)
    return StreetRead.model_validate(street)


@router.patch("/streets/{street_id}", dependencies=ORGANIZER_ONLY)
async def update_street(
    street_id: UUID, body: StreetName, session: DatabaseSession, live: LiveUpdates
) -> StreetRead:
    """Rename a street. If another street has that name, merge into it and return that street."""
    street = await renaming.rename_street(session, street_id, body.name)
    live.invalidate_campaign(street.campaign_id)
    return StreetRead.model_validate(street)


@router.delete("/streets/{street_id}", status_code=204, dependencies=ORGANIZER_ONLY)
async def delete_street(street_id: UUID, session: DatabaseSession) -> None:
    """Delete a street that has no buildings."""
    await service.delete_street(session, street_id)
