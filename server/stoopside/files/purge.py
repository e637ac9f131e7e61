import asyncio
from datetime import timedelta

from fastapi import BackgroundTasks, Depends, Request
from sqlalchemy import delete, exists, select

from stoopside.background import run_job
from stoopside.database import SessionFactory
from stoopside.files.models import StoredFile
from stoopside.files.storage import delete_files
from stoopside.orm import Base, get_current_time
from stoopside.settings import Settings

# How long an upload waits for its form to be saved.
ATTACHMENT_TIMEOUT = timedelta(days=1)


async def purge_unattached_files(session_factory: SessionFactory, settings: Settings) -> None:
    """Delete files whose record is gone or was never saved. Concurrent calls are safe."""
    is_unreferenced = [
        ~exists().where(foreign_key.parent == StoredFile.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is StoredFile.__table__
    ]
    has_expired = StoredFile.created_at < get_current_time() - ATTACHMENT_TIMEOUT
    unattached_ids = (
        select(StoredFile.id)
        .where(StoredFile.was_attached | has_expired, *is_unreferenced)
        .with_for_update(skip_locked=True)
    )
    async with session_factory.begin() as session:
        deleted_ids = await session.scalars(
            delete(StoredFile).where(StoredFile.id.in_(unattached_ids)).returning(StoredFile.id)
        )
    await asyncio.to_thread(delete_files, settings, deleted_ids.all())


async def schedule_purge(request: Request, background_tasks: BackgroundTasks) -> None:
    state = request.app.state
    background_tasks.add_task(
        run_job, purge_unattached_files, state.session_factory, state.settings
    )


# The `dependencies` of a route that can detach a file, directly or through a cascade.
PURGES_FILES = [Depends(schedule_purge)]
