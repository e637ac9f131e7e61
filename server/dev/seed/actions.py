from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People


async def seed_actions(session: AsyncSession, people: People) -> None:
    """Seed petitions and street actions."""
