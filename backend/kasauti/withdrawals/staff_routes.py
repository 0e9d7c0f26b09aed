from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import FinanceReviewer
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.core.schemas import CountResponse
from kasauti.withdrawals import review, transitions
from kasauti.withdrawals.batch_routes import MAX_BATCH_ID
from kasauti.withdrawals.batch_routes import router as batch_router
from kasauti.withdrawals.destinations import Destination
from kasauti.withdrawals.models import OPEN_STATUSES, REFERENCE_PREFIX, Withdrawal, WithdrawalStatus
from kasauti.withdrawals.reissues import reissue_withdrawal
from kasauti.withdrawals.schemas import (
    BulkReviewOutcome,
    BulkWithdrawalRejection,
    StaffWithdrawal,
    StaffWithdrawalDetail,
    WithdrawalQueueSummary,
    WithdrawalRejection,
    WithdrawalSelection,
)

router = APIRouter(tags=["staff: withdrawals"])
router.include_router(batch_router)


@router.get("/withdrawals")
async def list_withdrawals_for_review(
    _reviewer: FinanceReviewer,
    session: DatabaseSession,
    runtime: AppRuntime,
    pagination: Pagination,
    status: WithdrawalStatus | None = None,
    batch_id: Annotated[int | None, Query(alias="batchId", ge=1, le=MAX_BATCH_ID)] = None,
    reference: Annotated[str | None, Query(pattern=r"^[Kk][Ww][0-9]{1,9}$")] = None,
) -> Page[StaffWithdrawal]:
    """Open withdrawals and a batch are listed oldest first, and any other selection newest first."""
    statement = review.select_staff_withdrawals()
    if status:
        statement = statement.where(Withdrawal.status == status)
    if batch_id:
        statement = statement.where(Withdrawal.batch_id == batch_id)
    if reference:
        statement = statement.where(Withdrawal.number == int(reference[len(REFERENCE_PREFIX) :]))
    is_queue = status in OPEN_STATUSES or batch_id is not None
    rows, next_cursor = await fetch_page(
        session, statement, pagination, [Withdrawal.number], descending=not is_queue
    )
    items = [review.build_staff_withdrawal(runtime.settings, *row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/withdrawals/summary")
async def get_withdrawal_queue_summary(
    _reviewer: FinanceReviewer, session: DatabaseSession
) -> WithdrawalQueueSummary:
    return await review.summarize_queue(session)


@router.get("/withdrawals/pending-count")
async def count_pending_withdrawals(_reviewer: FinanceReviewer, session: DatabaseSession) -> CountResponse:
    return CountResponse(count=(await review.summarize_queue(session)).pending.count)


@router.get("/withdrawals/{withdrawal_id}")
async def get_withdrawal_for_review(
    withdrawal_id: UUID, _reviewer: FinanceReviewer, session: DatabaseSession, runtime: AppRuntime
) -> StaffWithdrawalDetail:
    return await review.fetch_withdrawal_detail(session, runtime.settings, withdrawal_id)


@router.post("/withdrawals/{withdrawal_id}/approve")
async def approve_withdrawal(
    withdrawal_id: UUID, reviewer: FinanceReviewer, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> StaffWithdrawalDetail:
    withdrawal = await transitions.lock_withdrawal(session, withdrawal_id)
    await transitions.record_approval(session, withdrawal, reviewer.id, now)
    add_audit_details(session, amount_inr=withdrawal.amount_inr)
    return await review.fetch_withdrawal_detail(session, runtime.settings, withdrawal_id)


@router.post("/withdrawals/{withdrawal_id}/reject")
async def reject_withdrawal(
    withdrawal_id: UUID,
    body: WithdrawalRejection,
    _reviewer: FinanceReviewer,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> StaffWithdrawalDetail:
    withdrawal = await transitions.lock_withdrawal(session, withdrawal_id)
    await transitions.record_rejection(session, withdrawal, body, now)
    add_audit_details(session, amount_inr=withdrawal.amount_inr, reason=body.reason)
    return await review.fetch_withdrawal_detail(session, runtime.settings, withdrawal_id)


@router.post("/withdrawals/{withdrawal_id}/reissue", status_code=201)
async def reissue_returned_withdrawal(
    withdrawal_id: UUID,
    body: Destination,
    reviewer: FinanceReviewer,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> StaffWithdrawalDetail:
    withdrawal = await reissue_withdrawal(session, runtime.settings, withdrawal_id, body, reviewer.id, now)
    add_audit_details(session, amount_inr=withdrawal.amount_inr, reference=withdrawal.reference)
    return await review.fetch_withdrawal_detail(session, runtime.settings, withdrawal.id)


@router.post("/withdrawals/approve")
async def approve_withdrawals(
    body: WithdrawalSelection, reviewer: FinanceReviewer, session: DatabaseSession, now: Now
) -> BulkReviewOutcome:
    outcome = await review.review_in_bulk(
        session,
        body.ids,
        lambda withdrawal: transitions.record_approval(session, withdrawal, reviewer.id, now),
    )
    add_audit_details(session, withdrawal_ids=outcome.reviewed_ids)
    return outcome


@router.post("/withdrawals/reject")
async def reject_withdrawals(
    body: BulkWithdrawalRejection, _reviewer: FinanceReviewer, session: DatabaseSession, now: Now
) -> BulkReviewOutcome:
    outcome = await review.review_in_bulk(
        session, body.ids, lambda withdrawal: transitions.record_rejection(session, withdrawal, body, now)
    )
    add_audit_details(session, withdrawal_ids=outcome.reviewed_ids, reason=body.reason)
    return outcome
