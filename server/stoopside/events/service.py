from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.errors import ConflictError, InvalidFieldsError
from stoopside.events.models import Event, Rsvp, RsvpStatus
from stoopside.events.notices import notify_attendees_of_cancellation, notify_attendees_of_change
from stoopside.events.schemas import EventCreate, EventUpdate
from stoopside.notifications.notifier import Notifier
from stoopside.orm import get_current_time, get_record


class EventCancelledError(ConflictError):
    code = "event_cancelled"


class EventEndedError(ConflictError):
    code = "event_ended"


async def create_event(session: AsyncSession, body: EventCreate) -> Event:
    event = Event(**body.model_dump())
    _validate_event(event)
    session.add(event)
    await session.flush()
    return event


async def update_event(
    session: AsyncSession, notifier: Notifier, event_id: UUID, body: EventUpdate
) -> None:
    event = await get_record(session, Event, event_id, lock=True)
    changed_fields = {
        name for name in body.model_fields_set if getattr(body, name) != getattr(event, name)
    }
    body.apply_to(event)
    _validate_event(event)
    await notify_attendees_of_change(session, notifier, event, changed_fields)


async def delete_event(session: AsyncSession, notifier: Notifier, event_id: UUID) -> None:
    event = await get_record(session, Event, event_id, lock=True)
    if not event.cancelled and not event.has_ended:
        await notify_attendees_of_cancellation(session, notifier, event)
    await session.delete(event)


async def set_rsvp(
    session: AsyncSession, event_id: UUID, user_id: UUID, status: RsvpStatus
) -> None:
    event = await get_record(session, Event, event_id, lock=True)
    if event.cancelled:
        raise EventCancelledError(f"event_id={event_id} is cancelled")
    if event.has_ended:
        raise EventEndedError(f"event_id={event_id} ended at {event.ends_at.isoformat()}")
    values = {"status": status, "updated_at": get_current_time()}
    await session.execute(
        insert(Rsvp)
        .values(event_id=event_id, user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[Rsvp.event_id, Rsvp.user_id], set_=values)
    )


def _validate_event(event: Event) -> None:
    if event.ends_at <= event.starts_at:
        raise InvalidFieldsError({"endsAt": "The end must be after the start."})
