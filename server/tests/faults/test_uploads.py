import errno
from tempfile import SpooledTemporaryFile

import pytest
from starlette.requests import ClientDisconnect

from stoopside.body_limit import MEGABYTE
from tests.support.files import PDF_CONTENT


@pytest.fixture(params=["/files", "/campaigns/{id}/building-imports"])
def upload_path(request, campaign):
    return request.param.format_map(campaign)


async def test_full_temporary_directory_refuses_the_upload(monkeypatch, organizer, upload_path):
    def fail_rollover(file):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(SpooledTemporaryFile, "rollover", fail_rollover)

    response = await organizer.post(upload_path, files={"file": PDF_CONTENT.ljust(2 * MEGABYTE)})

    assert response.json()["code"] == "storage_full"


async def test_interrupted_upload_is_not_a_server_error(organizer, upload_path):
    async def stream_body():
        yield b"--end\r\n"
        raise ClientDisconnect

    headers = {"Content-Type": "multipart/form-data; boundary=end"}
    response = await organizer.post(upload_path, content=stream_body(), headers=headers)

    assert response.status_code == 422
