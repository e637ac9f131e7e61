from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.events.models import Event
from stoopside.events.queries import select_attendee_ids
from stoopside.notifications.models import Subject, SubjectKind
from stoopside.notifications.notifier import Category, Notice, Notifier
from stoopside.orm import match_ids
from stoopside.users.models import User

TIME_FIELDS = {"starts_at", "ends_at"}
PLACE_FIELDS = {"place_name", "lat", "lng"}
TEXT_FIELDS = {"title", "description"}


async def notify_attendees_of_cancellation(
    session: AsyncSession, notifier: Notifier, event: Event
) -> None:
    # The ids are read now, because a deleted event has no RSVPs by the time the notice is pushed.
    attendee_ids = await session.scalars(select_attendee_ids(event.id))
    body = f"It was planned for {notifier.format_time(event.starts_at)}, at {event.place_name}."
    await notifier.notify_and_mail_users(
        session,
        select(User.id).where(match_ids(User.id, attendee_ids)),
        _build_notice(event, "Cancelled", body),
    )


async def notify_attendees_of_change(
    session: AsyncSession, notifier: Notifier, event: Event, changed_fields: set[str]
) -> None:
    """Describe an edit to those going, if it affects them."""
    if event.has_ended:
        return
    if event.cancelled:
        if "cancelled" in changed_fields:
            await notify_attendees_of_cancellation(session, notifier, event)
        return
    body = (
        f"{event.place_name}, from {notifier.format_time(event.starts_at)} "
        f"until {notifier.format_time(event.ends_at)}."
    )
    if headline := _get_urgent_headline(changed_fields):
        notice = _build_notice(event, headline, body)
        await notifier.notify_and_mail_users(session, select_attendee_ids(event.id), notice)
    elif changed_fields & TEXT_FIELDS:
        notifier.notify_users(select_attendee_ids(event.id), _build_notice(event, "Updated", body))


def _get_urgent_headline(changed_fields: set[str]) -> str | None:
    if "cancelled" in changed_fields:
        return "Back on"
    if changed_fields & TIME_FIELDS:
        return "New time and place" if changed_fields & PLACE_FIELDS else "New time"
    return "New place" if changed_fields & PLACE_FIELDS else None


def _build_notice(event: Event, headline: str, body: str) -> Notice:
    subject = Subject(SubjectKind.EVENT, event.id)
    return Notice(Category.EVENTS, f"{headline}: {event.title}", body, subject)
