from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kasauti.accounts.dependencies import CurrentUser
from kasauti.attempts.answers import fetch_answers
from kasauti.attempts.models import Attempt
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.results import solution_routes
from kasauti.results.attempt_summaries import (
    build_attempt_summary,
    fetch_result_trend,
    select_attempt_summaries,
)
from kasauti.results.leaderboard import fetch_leaderboard
from kasauti.results.lookups import PublishedAttempt
from kasauti.results.result_detail import fetch_result_detail
from kasauti.results.schemas import (
    AttemptDetail,
    AttemptSummary,
    LeaderboardEntry,
    LeaderboardScope,
    ResultDetail,
    ResultTrend,
)

router = APIRouter(tags=["results"])
router.include_router(solution_routes.router)


@router.get("/attempts")
async def list_attempts(
    user: CurrentUser,
    page_request: Pagination,
    session: DatabaseSession,
    now: Now,
    test_id: Annotated[UUID | None, Query(alias="testId")] = None,
) -> Page[AttemptSummary]:
    statement = select_attempt_summaries(user.id)
    if test_id:
        statement = statement.where(Attempt.exam_paper_id == test_id)
    rows, next_cursor = await fetch_page(session, statement, page_request, [Attempt.started_at, Attempt.id])
    return Page(items=[build_attempt_summary(*row, now=now) for row in rows], next_cursor=next_cursor)


@router.get("/attempts/{attempt_id}")
async def get_attempt(
    attempt_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> AttemptDetail:
    row = (await session.execute(select_attempt_summaries(user.id).where(Attempt.id == attempt_id))).first()
    if row is None:
        raise NotFoundError("attempt", attempt_id)
    summary = build_attempt_summary(*row, now=now)
    return AttemptDetail(**dict(summary), answers=await fetch_answers(session, attempt_id))


@router.get("/attempts/{attempt_id}/result")
async def get_result_detail(own: PublishedAttempt, session: DatabaseSession) -> ResultDetail:
    return await fetch_result_detail(session, own)


@router.get("/attempts/{attempt_id}/leaderboard")
async def list_leaderboard_entries(
    own: PublishedAttempt,
    page_request: Pagination,
    session: DatabaseSession,
    scope: LeaderboardScope = LeaderboardScope.TOP,
) -> Page[LeaderboardEntry]:
    return await fetch_leaderboard(session, own, scope, page_request)


@router.get("/result-trend")
async def get_result_trend(user: CurrentUser, session: DatabaseSession) -> ResultTrend:
    return await fetch_result_trend(session, user.id)
