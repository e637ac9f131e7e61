import asyncio
from collections.abc import Iterable
from enum import IntEnum
from typing import NoReturn
from uuid import UUID

from fastapi import WebSocket

from stoopside.auth.sessions import Principal
from stoopside.schemas import ApiModel

MAX_QUEUED_FRAME_COUNT = 64


class CloseCode(IntEnum):
    POLICY_VIOLATION = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


class LiveConnection:
    """An authenticated socket with its own send queue, so that a slow reader delays no other."""

    def __init__(self, websocket: WebSocket, user: Principal) -> None:
        self.user = user
        self.campaign_ids: set[UUID] = set()
        self.close_request: asyncio.Future[CloseCode] = asyncio.Future()
        self._websocket = websocket
        self._messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)

    def enqueue_message(self, message: str) -> None:
        try:
            self._messages.put_nowait(message)
        except asyncio.QueueFull:
            self.request_close(CloseCode.TRY_AGAIN_LATER)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_request.done():
            self.close_request.set_result(code)

    async def send_messages(self) -> NoReturn:
        while True:
            await self._websocket.send_text(await self._messages.get())


def broadcast_frame(connections: Iterable[LiveConnection], frame: ApiModel) -> None:
    message = frame.model_dump_json(by_alias=True)
    for connection in connections:
        connection.enqueue_message(message)
