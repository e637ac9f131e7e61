"""Factories for posts, comments and events. Records are their JSON."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from stoopside.users.models import User

POST_FIELDS = {"title": "The heat bill gets its hearing", "body": "Bring your story."}


def format_hours_from_now(hours):
    return (datetime.now(UTC) + timedelta(hours=hours)).isoformat()


def build_event(start_hours=24, end_hours=None, **fields):
    return {
        "title": "Rally for fair rents",
        "description": "Children welcome.",
        "startsAt": format_hours_from_now(start_hours),
        "endsAt": format_hours_from_now(end_hours or start_hours + 2),
        "placeName": "Marcus Garvey Park",
        "lat": 40.8044,
        "lng": -73.9438,
    } | fields


def create_event(organizer, **fields):
    return organizer.create_record("/events", build_event(**fields))


def create_post(organizer, **fields):
    return organizer.create_record("/posts", POST_FIELDS | fields)


def create_comment(account, post, text="Count me in.", **fields):
    return account.create_record(f"/posts/{post['id']}/comments", {"text": text} | fields)


def get_post(account, post):
    return account.get_json(f"/posts/{post['id']}")


def list_comments(account, post):
    return account.list_items(f"/posts/{post['id']}/comments")


def set_rsvp(account, event, status="going"):
    return account.put(f"/events/{event['id']}/rsvp", json={"status": status})


async def delete_user_row(session_factory, account):
    async with session_factory.begin() as session:
        await session.execute(delete(User).where(User.id == account.id))
