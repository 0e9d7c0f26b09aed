import asyncio

import pytest

from tests.support.backend import read_error, read_json
from tests.support.wallet import fund_wallet, read_balance
from tests.support.withdrawals import (
    WALLET_DESTINATION,
    create_batch,
    pay_withdrawal,
    post_approval,
    post_payout_result,
)


@pytest.fixture
async def returned_withdrawal(student, reviewer, withdrawal):
    """A ₹300 payout that the bank returned after `student` deleted the account."""
    batch_path = await pay_withdrawal(reviewer, withdrawal)
    assert (await student.delete("/me")).status_code == 204
    return read_json(
        await post_payout_result(reviewer, batch_path, withdrawal, status="returned", reason="Account closed")
    )


async def post_reissue(reviewer, withdrawal):
    return await reviewer.post(f"/staff/withdrawals/{withdrawal['id']}/reissue", json=WALLET_DESTINATION)


async def test_reissued_payout_empties_the_deleted_wallet(backend, student, reviewer, returned_withdrawal):
    assert returned_withdrawal["isReissuable"]

    reissued = read_json(await post_reissue(reviewer, returned_withdrawal))
    await pay_withdrawal(await backend.create_staff("finance"), reissued)

    assert (reissued["amountInr"], reissued["walletNumber"]) == (300, "+919876543210")
    assert await read_balance(backend, student) == 0


async def test_reissue_takes_the_whole_balance(backend, student, reviewer, returned_withdrawal):
    await fund_wallet(backend, student, 150)

    assert read_json(await post_reissue(reviewer, returned_withdrawal))["amountInr"] == 450


async def test_concurrent_reissues_hold_the_balance_once(reviewer, returned_withdrawal):
    responses = await asyncio.gather(*(post_reissue(reviewer, returned_withdrawal) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


async def test_reviewer_cannot_approve_a_payout_that_they_reissued(reviewer, returned_withdrawal):
    reissued = read_json(await post_reissue(reviewer, returned_withdrawal))

    assert read_error(await post_approval(reviewer, reissued)) == (403, "own_withdrawal")


async def test_balance_of_an_active_account_cannot_be_reissued(reviewer, withdrawal):
    batch_path = await create_batch(reviewer, withdrawal)
    await post_payout_result(reviewer, batch_path, withdrawal, status="returned", reason="Account closed")

    assert read_error(await post_reissue(reviewer, withdrawal)) == (409, "withdrawal_not_reissuable")
