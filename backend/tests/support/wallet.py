from types import SimpleNamespace
from uuid import uuid4

from sqlalchemy import select

from kasauti.wallet.ledger import get_balance, post_transaction
from kasauti.wallet.models import TransactionType, WalletTransaction


def build_titled_paper(title="Sample Test"):
    return SimpleNamespace(id=uuid4(), title=title, title_hi=None)


async def post_entry(backend, student, type, amount_inr, reference_id=None, exam_paper=None):
    async with backend.begin_transaction() as session:
        return await post_transaction(
            session,
            student.id,
            type,
            amount_inr,
            reference_id or uuid4(),
            backend.clock.now(),
            exam_paper=exam_paper or build_titled_paper(),
        )


async def fund_wallet(backend, student, amount_inr):
    """Credit a prize that belongs to no stored attempt."""
    await post_entry(backend, student, TransactionType.PRIZE, amount_inr)


async def list_ledger_entries(backend, student):
    """Return (type, amount_inr) pairs, oldest first."""
    statement = select(WalletTransaction).filter_by(user_id=student.id).order_by(WalletTransaction.id)
    return [(entry.type.value, entry.amount_inr) for entry in await backend.fetch_all(statement)]


async def read_balance(backend, student):
    """Return the balance after checking that it equals the sum of the entries."""
    async with backend.begin_transaction() as session:
        balance_inr = await get_balance(session, student.id)
    assert balance_inr == sum(amount_inr for _, amount_inr in await list_ledger_entries(backend, student))
    return balance_inr
