from datetime import timedelta

import pytest
from sqlalchemy import update

from stoopside.buildings.models import Building
from tests.support.campaigns import log_doors


@pytest.fixture
def read_changes(member, campaign):
    async def read_changes(max_age_seconds=60):
        path = f"/campaigns/{campaign['id']}/building-changes"
        return await member.get_json(path, maxAgeSeconds=max_age_seconds)

    return read_changes


@pytest.fixture
async def log_from_an_hour_ago(session_factory, member, building):
    await log_doors(member, building, 3)
    async with session_factory.begin() as session:
        changed_at = Building.changed_at - timedelta(hours=1)
        await session.execute(update(Building).values(changed_at=changed_at))


async def test_only_the_logged_building_is_listed(read_changes, member, building, create_building):
    await create_building()

    await log_doors(member, building, 3)

    changes = await read_changes()
    assert changes["buildings"] == [await member.get_json(f"/buildings/{building['id']}")]


@pytest.mark.parametrize(("max_age_seconds", "expected_count"), [(60, 0), (7200, 1), (10**30, 1)])
async def test_change_is_listed_only_within_the_max_age(
    read_changes, log_from_an_hour_ago, max_age_seconds, expected_count
):
    assert len((await read_changes(max_age_seconds))["buildings"]) == expected_count


async def test_checksum_sums_id_prefixes_and_versions(read_changes, building, create_building):
    buildings = [building, await create_building()]

    changes = await read_changes()

    assert changes["checksum"] == sum(int(b["id"][:8], 16) + b["version"] for b in buildings)


async def test_campaign_without_buildings_has_no_changes(read_changes):
    assert await read_changes() == {"buildings": [], "checksum": 0}


async def test_buildings_of_a_deleted_team_are_listed(read_changes, organizer, team, building):
    await organizer.delete(f"/teams/{team['id']}")

    [changed_building] = (await read_changes())["buildings"]
    assert (changed_building["id"], changed_building["teamId"]) == (building["id"], None)


async def test_changes_of_a_draft_are_hidden_from_volunteers(member, campaign, set_campaign_status):
    await set_campaign_status("draft")

    response = await member.get(f"/campaigns/{campaign['id']}/building-changes")

    assert response.status_code == 404
