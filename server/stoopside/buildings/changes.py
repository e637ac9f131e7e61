"""Lets a phone update its stored buildings without downloading them all again.

`changed_at` misses additions, deletions, bulk changes and a restored backup. The checksum covers
those: when it differs from that of the updated list, the phone downloads the whole list.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import BigInteger, Text, cast, func, select, true
from sqlalchemy.dialects.postgresql import BIT
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.buildings.models import Building
from stoopside.buildings.queries import READ_COLUMNS, match_recent_changes
from stoopside.buildings.schemas import BuildingChanges, BuildingRead
from stoopside.pagination import MAX_BULK_PAGE_SIZE

MAX_AGE_SECONDS = 366 * 24 * 60 * 60

# PostgreSQL reads text that starts with "x" as hexadecimal bits.
_id_prefix = cast(
    cast("x" + func.left(cast(Building.id, Text), 8, type_=Text), BIT(32)), BigInteger
)
CHECKSUM = func.coalesce(func.sum(_id_prefix + Building.version), 0)


async def read_building_changes(
    session: AsyncSession, campaign_id: UUID, max_age_seconds: int
) -> BuildingChanges:
    max_age = timedelta(seconds=min(max_age_seconds, MAX_AGE_SECONDS))
    in_campaign = Building.campaign_id == campaign_id
    summary = select(CHECKSUM.label("checksum")).where(in_campaign).subquery()
    changes = (
        select(*READ_COLUMNS)
        .where(in_campaign, match_recent_changes(max_age))
        .limit(MAX_BULK_PAGE_SIZE)
        .subquery()
    )
    # One statement, so that no log commits between the checksum and the changes.
    statement = select(summary, changes).outerjoin_from(summary, changes, true())
    rows = (await session.execute(statement)).all()
    return BuildingChanges(
        buildings=[BuildingRead.model_validate(row) for row in rows if row.id is not None],
        checksum=rows[0].checksum,
    )
