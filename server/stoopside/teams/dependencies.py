from typing import Annotated
from uuid import UUID

from fastapi import Depends

from stoopside.auth.dependencies import CurrentUser
from stoopside.campaigns.queries import get_visible_campaign
from stoopside.database import DatabaseSession
from stoopside.orm import get_record
from stoopside.teams.models import Team


async def get_path_team(team_id: UUID, session: DatabaseSession, user: CurrentUser) -> Team:
    team = await get_record(session, Team, team_id)
    await get_visible_campaign(session, user, team.campaign_id)
    return team


VisibleTeam = Annotated[Team, Depends(get_path_team)]
