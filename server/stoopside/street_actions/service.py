from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.orm import get_record
from stoopside.street_actions.models import StreetAction
from stoopside.street_actions.schemas import StreetActionCreate, StreetActionUpdate


async def create_street_action(session: AsyncSession, body: StreetActionCreate) -> StreetAction:
    action = StreetAction(**body.model_dump())
    session.add(action)
    await session.flush()
    return action


async def update_street_action(
    session: AsyncSession, action_id: UUID, body: StreetActionUpdate
) -> StreetAction:
    action = await get_record(session, StreetAction, action_id, lock=True)
    body.apply_to(action)
    return action


async def delete_street_action(session: AsyncSession, action_id: UUID) -> None:
    await session.delete(await get_record(session, StreetAction, action_id, lock=True))
