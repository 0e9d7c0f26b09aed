import pytest
from cryptography.exceptions import InvalidTag
from sqlalchemy import select, text

from kasauti.withdrawals.destinations import decrypt_destination, erase_saved_destinations
from kasauti.withdrawals.models import Withdrawal
from tests.support.backend import read_error, read_json
from tests.support.wallet import fund_wallet, read_balance
from tests.support.withdrawals import (
    BANK_DESTINATION,
    WALLET_DESTINATION,
    create_pending_withdrawal,
    post_withdrawal,
)


async def list_saved_destinations(student):
    return read_json(await student.get("/withdrawals/options"))["savedDestinations"]


async def save_destination(backend, student, **fields):
    withdrawal = await create_pending_withdrawal(backend, student, **fields)
    await student.post(f"/withdrawals/{withdrawal['id']}/cancel")


async def request_code(backend, student):
    read_json(await student.post("/withdrawals/confirmation-code"))
    return backend.services.email_sender.get_latest_code()


@pytest.mark.parametrize(
    "destination",
    [
        BANK_DESTINATION | {"accountNumber": "12345678"},
        BANK_DESTINATION | {"accountNumber": "1" * 19},
        BANK_DESTINATION | {"accountNumber": "१२३४५६७८९"},
        BANK_DESTINATION | {"accountNumber": 123456789},
        BANK_DESTINATION | {"ifsc": "HDFC1001234"},
        BANK_DESTINATION | {"ifsc": "HDF00001234"},
        BANK_DESTINATION | {"ifsc": "HDFC000123"},
        BANK_DESTINATION | {"holderName": "  "},
        BANK_DESTINATION | {"holderName": None},
        BANK_DESTINATION | {"walletNumber": "9876543210"},
        WALLET_DESTINATION | {"walletNumber": "5876543210"},
        {"destType": "mobile_wallet"},
        {},
    ],
)
async def test_malformed_destination_is_refused(backend, student, destination):
    await fund_wallet(backend, student, 100)

    assert read_error(await post_withdrawal(student, 100, destination)) == (422, "invalid_request")


async def test_lower_case_and_spaces_are_normalized(backend, student):
    withdrawal = await create_pending_withdrawal(
        backend, student, accountNumber="0012 3456-789", ifsc=" sbin 00a1234", holderName=" रिया   शर्मा "
    )

    fields = [withdrawal[name] for name in ("lastDigits", "ifsc", "holderName", "institutionName")]
    assert fields == ["6789", "SBIN00A1234", "रिया शर्मा", "State Bank of India"]


async def test_unknown_bank_does_not_block(backend, student):
    withdrawal = await create_pending_withdrawal(backend, student, ifsc="ZZZZ0000001")

    assert (withdrawal["status"], withdrawal["institutionName"]) == ("pending", None)


@pytest.mark.parametrize(
    ("destination", "number"), [(BANK_DESTINATION, "1234567890"), (WALLET_DESTINATION, "9876543210")]
)
async def test_student_routes_mask_the_number(backend, student, destination, number):
    withdrawal = await create_pending_withdrawal(backend, student, destination=destination)

    assert number not in str(withdrawal)
    for path in ("/wallet", "/withdrawals", f"/withdrawals/{withdrawal['id']}", "/withdrawals/options"):
        body = (await student.get(path)).text
        assert "••••" in body
        assert number not in body


@pytest.mark.usefixtures("withdrawal")
@pytest.mark.parametrize("table", ["withdrawals", "saved_destinations"])
async def test_destination_is_encrypted_at_rest(backend, table):
    [row_text] = await backend.fetch_all(text(f"SELECT {table}::text FROM {table}"))

    for name in ("accountNumber", "holderName"):
        assert BANK_DESTINATION[name] not in row_text
        assert BANK_DESTINATION[name].encode().hex() not in row_text


@pytest.mark.usefixtures("withdrawal")
async def test_ciphertext_is_bound_to_its_owner(backend, reviewer):
    [row] = await backend.fetch_all(select(Withdrawal))
    row.user_id = reviewer.id

    with pytest.raises(InvalidTag):
        decrypt_destination(backend.runtime.settings, row)


async def test_saved_destination_needs_no_code_in_an_old_session(backend, student):
    await save_destination(backend, student)
    [saved] = await list_saved_destinations(student)
    backend.clock.advance(days=30)

    withdrawal = read_json(await post_withdrawal(student, 100, {"destinationId": saved["id"]}))

    assert withdrawal["lastDigits"] == "3456"
    assert await list_saved_destinations(student) == [saved]


async def test_new_destination_needs_a_code_once_the_session_is_over_a_day_old(backend, student):
    await fund_wallet(backend, student, 300)
    backend.clock.advance(days=1, seconds=1)
    assert read_error(await post_withdrawal(student, 100)) == (403, "confirmation_required")

    response = await post_withdrawal(student, 100, confirmationCode=await request_code(backend, student))

    assert read_json(response)["status"] == "pending"


async def test_incorrect_code_holds_and_saves_nothing(backend, student):
    await fund_wallet(backend, student, 300)
    backend.clock.advance(days=2)
    incorrect_code = f"{(int(await request_code(backend, student)) + 1) % 10**6:06d}"

    response = await post_withdrawal(student, 100, confirmationCode=incorrect_code)

    assert read_error(response) == (400, "incorrect_code")
    assert await read_balance(backend, student) == 300
    assert await list_saved_destinations(student) == []


async def test_code_confirms_one_destination_only(backend, student):
    backend.clock.advance(days=2)
    code = await request_code(backend, student)
    await save_destination(backend, student, confirmationCode=code)

    response = await post_withdrawal(student, 100, WALLET_DESTINATION, confirmationCode=code)

    assert read_error(response) == (400, "expired_code")


async def test_only_the_five_latest_destinations_are_kept(backend, student):
    for digit in "123456":
        backend.clock.advance(seconds=1)
        await save_destination(backend, student, accountNumber=digit * 9)

    assert [saved["lastDigits"][0] for saved in await list_saved_destinations(student)] == list("65432")


async def test_destination_is_not_saved_on_request(backend, student):
    await save_destination(backend, student, shouldSaveDestination=False)

    assert await list_saved_destinations(student) == []


async def test_only_its_owner_can_use_or_delete_a_saved_destination(backend, student):
    await save_destination(backend, student)
    [saved] = await list_saved_destinations(student)
    path = f"/withdrawals/destinations/{saved['id']}"
    other = await backend.create_student()

    assert (await post_withdrawal(other, 100, {"destinationId": saved["id"]})).status_code == 404
    assert (await other.delete(path)).status_code == 404
    assert (await student.delete(path)).status_code == 204
    assert await list_saved_destinations(student) == []


async def test_erasing_removes_one_users_saved_destinations(backend, student):
    other = await backend.create_student()
    await save_destination(backend, student)
    await save_destination(backend, other)

    async with backend.begin_transaction() as session:
        await erase_saved_destinations(session, student.id)

    assert await list_saved_destinations(student) == []
    assert len(await list_saved_destinations(other)) == 1
