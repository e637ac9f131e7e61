"""Poster artwork for the demo posts, drawn with the app's typeface and door motif."""

from dataclasses import dataclass
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

from stoopside.settings import SERVER_DIRECTORY

FONT_DIRECTORY = SERVER_DIRECTORY.parent / "src" / "assets" / "fonts"
# Twice the stored size, because Pillow draws shapes without antialiasing.
WIDTH, HEIGHT = 2160, 960

BLUE = "#1600FF"
LIME = "#ADFF2F"
PINK = "#FF3366"
PURPLE = "#A855F7"
BLACK = "#111827"
WHITE = "#FFFFFF"
DOOR_STROKES = {BLUE: LIME, LIME: BLUE, PINK: WHITE, PURPLE: WHITE, WHITE: BLUE}


@dataclass(frozen=True)
class Poster:
    headline: str
    background: str
    text_color: str
    door_colors: tuple[str, str]


@cache
def draw_poster(poster: Poster, caption: str) -> bytes:
    image = Image.new("RGB", (WIDTH, HEIGHT), poster.background)
    canvas = ImageDraw.Draw(image)
    _draw_door(canvas, left=1290, width=360, height=630, fill=poster.door_colors[0])
    _draw_door(canvas, left=1700, width=380, height=840, fill=poster.door_colors[1])
    headline_font = ImageFont.truetype(FONT_DIRECTORY / "Outfit-ExtraBold.ttf", 220)
    caption_font = ImageFont.truetype(FONT_DIRECTORY / "Outfit-SemiBold.ttf", 84)
    canvas.text((110, 100), poster.headline, poster.text_color, headline_font, spacing=0)
    canvas.text((110, 720), caption, poster.text_color, caption_font)
    content = BytesIO()
    image.reduce(2).save(content, "PNG")
    return content.getvalue()


def _draw_door(canvas: ImageDraw.ImageDraw, left: int, width: int, height: int, fill: str) -> None:
    unit = width / 100
    bottom = height / unit
    stroke = DOOR_STROKES[fill]
    stroke_width = round(3.5 * unit)

    def scale_box(x0: float, y0: float, x1: float, y1: float) -> list[float]:
        top = HEIGHT - height
        return [left + x0 * unit, top + y0 * unit, left + x1 * unit, top + y1 * unit]

    canvas.ellipse(scale_box(0, 0, 100, 100), fill)
    canvas.rectangle(scale_box(0, 50, 100, bottom), fill)
    canvas.pieslice(scale_box(19, 17, 81, 79), 180, 360, outline=stroke, width=stroke_width)
    canvas.line(scale_box(35, 23, 50, 47), stroke, stroke_width)
    canvas.line(scale_box(65, 23, 50, 47), stroke, stroke_width)
    handle_y = bottom * 0.55
    canvas.ellipse(scale_box(14, handle_y - 6, 26, handle_y + 6), stroke)
    canvas.rounded_rectangle(scale_box(40, handle_y - 3.5, 70, handle_y + 3.5), 3 * unit, stroke)
    panel = scale_box(20, bottom * 0.68, 80, bottom * 0.92)
    canvas.rounded_rectangle(panel, 4 * unit, outline=stroke, width=stroke_width)
