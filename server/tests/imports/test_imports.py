import asyncio

import shapely

from stoopside.buildings import bulk
from stoopside.imports import storage
from stoopside.imports.limits import MAX_FILE_SIZE
from tests.support.campaigns import get_totals, log_doors
from tests.support.planning import (
    build_csv,
    build_grid_file,
    import_file,
    list_records,
    post_import,
)

ONE_BUILDING = build_csv("Main St,1,40.8,-73.95,4")


async def test_import_stores_streets_with_their_doors(organizer, campaign):
    rows = ["Main St,1,40.8,-73.95,4", "Main St,2,40.8,-73.95,5", "Oak St,1,40.8,-73.95,"]

    await import_file(organizer, campaign, build_csv(*rows))

    streets = await list_records(organizer, campaign, "streets")
    assert [(s["name"], s["doorTotal"]) for s in streets] == [("Main St", 9), ("Oak St", 1)]


async def test_number_follows_the_street_where_that_is_the_custom(organizer, campaign):
    await import_file(organizer, campaign, build_csv("Kerkstraat,7,40.8,-73.95,1"))

    [building] = await list_records(organizer, campaign, "buildings")
    assert building["address"] == "Kerkstraat 7"


async def test_import_stores_every_batch(organizer, campaign, monkeypatch):
    monkeypatch.setattr(bulk, "BATCH_SIZE", 50)

    await import_file(organizer, campaign, build_grid_file())

    assert len(await list_records(organizer, campaign, "buildings")) == 120


async def test_dry_run_stores_nothing(organizer, campaign):
    result = await import_file(organizer, campaign, ONE_BUILDING, dryRun=True)

    assert result["buildingCount"] == 1
    assert await list_records(organizer, campaign, "buildings") == []


async def test_rows_outside_the_area_are_skipped(organizer, campaign):
    content = build_csv("Main St,1,40.8,-73.95,4", "Main St,1,40.6,-73.95,4")

    result = await import_file(organizer, campaign, content)

    assert result["skippedRows"] == [{"rowNumber": 3, "reason": "outside_area"}]


async def test_campaign_without_area_gets_the_outline(organizer, create_campaign):
    campaign = await create_campaign(areaPolygon=None, status="draft")

    result = await import_file(organizer, campaign, build_grid_file())

    area = (await organizer.get_json(f"/campaigns/{campaign['id']}"))["areaPolygon"]
    assert shapely.Polygon(area["coordinates"][0]).contains(shapely.MultiPoint(result["positions"]))


async def test_concurrent_imports_duplicate_nothing(organizer, campaign):
    await asyncio.gather(*(import_file(organizer, campaign, ONE_BUILDING) for _ in range(3)))

    assert len(await list_records(organizer, campaign, "buildings")) == 1


async def test_import_recognizes_a_building_entered_by_form(organizer, campaign, create_building):
    await create_building(address="1 a Main St", streetName="Main St")

    result = await import_file(organizer, campaign, build_csv("MAIN ST,1A,40.8,-73.95,"))

    assert (result["newBuildingCount"], result["updatedBuildingCount"]) == (0, 0)


async def test_repeated_import_keeps_logs(organizer, campaign):
    await import_file(organizer, campaign, ONE_BUILDING)
    [building] = await list_records(organizer, campaign, "buildings")
    await log_doors(organizer, building, 3)

    await import_file(organizer, campaign, build_csv("Main St,1,40.8,-73.95,2"))

    assert await get_totals(organizer, building) == (3, 3, 3)


async def test_repeated_import_corrects_the_doors_of_an_unvisited_building(organizer, campaign):
    await import_file(organizer, campaign, ONE_BUILDING, columnMapping={"doors": None})

    result = await import_file(organizer, campaign, ONE_BUILDING)

    [street] = await list_records(organizer, campaign, "streets")
    assert (result["updatedBuildingCount"], street["doorTotal"]) == (1, 4)


async def test_import_over_the_campaign_limit_stores_nothing(organizer, campaign, monkeypatch):
    monkeypatch.setattr(storage, "MAX_BUILDINGS_PER_CAMPAIGN", 100)

    response = await post_import(organizer, campaign, build_grid_file())

    assert response.json()["code"] == "too_many_buildings"
    assert await list_records(organizer, campaign, "streets") == []


async def test_refusal_lists_the_columns_to_choose_from(organizer, campaign):
    response = await post_import(organizer, campaign, b"Main St,1,40.8,-73.95")

    assert (response.status_code, response.json()["code"]) == (422, "unusable_columns")
    assert response.json()["columns"][0] == {"name": "Column 1", "examples": ["Main St"]}


async def test_import_returns_422_for_an_unknown_mapping_field(organizer, campaign):
    response = await post_import(organizer, campaign, ONE_BUILDING, columnMapping={"flats": "x"})

    assert response.status_code == 422


async def test_import_returns_413_for_a_file_over_50_mb(organizer, campaign):
    assert (await post_import(organizer, campaign, bytes(MAX_FILE_SIZE + 1))).status_code == 413


async def test_import_returns_403_for_a_volunteer(volunteer, campaign):
    assert (await post_import(volunteer, campaign, ONE_BUILDING)).status_code == 403
