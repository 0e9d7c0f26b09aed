from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import Editor, Expert
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.exam_papers.models import ExamPaperState
from kasauti.exam_papers.service import get_paper, lock_paper, require_state
from kasauti.results import challenge_staff_routes, reconciliation_routes
from kasauti.results.item_analysis import fetch_item_analysis
from kasauti.results.lookups import fetch_question_solution, require_released_key
from kasauti.results.publish_preview import (
    build_publication_status,
    fetch_export_rows,
    fetch_publish_preview,
    require_payout,
)
from kasauti.results.publishing import publish_paper
from kasauti.results.schemas import QuestionSolution
from kasauti.results.staff_schemas import ItemAnalysis, PublicationStatus, PublishPreview, ResultsHoldRequest
from kasauti.spreadsheets.downloads import SpreadsheetFormat, build_spreadsheet_response

router = APIRouter(tags=["staff: results"])
router.include_router(challenge_staff_routes.router)
router.include_router(reconciliation_routes.router)


@router.get("/tests/{test_id}/publish-preview")
async def get_publish_preview(test_id: UUID, _: Editor, session: DatabaseSession, now: Now) -> PublishPreview:
    return await fetch_publish_preview(session, await get_paper(session, test_id), now)


@router.put("/tests/{test_id}/results-hold")
async def set_results_hold(
    test_id: UUID, body: ResultsHoldRequest, _: Editor, session: DatabaseSession, now: Now
) -> PublicationStatus:
    """A hold stops publishing at `resultsAt`. It does not stop an editor from publishing."""
    paper = await lock_paper(session, test_id)
    require_state(
        paper,
        now,
        ExamPaperState.SCHEDULED,
        ExamPaperState.LIVE,
        ExamPaperState.CLOSED,
        ExamPaperState.EVALUATED,
    )
    paper.is_results_held = body.is_held
    add_audit_details(session, is_held=body.is_held)
    return build_publication_status(paper, now)


@router.post("/tests/{test_id}/publish")
async def publish_results(
    test_id: UUID,
    _: Editor,
    session: DatabaseSession,
    now: Now,
    expected_payout_inr: Annotated[int | None, Query(alias="expectedPayoutInr", ge=0)] = None,
) -> PublicationStatus:
    """With `expectedPayoutInr`, it is refused if a correction has changed the payout since the preview."""
    paper = await lock_paper(session, test_id)
    if expected_payout_inr is not None:
        await require_payout(session, paper, expected_payout_inr)
    await publish_paper(session, paper, now)
    return build_publication_status(paper, now)


@router.get("/tests/{test_id}/item-analysis")
async def get_item_analysis(test_id: UUID, _: Expert, session: DatabaseSession) -> ItemAnalysis:
    paper = await get_paper(session, test_id)
    require_released_key(paper)
    return await fetch_item_analysis(session, paper)


@router.get("/tests/{test_id}/solutions/{question_id}")
async def get_staff_solution(
    test_id: UUID, question_id: UUID, _: Expert, session: DatabaseSession, runtime: AppRuntime
) -> QuestionSolution:
    """The question as it was frozen for this test."""
    return await fetch_question_solution(session, runtime.settings, test_id, question_id)


@router.get("/tests/{test_id}/results-export")
async def export_results(
    test_id: UUID,
    _: Editor,
    session: DatabaseSession,
    file_format: Annotated[SpreadsheetFormat, Query(alias="format")] = "csv",
) -> Response:
    paper = await get_paper(session, test_id)
    require_released_key(paper)
    prefix = "results" if paper.stored_state == ExamPaperState.PUBLISHED else "provisional-results"
    rows = await fetch_export_rows(session, paper)
    return await build_spreadsheet_response(rows, f"{prefix}-{paper.id}", file_format)
