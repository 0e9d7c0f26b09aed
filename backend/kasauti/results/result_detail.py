"""A published result, from the attempt's own answers and the paper's stored statistics."""

from collections import Counter
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.exam_papers.marks import calculate_score
from kasauti.exam_papers.models import ExamPaper
from kasauti.exam_papers.prizes import calculate_required_share, get_prize_bands
from kasauti.results.lookups import PaperAttempt
from kasauti.results.models import AttemptResult, PaperEvaluation, SubjectResult, SubjectStatistics
from kasauti.results.response_sheet import fetch_scored_answers
from kasauti.results.schemas import NextPrizeBand, QuestionTiming, ResultDetail, SubjectBreakdown
from kasauti.results.score_distribution import (
    FrequencyTable,
    build_score_distribution,
    calculate_bin_index,
    find_score_to_exceed,
)


def find_next_prize_band(
    paper: ExamPaper, result: AttemptResult, score_counts: FrequencyTable
) -> NextPrizeBand | None:
    """Return the lowest band that pays more than the result's prize, if any score could have reached it."""
    band = next(
        (band for band in reversed(get_prize_bands(paper)) if band.prize_inr > result.prize_inr), None
    )
    if band is None:
        return None
    cutoff = find_score_to_exceed(score_counts, result.score_numerator, calculate_required_share(band))
    if cutoff is None or cutoff >= paper.question_count * paper.correct_numerator:
        return None
    return NextPrizeBand(
        min_percentile=band.min_percentile,
        prize_inr=band.prize_inr,
        score_to_exceed=calculate_score(paper, cutoff),
        marks_behind=calculate_score(paper, cutoff - result.score_numerator),
    )


async def fetch_subject_breakdowns(
    session: AsyncSession, own: PaperAttempt, answers: Sequence[Row[*tuple[Any, ...]]]
) -> list[SubjectBreakdown]:
    rows = await session.execute(
        select(
            SubjectResult.subject,
            SubjectResult.percentile,
            SubjectStatistics.mean_score,
            SubjectStatistics.top_mean_score,
        )
        .join(
            SubjectStatistics,
            and_(
                SubjectStatistics.exam_paper_id == SubjectResult.exam_paper_id,
                SubjectStatistics.subject == SubjectResult.subject,
            ),
        )
        .where(SubjectResult.attempt_id == own.attempt.id)
    )
    comparisons = {row.subject: row._asdict() for row in rows}

    def build_breakdown(subject: str, question_count: int) -> SubjectBreakdown:
        score_numerator = sum(answer.score_numerator for answer in answers if answer.subject == subject)
        return SubjectBreakdown(
            **comparisons.get(subject, {"subject": subject}),
            score=calculate_score(own.paper, score_numerator),
            max_score=calculate_score(own.paper, question_count * own.paper.correct_numerator),
        )

    question_counts = Counter(answer.subject for answer in answers)
    return [build_breakdown(subject, question_count) for subject, question_count in question_counts.items()]


async def fetch_result_detail(session: AsyncSession, own: PaperAttempt) -> ResultDetail:
    paper = own.paper
    result = await session.get_one(AttemptResult, own.attempt.id)
    evaluation = await session.get_one(PaperEvaluation, paper.id)
    score_counts = evaluation.score_counts
    answers = await fetch_scored_answers(session, own)
    return ResultDetail(
        score=calculate_score(paper, result.score_numerator),
        percentile=float(result.percentile),
        rank=result.rank,
        participant_count=evaluation.participant_count,
        lower_count=sum(count for score, count in score_counts if score < result.score_numerator),
        prize_inr=result.prize_inr,
        correct_count=result.correct_count,
        wrong_count=result.wrong_count,
        skipped_count=len(answers) - result.correct_count - result.wrong_count,
        voided_count=sum(answer.is_voided for answer in answers),
        distribution=build_score_distribution(paper, score_counts),
        own_bin_index=calculate_bin_index(score_counts, result.score_numerator),
        next_prize_band=find_next_prize_band(paper, result, score_counts),
        has_statistics=evaluation.has_statistics,
        subjects=await fetch_subject_breakdowns(session, own, answers),
        questions=[QuestionTiming.model_validate(answer) for answer in answers],
    )
