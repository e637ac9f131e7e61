import pytest

from stoopside.buildings import service
from stoopside.buildings.service import extract_house_number
from tests.support.campaigns import TEAM_FIELDS, get_totals, log_doors


def patch_building(account, building, **fields):
    return account.patch(f"/buildings/{building['id']}", json=fields)


async def list_street_totals(account, campaign):
    streets = await account.list_items(f"/campaigns/{campaign['id']}/streets")
    return [(street["name"], street["doorsKnocked"], street["doorTotal"]) for street in streets]


async def test_streets_are_in_natural_order(volunteer, campaign, create_building):
    await create_building(streetName="West 10 Street")
    await create_building(streetName="West 2 Street")

    names = [name for name, *_ in await list_street_totals(volunteer, campaign)]
    assert names == ["West 2 Street", "West 10 Street"]


async def test_two_spellings_share_a_street(volunteer, campaign, create_building):
    await create_building(streetName="West 120 Street")
    await create_building(streetName="WEST  120TH STREET")

    assert await list_street_totals(volunteer, campaign) == [("West 120 Street", 0, 20)]


async def test_moving_a_building_moves_its_doors(organizer, campaign, building):
    await log_doors(organizer, building, 4)

    await patch_building(organizer, building, streetName="Lenox Avenue", doorCount=12)

    assert await list_street_totals(organizer, campaign) == [
        ("Lenox Avenue", 4, 12),
        ("West 120 Street", 0, 0),
    ]


async def test_deleting_a_building_subtracts_its_doors(organizer, building, create_building):
    neighbour = await create_building()
    await log_doors(organizer, building, 4)
    await log_doors(organizer, neighbour, 1)

    await organizer.delete(f"/buildings/{building['id']}")

    assert await get_totals(organizer, neighbour) == (1, 1, 1)


async def test_door_count_cannot_fall_below_doors_knocked(organizer, building):
    await log_doors(organizer, building, 4)

    response = await patch_building(organizer, building, doorCount=3)

    assert list(response.json()["fieldErrors"]) == ["doorCount"]


async def test_building_above_the_campaigns_limit_is_refused(organizer, building, monkeypatch):
    monkeypatch.setattr(service, "MAX_BUILDINGS_PER_CAMPAIGN", 1)
    path = f"/campaigns/{building['campaignId']}/buildings"

    response = await organizer.post(path, json=building | {"address": "7 West 120 Street"})

    assert (response.status_code, response.json()["code"]) == (409, "too_many_buildings")


async def test_duplicate_address_is_refused(organizer, building, create_building):
    response = await patch_building(organizer, await create_building(), address=building["address"])

    assert list(response.json()["fieldErrors"]) == ["address"]


async def test_team_of_another_campaign_is_refused(organizer, building, create_campaign):
    other_campaign = await create_campaign()
    team = await organizer.create_record(f"/campaigns/{other_campaign['id']}/teams", TEAM_FIELDS)

    response = await patch_building(organizer, building, teamId=team["id"])

    assert list(response.json()["fieldErrors"]) == ["teamId"]


@pytest.mark.parametrize("mark", ["started", "done"])
async def test_lead_mark_sets_the_status(lead, building, mark):
    assert (await patch_building(lead, building, status=mark)).json()["status"] == mark


async def test_clearing_the_mark_restores_the_counted_status(lead, building):
    await log_doors(lead, building, 1)
    await patch_building(lead, building, status="done")

    assert (await patch_building(lead, building, status="todo")).json()["status"] == "started"


async def test_teammate_sets_the_access_status(member, building):
    response = await patch_building(member, building, accessStatus="vacant")

    assert response.json()["accessStatus"] == "vacant"


async def test_teammate_cannot_mark_a_building(member, building):
    assert (await patch_building(member, building, status="done")).status_code == 403


async def test_lead_cannot_reassign_a_building(lead, building):
    assert (await patch_building(lead, building, teamId=None)).status_code == 403


async def test_lead_cannot_mark_a_building_of_another_team(lead, create_building, create_team):
    building = await create_building(teamId=(await create_team())["id"])

    assert (await patch_building(lead, building, status="done")).status_code == 403


async def test_lead_cannot_mark_a_building_of_a_draft(lead, building, set_campaign_status):
    await set_campaign_status("draft")

    assert (await patch_building(lead, building, status="done")).status_code == 404


@pytest.mark.parametrize(
    ("address", "street_name", "expected"),
    [
        ("146a West 120th Street", "West 120 Street", "146A"),
        ("Hauptstraße 7", "Hauptstraße", "7"),
        ("3 Main St (rear entrance)", "Main St", "3"),
        ("Graham Court", "Powell Blvd", "Graham Court"),
    ],
)
def test_house_number_is_the_address_without_its_street(address, street_name, expected):
    assert extract_house_number(address, street_name) == expected
