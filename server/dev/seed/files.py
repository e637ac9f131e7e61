from io import BytesIO
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.files.storage import write_file
from stoopside.settings import Settings


async def store_demo_file(session: AsyncSession, settings: Settings, content: bytes) -> UUID:
    stored_file = write_file(settings, uuid4(), BytesIO(content), len(content))
    stored_file.was_attached = True
    session.add(stored_file)
    await session.flush()
    return stored_file.id
