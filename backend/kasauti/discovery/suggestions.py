"""Suggests students to connect with. The candidate pool is bounded, whatever the number of users."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    and_,
    any_,
    cast,
    exists,
    func,
    literal,
    select,
    true,
    union,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.types import Uuid

from kasauti.accounts.models import Language, TargetExam, User
from kasauti.accounts.schemas import UserSummary
from kasauti.attempts.models import Attempt
from kasauti.connections.conditions import is_between, is_unblocked
from kasauti.core.pagination import Page, PageRequest, fetch_page
from kasauti.core.schemas import ApiModel

RECENT_PAPER_COUNT = 10
CANDIDATE_COUNT_PER_PAPER = 40
CANDIDATE_COUNT_PER_LANGUAGE = 150
SHARED_TEST_WEIGHT = 3
SAME_EXAM_WEIGHT = 4
SHARED_INTEREST_WEIGHT = 2
SAME_LANGUAGE_WEIGHT = 3


class SuggestedUser(ApiModel):
    """A user and the reasons for suggesting them. A reason that does not apply is 0, null or empty."""

    user: UserSummary
    shared_test_count: int
    shared_exam: TargetExam | None
    shared_interests: list[str]
    shared_language: Language | None


def is_suggestible(viewer_id: UUID) -> ColumnElement[bool]:
    return and_(
        User.id != viewer_id,
        User.display_name.is_not(None),
        User.deleted_at.is_(None),
        User.suspended_at.is_(None),
        func.cardinality(User.roles) == 0,
        is_unblocked(viewer_id, User.id),
        ~exists().where(is_between(viewer_id, User.id)),
    )


def select_neighbouring_participants(viewer_id: UUID, paper_ids: ColumnElement[list[UUID]]) -> Select[UUID]:
    """Select each paper's participants whose ids are nearest to `viewer_id`.

    Ids are random, so each viewer gets a different sample, and it is the same on every page.
    """
    papers = func.unnest(paper_ids).table_valued("id").render_derived()
    participants = select(Attempt.user_id).where(Attempt.exam_paper_id == papers.c.id).correlate(papers)
    participants = participants.limit(CANDIDATE_COUNT_PER_PAPER // 2)
    neighbours = union_all(
        participants.where(Attempt.user_id > viewer_id).order_by(Attempt.user_id),
        participants.where(Attempt.user_id < viewer_id).order_by(Attempt.user_id.desc()),
    ).lateral()
    return select(neighbours.c.user_id).select_from(papers).join(neighbours, true())


def is_candidate(viewer: User, paper_ids: ColumnElement[list[UUID]]) -> ColumnElement[bool]:
    """Match some participants of each paper, and the newest students of the exam in each language."""
    newest_students = [
        select(User.id)
        .where(User.target_exam == viewer.target_exam, User.language == language)
        .order_by(User.created_at.desc())
        .limit(CANDIDATE_COUNT_PER_LANGUAGE)
        .correlate(None)
        for language in Language
    ]
    pool = union(select_neighbouring_participants(viewer.id, paper_ids), *newest_students)
    # An array makes the planner probe the primary key. With IN it can choose to scan every user.
    return User.id == any_(func.array(pool.scalar_subquery()))


async def fetch_suggestions(session: AsyncSession, viewer: User, page: PageRequest) -> Page[SuggestedUser]:
    recent_paper_ids = await session.scalars(
        select(Attempt.exam_paper_id)
        .where(Attempt.user_id == viewer.id)
        .order_by(Attempt.started_at.desc())
        .limit(RECENT_PAPER_COUNT)
    )
    paper_ids = literal(list(recent_paper_ids), ARRAY(Uuid))
    shared_tests = (
        select(func.count().label("test_count"))
        .where(Attempt.user_id == User.id, Attempt.exam_paper_id == any_(paper_ids))
        .lateral()
    )
    score = sum(
        (
            SHARED_INTEREST_WEIGHT * cast(User.interests.contains([name]), Integer)
            for name in viewer.interests
        ),
        start=SHARED_TEST_WEIGHT * shared_tests.c.test_count
        + SAME_EXAM_WEIGHT * cast(User.target_exam.is_not_distinct_from(viewer.target_exam), Integer)
        + SAME_LANGUAGE_WEIGHT * cast(User.language == viewer.language, Integer),
    )
    statement = (
        select(User, shared_tests.c.test_count)
        .join(shared_tests, true())
        .where(is_candidate(viewer, paper_ids), is_suggestible(viewer.id))
    )
    rows, next_cursor = await fetch_page(session, statement, page, [cast(score, Integer), User.id])
    items = [
        SuggestedUser(
            user=UserSummary.model_validate(user),
            shared_test_count=shared_test_count,
            shared_exam=user.target_exam if user.target_exam == viewer.target_exam else None,
            shared_interests=[name for name in user.interests if name in viewer.interests],
            shared_language=user.language if user.language == viewer.language else None,
        )
        for user, shared_test_count in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
