import pytest

from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_scheduled_paper
from tests.support.registrations import post_registration, register_student, start_checkout
from tests.support.wallet import fund_wallet
from tests.support.withdrawals import pay_withdrawal, post_closing_withdrawal


@pytest.fixture(autouse=True)
async def fund_below_the_minimum(backend, student):
    await fund_wallet(backend, student, 51)


async def test_balance_of_51_rupees_does_not_trap_the_account(backend, student):
    withdrawal = read_json(await post_closing_withdrawal(student, 51))
    await pay_withdrawal(await backend.create_staff("finance"), withdrawal)

    assert (await student.delete("/me")).status_code == 204


async def test_part_of_the_balance_is_refused(student):
    assert read_error(await post_closing_withdrawal(student, 50)) == (422, "withdrawal_below_minimum")


async def test_repeated_request_returns_the_first_withdrawal(student):
    first, second = [
        read_json(await post_closing_withdrawal(student, 51, idempotencyKey="key-1")) for _ in range(2)
    ]

    assert first["id"] == second["id"]


async def test_closing_account_cannot_register_for_another_prize(backend, student):
    withdrawal = read_json(await post_closing_withdrawal(student, 51))
    await pay_withdrawal(await backend.create_staff("finance"), withdrawal)

    response = await post_registration(student, await create_scheduled_paper(backend, fee_inr=0))

    assert read_error(response) == (409, "account_closing")


async def test_cancelling_the_request_allows_registration_again(backend, student):
    withdrawal = read_json(await post_closing_withdrawal(student, 51))
    await student.post(f"/withdrawals/{withdrawal['id']}/cancel")

    response = await post_registration(student, await create_scheduled_paper(backend, fee_inr=49), "wallet")

    assert read_json(response)["status"] == "registered"


async def test_unpublished_test_blocks_the_request(backend, student):
    await register_student(backend, student, await create_scheduled_paper(backend, fee_inr=49))

    assert read_error(await post_closing_withdrawal(student, 51)) == (409, "balance_not_final")


async def test_open_checkout_blocks_the_request(backend, student):
    await start_checkout(student, await create_scheduled_paper(backend, fee_inr=49))

    assert read_error(await post_closing_withdrawal(student, 51)) == (409, "balance_not_final")
