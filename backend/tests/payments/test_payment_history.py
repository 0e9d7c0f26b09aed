import pytest

from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_scheduled_paper
from tests.support.registrations import pay_by_card, start_checkout


async def list_payment_ids(user, path, **parameters):
    return [item["id"] for item in read_json(await user.get(path, params=parameters))["items"]]


async def test_history_lists_own_payments_newest_first(backend, student):
    first_id = await pay_by_card(backend, student, await create_scheduled_paper(backend))
    backend.clock.advance(minutes=1)
    paper = await create_scheduled_paper(backend)
    _, second_id = await start_checkout(student, paper)
    await pay_by_card(backend, await backend.create_student(), paper)

    assert await list_payment_ids(student, "/payments") == [str(second_id), str(first_id)]


async def test_receipt_is_readable_only_by_its_payer(backend, student):
    paper = await create_scheduled_paper(backend)
    payment_id = await pay_by_card(backend, student, paper)
    other_student = await backend.create_student()

    receipt = read_json(await student.get(f"/payments/{payment_id}"))

    assert (receipt["testId"], receipt["title"], receipt["amountInr"]) == (str(paper.id), paper.title, 49)
    assert read_error(await other_student.get(f"/payments/{payment_id}")) == (404, "not_found")


@pytest.mark.parametrize("search", ["{id}", "{reference}", " Payer@Example.com ", "98765 43210"])
async def test_finance_finds_a_payment(backend, student, search):
    paper = await create_scheduled_paper(backend)
    payer = await backend.create_student(email="payer@example.com", phone="+919876543210")
    payment_id = await pay_by_card(backend, payer, paper)
    await pay_by_card(backend, student, paper)
    reference = backend.services.payment_gateway.charges[payment_id].reference
    reviewer = await backend.create_staff("finance")

    found_ids = await list_payment_ids(
        reviewer, "/staff/payments", search=search.format(id=payment_id, reference=reference)
    )

    assert found_ids == [str(payment_id)]


async def test_finance_filters_by_status_and_method(backend, student):
    paper = await create_scheduled_paper(backend)
    await pay_by_card(backend, await backend.create_student(), paper)
    _, pending_id = await start_checkout(student, paper)
    reviewer = await backend.create_staff("finance")

    assert await list_payment_ids(reviewer, "/staff/payments", status="pending") == [str(pending_id)]
    assert await list_payment_ids(reviewer, "/staff/payments", method="wallet") == []
