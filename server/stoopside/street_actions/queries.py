from datetime import timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.orm import get_current_time
from stoopside.pagination import Page, PageRequest, fetch_page
from stoopside.street_actions.models import StreetAction
from stoopside.street_actions.schemas import StreetActionRead

# An action stays upcoming for this long after its start, so that late arrivals get directions.
GRACE_PERIOD = timedelta(minutes=30)


def match_upcoming_actions() -> ColumnElement[bool]:
    return StreetAction.starts_at >= get_current_time() - GRACE_PERIOD


async def list_street_actions(
    session: AsyncSession, paging: PageRequest, past: bool, search: str
) -> Page[StreetActionRead]:
    is_upcoming = match_upcoming_actions()
    statement = select(*StreetAction.__table__.columns).where(~is_upcoming if past else is_upcoming)
    if search:
        statement = statement.where(StreetAction.title.icontains(search, autoescape=True))
    return await fetch_page(
        session,
        statement,
        paging,
        order_by=[StreetAction.starts_at, StreetAction.id],
        descending=past,
        build_item=StreetActionRead.model_validate,
    )
