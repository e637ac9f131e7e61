from fastapi import APIRouter

from stoopside.announcements.schemas import Announcement
from stoopside.announcements.service import send_announcement
from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.campaigns.dependencies import VisibleCampaign
from stoopside.database import DatabaseSession
from stoopside.notifications.notifier import AppNotifier
from stoopside.teams.dependencies import VisibleTeam
from stoopside.teams.permissions import require_lead

router = APIRouter(tags=["announcements"])


@router.post("/campaigns/{campaign_id}/announcements", status_code=201, dependencies=ORGANIZER_ONLY)
async def create_campaign_announcement(
    campaign: VisibleCampaign,
    body: Announcement,
    session: DatabaseSession,
    user: CurrentUser,
    notifier: AppNotifier,
) -> Announcement:
    await send_announcement(session, notifier, user, campaign, body.text)
    return body


@router.post("/teams/{team_id}/announcements", status_code=201)
async def create_team_announcement(
    team: VisibleTeam,
    body: Announcement,
    session: DatabaseSession,
    user: CurrentUser,
    notifier: AppNotifier,
) -> Announcement:
    await require_lead(session, user, team.id)
    await send_announcement(session, notifier, user, team, body.text)
    return body
