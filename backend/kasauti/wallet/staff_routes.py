"""Prize history, and winnings per student and financial year for tax filing."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Bundle

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import FinanceReviewer
from kasauti.accounts.models import User
from kasauti.core.dependencies import DatabaseSession
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.spreadsheets.downloads import SpreadsheetFormat, build_spreadsheet_response
from kasauti.wallet.financial_years import FinancialYear, format_financial_year
from kasauti.wallet.history import ENTRY_ORDER, IS_PRIZE
from kasauti.wallet.models import WalletTransaction, YearlyWinnings
from kasauti.wallet.schemas import StudentWinnings, WalletTransactionResponse

WINNINGS_COLUMN_TITLES = [
    "Student ID",
    "Name",
    "E-mail",
    "Phone",
    "Prizes",
    "Winnings (INR)",
    "Largest prize (INR)",
]

router = APIRouter(tags=["staff: wallet"])


async def select_winnings(
    financial_year: FinancialYear,
    search: Annotated[str, Query(max_length=254)] = "",
    min_prizes_inr: Annotated[int, Query(alias="minPrizesInr", ge=0, le=10**9)] = 0,
) -> Select[Any]:
    """Select a bundle of `StudentWinnings` fields. `search` is part of a name, or a whole address."""
    winnings = Bundle[Any](
        "winnings",
        YearlyWinnings.user_id,
        User.display_name,
        User.email,
        User.phone,
        YearlyWinnings.prize_count,
        YearlyWinnings.prizes_inr,
        YearlyWinnings.largest_prize_inr,
    )
    statement = (
        select(winnings)
        .join_from(YearlyWinnings, User, User.id == YearlyWinnings.user_id)
        .where(YearlyWinnings.financial_year == financial_year, YearlyWinnings.prizes_inr >= min_prizes_inr)
    )
    if text := search.strip():
        statement = statement.where(
            or_(
                User.display_name.icontains(text, autoescape=True),
                User.email == text.lower(),
                User.phone.in_([text, f"+91{text}"]),
            )
        )
    return statement


WinningsQuery = Annotated[Select[Any], Depends(select_winnings)]


@router.get("/students/{user_id}/prizes")
async def list_student_prizes(
    user_id: UUID, _reviewer: FinanceReviewer, session: DatabaseSession, pagination: Pagination
) -> Page[WalletTransactionResponse]:
    statement = select(WalletTransaction).where(WalletTransaction.user_id == user_id, IS_PRIZE)
    entries, next_cursor = await fetch_page(session, statement, pagination, ENTRY_ORDER)
    return Page[WalletTransactionResponse](items=entries, next_cursor=next_cursor)


@router.get("/winnings")
async def list_winnings(
    _reviewer: FinanceReviewer, statement: WinningsQuery, session: DatabaseSession, pagination: Pagination
) -> Page[StudentWinnings]:
    """Largest winnings first."""
    sort_key = (YearlyWinnings.prizes_inr, YearlyWinnings.user_id)
    rows, next_cursor = await fetch_page(session, statement, pagination, sort_key)
    return Page[StudentWinnings](items=rows, next_cursor=next_cursor)


@router.post("/winnings/export")
async def export_winnings(
    _reviewer: FinanceReviewer,
    financial_year: FinancialYear,
    statement: WinningsQuery,
    session: DatabaseSession,
    format: SpreadsheetFormat = "xlsx",
) -> Response:
    """Largest winnings first. It is a POST so that the audit log records who took the contact details."""
    winners = (await session.scalars(statement.order_by(YearlyWinnings.prizes_inr.desc()))).all()
    add_audit_details(session, financial_year=financial_year, student_count=len(winners))
    totals = [sum(winner.prize_count for winner in winners), sum(winner.prizes_inr for winner in winners)]
    rows: list[list[Any]] = [
        WINNINGS_COLUMN_TITLES,
        *([str(winner.user_id), *winner[1:]] for winner in winners),
        ["Total", None, None, None, *totals],
    ]
    return await build_spreadsheet_response(rows, f"winnings-{format_financial_year(financial_year)}", format)
