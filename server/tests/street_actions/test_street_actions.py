from datetime import timedelta

import pytest

from tests.support.actions import STREET_ACTION_FIELDS, create_street_action


@pytest.fixture
async def path(organizer):
    return f"/street-actions/{(await create_street_action(organizer))['id']}"


async def test_list_has_upcoming_actions_soonest_first(organizer, volunteer):
    later = await create_street_action(organizer, timedelta(days=3))
    sooner = await create_street_action(organizer, timedelta(days=1))
    await create_street_action(organizer, timedelta(hours=-1))

    assert await volunteer.list_items("/street-actions") == [sooner, later]


async def test_action_that_just_started_is_still_listed(organizer, volunteer):
    action = await create_street_action(organizer, timedelta(minutes=-10))

    assert await volunteer.list_items("/street-actions") == [action]


async def test_organizer_lists_past_actions_latest_first(organizer):
    earlier = await create_street_action(organizer, timedelta(days=-3))
    later = await create_street_action(organizer, timedelta(days=-1))
    await create_street_action(organizer, timedelta(days=1))

    assert await organizer.list_items("/street-actions", past=True) == [later, earlier]


async def test_volunteer_cannot_list_past_actions(volunteer):
    assert (await volunteer.get("/street-actions?past=true")).status_code == 403


async def test_search_ignores_case(organizer):
    await create_street_action(organizer)
    expected = await create_street_action(organizer, title="Poster run")

    assert await organizer.list_items("/street-actions", search="POSTER") == [expected]


async def test_update_changes_only_the_given_fields(organizer, path):
    original = await organizer.get_json(path)

    await organizer.patch(path, json={"meetPlace": "Café A&B"})

    assert await organizer.get_json(path) == original | {"meetPlace": "Café A&B"}


async def test_deleted_action_is_not_found(organizer, path):
    await organizer.delete(path)

    assert (await organizer.get(path)).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", ""), ("PATCH", "/{id}"), ("DELETE", "/{id}")]
)
async def test_volunteer_cannot_write_street_actions(organizer, volunteer, method, suffix):
    path = "/street-actions" + suffix.format_map(await create_street_action(organizer))

    assert (await volunteer.request(method, path, json=STREET_ACTION_FIELDS)).status_code == 403


@pytest.mark.parametrize("fields", [{"lat": 91}, {"meetPlace": ""}, {"startsAt": None}])
async def test_invalid_field_is_named(organizer, fields):
    response = await organizer.post("/street-actions", json=STREET_ACTION_FIELDS | fields)

    assert response.json()["fieldErrors"].keys() == fields.keys()
