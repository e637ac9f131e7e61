from uuid import UUID

from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.database import DatabaseSession
from stoopside.pagination import Page, Paging
from stoopside.petitions import queries, service
from stoopside.petitions.schemas import PetitionCreate, PetitionRead, PetitionUpdate
from stoopside.schemas import SearchText

router = APIRouter(prefix="/petitions", tags=["petitions"])


@router.get("")
async def list_petitions(
    session: DatabaseSession, user: CurrentUser, paging: Paging, search: SearchText = ""
) -> Page[PetitionRead]:
    """List open petitions before closed ones, each newest first."""
    return await queries.list_petitions(session, user.id, paging, search)


@router.post("", status_code=201, dependencies=ORGANIZER_ONLY)
async def create_petition(
    body: PetitionCreate, session: DatabaseSession, user: CurrentUser
) -> PetitionRead:
    petition = await service.create_petition(session, body)
    return await queries.read_petition(session, user.id, petition.id)


@router.get("/{petition_id}")
async def get_petition(
    petition_id: UUID, session: DatabaseSession, user: CurrentUser
) -> PetitionRead:
    return await queries.read_petition(session, user.id, petition_id)


@router.patch("/{petition_id}", dependencies=ORGANIZER_ONLY)
async def update_petition(
    petition_id: UUID, body: PetitionUpdate, session: DatabaseSession, user: CurrentUser
) -> PetitionRead:
    await service.update_petition(session, petition_id, body)
    return await queries.read_petition(session, user.id, petition_id)


@router.delete("/{petition_id}", status_code=204, dependencies=ORGANIZER_ONLY)
async def delete_petition(petition_id: UUID, session: DatabaseSession) -> None:
    await service.delete_petition(session, petition_id)


@router.put("/{petition_id}/signature")
async def sign_petition(
    petition_id: UUID, session: DatabaseSession, user: CurrentUser
) -> PetitionRead:
    await service.sign_petition(session, user.id, petition_id)
    return await queries.read_petition(session, user.id, petition_id)
