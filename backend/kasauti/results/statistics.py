"""Per-subject and per-question statistics. They follow evaluation and never delay publishing."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, and_, delete, func, literal, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by, array
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.attempts.models import AttemptAnswer
from kasauti.exam_papers.models import ExamPaper, FrozenQuestion
from kasauti.results.bulk_queries import insert_selected_rows, materialize_query, prepare_paper_scan
from kasauti.results.models import (
    AttemptResult,
    PaperEvaluation,
    QuestionStatistics,
    SubjectResult,
    SubjectStatistics,
)
from kasauti.results.score_distribution import calculate_median
from kasauti.results.scoring import (
    ANSWER_JOIN_CONDITION,
    MATCHES_KEY,
    build_percentile,
    build_score_numerator,
    build_scored_counts,
    select_answer_counts,
)

OPTION_COUNT = 4
TOP_GROUP_PERCENT = 1
# The conventional size of the upper and lower groups of the discrimination index.
DISCRIMINATION_GROUP_PERCENT = 27


def build_top_group_condition(percent: int, participant_count: int) -> ColumnElement[bool]:
    """Fewer than `percent`% scored higher. A tie at the boundary is included whole."""
    return (AttemptResult.rank - 1) * 100 < percent * participant_count


async def store_subject_results(session: AsyncSession, paper: ExamPaper) -> None:
    subjects = (
        select(FrozenQuestion.subject, func.count().filter(FrozenQuestion.is_voided).label("voided_count"))
        .where(FrozenQuestion.exam_paper_id == paper.id)
        .group_by(FrozenQuestion.subject)
        .subquery()
    )
    async with materialize_query(session, select_answer_counts(paper.id, FrozenQuestion.subject)) as counts:
        score = build_score_numerator(paper, *build_scored_counts(counts, subjects.c.voided_count))
        scores = (
            select(
                AttemptResult.attempt_id,
                AttemptResult.exam_paper_id,
                subjects.c.subject,
                score.label("score_numerator"),
            )
            .select_from(AttemptResult)
            .join(subjects, true())
            .outerjoin(
                counts,
                and_(counts.c.attempt_id == AttemptResult.attempt_id, counts.c.subject == subjects.c.subject),
            )
            .where(AttemptResult.exam_paper_id == paper.id)
            .subquery()
        )
        percentile = build_percentile(scores.c.score_numerator, partition_by=scores.c.subject)
        await insert_selected_rows(session, SubjectResult, select(scores, percentile.label("percentile")))


async def store_subject_statistics(session: AsyncSession, paper: ExamPaper, participant_count: int) -> None:
    mean_numerator = func.avg(SubjectResult.score_numerator)
    is_top = build_top_group_condition(TOP_GROUP_PERCENT, participant_count)
    statement = (
        select(
            literal(paper.id).label("exam_paper_id"),
            SubjectResult.subject,
            (mean_numerator / paper.marks_denominator).label("mean_score"),
            (mean_numerator.filter(is_top) / paper.marks_denominator).label("top_mean_score"),
        )
        .join(AttemptResult, AttemptResult.attempt_id == SubjectResult.attempt_id)
        .where(SubjectResult.exam_paper_id == paper.id, AttemptResult.exam_paper_id == paper.id)
        .group_by(SubjectResult.subject)
    )
    await insert_selected_rows(session, SubjectStatistics, statement)


async def fetch_median_times(session: AsyncSession, exam_paper_id: UUID) -> dict[UUID, int]:
    """Counting each distinct time runs in parallel and avoids the sort that `percentile_cont` needs."""
    frequencies = (
        select(AttemptAnswer.question_id, AttemptAnswer.time_spent_sec, func.count().label("answer_count"))
        .where(AttemptAnswer.exam_paper_id == exam_paper_id)
        .group_by(AttemptAnswer.question_id, AttemptAnswer.time_spent_sec)
        .subquery()
    )
    pair = array([frequencies.c.time_spent_sec, frequencies.c.answer_count])
    rows = await session.execute(
        select(
            frequencies.c.question_id, func.json_agg(aggregate_order_by(pair, frequencies.c.time_spent_sec))
        ).group_by(frequencies.c.question_id)
    )
    return {question_id: round(calculate_median(pairs)) for question_id, pairs in rows}


def select_question_counts(
    exam_paper_id: UUID, is_upper: ColumnElement[bool], is_lower: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    """Group equal answers first, so that the twelve filters run per group and not per answer."""
    participants = (
        select(AttemptResult.attempt_id, is_upper.label("is_upper"), is_lower.label("is_lower"))
        .where(AttemptResult.exam_paper_id == exam_paper_id)
        .subquery()
    )
    group_columns = (
        FrozenQuestion.question_id,
        AttemptAnswer.choice,
        MATCHES_KEY.label("matches_key"),
        participants.c.is_upper,
        participants.c.is_lower,
    )
    groups = (
        select(*group_columns, func.count().label("answer_count"))
        .join_from(FrozenQuestion, AttemptAnswer, ANSWER_JOIN_CONDITION)
        .join(participants, participants.c.attempt_id == AttemptAnswer.attempt_id)
        .where(FrozenQuestion.exam_paper_id == exam_paper_id)
        .group_by(*group_columns)
        .subquery()
    ).c

    def count_answers(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
        return func.coalesce(func.sum(groups.answer_count).filter(*conditions), 0).cast(Integer)

    def count_choices(*conditions: ColumnElement[bool]) -> ColumnElement[Any]:
        return array(count_answers(groups.choice == choice, *conditions) for choice in range(OPTION_COUNT))

    return select(
        groups.question_id,
        count_answers(groups.matches_key).label("correct_count"),
        count_answers(~groups.matches_key).label("wrong_count"),
        count_answers(groups.matches_key, groups.is_upper).label("upper_correct_count"),
        count_answers(groups.matches_key, groups.is_lower).label("lower_correct_count"),
        count_choices().label("choice_counts"),
        count_choices(groups.is_upper).label("upper_choice_counts"),
    ).group_by(groups.question_id)


async def store_question_statistics(session: AsyncSession, paper: ExamPaper, participant_count: int) -> None:
    is_upper = build_top_group_condition(DISCRIMINATION_GROUP_PERCENT, participant_count)
    is_lower = AttemptResult.percentile < DISCRIMINATION_GROUP_PERCENT
    is_of_paper = AttemptResult.exam_paper_id == paper.id
    group_sizes = select(func.count().filter(is_upper), func.count().filter(is_lower)).where(is_of_paper)
    upper_size, lower_size = (await session.execute(group_sizes)).one()

    rows = await session.execute(select_question_counts(paper.id, is_upper, is_lower))
    median_times = await fetch_median_times(session, paper.id)
    session.add_all(
        QuestionStatistics(
            exam_paper_id=paper.id,
            question_id=row.question_id,
            correct_count=row.correct_count,
            wrong_count=row.wrong_count,
            choice_counts=row.choice_counts,
            upper_choice_counts=row.upper_choice_counts,
            discrimination=row.upper_correct_count / upper_size - row.lower_correct_count / lower_size,
            median_time_sec=median_times[row.question_id],
        )
        for row in rows
    )


async def delete_statistics(session: AsyncSession, exam_paper_id: UUID) -> None:
    for model in (SubjectResult, SubjectStatistics, QuestionStatistics):
        await session.execute(delete(model).where(model.exam_paper_id == exam_paper_id))


async def lock_evaluation(session: AsyncSession, exam_paper_id: UUID) -> PaperEvaluation | None:
    """Wait for a statistics job that is reading the paper's results, and keep the next one from starting."""
    return await session.get(
        PaperEvaluation, exam_paper_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def compute_statistics(session: AsyncSession, paper: ExamPaper) -> None:
    """Store the statistics of the latest evaluation of `paper`, unless they exist. `paper` is not locked."""
    evaluation = await lock_evaluation(session, paper.id)
    if evaluation is None or evaluation.has_statistics:
        return
    await prepare_paper_scan(session, AttemptResult)
    await store_subject_results(session, paper)
    await store_subject_statistics(session, paper, evaluation.participant_count)
    await store_question_statistics(session, paper, evaluation.participant_count)
    evaluation.has_statistics = True
    await session.flush()
