"""The editor's queue of challenges, and the two ways to resolve them: correction and rejection."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import and_, func, select

from kasauti.accounts.audit import READ_ONLY_ROUTE, add_audit_details
from kasauti.accounts.dependencies import Editor
from kasauti.accounts.models import User
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.core.schemas import CountResponse
from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion
from kasauti.exam_papers.service import lock_paper, require_state
from kasauti.results.challenges import IS_OPEN, resolve_challenges
from kasauti.results.corrections import correct_key, preview_correction
from kasauti.results.errors import ChallengeCountChangedError, NoOpenChallengeError
from kasauti.results.models import ChallengeStatus, KeyChallenge
from kasauti.results.schemas import ChallengeResponse, KeyCorrectionResponse
from kasauti.results.staff_schemas import (
    ChallengeGroup,
    ChallengeRejectionRequest,
    ChallengeRejectionResponse,
    CorrectionPreview,
    KeyChange,
    KeyCorrectionRequest,
    StaffChallenge,
)

router = APIRouter()


@router.get("/key-challenges")
async def list_challenge_groups(
    _: Editor, page_request: Pagination, session: DatabaseSession
) -> Page[ChallengeGroup]:
    """The challenged questions of the tests that await publishing, earliest `resultsAt` first."""
    sort_key = [ExamPaper.results_at, ExamPaper.id, FrozenQuestion.position]
    statement = (
        select(
            ExamPaper.id.label("test_id"),
            ExamPaper.title.label("test_title"),
            ExamPaper.results_at.label("results_at"),
            FrozenQuestion.question_id.label("question_id"),
            (FrozenQuestion.position + 1).label("number"),
            FrozenQuestion.subject.label("subject"),
            *(
                func.count().filter(KeyChallenge.status == status).label(f"{status}_count")
                for status in ChallengeStatus
            ),
        )
        .join(FrozenQuestion, FrozenQuestion.exam_paper_id == ExamPaper.id)
        .join(
            KeyChallenge,
            and_(
                KeyChallenge.exam_paper_id == ExamPaper.id,
                KeyChallenge.question_id == FrozenQuestion.question_id,
            ),
        )
        .where(ExamPaper.stored_state == ExamPaperState.EVALUATED)
        .group_by(ExamPaper.id, FrozenQuestion.exam_paper_id, FrozenQuestion.question_id)
    )
    rows, next_cursor = await fetch_page(session, statement, page_request, sort_key, descending=False)
    names = statement.selected_columns.keys()
    items = [ChallengeGroup.model_validate(dict(zip(names, row, strict=True))) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/key-challenges/count")
async def count_challenged_questions(_: Editor, session: DatabaseSession) -> CountResponse:
    """The questions with an open challenge."""
    questions = (
        select(KeyChallenge.exam_paper_id, KeyChallenge.question_id)
        .join(ExamPaper, ExamPaper.id == KeyChallenge.exam_paper_id)
        .where(IS_OPEN, ExamPaper.stored_state == ExamPaperState.EVALUATED)
        .distinct()
    )
    question_count = (await session.scalars(select(func.count()).select_from(questions.subquery()))).one()
    return CountResponse(count=question_count)


@router.get("/tests/{test_id}/challenges/{question_id}")
async def list_question_challenges(
    test_id: UUID, question_id: UUID, _: Editor, page_request: Pagination, session: DatabaseSession
) -> Page[StaffChallenge]:
    statement = (
        select(KeyChallenge, User.display_name)
        .join(User, User.id == KeyChallenge.user_id)
        .where(KeyChallenge.exam_paper_id == test_id, KeyChallenge.question_id == question_id)
    )
    sort_key = [KeyChallenge.created_at, KeyChallenge.id]
    rows, next_cursor = await fetch_page(session, statement, page_request, sort_key)
    items = [
        StaffChallenge(**dict(ChallengeResponse.model_validate(challenge)), display_name=display_name)
        for challenge, display_name in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/tests/{test_id}/challenge-rejections")
async def reject_challenges(
    test_id: UUID, body: ChallengeRejectionRequest, _: Editor, session: DatabaseSession, now: Now
) -> ChallengeRejectionResponse:
    paper = await lock_paper(session, test_id)
    require_state(paper, now, ExamPaperState.EVALUATED)
    rejected_count = await resolve_challenges(
        session, paper, body.question_id, ChallengeStatus.REJECTED, body.reason, now
    )
    if rejected_count == 0:
        raise NoOpenChallengeError(f"test id={test_id} question id={body.question_id} has no open challenge")
    if body.expected_count not in (None, rejected_count):
        raise ChallengeCountChangedError(
            f"test id={test_id} has {rejected_count} open challenges, not expectedCount={body.expected_count}"
        )
    add_audit_details(session, **dict(body), rejected_count=rejected_count)
    return ChallengeRejectionResponse(rejected_count=rejected_count)


@router.post("/tests/{test_id}/key-corrections/preview", openapi_extra=READ_ONLY_ROUTE)
async def preview_key_correction(
    test_id: UUID, body: KeyChange, _: Editor, session: DatabaseSession, now: Now
) -> CorrectionPreview:
    return await preview_correction(session, test_id, body, now)


@router.post("/tests/{test_id}/key-corrections")
async def create_key_correction(
    test_id: UUID, body: KeyCorrectionRequest, editor: Editor, session: DatabaseSession, now: Now
) -> KeyCorrectionResponse:
    correction = await correct_key(session, test_id, body, editor.id, now)
    add_audit_details(session, **body.model_dump(mode="json", exclude_defaults=True))
    return KeyCorrectionResponse.model_validate(correction)
