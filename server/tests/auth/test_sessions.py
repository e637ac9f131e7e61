from datetime import timedelta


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
