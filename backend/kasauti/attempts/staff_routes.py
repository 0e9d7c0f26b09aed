from uuid import UUID

from fastapi import APIRouter

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import Editor
from kasauti.attempts.monitor import add_announcement, build_live_monitor, fetch_flagged_attempts
from kasauti.attempts.schemas import (
    AnnouncementRequest,
    AnnouncementResponse,
    FlaggedAttempt,
    LiveMonitorResponse,
)
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination
from kasauti.exam_papers.service import get_paper

router = APIRouter(tags=["live monitor"])


@router.get("/tests/{test_id}/monitor")
async def get_live_monitor(
    test_id: UUID, _editor: Editor, session: DatabaseSession, now: Now
) -> LiveMonitorResponse:
    return await build_live_monitor(session, await get_paper(session, test_id), now)


@router.get("/tests/{test_id}/flagged-attempts")
async def list_flagged_attempts(
    test_id: UUID, _editor: Editor, session: DatabaseSession, page_request: Pagination
) -> Page[FlaggedAttempt]:
    paper = await get_paper(session, test_id)
    return await fetch_flagged_attempts(session, paper.id, page_request)


@router.post("/tests/{test_id}/announcements", status_code=201)
async def create_announcement(
    test_id: UUID, body: AnnouncementRequest, editor: Editor, session: DatabaseSession, now: Now
) -> AnnouncementResponse:
    announcement = await add_announcement(session, test_id, editor.id, body, now)
    add_audit_details(session, text=body.text)
    return AnnouncementResponse.model_validate(announcement)
