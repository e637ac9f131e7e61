"""Factories for petitions and street actions. Records are their JSON."""

from datetime import UTC, datetime, timedelta

PETITION_FIELDS = {"title": "Keep the heat on", "body": "Pass the heat bill.", "goal": 100}
STREET_ACTION_FIELDS = {
    "title": "Leaflets at the subway",
    "description": "We bring the leaflets.",
    "startsAt": "2100-01-05T15:00:00Z",
    "meetPlace": "116th St and Malcolm X Blvd",
    "lat": 40.802,
    "lng": -73.9497,
}


async def create_petition(organizer, **fields):
    return await organizer.create_record("/petitions", PETITION_FIELDS | fields)


async def sign_petition(account, petition):
    return await account.put(f"/petitions/{petition['id']}/signature")


async def create_street_action(organizer, starts_in=timedelta(days=1), **fields):
    start = {"startsAt": (datetime.now(UTC) + starts_in).isoformat()}
    return await organizer.create_record("/street-actions", STREET_ACTION_FIELDS | start | fields)
