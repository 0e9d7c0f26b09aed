"""The SQL expressions that define correctness, score, rank, percentile and prize."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Numeric,
    Select,
    SQLColumnExpression,
    and_,
    any_,
    case,
    cast,
    func,
    literal,
    select,
)

from kasauti.attempts.models import AttemptAnswer
from kasauti.exam_papers.models import ExamPaper, FrozenQuestion
from kasauti.exam_papers.prizes import get_prize_bands

IntegerExpression = SQLColumnExpression[int]


def build_key_match(
    accepted_choices: SQLColumnExpression[Any],
    numeric_min: SQLColumnExpression[Any],
    numeric_max: SQLColumnExpression[Any],
) -> ColumnElement[bool]:
    """Compare `AttemptAnswer` with a key: true if it is correct, false if wrong, null if skipped."""
    return case(
        (numeric_min.is_(None), AttemptAnswer.choice == any_(accepted_choices)),
        else_=AttemptAnswer.numeric_value.between(numeric_min, numeric_max),
    )


# Both need `FrozenQuestion` joined to `AttemptAnswer`, and are null for a skipped question.
# MATCHES_KEY describes the answer. EARNS_MARKS describes the score, so it is true for a voided question.
MATCHES_KEY = build_key_match(
    FrozenQuestion.accepted_choices, FrozenQuestion.numeric_min, FrozenQuestion.numeric_max
)
EARNS_MARKS = FrozenQuestion.is_voided | MATCHES_KEY
IS_ANSWERED = AttemptAnswer.choice.is_not(None) | AttemptAnswer.numeric_value.is_not(None)

ANSWER_JOIN_CONDITION = and_(
    AttemptAnswer.exam_paper_id == FrozenQuestion.exam_paper_id,
    AttemptAnswer.question_id == FrozenQuestion.question_id,
)


def build_answer_counts(earns_marks: ColumnElement[bool]) -> tuple[ColumnElement[int], ColumnElement[int]]:
    """Return what one answer adds to the correct count and to the wrong count: 0 or 1."""
    return case((earns_marks, 1), else_=0), case((~earns_marks, 1), else_=0)


def select_answer_counts(
    exam_paper_id: UUID, *group_columns: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    """Count the correct and the answered questions of each attempt, leaving voided questions out."""
    return (
        select(
            AttemptAnswer.attempt_id,
            *group_columns,
            func.count().filter(MATCHES_KEY).label("correct_count"),
            func.count(MATCHES_KEY).label("answered_count"),
        )
        .join(FrozenQuestion, ANSWER_JOIN_CONDITION)
        .where(FrozenQuestion.exam_paper_id == exam_paper_id, ~FrozenQuestion.is_voided, IS_ANSWERED)
        .group_by(AttemptAnswer.attempt_id, *group_columns)
    )


def build_scored_counts(
    answer_counts: FromClause, voided_count: IntegerExpression
) -> tuple[ColumnElement[int], ColumnElement[int]]:
    """Return the correct and wrong counts from an outer join to `select_answer_counts`."""
    counts = answer_counts.c
    return (
        func.coalesce(counts.correct_count, 0) + voided_count,
        func.coalesce(counts.answered_count - counts.correct_count, 0),
    )


def build_score_numerator(
    paper: ExamPaper, correct_count: IntegerExpression, wrong_count: IntegerExpression
) -> ColumnElement[int]:
    return correct_count * paper.correct_numerator + wrong_count * paper.wrong_numerator


def build_percentile(
    score: IntegerExpression, partition_by: SQLColumnExpression[Any] | None = None
) -> ColumnElement[Decimal]:
    """100 x (participants with a strictly lower score) / participants, rounded half up to 2 decimals."""
    participant_count = func.count().over(partition_by=partition_by)
    higher_or_equal_count = func.count().over(partition_by=partition_by, order_by=score.desc())
    return func.round(100 * cast(participant_count - higher_or_equal_count, Numeric) / participant_count, 2)


def build_prize(paper: ExamPaper, percentile: SQLColumnExpression[Decimal]) -> ColumnElement[int]:
    branches = [
        (percentile >= Decimal(str(band.min_percentile)), band.prize_inr) for band in get_prize_bands(paper)
    ]
    return case(*branches, else_=0) if branches else literal(0)


def select_ranking(paper: ExamPaper, counts: FromClause) -> Select[*tuple[Any, ...]]:
    """Add score, rank, percentile and prize to `counts`.

    `counts` has one row per participant, with `correct_count` and `wrong_count` columns.
    """
    score = build_score_numerator(paper, counts.c.correct_count, counts.c.wrong_count)
    scores = select(counts, score.label("score_numerator")).subquery()
    ranks = select(
        scores,
        func.rank().over(order_by=scores.c.score_numerator.desc()).label("rank"),
        build_percentile(scores.c.score_numerator).label("percentile"),
    ).subquery()
    return select(ranks, build_prize(paper, ranks.c.percentile).label("prize_inr"))
