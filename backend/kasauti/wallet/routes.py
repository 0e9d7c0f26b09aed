"""A student's transactions and statements. `GET /wallet` includes withdrawals, and is in that package."""

from typing import Annotated

from fastapi import APIRouter, Path, Response
from sqlalchemy import literal, select, tuple_

from kasauti.accounts.dependencies import CurrentUser
from kasauti.accounts.models import Language
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.spreadsheets.downloads import SpreadsheetFormat, build_spreadsheet_response
from kasauti.wallet.financial_years import FinancialYear, format_financial_year
from kasauti.wallet.history import CATEGORY_CONDITIONS, ENTRY_ORDER, TransactionCategory, sum_user_entries
from kasauti.wallet.models import WalletTransaction
from kasauti.wallet.schemas import StatementSummary, WalletTransactionDetail, WalletTransactionResponse
from kasauti.wallet.statements import build_statement_rows, summarize_statements

MAX_TRANSACTION_ID = 2**53

router = APIRouter(prefix="/wallet", tags=["wallet"])


@router.get("/transactions")
async def list_wallet_transactions(
    user: CurrentUser,
    session: DatabaseSession,
    pagination: Pagination,
    category: TransactionCategory | None = None,
) -> Page[WalletTransactionResponse]:
    statement = select(WalletTransaction).filter_by(user_id=user.id)
    if category:
        statement = statement.where(CATEGORY_CONDITIONS[category])
    entries, next_cursor = await fetch_page(session, statement, pagination, ENTRY_ORDER)
    return Page[WalletTransactionResponse](items=entries, next_cursor=next_cursor)


@router.get("/transactions/{transaction_id}")
async def get_wallet_transaction(
    transaction_id: Annotated[int, Path(ge=1, le=MAX_TRANSACTION_ID)],
    user: CurrentUser,
    session: DatabaseSession,
) -> WalletTransactionDetail:
    entry = await session.scalar(select(WalletTransaction).filter_by(id=transaction_id, user_id=user.id))
    if entry is None:
        raise NotFoundError("wallet transaction", transaction_id)
    is_up_to_entry = tuple_(*ENTRY_ORDER) <= tuple_(literal(entry.created_at), literal(entry.id))
    return WalletTransactionDetail(
        **WalletTransactionResponse.model_validate(entry).model_dump(),
        balance_after_inr=await sum_user_entries(session, user.id, is_up_to_entry),
    )


@router.get("/statements")
async def list_wallet_statements(
    user: CurrentUser, session: DatabaseSession, now: Now
) -> Page[StatementSummary]:
    return Page(items=await summarize_statements(session, user.id, now), next_cursor=None)


@router.get("/statement")
async def download_wallet_statement(
    financial_year: FinancialYear,
    user: CurrentUser,
    session: DatabaseSession,
    format: SpreadsheetFormat = "csv",
    language: Language | None = None,
) -> Response:
    rows = await build_statement_rows(session, user, financial_year, language or user.language)
    file_stem = f"kasauti-statement-{format_financial_year(financial_year)}"
    return await build_spreadsheet_response(rows, file_stem, format)
