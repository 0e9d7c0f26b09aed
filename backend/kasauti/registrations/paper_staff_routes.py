"""Staff routes of a paper that read its registrations: the list, the detail and rescheduling."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import ColumnElement, Text, and_, func, literal, select

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import Editor, Expert
from kasauti.accounts.models import TargetExam
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.exam_papers.editing import reschedule_paper
from kasauti.exam_papers.models import ExamPaper, ExamPaperState, PaperQuestion
from kasauti.exam_papers.service import lock_paper
from kasauti.exam_papers.staff_schemas import RescheduleRequest, StaffExamPaper, build_staff_paper
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import notify_users
from kasauti.questions.models import Question, ReviewStatus
from kasauti.registrations.models import Registration, RegistrationCounter, RegistrationStatus

router = APIRouter(prefix="/tests")


class StaffExamPaperWithCounts(StaffExamPaper):
    approved_count: int
    registered_count: int


QUESTION_COUNT = (
    select(func.count()).select_from(PaperQuestion).where(PaperQuestion.exam_paper_id == ExamPaper.id)
)
PAPERS_WITH_COUNTS = select(
    ExamPaper,
    QUESTION_COUNT.scalar_subquery(),
    QUESTION_COUNT.join(Question).where(Question.status == ReviewStatus.APPROVED).scalar_subquery(),
    func.coalesce(RegistrationCounter.registered_count, 0),
).outerjoin_from(ExamPaper, RegistrationCounter)


def build_paper_with_counts(
    now: datetime, paper: ExamPaper, question_count: int, approved_count: int, registered_count: int
) -> StaffExamPaperWithCounts:
    return StaffExamPaperWithCounts(
        **dict(build_staff_paper(paper, now)) | {"question_count": question_count},
        # Frozen copies stay approved when their originals are edited in the bank.
        approved_count=paper.question_count or approved_count,
        registered_count=registered_count,
    )


def build_state_condition(state: ExamPaperState, now: datetime) -> ColumnElement[bool]:
    time_condition = {
        ExamPaperState.SCHEDULED: ExamPaper.start_at > now,
        ExamPaperState.LIVE: and_(ExamPaper.start_at <= now, ExamPaper.end_at > now),
        ExamPaperState.CLOSED: ExamPaper.end_at <= now,
    }.get(state)
    if time_condition is None:
        return ExamPaper.stored_state == state
    return and_(ExamPaper.stored_state == ExamPaperState.SCHEDULED, time_condition)


@router.get("")
async def list_staff_tests(
    _expert: Expert,
    session: DatabaseSession,
    page_request: Pagination,
    now: Now,
    exam: TargetExam | None = None,
    state: ExamPaperState | None = None,
    search: Annotated[str, Query(max_length=120)] = "",
) -> Page[StaffExamPaperWithCounts]:
    """Latest start first."""
    statement = PAPERS_WITH_COUNTS
    if exam:
        statement = statement.where(ExamPaper.exam == exam)
    if state:
        statement = statement.where(build_state_condition(state, now))
    if search.strip():
        statement = statement.where(ExamPaper.title.icontains(search.strip(), autoescape=True))
    rows, next_cursor = await fetch_page(session, statement, page_request, [ExamPaper.start_at, ExamPaper.id])
    return Page(items=[build_paper_with_counts(now, *row) for row in rows], next_cursor=next_cursor)


@router.get("/{test_id}")
async def get_staff_test(
    test_id: UUID, _expert: Expert, session: DatabaseSession, now: Now
) -> StaffExamPaperWithCounts:
    row = (await session.execute(PAPERS_WITH_COUNTS.where(ExamPaper.id == test_id))).one_or_none()
    if row is None:
        raise NotFoundError("test", test_id)
    return build_paper_with_counts(now, *row)


@router.post("/{test_id}/reschedule")
async def reschedule_test(
    test_id: UUID, body: RescheduleRequest, _editor: Editor, session: DatabaseSession, now: Now
) -> StaffExamPaper:
    paper = await lock_paper(session, test_id)
    previous_start_at = paper.start_at
    reschedule_paper(paper, body, now)
    add_audit_details(session, previous_start_at=previous_start_at, start_at=paper.start_at)
    if paper.start_at != previous_start_at:
        recipients = select(
            Registration.user_id,
            Registration.exam_paper_id.label("test_id"),
            literal(paper.title).label("test_title"),
            literal(paper.title_hi, Text).label("test_title_hi"),
            literal(paper.start_at).label("start_at"),
        ).where(
            Registration.exam_paper_id == paper.id,
            Registration.status.in_([RegistrationStatus.REGISTERED, RegistrationStatus.PENDING_PAYMENT]),
        )
        await notify_users(session, recipients, NotificationKind.TEST_RESCHEDULED, now)
    return build_staff_paper(paper, now)
