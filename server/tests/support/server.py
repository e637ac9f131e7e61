from contextlib import asynccontextmanager

import pytest

from dev.server_process import run_server_process
from tests.support.faults import wait_until

WORKER_COUNT = 2


@asynccontextmanager
async def run_workers(environment, log_path):
    """Run `python -m stoopside serve` on the test run's database."""
    environment = environment | {"LOG_LEVEL": "info"}
    with log_path.open("wb") as log_file:
        async with run_server_process(environment, WORKER_COUNT, log_file=log_file) as server:
            await wait_until(lambda: log_path.read_text().count("startup complete") == WORKER_COUNT)
            yield server


@pytest.fixture(scope="module")
def server_log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "server.log"


@pytest.fixture(scope="module")
async def server(environment, server_log_path):
    async with run_workers(environment, server_log_path) as server:
        yield server
