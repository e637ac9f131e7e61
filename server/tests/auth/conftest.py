from datetime import UTC, datetime

import pytest


@pytest.fixture
def request_code(client, mail_sink):
    async def request_code(email="maya@example.org"):
        (await client.post("/auth/request-code", json={"email": email})).raise_for_status()
        return mail_sink.mails[-1].code

    return request_code


@pytest.fixture
def verify_code(client):
    async def verify_code(code, email="maya@example.org"):
        return await client.post("/auth/verify", json={"email": email, "code": code})

    return verify_code


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(datetime.now(UTC) + duration, tick=True)
