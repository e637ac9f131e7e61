from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.campaigns import MAIN_PLAN
from dev.seed.files import store_demo_file
from dev.seed.posters import BLACK, BLUE, FONT_DIRECTORY, LIME, PINK, WHITE, Poster, draw_poster
from stoopside.campaigns.models import Campaign
from stoopside.materials.models import Material
from stoopside.settings import Settings

WINDOW_POSTER = Poster("WARM\nHOMES.", BLUE, WHITE, (PINK, LIME))
SCRIPT_PAGES = {
    "At the door": [
        ("Say hello", "“Hi, I'm your neighbour, with\nHarlem Tenants Together.”"),
        ("Ask", "“Has your heat been on\nevery day this winter?”"),
        ("Listen", "Let them talk. Write nothing\ndown about them."),
        ("Invite", "“Will you come to the hearing?”\nLeave a leaflet either way."),
    ],
    "Stay safe": [
        ("Go in pairs", "Keep your partner in sight,\none floor at a time."),
        ("Stay in the hall", "Talk at the door, even\nif you are asked in."),
        ("Take no for an answer", "Thank them, log it as refused,\nand move on."),
    ],
}


async def seed_materials(session: AsyncSession, settings: Settings) -> None:
    campaign_id = await session.scalar(select(Campaign.id).filter_by(name=MAIN_PLAN.name))
    contents = {
        "Door script": _draw_door_script(),
        "Window poster": draw_poster(WINDOW_POSTER, settings.movement_name),
    }
    for title, content in contents.items():
        file_id = await store_demo_file(session, settings, content)
        session.add(Material(campaign_id=campaign_id, title=title, file_id=file_id))


@cache
def _draw_door_script() -> bytes:
    first_page, *other_pages = (_draw_page(*page) for page in SCRIPT_PAGES.items())
    content = BytesIO()
    first_page.save(content, "PDF", resolution=150, save_all=True, append_images=other_pages)
    return content.getvalue()


def _draw_page(title: str, steps: list[tuple[str, str]]) -> Image.Image:
    page = Image.new("RGB", (825, 1275), WHITE)
    canvas = ImageDraw.Draw(page)
    title_font = ImageFont.truetype(FONT_DIRECTORY / "Outfit-ExtraBold.ttf", 96)
    heading_font = title_font.font_variant(size=48)
    text_font = ImageFont.truetype(FONT_DIRECTORY / "Outfit-Regular.ttf", 42)
    canvas.rectangle((0, 0, page.width, 240), BLUE)
    canvas.text((64, 64), title, LIME, title_font)
    for index, (heading, text) in enumerate(steps):
        top = 300 + index * 235
        canvas.text((64, top), f"{index + 1}. {heading}", BLUE, heading_font)
        canvas.text((64, top + 68), text, BLACK, text_font, spacing=12)
    return page
