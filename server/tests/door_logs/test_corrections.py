import pytest

from tests.support.campaigns import build_log, get_totals, log_doors, send_logs


async def test_repeated_undo_subtracts_once(member, building):
    await log_doors(member, building, 4)
    log = await log_doors(member, building, 3)

    for _ in range(2):
        (await member.delete(f"/door-logs/{log['id']}")).raise_for_status()

    assert await get_totals(member, building) == (4, 4, 4)


async def test_late_resend_does_not_restore_a_removed_log(member, building):
    log = build_log(building, 3)
    await send_logs(member, log)
    await member.delete(f"/door-logs/{log['id']}")

    await send_logs(member, log)

    assert await get_totals(member, building) == (0, 0, 0)


async def test_author_cannot_undo_after_closing(member, building, set_campaign_status):
    log = await log_doors(member, building, 3)
    await set_campaign_status("closed")

    assert (await member.delete(f"/door-logs/{log['id']}")).json()["code"] == "campaign_closed"


async def test_teammate_cannot_remove_another_authors_log(member, lead, building):
    log = await log_doors(lead, building, 3)

    assert (await member.delete(f"/door-logs/{log['id']}")).status_code == 403


async def test_correction_changes_the_totals(member, lead, building):
    log = await log_doors(member, building, 8)

    await lead.patch(f"/door-logs/{log['id']}", json={"knocked": 5})

    assert await get_totals(member, building) == (5, 5, 5)


async def test_corrected_log_names_its_author_and_its_corrector(member, lead, building):
    log = await log_doors(member, building, 8)

    corrected = (await lead.patch(f"/door-logs/{log['id']}", json={"knocked": 5})).json()

    assert (corrected["authorName"], corrected["correctedByName"]) == ("Dev Patel", "Jordan Ellis")


async def test_correction_cannot_exceed_the_building(member, lead, building):
    log = await log_doors(member, building, 8)

    response = await lead.patch(f"/door-logs/{log['id']}", json={"knocked": 11})

    assert (response.status_code, response.json()["code"]) == (409, "exceeds_door_count")


async def test_correction_cannot_go_below_the_outcomes(member, lead, building):
    log = await log_doors(member, building, 8, answered=6)

    assert (await lead.patch(f"/door-logs/{log['id']}", json={"knocked": 5})).status_code == 422


async def test_correcting_an_overcount_accepts_it(member, lead, building):
    log = await log_doors(member, building, 12)

    await lead.patch(f"/door-logs/{log['id']}", json={"knocked": 10})

    assert await get_totals(member, building) == (10, 10, 10)


async def test_resubmission_raises_the_door_count_and_counts_once(member, lead, building):
    log = await log_doors(member, building, 12)

    for _ in range(2):
        await lead.post(f"/door-logs/{log['id']}/resubmission", json={"doorCount": 30})

    assert await get_totals(member, building) == (12, 12, 12)


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/resubmission")]
)
async def test_lead_of_another_team_gets_403(
    member, building, create_canvasser, create_team, method, suffix
):
    log = await log_doors(member, building, 12)
    other_lead = await create_canvasser(await create_team(), is_lead=True)

    response = await other_lead.request(method, f"/door-logs/{log['id']}{suffix}", json={})

    assert response.status_code == 403


async def test_reopening_accepts_the_closed_logs_that_fit(
    organizer, member, campaign, building, set_campaign_status
):
    await set_campaign_status("closed")
    await send_logs(member, build_log(building, 6), build_log(building, 6))
    await set_campaign_status("open")

    response = await organizer.post(f"/campaigns/{campaign['id']}/door-log-resubmissions")

    assert response.json() == {"acceptedCount": 1, "rejectedCount": 1}
    assert await get_totals(member, building) == (6, 6, 6)


async def test_team_logs_filter_by_sync_state(member, lead, team, building):
    await log_doors(member, building, 2)
    rejected = await log_doors(member, building, 12)

    logs = await lead.list_items(f"/teams/{team['id']}/door-logs", syncState="rejected")

    assert [log["id"] for log in logs] == [rejected["id"]]


async def test_building_history_hides_other_authors_outside_the_team(volunteer, member, building):
    await log_doors(member, building, 2)

    assert await volunteer.list_items(f"/buildings/{building['id']}/door-logs") == []


async def test_log_undone_while_closed_is_not_resubmitted(
    organizer, member, campaign, building, set_campaign_status
):
    await set_campaign_status("closed")
    log = await log_doors(member, building, 3)
    await member.delete(f"/door-logs/{log['id']}")
    await set_campaign_status("open")

    await organizer.post(f"/campaigns/{campaign['id']}/door-log-resubmissions")

    assert await get_totals(member, building) == (0, 0, 0)


async def test_resubmission_never_lowers_the_door_count(member, lead, building):
    log = await log_doors(member, building, 12)
    await lead.patch(f"/buildings/{building['id']}", json={"doorCount": 30})

    response = await lead.post(f"/door-logs/{log['id']}/resubmission", json={"doorCount": 12})

    assert response.json()["buildingDoorCount"] == 30


@pytest.fixture
async def reassigned_log(organizer, member, building):
    log = await log_doors(member, building, 3)
    await organizer.patch(f"/buildings/{building['id']}", json={"teamId": None})
    return log


async def test_team_keeps_its_log_of_a_reassigned_building(lead, team, reassigned_log):
    logs = await lead.list_items(f"/teams/{team['id']}/door-logs")

    assert [log["id"] for log in logs] == [reassigned_log["id"]]


async def test_lead_corrects_a_log_of_a_reassigned_building(lead, reassigned_log):
    await lead.patch(f"/door-logs/{reassigned_log['id']}", json={"knocked": 2})

    assert (await lead.get_json(f"/door-logs/{reassigned_log['id']}"))["knocked"] == 2


async def test_log_is_hidden_from_volunteers_outside_its_team(volunteer, member, building):
    log = await log_doors(member, building, 3)

    assert (await volunteer.get(f"/door-logs/{log['id']}")).status_code == 403


async def test_lead_cannot_correct_a_log_of_a_draft(lead, member, building, set_campaign_status):
    log = await log_doors(member, building, 3)
    await set_campaign_status("draft")

    assert (await lead.patch(f"/door-logs/{log['id']}", json={"knocked": 2})).status_code == 403


@pytest.mark.parametrize("path", ["/door-logs/{id}", "/buildings/{buildingId}/door-logs"])
async def test_team_cannot_read_the_logs_of_a_draft(
    lead, member, building, set_campaign_status, path
):
    log = build_log(building, 3)
    await send_logs(member, log)
    await set_campaign_status("draft")

    assert (await lead.get(path.format(**log))).status_code == 404
