async def test_export_has_one_row_for_each_record_of_the_user(member, activity):
    export = await member.get_json("/me/export")

    row_counts = {name: len(rows) for name, rows in export.items() if isinstance(rows, list)}
    assert row_counts == dict.fromkeys(row_counts, 1) | {"posts": 0}


async def test_export_has_the_content_of_the_records(member, building, activity):
    export = await member.get_json("/me/export")

    assert export["profile"]["email"] == member.email
    assert export["comments"][0]["text"] == "Count me in."
    assert export["signatures"][0]["title"] == activity.petition["title"]
    assert export["doorLogs"][0]["address"] == building["address"]


async def test_export_has_no_email_of_another_user(organizer, member, activity):
    assert organizer.email not in (await member.get("/me/export")).text


async def test_export_does_not_quote_a_deleted_post(organizer, member, activity):
    await organizer.delete(f"/posts/{activity.post['id']}")

    assert activity.post["title"] not in (await member.get("/me/export")).text
