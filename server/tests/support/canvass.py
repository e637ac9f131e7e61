"""Clients of a server process that behave as the app does: they resend, and they reconnect."""

import asyncio
import json
from contextlib import asynccontextmanager

from httpx import AsyncClient, HTTPError
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed
from websockets import WebSocketException
from websockets.asyncio.client import connect

from tests.support.campaigns import build_log
from tests.support.faults import TIMEOUT_SECONDS, wait_until
from tests.support.live import LiveSocket

CLIENT_COUNT = 6

retry_after_failure = retry(
    retry=retry_if_exception_type((HTTPError, OSError, WebSocketException)),
    stop=stop_after_delay(TIMEOUT_SECONDS),
    wait=wait_fixed(0.05),
    reraise=True,
)


class Canvass:
    def __init__(self, server, account, buildings):
        self.server = server
        self.account = account
        self.buildings = buildings
        self.drops_responses = False
        self.logged_door_count = 0
        self.subscriber_totals = [None] * CLIENT_COUNT
        self._is_logging = True

    @asynccontextmanager
    async def run_subscribers(self):
        async with asyncio.TaskGroup() as group:
            tasks = [group.create_task(self._follow_total(index)) for index in range(CLIENT_COUNT)]
            await wait_until(lambda: None not in self.subscriber_totals)
            yield
            for task in tasks:
                task.cancel()

    @asynccontextmanager
    async def run_authors(self):
        """Log before, during and after the block, and finish every log that was begun."""
        async with asyncio.TaskGroup() as group:
            for index in range(CLIENT_COUNT):
                group.create_task(self._log_doors(index))
            await self.wait_for_more_logs()
            yield
            await self.wait_for_more_logs()
            self._is_logging = False

    async def wait_for_more_logs(self):
        expected_count = self.logged_door_count + 60
        await wait_until(lambda: self.logged_door_count >= expected_count)

    async def _log_doors(self, client_index):
        # Opposite orders would deadlock if the server locked buildings in a batch's order.
        buildings = self.buildings[:: 1 if client_index % 2 else -1]
        options = {"headers": self.account.headers, "trust_env": False}
        async with AsyncClient(base_url=self.server.url, **options) as client:
            while self._is_logging:
                body = {"logs": [build_log(building, 1) for building in buildings]}
                if self.drops_responses:
                    # The headers follow the commit. Leaving the body unread closes the connection.
                    async with client.stream("POST", "/door-logs", json=body):
                        pass
                await self._send_batch(client, body)
                self.logged_door_count += len(buildings)

    @retry_after_failure
    async def _send_batch(self, client, body):
        response = await client.post("/door-logs", json=body)
        assert response.status_code in (200, 503), response.text
        response.raise_for_status()

    @retry_after_failure
    async def _follow_total(self, client_index):
        async with connect(self.server.live_url, proxy=None) as websocket:
            socket = LiveSocket(websocket)
            await socket.send_frame(type="auth", token=self.account.token)
            await socket.send_frame(type="subscribe", campaignId=self.buildings[0]["campaignId"])
            while True:
                frame = json.loads(await websocket.recv())
                if frame["type"] == "total":
                    self.subscriber_totals[client_index] = frame["doorsKnocked"]
