from uuid import UUID

from stoopside.schemas import ApiModel


class CampaignAttention(ApiModel):
    """What an open campaign needs from an organizer."""

    id: UUID
    name: str
    recount_count: int
    leaderless_team_count: int
    unassigned_volunteer_count: int


class Overview(ApiModel):
    open_campaigns: list[CampaignAttention]
    draft_campaign_count: int
    reported_comment_count: int
    post_count: int
    upcoming_event_count: int
    open_petition_count: int
    upcoming_street_action_count: int
    member_count: int
