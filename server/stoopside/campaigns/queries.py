from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select, true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.auth.sessions import Principal
from stoopside.campaigns.models import Campaign, CampaignSignup, CampaignStatus
from stoopside.campaigns.schemas import CampaignRead
from stoopside.errors import NotFoundError
from stoopside.orm import get_row
from stoopside.pagination import Page, PageRequest, fetch_page
from stoopside.streets.models import Street
from stoopside.teams.models import Team, TeamMember


async def get_visible_campaign(
    session: AsyncSession, user: Principal, campaign_id: UUID
) -> Campaign:
    """Load a campaign. A draft does not exist for anyone but organizers."""
    campaign = await session.scalar(
        select(Campaign).where(Campaign.id == campaign_id, match_visible_campaigns(user))
    )
    if campaign is None:
        raise NotFoundError(f"Campaign id={campaign_id} does not exist")
    return campaign


async def is_draft_campaign(session: AsyncSession, campaign_id: UUID) -> bool:
    status = await session.scalar(select(Campaign.status).where(Campaign.id == campaign_id))
    return status == CampaignStatus.DRAFT


async def read_campaign(session: AsyncSession, user: Principal, campaign_id: UUID) -> CampaignRead:
    row = await get_row(session, _select_campaigns(user), Campaign, campaign_id)
    return CampaignRead.model_validate(row)


async def list_campaigns(
    session: AsyncSession,
    user: Principal,
    paging: PageRequest,
    status: CampaignStatus | None,
    search: str,
) -> Page[CampaignRead]:
    statement = _select_campaigns(user)
    if status is not None:
        statement = statement.where(Campaign.status == status)
    if search:
        statement = statement.where(Campaign.name.icontains(search, autoescape=True))
    return await fetch_page(
        session,
        statement,
        paging,
        order_by=[Campaign.starts_on, Campaign.id],
        descending=True,
        build_item=CampaignRead.model_validate,
    )


def match_visible_campaigns(user: Principal) -> ColumnElement[bool]:
    return true() if user.is_organizer else Campaign.status != CampaignStatus.DRAFT


def _select_campaigns(user: Principal) -> Select[*tuple[Any, ...]]:
    totals = (
        select(
            func.coalesce(func.sum(Street.door_total), 0).label("door_total"),
            func.coalesce(func.sum(Street.doors_knocked), 0).label("doors_knocked"),
        )
        .where(Street.campaign_id == Campaign.id)
        .lateral()
    )
    my_team = (
        select(Team.id, Team.name, Team.meet_place, Team.meet_at, TeamMember.is_lead)
        .join_from(TeamMember, Team)
        .where(TeamMember.campaign_id == Campaign.id, TeamMember.user_id == user.id)
        .lateral()
    )
    is_signed_up = exists().where(
        CampaignSignup.campaign_id == Campaign.id, CampaignSignup.user_id == user.id
    )
    return (
        select(
            *Campaign.__table__.columns,
            *totals.columns,
            is_signed_up.label("is_signed_up"),
            func.to_jsonb(my_team.table_valued(), type_=JSONB).label("my_team"),
        )
        .join_from(Campaign, totals, true())
        .outerjoin(my_team, true())
        .where(match_visible_campaigns(user))
    )
