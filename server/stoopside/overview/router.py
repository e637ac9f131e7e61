from fastapi import APIRouter

from stoopside.auth.dependencies import ORGANIZER_ONLY
from stoopside.database import DatabaseSession
from stoopside.overview.queries import read_overview
from stoopside.overview.schemas import Overview

router = APIRouter(tags=["overview"], dependencies=ORGANIZER_ONLY)


@router.get("/overview")
async def get_overview(session: DatabaseSession) -> Overview:
    return await read_overview(session)
