import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from stoopside.auth.sessions import Principal, authenticate_token
from stoopside.campaigns.queries import get_visible_campaign
from stoopside.database import TRANSIENT_ERRORS
from stoopside.errors import NotFoundError, UnauthenticatedError
from stoopside.live.connection import CloseCode, LiveConnection, broadcast_frame
from stoopside.live.hub import LiveHub
from stoopside.live.schemas import (
    AuthFrame,
    ClientFrame,
    InvalidateFrame,
    PingFrame,
    PongFrame,
    SubscribeFrame,
    UnsubscribeFrame,
)

router = APIRouter()

AUTH_TIMEOUT_SECONDS = 5
CLOSE_TIMEOUT_SECONDS = 10
MAX_SUBSCRIPTION_COUNT = 50


@router.websocket("/live")
async def serve_live_socket(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        user = await _authenticate_socket(websocket)
        close_code = await _serve_connection(websocket, LiveConnection(websocket, user))
    except WebSocketDisconnect:
        return
    except UnauthenticatedError:
        close_code = CloseCode.UNAUTHENTICATED
    except ValidationError:
        close_code = CloseCode.POLICY_VIOLATION
    except (TimeoutError, *TRANSIENT_ERRORS):
        close_code = CloseCode.TRY_AGAIN_LATER
    with suppress(WebSocketDisconnect, TimeoutError):
        await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def _authenticate_socket(websocket: WebSocket) -> Principal:
    frame = (await asyncio.wait_for(_receive_frame(websocket), AUTH_TIMEOUT_SECONDS)).root
    if not isinstance(frame, AuthFrame):
        raise UnauthenticatedError(f"first frame has type={frame.type}, expected auth")
    state = websocket.app.state
    while True:
        revocation_count = state.hub.revocation_count
        async with state.session_factory() as session:
            user = await authenticate_token(session, state.settings, frame.token)
        # A revocation during the query missed this socket, because the hub does not have it yet.
        if state.hub.revocation_count == revocation_count:
            return user


async def _serve_connection(websocket: WebSocket, connection: LiveConnection) -> CloseCode:
    hub: LiveHub = websocket.app.state.hub
    hub.add_connection(connection)
    tasks = [
        asyncio.create_task(_handle_frames(websocket, hub, connection)),
        asyncio.create_task(connection.send_messages()),
    ]
    try:
        finished, _ = await asyncio.wait(
            [*tasks, connection.close_request], return_when=asyncio.FIRST_COMPLETED
        )
        return finished.pop().result()
    finally:
        for task in tasks:
            task.cancel()
        hub.remove_connection(connection)
        await asyncio.gather(*tasks, return_exceptions=True)


async def _handle_frames(
    websocket: WebSocket, hub: LiveHub, connection: LiveConnection
) -> CloseCode:
    while len(connection.campaign_ids) <= MAX_SUBSCRIPTION_COUNT:
        match (await _receive_frame(websocket)).root:
            case SubscribeFrame(campaign_id=campaign_id):
                await _subscribe_to_campaign(websocket, hub, connection, campaign_id)
            case UnsubscribeFrame(campaign_id=campaign_id):
                hub.remove_subscription(connection, campaign_id)
            case PingFrame():
                broadcast_frame([connection], PongFrame(type="pong"))
    return CloseCode.POLICY_VIOLATION


async def _subscribe_to_campaign(
    websocket: WebSocket, hub: LiveHub, connection: LiveConnection, campaign_id: UUID
) -> None:
    try:
        async with websocket.app.state.session_factory() as session:
            await get_visible_campaign(session, connection.user, campaign_id)
    except NotFoundError:
        # The refetch tells the client that the campaign is gone.
        broadcast_frame([connection], InvalidateFrame(type="invalidate", campaign_id=campaign_id))
    else:
        hub.add_subscription(connection, campaign_id)


async def _receive_frame(websocket: WebSocket) -> ClientFrame:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return ClientFrame.model_validate_json(message.get("text") or "")
