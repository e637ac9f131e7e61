import asyncio
from collections import Counter

import pytest

from tests.support.campaigns import log_doors
from tests.support.planning import (
    build_grid_file,
    import_file,
    list_records,
    post_split,
    split_campaign,
)


@pytest.fixture(autouse=True)
async def imported_grid(organizer, campaign):
    return await import_file(organizer, campaign, build_grid_file())


async def test_split_assigns_the_previewed_doors(organizer, campaign):
    preview = await split_campaign(organizer, campaign, 3, dryRun=True)

    result = await split_campaign(organizer, campaign, 3)

    door_counts = Counter()
    for building in await list_records(organizer, campaign, "buildings"):
        door_counts[building["teamId"]] += building["doorCount"]
    assert [door_counts[team["id"]] for team in result["teams"]] == [
        team["doorCount"] for team in preview["teams"]
    ]


async def test_split_creates_numbered_teams_with_the_capacity(organizer, campaign):
    await split_campaign(organizer, campaign, 2, capacity=6)

    teams = await list_records(organizer, campaign, "teams")
    assert [(team["name"], team["capacity"]) for team in teams] == [("Team 1", 6), ("Team 2", 6)]


async def test_dry_run_creates_no_team(organizer, campaign):
    await split_campaign(organizer, campaign, 3, dryRun=True)

    assert await list_records(organizer, campaign, "teams") == []


async def test_walk_starts_at_the_suggested_meeting_point(organizer, campaign):
    [team] = (await split_campaign(organizer, campaign, 1))["teams"]

    walk = await organizer.list_items(f"/teams/{team['id']}/buildings")

    assert walk[0]["address"] == team["meetPlace"]


async def test_repeated_split_changes_nothing(organizer, campaign):
    first_result = await split_campaign(organizer, campaign, 3)

    assert await split_campaign(organizer, campaign, 3) == first_result


async def test_split_shares_only_the_remaining_doors(organizer, campaign, building, imported_grid):
    await log_doors(organizer, building, 6)

    result = await split_campaign(organizer, campaign, 2)

    assert result["doorCount"] == imported_grid["doorCount"] + 4


async def test_split_keeps_members(organizer, campaign, team, member):
    await split_campaign(organizer, campaign, 3)

    assert (await member.get_json(f"/campaigns/{campaign['id']}"))["myTeam"]["id"] == team["id"]


async def test_split_leaves_a_finished_building_with_its_team(organizer, campaign, team, building):
    log = await log_doors(organizer, building, 10)

    await split_campaign(organizer, campaign, 3)

    [team_log] = await organizer.list_items(f"/teams/{team['id']}/door-logs")
    assert team_log["id"] == log["id"]


async def test_split_keeps_a_meeting_point_that_an_organizer_chose(organizer, campaign, team):
    await split_campaign(organizer, campaign, 3)

    assert await organizer.get_json(f"/teams/{team['id']}") == team


async def test_smaller_split_removes_only_unused_teams(organizer, campaign, create_canvasser):
    await create_canvasser((await split_campaign(organizer, campaign, 3))["teams"][2])

    await split_campaign(organizer, campaign, 2)

    teams = await list_records(organizer, campaign, "teams")
    assert [team["name"] for team in teams] == ["Team 1", "Team 3"]


async def test_split_returns_422_below_the_teams_in_use(organizer, campaign, create_canvasser):
    for team in (await split_campaign(organizer, campaign, 2))["teams"]:
        await create_canvasser(team)

    assert (await post_split(organizer, campaign, 1)).status_code == 422


async def test_concurrent_splits_create_each_team_once(organizer, campaign):
    await asyncio.gather(*(post_split(organizer, campaign, 3) for _ in range(2)))

    assert len(await list_records(organizer, campaign, "teams")) == 3


@pytest.mark.parametrize("team_count", [0, 121, 501])
async def test_split_returns_422_for_an_impossible_team_count(organizer, campaign, team_count):
    assert "teamCount" in (await post_split(organizer, campaign, team_count)).json()["fieldErrors"]


async def test_split_returns_409_without_buildings(organizer, create_campaign):
    response = await post_split(organizer, await create_campaign(), 2)

    assert (response.status_code, response.json()["code"]) == (409, "nothing_to_split")


async def test_split_returns_403_for_a_lead(lead, campaign):
    assert (await post_split(lead, campaign, 2)).status_code == 403
