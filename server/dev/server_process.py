"""Run a server as a child process on loopback, for the fault tests and the benchmark."""

import asyncio
import os
import signal
import sys
from asyncio.subprocess import PIPE, Process
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from typing import IO

from httpx import AsyncClient
from tenacity import retry, stop_after_delay, wait_fixed

from dev.mail_sink import find_free_port
from stoopside.settings import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    process: Process
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def live_url(self) -> str:
        return f"ws://127.0.0.1:{self.port}/live"

    async def measure_workers(self) -> dict[int, int]:
        """Return the resident kilobytes of each worker by process id, if there are several."""
        listing = await asyncio.create_subprocess_exec(
            "ps", "-Aww", "-o", "ppid=,pid=,rss=,args=", stdout=PIPE
        )
        output, _ = await listing.communicate()
        rows = (line.split(maxsplit=3) for line in output.splitlines() if b"spawn_main" in line)
        return {int(pid): int(rss) for ppid, pid, rss, _ in rows if int(ppid) == self.process.pid}

    @retry(stop=stop_after_delay(STARTUP_TIMEOUT_SECONDS), wait=wait_fixed(0.1), reraise=True)
    async def wait_until_healthy(self) -> None:
        async with AsyncClient(trust_env=False) as client:
            (await client.get(f"{self.url}/health")).raise_for_status()


@asynccontextmanager
async def run_server_process(
    environment: Mapping[str, str],
    worker_count: int,
    *,
    command: Sequence[str] = ("stoopside", "serve"),
    log_file: IO[bytes] | None = None,
) -> AsyncIterator[ServerProcess]:
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", *command, f"--port={port}", f"--workers={worker_count}"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stdout=log_file,
        stderr=log_file,
        # A process group of its own, so that one signal also ends its workers.
        start_new_session=True,
    )
    try:
        server = ServerProcess(process, port)
        await server.wait_until_healthy()
        yield server
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        await process.wait()
