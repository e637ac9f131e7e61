from uuid import UUID, uuid4

from stoopside.notifications.models import Subject, SubjectKind
from tests.support.feed import create_post
from tests.support.statements import record_statements


async def count_post_inserts(session_factory, organizer):
    with record_statements(session_factory) as statements:
        await create_post(organizer)
    return sum(sql.startswith("INSERT") for sql, _ in statements)


async def test_send_reaches_the_inbox_of_one_user(app, volunteer, organizer):
    subject = Subject(SubjectKind.TEAM, uuid4())

    await app.state.push_gateway.send(UUID(volunteer.id), "Rain", "We start at 11.", subject)

    assert [item["title"] for item in await volunteer.list_items("/notifications")] == ["Rain"]
    assert await organizer.list_items("/notifications") == []


async def test_push_token_is_registered_with_the_gateway(volunteer, push_gateway):
    await volunteer.put("/me/push-token", json={"token": "installation-1"})

    assert list(push_gateway.tokens.values()) == ["installation-1"]


async def test_post_takes_the_same_inserts_for_any_number_of_members(
    session_factory, organizer, volunteer, create_account
):
    expected_count = await count_post_inserts(session_factory, organizer)
    for _ in range(10):
        await create_account()

    assert await count_post_inserts(session_factory, organizer) == expected_count > 0
