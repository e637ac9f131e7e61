import asyncio
from collections import Counter

import pytest

from stoopside.teams import service
from tests.support.campaigns import TEAM_FIELDS, log_doors


def join_team(account, team):
    return account.put(f"/teams/{team['id']}/membership")


async def test_joined_team_is_my_team(member, campaign, team):
    assert (await member.get_json(f"/campaigns/{campaign['id']}"))["myTeam"]["id"] == team["id"]


async def test_join_team_returns_409_without_signup(volunteer, team):
    response = await join_team(volunteer, team)

    assert (response.status_code, response.json()["code"]) == (409, "not_signed_up")


async def test_join_team_returns_409_when_team_is_full(create_canvasser, create_team):
    team = await create_team(capacity=1)
    await create_canvasser(team)

    response = await join_team(await create_canvasser(), team)

    assert (response.status_code, response.json()["code"]) == (409, "team_full")


async def test_repeated_join_of_a_full_team_succeeds(create_canvasser, create_team):
    team = await create_team(capacity=1)
    account = await create_canvasser(team)

    assert (await join_team(account, team)).json()["memberCount"] == 1


async def test_concurrent_joins_never_exceed_capacity(create_canvasser, create_team):
    team = await create_team(capacity=3)
    accounts = [await create_canvasser() for _ in range(16)]

    responses = await asyncio.gather(*(join_team(account, team) for account in accounts))

    assert Counter(response.status_code for response in responses) == {200: 3, 409: 13}


async def test_concurrent_joins_put_a_user_in_one_team(create_canvasser, create_team):
    account = await create_canvasser()
    teams = [await create_team() for _ in range(8)]

    responses = await asyncio.gather(*(join_team(account, team) for team in teams))

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 1, "already_in_team": 7}


async def test_leaving_allows_joining_another_team(member, team, create_team):
    await member.delete(f"/teams/{team['id']}/membership")

    assert (await join_team(member, await create_team())).status_code == 200


async def test_roster_lists_the_lead_first(member, lead, team):
    roster = await member.list_items(f"/teams/{team['id']}/members")

    assert [entry["userId"] for entry in roster] == [lead.id, member.id]


async def test_roster_is_hidden_from_other_volunteers(volunteer, team):
    assert (await volunteer.get(f"/teams/{team['id']}/members")).status_code == 403


async def test_capacity_cannot_fall_below_member_count(organizer, member, lead, team):
    response = await organizer.patch(f"/teams/{team['id']}", json={"capacity": 1})

    assert list(response.json()["fieldErrors"]) == ["capacity"]


@pytest.mark.parametrize("meet_at", ["1970-01-01T00:00:00+01:00", "2200-12-31T23:30:00-01:00"])
async def test_meeting_time_whose_utc_year_is_out_of_range_is_refused(organizer, team, meet_at):
    response = await organizer.patch(f"/teams/{team['id']}", json={"meetAt": meet_at})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["meetAt"])


async def test_meeting_change_is_mailed_in_local_time(organizer, member, team, mail_sink):
    await organizer.patch(f"/teams/{team['id']}", json={"meetAt": "2030-01-05T16:00:00Z"})

    [mail] = mail_sink.mails
    assert mail.recipient == member.email
    assert "Saturday, January 5 at 11:00 AM" in mail.text


async def test_renaming_a_team_notifies_nobody(organizer, member, team, push_gateway):
    await organizer.patch(f"/teams/{team['id']}", json={"name": "North", "meetAt": team["meetAt"]})

    assert push_gateway.messages == []


async def test_deleting_a_team_unassigns_its_buildings_and_keeps_their_doors(
    organizer, member, team, building
):
    await log_doors(member, building, 4)

    await organizer.delete(f"/teams/{team['id']}")

    current = await organizer.get_json(f"/buildings/{building['id']}")
    assert (current["teamId"], current["doorsKnocked"]) == (None, 4)


async def test_team_above_the_campaigns_limit_is_refused(organizer, campaign, team, monkeypatch):
    monkeypatch.setattr(service, "MAX_TEAMS_PER_CAMPAIGN", 1)

    response = await organizer.post(f"/campaigns/{campaign['id']}/teams", json=TEAM_FIELDS)

    assert (response.status_code, response.json()["code"]) == (409, "too_many_teams")
