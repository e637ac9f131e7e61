from sqlalchemy import select

from stoopside.auth.models import UserSession
from tests.support.feed import create_post
from tests.support.notifications import send_notification


async def get_unread_count(account):
    return (await account.get_json("/notifications/summary"))["unreadCount"]


async def test_inbox_lists_own_notifications_newest_first(app, volunteer, organizer):
    await send_notification(app, volunteer, title="First")
    await send_notification(app, organizer, title="Other")
    await send_notification(app, volunteer, title="Second")

    items = await volunteer.list_items("/notifications")

    assert [item["title"] for item in items] == ["Second", "First"]


async def test_marking_one_notification_leaves_the_others_unread(app, volunteer):
    await send_notification(app, volunteer)
    await send_notification(app, volunteer)
    newest, _ = await volunteer.list_items("/notifications")

    await volunteer.put(f"/notifications/{newest['id']}/read")

    items = await volunteer.list_items("/notifications")
    assert [item["isRead"] for item in items] == [True, False]


async def test_marking_all_affects_one_inbox(app, volunteer, organizer):
    await send_notification(app, volunteer, organizer)

    await volunteer.put("/notifications/read")

    assert (await get_unread_count(volunteer), await get_unread_count(organizer)) == (0, 1)


async def test_notification_of_another_user_is_not_found(app, volunteer, organizer):
    await send_notification(app, organizer)
    [notification] = await organizer.list_items("/notifications")

    assert (await volunteer.put(f"/notifications/{notification['id']}/read")).status_code == 404


async def test_push_token_is_stored_with_the_session(volunteer, session_factory):
    await volunteer.put("/me/push-token", json={"token": "installation-1"})

    async with session_factory() as session:
        assert await session.scalar(select(UserSession.push_token)) == "installation-1"


async def test_deleting_a_post_hides_its_notification(organizer, volunteer):
    kept_post, deleted_post = await create_post(organizer), await create_post(organizer)

    await organizer.delete(f"/posts/{deleted_post['id']}")

    items = await volunteer.list_items("/notifications")
    assert [item["subjectId"] for item in items] == [kept_post["id"]]
    assert await get_unread_count(volunteer) == 1
