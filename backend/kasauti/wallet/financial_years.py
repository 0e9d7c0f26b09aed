"""The Indian financial year, 1 April to 31 March in India's time zone, identified by its first year."""

from datetime import datetime
from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, and_

from kasauti.core.clock import INDIA_TIME_ZONE
from kasauti.wallet.models import WalletTransaction

FIRST_MONTH = 4

FinancialYear = Annotated[int, Query(alias="financialYear", ge=2000, le=2200)]


def get_financial_year(time: datetime) -> int:
    local_time = time.astimezone(INDIA_TIME_ZONE)
    return local_time.year - (local_time.month < FIRST_MONTH)


def get_year_start(financial_year: int) -> datetime:
    return datetime(financial_year, FIRST_MONTH, 1, tzinfo=INDIA_TIME_ZONE)


def format_financial_year(financial_year: int) -> str:
    return f"{financial_year}-{(financial_year + 1) % 100:02d}"


def is_posted_in(financial_year: int) -> ColumnElement[bool]:
    return and_(
        WalletTransaction.created_at >= get_year_start(financial_year),
        WalletTransaction.created_at < get_year_start(financial_year + 1),
    )
