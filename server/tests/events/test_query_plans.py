import re
from datetime import timedelta

import pytest
from sqlalchemy import insert, text

from stoopside.events.models import Event
from stoopside.orm import get_current_time
from tests.support.statements import record_statements


@pytest.fixture
async def daily_events(session_factory):
    fields = {"title": "Rally", "description": "", "place_name": "Park", "lat": 0, "lng": 0}
    starts = [get_current_time() + timedelta(days=offset) for offset in range(-1000, 1000)]
    rows = [fields | {"starts_at": time, "ends_at": time + timedelta(hours=2)} for time in starts]
    async with session_factory.begin() as session:
        await session.execute(insert(Event), rows)
        await session.execute(text("ANALYZE events"))


@pytest.mark.parametrize("filters", [{}, {"past": True}, {"featured": True}], ids=str)
async def test_page_does_not_scan_the_events_that_it_omits(
    session_factory, volunteer, daily_events, filters
):
    with record_statements(session_factory) as statements:
        await volunteer.list_items("/events", **filters)
    [(sql, parameters)] = [statement for statement in statements if "FROM events" in statement[0]]

    async with session_factory() as session:
        connection = await session.connection()
        result = await connection.exec_driver_sql(f"EXPLAIN ANALYZE {sql}", parameters)

    plan = "\n".join(result.scalars())
    assert sum(map(int, re.findall(r"Rows Removed by Filter: (\d+)", plan))) < 10, plan
