import pytest
from pydantic.alias_generators import to_camel

from tests.support.actions import create_petition, create_street_action
from tests.support.campaigns import HARLEM_AREA, log_doors
from tests.support.feed import create_comment, create_event, create_post, set_rsvp
from tests.support.files import PDF_CONTENT, upload_file
from tests.support.notifications import send_notification

ADDRESS_FILE = "street,house_number,latitude,longitude,doors\nLenox Avenue,7,40.805,-73.949,4\n"


@pytest.fixture
async def record_ids(app, organizer, lead, campaign, team, building):
    """One record of each kind, by the name of its path parameter."""
    campaign_path = f"/campaigns/{campaign['id']}"
    post, event = await create_post(organizer), await create_event(organizer)
    file = await upload_file(organizer)
    material_fields = {"title": "Leaflet", "fileUrl": file["url"]}
    await set_rsvp(lead, event)
    await organizer.put(f"{campaign_path}/signup")
    await send_notification(app, organizer, lead)
    records = {
        "action_id": await create_street_action(organizer),
        "building_id": building,
        "campaign_id": campaign,
        "comment_id": await create_comment(lead, post),
        "event_id": event,
        "file_id": file,
        "log_id": await log_doors(lead, building, 1),
        "material_id": await organizer.create_record(f"{campaign_path}/materials", material_fields),
        "notification_id": (await organizer.list_items("/notifications"))[0],
        "petition_id": await create_petition(organizer),
        "post_id": post,
        "team_id": team,
    }
    ids = {name: record["id"] for name, record in records.items()}
    return ids | {"street_id": building["streetId"], "user_id": lead.id}


@pytest.fixture
async def foreign_ids(organizer, create_account, create_campaign, record_ids, team, building):
    """Ids that exist, but in another table, in another campaign or for another account."""
    campaign = await create_campaign(status="draft")
    path = f"/campaigns/{campaign['id']}"
    other_team = await organizer.create_record(f"{path}/teams", team)
    other_building = await organizer.create_record(
        f"{path}/buildings", building | {"teamId": None, "streetName": "Lenox Avenue"}
    )
    other_organizer = await create_account(role="organizer")
    other_ids = [campaign["id"], other_team["id"], other_building["id"], other_building["streetId"]]
    return [*other_ids, other_organizer.id, organizer.id, *record_ids.values()]


@pytest.fixture
async def known_values(client, mail_sink, record_ids):
    await client.post("/auth/request-code", json={"email": "jordan@example.org"})
    file_url = f"/files/{record_ids['file_id']}"
    return {
        **record_ids,
        **{to_camel(name): record_id for name, record_id in record_ids.items()},
        "areaPolygon": HARLEM_AREA,
        "cursor": None,
        "endsAt": "2100-01-05T17:00:00Z",
        "featuredEventId": record_ids["event_id"],
        "fileUrl": file_url,
        "imageUrl": file_url,
        "knocked": 6,
        "teamCount": 1,
        "slug": "privacy",
        "file": ADDRESS_FILE,
        "columnMapping": {"street": "street"},
        # Whole bodies, by path.
        "/auth/verify": {"email": "jordan@example.org", "code": mail_sink.mails[-1].code},
        "/files": {"file": PDF_CONTENT.decode()},
    }
