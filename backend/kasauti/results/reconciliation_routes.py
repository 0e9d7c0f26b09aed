from fastapi import APIRouter

from kasauti.accounts.dependencies import FinanceReviewer
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.results.reconciliation import ReconciliationReport, reconcile_ledger

router = APIRouter()


@router.get("/reconciliation")
async def get_reconciliation_report(
    _reviewer: FinanceReviewer, session: DatabaseSession, now: Now
) -> ReconciliationReport:
    """Reads the whole ledger, so its time grows with the number of entries."""
    # Ends the transaction in which the caller was authenticated.
    await session.commit()
    return await reconcile_ledger(session, now)
