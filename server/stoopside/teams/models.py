from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stoopside.orm import Base, Record, get_current_time

DEFAULT_CAPACITY = 12
MAX_TEAMS_PER_CAMPAIGN = 500


class Team(Record):
    __tablename__ = "teams"

    campaign_id: Mapped[UUID] = mapped_column(
        ForeignKey("campaigns.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    meet_place: Mapped[str]
    meet_lat: Mapped[float]
    meet_lng: Mapped[float]
    meet_at: Mapped[datetime]
    capacity: Mapped[int] = mapped_column(default=DEFAULT_CAPACITY)


class TeamMember(Base):
    """The primary key allows one team per user and campaign."""

    __tablename__ = "team_members"
    __table_args__ = (
        ForeignKeyConstraint(
            ["campaign_id", "user_id"],
            ["campaign_signups.campaign_id", "campaign_signups.user_id"],
            ondelete="CASCADE",
        ),
    )

    campaign_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id", ondelete="CASCADE"), index=True)
    is_lead: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
