"""The queries that the prediction and the report share."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select

from kasauti.exam_papers.models import ExamPaper, FrozenQuestion
from kasauti.insights.evidence import PaperFormat
from kasauti.results.lookups import IS_PUBLISHED, PaperAttempt
from kasauti.results.models import AttemptResult

MAX_PAST_TEST_COUNT = 8


def build_paper_format(paper: ExamPaper) -> PaperFormat:
    return PaperFormat(
        paper.question_count,
        paper.duration_min,
        paper.correct_numerator,
        paper.wrong_numerator,
        paper.marks_denominator,
    )


def build_non_blank_condition(exam_paper_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """`AttemptResult.correct_count` includes the voided questions, also for a blank attempt."""
    voided_count = (
        select(func.count())
        .where(FrozenQuestion.exam_paper_id == exam_paper_id, FrozenQuestion.is_voided)
        .correlate_except(FrozenQuestion)
        .scalar_subquery()
    )
    return AttemptResult.correct_count + AttemptResult.wrong_count > voided_count


def select_past_results(own: PaperAttempt, *columns: Any) -> Select[*tuple[Any, ...]]:  # noqa: ANN401
    """Select from the student's earlier published results in the same exam, most recent first.

    A blank attempt says nothing about ability and is left out.
    """
    return (
        select(*columns)
        .join_from(AttemptResult, ExamPaper, ExamPaper.id == AttemptResult.exam_paper_id)
        .where(
            AttemptResult.user_id == own.attempt.user_id,
            build_non_blank_condition(ExamPaper.id),
            IS_PUBLISHED,
            ExamPaper.exam == own.paper.exam,
            ExamPaper.start_at < own.paper.start_at,
        )
        .order_by(ExamPaper.start_at.desc(), ExamPaper.id)
        .limit(MAX_PAST_TEST_COUNT)
    )
