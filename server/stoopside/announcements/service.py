from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.auth.sessions import Principal
from stoopside.campaigns.models import Campaign, CampaignSignup
from stoopside.notifications.models import Subject, SubjectKind
from stoopside.notifications.notifier import Category, Notice, Notifier
from stoopside.rate_limits.service import RateLimit, enforce_rate_limit
from stoopside.teams.models import Team
from stoopside.teams.queries import select_member_ids

# Each announcement is mailed, so one account must not be able to flood a campaign.
ANNOUNCEMENT_LIMIT = RateLimit("announcement", max_request_count=30, window=timedelta(hours=1))


async def send_announcement(
    session: AsyncSession, notifier: Notifier, user: Principal, audience: Campaign | Team, text: str
) -> None:
    await enforce_rate_limit(session, ANNOUNCEMENT_LIMIT, str(user.id))
    if isinstance(audience, Team):
        subject_kind, recipient_ids = SubjectKind.TEAM, select_member_ids(audience.id)
    else:
        subject_kind = SubjectKind.CAMPAIGN
        recipient_ids = select(CampaignSignup.user_id).filter_by(campaign_id=audience.id)
    notice = Notice(
        category=Category.TEAM,
        title=f"Announcement for {audience.name}",
        body=text,
        subject=Subject(subject_kind, audience.id),
    )
    await notifier.notify_and_mail_users(session, recipient_ids, notice)
