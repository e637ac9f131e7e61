from datetime import date

import pytest

from stoopside.campaigns.models import Campaign, CampaignStatus
from stoopside.results.pace import compute_needed_pace, list_day_totals
from tests.support.campaigns import log_doors

TEN_DAYS = Campaign(
    starts_on=date(2030, 1, 11), ends_on=date(2030, 1, 20), status=CampaignStatus.OPEN
)


@pytest.fixture
def path(campaign):
    return f"/campaigns/{campaign['id']}/results"


@pytest.mark.parametrize(("day", "expected_pace"), [(1, 10), (18, 34), (20, 100), (21, None)])
def test_pace_spreads_the_remaining_doors_over_the_remaining_days(day, expected_pace):
    assert compute_needed_pace(TEN_DAYS, 100, date(2030, 1, day)) == expected_pace


def test_days_without_logs_are_listed_as_zero():
    days = list_day_totals(TEN_DAYS, {date(2030, 1, 12): 5}, today=date(2030, 1, 13))

    assert [day.knocked for day in days] == [0, 5, 0]


async def test_log_counts_on_its_day_in_the_movements_time_zone(organizer, building, path):
    await log_doors(organizer, building, 4, loggedAt="2024-03-02T03:00:00Z")

    assert (await organizer.get_json(path))["days"][0] == {"day": "2024-03-01", "knocked": 4}


async def test_outcomes_add_up_to_the_doors_knocked(organizer, building, path):
    await log_doors(organizer, building, 10, answered=4, notHome=3, refused=1)

    outcomes = (await organizer.get_json(path))["outcomes"]

    assert outcomes == {"answered": 4, "notHome": 3, "refused": 1, "unrecorded": 2}


async def test_rejected_log_counts_only_as_a_recount(organizer, building, path):
    await log_doors(organizer, building, 11)

    results = await organizer.get_json(path)

    assert (results["doorsKnocked"], results["recountCount"]) == (0, 1)


async def test_results_list_each_teams_progress(organizer, team, building, path):
    await log_doors(organizer, building, 4)

    assert (await organizer.get_json(path))["teams"] == [
        {"id": team["id"], "name": "Team 1", "doorTotal": 10, "doorsKnocked": 4}
    ]


async def test_team_results_omit_other_buildings(lead, team, building, create_building, path):
    await log_doors(lead, building, 4)
    await log_doors(lead, await create_building(), 5)

    results = await lead.get_json(path, teamId=team["id"])

    assert (results["doorsKnocked"], results["doorTarget"]) == (4, 10)


async def test_campaign_results_return_403_for_a_lead(lead, path):
    assert (await lead.get(path)).status_code == 403


async def test_team_results_return_403_for_a_member(member, team, path):
    assert (await member.get(path, params={"teamId": team["id"]})).status_code == 403
