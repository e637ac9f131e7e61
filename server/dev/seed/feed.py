from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.people import People
from stoopside.settings import Settings


async def seed_feed(session: AsyncSession, settings: Settings, people: People) -> None:
    """Seed posts, comments and events."""
