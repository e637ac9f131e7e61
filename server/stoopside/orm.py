from collections.abc import Iterable
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Enum,
    Index,
    Label,
    MetaData,
    Row,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from sqlalchemy.types import TypeEngine

from stoopside.errors import NotFoundError
from stoopside.schemas import ApiModel

UUID_ARRAY = ARRAY(Uuid())


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Record(Base):
    """A table with a UUID primary key."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


RecordT = TypeVar("RecordT", bound=Record)


def build_search_index(*column_names: str) -> Index:
    """Build a trigram index, which serves `icontains` with three or more characters."""
    operator_classes = dict.fromkeys(column_names, "gin_trgm_ops")
    return Index(None, *column_names, postgresql_using="gin", postgresql_ops=operator_classes)


async def get_record(
    session: AsyncSession, model: type[RecordT], record_id: UUID, *, lock: bool = False
) -> RecordT:
    """Load a row or raise NotFoundError. `lock` holds FOR NO KEY UPDATE until the commit."""
    record = await session.get(
        model,
        record_id,
        with_for_update={"key_share": True} if lock else None,
        populate_existing=True,
    )
    if record is None:
        raise NotFoundError(f"{model.__name__} id={record_id} does not exist")
    return record


def match_ids(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Build `column = ANY(ids)`. Unlike IN, it binds one parameter for any number of ids."""
    return column == any_(literal(list(ids), UUID_ARRAY))


def bind_array(name: str, item_type: type[TypeEngine[Any]]) -> ColumnElement[Any]:
    """Build an array parameter for a frequent statement.

    PostgreSQL plans a statement anew for each array whose length it can see; a subquery hides it.
    """
    array_type = ARRAY(item_type)
    return cast(select(bindparam(name, type_=array_type)).scalar_subquery(), array_type)


async def get_row(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], model: type[Record], record_id: UUID
) -> Row[*tuple[Any, ...]]:
    """Run `statement` for one record of `model`, or raise NotFoundError."""
    row = (await session.execute(statement.where(model.id == record_id))).one_or_none()
    if row is None:
        raise NotFoundError(f"{model.__name__} id={record_id} does not exist")
    return row


async def count_rows(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    """Count the matching rows of the table that `conditions` refer to."""
    return (await session.scalars(select(func.count()).where(*conditions))).one()


def get_schema_columns(model: type[Base], schema: type[ApiModel]) -> list[Label[Any]]:
    """Return the columns that `schema` needs, labelled by alias, which pydantic looks up first."""
    return [
        model.__table__.columns[name].label(field.alias)
        for name, field in schema.model_fields.items()
    ]
