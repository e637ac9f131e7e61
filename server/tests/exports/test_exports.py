import codecs
import csv
import io

import pytest

from tests.support.campaigns import log_doors
from tests.support.planning import import_file, list_records

EVENT_FIELDS = {
    "title": "Rally",
    "description": "Bring a sign.",
    "startsAt": "2090-01-05T15:00:00Z",
    "endsAt": "2090-01-05T17:00:00Z",
    "placeName": "Marcus Garvey Park",
    "lat": 40.8,
    "lng": -73.94,
}


@pytest.fixture
def buildings_path(campaign):
    return f"/campaigns/{campaign['id']}/buildings.csv"


@pytest.fixture
async def event_path(organizer):
    return f"/events/{(await organizer.create_record('/events', EVENT_FIELDS))['id']}"


@pytest.fixture
async def petition_path(organizer):
    fields = {"title": "Keep the heat on", "body": "Pass the bill.", "goal": 100}
    return f"/petitions/{(await organizer.create_record('/petitions', fields))['id']}"


async def download_rows(account, path, **params):
    response = (await account.get(path, params=params)).raise_for_status()
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def test_building_export_has_the_counted_tallies(organizer, building, buildings_path):
    await log_doors(organizer, building, 6, answered=3, refused=1)
    await log_doors(organizer, building, 9, answered=9)

    [row] = await download_rows(organizer, buildings_path)

    assert (row["doors_knocked"], row["answered"], row["refused"]) == ("6", "3", "1")


async def test_building_export_imports_again(
    organizer, create_campaign, create_building, buildings_path
):
    original = await create_building(streetName="=Allée, des Cités")
    other_campaign = await create_campaign()

    await import_file(organizer, other_campaign, (await organizer.get(buildings_path)).content)

    [copy] = await list_records(organizer, other_campaign, "buildings")
    assert all(copy[name] == original[name] for name in ("address", "lat", "lng", "doorCount"))


async def test_export_starts_with_a_byte_order_mark(organizer, buildings_path):
    assert (await organizer.get(buildings_path)).content.startswith(codecs.BOM_UTF8)


async def test_lead_exports_only_their_team(lead, team, building, create_building, buildings_path):
    await create_building()

    rows = await download_rows(lead, buildings_path, teamId=team["id"])

    assert [row["address"] for row in rows] == [building["address"]]


async def test_attendee_export_lists_only_those_going(organizer, volunteer, event_path):
    await volunteer.put(f"{event_path}/rsvp", json={"status": "going"})
    await organizer.put(f"{event_path}/rsvp", json={"status": "notGoing"})

    rows = await download_rows(organizer, f"{event_path}/attendees.csv")

    assert [(row["name"], row["email"]) for row in rows] == [("Maya Brooks", volunteer.email)]


@pytest.mark.parametrize(("name", "cell"), [("=1+1", "'=1+1"), ("Zoë;@A1", "Zoë;'@A1")])
async def test_signer_name_stays_text(organizer, create_account, petition_path, name, cell):
    await (await create_account(name)).put(f"{petition_path}/signature")

    [row] = await download_rows(organizer, f"{petition_path}/signers.csv")

    assert row["name"] == cell


async def test_exports_return_403_for_a_lead(lead, buildings_path, event_path, petition_path):
    paths = [buildings_path, f"{event_path}/attendees.csv", f"{petition_path}/signers.csv"]

    assert [(await lead.get(path)).status_code for path in paths] == [403, 403, 403]
