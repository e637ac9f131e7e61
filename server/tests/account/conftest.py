from types import SimpleNamespace

import pytest

from tests.support.actions import create_petition, sign_petition
from tests.support.campaigns import log_doors
from tests.support.feed import create_comment, create_event, create_post, set_rsvp


@pytest.fixture
async def activity(organizer, member, building):
    """Give `member` one record of every kind that a volunteer can create."""
    post = await create_post(organizer)
    event = await create_event(organizer)
    petition = await create_petition(organizer)
    other_comment = await create_comment(organizer, post, "See you there.")
    await create_comment(member, post, "Count me in.")
    await log_doors(member, building, 4)
    for response in (
        await member.put(f"/posts/{post['id']}/like"),
        await member.put(f"/comments/{other_comment['id']}/report"),
        await member.put(f"/me/blocks/{organizer.id}"),
        await set_rsvp(member, event),
        await sign_petition(member, petition),
    ):
        response.raise_for_status()
    return SimpleNamespace(post=post, event=event, petition=petition)
