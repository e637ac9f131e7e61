from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.errors import ConflictError
from stoopside.orm import get_record
from stoopside.petitions.models import Petition, Signature
from stoopside.petitions.queries import read_petition
from stoopside.petitions.schemas import PetitionCreate, PetitionUpdate


class PetitionClosedError(ConflictError):
    code = "petition_closed"


async def sign_petition(session: AsyncSession, user_id: UUID, petition_id: UUID) -> None:
    """Idempotent: of concurrent requests, only the one that inserts the row increases the count."""
    petition = await read_petition(session, user_id, petition_id)
    if petition.is_signed:
        return
    if petition.is_closed:
        raise PetitionClosedError(f"petition_id={petition_id} has closes_at={petition.closes_at}")
    signature_id = await session.scalar(
        insert(Signature)
        .values(petition_id=petition_id, user_id=user_id)
        .on_conflict_do_nothing()
        .returning(Signature.id)
    )
    if signature_id is not None:
        await session.execute(
            update(Petition)
            .where(Petition.id == petition_id)
            .values(signature_count=Petition.signature_count + 1)
        )


async def create_petition(session: AsyncSession, body: PetitionCreate) -> Petition:
    petition = Petition(**body.model_dump())
    session.add(petition)
    await session.flush()
    return petition


async def update_petition(session: AsyncSession, petition_id: UUID, body: PetitionUpdate) -> None:
    body.apply_to(await get_record(session, Petition, petition_id, lock=True))


async def delete_petition(session: AsyncSession, petition_id: UUID) -> None:
    await session.delete(await get_record(session, Petition, petition_id, lock=True))
