from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import Editor
from kasauti.accounts.models import User
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.core.schemas import CountResponse
from kasauti.moderation.cases import SELECT_CASES, build_case_detail, change_case_status, get_case
from kasauti.moderation.errors import StaffSuspensionError
from kasauti.moderation.hiding import set_target_hidden_at
from kasauti.moderation.models import CaseStatus, ModerationCase, TargetType, UserSuspension
from kasauti.moderation.schemas import (
    CaseDetail,
    CaseSummary,
    ProfileChangedEvent,
    SuspensionRequest,
    SuspensionResponse,
)
from kasauti.notifications.events import publish_event
from kasauti.uploads.service import build_image_response

router = APIRouter(tags=["staff: moderation"])


@router.get("/moderation-cases")
async def list_moderation_cases(
    _editor: Editor,
    session: DatabaseSession,
    page: Pagination,
    status: CaseStatus = CaseStatus.OPEN,
    target_type: Annotated[TargetType | None, Query(alias="targetType")] = None,
) -> Page[CaseSummary]:
    """Open cases oldest first, and decided cases newest first."""
    statement = SELECT_CASES.filter_by(status=status)
    if target_type:
        statement = statement.filter_by(target_type=target_type)
    sort_key = (ModerationCase.status_changed_at, ModerationCase.id)
    is_decided = status != CaseStatus.OPEN
    cases, next_cursor = await fetch_page(session, statement, page, sort_key, descending=is_decided)
    return Page(items=list(map(CaseSummary.model_validate, cases)), next_cursor=next_cursor)


@router.get("/moderation-cases/count")
async def count_open_moderation_cases(_editor: Editor, session: DatabaseSession) -> CountResponse:
    statement = select(func.count()).where(ModerationCase.status == CaseStatus.OPEN)
    return CountResponse(count=(await session.scalars(statement)).one())


@router.get("/moderation-cases/{case_id}")
async def get_moderation_case(case_id: UUID, _editor: Editor, session: DatabaseSession) -> CaseDetail:
    return await build_case_detail(session, await get_case(session, case_id))


@router.get("/moderation-cases/{case_id}/image", response_class=Response)
async def get_reported_image(
    case_id: UUID, _editor: Editor, session: DatabaseSession, runtime: AppRuntime
) -> Response:
    case = await get_case(session, case_id)
    if case.image_id is None:
        raise NotFoundError("image of moderation case", case_id)
    return await build_image_response(runtime.settings, case.image_id)


@router.post("/moderation-cases/{case_id}/hide", status_code=204)
async def hide_reported_content(case_id: UUID, _editor: Editor, session: DatabaseSession, now: Now) -> None:
    allowed_statuses = {CaseStatus.OPEN, CaseStatus.DISMISSED}
    case = await change_case_status(session, case_id, allowed_statuses, CaseStatus.HIDDEN, now)
    await set_target_hidden_at(session, case, now)


@router.post("/moderation-cases/{case_id}/restore", status_code=204)
async def restore_hidden_content(case_id: UUID, _editor: Editor, session: DatabaseSession, now: Now) -> None:
    case = await change_case_status(session, case_id, {CaseStatus.HIDDEN}, CaseStatus.DISMISSED, now)
    await set_target_hidden_at(session, case, None)


@router.post("/moderation-cases/{case_id}/dismiss", status_code=204)
async def dismiss_abuse_reports(case_id: UUID, _editor: Editor, session: DatabaseSession, now: Now) -> None:
    await change_case_status(session, case_id, {CaseStatus.OPEN}, CaseStatus.DISMISSED, now)


@router.get("/suspensions")
async def list_suspensions(
    _editor: Editor, session: DatabaseSession, page: Pagination
) -> Page[SuspensionResponse]:
    statement = select(UserSuspension).options(
        joinedload(UserSuspension.user), joinedload(UserSuspension.editor)
    )
    sort_key = (UserSuspension.created_at, UserSuspension.user_id)
    suspensions, next_cursor = await fetch_page(session, statement, page, sort_key)
    return Page(items=list(map(SuspensionResponse.model_validate, suspensions)), next_cursor=next_cursor)


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError("user", user_id)
    return user


@router.put("/suspensions/{user_id}", status_code=204)
async def suspend_user(
    user_id: UUID, body: SuspensionRequest, editor: Editor, session: DatabaseSession, now: Now
) -> None:
    user = await lock_user(session, user_id)
    if user.roles:
        raise StaffSuspensionError(f"user id={user_id} has roles={user.roles}")
    user.suspended_at = user.suspended_at or now
    await session.merge(
        UserSuspension(user_id=user_id, editor_id=editor.id, reason=body.reason, created_at=user.suspended_at)
    )
    add_audit_details(session, reason=body.reason)
    await publish_event(session, [user_id], ProfileChangedEvent())


@router.delete("/suspensions/{user_id}", status_code=204)
async def lift_suspension(user_id: UUID, _editor: Editor, session: DatabaseSession) -> None:
    user = await lock_user(session, user_id)
    user.suspended_at = None
    await session.execute(delete(UserSuspension).filter_by(user_id=user_id))
    await publish_event(session, [user_id], ProfileChangedEvent())
