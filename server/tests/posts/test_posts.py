from uuid import uuid4

import pytest

from tests.support.feed import POST_FIELDS, create_event, create_post, delete_user_row, get_post


async def test_posts_are_listed_newest_first(organizer, volunteer):
    await create_post(organizer, title="Older")
    await create_post(organizer, title="Newer")

    assert [post["title"] for post in await volunteer.list_items("/posts")] == ["Newer", "Older"]


async def test_post_published_between_pages_repeats_and_skips_nothing(organizer):
    for title in "ABCD":
        await create_post(organizer, title=title)
    first_page = await organizer.get_json("/posts", limit=2)
    await create_post(organizer, title="E")

    next_posts = await organizer.list_items("/posts", cursor=first_page["nextCursor"])

    assert [post["title"] for post in first_page["items"] + next_posts] == list("DCBA")


async def test_search_treats_wildcards_as_text(organizer):
    await create_post(organizer, title="Rents up 9%")
    await create_post(organizer, title="Rents up 9 times")

    posts = await organizer.list_items("/posts", search="UP 9%")

    assert [post["title"] for post in posts] == ["Rents up 9%"]


@pytest.mark.parametrize(("method", "path"), [("POST", ""), ("PATCH", "/{}"), ("DELETE", "/{}")])
async def test_volunteer_cannot_write_posts(organizer, volunteer, method, path):
    post = await create_post(organizer)

    response = await volunteer.request(method, "/posts" + path.format(post["id"]), json=POST_FIELDS)

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "x" * 121),
        ("body", "  "),
        ("imageUrl", "https://example.org/poster.png"),
        ("imageUrl", f"/files/{uuid4()}"),
        ("featuredEventId", str(uuid4())),
    ],
)
async def test_invalid_field_is_named(organizer, field, value):
    response = await organizer.post("/posts", json=POST_FIELDS | {field: value})

    assert list(response.json()["fieldErrors"]) == [field]


async def test_patch_keeps_omitted_fields(organizer):
    post = await create_post(organizer, featuredEventId=(await create_event(organizer))["id"])

    response = await organizer.patch(f"/posts/{post['id']}", json={"title": "We won"})

    assert response.json() == post | {"title": "We won"}


async def test_post_names_its_featured_event(organizer):
    event = await create_event(organizer)

    post = await create_post(organizer, featuredEventId=event["id"])

    assert post["featuredEvent"]["title"] == event["title"]


async def test_post_outlives_its_featured_event(organizer):
    event = await create_event(organizer)
    post = await create_post(organizer, featuredEventId=event["id"])

    await organizer.delete(f"/events/{event['id']}")

    assert (await get_post(organizer, post))["featuredEvent"] is None


async def test_post_outlives_its_author(organizer, volunteer, session_factory):
    post = await create_post(organizer)

    await delete_user_row(session_factory, organizer)

    assert await get_post(volunteer, post) == post | {"authorId": None, "authorName": None}


async def test_new_post_notifies_everyone_but_its_author(organizer, volunteer, push_gateway):
    post = await create_post(organizer)

    messages = [(str(message.user_id), message.title) for message in push_gateway.messages]
    assert messages == [(volunteer.id, post["title"])]
