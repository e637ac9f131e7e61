from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.account.schemas import AccountStats
from stoopside.auth.sessions import Principal
from stoopside.campaigns.models import Campaign
from stoopside.campaigns.queries import match_visible_campaigns
from stoopside.door_logs.models import IS_COUNTED, DoorLog
from stoopside.events.models import Event, Rsvp, RsvpStatus
from stoopside.events.queries import match_upcoming_events
from stoopside.orm import count_rows
from stoopside.teams.models import TeamMember


async def read_account_stats(session: AsyncSession, user: Principal) -> AccountStats:
    doors_knocked = await session.scalar(
        select(func.sum(DoorLog.knocked)).where(DoorLog.user_id == user.id, IS_COUNTED)
    )
    upcoming_rsvp_count = await count_rows(
        session,
        Rsvp.user_id == user.id,
        Rsvp.status == RsvpStatus.GOING,
        Rsvp.event_id == Event.id,
        match_upcoming_events(),
    )
    team_count = await count_rows(
        session,
        TeamMember.user_id == user.id,
        TeamMember.campaign_id == Campaign.id,
        match_visible_campaigns(user),
    )
    return AccountStats(
        doors_knocked=doors_knocked or 0,
        upcoming_rsvp_count=upcoming_rsvp_count,
        team_count=team_count,
    )
