from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.account.schemas import AccountStats
from stoopside.door_logs.models import IS_COUNTED, DoorLog
from stoopside.events.models import Event, Rsvp, RsvpStatus
from stoopside.orm import count_rows, get_current_time
from stoopside.teams.models import TeamMember


async def read_account_stats(session: AsyncSession, user_id: UUID) -> AccountStats:
    doors_knocked = await session.scalar(
        select(func.sum(DoorLog.knocked)).where(DoorLog.user_id == user_id, IS_COUNTED)
    )
    upcoming_rsvp_count = await count_rows(
        session,
        Rsvp.user_id == user_id,
        Rsvp.status == RsvpStatus.GOING,
        Rsvp.event_id == Event.id,
        Event.ends_at > get_current_time(),
        ~Event.cancelled,
    )
    return AccountStats(
        doors_knocked=doors_knocked or 0,
        upcoming_rsvp_count=upcoming_rsvp_count,
        team_count=await count_rows(session, TeamMember.user_id == user_id),
    )
