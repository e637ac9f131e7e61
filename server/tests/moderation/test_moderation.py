import pytest

from tests.support.feed import create_comment, create_post, delete_user_row, list_comments


@pytest.fixture
async def post(organizer):
    return await create_post(organizer)


@pytest.fixture
async def author(create_account):
    return await create_account("Dev Patel")


@pytest.fixture
async def comment(author, post):
    return await create_comment(author, post)


@pytest.fixture
async def reported_comment(volunteer, comment):
    await volunteer.put(f"/comments/{comment['id']}/report")
    return comment


async def test_queue_names_the_author_and_post(organizer, author, post, reported_comment):
    [item] = await organizer.list_items("/reported-comments")

    assert (item["userId"], item["postTitle"]) == (author.id, post["title"])


async def test_queue_counts_each_reporter_once(organizer, volunteer, reported_comment):
    for account in (organizer, volunteer):
        await account.put(f"/comments/{reported_comment['id']}/report")

    assert [item["reportCount"] for item in await organizer.list_items("/reported-comments")] == [2]


@pytest.mark.parametrize("path", ["/comments/{id}", "/comments/{id}/reports"])
async def test_removal_and_dismissal_empty_the_queue(organizer, reported_comment, path):
    await organizer.delete(path.format_map(reported_comment))

    assert await organizer.list_items("/reported-comments") == []


async def test_dismissal_keeps_the_comment(organizer, post, reported_comment):
    await organizer.delete(f"/comments/{reported_comment['id']}/reports")

    assert await list_comments(organizer, post) == [reported_comment]


async def test_deleted_comment_cannot_be_reported(author, volunteer, comment):
    await author.delete(f"/comments/{comment['id']}")

    assert (await volunteer.put(f"/comments/{comment['id']}/report")).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/reported-comments"), ("DELETE", "/comments/{id}/reports")]
)
async def test_volunteer_cannot_moderate(volunteer, comment, method, path):
    assert (await volunteer.request(method, path.format_map(comment))).status_code == 403


async def test_block_hides_comments_from_the_blocker_only(
    organizer, volunteer, author, post, comment
):
    await volunteer.put(f"/me/blocks/{author.id}")

    assert await list_comments(volunteer, post) == []
    assert await list_comments(organizer, post) == [comment]


async def test_unblock_shows_comments_again(volunteer, author, post, comment):
    await volunteer.put(f"/me/blocks/{author.id}")

    await volunteer.delete(f"/me/blocks/{author.id}")

    assert await list_comments(volunteer, post) == [comment]


async def test_block_list_shows_no_email(volunteer, author):
    await volunteer.put(f"/me/blocks/{author.id}")

    expected_user = {"userId": author.id, "displayName": "Dev Patel"}
    assert await volunteer.list_items("/me/blocks") == [expected_user]


async def test_blocking_myself_returns_422(volunteer):
    assert (await volunteer.put(f"/me/blocks/{volunteer.id}")).status_code == 422


async def test_deleting_a_user_deletes_blocks_of_them(volunteer, author, session_factory):
    await volunteer.put(f"/me/blocks/{author.id}")
    await author.put(f"/me/blocks/{volunteer.id}")

    await delete_user_row(session_factory, author)

    assert await volunteer.list_items("/me/blocks") == []


async def test_deleting_a_user_deletes_their_reports(
    organizer, volunteer, reported_comment, session_factory
):
    await delete_user_row(session_factory, volunteer)

    assert await organizer.list_items("/reported-comments") == []
