from fastapi import APIRouter

from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.database import DatabaseSession
from stoopside.results import service
from stoopside.results.dependencies import AuthorizedTeamId
from stoopside.results.schemas import Results
from stoopside.settings import AppSettings

router = APIRouter(tags=["results"])


@router.get("/campaigns/{campaign_id}/results")
async def get_results(
    team_id: AuthorizedTeamId,
    campaign: VisibleCampaign,
    session: DatabaseSession,
    settings: AppSettings,
) -> Results:
    """Report on the campaign, for organizers, or on one team, also for its leads."""
    return await service.read_results(session, campaign, team_id, settings.time_zone)
