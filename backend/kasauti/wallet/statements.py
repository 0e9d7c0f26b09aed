"""A student's statement for one financial year."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import Language, User
from kasauti.core.clock import INDIA_TIME_ZONE
from kasauti.spreadsheets.downloads import CellValue
from kasauti.wallet.financial_years import (
    format_financial_year,
    get_financial_year,
    get_year_start,
    is_posted_in,
)
from kasauti.wallet.history import (
    CATEGORY_CONDITIONS,
    ENTRY_ORDER,
    TransactionCategory,
    sum_amounts,
    sum_user_entries,
)
from kasauti.wallet.models import TransactionType, WalletTransaction
from kasauti.wallet.schemas import StatementSummary

COLUMN_TITLES = {
    Language.ENGLISH: ["Date (IST)", "Transaction", "Type", "Details", "Amount (INR)", "Balance (INR)"],
    Language.HINDI: ["तारीख (IST)", "लेन-देन", "प्रकार", "विवरण", "राशि (₹)", "बैलेंस (₹)"],
}
LABELS = {
    Language.ENGLISH: {
        "title": "Kasauti wallet statement",
        "opening": "Opening balance",
        "closing": "Closing balance",
        "prize": "Prize",
        "fee": "Test fee",
        "withdrawal": "Withdrawal",
        "fee_reversal": "Fee refunded",
        "withdrawal_reversal": "Withdrawal reversed",
    },
    Language.HINDI: {
        "title": "कसौटी वॉलेट स्टेटमेंट",
        "opening": "शुरुआती बैलेंस",
        "closing": "अंतिम बैलेंस",
        "prize": "इनाम",
        "fee": "टेस्ट शुल्क",
        "withdrawal": "निकासी",
        "fee_reversal": "शुल्क वापस मिला",
        "withdrawal_reversal": "निकासी की राशि लौटी",
    },
}


async def summarize_statements(session: AsyncSession, user_id: UUID, now: datetime) -> list[StatementSummary]:
    """Return every financial year from the user's first entry to `now`, newest first."""
    is_own_entry = WalletTransaction.user_id == user_id
    first_time = await session.scalar(select(func.min(WalletTransaction.created_at)).where(is_own_entry))
    totals = select(
        sum_amounts(CATEGORY_CONDITIONS[TransactionCategory.PRIZES]),
        sum_amounts(CATEGORY_CONDITIONS[TransactionCategory.FEES]),
        sum_amounts(CATEGORY_CONDITIONS[TransactionCategory.WITHDRAWALS]),
    ).where(is_own_entry)

    summaries = []
    balance_inr = 0
    for year in range(get_financial_year(first_time or now), get_financial_year(now) + 1):
        prizes_inr, fees_inr, withdrawals_inr = (
            await session.execute(totals.where(is_posted_in(year)))
        ).one()
        summary = StatementSummary(
            financial_year=year,
            opening_balance_inr=balance_inr,
            prizes_inr=prizes_inr,
            fees_inr=fees_inr,
            withdrawals_inr=withdrawals_inr,
            closing_balance_inr=balance_inr + prizes_inr + fees_inr + withdrawals_inr,
        )
        summaries.append(summary)
        balance_inr = summary.closing_balance_inr
    return summaries[::-1]


def get_label_key(entry: WalletTransaction) -> str:
    if entry.type != TransactionType.REVERSAL:
        return entry.type
    return "withdrawal_reversal" if entry.withdrawal_id else "fee_reversal"


async def build_statement_rows(
    session: AsyncSession, user: User, financial_year: int, language: Language
) -> list[list[CellValue]]:
    labels = LABELS[language]
    is_earlier = WalletTransaction.created_at < get_year_start(financial_year)
    balance_inr = await sum_user_entries(session, user.id, is_earlier)
    entries = await session.scalars(
        select(WalletTransaction)
        .where(WalletTransaction.user_id == user.id, is_posted_in(financial_year))
        .order_by(*ENTRY_ORDER)
    )

    rows: list[list[CellValue]] = [
        [f"{labels['title']} {format_financial_year(financial_year)}", user.display_name],
        [*COLUMN_TITLES[language]],
        [None, None, labels["opening"], None, None, balance_inr],
    ]
    for entry in entries:
        balance_inr += entry.amount_inr
        time = f"{entry.created_at.astimezone(INDIA_TIME_ZONE):%Y-%m-%d %H:%M}"
        details = (language == Language.HINDI and entry.description_hi) or entry.description
        rows.append([time, entry.id, labels[get_label_key(entry)], details, entry.amount_inr, balance_inr])
    rows.append([None, None, labels["closing"], None, None, balance_inr])
    return rows
