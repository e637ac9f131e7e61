import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from stoopside.auth import router
from stoopside.auth.models import SignInChallenge
from stoopside.rate_limits.service import RateLimit


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def lock_email(request_code, verify_code):
    async def lock_email():
        code = await request_code()
        for _ in range(5):
            await verify_code(build_wrong_code(code))
        return code

    return lock_email


async def test_new_email_signs_in_as_new(request_code, verify_code):
    response = await verify_code(await request_code())

    assert response.json()["isNew"] is True


async def test_known_email_signs_in_whatever_its_case(request_code, verify_code, volunteer):
    code = await request_code(volunteer.email.upper())

    result = (await verify_code(code, volunteer.email.title())).json()

    assert (result["isNew"], result["user"]["id"]) == (False, volunteer.id)


async def test_mail_has_the_code_as_text_and_html(request_code, mail_sink):
    code = await request_code()

    assert code in mail_sink.mails[0].text
    assert code in mail_sink.mails[0].html


async def test_code_is_stored_as_a_hash(request_code, session_factory):
    await request_code()

    async with session_factory() as session:
        assert len(bytes.fromhex(await session.scalar(select(SignInChallenge.code_hash)))) == 32


async def test_reply_does_not_reveal_whether_an_account_exists(client, volunteer):
    known = await client.post("/auth/request-code", json={"email": volunteer.email})
    unknown = await client.post("/auth/request-code", json={"email": "nobody@example.org"})

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


async def test_wrong_code_returns_401_with_remaining_attempts(request_code, verify_code):
    response = await verify_code(build_wrong_code(await request_code()))

    assert (response.status_code, response.json()["remainingAttempts"]) == (401, 4)


async def test_code_expires_after_ten_minutes(request_code, verify_code, advance_clock):
    code = await request_code()
    advance_clock(timedelta(minutes=10))

    assert (await verify_code(code)).status_code == 410


async def test_code_works_once(request_code, verify_code):
    code = await request_code()
    await verify_code(code)

    assert (await verify_code(code)).status_code == 401


async def test_five_failures_lock_out_the_right_code(lock_email, verify_code):
    response = await verify_code(await lock_email())

    assert (response.status_code, response.json()["code"]) == (429, "email_locked")


async def test_concurrent_wrong_codes_get_five_attempts(request_code, verify_code):
    wrong_code = build_wrong_code(await request_code())

    responses = await asyncio.gather(*(verify_code(wrong_code) for _ in range(50)))

    assert Counter(response.status_code for response in responses) == {401: 5, 429: 45}


async def test_second_lock_lasts_thirty_minutes(lock_email, verify_code, advance_clock):
    await lock_email()
    advance_clock(timedelta(minutes=15))

    response = await verify_code(await lock_email())

    assert response.json()["retryAfterSeconds"] == pytest.approx(30 * 60, abs=60)


async def test_new_code_keeps_the_failure_count(request_code, verify_code, advance_clock):
    await verify_code(build_wrong_code(await request_code()))
    advance_clock(timedelta(seconds=30))

    response = await verify_code(build_wrong_code(await request_code()))

    assert response.json()["remainingAttempts"] == 3


async def test_guesses_without_a_live_code_do_not_lock(request_code, verify_code):
    for _ in range(6):
        await verify_code("000000")

    assert (await verify_code(await request_code())).status_code == 200


async def test_second_request_within_thirty_seconds_is_refused(client, request_code):
    await request_code()

    response = await client.post("/auth/request-code", json={"email": "maya@example.org"})

    assert response.status_code == 429


async def test_sixth_request_within_an_hour_is_refused(client, request_code, advance_clock):
    for _ in range(5):
        await request_code()
        advance_clock(timedelta(minutes=1))

    response = await client.post("/auth/request-code", json={"email": "maya@example.org"})

    assert response.status_code == 429


async def test_requests_are_limited_per_client_address(client, request_code, monkeypatch):
    monkeypatch.setattr(router, "CLIENT_ADDRESS_LIMIT", RateLimit("test", 1, timedelta(hours=1)))
    await request_code()

    response = await client.post("/auth/request-code", json={"email": "jo@example.org"})

    assert response.status_code == 429
