"""Writes thousands of rows in one statement, to keep the campaign's exclusive lock short."""

from collections.abc import Mapping, Sequence

from sqlalchemy import ARRAY, TableValuedAlias, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.orm import Record

Rows = Sequence[Mapping[str, object]]


async def insert_records(session: AsyncSession, model: type[Record], rows: Rows) -> None:
    """Insert `rows`, which all have the same keys. PostgreSQL generates their ids."""
    if rows:
        values = select(func.gen_random_uuid(), _build_table(model, rows))
        await session.execute(insert(model).from_select(["id", *rows[0]], values))


async def update_buildings(session: AsyncSession, rows: Rows) -> None:
    """Write each row's values to the building that its `id` names."""
    if not rows:
        return
    table = _build_table(Building, rows)
    values = {name: table.c[name] for name in rows[0] if name != "id"}
    connection = await session.connection()
    # Phones refetch after a bulk change, so /live must not also resend these rows by changed_at.
    await connection.execute(
        update(Building)
        .where(Building.id == table.c.id)
        .values(changed_at=Building.changed_at, **values)
    )


def _build_table(model: type[Record], rows: Rows) -> TableValuedAlias:
    arrays = [
        literal([row[name] for row in rows], ARRAY(model.__table__.columns[name].type))
        for name in rows[0]
    ]
    return func.unnest(*arrays).table_valued(*rows[0]).render_derived()
