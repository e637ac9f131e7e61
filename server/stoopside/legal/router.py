from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from stoopside.errors import NotFoundError
from stoopside.legal.documents import build_legal_texts
from stoopside.legal.schemas import LegalTexts
from stoopside.settings import AppSettings

router = APIRouter(prefix="/legal", tags=["legal"])
templates = Environment(
    loader=PackageLoader("stoopside.legal"), autoescape=True, undefined=StrictUndefined
)


@router.get("/texts")
async def get_legal_texts(settings: AppSettings) -> LegalTexts:
    """Return the pages' texts for the app, which shows them before sign-in too."""
    return build_legal_texts(settings)


@router.get("/", response_class=HTMLResponse)
async def get_legal_index(settings: AppSettings) -> str:
    return templates.get_template("index.html").render(texts=build_legal_texts(settings))


@router.get("/{slug}", response_class=HTMLResponse)
async def get_legal_page(slug: str, settings: AppSettings) -> str:
    texts = build_legal_texts(settings)
    for document in texts.documents:
        if document.slug == slug:
            return templates.get_template("document.html").render(texts=texts, document=document)
    raise NotFoundError(f"LegalDocument slug={slug!r} does not exist")
