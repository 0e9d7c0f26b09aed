from datetime import timedelta

from sqlalchemy import update

from kasauti.accounts.models import User
from tests.support.backend import read_json
from tests.support.results import build_answer_rows, build_prize_bands, create_attempted_paper
from tests.support.wallet import fund_wallet

BANK_DESTINATION = {
    "destType": "bank",
    "accountNumber": "001234567890123456",
    "ifsc": "HDFC0001234",
    "holderName": "Riya Sharma",
}
WALLET_DESTINATION = {"destType": "mobile_wallet", "walletProvider": "paytm", "walletNumber": "98765 43210"}


async def post_withdrawal(student, amount_inr, destination=BANK_DESTINATION, **fields):
    return await student.post("/withdrawals", json={"amountInr": amount_inr, **destination, **fields})


async def post_closing_withdrawal(student, amount_inr, **fields):
    body = {"amountInr": amount_inr, **BANK_DESTINATION, **fields}
    return await student.post("/me/closing-withdrawal", json=body)


async def create_pending_withdrawal(backend, student, amount_inr=300, destination=BANK_DESTINATION, **fields):
    """Fund the wallet with `amount_inr` and request all of it."""
    await fund_wallet(backend, student, amount_inr)
    return read_json(await post_withdrawal(student, amount_inr, destination, **fields))


async def read_withdrawal(student, withdrawal):
    return read_json(await student.get(f"/withdrawals/{withdrawal['id']}"))


async def grant_finance_role(backend, student):
    async with backend.begin_transaction() as session:
        await session.execute(update(User).filter_by(id=student.id).values(roles=["finance"]))


async def post_approval(reviewer, withdrawal):
    return await reviewer.post(f"/staff/withdrawals/{withdrawal['id']}/approve")


async def post_rejection(reviewer, withdrawal, reason="Name does not match", **fields):
    return await reviewer.post(
        f"/staff/withdrawals/{withdrawal['id']}/reject", json={"reason": reason, **fields}
    )


async def create_batch(reviewer, *withdrawals):
    """Approve `withdrawals` and return the path of the batch that holds them."""
    for withdrawal in withdrawals:
        read_json(await post_approval(reviewer, withdrawal))
    batch = read_json(await reviewer.post("/staff/payout-batches", json={}))
    return f"/staff/payout-batches/{batch['id']}"


async def post_payout_result(reviewer, batch_path, withdrawal, **result):
    return await reviewer.post(f"{batch_path}/withdrawals/{withdrawal['id']}/result", json=result)


async def pay_withdrawal(reviewer, withdrawal):
    """Approve, batch and pay `withdrawal`, and return the path of its batch."""
    batch_path = await create_batch(reviewer, withdrawal)
    read_json(await post_payout_result(reviewer, batch_path, withdrawal, status="paid", bankReference="UTR1"))
    return batch_path


async def publish_prize(backend, student, prize_inr):
    """Let `student` win a past paper of two participants, without moving the clock."""
    await create_attempted_paper(
        backend,
        build_answer_rows(1, 0),
        students=[student],
        start_at=backend.clock.now() - timedelta(days=7),
        prize_bands=build_prize_bands({50: prize_inr}),
    )
    await backend.run_jobs()
