import asyncio

import pytest

from tests.support.feed import create_post, delete_user_row, get_post


@pytest.fixture
async def post(organizer):
    return await create_post(organizer)


def set_like(account, post, is_liked=True):
    return account.request("PUT" if is_liked else "DELETE", f"/posts/{post['id']}/like")


async def test_repeated_like_counts_once(volunteer, post):
    await set_like(volunteer, post)

    assert (await set_like(volunteer, post)).json() == post | {"likeCount": 1, "isLiked": True}


async def test_unlike_removes_only_my_like(organizer, volunteer, post):
    await set_like(organizer, post)
    await set_like(volunteer, post)

    response = await set_like(volunteer, post, is_liked=False)

    assert response.json() == post | {"likeCount": 1, "isLiked": False}


async def test_like_of_a_deleted_post_returns_404(organizer, volunteer, post):
    await set_like(organizer, post)
    await organizer.delete(f"/posts/{post['id']}")

    assert (await set_like(volunteer, post)).status_code == 404


async def test_concurrent_likes_and_unlikes_keep_the_count_exact(create_account, organizer, post):
    likers = [await create_account() for _ in range(12)]
    unlikers = [await create_account() for _ in range(8)]
    await asyncio.gather(*(set_like(account, post) for account in unlikers))

    await asyncio.gather(
        *(set_like(account, post, account in likers) for account in (likers + unlikers) * 3)
    )

    assert (await get_post(organizer, post))["likeCount"] == 12


async def test_deleting_a_user_lowers_the_like_count(organizer, volunteer, post, session_factory):
    await set_like(organizer, post)
    await set_like(volunteer, post)

    await delete_user_row(session_factory, volunteer)

    assert (await get_post(organizer, post))["likeCount"] == 1
