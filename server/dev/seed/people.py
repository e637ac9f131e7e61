import itertools
import random
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.clock import get_local_time
from stoopside.users.models import Role, User

FIRST_NAMES = (
    "Ana Jo Dev Imani Luis Keisha Omar Grace Tomás Aisha Marcus Yolanda Samir Nia Hector Fatou "
    "Andre Mei Caleb Zora"
)
LAST_NAMES = "Patel Okafor Rivera Diallo Chen Baptiste Greene Santos Coleman Haddad Reyes Walker"
NEIGHBOURHOODS = ["South Harlem", "Central Harlem", "Morningside Heights", "East Harlem", None]


@dataclass(frozen=True)
class DemoLogin:
    email: str
    name: str
    description: str


DEMO_LOGINS = [
    DemoLogin("maya@example.org", "Maya Brooks", "volunteer"),
    DemoLogin("jordan@example.org", "Jordan Ellis", "team lead"),
    DemoLogin("rosa@example.org", "Rosa Medina", "organizer"),
]


@dataclass(frozen=True)
class People:
    volunteer: User
    lead: User
    organizer: User
    members: list[User]


async def seed_people(session: AsyncSession) -> People:
    generator = random.Random(1)
    volunteer, lead, organizer = (
        User(
            email=login.email,
            display_name=login.name,
            neighbourhood="South Harlem",
            created_at=get_local_time(-200, 12),
        )
        for login in DEMO_LOGINS
    )
    organizer.role = Role.ORGANIZER
    names = list(itertools.product(FIRST_NAMES.split(), LAST_NAMES.split()))
    generator.shuffle(names)
    members = [
        User(
            email=f"{first_name[0]}.{last_name}{index}@example.org".lower(),
            display_name=f"{first_name} {last_name}",
            neighbourhood=generator.choice(NEIGHBOURHOODS),
            created_at=get_local_time(-generator.randint(15, 180), 18),
        )
        for index, (first_name, last_name) in enumerate(names)
    ]
    session.add_all([volunteer, lead, organizer, *members])
    await session.flush()
    return People(volunteer, lead, organizer, members)
