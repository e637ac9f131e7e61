from typing import Annotated, Literal

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, true

from stoopside.door_logs.models import IS_COUNTED, IS_REJECTED


async def get_sync_state_filter(
    sync_state: Annotated[Literal["synced", "rejected"] | None, Query(alias="syncState")] = None,
) -> ColumnElement[bool]:
    if sync_state is None:
        return true()
    return IS_COUNTED if sync_state == "synced" else IS_REJECTED


SyncStateFilter = Annotated[ColumnElement[bool], Depends(get_sync_state_filter)]
