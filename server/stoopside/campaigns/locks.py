"""The advisory lock of a campaign: shared for door logs, exclusive for structural changes."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, Uuid, cast, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.campaigns.models import Campaign
from stoopside.orm import get_record


def build_lock_key(campaign_id: SQLColumnExpression[UUID]) -> ColumnElement[Any]:
    return func.hashtextextended(cast(campaign_id, Text), 0)


async def lock_campaign(session: AsyncSession, campaign_id: UUID) -> Campaign:
    """Wait for door logs in progress, block new ones until the commit, and load the campaign."""
    await session.execute(
        select(func.pg_advisory_xact_lock(build_lock_key(literal(campaign_id, Uuid))))
    )
    return await get_record(session, Campaign, campaign_id)
