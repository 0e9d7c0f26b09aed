"""One attempt's answers beside the key."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, and_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.attempts.models import AttemptAnswer
from kasauti.exam_papers.marks import calculate_score
from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion
from kasauti.exam_papers.schemas import build_paper_summary
from kasauti.results.challenges import calculate_challenge_deadline
from kasauti.results.lookups import PaperAttempt
from kasauti.results.models import (
    KeyChallenge,
    KeyCorrection,
    PaperEvaluation,
    QuestionBookmark,
    QuestionStatistics,
)
from kasauti.results.schemas import (
    AnswerKey,
    AnswerOutcome,
    KeyCorrectionResponse,
    ResponseSheet,
    ResponseSheetRow,
)
from kasauti.results.scoring import EARNS_MARKS, build_answer_counts, build_score_numerator

# Every column of a frozen question but its content and solution, which are large.
QUESTION_COLUMNS = (
    FrozenQuestion.question_id,
    (FrozenQuestion.position + 1).label("number"),
    FrozenQuestion.subject,
    FrozenQuestion.topic,
    FrozenQuestion.type,
    FrozenQuestion.accepted_choices,
    FrozenQuestion.numeric_min,
    FrozenQuestion.numeric_max,
    FrozenQuestion.is_voided,
)
STATISTICS_JOIN_CONDITION = and_(
    QuestionStatistics.exam_paper_id == FrozenQuestion.exam_paper_id,
    QuestionStatistics.question_id == FrozenQuestion.question_id,
)


async def fetch_scored_answers(session: AsyncSession, own: PaperAttempt) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return one row per question, in paper order."""
    outcome = case(
        (FrozenQuestion.is_voided, AnswerOutcome.VOIDED.value),
        (EARNS_MARKS, AnswerOutcome.CORRECT.value),
        (~EARNS_MARKS, AnswerOutcome.WRONG.value),
        else_=AnswerOutcome.SKIPPED.value,
    )
    score_numerator = build_score_numerator(own.paper, *build_answer_counts(EARNS_MARKS))
    statement = (
        select(
            *QUESTION_COLUMNS,
            AttemptAnswer.choice,
            AttemptAnswer.numeric_value,
            func.coalesce(AttemptAnswer.marked, False).label("marked"),
            func.coalesce(AttemptAnswer.time_spent_sec, 0).label("time_spent_sec"),
            outcome.label("outcome"),
            score_numerator.label("score_numerator"),
            QuestionStatistics.correct_count,
            QuestionStatistics.median_time_sec,
        )
        .select_from(FrozenQuestion)
        .outerjoin(
            AttemptAnswer,
            and_(
                AttemptAnswer.attempt_id == own.attempt.id,
                AttemptAnswer.question_id == FrozenQuestion.question_id,
            ),
        )
        .outerjoin(QuestionStatistics, STATISTICS_JOIN_CONDITION)
        .where(FrozenQuestion.exam_paper_id == own.paper.id)
        .order_by(FrozenQuestion.position)
    )
    return (await session.execute(statement)).all()


async def fetch_corrections(
    session: AsyncSession, paper: ExamPaper
) -> dict[UUID, list[KeyCorrectionResponse]]:
    """Return the corrections by question id, oldest first."""
    corrections = defaultdict(list)
    statement = select(KeyCorrection).filter_by(exam_paper_id=paper.id).order_by(KeyCorrection.id)
    for correction in await session.scalars(statement):
        corrections[correction.question_id].append(KeyCorrectionResponse.model_validate(correction))
    return corrections


async def fetch_response_sheet(session: AsyncSession, own: PaperAttempt, now: datetime) -> ResponseSheet:
    paper = own.paper
    is_provisional = paper.stored_state != ExamPaperState.PUBLISHED
    evaluation = await session.get_one(PaperEvaluation, paper.id)
    has_statistics = evaluation.has_statistics and not is_provisional
    answers = await fetch_scored_answers(session, own)
    corrections = await fetch_corrections(session, paper)
    challenges = {
        challenge.question_id: challenge
        for challenge in await session.scalars(select(KeyChallenge).filter_by(attempt_id=own.attempt.id))
    }
    bookmarked_ids = set(
        await session.scalars(select(QuestionBookmark.question_id).filter_by(attempt_id=own.attempt.id))
    )

    def build_row(answer: Row[*tuple[Any, ...]]) -> ResponseSheetRow:
        correct_share = (answer.correct_count or 0) / evaluation.participant_count
        derived_fields = {
            "key": AnswerKey.model_validate(answer),
            "marks": calculate_score(paper, answer.score_numerator),
            "is_bookmarked": answer.question_id in bookmarked_ids,
            "challenge": challenges.get(answer.question_id),
            "corrections": corrections.get(answer.question_id, []),
            "correct_share": correct_share if has_statistics else None,
            "median_time_sec": answer.median_time_sec if has_statistics else None,
        }
        return ResponseSheetRow.model_validate(answer._asdict() | derived_fields)

    return ResponseSheet(
        test=build_paper_summary(paper, now),
        is_provisional=is_provisional,
        challenge_deadline=calculate_challenge_deadline(paper, evaluation.evaluated_at),
        is_shuffled=paper.is_shuffled,
        score=calculate_score(paper, sum(answer.score_numerator for answer in answers)),
        rows=[build_row(answer) for answer in answers],
    )
