from stoopside.events.models import Event
from stoopside.notifications.models import Subject, SubjectKind
from stoopside.notifications.notifier import Category, Notice, Notifier

TIME_FIELDS = {"starts_at", "ends_at"}
PLACE_FIELDS = {"place_name", "lat", "lng"}
TEXT_FIELDS = {"title", "description"}


def build_cancellation_notice(notifier: Notifier, event: Event) -> Notice:
    body = f"It was planned for {notifier.format_time(event.starts_at)}, at {event.place_name}."
    return _build_notice(event, "Cancelled", body, send_email=True)


def build_change_notice(
    notifier: Notifier, event: Event, changed_fields: set[str]
) -> Notice | None:
    """Describe an edit to those going. None if it does not affect them."""
    if event.has_ended:
        return None
    if event.cancelled:
        return build_cancellation_notice(notifier, event) if "cancelled" in changed_fields else None
    body = (
        f"{event.place_name}, from {notifier.format_time(event.starts_at)} "
        f"until {notifier.format_time(event.ends_at)}."
    )
    if headline := _get_urgent_headline(changed_fields):
        return _build_notice(event, headline, body, send_email=True)
    if changed_fields & TEXT_FIELDS:
        return _build_notice(event, "Updated", body, send_email=False)
    return None


def _get_urgent_headline(changed_fields: set[str]) -> str | None:
    if "cancelled" in changed_fields:
        return "Back on"
    if changed_fields & TIME_FIELDS:
        return "New time and place" if changed_fields & PLACE_FIELDS else "New time"
    return "New place" if changed_fields & PLACE_FIELDS else None


def _build_notice(event: Event, headline: str, body: str, *, send_email: bool) -> Notice:
    subject = Subject(SubjectKind.EVENT, event.id)
    return Notice(Category.EVENTS, f"{headline}: {event.title}", body, subject, send_email)
