from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from stoopside.settings import AppSettings

router = APIRouter(tags=["sharing"])
templates = Environment(
    loader=PackageLoader("stoopside.sharing"), autoescape=True, undefined=StrictUndefined
)

SharedKind = Literal["posts", "events", "campaigns", "petitions"]

HEADLINES: dict[SharedKind, str] = {
    "posts": "Someone shared news with you",
    "events": "You’re invited to an event",
    "campaigns": "Come knock on doors with us",
    "petitions": "A petition needs your name",
}


@router.get("/share/{kind}/{record_id}", response_class=HTMLResponse)
async def get_share_page(kind: SharedKind, record_id: UUID, settings: AppSettings) -> str:
    """Open a record in the app. The page is public, so it reads nothing from the database."""
    return templates.get_template("share.html").render(
        headline=HEADLINES[kind],
        app_url=f"stoopside://{kind}/{record_id}",
        movement_name=settings.movement_name,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
    )
