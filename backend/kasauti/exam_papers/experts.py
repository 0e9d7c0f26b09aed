"""The authors of scheduled papers, as students see them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.core.errors import NotFoundError
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion
from kasauti.exam_papers.schemas import ExamPaperSummary, build_paper_summary

RECENT_PAPER_COUNT = 10


class PaperExpert(ApiModel):
    id: UUID
    display_name: str | None
    credentials: str | None
    subjects: list[str]
    question_count: int


class ExpertProfile(PaperExpert):
    biography: str | None
    test_count: int
    recent_tests: list[ExamPaperSummary]


AUTHOR_TOTALS = (
    select(
        User.id,
        User.display_name,
        User.credentials,
        func.array_agg(FrozenQuestion.subject.distinct()).label("subjects"),
        func.count(FrozenQuestion.question_id.distinct()).label("question_count"),
    )
    .join_from(FrozenQuestion, User, FrozenQuestion.author_id == User.id)
    .where(User.deleted_at.is_(None))
    .group_by(User.id)
)


async def list_paper_experts(session: AsyncSession, paper_id: UUID) -> list[PaperExpert]:
    statement = AUTHOR_TOTALS.where(FrozenQuestion.exam_paper_id == paper_id)
    rows = await session.execute(statement.order_by(func.count().desc(), User.id))
    return [PaperExpert.model_validate(row) for row in rows]


async def fetch_expert_profile(session: AsyncSession, expert_id: UUID, now: datetime) -> ExpertProfile:
    """Only the author of a scheduled question has a profile."""
    is_not_cancelled = ExamPaper.stored_state != ExamPaperState.CANCELLED
    test_count = func.count(ExamPaper.id.distinct()).filter(is_not_cancelled).label("test_count")
    statement = (
        AUTHOR_TOTALS.add_columns(User.biography, test_count)
        .join(ExamPaper, ExamPaper.id == FrozenQuestion.exam_paper_id)
        .where(User.id == expert_id)
    )
    totals = (await session.execute(statement)).mappings().one_or_none()
    if totals is None:
        raise NotFoundError("expert", expert_id)
    paper_ids = select(FrozenQuestion.exam_paper_id).where(FrozenQuestion.author_id == expert_id)
    papers = await session.scalars(
        select(ExamPaper)
        .where(ExamPaper.id.in_(paper_ids), is_not_cancelled)
        .order_by(ExamPaper.start_at.desc())
        .limit(RECENT_PAPER_COUNT)
    )
    return ExpertProfile(**totals, recent_tests=[build_paper_summary(paper, now) for paper in papers])
