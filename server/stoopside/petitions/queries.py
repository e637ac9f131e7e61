from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.orm import get_current_time, get_row
from stoopside.pagination import Page, PageRequest, fetch_page
from stoopside.petitions.models import Petition, Signature
from stoopside.petitions.schemas import PetitionRead


def match_open_petitions() -> ColumnElement[bool]:
    return or_(Petition.closes_at.is_(None), Petition.closes_at > get_current_time())


async def read_petition(session: AsyncSession, user_id: UUID, petition_id: UUID) -> PetitionRead:
    row = await get_row(session, _select_petitions(user_id), Petition, petition_id)
    return PetitionRead.model_validate(row)


async def list_petitions(
    session: AsyncSession, user_id: UUID, paging: PageRequest, search: str
) -> Page[PetitionRead]:
    statement = _select_petitions(user_id)
    if search:
        statement = statement.where(Petition.title.icontains(search, autoescape=True))
    return await fetch_page(
        session,
        statement,
        paging,
        order_by=[match_open_petitions(), Petition.created_at, Petition.id],
        descending=True,
        build_item=PetitionRead.model_validate,
    )


def _select_petitions(user_id: UUID) -> Select[*tuple[Any, ...]]:
    is_signed = exists().where(Signature.petition_id == Petition.id, Signature.user_id == user_id)
    return select(
        *Petition.__table__.columns,
        (~match_open_petitions()).label("is_closed"),
        is_signed.label("is_signed"),
    )
