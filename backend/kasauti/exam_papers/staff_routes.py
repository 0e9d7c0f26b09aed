"""A paper's settings and scheduling. Routes that read registrations are in that package."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import func, select

from kasauti.accounts.audit import READ_ONLY_ROUTE, add_audit_details
from kasauti.accounts.dependencies import Editor, Expert
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.schemas import CountResponse
from kasauti.exam_papers import builder_routes, import_routes
from kasauti.exam_papers.editing import create_paper, duplicate_paper, update_paper
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.exam_papers.presets import PRESETS, ExamPreset
from kasauti.exam_papers.prizes import PayoutProjection, project_payout
from kasauti.exam_papers.scheduling import require_acknowledged_reuse, schedule_paper
from kasauti.exam_papers.service import get_paper, lock_draft_paper, lock_paper
from kasauti.exam_papers.staff_schemas import (
    CreatePaperRequest,
    DuplicatePaperRequest,
    PayoutProjectionRequest,
    ScheduleRequest,
    StaffExamPaper,
    UpdatePaperRequest,
    build_staff_paper,
)

router = APIRouter(tags=["staff: exam_papers"])
router.include_router(builder_routes.router)
router.include_router(import_routes.router)


@router.get("/test-presets")
async def list_test_presets(_expert: Expert) -> list[ExamPreset]:
    return list(PRESETS.values())


@router.get("/draft-test-count")
async def count_draft_tests(_expert: Expert, session: DatabaseSession) -> CountResponse:
    statement = select(func.count()).where(ExamPaper.stored_state == ExamPaperState.DRAFT)
    return CountResponse(count=(await session.scalars(statement)).one())


@router.post("/payout-projections", openapi_extra=READ_ONLY_ROUTE)
async def project_test_payouts(body: PayoutProjectionRequest, _expert: Expert) -> list[PayoutProjection]:
    return [project_payout(body.prize_bands, body.fee_inr, count) for count in body.participant_counts]


@router.post("/tests", status_code=201)
async def create_test(
    body: CreatePaperRequest, editor: Editor, session: DatabaseSession, now: Now
) -> StaffExamPaper:
    paper = await create_paper(session, body, editor.id, now)
    add_audit_details(session, test_id=paper.id, title=paper.title)
    return build_staff_paper(paper, now)


@router.patch("/tests/{test_id}")
async def update_test(
    test_id: UUID, body: UpdatePaperRequest, _editor: Editor, session: DatabaseSession, now: Now
) -> StaffExamPaper:
    paper = await lock_paper(session, test_id)
    add_audit_details(session, **await update_paper(session, paper, body, now))
    return build_staff_paper(paper, now)


@router.post("/tests/{test_id}/duplicate", status_code=201)
async def duplicate_test(
    test_id: UUID, body: DuplicatePaperRequest, editor: Editor, session: DatabaseSession, now: Now
) -> StaffExamPaper:
    paper = await duplicate_paper(session, await get_paper(session, test_id), body, editor.id, now)
    add_audit_details(session, duplicate_id=paper.id, title=paper.title)
    return build_staff_paper(paper, now)


@router.post("/tests/{test_id}/schedule")
async def schedule_test(
    test_id: UUID, _editor: Editor, session: DatabaseSession, now: Now, body: ScheduleRequest | None = None
) -> StaffExamPaper:
    """Given `acknowledgedQuestionIds`, a test with prizes is refused if it reuses any other question."""
    paper = await lock_draft_paper(session, test_id, now)
    if body and body.acknowledged_question_ids is not None:
        await require_acknowledged_reuse(session, paper, body.acknowledged_question_ids)
        add_audit_details(session, acknowledged_reuse_count=len(body.acknowledged_question_ids))
    await schedule_paper(session, paper, now)
    add_audit_details(session, title=paper.title, start_at=paper.start_at)
    return build_staff_paper(paper, now)
