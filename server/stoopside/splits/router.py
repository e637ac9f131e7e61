from fastapi import APIRouter, Response

from stoopside.auth.dependencies import ORGANIZER_ONLY
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.database import DatabaseSession
from stoopside.live.job_progress import JobProgress
from stoopside.live.updates import LiveUpdates
from stoopside.notifications.notifier import AppNotifier
from stoopside.splits import service
from stoopside.splits.schemas import SplitRequest, SplitResult

router = APIRouter(tags=["splits"])


@router.post(
    "/campaigns/{campaign_id}/team-splits",
    status_code=201,
    dependencies=ORGANIZER_ONLY,
    responses={200: {"model": SplitResult, "description": "The result of a dry run"}},
)
async def split_campaign(
    campaign: VisibleCampaign,
    body: SplitRequest,
    response: Response,
    session: DatabaseSession,
    live: LiveUpdates,
    report_progress: JobProgress,
    notifier: AppNotifier,
) -> SplitResult:
    """Share the campaign's remaining doors equally among `teamCount` teams."""
    if body.dry_run:
        response.status_code = 200
    else:
        # Scheduled first, so that it does not wait for the mail about changed meeting points.
        live.invalidate_campaign(campaign.id)
    return await service.split_campaign(session, notifier, campaign.id, body, report_progress)
