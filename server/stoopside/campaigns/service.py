from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.campaigns.locks import lock_campaign
from stoopside.campaigns.models import Campaign, CampaignSignup, CampaignStatus
from stoopside.campaigns.schemas import CampaignCreate, CampaignUpdate
from stoopside.errors import ConflictError, InvalidFieldsError


class CampaignClosedError(ConflictError):
    code = "campaign_closed"


def check_campaign_is_open(campaign: Campaign) -> None:
    if campaign.status != CampaignStatus.OPEN:
        raise CampaignClosedError(f"campaign_id={campaign.id} has status={campaign.status}")


async def create_campaign(session: AsyncSession, body: CampaignCreate) -> Campaign:
    campaign = Campaign(**body.model_dump())
    _validate_campaign(campaign)
    session.add(campaign)
    await session.flush()
    return campaign


async def update_campaign(session: AsyncSession, campaign_id: UUID, body: CampaignUpdate) -> None:
    campaign = await lock_campaign(session, campaign_id)
    body.apply_to(campaign)
    _validate_campaign(campaign)


async def delete_campaign(session: AsyncSession, campaign_id: UUID) -> None:
    await session.delete(await lock_campaign(session, campaign_id))


async def create_signup(session: AsyncSession, campaign: Campaign, user_id: UUID) -> None:
    check_campaign_is_open(campaign)
    await session.execute(
        insert(CampaignSignup)
        .values(campaign_id=campaign.id, user_id=user_id)
        .on_conflict_do_nothing()
    )


async def delete_signup(session: AsyncSession, campaign_id: UUID, user_id: UUID) -> None:
    """The team membership refers to the sign-up, and is deleted with it."""
    await session.execute(
        delete(CampaignSignup).filter_by(campaign_id=campaign_id, user_id=user_id)
    )


def _validate_campaign(campaign: Campaign) -> None:
    if campaign.ends_on < campaign.starts_on:
        raise InvalidFieldsError({"endsOn": "The end can't be before the start."})
    if campaign.status == CampaignStatus.OPEN and campaign.area_polygon is None:
        raise InvalidFieldsError({"areaPolygon": "An open campaign needs an area."})
