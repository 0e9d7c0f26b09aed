import asyncio
from collections import Counter

import pytest

from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_scheduled_paper
from tests.support.registrations import post_registration
from tests.support.wallet import fund_wallet, list_ledger_entries, read_balance
from tests.support.withdrawals import (
    WALLET_DESTINATION,
    post_approval,
    post_withdrawal,
)


@pytest.fixture
async def winner(backend, student):
    await fund_wallet(backend, student, 300)
    return student


async def test_request_holds_the_amount_and_is_listed_as_pending(winner):
    read_json(await post_withdrawal(winner, 100))

    wallet = read_json(await winner.get("/wallet"))
    [listed] = read_json(await winner.get("/withdrawals"))["items"]
    assert (wallet["balanceInr"], wallet["onHoldInr"], wallet["totalWonInr"]) == (200, 100, 300)
    assert (listed["status"], listed["amountInr"], listed["institutionName"]) == ("pending", 100, "HDFC Bank")
    assert wallet["openWithdrawals"] == [listed]


async def test_acceptance_8_amount_above_the_balance_is_blocked(backend, winner):
    response = await post_withdrawal(winner, 400)

    assert read_error(response) == (409, "insufficient_balance")
    assert response.json()["details"] == {"amountInr": 400, "balanceInr": 300}
    assert await read_balance(backend, winner) == 300


async def test_amount_below_the_minimum_is_refused(winner):
    assert read_error(await post_withdrawal(winner, 99)) == (422, "withdrawal_below_minimum")


@pytest.mark.parametrize("amount_inr", [0, -100, 100.5, 10**12, None])
async def test_malformed_amount_is_refused(winner, amount_inr):
    assert read_error(await post_withdrawal(winner, amount_inr)) == (422, "invalid_request")


async def test_only_one_request_may_be_pending(winner):
    await post_withdrawal(winner, 100)

    assert read_error(await post_withdrawal(winner, 100)) == (409, "withdrawal_already_pending")


async def test_new_request_may_follow_an_approved_one(winner, reviewer):
    await post_approval(reviewer, read_json(await post_withdrawal(winner, 100)))

    read_json(await post_withdrawal(winner, 150, WALLET_DESTINATION))

    assert read_json(await winner.get("/wallet"))["onHoldInr"] == 250


async def test_twenty_concurrent_requests_hold_the_amount_once(backend, winner):
    responses = await asyncio.gather(*(post_withdrawal(winner, 100) for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}
    assert await read_balance(backend, winner) == 200


async def test_concurrent_requests_with_one_idempotency_key_return_one_withdrawal(backend, winner):
    responses = await asyncio.gather(*(post_withdrawal(winner, 300, idempotencyKey="a") for _ in range(20)))

    assert len({read_json(response)["id"] for response in responses}) == 1
    assert await read_balance(backend, winner) == 0


async def test_idempotency_key_creates_nothing_after_the_request_is_closed(backend, winner):
    first = read_json(await post_withdrawal(winner, 100, idempotencyKey="a"))
    await winner.post(f"/withdrawals/{first['id']}/cancel")

    repeated = read_json(await post_withdrawal(winner, 100, idempotencyKey="a"))

    assert (repeated["id"], repeated["status"]) == (first["id"], "cancelled")
    assert await read_balance(backend, winner) == 300


@pytest.mark.parametrize(("amount_inr", "fields"), [(200, {}), (100, {"accountNumber": "999999999"})])
async def test_idempotency_key_cannot_be_reused_for_another_request(winner, amount_inr, fields):
    await post_withdrawal(winner, 100, idempotencyKey="a")

    response = await post_withdrawal(winner, amount_inr, idempotencyKey="a", **fields)

    assert read_error(response) == (409, "idempotency_key_reused")


async def test_withdrawal_racing_a_fee_lets_exactly_one_succeed(backend):
    paper = await create_scheduled_paper(backend, fee_inr=49)
    for index in range(10):
        student = await backend.create_student()
        await fund_wallet(backend, student, 300)
        requests = [post_withdrawal(student, 300), post_registration(student, paper, "wallet")]

        responses = await asyncio.gather(*(requests if index % 2 else requests[::-1]))

        assert [read_error(r) for r in responses if r.is_error] == [(409, "insufficient_balance")]
        assert await read_balance(backend, student) in (0, 251)


async def test_cancelling_twice_reverses_once(backend, student, withdrawal):
    path = f"/withdrawals/{withdrawal['id']}/cancel"

    responses = await asyncio.gather(student.post(path), student.post(path))

    assert [read_json(response)["status"] for response in responses] == ["cancelled", "cancelled"]
    assert await list_ledger_entries(backend, student) == [
        ("prize", 300),
        ("withdrawal", -300),
        ("reversal", 300),
    ]


async def test_approved_withdrawal_cannot_be_cancelled(student, reviewer, withdrawal):
    await post_approval(reviewer, withdrawal)

    response = await student.post(f"/withdrawals/{withdrawal['id']}/cancel")

    assert read_error(response) == (409, "withdrawal_status_changed")


async def test_another_student_cannot_read_or_cancel_a_withdrawal(backend, withdrawal):
    other = await backend.create_student()

    assert (await other.get(f"/withdrawals/{withdrawal['id']}")).status_code == 404
    assert (await other.post(f"/withdrawals/{withdrawal['id']}/cancel")).status_code == 404
    assert read_json(await other.get("/withdrawals"))["items"] == []


async def test_suspended_student_can_withdraw(backend):
    student = await backend.create_student(suspended_at=backend.clock.now())
    await fund_wallet(backend, student, 100)

    assert read_json(await post_withdrawal(student, 100))["status"] == "pending"


async def test_minimum_applies_to_a_whole_balance(backend, student):
    await fund_wallet(backend, student, 51)

    response = await post_withdrawal(student, 51, isClosingAccount=True)

    assert read_error(response) == (422, "withdrawal_below_minimum")
