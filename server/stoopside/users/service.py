from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.errors import ConflictError
from stoopside.users.models import Role, User


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    await session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()


async def grant_organizer(session: AsyncSession, email: str) -> None:
    user = await get_or_create_user(session, email)
    user.role = Role.ORGANIZER
    user.suspended = False


class LastOrganizerError(ConflictError):
    code = "last_organizer"


async def check_not_last_organizer(session: AsyncSession, user_id: UUID) -> None:
    """Lock the active organizers, so that two of them cannot remove each other concurrently."""
    organizer_ids = await session.scalars(
        select(User.id)
        .where(User.role == Role.ORGANIZER, ~User.suspended)
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    if organizer_ids.all() == [user_id]:
        raise LastOrganizerError(f"user_id={user_id} is the only active organizer")
