import base64

import pytest

from stoopside.body_limit import MAX_JSON_BODY_SIZE, MAX_UPLOAD_BODY_SIZE
from stoopside.error_handlers import MAX_FIELD_ERROR_COUNT

CHUNK = b" " * 65_536


class OversizedBody:
    read_size = 0

    async def __aiter__(self):
        while self.read_size < 2 * MAX_UPLOAD_BODY_SIZE:
            self.read_size += len(CHUNK)
            yield CHUNK


@pytest.mark.parametrize(
    ("path", "max_size"), [("/door-logs", MAX_JSON_BODY_SIZE), ("/files", MAX_UPLOAD_BODY_SIZE)]
)
async def test_declared_size_over_the_limit_is_refused_unread(organizer, path, max_size):
    body = OversizedBody()

    response = await organizer.post(
        path, content=body, headers={"Content-Length": f"{max_size + 1}"}
    )

    assert (response.status_code, body.read_size) == (413, 0)


async def test_path_that_ends_like_an_upload_route_has_the_json_limit(client):
    response = await client.patch("/posts/files", content=bytes(MAX_JSON_BODY_SIZE + 1))

    assert response.status_code == 413


async def test_chunked_body_is_refused_at_the_limit(client):
    body = OversizedBody()

    response = await client.post("/auth/request-code", content=body)

    assert (response.status_code, body.read_size) == (413, MAX_JSON_BODY_SIZE + len(CHUNK))


@pytest.mark.parametrize("content", [b"", b"{", b"\xff\xfe\xfd", b"[" * 500_000], ids=len)
@pytest.mark.parametrize("content_type", ["application/json", "text/plain", "multipart/form-data"])
@pytest.mark.parametrize("path", ["/posts", "/files"])
async def test_unparsable_body_is_refused(organizer, path, content_type, content):
    response = await organizer.post(path, content=content, headers={"Content-Type": content_type})

    assert response.status_code in (400, 422)


async def test_refusal_lists_a_bounded_number_of_fields(volunteer):
    response = await volunteer.post("/door-logs", json={"logs": [{}] * 100})

    assert len(response.json()["fieldErrors"]) == MAX_FIELD_ERROR_COUNT


@pytest.mark.parametrize(
    "header", [b"\xff", b"[" * 5000, b'{"alg":"none"}', b'{"alg":[],"crit":[{}]}'], ids=len
)
async def test_damaged_token_returns_401(client, header):
    token = base64.urlsafe_b64encode(header).rstrip(b"=") + b".e30."

    response = await client.get("/me", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401
