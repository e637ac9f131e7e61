from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stoopside.auth.dependencies import CurrentUser
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.database import DatabaseSession
from stoopside.results import service
from stoopside.results.schemas import Results
from stoopside.settings import AppSettings
from stoopside.teams.permissions import require_lead

router = APIRouter(tags=["results"])


@router.get("/campaigns/{campaign_id}/results")
async def get_results(
    campaign: VisibleCampaign,
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    team_id: Annotated[UUID | None, Query(alias="teamId")] = None,
) -> Results:
    """Report on the campaign, for organizers, or on one team, also for its leads."""
    await require_lead(session, user, team_id)
    return await service.read_results(session, campaign, team_id, settings.time_zone)
