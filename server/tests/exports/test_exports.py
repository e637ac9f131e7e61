import codecs
import csv
import io

import pytest

from tests.support.actions import create_petition
from tests.support.campaigns import log_doors
from tests.support.feed import create_event
from tests.support.planning import import_file, list_records


@pytest.fixture
def buildings_path(campaign):
    return f"/campaigns/{campaign['id']}/buildings.csv"


@pytest.fixture
async def event_path(organizer):
    return f"/events/{(await create_event(organizer))['id']}"


@pytest.fixture
async def petition_path(organizer):
    return f"/petitions/{(await create_petition(organizer))['id']}"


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


async def test_lead_cannot_export_the_whole_campaign(lead, buildings_path):
    assert (await lead.get(buildings_path)).status_code == 403


async def test_lead_cannot_export_attendees(lead, event_path):
    assert (await lead.get(f"{event_path}/attendees.csv")).status_code == 403


async def test_lead_cannot_export_signers(lead, petition_path):
    assert (await lead.get(f"{petition_path}/signers.csv")).status_code == 403
