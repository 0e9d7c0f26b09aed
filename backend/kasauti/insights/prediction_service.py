"""Gathers a prediction's evidence. Until evaluation it reads no key and no other participant's answer."""

from datetime import datetime

from sqlalchemy import Double, ScalarSelect, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.attempts.models import AttemptAnswer, AttemptState
from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion
from kasauti.insights.engine import InsightEngine
from kasauti.insights.errors import PredictionBeforeSubmissionError, PredictionExpiredError
from kasauti.insights.evidence import PastResult, PredictionEvidence, ProvisionalResult, RankedScore
from kasauti.insights.history import build_paper_format, select_past_results
from kasauti.insights.prediction import count_allowed_corrections
from kasauti.insights.schemas import PredictionBasis, ResultPrediction
from kasauti.questions.models import Difficulty, Question
from kasauti.results.lookups import PaperAttempt
from kasauti.results.models import AttemptResult, PaperEvaluation
from kasauti.results.scoring import IS_ANSWERED

# An answer given faster than this is rushed. A time of 0 means that the client recorded none.
MAX_RUSHED_TIME_SEC = 5
EVALUATION_JOIN_CONDITION = PaperEvaluation.exam_paper_id == AttemptResult.exam_paper_id


def select_rated_difficulty() -> ScalarSelect[float]:
    """Select the mean difficulty rating of the enclosing query's `ExamPaper`."""
    rating = case(
        (Question.difficulty == Difficulty.EASY, -1), (Question.difficulty == Difficulty.HARD, 1), else_=0
    )
    return (
        select(func.avg(rating).cast(Double))
        .join_from(FrozenQuestion, Question, Question.id == FrozenQuestion.question_id)
        .where(FrozenQuestion.exam_paper_id == ExamPaper.id)
        .scalar_subquery()
    )


async def fetch_past_results(session: AsyncSession, own: PaperAttempt) -> list[PastResult]:
    statement = select_past_results(
        own,
        AttemptResult.percentile.cast(Double).label("percentile"),
        AttemptResult.rank,
        PaperEvaluation.participant_count,
        ExamPaper.question_count,
        AttemptResult.correct_count,
        AttemptResult.wrong_count,
        select_rated_difficulty().label("rated_difficulty"),
    ).join(PaperEvaluation, EVALUATION_JOIN_CONDITION)
    return [PastResult(**row._asdict()) for row in await session.execute(statement)]


async def fetch_provisional_result(session: AsyncSession, own: PaperAttempt) -> ProvisionalResult | None:
    """One statement reads both tables, so a concurrent re-evaluation cannot separate them."""
    if own.paper.stored_state != ExamPaperState.EVALUATED:
        return None
    statement = (
        select(AttemptResult.score_numerator, AttemptResult.correct_count, PaperEvaluation.score_counts)
        .join(PaperEvaluation, EVALUATION_JOIN_CONDITION)
        .where(AttemptResult.attempt_id == own.attempt.id)
    )
    score_numerator, correct_count, score_counts = (await session.execute(statement)).one()
    return ProvisionalResult(RankedScore(score_numerator, score_counts), correct_count)


async def predict_attempt_result(
    session: AsyncSession, engine: InsightEngine, own: PaperAttempt, now: datetime
) -> ResultPrediction:
    attempt, paper = own.attempt, own.paper
    if paper.stored_state in (ExamPaperState.PUBLISHED, ExamPaperState.CANCELLED):
        raise PredictionExpiredError(f"test id={paper.id} has state={paper.stored_state}")
    if attempt.get_state(paper, now) == AttemptState.IN_PROGRESS:
        raise PredictionBeforeSubmissionError(f"attempt id={attempt.id} is in progress")

    is_rushed = AttemptAnswer.time_spent_sec.between(1, MAX_RUSHED_TIME_SEC - 1)
    answer_counts = select(
        func.count(),
        func.count().filter(AttemptAnswer.marked),
        func.count().filter(is_rushed),
        func.count().filter(AttemptAnswer.marked | is_rushed),
    ).where(AttemptAnswer.attempt_id == attempt.id, IS_ANSWERED)
    answered_count, marked_count, rushed_count, doubtful_count = (await session.execute(answer_counts)).one()
    rated_difficulty = select(select_rated_difficulty()).where(ExamPaper.id == paper.id)
    evidence = PredictionEvidence(
        paper=build_paper_format(paper),
        past_results=await fetch_past_results(session, own),
        answered_count=answered_count,
        doubtful_count=doubtful_count,
        rated_difficulty=(await session.scalars(rated_difficulty)).one(),
        provisional_result=await fetch_provisional_result(session, own),
    )
    ranges = engine.predict_result(evidence)
    return ResultPrediction(
        **ranges.model_dump(),
        attempt_id=attempt.id,
        predicted_percentile_band=f"{ranges.percentile_low}-{ranges.percentile_high}",
        basis=PredictionBasis(
            past_percentiles=[result.percentile for result in evidence.past_results],
            answered_count=answered_count,
            marked_count=marked_count,
            rushed_count=rushed_count,
            key_correction_count=count_allowed_corrections(evidence.paper)
            if evidence.provisional_result
            else None,
        ),
        key_released_at=paper.grace_period_ends_at,
        created_at=now,
    )
