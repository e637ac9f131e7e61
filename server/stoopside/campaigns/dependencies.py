from typing import Annotated
from uuid import UUID

from fastapi import Depends

from stoopside.auth.dependencies import CurrentUser
from stoopside.campaigns.models import Campaign
from stoopside.campaigns.queries import get_visible_campaign
from stoopside.database import DatabaseSession


async def get_path_campaign(
    campaign_id: UUID, session: DatabaseSession, user: CurrentUser
) -> Campaign:
    return await get_visible_campaign(session, user, campaign_id)


VisibleCampaign = Annotated[Campaign, Depends(get_path_campaign)]
