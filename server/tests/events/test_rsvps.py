import asyncio

import pytest

from tests.support.feed import create_event, delete_user_row, set_rsvp


async def get_going_count(account, event):
    return (await account.get_json(f"/events/{event['id']}"))["goingCount"]


async def test_repeated_rsvp_counts_once(organizer, volunteer):
    event = await create_event(organizer)
    await set_rsvp(volunteer, event)

    assert (await set_rsvp(volunteer, event)).json() == event | {"goingCount": 1, "isGoing": True}


async def test_not_going_lowers_the_count(organizer, volunteer):
    event = await create_event(organizer)
    await set_rsvp(volunteer, event)

    assert (await set_rsvp(volunteer, event, "notGoing")).json() == event


async def test_running_event_accepts_an_rsvp(organizer, volunteer):
    event = await create_event(organizer, start_hours=-1)

    assert (await set_rsvp(volunteer, event)).status_code == 200


@pytest.mark.parametrize(
    ("fields", "code"),
    [({"cancelled": True}, "event_cancelled"), ({"start_hours": -3}, "event_ended")],
)
async def test_cancelled_or_past_event_refuses_an_rsvp(organizer, volunteer, fields, code):
    response = await set_rsvp(volunteer, await create_event(organizer, **fields))

    assert (response.status_code, response.json()["code"]) == (409, code)


async def test_concurrent_rsvps_keep_the_count_exact(organizer, create_account):
    event = await create_event(organizer)
    answers = [(await create_account(), status) for status in ["going", "going", "notGoing"] * 6]
    await asyncio.gather(*(set_rsvp(account, event) for account, _ in answers[:9]))

    await asyncio.gather(*(set_rsvp(account, event, status) for account, status in answers * 3))

    assert await get_going_count(organizer, event) == 12


@pytest.mark.parametrize("status", ["going", "notGoing"])
async def test_deleted_user_is_not_counted(organizer, volunteer, session_factory, status):
    event = await create_event(organizer)
    await set_rsvp(organizer, event)
    await set_rsvp(volunteer, event, status)

    await delete_user_row(session_factory, volunteer)

    assert await get_going_count(organizer, event) == 1
