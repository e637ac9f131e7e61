import asyncio
import os
import signal

import pytest
from websockets.asyncio.client import connect

from tests.support.faults import TIMEOUT_SECONDS
from tests.support.live import LiveSocket
from tests.support.server import run_workers


@pytest.mark.parametrize("signal_number", [signal.SIGTERM, signal.SIGINT])
async def test_signal_closes_sockets_and_stops_the_server(
    environment, server_log_path, volunteer, campaign, signal_number
):
    async with (
        run_workers(environment, server_log_path) as server,
        connect(server.live_url, proxy=None) as websocket,
    ):
        socket = LiveSocket(websocket)
        await socket.send_frame(type="auth", token=volunteer.token)
        await socket.subscribe_to(campaign)

        # A terminal signals every process of the group.
        os.killpg(server.process.pid, signal_number)

        assert await socket.wait_for_close_code() == 1012
        assert await asyncio.wait_for(server.process.wait(), TIMEOUT_SECONDS) == 0
    assert "ERROR" not in server_log_path.read_text()
