from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from stoopside.database import DatabaseSession
from stoopside.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]
    database: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answer 200 when the database answers a query, and 503 otherwise."""
    await session.execute(select(1))
    return Health(status="ok", database="ok")
