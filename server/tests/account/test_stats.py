from tests.support.campaigns import log_doors


async def test_stats_count_own_doors_rsvps_and_teams(member, lead, building, activity):
    await log_doors(lead, building, 2)

    stats = await member.get_json("/me/stats")

    assert stats == {"doorsKnocked": 4, "upcomingRsvpCount": 1, "teamCount": 1}


async def test_rejected_log_is_not_counted(member, building):
    await log_doors(member, building, 11)

    assert (await member.get_json("/me/stats"))["doorsKnocked"] == 0


async def test_removed_log_is_not_counted(member, building):
    log = await log_doors(member, building, 3)

    await member.delete(f"/door-logs/{log['id']}")

    assert (await member.get_json("/me/stats"))["doorsKnocked"] == 0


async def test_rsvp_to_a_cancelled_event_is_not_counted(organizer, member, activity):
    await organizer.patch(f"/events/{activity.event['id']}", json={"cancelled": True})

    assert (await member.get_json("/me/stats"))["upcomingRsvpCount"] == 0


async def test_team_of_a_draft_campaign_is_not_counted(member, set_campaign_status):
    await set_campaign_status("draft")

    assert (await member.get_json("/me/stats"))["teamCount"] == 0
