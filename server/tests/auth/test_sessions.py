from datetime import timedelta

from tests.support.campaigns import build_log, log_doors


async def test_request_without_token_returns_401(client):
    assert (await client.get("/me")).status_code == 401


async def test_token_with_another_signature_returns_401(client, volunteer, organizer):
    token = f"{volunteer.token.rpartition('.')[0]}.{organizer.token.rpartition('.')[2]}"

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_sign_out_revokes_the_token(volunteer):
    await volunteer.post("/auth/sign-out")

    assert (await volunteer.get("/me")).status_code == 401


async def test_session_expires_after_ninety_idle_days(volunteer, advance_clock):
    advance_clock(timedelta(days=91))

    assert (await volunteer.get("/me")).status_code == 401


async def test_use_extends_the_session(volunteer, advance_clock):
    advance_clock(timedelta(days=60))
    await volunteer.get("/me")
    advance_clock(timedelta(days=60))

    assert (await volunteer.get("/me")).status_code == 200


async def test_door_log_with_a_revoked_token_returns_401(member, building):
    await member.post("/auth/sign-out")

    response = await member.post("/door-logs", json={"logs": [build_log(building, 3)]})

    assert response.status_code == 401


async def test_door_log_extends_the_session(member, building, advance_clock):
    advance_clock(timedelta(days=60))
    await log_doors(member, building, 3)
    advance_clock(timedelta(days=60))

    assert (await member.get_json(f"/buildings/{building['id']}"))["doorsKnocked"] == 3
