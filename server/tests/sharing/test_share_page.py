from uuid import uuid4

import pytest

from tests.support.feed import create_post


@pytest.mark.parametrize("kind", ["posts", "events", "campaigns", "petitions"])
async def test_share_page_links_to_the_app(client, kind):
    record_id = uuid4()

    response = await client.get(f"/share/{kind}/{record_id}")

    assert f'href="stoopside://{kind}/{record_id}"' in response.text


async def test_share_page_is_the_same_for_a_missing_record(client, organizer):
    record_ids = [(await create_post(organizer))["id"], str(uuid4())]

    pages = [(await client.get(f"/share/posts/{id_}")).text.replace(id_, "") for id_ in record_ids]

    assert pages[0] == pages[1]


async def test_share_page_shows_only_configured_stores(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "app_store_url", "https://example.org/app")

    page = (await client.get(f"/share/posts/{uuid4()}")).text

    assert "App Store" in page
    assert "Google Play" not in page
