import asyncio

from stoopside.live.events import CampaignInvalidated


async def test_send_continues_when_its_caller_is_cancelled(app, open_socket, volunteer, campaign):
    socket = await open_socket(volunteer)
    await socket.subscribe_to(campaign)
    event = CampaignInvalidated(campaign_id=campaign["id"])
    caller = asyncio.create_task(app.state.publisher.publish_events([event]))
    await asyncio.sleep(0)

    caller.cancel()

    assert await socket.receive_frame() == {"type": "invalidate", "campaignId": campaign["id"]}
