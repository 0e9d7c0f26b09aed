"""Figures are stored as upload ids and sent as data URIs, so they are readable only with their text."""

import base64
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.settings import Settings
from kasauti.rich_text.errors import FigureNotFoundError
from kasauti.rich_text.nodes import Node, RichText, iterate_nodes
from kasauti.uploads.models import Upload
from kasauti.uploads.service import IMAGE_MEDIA_TYPE, read_image


def list_figure_ids(value: RichText) -> set[UUID]:
    return {UUID(node["uploadId"]) for node in iterate_nodes(value) if node["type"] == "figure"}


async def fetch_figure_uploads(session: AsyncSession, figure_ids: set[UUID]) -> Sequence[Upload]:
    """Only a staff upload can be a figure, so that no source can expose a student's image."""
    if not figure_ids:
        return []
    return (await session.scalars(select(Upload).where(Upload.id.in_(figure_ids), Upload.is_staff))).all()


async def require_figures(session: AsyncSession, value: RichText) -> None:
    figure_ids = list_figure_ids(value)
    if missing_ids := figure_ids - {upload.id for upload in await fetch_figure_uploads(session, figure_ids)}:
        raise FigureNotFoundError(f"figure id={min(missing_ids)} does not exist", upload_id=min(missing_ids))


async def embed_figures(session: AsyncSession, settings: Settings, value: RichText) -> RichText:
    """Return `value` with `uri`, `width` and `height` on each figure. `value` is not modified."""
    images: dict[str, Node] = {}
    for upload in await fetch_figure_uploads(session, list_figure_ids(value)):
        content = base64.b64encode(await read_image(settings, upload.id)).decode()
        uri = f"data:{IMAGE_MEDIA_TYPE};base64,{content}"
        images[str(upload.id)] = {"uri": uri, "width": upload.width, "height": upload.height}

    def embed_in_node(node: Node) -> Node:
        if "children" in node:
            return node | {"children": [embed_in_node(child) for child in node["children"]]}
        return node | images.get(node.get("uploadId", ""), {})

    return [embed_in_node(node) for node in value] if images else value
