import asyncio

import pytest

from tests.support.actions import PETITION_FIELDS, create_petition, sign_petition

PAST_INSTANT = "2020-01-01T00:00:00Z"


@pytest.fixture
async def petition(organizer):
    return await create_petition(organizer)


@pytest.fixture
def path(petition):
    return f"/petitions/{petition['id']}"


async def test_signing_returns_the_new_count_and_signed_state(volunteer, petition):
    signed = (await sign_petition(volunteer, petition)).json()

    assert (signed["signatureCount"], signed["isSigned"]) == (1, True)


async def test_signed_state_belongs_to_the_signer(volunteer, organizer, petition, path):
    await sign_petition(volunteer, petition)

    assert (await organizer.get_json(path))["isSigned"] is False


async def test_concurrent_requests_count_each_signer_once(create_account, petition, path):
    accounts = [await create_account() for _ in range(5)]

    responses = await asyncio.gather(
        *(sign_petition(account, petition) for account in accounts * 4)
    )

    assert {response.status_code for response in responses} == {200}
    assert (await accounts[0].get_json(path))["signatureCount"] == 5


async def test_signature_cannot_be_deleted(volunteer, petition, path):
    await sign_petition(volunteer, petition)

    assert (await volunteer.delete(f"{path}/signature")).status_code == 405


async def test_closed_petition_refuses_new_signatures(volunteer, organizer, petition, path):
    await organizer.patch(path, json={"closesAt": PAST_INSTANT})

    response = await sign_petition(volunteer, petition)

    assert (response.status_code, response.json()["code"]) == (409, "petition_closed")
    assert (await volunteer.get_json(path))["signatureCount"] == 0


async def test_clearing_the_closing_time_reopens_a_petition(organizer, path):
    await organizer.patch(path, json={"closesAt": PAST_INSTANT})

    response = await organizer.patch(path, json={"closesAt": None})

    assert response.json()["isClosed"] is False


async def test_pages_list_open_petitions_before_closed_ones(organizer):
    await create_petition(organizer, title="Older")
    await create_petition(organizer, title="Newer", closesAt="2100-01-01T00:00:00Z")
    await create_petition(organizer, title="Closed", closesAt=PAST_INSTANT)

    first_page = await organizer.get_json("/petitions", limit=1)
    remaining_items = await organizer.list_items("/petitions", cursor=first_page["nextCursor"])

    titles = [item["title"] for item in first_page["items"] + remaining_items]
    assert titles == ["Newer", "Older", "Closed"]


async def test_search_matches_the_title_literally(organizer, petition):
    expected = await create_petition(organizer, title="100% Affordable")

    assert await organizer.list_items("/petitions", search="%") == [expected]


async def test_organizer_deletes_a_signed_petition(volunteer, organizer, petition, path):
    await sign_petition(volunteer, petition)

    await organizer.delete(path)

    assert (await volunteer.get(path)).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", ""), ("PATCH", "/{id}"), ("DELETE", "/{id}")]
)
async def test_volunteer_cannot_write_petitions(volunteer, petition, method, suffix):
    path = "/petitions" + suffix.format_map(petition)

    assert (await volunteer.request(method, path, json=PETITION_FIELDS)).status_code == 403


@pytest.mark.parametrize(
    "fields", [{"goal": 0}, {"goal": 2**31}, {"title": " "}, {"body": None}, {"closesAt": "soon"}]
)
async def test_invalid_field_is_named(organizer, path, fields):
    response = await organizer.patch(path, json=fields)

    assert response.json()["fieldErrors"].keys() == fields.keys()
