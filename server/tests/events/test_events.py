import pytest

from tests.support.feed import build_event, create_event, set_rsvp


async def list_titles(account, **params):
    return [event["title"] for event in await account.list_items("/events", **params)]


async def test_list_has_running_and_future_events_by_start(organizer):
    await create_event(organizer, title="Future")
    await create_event(organizer, title="Running", start_hours=-48, end_hours=48)
    await create_event(organizer, title="Past", start_hours=-48)

    assert await list_titles(organizer) == ["Running", "Future"]


async def test_list_starts_at_the_phones_day(organizer):
    starts_at = "2030-03-09T23:30:00-05:00"
    await create_event(organizer, title="Late", startsAt=starts_at, endsAt="2030-03-10T05:00:00Z")
    await create_event(organizer, title="Vigil", startsAt=starts_at, endsAt="2030-03-10T07:00:00Z")

    assert await list_titles(organizer, **{"from": "2030-03-10T00:00:00-05:00"}) == ["Vigil"]


async def test_past_events_are_listed_newest_first(organizer):
    await create_event(organizer, title="Older", start_hours=-96)
    await create_event(organizer, title="Newer", start_hours=-48)
    await create_event(organizer, title="Future")

    assert await list_titles(organizer, past=True) == ["Newer", "Older"]


async def test_running_event_is_not_past(organizer):
    await create_event(organizer, start_hours=-48, end_hours=48)

    assert await list_titles(organizer, past=True) == []


async def test_going_filter_lists_only_my_events(organizer, volunteer):
    await set_rsvp(volunteer, await create_event(organizer, title="Mine"))
    await set_rsvp(volunteer, await create_event(organizer, title="Declined"), "notGoing")
    await set_rsvp(organizer, await create_event(organizer, title="Theirs"))

    assert await list_titles(volunteer, going=True) == ["Mine"]


async def test_featured_filter_omits_cancelled_events(organizer):
    await create_event(organizer, title="Featured", featured=True)
    await create_event(organizer, title="Cancelled", featured=True, cancelled=True)
    await create_event(organizer, title="Plain")

    assert await list_titles(organizer, featured=True) == ["Featured"]


async def test_search_matches_part_of_the_title(organizer):
    await create_event(organizer, title="Tenant assembly")
    await create_event(organizer, title="Rally")

    assert await list_titles(organizer, search="ASSEM") == ["Tenant assembly"]


async def test_end_before_start_is_refused(organizer):
    event = await create_event(organizer)

    response = await organizer.patch(f"/events/{event['id']}", json={"endsAt": "2020-01-01T00:00Z"})

    assert list(response.json()["fieldErrors"]) == ["endsAt"]


@pytest.mark.parametrize(("method", "path"), [("POST", ""), ("PATCH", "/{}"), ("DELETE", "/{}")])
async def test_volunteer_cannot_write_events(organizer, volunteer, method, path):
    url = "/events" + path.format((await create_event(organizer))["id"])

    assert (await volunteer.request(method, url, json=build_event())).status_code == 403
