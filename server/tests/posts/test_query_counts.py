from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert

from stoopside.comments.models import Comment
from stoopside.events.models import Event
from stoopside.orm import get_current_time
from stoopside.pagination import MAX_PAGE_SIZE
from stoopside.posts.models import Post
from tests.support.feed import create_post
from tests.support.statements import record_statements


def build_row(model, post):
    if model is Post:
        return {"title": "News", "body": "Text", "author_id": post["authorId"]}
    if model is Comment:
        return {"text": "Yes", "post_id": post["id"], "user_id": post["authorId"]}
    now = get_current_time()
    times = {"starts_at": now, "ends_at": now + timedelta(days=1)}
    return {"title": "Rally", "description": "", "place_name": "Park", "lat": 0, "lng": 0} | times


async def insert_rows(session_factory, model, row, row_count):
    async with session_factory.begin() as session:
        await session.execute(insert(model), [row | {"id": uuid4()} for _ in range(row_count)])


async def count_queries(session_factory, account, path):
    with record_statements(session_factory) as statements:
        await account.list_items(path)
    return len(statements)


@pytest.mark.parametrize(
    ("model", "path"), [(Post, "/posts"), (Event, "/events"), (Comment, "/posts/{id}/comments")]
)
async def test_page_costs_the_same_queries_at_10_and_10000_rows(
    organizer, session_factory, model, path
):
    post = await create_post(organizer)
    await insert_rows(session_factory, model, build_row(model, post), 10)
    small_count = await count_queries(session_factory, organizer, path.format_map(post))

    await insert_rows(session_factory, model, build_row(model, post), 9990)

    assert await count_queries(session_factory, organizer, path.format_map(post)) == small_count > 0


async def test_limit_above_the_maximum_gives_a_shorter_page(organizer, session_factory):
    row = build_row(Post, await create_post(organizer))
    await insert_rows(session_factory, Post, row, MAX_PAGE_SIZE)

    assert len(await organizer.list_items("/posts", limit=10**6)) == MAX_PAGE_SIZE
