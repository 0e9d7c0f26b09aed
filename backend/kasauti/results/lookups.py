"""Fetches own attempts and frozen questions, and checks what the state of a paper lets a student see."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.dependencies import CurrentUser
from kasauti.attempts.models import Attempt
from kasauti.core.dependencies import DatabaseSession
from kasauti.core.errors import NotFoundError
from kasauti.core.settings import Settings
from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion
from kasauti.questions.rendering import embed_content_figures, embed_solution_figures
from kasauti.results.errors import KeyNotReleasedError, ResultsNotPublishedError
from kasauti.results.schemas import QuestionSolution

IS_PUBLISHED = ExamPaper.stored_state == ExamPaperState.PUBLISHED


@dataclass(frozen=True)
class PaperAttempt:
    attempt: Attempt
    paper: ExamPaper


def require_released_key(paper: ExamPaper) -> None:
    """Evaluation releases the key. It starts after the grace period and refuses every later answer."""
    if paper.stored_state not in (ExamPaperState.EVALUATED, ExamPaperState.PUBLISHED):
        raise KeyNotReleasedError(f"test id={paper.id} is not evaluated")


async def get_own_attempt(attempt_id: UUID, user: CurrentUser, session: DatabaseSession) -> PaperAttempt:
    statement = select(Attempt, ExamPaper).join(ExamPaper, ExamPaper.id == Attempt.exam_paper_id)
    row = (
        await session.execute(statement.where(Attempt.id == attempt_id, Attempt.user_id == user.id))
    ).first()
    if row is None:
        raise NotFoundError("attempt", attempt_id)
    return PaperAttempt(*row)


OwnAttempt = Annotated[PaperAttempt, Depends(get_own_attempt)]


async def require_evaluated_attempt(own: OwnAttempt) -> PaperAttempt:
    require_released_key(own.paper)
    return own


async def require_published_attempt(own: OwnAttempt) -> PaperAttempt:
    if own.paper.stored_state != ExamPaperState.PUBLISHED:
        raise ResultsNotPublishedError(f"test id={own.paper.id} is not published")
    return own


EvaluatedAttempt = Annotated[PaperAttempt, Depends(require_evaluated_attempt)]
PublishedAttempt = Annotated[PaperAttempt, Depends(require_published_attempt)]


async def get_frozen_question(
    session: AsyncSession, exam_paper_id: UUID, question_id: UUID
) -> FrozenQuestion:
    question = await session.get(FrozenQuestion, (exam_paper_id, question_id))
    if question is None:
        raise NotFoundError("question", question_id)
    return question


async def fetch_question_solution(
    session: AsyncSession, settings: Settings, exam_paper_id: UUID, question_id: UUID
) -> QuestionSolution:
    question = await get_frozen_question(session, exam_paper_id, question_id)
    return QuestionSolution(
        content=await embed_content_figures(session, settings, question.content),
        solution=await embed_solution_figures(session, settings, question.solution),
    )
