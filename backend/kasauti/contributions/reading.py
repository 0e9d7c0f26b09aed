"""Loads contributions as one viewer may see them."""

from collections.abc import Sequence
from typing import Any, TypeVar
from uuid import UUID

from fastapi import Response
from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kasauti.contributions.models import Contribution, ContributionVote
from kasauti.contributions.schemas import AttachedImage, ContributionResponse
from kasauti.core.errors import NotFoundError
from kasauti.core.settings import Settings
from kasauti.uploads.service import build_image_response

ContributionT = TypeVar("ContributionT", bound=Contribution)


def select_contributions(model: type[ContributionT]) -> Select[ContributionT]:
    return select(model).options(joinedload(model.author, innerjoin=True), joinedload(model.image))


def select_visible(model: type[ContributionT], viewer_id: UUID) -> Select[ContributionT]:
    return select_contributions(model).where(model.is_visible_to(viewer_id))


async def get_contribution(
    session: AsyncSession,
    model: type[ContributionT],
    contribution_id: UUID,
    *conditions: ColumnElement[bool],
    is_locked: bool = False,
) -> ContributionT:
    statement = select_contributions(model).where(model.id == contribution_id, *conditions)
    if is_locked:
        statement = statement.with_for_update(of=model, key_share=True)
    contribution = await session.scalar(statement.execution_options(populate_existing=True))
    if contribution is None:
        raise NotFoundError(model.resource_name, contribution_id)
    return contribution


async def get_visible(
    session: AsyncSession, model: type[ContributionT], viewer_id: UUID, contribution_id: UUID
) -> ContributionT:
    """A hidden or deleted contribution, and one across a block, is reported as missing."""
    return await get_contribution(session, model, contribution_id, model.is_visible_to(viewer_id))


async def lock_visible(
    session: AsyncSession, model: type[ContributionT], viewer_id: UUID, contribution_id: UUID
) -> ContributionT:
    is_visible = model.is_visible_to(viewer_id)
    return await get_contribution(session, model, contribution_id, is_visible, is_locked=True)


async def lock_own(
    session: AsyncSession, model: type[ContributionT], author_id: UUID, contribution_id: UUID
) -> ContributionT:
    conditions = (model.is_listed(), model.author_id == author_id)
    return await get_contribution(session, model, contribution_id, *conditions, is_locked=True)


async def fetch_voted_ids(
    session: AsyncSession, viewer_id: UUID, contributions: Sequence[Contribution]
) -> set[UUID]:
    statement = select(ContributionVote.contribution_id).where(
        ContributionVote.user_id == viewer_id,
        ContributionVote.contribution_id.in_([contribution.id for contribution in contributions]),
    )
    return set(await session.scalars(statement))


def build_common_fields(contribution: Contribution, collection_path: str) -> dict[str, Any]:
    """Return the fields of `ContributionResponse`."""
    fields = {name: getattr(contribution, name) for name in ContributionResponse.model_fields}
    if image := contribution.image:
        # An edit can replace the image, so its id is in the URL that clients cache.
        url = f"{collection_path}/{contribution.id}/image?version={image.id}"
        fields["image"] = AttachedImage(id=image.id, url=url, width=image.width, height=image.height)
    return fields


def build_upvoted_fields(
    contribution: Contribution, collection_path: str, voted_ids: set[UUID]
) -> dict[str, Any]:
    """Return the fields of `UpvotedContribution`."""
    return build_common_fields(contribution, collection_path) | {
        "author": contribution.author,
        "upvotes": contribution.vote_count,
        "is_upvoted": contribution.id in voted_ids,
    }


async def build_attachment_response(settings: Settings, contribution: Contribution) -> Response:
    if contribution.image_id is None:
        raise NotFoundError(f"image of {contribution.resource_name}", contribution.id)
    return await build_image_response(settings, contribution.image_id)
