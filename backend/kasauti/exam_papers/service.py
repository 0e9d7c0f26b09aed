"""Fetches and locks papers, and checks their state."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.errors import NotFoundError
from kasauti.exam_papers.errors import InvalidPaperStateError
from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion

# A draft is hidden from students, also after it is cancelled: only scheduling sets `question_count`.
IS_VISIBLE_TO_STUDENTS = ExamPaper.question_count > 0


async def fetch_one_paper(session: AsyncSession, statement: Select[ExamPaper], paper_id: UUID) -> ExamPaper:
    paper = await session.scalar(
        statement.where(ExamPaper.id == paper_id).execution_options(populate_existing=True)
    )
    if paper is None:
        raise NotFoundError("test", paper_id)
    return paper


async def get_paper(session: AsyncSession, paper_id: UUID) -> ExamPaper:
    return await fetch_one_paper(session, select(ExamPaper), paper_id)


async def get_visible_paper(session: AsyncSession, paper_id: UUID) -> ExamPaper:
    return await fetch_one_paper(session, select(ExamPaper).where(IS_VISIBLE_TO_STUDENTS), paper_id)


async def lock_paper(session: AsyncSession, paper_id: UUID) -> ExamPaper:
    """Lock the paper to change it. Inserts that only reference it are not blocked."""
    return await fetch_one_paper(session, select(ExamPaper).with_for_update(key_share=True), paper_id)


async def lock_paper_shared(session: AsyncSession, paper_id: UUID) -> ExamPaper:
    """Keep a visible paper unchanged until commit, without blocking other shared locks."""
    statement = select(ExamPaper).where(IS_VISIBLE_TO_STUDENTS).with_for_update(read=True)
    return await fetch_one_paper(session, statement, paper_id)


async def lock_paper_for_registration(session: AsyncSession, paper_id: UUID, now: datetime) -> ExamPaper:
    """Take the shared lock and freeze the terms. A registration that rolls back freezes nothing.

    The update comes first because two transactions that both upgrade a shared lock deadlock.
    """
    await session.execute(
        update(ExamPaper)
        .where(ExamPaper.id == paper_id, ExamPaper.terms_frozen_at.is_(None))
        .values(terms_frozen_at=now)
    )
    return await lock_paper_shared(session, paper_id)


def require_state(paper: ExamPaper, now: datetime, *allowed_states: ExamPaperState) -> None:
    state = paper.get_state(now)
    if state not in allowed_states:
        allowed_values = [allowed_state.value for allowed_state in allowed_states]
        raise InvalidPaperStateError(
            f"test id={paper.id} has state={state}, expected one of {allowed_values}", state=state
        )


async def lock_draft_paper(session: AsyncSession, paper_id: UUID, now: datetime) -> ExamPaper:
    paper = await lock_paper(session, paper_id)
    require_state(paper, now, ExamPaperState.DRAFT)
    return paper


async def list_frozen_questions(session: AsyncSession, paper_id: UUID) -> Sequence[FrozenQuestion]:
    statement = select(FrozenQuestion).where(FrozenQuestion.exam_paper_id == paper_id)
    return (await session.scalars(statement.order_by(FrozenQuestion.position))).all()
