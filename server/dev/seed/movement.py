"""The demo movement: Harlem Tenants Together, in the middle of a campaign."""

from sqlalchemy import select

from dev.databases import open_transaction
from dev.seed.actions import seed_actions
from dev.seed.campaigns import seed_campaigns
from dev.seed.feed import seed_feed
from dev.seed.materials import seed_materials
from dev.seed.people import seed_people
from stoopside.settings import Settings
from stoopside.users.models import User


async def seed_empty_database(settings: Settings) -> None:
    async with open_transaction(settings.database_url) as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        people = await seed_people(session)
        await seed_campaigns(session, people)
        await seed_materials(session, settings)
        await seed_feed(session, settings, people)
        await seed_actions(session, people)
