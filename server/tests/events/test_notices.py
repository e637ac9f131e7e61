import pytest

from tests.support.feed import create_event, format_hours_from_now, set_rsvp


@pytest.fixture
async def event(organizer, volunteer, create_account):
    event = await create_event(organizer, title="Rally")
    await set_rsvp(volunteer, event)
    await set_rsvp(await create_account(), event, "notGoing")
    return event


@pytest.mark.parametrize(
    ("changes", "subject"),
    [
        ({"cancelled": True}, "Cancelled: Rally"),
        ({"startsAt": format_hours_from_now(20)}, "New time: Rally"),
        ({"placeName": "City Hall"}, "New place: Rally"),
        ({"lat": 40.7}, "New place: Rally"),
    ],
)
async def test_urgent_change_is_mailed_to_those_going(
    organizer, volunteer, event, mail_sink, changes, subject
):
    await organizer.patch(f"/events/{event['id']}", json=changes)

    mails = [(mail.recipient, mail.subject) for mail in mail_sink.mails]
    assert mails == [(volunteer.email, subject)]


async def test_new_description_is_pushed_but_not_mailed(organizer, event, mail_sink, push_gateway):
    await organizer.patch(f"/events/{event['id']}", json={"description": "Bring a sign."})

    assert [message.title for message in push_gateway.messages] == ["Updated: Rally"]
    assert not mail_sink.mails


async def test_saving_unchanged_details_notifies_nobody(organizer, event, push_gateway):
    response = await organizer.patch(f"/events/{event['id']}", json=event | {"featured": True})

    assert (response.status_code, push_gateway.messages) == (200, [])


async def test_reinstated_event_is_announced(organizer, event, push_gateway):
    await organizer.patch(f"/events/{event['id']}", json={"cancelled": True})

    await organizer.patch(f"/events/{event['id']}", json={"cancelled": False})

    assert push_gateway.messages[-1].title == "Back on: Rally"


async def test_deletion_is_mailed_as_a_cancellation(organizer, volunteer, event, mail_sink):
    await organizer.delete(f"/events/{event['id']}")

    mails = [(mail.recipient, mail.subject) for mail in mail_sink.mails]
    assert mails == [(volunteer.email, "Cancelled: Rally")]
