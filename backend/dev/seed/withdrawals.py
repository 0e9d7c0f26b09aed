"""Sample withdrawals in every status. The account numbers are made up."""

import itertools
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedAccounts
from kasauti.accounts.models import User
from kasauti.core.settings import Settings
from kasauti.wallet.history import IS_PRIZE
from kasauti.wallet.ledger import get_balance
from kasauti.wallet.models import Wallet, WalletTransaction
from kasauti.withdrawals import transitions
from kasauti.withdrawals.batches import assemble_batch
from kasauti.withdrawals.models import Withdrawal, WithdrawalStatus
from kasauti.withdrawals.schemas import PayoutResult, WithdrawalRejection, WithdrawalRequest
from kasauti.withdrawals.service import MIN_WITHDRAWAL_INR, request_withdrawal

SAMPLE_IFSCS = ["HDFC0000000", "SBIN0000000", "ICIC0000000", "PUNB0000000", "KKBK0000000"]
SIMULATED_WITHDRAWAL_COUNT = 20
MOBILE_WALLET_INTERVAL = 4
# What the demo student keeps, so that a withdrawal and a fee can be tried at once.
DEMO_MIN_REMAINING_INR = 300
# The last two simulated students name one account, which the review queue flags.
SHARED_ACCOUNT_NUMBER = "000000917265"


def build_sample_request(user: User, index: int, amount_inr: int) -> WithdrawalRequest:
    is_shared = index >= SIMULATED_WITHDRAWAL_COUNT - 1
    if index % MOBILE_WALLET_INTERVAL == 2 and not is_shared:
        fields = {
            "destType": "mobile_wallet",
            "walletProvider": "paytm",
            "walletNumber": f"90000000{index:02d}",
        }
    else:
        fields = {
            "destType": "bank",
            "accountNumber": SHARED_ACCOUNT_NUMBER if is_shared else f"{1207 + 379 * index:012d}",
            "ifsc": SAMPLE_IFSCS[0 if is_shared else index % len(SAMPLE_IFSCS)],
            "holderName": str(user.display_name),
        }
    return WithdrawalRequest.model_validate({"amountInr": amount_inr, **fields})


async def seed_withdrawals(
    session: AsyncSession, settings: Settings, accounts: SeedAccounts, now: datetime
) -> None:
    # Every event follows the last prize, so that no statement shows a negative running balance.
    last_prize_time = (
        await session.scalar(select(func.max(WalletTransaction.created_at)).where(IS_PRIZE)) or now
    )
    start_time = max(min(last_prize_time, now), now - timedelta(days=4))
    times = (start_time + (now - start_time) * step / 100 for step in itertools.count(1))

    reviewer_id = accounts.finance_reviewer.id
    winners = await session.scalars(
        select(User)
        .join(Wallet)
        .where(Wallet.balance_inr >= MIN_WITHDRAWAL_INR, User.id != accounts.demo_student.id)
        .order_by(User.email)
        .limit(SIMULATED_WITHDRAWAL_COUNT)
    )

    async def request(user: User, index: int, amount_inr: int) -> Withdrawal:
        time = next(times)
        body = build_sample_request(user, index, amount_inr)
        return await request_withdrawal(session, settings, user.id, body, time, signed_in_at=time)

    async def approve(withdrawals: list[Withdrawal]) -> None:
        for withdrawal in withdrawals:
            await transitions.record_approval(session, withdrawal, reviewer_id, next(times))

    demo_withdrawals = []
    if await get_balance(session, accounts.demo_student.id) >= DEMO_MIN_REMAINING_INR + MIN_WITHDRAWAL_INR:
        demo_withdrawals.append(await request(accounts.demo_student, 0, MIN_WITHDRAWAL_INR))
    withdrawals = [
        await request(user, index, await get_balance(session, user.id))
        for index, user in enumerate(winners.all(), start=1)
    ]
    if len(withdrawals) < SIMULATED_WITHDRAWAL_COUNT:
        return
    rejected, returned = withdrawals[:2]
    paid, awaiting_bank, unbatched = demo_withdrawals + withdrawals[2:6], withdrawals[6:9], withdrawals[9:11]

    rejection = WithdrawalRejection(reason="The account holder's name does not match yours.")
    await transitions.record_rejection(session, rejected, rejection, next(times))
    for batch in ([returned, *paid], awaiting_bank):
        await approve(batch)
        await assemble_batch(session, reviewer_id, None, next(times))
    await approve(unbatched)

    for withdrawal in paid:
        result = PayoutResult(status=WithdrawalStatus.PAID, bank_reference=f"SAMPLE{withdrawal.number:010d}")
        await transitions.record_payout_result(session, withdrawal, result, reviewer_id, next(times))
    result = PayoutResult(status=WithdrawalStatus.RETURNED, reason="The account is closed.")
    await transitions.record_payout_result(session, returned, result, reviewer_id, next(times))
