import asyncio

import pytest
from sqlalchemy import select

from stoopside.orm import Base
from stoopside.users.models import Role
from tests.support.campaigns import get_totals
from tests.support.feed import create_post, get_post


async def dump_database(session_factory):
    async with session_factory() as session:
        tables = Base.metadata.sorted_tables
        results = [await session.execute(select(table)) for table in tables]
        return " ".join(str(value) for result in results for row in result for value in row)


@pytest.mark.parametrize(("field", "expected_count"), [("likeCount", 0), ("commentCount", 1)])
async def test_post_count_drops(organizer, member, activity, field, expected_count):
    await member.delete("/me")

    assert (await get_post(organizer, activity.post))[field] == expected_count


async def test_going_count_drops(organizer, member, activity):
    await member.delete("/me")

    assert (await organizer.get_json(f"/events/{activity.event['id']}"))["goingCount"] == 0


async def test_door_totals_are_unchanged(organizer, member, building, activity):
    (await member.delete("/me")).raise_for_status()

    assert await get_totals(organizer, building) == (4, 4, 4)


async def test_signature_count_is_unchanged(organizer, member, activity):
    (await member.delete("/me")).raise_for_status()

    petition = await organizer.get_json(f"/petitions/{activity.petition['id']}")
    assert petition["signatureCount"] == 1


async def test_team_membership_is_removed(organizer, member, team):
    await member.delete("/me")

    assert (await organizer.get_json(f"/teams/{team['id']}"))["memberCount"] == 0


async def test_email_and_name_remain_in_no_table(client, member, activity, session_factory):
    await client.post("/auth/request-code", json={"email": member.email})

    await member.delete("/me")

    dump = await dump_database(session_factory)
    assert "Rosa Medina" in dump
    assert member.email not in dump
    assert "Dev Patel" not in dump


async def test_token_is_revoked(volunteer):
    await volunteer.delete("/me")

    assert (await volunteer.get("/me")).status_code == 401


async def test_open_socket_is_closed(volunteer, open_socket):
    socket = await open_socket(volunteer)

    await volunteer.delete("/me")

    assert await socket.wait_for_close_code() == 4401


async def test_posts_stay_without_an_author(organizer, create_account):
    author = await create_account("Jo Chen", Role.ORGANIZER)
    post = await create_post(author)

    await author.delete("/me")

    assert (await get_post(organizer, post))["authorId"] is None


async def test_last_organizer_cannot_be_deleted(organizer):
    response = await organizer.delete("/me")

    assert (response.status_code, response.json()["code"]) == (409, "last_organizer")


async def test_concurrent_account_and_post_deletions_succeed(organizer, create_account):
    post_paths = [f"/posts/{(await create_post(organizer))['id']}" for _ in range(5)]
    accounts = [await create_account() for _ in range(5)]
    await asyncio.gather(
        *(account.put(f"{path}/like") for account in accounts for path in post_paths)
    )

    responses = await asyncio.gather(
        *(account.delete("/me") for account in accounts), *map(organizer.delete, post_paths)
    )

    assert {response.status_code for response in responses} == {204}


async def test_organizer_deletes_an_account_on_request(organizer, volunteer):
    await organizer.delete(f"/users/{volunteer.id}")

    assert (await volunteer.get("/me")).status_code == 401


async def test_volunteer_cannot_delete_another_account(volunteer, create_account):
    other_account = await create_account()

    assert (await volunteer.delete(f"/users/{other_account.id}")).status_code == 403
