import html

import pytest

from stoopside.legal.schemas import LegalSlug


@pytest.mark.parametrize("slug", ["", *LegalSlug])
async def test_page_is_public_and_links_the_contact_address(client, slug):
    response = await client.get(f"/legal/{slug}")

    assert 'href="mailto:hello@example.org"' in response.text


async def test_pages_have_the_texts_that_the_app_shows(client):
    for document in (await client.get("/legal/texts")).json()["documents"]:
        page = html.unescape((await client.get(f"/legal/{document['slug']}")).text)

        paragraphs = [text for section in document["sections"] for text in section["paragraphs"]]
        assert [text for text in paragraphs if text not in page] == []


async def test_movement_name_is_escaped(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "movement_name", "<b>A&B {x}</b>")

    page = (await client.get("/legal/privacy")).text

    assert "&lt;b&gt;A&amp;B {x}&lt;/b&gt; runs Stoopside" in page


async def test_unknown_page_is_not_found(client):
    assert (await client.get("/legal/cookies")).status_code == 404
