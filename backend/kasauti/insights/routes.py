from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from kasauti.accounts.dependencies import CurrentUser
from kasauti.accounts.models import Language
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.insights.engine import InsightEngine
from kasauti.insights.prediction_service import predict_attempt_result
from kasauti.insights.reports import build_report_response, get_or_request_report, requeue_failed_report
from kasauti.insights.schemas import PerformanceReportResponse, ResultPrediction
from kasauti.results.lookups import OwnAttempt, PublishedAttempt

router = APIRouter(prefix="/attempts/{attempt_id}", tags=["insights"])

RETRY_LIMIT = RateLimit("report_retry", max_count=10, window=timedelta(minutes=10))


async def get_insight_engine(request: Request) -> InsightEngine:
    engine: InsightEngine = request.app.state.services.insight_engine
    return engine


async def get_report_language(user: CurrentUser, language: Language | None = None) -> Language:
    return language or user.language


AppInsightEngine = Annotated[InsightEngine, Depends(get_insight_engine)]
ReportLanguage = Annotated[Language, Depends(get_report_language)]


@router.get("/prediction")
async def get_result_prediction(
    own: OwnAttempt, engine: AppInsightEngine, session: DatabaseSession, now: Now
) -> ResultPrediction:
    """Available from submission until publishing."""
    return await predict_attempt_result(session, engine, own, now)


@router.get("/report")
async def get_performance_report(
    own: PublishedAttempt, language: ReportLanguage, session: DatabaseSession, now: Now
) -> PerformanceReportResponse:
    """The first request in a language queues the report. Poll while `status` is generating."""
    return build_report_response(await get_or_request_report(session, own.attempt.id, language, now))


@router.post("/report/retry")
async def retry_performance_report(
    own: PublishedAttempt, language: ReportLanguage, session: DatabaseSession, now: Now
) -> PerformanceReportResponse:
    """Queues a failed report again, and leaves any other as it is."""
    await enforce_rate_limit(session, RETRY_LIMIT, own.attempt.user_id, now)
    await requeue_failed_report(session, own.attempt.id, language, now)
    return build_report_response(await get_or_request_report(session, own.attempt.id, language, now))
