from dataclasses import dataclass

from dev.seed.posters import BLACK, BLUE, LIME, PINK, PURPLE, WHITE, Poster


@dataclass(frozen=True)
class DemoPost:
    title: str
    body: str
    age_hours: int
    like_count: int
    # An empty text is a deleted comment.
    comments: tuple[str, ...] = ()
    volunteer_comment: str | None = None
    poster: Poster | None = None
    event_title: str | None = None


DEMO_POSTS = [
    DemoPost(
        "The heat bill gets its hearing",
        "After thousands of doors and a winter of signatures, the council has agreed to hear "
        "the bill next month. Bring your story. We'll help you write it down.",
        age_hours=2,
        like_count=128,
        comments=(
            "Count me in. I can bring two neighbours.",
            "",
            "We had no heat for nine days in December. I kept a log and I'm ready to read it out.",
            "Can we send written testimony if we work that day?",
        ),
        volunteer_comment="Will there be Spanish interpreters?",
        poster=Poster("HEAT IS\nA RIGHT.", LIME, BLACK, (PINK, BLUE)),
    ),
    DemoPost(
        "On Saturday we fill the park",
        "Rents on our blocks have risen three years running, and the repairs have not followed. "
        "On Saturday we say so together.\n\nMeet at the amphitheater. We need twenty marshals, "
        "so come half an hour early if you can wear a vest and walk slowly.",
        age_hours=21,
        like_count=96,
        comments=("I'll marshal. Where do I pick up a vest?", "Our whole floor is coming."),
        poster=Poster("FAIR RENTS\nNOW.", BLUE, WHITE, (PURPLE, LIME)),
        event_title="Rally for fair rents",
    ),
    DemoPost(
        "No heat? Do these three things tonight",
        "A record is what gets a boiler fixed.\n\n"
        "1. Photograph a thermometer beside a clock, morning and night.\n"
        "2. Tell your landlord in writing, and keep a copy.\n"
        "3. Call 311, and ask your neighbours to call too.\n\n"
        "Print our heat log for your lobby: https://example.org/heat-log",
        age_hours=52,
        like_count=173,
        comments=("Six of us called on the same evening and an inspector came the next morning.",),
    ),
    DemoPost(
        "A new boiler on West 118th Street",
        "Forty households signed one letter. Eleven days later the truck arrived.\n\nNone of them "
        "knew each other before a team knocked in the autumn. Now they have a tenant association, "
        "a group chat and warm radiators.",
        age_hours=98,
        like_count=211,
        comments=("My mother lives there. Thank you, all of you.", "This is why we knock."),
        poster=Poster("WE KNOCK.\nWE WIN.", PINK, WHITE, (WHITE, BLUE)),
    ),
    DemoPost(
        "What we learned at rights night",
        "We ran out of chairs. The question asked most was how to get your apartment's rent "
        "history, and the answer is that it's free and takes five minutes. The slides are at "
        "https://example.org/rights-night.",
        age_hours=122,
        like_count=64,
        event_title="Know your rights night",
    ),
    DemoPost(
        "New here? Start with one shift",
        "You don't need to be an expert. Sign up under Door to Door, join a team, and we'll pair "
        "you with someone who has done it before. Most shifts take two hours and end with coffee.",
        age_hours=290,
        like_count=87,
        comments=("I was terrified at my first door. By the fifth I'd been invited in for tea.",),
        poster=Poster("ONE DOOR\nAT A TIME.", BLACK, LIME, (PURPLE, PINK)),
        event_title="Canvass training",
    ),
]
