import asyncio
from uuid import uuid4

import pytest

from stoopside.comments.models import Comment
from stoopside.comments.service import COMMENT_RATE_LIMIT
from tests.support.feed import create_comment, create_post, delete_user_row, get_post, list_comments


@pytest.fixture
async def post(organizer):
    return await create_post(organizer)


def send_comment(account, post, **body):
    return account.post(f"/posts/{post['id']}/comments", json=body)


async def test_comments_are_paged_oldest_first(volunteer, post):
    for text in "ABC":
        await create_comment(volunteer, post, text)
    path = f"/posts/{post['id']}/comments"

    first_page = await volunteer.get_json(path, limit=2)
    next_comments = await volunteer.list_items(path, cursor=first_page["nextCursor"])

    assert [comment["text"] for comment in first_page["items"] + next_comments] == list("ABC")


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("", 422), (" \n", 422), ("a\x00", 422), ("x", 201), ("🏠" * 1000, 201), ("🏠" * 1001, 422)],
    ids=["empty", "blank", "nul", "shortest", "longest", "too long"],
)
async def test_length_is_1_to_1000_code_points(volunteer, post, text, expected_status):
    assert (await send_comment(volunteer, post, text=text)).status_code == expected_status


async def test_concurrent_retries_post_once(volunteer, post):
    comment_id = str(uuid4())

    await asyncio.gather(*(create_comment(volunteer, post, id=comment_id) for _ in range(5)))

    assert (await get_post(volunteer, post))["commentCount"] == 1


async def test_id_of_another_users_comment_returns_409(organizer, volunteer, post):
    comment = await create_comment(organizer, post)

    assert (await send_comment(volunteer, post, id=comment["id"], text="Hi")).status_code == 409


async def test_deleted_comment_is_listed_without_text_or_author(volunteer, post):
    comment = await create_comment(volunteer, post)

    await volunteer.delete(f"/comments/{comment['id']}")

    erased_fields = {"deleted": True, "text": "", "userId": None, "authorName": None}
    assert await list_comments(volunteer, post) == [comment | erased_fields]


async def test_organizer_erases_the_stored_text(organizer, volunteer, post, session_factory):
    comment = await create_comment(volunteer, post)

    await organizer.delete(f"/comments/{comment['id']}")

    async with session_factory() as session:
        assert (await session.get(Comment, comment["id"])).text == ""


async def test_volunteer_cannot_delete_another_users_comment(organizer, volunteer, post):
    comment = await create_comment(organizer, post)

    assert (await volunteer.delete(f"/comments/{comment['id']}")).status_code == 403


async def test_concurrent_deletions_lower_the_count_once(organizer, post):
    await create_comment(organizer, post)
    comment = await create_comment(organizer, post)

    await asyncio.gather(*(organizer.delete(f"/comments/{comment['id']}") for _ in range(5)))

    assert (await get_post(organizer, post))["commentCount"] == 1


async def test_deleting_a_user_subtracts_only_undeleted_comments(
    organizer, volunteer, post, session_factory
):
    await create_comment(organizer, post)
    await create_comment(volunteer, post)
    await volunteer.delete(f"/comments/{(await create_comment(volunteer, post))['id']}")

    await delete_user_row(session_factory, volunteer)

    assert (await get_post(organizer, post))["commentCount"] == 1


async def test_comment_above_the_rate_limit_returns_429(volunteer, post):
    for _ in range(COMMENT_RATE_LIMIT.max_request_count):
        await create_comment(volunteer, post)

    assert (await send_comment(volunteer, post, text="One more")).status_code == 429
