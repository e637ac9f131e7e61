"""Carries the progress of a computation from its worker process to the request that awaits it."""

import asyncio
import socket
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from functools import partial

from anyio import ClosedResourceError, create_udp_socket
from anyio.abc import SocketAttribute, UDPSocket

LOOPBACK_HOST = "127.0.0.1"

# Receives the finished share of the work, from 0 to 1.
ReportProgress = Callable[[float], None]


def ignore_progress(share: float) -> None:
    pass


@asynccontextmanager
async def relay_progress(
    handle_share: Callable[[float], Awaitable[None]],
) -> AsyncIterator[ReportProgress]:
    """Yield a picklable function whose calls, from any process, reach `handle_share`.

    It sends datagrams, which never block the computation and need no disk space.
    """
    receiver = await create_udp_socket(local_host=LOOPBACK_HOST)
    task = asyncio.create_task(_receive_shares(receiver, handle_share))
    try:
        yield partial(_send_share, receiver.extra(SocketAttribute.local_port))
    finally:
        # Closing ends the task between two calls of `handle_share`, where cancelling might not.
        await receiver.aclose()
        await task


def _send_share(port: int, share: float) -> None:
    with socket.socket(type=socket.SOCK_DGRAM) as sender:
        sender.sendto(str(share).encode(), (LOOPBACK_HOST, port))


async def _receive_shares(
    receiver: UDPSocket, handle_share: Callable[[float], Awaitable[None]]
) -> None:
    with suppress(ClosedResourceError):
        async for datagram, _ in receiver:
            await handle_share(float(datagram))
