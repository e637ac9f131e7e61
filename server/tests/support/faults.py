import asyncio

from sqlalchemy import func, select, text
from sqlalchemy.dialects.postgresql import array
from tenacity import AsyncRetrying, retry_if_result, stop_after_delay, wait_fixed

from dev.databases import open_transaction

TIMEOUT_SECONDS = 60


async def wait_until(predicate):
    async def evaluate_predicate():
        result = predicate()
        return await result if asyncio.iscoroutine(result) else result

    await AsyncRetrying(
        retry=retry_if_result(lambda result: not result),
        stop=stop_after_delay(TIMEOUT_SECONDS),
        wait=wait_fixed(0.02),
    )(evaluate_predicate)


async def cut_connections(database_url):
    """End every other connection to the test run's own database, as a restart does."""
    process_ids = await _list_connections(database_url)
    async with open_transaction(database_url) as session:
        await session.execute(select(func.pg_terminate_backend(func.unnest(array(process_ids)))))

    async def have_connections_ended():
        return set(process_ids).isdisjoint(await _list_connections(database_url))

    await wait_until(have_connections_ended)


async def wait_for_lock_waits(database_url, expected_count):
    async def has_expected_count():
        process_ids = await _list_connections(database_url, "wait_event_type = 'Lock'")
        return len(process_ids) >= expected_count

    await wait_until(has_expected_count)


async def _list_connections(database_url, condition="true"):
    statement = text(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() "
        f"AND usename = current_user AND pid <> pg_backend_pid() AND {condition}"
    )
    async with open_transaction(database_url) as session:
        return (await session.scalars(statement)).all()


def fail_once(function, error):
    """Wrap the coroutine `function` so that its first call raises `error`."""
    errors = [error]

    async def call_function(*arguments):
        if errors:
            raise errors.pop()
        return await function(*arguments)

    return call_function
