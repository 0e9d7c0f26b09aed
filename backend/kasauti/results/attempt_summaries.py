"""A student's attempts and their trend. Scores and ranks are read from published papers only."""

from collections import defaultdict
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.attempts.models import Attempt
from kasauti.exam_papers.marks import calculate_score
from kasauti.exam_papers.models import ExamPaper
from kasauti.exam_papers.schemas import build_paper_summary
from kasauti.results.challenges import calculate_challenge_deadline
from kasauti.results.lookups import IS_PUBLISHED
from kasauti.results.models import AttemptResult, PaperEvaluation, SubjectResult
from kasauti.results.schemas import AttemptSummary, ResultTrend, TrendPoint

TREND_POINT_COUNT = 10


def select_attempt_summaries(user_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the arguments of `build_attempt_summary`."""
    return (
        select(
            Attempt, ExamPaper, AttemptResult, PaperEvaluation.participant_count, PaperEvaluation.evaluated_at
        )
        .join(ExamPaper, ExamPaper.id == Attempt.exam_paper_id)
        .outerjoin(AttemptResult, and_(AttemptResult.attempt_id == Attempt.id, IS_PUBLISHED))
        .outerjoin(PaperEvaluation, PaperEvaluation.exam_paper_id == Attempt.exam_paper_id)
        .where(Attempt.user_id == user_id)
    )


def build_attempt_summary(
    attempt: Attempt,
    paper: ExamPaper,
    result: AttemptResult | None,
    participant_count: int | None,
    evaluated_at: datetime | None,
    *,
    now: datetime,
) -> AttemptSummary:
    summary = AttemptSummary(
        id=attempt.id,
        test_id=paper.id,
        test=build_paper_summary(paper, now),
        state=attempt.get_state(paper, now),
        started_at=attempt.started_at,
        submitted_at=attempt.submitted_at,
        challenge_deadline=calculate_challenge_deadline(paper, evaluated_at),
    )
    if result:
        summary.score = calculate_score(paper, result.score_numerator)
        summary.percentile = float(result.percentile)
        summary.rank = result.rank
        summary.participant_count = participant_count
        summary.prize_inr = result.prize_inr
    return summary


async def fetch_result_trend(session: AsyncSession, user_id: UUID) -> ResultTrend:
    results = (
        select(AttemptResult.attempt_id, AttemptResult.percentile, ExamPaper.start_at, ExamPaper.subjects)
        .join(ExamPaper, ExamPaper.id == AttemptResult.exam_paper_id)
        .where(AttemptResult.user_id == user_id, IS_PUBLISHED)
    )
    totals = results.with_only_columns(
        func.count(), func.max(AttemptResult.percentile), func.coalesce(func.sum(AttemptResult.prize_inr), 0)
    )
    test_count, best_percentile, total_prize_inr = (await session.execute(totals)).one()
    latest = (
        await session.execute(results.order_by(ExamPaper.start_at.desc()).limit(TREND_POINT_COUNT))
    ).all()

    subject_percentiles: dict[UUID, dict[str, float]] = defaultdict(dict)
    is_of_latest = SubjectResult.attempt_id.in_([row.attempt_id for row in latest])
    for result in await session.scalars(select(SubjectResult).where(is_of_latest)):
        subject_percentiles[result.attempt_id][result.subject] = float(result.percentile)

    def build_point(row: Row[UUID, Decimal, datetime, list[str]]) -> TrendPoint:
        percentiles = subject_percentiles[row.attempt_id]
        return TrendPoint(
            attempt_id=row.attempt_id,
            start_at=row.start_at,
            percentile=row.percentile,
            subject_percentiles={name: percentiles[name] for name in row.subjects if name in percentiles},
        )

    return ResultTrend(
        test_count=test_count,
        best_percentile=best_percentile,
        total_prize_inr=total_prize_inr,
        points=[build_point(row) for row in reversed(latest)],
    )
