"""Scores and ranks every attempt of a paper with a fixed number of statements."""

from datetime import datetime

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.attempts.answers import lock_answers
from kasauti.attempts.models import Attempt, AttemptAnswer
from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion
from kasauti.exam_papers.service import get_paper, require_state
from kasauti.results.bulk_queries import insert_selected_rows, materialize_query, prepare_paper_scan
from kasauti.results.errors import GracePeriodNotOverError
from kasauti.results.models import AttemptResult, PaperEvaluation
from kasauti.results.scoring import build_scored_counts, select_answer_counts, select_ranking
from kasauti.results.statistics import delete_statistics, lock_evaluation


async def store_attempt_results(session: AsyncSession, paper: ExamPaper) -> None:
    voided_count = (
        select(func.count())
        .where(FrozenQuestion.exam_paper_id == paper.id, FrozenQuestion.is_voided)
        .scalar_subquery()
    )
    async with materialize_query(session, select_answer_counts(paper.id)) as answer_counts:
        correct_count, wrong_count = build_scored_counts(answer_counts, voided_count)
        # The outer join ranks blank attempts too.
        counts = (
            select(
                Attempt.id.label("attempt_id"),
                Attempt.exam_paper_id,
                Attempt.user_id,
                correct_count.label("correct_count"),
                wrong_count.label("wrong_count"),
            )
            .outerjoin(answer_counts, answer_counts.c.attempt_id == Attempt.id)
            .where(Attempt.exam_paper_id == paper.id)
        )
        await insert_selected_rows(session, AttemptResult, select_ranking(paper, counts.subquery()))


async def fetch_score_counts(session: AsyncSession, paper: ExamPaper) -> list[list[int]]:
    rows = await session.execute(
        select(AttemptResult.score_numerator, func.count())
        .where(AttemptResult.exam_paper_id == paper.id)
        .group_by(AttemptResult.score_numerator)
        .order_by(AttemptResult.score_numerator)
    )
    return [list(row) for row in rows]


async def evaluate_paper(session: AsyncSession, paper: ExamPaper, now: datetime) -> None:
    """Replace the provisional results of a closed or evaluated paper, and make its statistics due."""
    await lock_answers(session, paper.id)
    paper = await get_paper(session, paper.id)
    require_state(paper, now, ExamPaperState.CLOSED, ExamPaperState.EVALUATED)
    if now <= paper.grace_period_ends_at:
        raise GracePeriodNotOverError(
            f"test id={paper.id} accepts answers until {paper.grace_period_ends_at}"
        )

    evaluation = await lock_evaluation(session, paper.id)
    if evaluation:
        await delete_statistics(session, paper.id)
        await session.execute(delete(AttemptResult).where(AttemptResult.exam_paper_id == paper.id))

    await prepare_paper_scan(session, AttemptAnswer, Attempt, FrozenQuestion)
    await store_attempt_results(session, paper)

    evaluation = evaluation or PaperEvaluation(exam_paper_id=paper.id)
    evaluation.score_counts = await fetch_score_counts(session, paper)
    evaluation.participant_count = sum(count for _, count in evaluation.score_counts)
    evaluation.evaluated_at = now
    evaluation.has_statistics = False
    session.add(evaluation)
    paper.stored_state = ExamPaperState.EVALUATED
    await session.flush()
