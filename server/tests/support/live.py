import asyncio
import json
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

FRAME_TIMEOUT_SECONDS = 15


class LiveSocket:
    def __init__(self, websocket):
        self.websocket = websocket

    async def send_frame(self, **frame):
        await self.websocket.send(json.dumps(frame))

    async def receive_frame(self, **expected_fields):
        """Return the next frame that has `expected_fields`."""
        async with asyncio.timeout(FRAME_TIMEOUT_SECONDS):
            while True:
                frame = json.loads(await self.websocket.recv())
                if all(frame.get(name) == value for name, value in expected_fields.items()):
                    return frame

    async def receive_building(self, building):
        """Return the progress of `building` from the next frame that includes it."""
        while True:
            for progress in (await self.receive_frame(type="total"))["buildings"]:
                if progress["id"] == building["id"]:
                    return progress

    async def subscribe_to(self, campaign):
        await self.send_frame(type="subscribe", campaignId=campaign["id"])
        return await self.receive_frame(type="total")

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.websocket.wait_closed(), FRAME_TIMEOUT_SECONDS)
        return self.websocket.close_code


@pytest.fixture(scope="session")
async def live_url(app):
    config = uvicorn.Config(app, host="127.0.0.1", port=0, lifespan="off", log_level="warning")
    listener = config.bind_socket()
    listener.listen()
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve([listener]))
    yield f"ws://127.0.0.1:{listener.getsockname()[1]}/live"
    server.should_exit = True
    await task


@pytest.fixture
async def open_socket(live_url):
    async with AsyncExitStack() as stack:

        async def open_socket(account=None):
            socket = LiveSocket(
                await stack.enter_async_context(connect(live_url, proxy=None, compression=None))
            )
            if account:
                await socket.send_frame(type="auth", token=account.token)
                await socket.send_frame(type="ping")
                await socket.receive_frame(type="pong")
            return socket

        yield open_socket
