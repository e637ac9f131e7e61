from uuid import UUID

from fastapi import APIRouter

from stoopside.account import deletion, export
from stoopside.account.schemas import AccountExport, AccountStats
from stoopside.account.stats import read_account_stats
from stoopside.auth.dependencies import ORGANIZER_ONLY, CurrentUser
from stoopside.database import DatabaseSession
from stoopside.live.updates import LiveUpdates

router = APIRouter(tags=["account"])


@router.get("/me/stats")
async def get_account_stats(session: DatabaseSession, user: CurrentUser) -> AccountStats:
    return await read_account_stats(session, user)


@router.get("/me/export")
async def export_account(session: DatabaseSession, user: CurrentUser) -> AccountExport:
    return await export.export_account(session, user.id)


@router.delete("/me", status_code=204)
async def delete_account(session: DatabaseSession, user: CurrentUser, live: LiveUpdates) -> None:
    await deletion.delete_account(session, user.id)
    live.close_revoked_sessions()


@router.delete("/users/{user_id}", status_code=204, dependencies=ORGANIZER_ONLY)
async def delete_user(user_id: UUID, session: DatabaseSession, live: LiveUpdates) -> None:
    """Delete the account of a member who requested it by email, as /legal/ offers."""
    await deletion.delete_account(session, user_id)
    live.close_revoked_sessions()
