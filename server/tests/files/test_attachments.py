from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from stoopside.files.purge import purge_unattached_files
from tests.support.feed import POST_FIELDS, create_post
from tests.support.files import PDF_CONTENT, upload_file


@pytest.fixture
async def image(organizer):
    return await upload_file(organizer)


@pytest.fixture
async def post(organizer, image):
    return await create_post(organizer, imageUrl=image["url"])


async def test_post_describes_its_image(post, image):
    assert (post["imageUrl"], post["imageAspectRatio"]) == (image["url"], 1.5)


async def test_pdf_cannot_be_a_post_image(organizer):
    pdf = await upload_file(organizer, PDF_CONTENT)

    response = await organizer.post("/posts", json=POST_FIELDS | {"imageUrl": pdf["url"]})

    assert response.json()["fieldErrors"] == {"imageUrl": "Choose an image."}


async def test_image_is_deleted_with_its_post(organizer, post, list_stored_names):
    await organizer.delete(f"/posts/{post['id']}")

    assert list_stored_names() == []


async def test_replaced_image_is_deleted(organizer, post, list_stored_names):
    new_image = await upload_file(organizer)

    await organizer.patch(f"/posts/{post['id']}", json={"imageUrl": new_image["url"]})

    assert list_stored_names() == [new_image["id"]]


async def test_image_stays_while_another_post_uses_it(organizer, post, image, list_stored_names):
    await create_post(organizer, imageUrl=image["url"])

    await organizer.delete(f"/posts/{post['id']}")

    assert list_stored_names() == [image["id"]]


async def test_purge_keeps_a_recent_upload(image, session_factory, settings, list_stored_names):
    await purge_unattached_files(session_factory, settings)

    assert list_stored_names() == [image["id"]]


async def test_purge_deletes_only_unattached_old_uploads(
    organizer, post, image, session_factory, settings, list_stored_names
):
    await upload_file(organizer)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=2)):
        await purge_unattached_files(session_factory, settings)

    assert list_stored_names() == [image["id"]]
