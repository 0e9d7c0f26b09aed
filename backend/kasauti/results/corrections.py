"""Key corrections, and a preview of their effect."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Numeric, SmallInteger, and_, cast, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.attempts.models import AttemptAnswer
from kasauti.exam_papers.models import ExamPaperState, FrozenQuestion
from kasauti.exam_papers.service import lock_paper, lock_paper_shared, require_state
from kasauti.questions.models import QuestionType
from kasauti.questions.review import return_corrected_question
from kasauti.results.bulk_queries import raise_work_memory
from kasauti.results.challenges import resolve_challenges
from kasauti.results.correction_notifications import notify_key_correction
from kasauti.results.errors import KeyTypeMismatchError, KeyUnchangedError
from kasauti.results.evaluation import evaluate_paper
from kasauti.results.lookups import get_frozen_question
from kasauti.results.models import AttemptResult, ChallengeStatus, KeyCorrection
from kasauti.results.schemas import AnswerKey
from kasauti.results.scoring import build_answer_counts, build_key_match, select_ranking
from kasauti.results.staff_schemas import CorrectionPreview, KeyChange, KeyCorrectionRequest
from kasauti.results.statistics import lock_evaluation


def build_corrected_key(question: FrozenQuestion, change: KeyChange) -> AnswerKey:
    """Voiding keeps the key, so that item analysis still describes the answers."""
    current_key = AnswerKey.model_validate(question)
    if change.is_voided:
        key = current_key.model_copy(update={"is_voided": True})
    elif (question.type == QuestionType.SINGLE) != bool(change.accepted_choices):
        raise KeyTypeMismatchError(f"the key does not fit question type={question.type}")
    else:
        key = AnswerKey(
            accepted_choices=sorted(set(change.accepted_choices or [])),
            numeric_min=change.numeric_min,
            numeric_max=change.numeric_max,
            is_voided=False,
        )
    if key == current_key:
        raise KeyUnchangedError(f"question id={question.question_id} already has this key")
    return key


def build_counts_for_key(key: AnswerKey) -> tuple[ColumnElement[int], ColumnElement[int]]:
    matches_key = build_key_match(
        literal(key.accepted_choices, ARRAY(SmallInteger)),
        cast(literal(key.numeric_min), Numeric),
        cast(literal(key.numeric_max), Numeric),
    )
    return build_answer_counts(literal(key.is_voided) | matches_key)


async def preview_correction(
    session: AsyncSession, paper_id: UUID, change: KeyChange, now: datetime
) -> CorrectionPreview:
    """Rank the stored counts with one question rescored. This reads one answer per attempt."""
    paper = await lock_paper_shared(session, paper_id)
    require_state(paper, now, ExamPaperState.EVALUATED)
    question = await get_frozen_question(session, paper.id, change.question_id)
    current_correct, current_wrong = build_counts_for_key(AnswerKey.model_validate(question))
    corrected_correct, corrected_wrong = build_counts_for_key(build_corrected_key(question, change))

    # The outer join gives a skipped question a row too.
    # LIMIT keeps this a primary-key lookup per attempt, whatever the planner's statistics say.
    changes = (
        select(
            (corrected_correct - current_correct).label("correct"),
            (corrected_wrong - current_wrong).label("wrong"),
        )
        .select_from(select(literal(1)).subquery())
        .outerjoin(
            AttemptAnswer,
            and_(
                AttemptAnswer.attempt_id == AttemptResult.attempt_id,
                AttemptAnswer.question_id == question.question_id,
            ),
        )
        .correlate(AttemptResult)
        .limit(1)
        .lateral()
    )
    counts = (
        select(
            (AttemptResult.correct_count + changes.c.correct).label("correct_count"),
            (AttemptResult.wrong_count + changes.c.wrong).label("wrong_count"),
            AttemptResult.score_numerator.label("current_score"),
            AttemptResult.rank.label("current_rank"),
            AttemptResult.prize_inr.label("current_prize"),
        )
        .join_from(AttemptResult, changes, true())
        .where(AttemptResult.exam_paper_id == paper.id)
    )
    ranking = select_ranking(paper, counts.subquery()).subquery().c
    statement = select(
        func.count().label("participant_count"),
        func.count().filter(ranking.score_numerator > ranking.current_score).label("raised_score_count"),
        func.count().filter(ranking.score_numerator < ranking.current_score).label("lowered_score_count"),
        func.count().filter(ranking.rank != ranking.current_rank).label("changed_rank_count"),
        func.count().filter(ranking.prize_inr != ranking.current_prize).label("changed_prize_count"),
        func.coalesce(func.sum(ranking.current_prize), 0).label("current_payout_inr"),
        func.coalesce(func.sum(ranking.prize_inr), 0).label("corrected_payout_inr"),
    )
    await raise_work_memory(session)
    return CorrectionPreview.model_validate((await session.execute(statement)).one())


async def correct_key(
    session: AsyncSession, paper_id: UUID, request: KeyCorrectionRequest, editor_id: UUID, now: datetime
) -> KeyCorrection:
    """Change one key, evaluate again, accept the question's open challenges, and notify the participants."""
    # Waiting for statistics while holding the paper's lock would block every challenge for that time.
    await lock_evaluation(session, paper_id)
    paper = await lock_paper(session, paper_id)
    require_state(paper, now, ExamPaperState.EVALUATED)
    question = await get_frozen_question(session, paper.id, request.question_id)
    key = build_corrected_key(question, request)
    correction = KeyCorrection(
        exam_paper_id=paper.id,
        question_id=question.question_id,
        previous_key=AnswerKey.model_validate(question).model_dump(mode="json"),
        corrected_key=key.model_dump(mode="json"),
        reason=request.reason,
        created_by_id=editor_id,
        created_at=now,
    )
    session.add(correction)
    for name, value in key:
        setattr(question, name, value)
    await return_corrected_question(session, question.question_id, editor_id, request.reason, now)
    await session.flush()

    await evaluate_paper(session, paper, now)
    await resolve_challenges(
        session, paper, question.question_id, ChallengeStatus.ACCEPTED, request.reason, now
    )
    await notify_key_correction(session, paper, correction, now)
    return correction
