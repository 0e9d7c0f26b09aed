"""What one student may see of another."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import Language, TargetExam, User
from kasauti.accounts.schemas import UserSummary
from kasauti.attempts.models import Attempt
from kasauti.connections.models import UserConnection
from kasauti.connections.schemas import ConnectionFilter, ConnectionResponse
from kasauti.connections.service import build_connection_filter, find_connection
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.results.models import AttemptResult, PaperEvaluation

RECENT_RESULT_COUNT = 3


class PublicResult(ApiModel):
    test_id: UUID
    title: str
    title_hi: str | None
    start_at: datetime
    percentile: float
    rank: int
    participant_count: int


class PublicResults(ApiModel):
    test_count: int
    best_percentile: float | None
    recent: list[PublicResult]


class PublicProfile(ApiModel):
    user: UserSummary
    target_exam: TargetExam | None
    interests: list[str]
    language: Language
    credentials: str | None
    created_at: datetime
    is_staff: bool
    connection_count: int
    shared_test_count: int
    # The viewer's connection or request with this user.
    connection: ConnectionResponse | None
    # Null unless the user made their results public.
    results: PublicResults | None


async def fetch_public_results(session: AsyncSession, user_id: UUID) -> PublicResults:
    statement = (
        select(
            ExamPaper.id.label("test_id"),
            ExamPaper.title,
            ExamPaper.title_hi,
            ExamPaper.start_at,
            AttemptResult.percentile,
            AttemptResult.rank,
            PaperEvaluation.participant_count,
            func.count().over().label("test_count"),
            func.max(AttemptResult.percentile).over().label("best_percentile"),
        )
        .join(AttemptResult, AttemptResult.exam_paper_id == ExamPaper.id)
        .join(PaperEvaluation, PaperEvaluation.exam_paper_id == ExamPaper.id)
        .where(AttemptResult.user_id == user_id, ExamPaper.stored_state == ExamPaperState.PUBLISHED)
        .order_by(ExamPaper.start_at.desc())
        .limit(RECENT_RESULT_COUNT)
    )
    rows = (await session.execute(statement)).all()
    return PublicResults(
        test_count=rows[0].test_count if rows else 0,
        best_percentile=rows[0].best_percentile if rows else None,
        recent=list(map(PublicResult.model_validate, rows)),
    )


async def build_public_profile(session: AsyncSession, viewer: User, user: User) -> PublicProfile:
    viewer_paper_ids = select(Attempt.exam_paper_id).where(Attempt.user_id == viewer.id).correlate(None)
    counts = {
        "connection_count": select(func.count(UserConnection.id)).where(
            build_connection_filter(user.id, ConnectionFilter.ACCEPTED)
        ),
        "shared_test_count": select(func.count()).where(
            Attempt.user_id == user.id, Attempt.exam_paper_id.in_(viewer_paper_ids)
        ),
    }
    count_row = await session.execute(select(*(statement.label(name) for name, statement in counts.items())))
    connection = await find_connection(session, viewer.id, user.id)
    return PublicProfile(
        **count_row.mappings().one(),
        user=UserSummary.model_validate(user),
        target_exam=user.target_exam,
        interests=user.interests,
        language=user.language,
        credentials=user.credentials if user.is_expert else None,
        created_at=user.created_at,
        is_staff=bool(user.roles),
        connection=ConnectionResponse.model_validate(connection) if connection else None,
        results=await fetch_public_results(session, user.id) if user.are_results_public else None,
    )
