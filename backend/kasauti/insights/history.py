"""The queries that the prediction and the report share."""

from typing import Any

from sqlalchemy import Select, select

from kasauti.exam_papers.models import ExamPaper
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


def select_past_results(own: PaperAttempt, *columns: Any) -> Select[*tuple[Any, ...]]:  # noqa: ANN401
    """Select from the student's earlier published results in the same exam, most recent first.

    A blank attempt says nothing about ability and is left out.
    """
    return (
        select(*columns)
        .join_from(AttemptResult, ExamPaper, ExamPaper.id == AttemptResult.exam_paper_id)
        .where(
            AttemptResult.user_id == own.attempt.user_id,
            AttemptResult.correct_count + AttemptResult.wrong_count > 0,
            IS_PUBLISHED,
            ExamPaper.exam == own.paper.exam,
            ExamPaper.start_at < own.paper.start_at,
        )
        .order_by(ExamPaper.start_at.desc(), ExamPaper.id)
        .limit(MAX_PAST_TEST_COUNT)
    )
