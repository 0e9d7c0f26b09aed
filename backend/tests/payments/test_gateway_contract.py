"""The behaviour that the server relies on, checked against every PaymentGateway.

GATEWAY_CONTRACT_DRIVER adds an operator's gateway: see docs/payments.md.
"""

import os
import pkgutil
from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import httpx
import pytest

from dev.card_processor import FakeCardProcessor
from kasauti.payments.gateway import ChargeStatus, GatewayRefundStatus
from tests.fakes.payment_gateway import FakePaymentGateway


class InMemoryDriver:
    def __init__(self, gateway_class, *arguments):
        self.gateway = gateway_class(*arguments)

    async def approve_charge(self, payment_id):
        self.gateway.approve_charge(payment_id, datetime.now(UTC))

    async def decline_charge(self, payment_id):
        self.gateway.decline_charge(payment_id)


DRIVER_FACTORIES = {
    "development": partial(InMemoryDriver, FakeCardProcessor, "http://localhost:8000"),
    "scriptable": partial(InMemoryDriver, FakePaymentGateway),
}
if driver_path := os.environ.get("GATEWAY_CONTRACT_DRIVER"):
    DRIVER_FACTORIES["operator"] = pkgutil.resolve_name(driver_path)


@pytest.fixture(params=list(DRIVER_FACTORIES))
def driver(request):
    return DRIVER_FACTORIES[request.param]()


@pytest.fixture
async def payment_id(driver):
    payment_id = uuid4()
    await send_charge(driver, payment_id)
    return payment_id


async def send_charge(driver, payment_id):
    return await driver.gateway.charge(
        payment_id, 49, payment_id=payment_id, description="पूर्ण पाठ्यक्रम 1", return_url="kasauti://tests/1"
    )


async def test_new_charge_is_pending_with_a_checkout_url(driver):
    charge = await send_charge(driver, uuid4())

    assert charge.status == ChargeStatus.PENDING
    assert httpx.URL(charge.checkout_url).scheme in {"http", "https"}


async def test_repeated_charge_returns_the_first_one(driver, payment_id):
    first_charge = await driver.gateway.get_charge(payment_id)

    assert (await send_charge(driver, payment_id)).reference == first_charge.reference


async def test_repeated_charge_does_not_reopen_a_paid_checkout(driver, payment_id):
    await driver.approve_charge(payment_id)

    assert (await send_charge(driver, payment_id)).status == ChargeStatus.SUCCEEDED


async def test_approved_charge_has_an_aware_success_time(driver, payment_id):
    await driver.approve_charge(payment_id)

    charge = await driver.gateway.get_charge(payment_id)

    assert charge.status == ChargeStatus.SUCCEEDED
    assert charge.succeeded_at.utcoffset() is not None


async def test_declined_charge_is_reported(driver, payment_id):
    await driver.decline_charge(payment_id)

    assert (await driver.gateway.get_charge(payment_id)).status == ChargeStatus.DECLINED


async def test_unknown_ids_are_not_errors(driver):
    assert await driver.gateway.get_charge(uuid4()) is None
    assert await driver.gateway.get_refund(uuid4()) is None
    assert (await driver.gateway.cancel_charge(uuid4())).status == ChargeStatus.CANCELLED


async def test_cancellation_closes_a_pending_charge_and_can_be_repeated(driver, payment_id):
    await driver.gateway.cancel_charge(payment_id)

    assert (await driver.gateway.cancel_charge(payment_id)).status == ChargeStatus.CANCELLED
    assert (await driver.gateway.get_charge(payment_id)).status == ChargeStatus.CANCELLED


async def test_cancellation_reports_a_charge_that_already_succeeded(driver, payment_id):
    await driver.approve_charge(payment_id)

    assert (await driver.gateway.cancel_charge(payment_id)).status == ChargeStatus.SUCCEEDED


async def test_repeated_refund_returns_the_first_one(driver, payment_id):
    await driver.approve_charge(payment_id)
    refund_id = uuid4()

    first_refund = await driver.gateway.refund(payment_id, refund_id=refund_id)
    second_refund = await driver.gateway.refund(payment_id, refund_id=refund_id)

    assert second_refund.status != GatewayRefundStatus.FAILED
    assert second_refund.reference == first_refund.reference
    assert (await driver.gateway.get_refund(refund_id)).reference == first_refund.reference


async def test_charge_cannot_be_refunded_twice(driver, payment_id):
    await driver.approve_charge(payment_id)
    await driver.gateway.refund(payment_id, refund_id=uuid4())

    assert (await driver.gateway.refund(payment_id, refund_id=uuid4())).status == GatewayRefundStatus.FAILED


async def test_unpaid_charge_cannot_be_refunded(driver, payment_id):
    assert (await driver.gateway.refund(payment_id, refund_id=uuid4())).status == GatewayRefundStatus.FAILED
