import pytest
from sqlalchemy import select, update

from kasauti.accounts.models import User
from kasauti.payments.models import Payment, RefundReason
from kasauti.payments.refunds import queue_refund
from kasauti.registrations.models import Registration
from kasauti.results.models import AttemptResult
from kasauti.wallet.models import Wallet, YearlyWinnings
from kasauti.withdrawals.models import Withdrawal
from tests.support.backend import read_json
from tests.support.exam_papers import create_scheduled_paper
from tests.support.registrations import cancel_paper, pay_by_card, post_registration
from tests.support.withdrawals import pay_withdrawal, post_withdrawal, publish_prize


@pytest.fixture
async def reviewer(backend, student):
    """Returns a finance reviewer after `student` has moved money in every way."""
    reviewer = await backend.create_staff("finance")
    await publish_prize(backend, student, 1000)
    paid = read_json(await post_withdrawal(student, 300))
    await pay_withdrawal(reviewer, paid)
    read_json(await post_withdrawal(student, 100))

    kept_paper, cancelled_paper = [await create_scheduled_paper(backend, fee_inr=fee) for fee in (49, 20)]
    for paper in (kept_paper, cancelled_paper):
        read_json(await post_registration(student, paper, "wallet"))
        await pay_by_card(backend, await backend.create_student(), paper)
    read_json(await cancel_paper(backend, cancelled_paper))
    return reviewer


async def test_consistent_records_balance(reviewer):
    report = read_json(await reviewer.get("/staff/reconciliation"))

    assert report["isBalanced"]
    assert report["totals"] == {
        "cardFeesInr": 69,
        "walletFeesInr": 69,
        "refundedInr": 20,
        "refundsOwedInr": 20,
        "prizesInr": 1000,
        "paidOutInr": 300,
        "onHoldInr": 100,
        "walletBalancesInr": 551,
    }


@pytest.mark.parametrize(
    ("corruption", "expected_checks"),
    [
        (update(Wallet).values(balance_inr=552), {"balances"}),
        (update(AttemptResult).values(prize_inr=1000), {"prizes"}),
        (update(YearlyWinnings).values(prizes_inr=1), {"winnings"}),
        (update(Withdrawal).filter_by(status="paid").values(amount_inr=301), {"withdrawals"}),
        (update(Withdrawal).filter_by(status="pending").values(status="cancelled"), {"reversals"}),
        (update(Registration).values(status="expired"), {"payments"}),
        (update(Payment).filter_by(method="card", amount_inr=49).values(method="wallet"), {"wallet_fees"}),
        (update(User).filter_by(roles=[]).values(deleted_at=User.created_at), {"deleted_accounts"}),
    ],
)
async def test_each_corruption_is_flagged(backend, reviewer, corruption, expected_checks):
    async with backend.begin_transaction() as session:
        await session.execute(corruption)

    report = read_json(await reviewer.get("/staff/reconciliation"))

    assert not report["isBalanced"]
    assert {check["name"] for check in report["checks"] if check["mismatches"]} == expected_checks


async def test_errors_that_cancel_out_in_the_total_are_flagged(backend, reviewer):
    async with backend.begin_transaction() as session:
        await session.execute(update(Withdrawal).values(amount_inr=200))

    checks = read_json(await reviewer.get("/staff/reconciliation"))["checks"]

    [check] = [check for check in checks if check["mismatchCount"]]
    assert (check["expectedInr"], check["actualInr"], check["mismatchCount"]) == (400, 400, 2)


async def test_payment_that_is_both_refunded_and_registered_is_flagged(backend, reviewer):
    [payment] = await backend.fetch_all(select(Payment).filter_by(method="card", amount_inr=49))
    async with backend.begin_transaction() as session:
        queue_refund(session, payment, RefundReason.DUPLICATE_PAYMENT, backend.clock.now())

    checks = read_json(await reviewer.get("/staff/reconciliation"))["checks"]

    [mismatch] = [mismatch for check in checks for mismatch in check["mismatches"]]
    assert mismatch == {
        "referenceId": str(payment.id),
        "userId": str(payment.user_id),
        "expectedInr": 98,
        "actualInr": 49,
    }


async def test_student_cannot_read_the_report(student):
    assert (await student.get("/staff/reconciliation")).status_code == 403
