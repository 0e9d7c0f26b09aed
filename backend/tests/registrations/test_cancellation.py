import asyncio
from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import select

from kasauti.exam_papers.models import ExamPaperState
from kasauti.payments.models import Refund
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_scheduled_paper
from tests.support.notifications import list_notification_kinds
from tests.support.registrations import (
    cancel_paper,
    pay_by_card,
    post_registration,
    read_refund,
    read_registration_status,
    start_checkout,
)
from tests.support.wallet import fund_wallet, list_ledger_entries, read_balance


async def create_wallet_payer(backend, paper):
    student = await backend.create_student()
    await fund_wallet(backend, student, 100)
    read_json(await post_registration(student, paper, "wallet"))
    return student


async def test_cancellation_refunds_each_registration_to_its_method(backend, student, paper, gateway):
    payment_id = await pay_by_card(backend, student, paper)
    wallet_payer = await create_wallet_payer(backend, paper)

    result = read_json(await cancel_paper(backend, paper))
    await backend.run_jobs()

    assert (result["state"], result["refundCount"], result["refundInr"]) == ("cancelled", 2, 98)
    assert gateway.refunded_payment_ids == {payment_id}
    assert await read_balance(backend, student) == 0
    assert await read_balance(backend, wallet_payer) == 100
    for payer in (student, wallet_payer):
        assert await read_registration_status(payer, paper) == "refunded"
        assert await list_notification_kinds(payer) == ["payment_refunded", "test_cancelled"]


async def test_repeated_cancellation_with_crashes_refunds_once(backend, student, paper, gateway):
    payment_id = await pay_by_card(backend, student, paper)
    wallet_payer = await create_wallet_payer(backend, paper)

    crash_before_commit = patch(
        "kasauti.registrations.cancellation.expire_pending_payments", side_effect=SystemError
    )
    with crash_before_commit, pytest.raises(SystemError):
        await cancel_paper(backend, paper)
    assert await read_registration_status(student, paper) == "registered"

    responses = await asyncio.gather(cancel_paper(backend, paper), cancel_paper(backend, paper))
    assert [read_json(response)["refundCount"] for response in responses] == [2, 2]

    crash_after_gateway_call = patch(
        "kasauti.payments.refunds.record_refund_outcome", side_effect=SystemError
    )
    with crash_after_gateway_call, pytest.raises(SystemError):
        await backend.run_jobs()
    await backend.advance_to(backend.clock.now() + timedelta(minutes=1))

    assert len(gateway.refunds) == 1
    assert await read_refund(student, payment_id) == ("succeeded", "test_cancelled")
    assert await list_ledger_entries(backend, wallet_payer) == [
        ("prize", 100),
        ("fee", -49),
        ("reversal", 49),
    ]


async def test_registrations_racing_the_cancellation_lose_no_money(backend, paper):
    students = [await backend.create_student() for _ in range(8)]
    for student in students:
        await fund_wallet(backend, student, 100)

    await asyncio.gather(
        cancel_paper(backend, paper), *(post_registration(student, paper, "wallet") for student in students)
    )

    assert [await read_balance(backend, student) for student in students] == [100] * 8


async def test_charge_that_succeeds_after_cancellation_is_refunded(backend, student, paper, gateway):
    _, payment_id = await start_checkout(student, paper)
    read_json(await cancel_paper(backend, paper))
    gateway.approve_charge(payment_id, backend.clock.now())

    await backend.run_jobs()

    assert await read_refund(student, payment_id) == ("succeeded", "test_cancelled")


async def test_cancelling_a_free_test_creates_no_refund(backend, student):
    paper = await create_scheduled_paper(backend, fee_inr=0)
    read_json(await post_registration(student, paper))

    read_json(await cancel_paper(backend, paper))

    assert await backend.fetch_all(select(Refund)) == []
    assert await list_notification_kinds(student) == ["test_cancelled"]


async def test_cancelled_test_shows_its_reason_and_accepts_no_registration(backend, student, paper):
    read_json(await cancel_paper(backend, paper, "Power cut"))

    assert read_json(await student.get(f"/tests/{paper.id}"))["cancellationReason"] == "Power cut"
    assert read_error(await post_registration(student, paper, "card")) == (409, "registration_closed")


async def test_published_test_cannot_be_cancelled(backend):
    paper = await create_scheduled_paper(backend)
    paper.stored_state = ExamPaperState.PUBLISHED
    await backend.insert_rows(paper)

    assert read_error(await cancel_paper(backend, paper)) == (409, "invalid_test_state")


async def test_cancellation_requires_a_reason(backend, paper):
    assert read_error(await cancel_paper(backend, paper, " ")) == (422, "invalid_request")
