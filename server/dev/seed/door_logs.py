"""Demo logs go through the real transaction, so every total agrees with them."""

import random
from collections import defaultdict
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.clock import SATURDAY, get_local_date, get_local_time
from stoopside.auth.sessions import Principal
from stoopside.buildings.models import Building
from stoopside.door_logs.schemas import DoorLogCreate
from stoopside.door_logs.submission import record_logs
from stoopside.orm import get_current_time
from stoopside.users.models import User


async def seed_door_logs(
    session: AsyncSession,
    generator: random.Random,
    users: list[User],
    buildings: list[Building],
    campaign_day_offsets: range,
) -> None:
    day_offsets = [offset for offset in campaign_day_offsets if offset <= 0]
    day_weights = [4 if get_local_date(day).weekday() >= SATURDAY else 1 for day in day_offsets]
    logs_by_user = defaultdict(list)
    for index, building in enumerate(buildings):
        is_finished = index < len(buildings) * 0.8
        [day_offset] = generator.choices(day_offsets, day_weights)
        logged_at = get_local_time(day_offset, generator.randint(10, 18), generator.randrange(60))
        knocked = building.door_count if is_finished else building.door_count // 2
        logs_by_user[users[index % len(users)]].append(_build_log(building, knocked, logged_at))
    for user, logs in logs_by_user.items():
        await _submit_as_user(session, user, logs)


async def seed_recount(session: AsyncSession, user: User, building: Building) -> None:
    """Log half of an untouched building, then two doors more than remain."""
    now = get_current_time()
    first_count = building.door_count // 2
    logs = [
        _build_log(building, first_count, now - timedelta(minutes=50)),
        _build_log(building, building.door_count - first_count + 2, now - timedelta(minutes=20)),
    ]
    await _submit_as_user(session, user, logs)


def _build_log(building: Building, knocked: int, logged_at: datetime) -> DoorLogCreate:
    answered, refused = round(knocked * 0.38), round(knocked * 0.11)
    return DoorLogCreate(
        id=uuid4(),
        building_id=building.id,
        knocked=knocked,
        answered=answered,
        not_home=knocked - answered - refused,
        refused=refused,
        logged_at=logged_at,
    )


async def _submit_as_user(session: AsyncSession, user: User, logs: list[DoorLogCreate]) -> None:
    author = Principal(user.id, session_id=uuid4(), is_organizer=False)
    connection = await session.connection()
    await connection.run_sync(record_logs, author, logs)
