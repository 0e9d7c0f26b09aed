"""Full-text search over posts and questions."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kasauti.contributions.reading import select_contributions
from kasauti.core.pagination import PageRequest, decode_cursor, encode_cursor
from kasauti.discovery.search_terms import build_all_terms_query, build_any_pair_query, extract_terms
from kasauti.feed.models import Post
from kasauti.forum.models import ForumQuestion

SCAN_WINDOW_ROW_COUNT = 3000
SIMILAR_CANDIDATE_COUNT = 30
SIMILAR_QUESTION_COUNT = 4

ModelT = TypeVar("ModelT", Post, ForumQuestion)


async def find_matching_numbers(
    session: AsyncSession,
    model: type[Post | ForumQuestion],
    viewer_id: UUID,
    query: ColumnElement[str],
    row_count: int,
    before_number: int | None = None,
) -> list[int]:
    """Return the `number` of the newest visible matches.

    A GIN index is slow for a frequent term and a scan is slow for a rare one, and the planner's estimate
    can be wrong. So scan a bounded window first: if that yields too few rows, the query is rare.
    """
    if before_number is None:
        before_number = (await session.scalar(select(func.max(model.number))) or 0) + 1
    statement = select(model.number).where(model.is_visible_to(viewer_id), model.number < before_number)
    statement = statement.order_by(model.number.desc()).limit(row_count)

    window_start = before_number - SCAN_WINDOW_ROW_COUNT
    # IS TRUE keeps the GIN index out of this plan, and the subquery parses `query` once instead of per row.
    is_window_match = model.search_vector.bool_op("@@")(select(query).scalar_subquery()).is_(True)
    numbers = list(await session.scalars(statement.where(model.number >= window_start, is_window_match)))
    if len(numbers) == row_count or window_start <= 1:
        return numbers

    indexed = aliased(model)
    indexed_numbers = select(indexed.number).where(indexed.search_vector.bool_op("@@")(query))
    is_match = model.number == any_(func.array(indexed_numbers.scalar_subquery()))
    return list(await session.scalars(statement.where(is_match)))


async def search_contributions(
    session: AsyncSession, model: type[ModelT], viewer_id: UUID, text: str, page: PageRequest
) -> tuple[list[ModelT], str | None]:
    """Return one page of the rows that contain every term, newest first."""
    terms = extract_terms(text)
    if not terms:
        return [], None
    before_number = decode_cursor(page.cursor, [int])[0] if page.cursor else None
    query = build_all_terms_query(terms)
    numbers = await find_matching_numbers(session, model, viewer_id, query, page.limit + 1, before_number)
    page_numbers = numbers[: page.limit]
    statement = select_contributions(model).where(model.number.in_(page_numbers))
    rows = await session.scalars(statement.order_by(model.number.desc()))
    return list(rows), encode_cursor(page_numbers[-1:]) if len(numbers) > page.limit else None


async def find_similar_questions(session: AsyncSession, viewer_id: UUID, title: str) -> list[ForumQuestion]:
    """Rank the newest questions that share all terms, and those that share two, by their shared terms."""
    terms = extract_terms(title)
    if not terms:
        return []
    pair_query = build_any_pair_query(terms)
    numbers = []
    for query in (build_all_terms_query(terms), pair_query):
        numbers += await find_matching_numbers(
            session, ForumQuestion, viewer_id, query, SIMILAR_CANDIDATE_COUNT
        )
    relevance = func.ts_rank(ForumQuestion.search_vector, pair_query)
    statement = select_contributions(ForumQuestion).where(ForumQuestion.number.in_(numbers))
    statement = statement.order_by(relevance.desc(), ForumQuestion.answer_count.desc())
    return list(await session.scalars(statement.limit(SIMILAR_QUESTION_COUNT)))
