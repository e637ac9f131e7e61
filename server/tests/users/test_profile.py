import pytest


async def test_profile_update_is_stored(volunteer):
    await volunteer.patch("/me", json={"displayName": " Jo Ann ", "neighbourhood": "Harlem"})

    profile = await volunteer.get_json("/me")
    assert (profile["displayName"], profile["neighbourhood"]) == ("Jo Ann", "Harlem")


@pytest.mark.parametrize("display_name", ["J", " J ", "x" * 41, "Jo\x00", None])
async def test_invalid_display_name_gets_a_field_error(volunteer, display_name):
    response = await volunteer.patch("/me", json={"displayName": display_name})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["displayName"])


async def test_profile_update_cannot_change_the_role(volunteer):
    await volunteer.patch("/me", json={"role": "organizer"})

    assert (await volunteer.get_json("/me"))["role"] == "volunteer"
