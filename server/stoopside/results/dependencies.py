from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from stoopside.auth.dependencies import CurrentUser
from stoopside.database import DatabaseSession
from stoopside.teams.permissions import require_lead


async def authorize_team_filter(
    session: DatabaseSession,
    user: CurrentUser,
    team_id: Annotated[UUID | None, Query(alias="teamId")] = None,
) -> UUID | None:
    """A lead must name their own team. An organizer may name any team, or none."""
    await require_lead(session, user, team_id)
    return team_id


AuthorizedTeamId = Annotated[UUID | None, Depends(authorize_team_filter)]
