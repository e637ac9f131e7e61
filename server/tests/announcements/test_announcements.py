from stoopside.announcements.service import ANNOUNCEMENT_LIMIT

RAIN = {"text": "Rain: we start at 11"}


async def test_campaign_announcement_reaches_everyone_signed_up(
    organizer, campaign, volunteer, create_canvasser, push_gateway
):
    account = await create_canvasser()

    await organizer.post(f"/campaigns/{campaign['id']}/announcements", json=RAIN)

    [message] = push_gateway.messages
    assert (str(message.user_id), message.body) == (account.id, RAIN["text"])


async def test_team_announcement_is_mailed_to_the_team_only(
    lead, member, team, create_canvasser, mail_sink
):
    await create_canvasser()

    await lead.post(f"/teams/{team['id']}/announcements", json=RAIN)

    assert {mail.recipient for mail in mail_sink.mails} == {lead.email, member.email}


async def test_markup_stays_text_in_the_mail(lead, team, mail_sink):
    await lead.post(f"/teams/{team['id']}/announcements", json={"text": "<b>Rain</b>"})

    assert "&lt;b&gt;Rain&lt;/b&gt;" in mail_sink.mails[0].html


async def test_lead_cannot_announce_to_another_team(lead, create_team):
    team = await create_team()

    assert (await lead.post(f"/teams/{team['id']}/announcements", json=RAIN)).status_code == 403


async def test_team_name_cannot_add_a_mail_header(organizer, lead, team, mail_sink):
    await organizer.patch(f"/teams/{team['id']}", json={"name": "=?utf-8?q?A=0AReply-To:_b?="})

    await lead.post(f"/teams/{team['id']}/announcements", json=RAIN)

    assert "Reply-To" in mail_sink.mails[0].subject


async def test_announcement_above_the_rate_limit_returns_429(organizer, campaign):
    path = f"/campaigns/{campaign['id']}/announcements"
    for _ in range(ANNOUNCEMENT_LIMIT.max_request_count):
        await organizer.create_record(path, RAIN)

    assert (await organizer.post(path, json=RAIN)).status_code == 429
