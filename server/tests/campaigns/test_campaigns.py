import pytest

from tests.support.campaigns import CAMPAIGN_FIELDS, log_doors


async def test_volunteer_cannot_create_a_campaign(volunteer):
    assert (await volunteer.post("/campaigns", json=CAMPAIGN_FIELDS)).status_code == 403


async def test_draft_is_not_listed_for_volunteers(volunteer, create_campaign):
    await create_campaign(status="draft")

    assert await volunteer.list_items("/campaigns") == []


@pytest.mark.parametrize("suffix", ["", "/streets", "/buildings", "/teams"])
async def test_draft_is_not_found_for_volunteers(volunteer, create_campaign, suffix):
    draft = await create_campaign(status="draft")

    assert (await volunteer.get(f"/campaigns/{draft['id']}{suffix}")).status_code == 404


async def test_open_campaign_needs_an_area(organizer, create_campaign):
    draft = await create_campaign(status="draft", areaPolygon=None)

    response = await organizer.patch(f"/campaigns/{draft['id']}", json={"status": "open"})

    assert response.json()["fieldErrors"] == {"areaPolygon": "An open campaign needs an area."}


@pytest.mark.parametrize(
    ("ring", "expected_message"),
    [
        ([[0, 0], [1, 1], [0, 0]], "An area needs at least three corners."),
        ([[0, 0], [1, 1], [1, 0], [0, 1], [0, 0]], "The outline crosses itself."),
    ],
)
async def test_invalid_outline_is_refused_with_its_reason(organizer, ring, expected_message):
    area = {"type": "Polygon", "coordinates": [ring]}

    response = await organizer.post("/campaigns", json=CAMPAIGN_FIELDS | {"areaPolygon": area})

    assert response.json()["fieldErrors"] == {"areaPolygon": expected_message}


async def test_end_before_start_is_refused(organizer, campaign):
    response = await organizer.patch(f"/campaigns/{campaign['id']}", json={"endsOn": "2029-01-01"})

    assert list(response.json()["fieldErrors"]) == ["endsOn"]


async def test_repeated_signup_succeeds(volunteer, campaign):
    await volunteer.put(f"/campaigns/{campaign['id']}/signup")

    response = await volunteer.put(f"/campaigns/{campaign['id']}/signup")

    assert response.json()["isSignedUp"] is True


async def test_closed_campaign_refuses_signups(volunteer, campaign, set_campaign_status):
    await set_campaign_status("closed")

    response = await volunteer.put(f"/campaigns/{campaign['id']}/signup")

    assert (response.status_code, response.json()["code"]) == (409, "campaign_closed")


async def test_withdrawing_leaves_the_team(member, campaign, team):
    await member.delete(f"/campaigns/{campaign['id']}/signup")

    assert (await member.get_json(f"/teams/{team['id']}"))["memberCount"] == 0


async def test_deleting_a_campaign_deletes_its_logs(organizer, member, campaign, building):
    await log_doors(member, building, 2)

    await organizer.delete(f"/campaigns/{campaign['id']}")

    assert await member.list_items("/me/door-logs") == []


async def test_pages_cover_every_campaign_once(volunteer, create_campaign):
    expected_ids = [(await create_campaign())["id"] for _ in range(3)]

    first_page = await volunteer.get_json("/campaigns", limit=2)
    last_page = await volunteer.get_json("/campaigns", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [campaign["id"] for campaign in first_page["items"] + last_page["items"]]
    assert (sorted(listed_ids), last_page["nextCursor"]) == (sorted(expected_ids), None)
