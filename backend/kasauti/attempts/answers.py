"""Reads stored answers, and closes a paper to new ones."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.attempts.models import AttemptAnswer
from kasauti.attempts.schemas import SavedAnswer
from kasauti.exam_papers.models import ExamPaper


async def fetch_answers(session: AsyncSession, attempt_id: UUID) -> dict[UUID, SavedAnswer]:
    """Return the attempt's answers by question id."""
    rows = await session.scalars(select(AttemptAnswer).where(AttemptAnswer.attempt_id == attempt_id))
    return {row.question_id: SavedAnswer.model_validate(row) for row in rows}


async def lock_answers(session: AsyncSession, exam_paper_id: UUID) -> None:
    """Wait for the syncs that are committing to the paper, and block new ones.

    A sync holds FOR KEY SHARE on the paper's row and requires `stored_state` to be `scheduled`. The
    caller reads the answers in a later statement and changes `stored_state` in the same transaction,
    so each sync is either visible to it or refused.
    """
    await session.execute(select(ExamPaper.id).where(ExamPaper.id == exam_paper_id).with_for_update())
