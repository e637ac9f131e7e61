import asyncio
import os
import sys

import pytest

from stoopside.settings import SERVER_DIRECTORY


@pytest.fixture
def run_command(environment):
    async def run_command(*arguments, **overrides):
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", "stoopside", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment | overrides,
            stderr=asyncio.subprocess.PIPE,
        )
        _, error_output = await process.communicate()
        return process.returncode, error_output.decode()

    return run_command


async def test_grant_organizer_changes_the_role(run_command, volunteer):
    await run_command("grant-organizer", volunteer.email.upper())

    assert (await volunteer.get_json("/me"))["role"] == "organizer"


async def test_unlock_email_allows_a_new_code(run_command, client):
    body = {"email": "maya@example.org"}
    await client.post("/auth/request-code", json=body)

    await run_command("unlock-email", "maya@example.org")

    assert (await client.post("/auth/request-code", json=body)).status_code == 200


async def test_serve_refuses_a_short_secret_key(run_command):
    exit_code, error_output = await run_command("serve", SECRET_KEY="short")

    assert exit_code == 1
    assert error_output.startswith("SECRET_KEY:")
