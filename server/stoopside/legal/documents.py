import tomllib
from pathlib import Path

from stoopside.auth.sessions import IDLE_TIMEOUT
from stoopside.legal.schemas import LegalDocument, LegalSection, LegalSlug, LegalTexts
from stoopside.maintenance.purges import FAILED_CHALLENGE_RETENTION, NOTIFICATION_RETENTION
from stoopside.settings import Settings

SOURCES = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


def build_legal_texts(settings: Settings) -> LegalTexts:
    return LegalTexts(
        movement_name=settings.movement_name,
        contact_email=settings.contact_email,
        documents=[_build_document(settings, slug) for slug in LegalSlug],
    )


def _build_document(settings: Settings, slug: LegalSlug) -> LegalDocument:
    source = SOURCES[slug]
    values = {
        "movement_name": settings.movement_name,
        "contact_email": settings.contact_email,
        "notification_days": NOTIFICATION_RETENTION.days,
        "session_days": IDLE_TIMEOUT.days,
        "challenge_days": FAILED_CHALLENGE_RETENTION.days,
    }
    return LegalDocument(
        slug=slug,
        title=source["title"],
        summary=source["summary"].format_map(values),
        sections=[
            LegalSection(heading=heading, paragraphs=text.format_map(values).split("\n\n"))
            for heading, text in source["sections"].items()
        ],
    )
