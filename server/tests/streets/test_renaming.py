from tests.support.campaigns import get_totals, log_doors
from tests.support.planning import build_csv, import_file, list_records


def rename_street(account, building, name):
    return account.patch(f"/streets/{building['streetId']}", json={"name": name})


async def test_rename_rewrites_the_addresses(organizer, building):
    await rename_street(organizer, building, "Baldwin Way")

    assert (await organizer.get_json(f"/buildings/{building['id']}"))[
        "address"
    ] == "100 Baldwin Way"


async def test_rename_to_another_street_merges_them(organizer, campaign, building, create_building):
    await create_building(streetName="Lenox Avenue")

    await rename_street(organizer, building, "LENOX AVENUE")

    [street] = await list_records(organizer, campaign, "streets")
    assert (street["name"], street["doorTotal"]) == ("Lenox Avenue", 20)


async def test_merge_keeps_logs(organizer, building, create_building):
    await log_doors(organizer, await create_building(streetName="Lenox Avenue"), 2)
    await log_doors(organizer, building, 3)

    await rename_street(organizer, building, "Lenox Avenue")

    assert await get_totals(organizer, building) == (3, 5, 5)


async def test_import_after_a_merge_duplicates_nothing(organizer, campaign):
    content = build_csv("5 Avenue,1,40.8,-73.95,4", "Fifth Avenue,2,40.8,-73.95,4")
    await import_file(organizer, campaign, content)
    first_street, _ = await list_records(organizer, campaign, "streets")
    await organizer.patch(f"/streets/{first_street['id']}", json={"name": "Fifth Avenue"})

    assert (await import_file(organizer, campaign, content))["newBuildingCount"] == 0


async def test_rename_returns_403_for_a_lead(lead, building):
    assert (await rename_street(lead, building, "Baldwin Way")).status_code == 403
