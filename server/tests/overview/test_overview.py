from datetime import timedelta

import pytest

from tests.support.actions import create_street_action
from tests.support.campaigns import log_doors
from tests.support.feed import create_comment, create_event, create_post


async def get_campaign_attention(organizer):
    [attention] = (await organizer.get_json("/overview"))["openCampaigns"]
    return attention


async def test_overview_counts_logs_that_need_a_recount(organizer, member, building):
    await log_doors(member, building, 2)
    await log_doors(member, building, 12)

    assert (await get_campaign_attention(organizer))["recountCount"] == 1


async def test_overview_counts_teams_without_a_lead(organizer, lead, create_team):
    await create_team()

    assert (await get_campaign_attention(organizer))["leaderlessTeamCount"] == 1


async def test_overview_counts_volunteers_without_a_team(organizer, member, create_canvasser):
    await create_canvasser()

    assert (await get_campaign_attention(organizer))["unassignedVolunteerCount"] == 1


async def test_overview_counts_a_comment_reported_twice_once(organizer, volunteer, create_account):
    comment = await create_comment(volunteer, await create_post(organizer))
    for _ in range(2):
        await (await create_account()).put(f"/comments/{comment['id']}/report")

    assert (await organizer.get_json("/overview"))["reportedCommentCount"] == 1


@pytest.mark.parametrize(("start_minutes", "expected_count"), [(60, 1), (-10, 1), (-60, 0)])
async def test_street_action_is_upcoming_until_its_grace_period_ends(
    organizer, start_minutes, expected_count
):
    await create_street_action(organizer, timedelta(minutes=start_minutes))

    assert (await organizer.get_json("/overview"))["upcomingStreetActionCount"] == expected_count


async def test_ended_and_cancelled_events_are_not_upcoming(organizer):
    await create_event(organizer, start_hours=-1)
    await create_event(organizer, start_hours=-3)
    await create_event(organizer, cancelled=True)

    assert (await organizer.get_json("/overview"))["upcomingEventCount"] == 1
