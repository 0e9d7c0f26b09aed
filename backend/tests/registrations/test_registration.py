import asyncio
from datetime import timedelta

import pytest

from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_draft_paper, create_scheduled_paper
from tests.support.registrations import (
    pay_by_card,
    post_registration,
    read_registration_status,
    refresh_registration,
    start_checkout,
)
from tests.support.wallet import fund_wallet, list_ledger_entries, read_balance


async def read_registered_count(student, paper):
    return read_json(await student.get(f"/tests/{paper.id}"))["registeredCount"]


async def test_acceptance_2_approved_card_confirms_the_registration(backend, student, paper, gateway):
    registration, payment_id = await start_checkout(student, paper)
    assert registration["status"] == "pending_payment"
    assert registration["checkoutUrl"].endswith(str(payment_id))
    assert gateway.orders[payment_id].amount_inr == 49

    gateway.approve_charge(payment_id, backend.clock.now())
    refreshed = await refresh_registration(student, registration)

    assert (refreshed["status"], refreshed["checkoutUrl"]) == ("registered", None)
    assert await read_registered_count(student, paper) == 1


async def test_wallet_payment_debits_the_fee(backend, student, paper):
    await fund_wallet(backend, student, 49)

    registration = read_json(await post_registration(student, paper, "wallet"))

    assert (registration["status"], registration["payment"]["method"]) == ("registered", "wallet")
    assert await read_balance(backend, student) == 0


async def test_insufficient_balance_changes_nothing(backend, student, paper):
    await fund_wallet(backend, student, 48)

    assert read_error(await post_registration(student, paper, "wallet")) == (409, "insufficient_balance")
    assert await read_registration_status(student, paper) is None
    assert await read_balance(backend, student) == 48


@pytest.mark.parametrize("method", [None, "card", "wallet"])
async def test_free_test_needs_no_payment(backend, student, method):
    paper = await create_scheduled_paper(backend, fee_inr=0)

    registration = read_json(await post_registration(student, paper, method))

    assert (registration["status"], registration["paymentId"]) == ("registered", None)


async def test_paid_test_requires_a_method(student, paper):
    assert read_error(await post_registration(student, paper)) == (422, "payment_method_required")


async def test_fee_other_than_the_displayed_one_is_refused(student, paper):
    response = await post_registration(student, paper, "card", expectedFeeInr=29)

    assert read_error(response) == (409, "fee_changed")


async def test_registration_closes_at_start(backend, student, paper):
    backend.clock.time = paper.start_at

    assert read_error(await post_registration(student, paper, "card")) == (409, "registration_closed")


async def test_draft_accepts_no_registration(backend, student):
    draft = await create_draft_paper(backend, questions=1)

    assert read_error(await post_registration(student, draft, "card")) == (404, "not_found")


async def test_staff_cannot_register(backend, paper):
    expert = await backend.create_staff("expert")

    assert read_error(await post_registration(expert, paper, "card")) == (403, "student_required")


async def test_card_is_unavailable_without_a_gateway(backend, student, paper):
    backend.replace_services(payment_gateway=None)

    assert read_json(await student.get(f"/tests/{paper.id}"))["isCardPaymentAvailable"] is False
    assert read_error(await post_registration(student, paper, "card")) == (409, "card_payment_unavailable")


async def test_concurrent_card_requests_create_one_charge(student, paper, gateway):
    checkouts = await asyncio.gather(*(start_checkout(student, paper) for _ in range(8)))

    assert len(gateway.charges) == 1
    assert {payment_id for _, payment_id in checkouts} == set(gateway.charges)


async def test_concurrent_wallet_requests_debit_once(backend, student, paper):
    await fund_wallet(backend, student, 500)

    responses = await asyncio.gather(*(post_registration(student, paper, "wallet") for _ in range(8)))

    assert {read_json(response)["status"] for response in responses} == {"registered"}
    assert await list_ledger_entries(backend, student) == [("prize", 500), ("fee", -49)]
    assert await read_registered_count(student, paper) == 1


async def test_concurrent_students_are_all_counted(backend, student, paper):
    students = [await backend.create_student() for _ in range(12)]

    await asyncio.gather(*(pay_by_card(backend, payer, paper) for payer in students))

    assert await read_registered_count(student, paper) == 12


async def test_decline_stays_pending_and_a_retry_is_a_new_charge(backend, student, paper, gateway):
    registration, declined_id = await start_checkout(student, paper)
    gateway.decline_charge(declined_id)

    refreshed = await refresh_registration(student, registration)
    assert (refreshed["status"], refreshed["payment"]["status"]) == ("pending_payment", "declined")

    assert await pay_by_card(backend, student, paper) != declined_id
    assert await read_registration_status(student, paper) == "registered"


async def test_pending_registration_expires_after_15_minutes_and_can_be_paid_again(
    backend, student, paper, gateway
):
    expires_at = backend.clock.now() + timedelta(minutes=15)
    _, payment_id = await start_checkout(student, paper)

    await backend.advance_to(expires_at - timedelta(seconds=1))
    assert await read_registration_status(student, paper) == "pending_payment"
    await backend.advance_to(expires_at)
    assert await read_registration_status(student, paper) == "expired"
    assert gateway.charges[payment_id].status == "cancelled"

    await pay_by_card(backend, student, paper)
    assert await read_registration_status(student, paper) == "registered"


async def test_registration_of_another_student_cannot_be_refreshed(backend, student, paper):
    registration, _ = await start_checkout(student, paper)
    other_student = await backend.create_student()

    response = await other_student.post(f"/registrations/{registration['id']}/refresh")

    assert read_error(response) == (404, "not_found")
