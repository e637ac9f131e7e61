import random
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.clock import count_days_to_next_saturday, get_local_time
from dev.seed.people import People
from stoopside.events.models import Event, Rsvp, RsvpStatus

PLACES = {
    "Harlem Library": (40.8061, -73.9436),
    "Marcus Garvey Park": (40.8044, -73.9438),
    "Tenant center": (40.8032, -73.9526),
    "Morningside Park": (40.8049, -73.9585),
}


@dataclass(frozen=True)
class DemoEvent:
    title: str
    description: str
    starts_at: datetime
    place_name: str
    going_count: int
    featured: bool = False
    cancelled: bool = False
    is_volunteer_going: bool = False


def list_demo_events() -> list[DemoEvent]:
    saturday = count_days_to_next_saturday()
    return [
        DemoEvent(
            "Know your rights night",
            "A housing lawyer explains repairs, rent histories and what to do about a notice.",
            get_local_time(-6, 18, 30),
            "Harlem Library",
            going_count=74,
            is_volunteer_going=True,
        ),
        DemoEvent(
            "Canvass training",
            "Never knocked on a stranger's door? We'll practise in pairs, and you'll leave with "
            "a team, a script and a partner for your first shift.",
            get_local_time(1, 18, 30),
            "Harlem Library",
            going_count=31,
            is_volunteer_going=True,
        ),
        DemoEvent(
            "Rally for fair rents",
            "Hear from tenants on the blocks we've knocked, then march with us to 125th Street. "
            "Step-free route. Children welcome.",
            get_local_time(saturday, 11),
            "Marcus Garvey Park",
            going_count=214,
            featured=True,
        ),
        DemoEvent(
            "Banner painting",
            "A pipe burst at the tenant center, so the paint stays in its tins for now.",
            get_local_time(saturday, 15),
            "Tenant center",
            going_count=18,
            cancelled=True,
        ),
        DemoEvent(
            "Tenant assembly",
            "Every member has a vote. We'll choose who speaks at the hearing and which blocks we "
            "knock next. Spanish and French interpreters, childcare and soup are provided.",
            get_local_time(saturday + 3, 18, 30),
            "Harlem Library",
            going_count=58,
            featured=True,
        ),
        DemoEvent(
            "New member social",
            "No agenda and no clipboards. Meet the people who live on your block.",
            get_local_time(saturday + 3, 20, 30),
            "Tenant center",
            going_count=21,
        ),
        DemoEvent(
            "Vigil for cold homes",
            "We stand outside for the coldest hours of the night, as some of our neighbours do "
            "indoors. Dress in layers. We'll bring candles and hot tea.",
            get_local_time(saturday + 6, 23, 30),
            "Morningside Park",
            going_count=43,
        ),
    ]


async def seed_events(session: AsyncSession, people: People) -> dict[str, UUID]:
    """Return the events' ids by title."""
    generator = random.Random(3)
    event_ids = {}
    for demo in list_demo_events():
        lat, lng = PLACES[demo.place_name]
        event = Event(
            title=demo.title,
            description=demo.description,
            starts_at=demo.starts_at,
            ends_at=demo.starts_at + timedelta(hours=2),
            place_name=demo.place_name,
            lat=lat,
            lng=lng,
            featured=demo.featured,
            cancelled=demo.cancelled,
        )
        session.add(event)
        await session.flush()
        attendees = generator.sample(people.members, demo.going_count)
        if demo.is_volunteer_going:
            attendees.append(people.volunteer)
        session.add_all(
            Rsvp(event_id=event.id, user_id=user.id, status=RsvpStatus.GOING) for user in attendees
        )
        event_ids[event.title] = event.id
    return event_ids
