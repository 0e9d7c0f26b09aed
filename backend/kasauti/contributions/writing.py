"""Creates, edits, deletes and votes on contributions."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4, uuid5

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import TargetExam, User
from kasauti.contributions.errors import OwnContributionError
from kasauti.contributions.models import Contribution, ContributionVote
from kasauti.contributions.reading import ContributionT, get_contribution, lock_visible
from kasauti.contributions.schemas import ContributionRequest
from kasauti.core.errors import InvalidRequestError
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.rich_text.service import extract_plain_text, render_lenient
from kasauti.syllabus.service import SYLLABUS
from kasauti.uploads.service import get_owned_upload

POST_RATE_LIMIT = RateLimit("post", max_count=30, window=timedelta(hours=1))
REPLY_RATE_LIMIT = RateLimit("reply", max_count=60, window=timedelta(hours=1))
EDIT_RATE_LIMIT = RateLimit("edit", max_count=60, window=timedelta(hours=1))
VOTE_RATE_LIMIT = RateLimit("vote", max_count=120, window=timedelta(minutes=1))
DEFAULT_EXAM = TargetExam.JEE

Columns = dict[str, Any]


def get_target_exam(user: User) -> TargetExam:
    """The API accepts contributions before onboarding, and each one needs an exam."""
    return user.target_exam or DEFAULT_EXAM


def check_subject(exam: TargetExam, subject: str | None) -> None:
    if subject is not None and subject not in SYLLABUS[exam]:
        raise InvalidRequestError(f"subject={subject!r} is not in the syllabus of exam={exam}")


async def render_text(text: str) -> Columns:
    body = await render_lenient(text)
    return {"text": text, "body": body, "plain_text": extract_plain_text(body)}


async def prepare_content(
    session: AsyncSession, author_id: UUID, request: ContributionRequest, limit: RateLimit, now: datetime
) -> Columns:
    """Return the content columns. Commits, so that no connection or lock is held during typesetting."""
    await enforce_rate_limit(session, limit, author_id, now)
    if request.image_id:
        await get_owned_upload(session, author_id, request.image_id)
    await session.commit()
    return await render_text(request.text) | {"image_id": request.image_id}


async def insert_contribution(
    session: AsyncSession,
    model: type[ContributionT],
    author_id: UUID,
    idempotency_key: str | None,
    columns: Columns,
    now: datetime,
) -> tuple[ContributionT, bool]:
    """Return the row and whether it is new. The id derives from `idempotency_key`, so a repeat conflicts."""
    row_id = uuid5(author_id, f"{model.resource_name}:{idempotency_key}") if idempotency_key else uuid4()
    statement = insert(model).values(id=row_id, author_id=author_id, created_at=now, **columns)
    inserted_id = await session.scalar(statement.on_conflict_do_nothing().returning(model.id))
    return await get_contribution(session, model, row_id, model.is_listed()), inserted_id is not None


async def edit_contribution(
    session: AsyncSession, contribution: Contribution, columns: Columns, now: datetime
) -> None:
    for name, value in columns.items():
        setattr(contribution, name, value)
    contribution.edited_at = now
    await session.flush()
    await session.refresh(contribution, ["image"])


async def set_vote(
    session: AsyncSession,
    model: type[Contribution],
    user_id: UUID,
    contribution_id: UUID,
    now: datetime,
    *,
    is_voted: bool,
    allows_own: bool = False,
) -> None:
    """Idempotent: `vote_count` changes only when a vote row is inserted or deleted."""
    await enforce_rate_limit(session, VOTE_RATE_LIMIT, user_id, now)
    contribution = await lock_visible(session, model, user_id, contribution_id)
    if contribution.author_id == user_id and not allows_own:
        raise OwnContributionError(f"{model.resource_name} id={contribution_id} belongs to the voter")
    key = {"user_id": user_id, "contribution_id": contribution_id}
    statement = (
        insert(ContributionVote).values(key).on_conflict_do_nothing()
        if is_voted
        else delete(ContributionVote).filter_by(**key)
    )
    if await session.scalar(statement.returning(ContributionVote.user_id)):
        contribution.vote_count += 1 if is_voted else -1
