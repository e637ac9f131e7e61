"""Reads and writes thousands of rows in batches, between which other requests are served."""

from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from typing import Any

from sqlalchemy import ARRAY, Row, Select, TableValuedAlias, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.orm import Record

BATCH_SIZE = 2000

Rows = Sequence[Mapping[str, object]]


async def stream_rows(
    session: AsyncSession, statement: Select[*tuple[Any, ...]]
) -> AsyncIterator[Row[*tuple[Any, ...]]]:
    connection = await session.connection()
    async for batch in (await connection.stream(statement)).partitions(BATCH_SIZE):
        for row in batch:
            yield row


async def insert_records(session: AsyncSession, model: type[Record], rows: Rows) -> None:
    """Insert `rows`, which all have the same keys. PostgreSQL generates their ids."""
    for table in _build_tables(model, rows):
        values = select(func.gen_random_uuid(), table)
        await session.execute(insert(model).from_select(["id", *rows[0]], values))


async def update_buildings(session: AsyncSession, rows: Rows) -> None:
    """Write each row's values to the building that its `id` names."""
    connection = await session.connection()
    for table in _build_tables(Building, rows):
        values = {name: table.c[name] for name in rows[0] if name != "id"}
        # Phones refetch after a bulk change, so /live must not also resend the rows by changed_at.
        await connection.execute(
            update(Building)
            .where(Building.id == table.c.id)
            .values(changed_at=Building.changed_at, **values)
        )


def _build_tables(model: type[Record], rows: Rows) -> Iterator[TableValuedAlias]:
    for start in range(0, len(rows), BATCH_SIZE):
        batch = rows[start : start + BATCH_SIZE]
        arrays = [
            literal([row[name] for row in batch], ARRAY(model.__table__.columns[name].type))
            for name in rows[0]
        ]
        yield func.unnest(*arrays).table_valued(*rows[0]).render_derived()
