import random
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.clock import get_local_time
from dev.seed.grid import locate_point
from dev.seed.inbox import seed_inbox
from dev.seed.people import People
from stoopside.petitions.models import Petition, Signature
from stoopside.street_actions.models import StreetAction


def build_petitions() -> list[Petition]:
    return [
        Petition(
            title="Keep the heat on all winter",
            body="To the City Council:\n\nLast winter, families on our blocks went nine days "
            "without heat while their complaints sat in a queue. Children slept in coats. "
            "Elders warmed their kitchens with the oven.\n\nWe ask you to pass the heat bill: an "
            "inspection within 24 hours of every complaint, emergency repairs billed to the "
            "landlord, and a rent credit for every day without heat or hot water.",
            goal=300,
            signature_count=214,
            closes_at=get_local_time(23, 21),
            created_at=get_local_time(-8, 9),
        ),
        Petition(
            title="A bus lane for 116th Street",
            body="To the Department of Transportation:\n\nAt rush hour the M116 moves slower "
            "than a person walking. Most of our households have no car, and that bus is how we "
            "get to work, to school and to the clinic.\n\nWe ask for a protected bus lane from "
            "river to river, with a shelter and a bench at every stop.",
            goal=200,
            signature_count=172,
            closes_at=get_local_time(6, 21),
            created_at=get_local_time(-10, 9),
        ),
        Petition(
            title="Open the library on Sundays",
            body="Sunday is the only free day that many working parents have, and the library is "
            "the only warm, quiet room that many students have. We ask the city to fund Sunday "
            "hours at the Harlem branch.",
            goal=250,
            signature_count=41,
            created_at=get_local_time(-12, 9),
        ),
        Petition(
            title="Fix the park lights",
            body="Fourteen lamps on the paths of Marcus Garvey Park have been dark since the "
            "summer. We ask the Parks Department to repair them.",
            goal=200,
            signature_count=226,
            closes_at=get_local_time(-3, 21),
            created_at=get_local_time(-14, 9),
        ),
    ]


def build_street_actions() -> list[StreetAction]:
    return [
        StreetAction(
            title="Leaflets at the subway",
            description="Catch the morning commute with news of the heat hearing. We bring the "
            "leaflets and the coffee.",
            starts_at=get_local_time(2, 7, 30),
            meet_place="116th St and Malcolm X Blvd",
            **locate_point(116, 0)._asdict(),
        ),
        StreetAction(
            title="Petition table",
            description="Collect signatures for the bus lane. Come for an hour or all morning.",
            starts_at=get_local_time(1, 10),
            meet_place="Morningside Park market",
            **locate_point(110.2, 3.05)._asdict(),
        ),
        StreetAction(
            title="Poster run",
            description="Ask shops to put the rally poster in their windows. We go in pairs.",
            starts_at=get_local_time(5, 17),
            meet_place="125th St and Malcolm X Blvd",
            **locate_point(125, 0)._asdict(),
        ),
    ]


async def seed_actions(session: AsyncSession, people: People) -> None:
    """Seed petitions, street actions and inboxes. The demo volunteer signs the first petition."""
    generator = random.Random(1)
    petitions = build_petitions()
    session.add_all([*petitions, *build_street_actions()])
    await session.flush()
    for petition in petitions:
        signers = generator.sample(people.members, petition.signature_count)
        if petition is petitions[0]:
            signers[0] = people.volunteer
        session.add_all(
            Signature(
                petition_id=petition.id,
                user_id=signer.id,
                signed_at=petition.created_at + timedelta(days=generator.uniform(0, 7)),
            )
            for signer in signers
        )
    await seed_inbox(session, people)
