from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.events.filters import EventFilter
from stoopside.events.models import EVENT_DURATION, Event, Rsvp, RsvpStatus
from stoopside.events.schemas import EventRead
from stoopside.orm import get_current_time, get_row
from stoopside.pagination import Page, PageRequest, fetch_page


def match_upcoming_events() -> ColumnElement[bool]:
    return (Event.ends_at > get_current_time()) & ~Event.cancelled


async def read_event(session: AsyncSession, user_id: UUID, event_id: UUID) -> EventRead:
    row = await get_row(session, _select_events(user_id), Event, event_id)
    return EventRead.model_validate(row)


async def list_events(
    session: AsyncSession, user_id: UUID, paging: PageRequest, event_filter: EventFilter
) -> Page[EventRead]:
    statement = _select_events(user_id).where(_match_period(event_filter))
    if event_filter.going:
        statement = statement.where(_select_going(user_id).exists())
    if event_filter.featured:
        statement = statement.where(Event.featured, ~Event.cancelled)
    if event_filter.search:
        statement = statement.where(Event.title.icontains(event_filter.search, autoescape=True))
    return await fetch_page(
        session,
        statement,
        paging,
        order_by=[Event.starts_at, Event.id],
        descending=event_filter.past,
        build_item=EventRead.model_validate,
    )


def select_attendee_ids(event_id: UUID) -> Select[UUID]:
    return select(Rsvp.user_id).filter_by(event_id=event_id, status=RsvpStatus.GOING)


def _match_period(event_filter: EventFilter) -> ColumnElement[bool]:
    """`ends_at` decides. The implied bound on `starts_at` is where the index scan begins."""
    boundary = literal(event_filter.boundary, Event.ends_at.type)
    if event_filter.past:
        return (Event.ends_at <= boundary) & (Event.starts_at < boundary)
    max_duration = select(func.max(EVENT_DURATION)).correlate(None).scalar_subquery()
    return (Event.ends_at > boundary) & (Event.starts_at > boundary - max_duration)


def _select_going(user_id: UUID) -> Select[UUID]:
    return select(Rsvp.event_id).where(
        Rsvp.event_id == Event.id, Rsvp.user_id == user_id, Rsvp.status == RsvpStatus.GOING
    )


def _select_events(user_id: UUID) -> Select[*tuple[Any, ...]]:
    # With EXISTS in this column, PostgreSQL would read all the user's RSVPs for each page.
    is_going = _select_going(user_id).scalar_subquery().is_not(None)
    return select(*Event.__table__.columns, is_going.label("is_going"))
