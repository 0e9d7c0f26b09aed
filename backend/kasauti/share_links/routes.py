"""Messaging apps make only http and https links tappable, so a shared link leads here and then to the app."""

from importlib.resources import files
from string import Template
from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

PAGE_TEMPLATE = Template(files("kasauti.share_links").joinpath("page.html").read_text(encoding="utf-8"))
PAGE_HEADERS = {
    "Cache-Control": "public, max-age=86400",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
}
ITEM_NAMES = {
    "posts": {"name": "a post", "name_hi": "पोस्ट"},
    "questions": {"name": "a question", "name_hi": "सवाल"},
    "tests": {"name": "a live test", "name_hi": "लाइव टेस्ट"},
}

router = APIRouter(include_in_schema=False)


@router.get("/links/{collection}/{item_id}")
async def get_link_page(collection: Literal["posts", "questions", "tests"], item_id: UUID) -> HTMLResponse:
    """Public. It reads no row, so it reveals neither the item's content nor whether the item exists."""
    page = PAGE_TEMPLATE.substitute(ITEM_NAMES[collection], app_link=f"kasauti://{collection}/{item_id}")
    return HTMLResponse(page, headers=PAGE_HEADERS)
