"""Requests, retries and presents performance reports, and gathers their evidence."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import Language
from kasauti.attempts.models import Attempt
from kasauti.exam_papers.models import ExamPaper
from kasauti.insights.calibration import get_or_create_calibration
from kasauti.insights.evidence import RankedScore, ReportEvidence, ScoredAnswer
from kasauti.insights.history import build_paper_format, select_past_results
from kasauti.insights.models import PerformanceReport, PerformanceReportStatus
from kasauti.insights.schemas import PerformanceReportResponse, ReportContent
from kasauti.results.lookups import PaperAttempt
from kasauti.results.models import AttemptResult, PaperEvaluation
from kasauti.results.response_sheet import fetch_scored_answers
from kasauti.results.schemas import AnswerOutcome

TITLE_SEPARATORS = {Language.ENGLISH: ". ", Language.HINDI: "। "}


async def get_or_request_report(
    session: AsyncSession, attempt_id: UUID, language: Language, now: datetime
) -> PerformanceReport:
    if report := await session.get(PerformanceReport, (attempt_id, language)):
        return report
    await session.execute(
        insert(PerformanceReport)
        .values(
            attempt_id=attempt_id, language=language, status=PerformanceReportStatus.GENERATING, due_at=now
        )
        .on_conflict_do_nothing()
    )
    return await session.get_one(PerformanceReport, (attempt_id, language))


async def requeue_failed_report(
    session: AsyncSession, attempt_id: UUID, language: Language, now: datetime
) -> None:
    await session.execute(
        update(PerformanceReport)
        .filter_by(attempt_id=attempt_id, language=language, status=PerformanceReportStatus.FAILED)
        .values(status=PerformanceReportStatus.GENERATING, due_at=now)
    )


async def delete_user_performance_reports(session: AsyncSession, user_id: UUID) -> None:
    attempt_ids = select(Attempt.id).where(Attempt.user_id == user_id)
    await session.execute(delete(PerformanceReport).where(PerformanceReport.attempt_id.in_(attempt_ids)))


def build_report_response(report: PerformanceReport) -> PerformanceReportResponse:
    content = ReportContent.model_validate(report.content) if report.content else None
    separator = TITLE_SEPARATORS[report.language]
    return PerformanceReportResponse(
        attempt_id=report.attempt_id,
        status=report.status,
        language=report.language,
        subject_stats=content.subject_stats if content else [],
        weak_topics=[unit.unit for unit in content.weak_units] if content else [],
        strengths=[unit.unit for unit in content.strong_units] if content else [],
        tips=[f"{tip.title}{separator}{tip.body}" for tip in content.tips] if content else [],
        content=content,
    )


async def fetch_calibrated_answers(session: AsyncSession, own: PaperAttempt) -> list[ScoredAnswer]:
    calibration = await get_or_create_calibration(session, own.paper)
    rows = await fetch_scored_answers(session, own)
    return [
        ScoredAnswer(
            question_id=row.question_id,
            number=row.number,
            subject=row.subject,
            unit=row.topic or row.subject,
            outcome=AnswerOutcome(row.outcome),
            time_sec=row.time_spent_sec,
            median_time_sec=row.median_time_sec or 0,
            slope=slope,
            intercept=intercept,
        )
        for row, slope, intercept in zip(rows, calibration.slopes, calibration.intercepts, strict=True)
        if not row.is_voided
    ]


async def fetch_report_evidence(session: AsyncSession, attempt_id: UUID) -> ReportEvidence:
    """Papers are calibrated most recent first in every transaction, so their locks cannot deadlock."""
    attempt = await session.get_one(Attempt, attempt_id)
    own = PaperAttempt(attempt, await session.get_one(ExamPaper, attempt.exam_paper_id))
    result = await session.get_one(AttemptResult, attempt_id)
    evaluation = await session.get_one(PaperEvaluation, own.paper.id)
    past_attempts = select_past_results(own, Attempt, ExamPaper).join(
        Attempt, Attempt.id == AttemptResult.attempt_id
    )
    return ReportEvidence(
        paper=build_paper_format(own.paper),
        ranked_score=RankedScore(result.score_numerator, evaluation.score_counts),
        answers=await fetch_calibrated_answers(session, own),
        past_answers=[
            await fetch_calibrated_answers(session, PaperAttempt(*row))
            for row in (await session.execute(past_attempts)).all()
        ],
    )
