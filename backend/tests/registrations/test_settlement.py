import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from kasauti.accounts.models import User
from kasauti.payments.models import Payment
from tests.support.backend import read_json
from tests.support.notifications import list_notification_kinds
from tests.support.registrations import (
    pay_by_card,
    post_registration,
    read_refund,
    read_registration_status,
    refresh_registration,
    start_checkout,
)
from tests.support.wallet import fund_wallet, read_balance


async def run_jobs_after(backend, **duration):
    await backend.advance_to(backend.clock.now() + timedelta(**duration))


async def test_timeout_is_not_a_decline_and_a_retry_reuses_the_charge(student, paper, gateway):
    gateway.is_hanging = True
    registration, payment_id = await start_checkout(student, paper)
    assert (registration["payment"]["status"], registration["checkoutUrl"]) == ("pending", None)

    gateway.is_hanging = False
    registration, _ = await start_checkout(student, paper)

    assert registration["checkoutUrl"].endswith(str(payment_id))
    assert list(gateway.charges) == [payment_id]


async def test_unanswered_gateway_call_times_out_and_holds_no_connection(
    backend, student, paper, gateway, monkeypatch
):
    connection_counts = []

    async def wait_forever(*_arguments, **_options):
        connection_counts.append(backend.runtime.engine.pool.checkedout())
        await asyncio.Event().wait()

    monkeypatch.setattr("kasauti.payments.gateway.GATEWAY_TIMEOUT_SEC", 0)
    monkeypatch.setattr(gateway, "charge", wait_forever)

    registration, _ = await start_checkout(student, paper)

    assert registration["status"] == "pending_payment"
    assert connection_counts == [0]


async def test_job_confirms_a_payment_when_the_app_never_returns(backend, student, paper, gateway):
    _, payment_id = await start_checkout(student, paper)
    gateway.approve_charge(payment_id, backend.clock.now())

    await run_jobs_after(backend, seconds=15)

    assert await read_registration_status(student, paper) == "registered"


async def test_timely_payment_registers_even_when_reported_after_expiry(backend, student, paper, gateway):
    gateway.is_hanging = True
    _, payment_id = await start_checkout(student, paper)
    gateway.approve_charge(payment_id, backend.clock.now())
    await run_jobs_after(backend, minutes=16)
    assert await read_registration_status(student, paper) == "expired"

    gateway.is_hanging = False
    await run_jobs_after(backend, minutes=10)

    assert await read_registration_status(student, paper) == "registered"
    assert gateway.refunds == {}


@pytest.mark.parametrize(("checkout_lead_min", "delay_min"), [(60, 16), (2, 3)], ids=["expiry", "start"])
async def test_hanging_charge_that_succeeds_late_is_refunded_once(
    backend, student, paper, gateway, checkout_lead_min, delay_min
):
    backend.clock.time = paper.start_at - timedelta(minutes=checkout_lead_min)
    gateway.is_hanging = True
    registration, payment_id = await start_checkout(student, paper)
    await run_jobs_after(backend, minutes=delay_min)
    gateway.approve_charge(payment_id, backend.clock.now())
    gateway.is_hanging = False

    backend.clock.advance(minutes=10)
    await asyncio.gather(backend.run_jobs(), backend.run_jobs(), refresh_registration(student, registration))
    await run_jobs_after(backend, minutes=10)

    assert len(gateway.refunds) == 1
    assert await read_refund(student, payment_id) == ("succeeded", "late_payment")
    assert await read_registration_status(student, paper) == "refunded"
    assert await list_notification_kinds(student) == ["payment_refunded"]


@pytest.mark.parametrize(
    ("report_delay_sec", "expected_status", "expected_refund"),
    [(59, "registered", None), (60, "refunded", ("succeeded", "late_payment"))],
)
async def test_payment_before_start_registers_only_if_reported_within_a_minute_of_it(
    backend, student, paper, gateway, report_delay_sec, expected_status, expected_refund
):
    backend.clock.time = paper.start_at - timedelta(seconds=10)
    _, payment_id = await start_checkout(student, paper)
    gateway.approve_charge(payment_id, backend.clock.now())

    await backend.advance_to(paper.start_at + timedelta(seconds=report_delay_sec))

    assert await read_registration_status(student, paper) == expected_status
    assert await read_refund(student, payment_id) == expected_refund


async def test_payment_at_start_is_refunded(backend, student, paper, gateway):
    backend.clock.time = paper.start_at - timedelta(seconds=10)
    _, payment_id = await start_checkout(student, paper)
    gateway.approve_charge(payment_id, paper.start_at)

    await backend.advance_to(paper.start_at)

    assert await read_refund(student, payment_id) == ("succeeded", "late_payment")


async def test_late_authorization_of_a_cancelled_checkout_is_refunded(backend, student, paper, gateway):
    _, payment_id = await start_checkout(student, paper)
    await run_jobs_after(backend, minutes=15)
    await run_jobs_after(backend, days=2)
    gateway.approve_charge(payment_id, backend.clock.now())

    await run_jobs_after(backend, hours=6)

    assert gateway.refunded_payment_ids == {payment_id}


async def test_closed_charge_is_no_longer_checked_after_five_days(backend, student, paper):
    await start_checkout(student, paper)

    await run_jobs_after(backend, days=5)

    assert await backend.fetch_all(select(Payment.next_check_at)) == [None]


async def test_student_can_pay_again_after_a_late_payment_is_refunded(backend, student, paper, gateway):
    registration, late_id = await start_checkout(student, paper)
    backend.clock.advance(minutes=15)
    gateway.approve_charge(late_id, backend.clock.now())
    assert (await refresh_registration(student, registration))["status"] == "refunded"

    await pay_by_card(backend, student, paper)
    await backend.run_jobs()

    assert await read_registration_status(student, paper) == "registered"
    assert gateway.refunded_payment_ids == {late_id}


async def test_wallet_payment_closes_the_open_checkout(backend, student, paper, gateway):
    await fund_wallet(backend, student, 100)
    _, payment_id = await start_checkout(student, paper)

    read_json(await post_registration(student, paper, "wallet"))
    await backend.run_jobs()

    assert gateway.charges[payment_id].status == "cancelled"


async def test_second_payment_is_refunded_and_the_registration_stands(backend, student, paper, gateway):
    await fund_wallet(backend, student, 100)
    _, payment_id = await start_checkout(student, paper)
    gateway.approve_charge(payment_id, backend.clock.now())

    read_json(await post_registration(student, paper, "wallet"))
    await backend.run_jobs()

    assert await read_refund(student, payment_id) == ("succeeded", "duplicate_payment")
    assert await read_registration_status(student, paper) == "registered"
    assert await read_balance(backend, student) == 51


async def test_payment_of_a_deleted_account_is_refunded(backend, student, paper, gateway):
    _, payment_id = await start_checkout(student, paper)
    async with backend.begin_transaction() as session:
        await session.execute(update(User).filter_by(id=student.id).values(deleted_at=backend.clock.now()))
    gateway.approve_charge(payment_id, backend.clock.now())

    await run_jobs_after(backend, seconds=15)

    assert gateway.refunded_payment_ids == {payment_id}
