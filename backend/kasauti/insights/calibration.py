"""Fits the item-response model of a published paper once, on a sample of its attempts."""

import asyncio
from collections.abc import Sequence

import numpy as np
from sqlalchemy import and_, case, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.attempts.models import AttemptAnswer
from kasauti.exam_papers.models import ExamPaper, FrozenQuestion
from kasauti.insights.history import build_non_blank_condition
from kasauti.insights.item_response import FloatArray, fit_item_parameters
from kasauti.insights.models import PaperCalibration
from kasauti.results.models import AttemptResult, PaperEvaluation
from kasauti.results.scoring import MATCHES_KEY

# This many attempts estimate a question's share of correct answers with a standard error below 0.01.
MAX_SAMPLE_SIZE = 3000


async def fetch_outcome_rows(session: AsyncSession, paper: ExamPaper) -> Sequence[str]:
    """Return one string of 0 and 1 per sampled attempt, in question order.

    Attempt ids are random, so the lowest ones are a repeatable random sample.
    """
    sample = (
        select(AttemptResult.attempt_id)
        .where(AttemptResult.exam_paper_id == paper.id, build_non_blank_condition(paper.id))
        .order_by(AttemptResult.attempt_id)
        .limit(MAX_SAMPLE_SIZE)
        .subquery()
    )
    is_sampled_answer = and_(
        AttemptAnswer.attempt_id == sample.c.attempt_id,
        AttemptAnswer.question_id == FrozenQuestion.question_id,
    )
    outcome = case((MATCHES_KEY, "1"), else_="0")
    # A correlated subquery reads each attempt's answers by primary key, whatever the planner's estimates.
    outcome_row = (
        select(func.string_agg(outcome, aggregate_order_by(literal(""), FrozenQuestion.position)))
        .select_from(FrozenQuestion)
        .outerjoin(AttemptAnswer, is_sampled_answer)
        .where(FrozenQuestion.exam_paper_id == paper.id)
        .correlate(sample)
        .scalar_subquery()
    )
    return (await session.scalars(select(outcome_row).select_from(sample))).all()


def fit_outcome_rows(rows: Sequence[str], question_count: int) -> tuple[FloatArray, FloatArray]:
    is_correct = np.frombuffer("".join(rows).encode(), dtype=np.uint8) == ord("1")
    return fit_item_parameters(is_correct.reshape(len(rows), question_count).astype(np.float64))


async def get_or_create_calibration(session: AsyncSession, paper: ExamPaper) -> PaperCalibration:
    if calibration := await session.get(PaperCalibration, paper.id):
        return calibration
    # Other workers wait on this lock and then find the calibration.
    await session.get_one(PaperEvaluation, paper.id, with_for_update={"key_share": True})
    if calibration := await session.get(PaperCalibration, paper.id):
        return calibration
    rows = await fetch_outcome_rows(session, paper)
    slopes, intercepts = await asyncio.to_thread(fit_outcome_rows, rows, paper.question_count)
    calibration = PaperCalibration(
        exam_paper_id=paper.id, slopes=slopes.tolist(), intercepts=intercepts.tolist()
    )
    session.add(calibration)
    await session.flush()
    return calibration
