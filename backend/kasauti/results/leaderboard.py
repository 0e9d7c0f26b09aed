"""The ranks of a published paper, as one of its participants may see them."""

from typing import Any

from sqlalchemy import Select, and_, case, literal, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.connections.conditions import is_unblocked, select_connected_user_ids
from kasauti.core.pagination import Page, PageRequest, fetch_page
from kasauti.exam_papers.marks import calculate_score
from kasauti.results.lookups import PaperAttempt
from kasauti.results.models import AttemptResult
from kasauti.results.schemas import LeaderboardEntry, LeaderboardScope

NEARBY_COUNT_PER_SIDE = 5
SORT_KEY = (AttemptResult.rank, AttemptResult.attempt_id)


async def fetch_nearby_rows(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], own: PaperAttempt
) -> list[Any]:
    own_result = await session.get_one(AttemptResult, own.attempt.id)
    own_key = tuple_(literal(own_result.rank), literal(own_result.attempt_id))
    above = statement.where(tuple_(*SORT_KEY) < own_key).order_by(*(column.desc() for column in SORT_KEY))
    own_and_below = statement.where(tuple_(*SORT_KEY) >= own_key).order_by(*SORT_KEY)
    return [
        *reversed((await session.execute(above.limit(NEARBY_COUNT_PER_SIDE))).all()),
        *await session.execute(own_and_below.limit(NEARBY_COUNT_PER_SIDE + 1)),
    ]


async def fetch_leaderboard(
    session: AsyncSession, own: PaperAttempt, scope: LeaderboardScope, page_request: PageRequest
) -> Page[LeaderboardEntry]:
    """A hidden name keeps its row in the top and nearby lists, so that their ranks have no gaps."""
    user_id = own.attempt.user_id
    is_named = (User.id == user_id) | and_(
        User.is_on_leaderboards, User.deleted_at.is_(None), is_unblocked(user_id, User.id)
    )
    statement: Select[*tuple[Any, ...]] = (
        select(AttemptResult, case((is_named, User.display_name)))
        .join(User, User.id == AttemptResult.user_id)
        .where(AttemptResult.exam_paper_id == own.paper.id)
    )
    if scope == LeaderboardScope.CONNECTIONS:
        user_ids = union_all(select_connected_user_ids(user_id), select(literal(user_id)))
        statement = statement.where(AttemptResult.user_id.in_(user_ids), is_named)

    if scope == LeaderboardScope.NEARBY:
        rows, next_cursor = await fetch_nearby_rows(session, statement, own), None
    else:
        rows, next_cursor = await fetch_page(session, statement, page_request, SORT_KEY, descending=False)

    entries = [
        LeaderboardEntry(
            rank=result.rank,
            display_name=display_name,
            is_current_user=result.user_id == user_id,
            score=calculate_score(own.paper, result.score_numerator),
            percentile=float(result.percentile),
            prize_inr=result.prize_inr,
        )
        for result, display_name in rows
    ]
    return Page(items=entries, next_cursor=next_cursor)
