from sqlalchemy import ColumnElement, ScalarSelect, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.campaigns.models import Campaign, CampaignSignup, CampaignStatus
from stoopside.door_logs.models import IS_REJECTED, DoorLog
from stoopside.events.queries import match_upcoming_events
from stoopside.moderation.models import CommentReport
from stoopside.orm import count_rows
from stoopside.overview.schemas import CampaignAttention, Overview
from stoopside.petitions.queries import match_open_petitions
from stoopside.posts.models import Post
from stoopside.street_actions.queries import match_upcoming_actions
from stoopside.teams.models import Team, TeamMember
from stoopside.users.models import User


async def read_overview(session: AsyncSession) -> Overview:
    count_reported_comments = select(func.count(CommentReport.comment_id.distinct()))
    return Overview(
        open_campaigns=await _list_open_campaigns(session),
        draft_campaign_count=await count_rows(session, Campaign.status == CampaignStatus.DRAFT),
        reported_comment_count=(await session.scalars(count_reported_comments)).one(),
        post_count=(await session.scalars(select(func.count(Post.id)))).one(),
        upcoming_event_count=await count_rows(session, match_upcoming_events()),
        open_petition_count=await count_rows(session, match_open_petitions()),
        upcoming_street_action_count=await count_rows(session, match_upcoming_actions()),
        member_count=await count_rows(session, ~User.suspended),
    )


async def _list_open_campaigns(session: AsyncSession) -> list[CampaignAttention]:
    has_lead = exists().where(TeamMember.team_id == Team.id, TeamMember.is_lead)
    signup_count = _select_count(CampaignSignup.campaign_id == Campaign.id)
    member_count = _select_count(TeamMember.campaign_id == Campaign.id)
    rows = await session.execute(
        select(
            Campaign.id,
            Campaign.name,
            _select_count(DoorLog.campaign_id == Campaign.id, IS_REJECTED).label("recount_count"),
            _select_count(Team.campaign_id == Campaign.id, ~has_lead).label(
                "leaderless_team_count"
            ),
            (signup_count - member_count).label("unassigned_volunteer_count"),
        )
        .where(Campaign.status == CampaignStatus.OPEN)
        .order_by(Campaign.starts_on, Campaign.id)
    )
    return [CampaignAttention.model_validate(row) for row in rows]


def _select_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()
