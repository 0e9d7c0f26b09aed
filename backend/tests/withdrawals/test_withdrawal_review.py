import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from kasauti.accounts.models import AuditEntry
from tests.support.backend import read_error, read_json
from tests.support.notifications import list_notifications
from tests.support.wallet import fund_wallet, list_ledger_entries, read_balance
from tests.support.withdrawals import (
    WALLET_DESTINATION,
    create_batch,
    create_pending_withdrawal,
    grant_finance_role,
    post_approval,
    post_payout_result,
    post_rejection,
    read_withdrawal,
)


async def list_queue(reviewer, **parameters):
    return read_json(await reviewer.get("/staff/withdrawals", params=parameters))["items"]


async def test_acceptance_9_rejection_restores_the_balance_and_gives_the_reason(
    backend, student, reviewer, withdrawal
):
    read_json(await post_rejection(reviewer, withdrawal, "IFSC is wrong"))

    rejected = await read_withdrawal(student, withdrawal)
    assert (rejected["status"], rejected["reason"]) == ("rejected", "IFSC is wrong")
    assert await read_balance(backend, student) == 300


async def test_rejection_requires_a_reason(reviewer, withdrawal):
    assert read_error(await post_rejection(reviewer, withdrawal, "  ")) == (422, "invalid_request")


async def test_rejecting_twice_reverses_once(backend, student, reviewer, withdrawal):
    await asyncio.gather(*(post_rejection(reviewer, withdrawal) for _ in range(5)))

    assert await list_ledger_entries(backend, student) == [
        ("prize", 300),
        ("withdrawal", -300),
        ("reversal", 300),
    ]
    assert len(await list_notifications(student)) == 1


async def test_concurrent_approval_rejection_and_cancellation_have_one_outcome(backend, reviewer):
    other_reviewer = await backend.create_staff("finance")
    for index in range(9):
        student = await backend.create_student()
        withdrawal = await create_pending_withdrawal(backend, student)
        requests = [
            post_approval(reviewer, withdrawal),
            post_rejection(other_reviewer, withdrawal),
            student.post(f"/withdrawals/{withdrawal['id']}/cancel"),
        ]

        responses = await asyncio.gather(*requests[index % 3 :], *requests[: index % 3])

        [status] = [response.json()["status"] for response in responses if response.is_success]
        assert (await read_withdrawal(student, withdrawal))["status"] == status
        assert await read_balance(backend, student) == (0 if status == "approved" else 300)


async def test_approved_withdrawal_is_rejected_only_by_a_reviewer_who_saw_the_approval(
    backend, student, reviewer, withdrawal
):
    await post_approval(reviewer, withdrawal)
    assert read_error(await post_rejection(reviewer, withdrawal)) == (409, "withdrawal_status_changed")

    read_json(await post_rejection(reviewer, withdrawal, expectedStatus="approved"))

    assert await read_balance(backend, student) == 300


async def test_every_change_notifies_the_student(student, reviewer, withdrawal):
    batch_path = await create_batch(reviewer, withdrawal)
    await post_payout_result(reviewer, batch_path, withdrawal, status="paid", bankReference="UTR1")
    await post_payout_result(reviewer, batch_path, withdrawal, status="returned", reason="Account closed")

    statuses = [item["parameters"]["status"] for item in await list_notifications(student)]
    assert statuses == ["returned", "paid", "approved"]


async def test_reviewer_cannot_approve_their_own_withdrawal(backend, student, withdrawal):
    await grant_finance_role(backend, student)

    assert read_error(await post_approval(student, withdrawal)) == (403, "own_withdrawal")


async def test_queue_shows_full_details_and_prize_history_oldest_first(
    backend, student, reviewer, withdrawal
):
    await fund_wallet(backend, student, 50)
    await create_pending_withdrawal(backend, await backend.create_student(), destination=WALLET_DESTINATION)

    first, second = await list_queue(reviewer, status="pending")
    prizes = read_json(await reviewer.get(f"/staff/students/{student.id}/prizes"))["items"]

    assert (first["id"], first["accountNumber"]) == (withdrawal["id"], "001234567890123456")
    assert (first["totalWonInr"], first["prizeCount"], first["isDestinationShared"]) == (350, 2, False)
    assert second["walletNumber"] == "+919876543210"
    assert [prize["amountInr"] for prize in prizes] == [50, 300]


async def test_queue_finds_a_withdrawal_by_reference(backend, reviewer, withdrawal):
    await create_pending_withdrawal(backend, await backend.create_student())

    items = await list_queue(reviewer, reference=withdrawal["reference"].lower())

    assert [item["id"] for item in items] == [withdrawal["id"]]


async def test_account_shared_between_students_is_flagged_whatever_the_branch(backend, reviewer, withdrawal):
    other = await backend.create_student()
    await create_pending_withdrawal(backend, other, ifsc="HDFC0009999", holderName="Other Name")

    detail = read_json(await reviewer.get(f"/staff/withdrawals/{withdrawal['id']}"))

    assert detail["isDestinationShared"]
    assert [sharer["id"] for sharer in detail["studentsSharingDestination"]] == [str(other.id)]


@pytest.mark.parametrize(("action", "expected_balance_inr"), [("approve", 0), ("reject", 300)])
async def test_bulk_review_skips_what_it_cannot_change(
    backend, student, reviewer, withdrawal, action, expected_balance_inr
):
    other = await backend.create_student()
    cancelled = await create_pending_withdrawal(backend, other)
    await other.post(f"/withdrawals/{cancelled['id']}/cancel")
    body = {"ids": [withdrawal["id"], cancelled["id"], str(uuid4())], "reason": "Duplicate accounts"}

    outcome = read_json(await reviewer.post(f"/staff/withdrawals/{action}", json=body))

    assert outcome["reviewedIds"] == [withdrawal["id"]]
    assert [item["code"] for item in outcome["skipped"]] == ["not_found", "withdrawal_status_changed"]
    assert await read_balance(backend, student) == expected_balance_inr


async def test_summary_totals_each_stage(backend, reviewer, withdrawal):
    await create_batch(reviewer, withdrawal)
    await post_approval(
        reviewer, await create_pending_withdrawal(backend, await backend.create_student(), 200)
    )
    await create_pending_withdrawal(backend, await backend.create_student(), 100)

    assert read_json(await reviewer.get("/staff/withdrawals/pending-count")) == {"count": 1}
    assert read_json(await reviewer.get("/staff/withdrawals/summary")) == {
        "pending": {"count": 1, "amountInr": 100},
        "unbatched": {"count": 1, "amountInr": 200},
        "awaitingBank": {"count": 1, "amountInr": 300},
    }


async def test_rejection_is_audited_with_its_amount_and_reason(backend, reviewer, withdrawal):
    await post_rejection(reviewer, withdrawal, "IFSC is wrong")

    [entry] = await backend.fetch_all(select(AuditEntry))
    assert entry.details == {"withdrawalId": withdrawal["id"], "amountInr": 300, "reason": "IFSC is wrong"}


async def test_every_finance_route_requires_the_finance_role(backend):
    editor = await backend.create_staff("editor", "admin")
    prefixes = (
        "/staff/withdrawals",
        "/staff/payout-batches",
        "/staff/winnings",
        "/staff/students/{user_id}/prizes",
    )
    operations = [
        (method, path.format(withdrawal_id=uuid4(), user_id=uuid4(), batch_id=1))
        for path, methods in backend.app.openapi()["paths"].items()
        if path.startswith(prefixes)
        for method in methods
    ]

    statuses = {(await editor.request(method, path)).status_code for method, path in operations}

    assert statuses == {403}
