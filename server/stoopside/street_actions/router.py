from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser, require_organizer
from stoopside.database import DatabaseSession
from stoopside.orm import get_record
from stoopside.pagination import BulkPaging, Page
from stoopside.schemas import SearchText
from stoopside.street_actions import queries, service
from stoopside.street_actions.models import StreetAction
from stoopside.street_actions.schemas import (
    StreetActionCreate,
    StreetActionRead,
    StreetActionUpdate,
)

router = APIRouter(prefix="/street-actions", tags=["street actions"])


@router.get("")
async def list_street_actions(
    session: DatabaseSession,
    user: CurrentUser,
    paging: BulkPaging,
    past: bool = False,
    search: SearchText = "",
) -> Page[StreetActionRead]:
    """List upcoming actions, soonest first. Organizers can list `past` ones, latest first."""
    if past:
        await require_organizer(user)
    return await queries.list_street_actions(session, paging, past, search)


@router.post("", status_code=201, dependencies=ORGANIZER_ONLY)
async def create_street_action(
    body: StreetActionCreate, session: DatabaseSession
) -> StreetActionRead:
    action = await service.create_street_action(session, body)
    return StreetActionRead.model_validate(action)


@router.get("/{action_id}")
async def get_street_action(action_id: UUID, session: DatabaseSession) -> StreetActionRead:
    return StreetActionRead.model_validate(await get_record(session, StreetAction, action_id))


@router.patch("/{action_id}", dependencies=ORGANIZER_ONLY)
async def update_street_action(
    action_id: UUID, body: StreetActionUpdate, session: DatabaseSession
) -> StreetActionRead:
    action = await service.update_street_action(session, action_id, body)
    return StreetActionRead.model_validate(action)


@router.delete("/{action_id}", status_code=204, dependencies=ORGANIZER_ONLY)
async def delete_street_action(action_id: UUID, session: DatabaseSession) -> None:
    await service.delete_street_action(session, action_id)
