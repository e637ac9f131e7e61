import asyncio

import pytest

from stoopside.users.models import Role


def patch_user(organizer, account, **fields):
    return organizer.patch(f"/users/{account.id}", json=fields)


async def test_search_matches_part_of_a_name(organizer, volunteer):
    users = await organizer.list_items("/users", search="BROOK")

    assert [user["email"] for user in users] == [volunteer.email]


async def test_search_treats_a_percent_sign_as_text(organizer):
    assert await organizer.list_items("/users", search="%") == []


async def test_granted_role_applies_to_the_existing_session(organizer, volunteer):
    await patch_user(organizer, volunteer, role="organizer")

    assert (await volunteer.get("/users")).status_code == 200


@pytest.mark.parametrize("fields", [{"role": "volunteer"}, {"suspended": True}])
async def test_last_organizer_cannot_be_removed(organizer, fields):
    assert (await patch_user(organizer, organizer, **fields)).json()["code"] == "last_organizer"


async def test_two_organizers_cannot_demote_each_other_concurrently(organizer, create_account):
    other = await create_account("Jo Chen", Role.ORGANIZER)

    responses = await asyncio.gather(
        patch_user(organizer, other, role="volunteer"),
        patch_user(other, organizer, role="volunteer"),
    )

    assert [response.status_code for response in responses].count(200) == 1


async def test_suspension_closes_the_open_socket(organizer, volunteer, open_socket):
    socket = await open_socket(volunteer)

    await patch_user(organizer, volunteer, suspended=True)

    assert await socket.wait_for_close_code() == 4401


@pytest.mark.parametrize(("suspended", "expected_status"), [(True, 403), (False, 200)])
async def test_sign_in_follows_suspension_and_restoration(
    client, organizer, volunteer, mail_sink, suspended, expected_status
):
    await patch_user(organizer, volunteer, suspended=True)
    await patch_user(organizer, volunteer, suspended=suspended)
    await client.post("/auth/request-code", json={"email": volunteer.email})

    body = {"email": volunteer.email, "code": mail_sink.mails[0].code}

    assert (await client.post("/auth/verify", json=body)).status_code == expected_status


async def test_demotion_makes_the_open_socket_reconnect(organizer, create_account, open_socket):
    other = await create_account("Jo Chen", Role.ORGANIZER)
    socket = await open_socket(other)

    await patch_user(organizer, other, role="volunteer")

    assert await socket.wait_for_close_code() == 1013
