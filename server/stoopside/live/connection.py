import asyncio
from collections import deque
from collections.abc import Iterable
from enum import IntEnum
from uuid import UUID

from fastapi import WebSocket

from stoopside.auth.sessions import Principal
from stoopside.schemas import ApiModel

MAX_QUEUED_FRAME_COUNT = 64
SEND_TIMEOUT_SECONDS = 10


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


class LiveConnection:
    """An authenticated socket with its own send queue, so that a slow reader delays no other."""

    def __init__(self, websocket: WebSocket, user: Principal) -> None:
        self.user = user
        self.campaign_ids: set[UUID] = set()
        self._websocket = websocket
        self._messages: deque[str] = deque()
        self._close_code: CloseCode | None = None
        self._has_work = asyncio.Event()

    def enqueue_message(self, message: str) -> None:
        if len(self._messages) >= MAX_QUEUED_FRAME_COUNT:
            self.request_close(CloseCode.TRY_AGAIN_LATER)
            return
        self._messages.append(message)
        self._has_work.set()

    def request_close(self, code: CloseCode) -> None:
        self._close_code = code
        self._has_work.set()

    async def send_messages(self) -> CloseCode:
        """Send queued messages until a close is requested. Raises TimeoutError on a stall."""
        while self._close_code is None:
            if self._messages:
                async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                    await self._websocket.send_text(self._messages.popleft())
            else:
                self._has_work.clear()
                await self._has_work.wait()
        return self._close_code


def broadcast_frame(connections: Iterable[LiveConnection], frame: ApiModel) -> None:
    message = frame.model_dump_json(by_alias=True)
    for connection in connections:
        connection.enqueue_message(message)
