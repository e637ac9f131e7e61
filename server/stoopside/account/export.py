from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopside.account.schemas import AccountExport, ExportRows
from stoopside.auth.models import UserSession
from stoopside.buildings.models import Building
from stoopside.campaigns.models import Campaign, CampaignSignup
from stoopside.comments.models import Comment
from stoopside.door_logs.models import DoorLog
from stoopside.events.models import Event, Rsvp
from stoopside.moderation.models import Block, CommentReport
from stoopside.notifications.inbox import match_inbox
from stoopside.notifications.models import InboxEntry, Notification
from stoopside.orm import get_current_time, get_record
from stoopside.petitions.models import Petition, Signature
from stoopside.posts.models import Like, Post
from stoopside.teams.models import Team, TeamMember
from stoopside.users.models import User
from stoopside.users.schemas import UserRead

DOOR_LOG_COLUMNS = [
    DoorLog.id,
    Building.address,
    DoorLog.knocked,
    DoorLog.answered,
    DoorLog.not_home,
    DoorLog.refused,
    DoorLog.logged_at,
    DoorLog.rejection_reason,
    DoorLog.removed,
]


async def export_account(session: AsyncSession, user_id: UUID) -> AccountExport:
    sections = {
        name: await _fetch_rows(session, statement)
        for name, statement in _select_sections(user_id).items()
    }
    profile = UserRead.model_validate(await get_record(session, User, user_id))
    return AccountExport(exported_at=get_current_time(), profile=profile, **sections)


def _select_sections(user_id: UUID) -> dict[str, Select[*tuple[Any, ...]]]:
    return {
        "sessions": (
            select(UserSession.last_used_at, UserSession.push_token).filter_by(user_id=user_id)
        ),
        "posts": (
            select(Post.id, Post.title, Post.body, Post.published_at).filter_by(author_id=user_id)
        ),
        "comments": (
            select(Comment.post_id, Post.title, Comment.text, Comment.created_at, Comment.deleted)
            .join_from(Comment, Post)
            .where(Comment.user_id == user_id)
        ),
        "likes": (
            select(Like.post_id, Post.title, Like.created_at)
            .join_from(Like, Post)
            .where(Like.user_id == user_id)
        ),
        "reports": (
            select(CommentReport.comment_id, CommentReport.created_at).filter_by(user_id=user_id)
        ),
        "blocks": (
            select(Block.blocked_user_id, User.display_name, Block.created_at)
            .join_from(Block, User, User.id == Block.blocked_user_id)
            .where(Block.user_id == user_id)
        ),
        "rsvps": (
            select(Rsvp.event_id, Event.title, Rsvp.status, Rsvp.updated_at)
            .join_from(Rsvp, Event)
            .where(Rsvp.user_id == user_id)
        ),
        "signatures": (
            select(Signature.petition_id, Petition.title, Signature.signed_at)
            .join_from(Signature, Petition)
            .where(Signature.user_id == user_id)
        ),
        "campaigns": (
            select(Campaign.id, Campaign.name, CampaignSignup.signed_up_at)
            .join_from(CampaignSignup, Campaign)
            .where(CampaignSignup.user_id == user_id)
        ),
        "teams": (
            select(Team.id, Team.campaign_id, Team.name, TeamMember.is_lead, TeamMember.joined_at)
            .join_from(TeamMember, Team)
            .where(TeamMember.user_id == user_id)
        ),
        "door_logs": (
            select(*DOOR_LOG_COLUMNS).join_from(DoorLog, Building).where(DoorLog.user_id == user_id)
        ),
        "notifications": (
            select(*Notification.__table__.columns, InboxEntry.is_read).where(match_inbox(user_id))
        ),
    }


async def _fetch_rows(session: AsyncSession, statement: Select[*tuple[Any, ...]]) -> ExportRows:
    result = await session.execute(statement)
    field_names = list(map(to_camel, result.keys()))
    return [dict(zip(field_names, row, strict=True)) for row in result]
