import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from kasauti.payments.gateway import GatewayRefund, GatewayRefundStatus
from kasauti.payments.refunds import has_unfinished_refund
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_scheduled_paper
from tests.support.registrations import cancel_paper, pay_by_card, read_refund


@pytest.fixture
async def payment_id(backend, student):
    """A card payment whose refund is queued and not yet sent."""
    paper = await create_scheduled_paper(backend)
    payment_id = await pay_by_card(backend, student, paper)
    read_json(await cancel_paper(backend, paper))
    return payment_id


@pytest.fixture
async def reviewer(backend):
    return await backend.create_staff("finance")


async def fail_refund(backend, reviewer, payment_id):
    backend.services.payment_gateway.refund_failure_payment_ids.add(payment_id)
    await backend.run_jobs()
    [payment] = read_json(await reviewer.get("/staff/refunds", params={"status": "failed"}))["items"]
    return payment["refund"]


async def is_refund_unfinished(backend, student):
    async with backend.begin_transaction() as session:
        return await has_unfinished_refund(session, student.id)


async def test_refund_stays_pending_until_the_gateway_answers(backend, student, payment_id):
    gateway = backend.services.payment_gateway
    gateway.is_hanging = True
    await backend.run_jobs()
    assert await read_refund(student, payment_id) == ("pending", "test_cancelled")
    assert await is_refund_unfinished(backend, student)

    gateway.is_hanging = False
    await backend.advance_to(backend.clock.now() + timedelta(minutes=1))

    assert await read_refund(student, payment_id) == ("succeeded", "test_cancelled")
    assert not await is_refund_unfinished(backend, student)


async def test_refund_in_progress_at_the_processor_is_not_sent_again(backend, student, payment_id, reviewer):
    gateway = backend.services.payment_gateway
    [payment] = read_json(await reviewer.get("/staff/refunds"))["items"]
    gateway.refunds[UUID(payment["refund"]["id"])] = GatewayRefund(GatewayRefundStatus.PENDING, "re_1")

    await backend.run_jobs()

    refund = read_json(await student.get(f"/payments/{payment_id}"))["refund"]
    assert (refund["status"], refund["gatewayReference"]) == ("pending", "re_1")
    assert gateway.refunded_payment_ids == set()


async def test_failed_refund_is_reported_to_finance(backend, student, payment_id, reviewer):
    refund = await fail_refund(backend, reviewer, payment_id)

    backlog = read_json(await reviewer.get("/staff/payment-backlog"))
    assert read_json(await reviewer.get("/staff/refunds/failed-count")) == {"count": 1}
    assert refund["failureReason"] == "The merchant balance is too low"
    assert (backlog["failedRefundCount"], backlog["failedRefundInr"], backlog["pendingRefundCount"]) == (
        1,
        49,
        0,
    )
    assert await is_refund_unfinished(backend, student)


async def test_concurrent_retries_refund_once(backend, student, payment_id, reviewer):
    refund = await fail_refund(backend, reviewer, payment_id)

    responses = await asyncio.gather(
        *(reviewer.post(f"/staff/refunds/{refund['id']}/retry") for _ in range(3))
    )
    await backend.run_jobs()

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert await read_refund(student, payment_id) == ("succeeded", "test_cancelled")
    assert len(read_json(await reviewer.get("/staff/refunds"))["items"]) == 1


async def test_pending_refund_cannot_be_retried(payment_id, reviewer):
    [payment] = read_json(await reviewer.get("/staff/refunds"))["items"]

    response = await reviewer.post(f"/staff/refunds/{payment['refund']['id']}/retry")

    assert read_error(response) == (409, "refund_not_failed")
