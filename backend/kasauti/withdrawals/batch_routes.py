from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from kasauti.accounts.audit import READ_ONLY_ROUTE, add_audit_details
from kasauti.accounts.dependencies import FinanceReviewer
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.errors import RequestTooLargeError
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.spreadsheets.downloads import SpreadsheetFormat, build_spreadsheet_response
from kasauti.withdrawals import batches
from kasauti.withdrawals.models import PayoutBatch, Withdrawal
from kasauti.withdrawals.result_files import parse_result_file
from kasauti.withdrawals.result_imports import ImportPlan, apply_import, plan_import
from kasauti.withdrawals.review import fetch_withdrawal_detail
from kasauti.withdrawals.schemas import (
    PayoutBatchRequest,
    PayoutBatchResponse,
    PayoutImportOutcome,
    PayoutResult,
    StaffWithdrawalDetail,
)
from kasauti.withdrawals.transitions import lock_withdrawal, record_payout_result

MAX_BATCH_ID = 2**31 - 1
MAX_RESULT_FILE_SIZE = 2 * 1024 * 1024

router = APIRouter(prefix="/payout-batches")


async def get_requested_batch(
    batch_id: Annotated[int, Path(ge=1, le=MAX_BATCH_ID)],
    _reviewer: FinanceReviewer,
    session: DatabaseSession,
) -> PayoutBatch:
    return await batches.get_batch(session, batch_id)


RequestedBatch = Annotated[PayoutBatch, Depends(get_requested_batch)]


async def plan_uploaded_results(
    file: UploadFile, batch: RequestedBatch, reviewer: FinanceReviewer, session: DatabaseSession
) -> ImportPlan:
    content = await file.read(MAX_RESULT_FILE_SIZE + 1)
    if len(content) > MAX_RESULT_FILE_SIZE:
        raise RequestTooLargeError(f"file exceeds max_size={MAX_RESULT_FILE_SIZE} bytes")
    result_file = await run_in_threadpool(parse_result_file, content)
    return await plan_import(session, batch.id, result_file, reviewer.id)


UploadedResults = Annotated[ImportPlan, Depends(plan_uploaded_results)]


@router.post("", status_code=201)
async def create_payout_batch(
    body: PayoutBatchRequest, reviewer: FinanceReviewer, session: DatabaseSession, now: Now
) -> PayoutBatchResponse:
    batch = await batches.assemble_batch(session, reviewer.id, body.dest_type, now)
    summary = await batches.fetch_batch_summary(session, batch)
    add_audit_details(session, batch_id=batch.id, amount_inr=summary.total.amount_inr)
    return summary


@router.get("")
async def list_payout_batches(
    _reviewer: FinanceReviewer, session: DatabaseSession, pagination: Pagination
) -> Page[PayoutBatchResponse]:
    rows, next_cursor = await fetch_page(
        session, batches.select_batch_summaries(), pagination, [PayoutBatch.id]
    )
    return Page[PayoutBatchResponse](items=rows, next_cursor=next_cursor)


@router.get("/{batch_id}")
async def get_payout_batch(batch: RequestedBatch, session: DatabaseSession) -> PayoutBatchResponse:
    return await batches.fetch_batch_summary(session, batch)


@router.post("/{batch_id}/export")
async def export_payout_batch(
    batch: RequestedBatch,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
    format: SpreadsheetFormat = "xlsx",
) -> Response:
    """It is a POST so that the audit log records who took the account numbers."""
    rows = await batches.build_export_rows(session, runtime.settings, batch.id)
    batch.last_exported_at = now
    return await build_spreadsheet_response(rows, f"payout-batch-{batch.id}", format)


@router.post("/{batch_id}/results/preview", openapi_extra=READ_ONLY_ROUTE)
async def preview_payout_results(plan: UploadedResults) -> PayoutImportOutcome:
    return plan.outcome


@router.post("/{batch_id}/results")
async def import_payout_results(
    plan: UploadedResults, reviewer: FinanceReviewer, session: DatabaseSession, now: Now
) -> PayoutImportOutcome:
    await apply_import(session, plan, reviewer.id, now)
    add_audit_details(
        session, paid_inr=plan.outcome.paid.amount_inr, returned_inr=plan.outcome.returned.amount_inr
    )
    return plan.outcome


@router.post("/{batch_id}/withdrawals/{withdrawal_id}/result")
async def enter_payout_result(
    withdrawal_id: UUID,
    body: PayoutResult,
    batch: RequestedBatch,
    reviewer: FinanceReviewer,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> StaffWithdrawalDetail:
    withdrawal = await lock_withdrawal(session, withdrawal_id, Withdrawal.batch_id == batch.id)
    await record_payout_result(session, withdrawal, body, reviewer.id, now)
    add_audit_details(session, amount_inr=withdrawal.amount_inr, **body.model_dump(exclude_none=True))
    return await fetch_withdrawal_detail(session, runtime.settings, withdrawal_id)
