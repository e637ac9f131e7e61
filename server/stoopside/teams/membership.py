from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.campaigns.models import Campaign, CampaignSignup
from stoopside.campaigns.service import check_campaign_is_open
from stoopside.errors import ConflictError
from stoopside.orm import count_rows, get_record
from stoopside.teams.models import Team, TeamMember


class TeamFullError(ConflictError):
    code = "team_full"


class NotSignedUpError(ConflictError):
    code = "not_signed_up"


class AlreadyInTeamError(ConflictError):
    code = "already_in_team"


async def join_team(session: AsyncSession, team: Team, user_id: UUID) -> None:
    check_campaign_is_open(await get_record(session, Campaign, team.campaign_id))
    member = await lock_membership(session, team.campaign_id, user_id)
    if member is None:
        await reserve_capacity(session, team.id)
        session.add(TeamMember(campaign_id=team.campaign_id, user_id=user_id, team_id=team.id))
    elif member.team_id != team.id:
        raise AlreadyInTeamError(f"user_id={user_id} is a member of team_id={member.team_id}")


async def leave_team(session: AsyncSession, team_id: UUID, user_id: UUID) -> None:
    await session.execute(delete(TeamMember).filter_by(team_id=team_id, user_id=user_id))


async def lock_membership(
    session: AsyncSession, campaign_id: UUID, user_id: UUID
) -> TeamMember | None:
    """Lock the user's sign-up, which serializes their joins, and return their membership."""
    key = {"campaign_id": campaign_id, "user_id": user_id}
    if await session.get(CampaignSignup, key, with_for_update=True) is None:
        raise NotSignedUpError(f"user_id={user_id} is not signed up to campaign_id={campaign_id}")
    return await session.get(TeamMember, key)


async def reserve_capacity(session: AsyncSession, team_id: UUID) -> None:
    """Lock the team until the commit, and check that it can take one more member."""
    team = await get_record(session, Team, team_id, lock=True)
    member_count = await count_rows(session, TeamMember.team_id == team_id)
    if member_count >= team.capacity:
        raise TeamFullError(
            f"team_id={team_id} has member_count={member_count}, capacity={team.capacity}"
        )
