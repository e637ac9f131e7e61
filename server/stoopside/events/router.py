from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.database import DatabaseSession
from stoopside.events import queries, service
from stoopside.events.filters import RequestedEventFilter
from stoopside.events.schemas import EventCreate, EventRead, EventUpdate, RsvpUpdate
from stoopside.notifications.notifier import AppNotifier
from stoopside.pagination import Page, Paging

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
async def list_events(
    session: DatabaseSession, user: CurrentUser, paging: Paging, event_filter: RequestedEventFilter
) -> Page[EventRead]:
    return await queries.list_events(session, user.id, paging, event_filter)


@router.post("", status_code=201, dependencies=ORGANIZER_ONLY)
async def create_event(body: EventCreate, session: DatabaseSession, user: CurrentUser) -> EventRead:
    event = await service.create_event(session, body)
    return await queries.read_event(session, user.id, event.id)


@router.get("/{event_id}")
async def get_event(event_id: UUID, session: DatabaseSession, user: CurrentUser) -> EventRead:
    return await queries.read_event(session, user.id, event_id)


@router.patch("/{event_id}", dependencies=ORGANIZER_ONLY)
async def update_event(
    event_id: UUID,
    body: EventUpdate,
    session: DatabaseSession,
    user: CurrentUser,
    notifier: AppNotifier,
) -> EventRead:
    await service.update_event(session, notifier, event_id, body)
    return await queries.read_event(session, user.id, event_id)


@router.delete("/{event_id}", status_code=204, dependencies=ORGANIZER_ONLY)
async def delete_event(event_id: UUID, session: DatabaseSession, notifier: AppNotifier) -> None:
    await service.delete_event(session, notifier, event_id)


@router.put("/{event_id}/rsvp")
async def set_rsvp(
    event_id: UUID, body: RsvpUpdate, session: DatabaseSession, user: CurrentUser
) -> EventRead:
    await service.set_rsvp(session, event_id, user.id, body.status)
    return await queries.read_event(session, user.id, event_id)
