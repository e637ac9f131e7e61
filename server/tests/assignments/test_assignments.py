from uuid import uuid4


def assign_member(organizer, team, account):
    return organizer.post(f"/teams/{team['id']}/members", json={"userId": account.id})


def assign_buildings(organizer, team, building_ids):
    body = {"teamId": team["id"], "buildingIds": building_ids}
    return organizer.post(f"/campaigns/{team['campaignId']}/building-assignments", json=body)


async def get_my_team(account, campaign):
    return (await account.get_json(f"/campaigns/{campaign['id']}"))["myTeam"]


async def test_unassigned_filter_lists_volunteers_without_a_team(
    organizer, campaign, member, create_canvasser
):
    account = await create_canvasser()

    volunteers = await organizer.list_items(
        f"/campaigns/{campaign['id']}/volunteers", unassigned=True
    )

    assert [volunteer["id"] for volunteer in volunteers] == [account.id]


async def test_moved_lead_is_a_plain_member_of_the_new_team(organizer, campaign, lead, create_team):
    team = await create_team()

    await assign_member(organizer, team, lead)

    my_team = await get_my_team(lead, campaign)
    assert (my_team["id"], my_team["isLead"]) == (team["id"], False)


async def test_assignment_respects_capacity(organizer, member, create_team, create_canvasser):
    team = await create_team(capacity=1)
    await create_canvasser(team)

    assert (await assign_member(organizer, team, member)).json()["code"] == "team_full"


async def test_assignment_needs_a_signup(organizer, volunteer, team):
    assert (await assign_member(organizer, team, volunteer)).json()["code"] == "not_signed_up"


async def test_organizer_appoints_a_lead(organizer, campaign, team, member):
    await organizer.patch(f"/teams/{team['id']}/members/{member.id}", json={"isLead": True})

    assert (await get_my_team(member, campaign))["isLead"] is True


async def test_organizer_removes_a_member(organizer, campaign, team, member):
    await organizer.delete(f"/teams/{team['id']}/members/{member.id}")

    assert await get_my_team(member, campaign) is None


async def test_buildings_are_assigned_together(organizer, team, create_building):
    expected_ids = {(await create_building())["id"] for _ in range(3)}

    await assign_buildings(organizer, team, list(expected_ids))

    buildings = await organizer.list_items(f"/teams/{team['id']}/buildings")
    assert {building["id"] for building in buildings} == expected_ids


async def test_unknown_building_fails_the_whole_assignment(organizer, team, create_building):
    response = await assign_buildings(
        organizer, team, [(await create_building())["id"], str(uuid4())]
    )

    assert response.status_code == 422
    assert await organizer.list_items(f"/teams/{team['id']}/buildings") == []
