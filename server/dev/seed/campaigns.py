import random
from dataclasses import dataclass
from itertools import islice

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.clock import count_days_to_next_saturday, get_local_date, get_local_time
from dev.seed.door_logs import seed_door_logs, seed_recount
from dev.seed.grid import AVENUE_NAMES, build_area_polygon, locate_point
from dev.seed.people import People
from stoopside.buildings.models import Building
from stoopside.campaigns.models import Campaign, CampaignSignup, CampaignStatus
from stoopside.streets.service import get_or_create_street
from stoopside.streets.totals import StreetDelta, add_to_street_totals
from stoopside.teams.models import Team, TeamMember
from stoopside.users.models import User

DOOR_COUNTS = [3, 4, 4, 6, 8, 8, 10, 10, 12, 16, 20, 24, 36]
DEMO_TEAM_NUMBER = 4
FULL_TEAM_NUMBER = 2
LEADERLESS_TEAM_NUMBER = 13


@dataclass(frozen=True)
class CampaignPlan:
    """Each street gets one team. `progress` is the mean share of its buildings with logs."""

    name: str
    status: CampaignStatus
    street_numbers: range
    day_offsets: range
    door_target: int
    progress: float


MAIN_PLAN = CampaignPlan(
    "Warm Homes Harlem", CampaignStatus.OPEN, range(112, 125), range(-12, 19), 10_000, 0.38
)
PAST_PLAN = CampaignPlan(
    "Fix the Boilers", CampaignStatus.OPEN, range(119, 121), range(-90, -60), 1000, 0.5
)
OTHER_PLANS = [
    CampaignPlan("Buses for 116th", CampaignStatus.OPEN, range(115, 118), range(-5, 17), 2500, 0.2),
    CampaignPlan("Sunday Libraries", CampaignStatus.OPEN, range(122, 125), range(9, 38), 2000, 0),
    CampaignPlan("Spring Repairs", CampaignStatus.DRAFT, range(112, 114), range(45, 75), 1500, 0),
]


async def seed_campaigns(session: AsyncSession, people: People) -> None:
    generator = random.Random(2)
    for plan in [MAIN_PLAN, *OTHER_PLANS]:
        await _seed_campaign(session, generator, plan, people)

    # Closed after its logs are submitted, because a closed campaign rejects them.
    past_campaign = await _seed_campaign(session, generator, PAST_PLAN, people)
    past_campaign.status = CampaignStatus.CLOSED


async def _seed_campaign(
    session: AsyncSession, generator: random.Random, plan: CampaignPlan, people: People
) -> Campaign:
    campaign = Campaign(
        name=plan.name,
        status=plan.status,
        area_polygon=build_area_polygon(plan.street_numbers),
        starts_on=get_local_date(plan.day_offsets[0]),
        ends_on=get_local_date(plan.day_offsets[-1]),
        door_target=plan.door_target,
    )
    session.add(campaign)
    await session.flush()
    available_users = iter(generator.sample(people.members, len(people.members)))
    for team_number, street_number in enumerate(plan.street_numbers, start=1):
        team = await _create_team(session, campaign, team_number, street_number)
        buildings = await _create_buildings(session, generator, team, street_number)
        if plan.status == CampaignStatus.DRAFT:
            continue
        is_demo_team = plan is MAIN_PLAN and team_number == DEMO_TEAM_NUMBER
        member_count = team.capacity if team_number == FULL_TEAM_NUMBER else generator.randint(5, 8)
        users = [people.lead, people.volunteer] if is_demo_team else []
        if plan is PAST_PLAN and team_number == 1:
            users = [people.lead, people.volunteer]
        users += islice(available_users, member_count)
        await _add_members(session, team, users, has_lead=team_number != LEADERLESS_TEAM_NUMBER)
        progress = 0.15 if is_demo_team else plan.progress * generator.uniform(0.2, 2)
        visited_count = int(len(buildings) * progress)
        await seed_door_logs(session, generator, users, buildings[:visited_count], plan.day_offsets)
        if is_demo_team:
            await seed_recount(session, users[2], buildings[visited_count])
    if plan is MAIN_PLAN:
        session.add_all(
            CampaignSignup(campaign_id=campaign.id, user_id=user.id)
            for user in [people.organizer, *islice(available_users, 13)]
        )
    return campaign


def _format_ordinal(street_number: int) -> str:
    endings = {121: "st", 122: "nd", 123: "rd"}
    return f"{street_number}{endings.get(street_number, 'th')}"


async def _create_team(
    session: AsyncSession, campaign: Campaign, team_number: int, street_number: int
) -> Team:
    corner = locate_point(street_number, 0)
    days_to_end = (campaign.ends_on - get_local_date(0)).days
    team = Team(
        campaign_id=campaign.id,
        name=f"Team {team_number}",
        meet_place=f"{_format_ordinal(street_number)} St and {AVENUE_NAMES[0]}",
        meet_lat=corner.lat,
        meet_lng=corner.lng,
        meet_at=get_local_time(min(count_days_to_next_saturday(), days_to_end), 10),
    )
    session.add(team)
    await session.flush()
    return team


async def _create_buildings(
    session: AsyncSession, generator: random.Random, team: Team, street_number: int
) -> list[Building]:
    """Numbers 100-299 span two blocks westward from Malcolm X Blvd, odd on the north side."""
    street_name = f"West {_format_ordinal(street_number)} Street"
    street = await get_or_create_street(session, team.campaign_id, street_name)
    buildings = []
    for house_number in sorted(generator.sample(range(100, 300), 76)):
        block_index, block_offset = divmod(house_number - 100, 100)
        point = locate_point(
            street_number + (0.22 if house_number % 2 else -0.22),
            block_index + 0.08 + 0.84 * block_offset / 100,
        )
        buildings.append(
            Building(
                campaign_id=team.campaign_id,
                team_id=team.id,
                street_id=street.id,
                address=f"{house_number} {street_name}",
                house_number=str(house_number),
                lat=point.lat,
                lng=point.lng,
                door_count=generator.choice(DOOR_COUNTS),
            )
        )
    session.add_all(buildings)
    await session.flush()
    await add_to_street_totals(
        session, [StreetDelta(street.id, building.door_count) for building in buildings]
    )
    return buildings


async def _add_members(
    session: AsyncSession, team: Team, users: list[User], *, has_lead: bool
) -> None:
    session.add_all(CampaignSignup(campaign_id=team.campaign_id, user_id=user.id) for user in users)
    await session.flush()
    session.add_all(
        TeamMember(
            campaign_id=team.campaign_id,
            user_id=user.id,
            team_id=team.id,
            is_lead=has_lead and user is users[0],
        )
        for user in users
    )
    await session.flush()
