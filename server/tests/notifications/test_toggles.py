import pytest

from tests.support.feed import create_event, create_post, set_rsvp


@pytest.mark.parametrize(
    ("toggles", "expected_kinds"),
    [
        ({}, {"post", "event", "team"}),
        ({"notifyNews": False}, {"event", "team"}),
        ({"notifyEvents": False}, {"post", "team"}),
        ({"notifyTeam": False}, {"post", "event"}),
        ({"pushEnabled": False}, set()),
    ],
)
async def test_toggles_select_what_is_delivered(organizer, member, team, toggles, expected_kinds):
    event = await create_event(organizer)
    await set_rsvp(member, event)
    await member.patch("/me", json=toggles)

    await create_post(organizer)
    await organizer.patch(f"/events/{event['id']}", json={"cancelled": True})
    await organizer.patch(f"/teams/{team['id']}", json={"meetPlace": "The library"})

    items = await member.list_items("/notifications")
    assert {item["subjectKind"] for item in items} == expected_kinds
