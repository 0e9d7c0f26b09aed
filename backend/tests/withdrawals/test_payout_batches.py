import asyncio
import csv
import io

import pytest
from openpyxl import load_workbook
from sqlalchemy import select

from kasauti.accounts.models import AuditEntry
from tests.support.backend import read_error, read_json
from tests.support.wallet import read_balance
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

HEADER = "Reference,Amount,Status,UTR,Reason"


@pytest.fixture
async def batch_path(reviewer, withdrawal):
    return await create_batch(reviewer, withdrawal)


async def upload_results(reviewer, path, content):
    return await reviewer.post(path, files={"file": ("results", content)})


async def import_rows(reviewer, batch_path, *rows):
    return await upload_results(reviewer, f"{batch_path}/results", "\n".join([HEADER, *rows]))


async def export_csv_rows(reviewer, batch_path):
    response = await reviewer.post(f"{batch_path}/export", params={"format": "csv"})
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


async def export_workbook(reviewer, batch_path):
    return load_workbook(io.BytesIO((await reviewer.post(f"{batch_path}/export")).content))


async def test_concurrent_batches_take_each_withdrawal_once(backend, reviewer, withdrawal):
    await create_pending_withdrawal(backend, await backend.create_student())
    await post_approval(reviewer, withdrawal)

    responses = await asyncio.gather(*(reviewer.post("/staff/payout-batches", json={}) for _ in range(4)))

    assert [read_error(r) for r in responses if r.is_error] == [(409, "no_approved_withdrawals")] * 3
    [batch] = read_json(await reviewer.get("/staff/payout-batches"))["items"]
    assert batch["total"] == batch["awaitingBank"] == {"count": 1, "amountInr": 300}


async def test_batch_can_be_limited_to_one_destination_type(backend, reviewer, withdrawal):
    other = await create_pending_withdrawal(backend, await backend.create_student(), 100, WALLET_DESTINATION)
    await post_approval(reviewer, withdrawal)
    await post_approval(reviewer, other)

    batch = read_json(await reviewer.post("/staff/payout-batches", json={"destType": "mobile_wallet"}))

    row, total = await export_csv_rows(reviewer, f"/staff/payout-batches/{batch['id']}")
    assert (row["Wallet number"], row["Institution"]) == ("9876543210", "Paytm")
    assert (total["Reference"], total["Amount (INR)"]) == ("Total", "100")


@pytest.mark.usefixtures("batch_path")
async def test_withdrawal_in_a_batch_cannot_be_rejected(reviewer, withdrawal):
    response = await post_rejection(reviewer, withdrawal, expectedStatus="approved")

    assert read_error(response) == (409, "withdrawal_in_batch")


async def test_exports_keep_leading_zeros_and_a_formula_as_text(backend, student, reviewer):
    batch_path = await create_batch(
        reviewer, await create_pending_withdrawal(backend, student, holderName="=1+1")
    )

    sheet = (await export_workbook(reviewer, batch_path)).active
    csv_row, _ = await export_csv_rows(reviewer, batch_path)

    assert [(cell.value, cell.data_type) for cell in sheet[2][4:6]] == [
        ("=1+1", "s"),
        ("001234567890123456", "s"),
    ]
    assert [cell.value for cell in sheet[3][:2]] == ["Total", 300]
    assert (csv_row["Holder name"], csv_row["Account number"]) == ("'=1+1", "001234567890123456")


async def test_export_is_audited(backend, reviewer, batch_path):
    await export_csv_rows(reviewer, batch_path)

    assert "export_payout_batch" in await backend.fetch_all(select(AuditEntry.action))
    assert read_json(await reviewer.get(batch_path))["lastExportedAt"] is not None


async def test_later_export_omits_withdrawals_that_have_a_result(backend, reviewer, withdrawal):
    unpaid = await create_pending_withdrawal(backend, await backend.create_student(), 100)
    batch_path = await create_batch(reviewer, withdrawal, unpaid)
    await post_payout_result(reviewer, batch_path, withdrawal, status="paid", bankReference="UTR1")

    rows = await export_csv_rows(reviewer, batch_path)

    assert [row["Reference"] for row in rows] == [unpaid["reference"], "Total"]


async def test_import_marks_paid_and_returned_and_repeating_it_changes_nothing(
    backend, student, reviewer, withdrawal
):
    other = await backend.create_student()
    returned = await create_pending_withdrawal(backend, other, 100)
    batch_path = await create_batch(reviewer, withdrawal, returned)
    rows = [
        f"{withdrawal['reference']},300,Paid,N0123,",
        f"{returned['reference']},100,Failed,,Account closed",
    ]

    responses = await asyncio.gather(*(import_rows(reviewer, batch_path, *rows) for _ in range(2)))

    assert sorted(read_json(response)["unchangedCount"] for response in responses) == [0, 2]
    assert (await read_withdrawal(student, withdrawal))["bankReference"] == "N0123"
    assert (await read_withdrawal(other, returned))["reason"] == "Account closed"
    assert (await read_balance(backend, student), await read_balance(backend, other)) == (0, 100)
    assert read_error(await reviewer.post(f"{batch_path}/export")) == (409, "payout_batch_settled")


async def test_exported_workbook_can_be_filled_in_and_imported(student, reviewer, withdrawal, batch_path):
    workbook = await export_workbook(reviewer, batch_path)
    workbook.active["I2"], workbook.active["J2"] = "SUCCESS", 701012345678
    workbook.save(buffer := io.BytesIO())

    read_json(await upload_results(reviewer, f"{batch_path}/results", buffer.getvalue()))

    assert (await read_withdrawal(student, withdrawal))["bankReference"] == "701012345678"


async def test_bank_report_with_titles_and_semicolons_is_read(student, reviewer, withdrawal, batch_path):
    content = (
        "Bulk payment report\r\n\r\nUTR No.;Customer Ref No;Amount (Rs);Transaction Status\r\n"
        f"'0012345678; {withdrawal['reference'].lower()} ;Rs. 300.00;Executed\r\n;Total;300.00;\r\n"
    )

    read_json(await upload_results(reviewer, f"{batch_path}/results", content))

    assert (await read_withdrawal(student, withdrawal))["bankReference"] == "0012345678"


async def test_preview_changes_nothing(student, reviewer, withdrawal, batch_path):
    content = f"{HEADER}\n{withdrawal['reference']},300,Paid,N0123,"

    outcome = read_json(await upload_results(reviewer, f"{batch_path}/results/preview", content))

    assert (outcome["paid"], outcome["awaitingCount"]) == ({"count": 1, "amountInr": 300}, 0)
    assert (await read_withdrawal(student, withdrawal))["status"] == "approved"


async def test_pending_row_leaves_the_withdrawal_awaiting(reviewer, withdrawal, batch_path):
    outcome = read_json(
        await import_rows(reviewer, batch_path, f"{withdrawal['reference']},300,In process,,")
    )

    assert (outcome["paid"]["count"], outcome["awaitingCount"]) == (0, 1)


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("KW99999999,100,Paid,N1234,", "not in this batch"),
        ("{second},1000,Paid,N1234,", "is for 100"),
        ("{second},100,Paid,,", "needs a Bank reference"),
        ("{first},300,Paid,N9999,", "also in row 2"),
    ],
)
async def test_one_bad_row_imports_nothing(backend, student, reviewer, withdrawal, row, expected_message):
    second = await create_pending_withdrawal(backend, await backend.create_student(), 100)
    batch_path = await create_batch(reviewer, withdrawal, second)
    bad_row = row.format(first=withdrawal["reference"], second=second["reference"])

    response = await import_rows(reviewer, batch_path, f"{withdrawal['reference']},300,Paid,N0123,", bad_row)

    [error] = response.json()["details"]["errors"]
    assert error["row"] == 3
    assert expected_message in error["message"]
    assert (await read_withdrawal(student, withdrawal))["status"] == "approved"


@pytest.mark.parametrize("content", [b"", b"a,b\n1,2", b"PK\x03\x04broken", b"\xff\x00\xfe"])
async def test_unreadable_file_is_refused(reviewer, batch_path, content):
    assert (await upload_results(reviewer, f"{batch_path}/results", content)).status_code == 422


async def test_old_paid_file_does_not_undo_a_later_return(backend, student, reviewer, withdrawal, batch_path):
    paid_row = f"{withdrawal['reference']},300,Paid,N0123,"
    await import_rows(reviewer, batch_path, paid_row)
    await import_rows(reviewer, batch_path, f"{withdrawal['reference']},300,Returned,N0123,Account frozen")

    outcome = read_json(await import_rows(reviewer, batch_path, paid_row))

    assert outcome["unchangedCount"] == 1
    assert (await read_withdrawal(student, withdrawal))["status"] == "returned"
    assert await read_balance(backend, student) == 300


@pytest.mark.parametrize(
    "first_result",
    [{"status": "returned", "reason": "Account closed"}, {"status": "paid", "bankReference": "N0001"}],
)
async def test_payment_that_contradicts_the_recorded_result_is_refused(
    reviewer, withdrawal, batch_path, first_result
):
    read_json(await post_payout_result(reviewer, batch_path, withdrawal, **first_result))

    response = await import_rows(reviewer, batch_path, f"{withdrawal['reference']},300,Paid,N0002,")

    assert read_error(response) == (422, "invalid_payout_results")


async def test_withdrawal_outside_the_batch_takes_no_result(backend, reviewer, batch_path):
    pending = await create_pending_withdrawal(backend, await backend.create_student())

    response = await post_payout_result(reviewer, batch_path, pending, status="paid", bankReference="UTR1")

    assert response.status_code == 404


async def test_preview_separates_returns_of_paid_withdrawals(backend, reviewer, withdrawal):
    unpaid = await create_pending_withdrawal(backend, await backend.create_student(), 100)
    batch_path = await create_batch(reviewer, withdrawal, unpaid)
    await post_payout_result(reviewer, batch_path, withdrawal, status="paid", bankReference="UTR1")
    rows = [f"{returned['reference']},,Failed,,Account closed" for returned in (withdrawal, unpaid)]

    response = await upload_results(reviewer, f"{batch_path}/results/preview", "\n".join([HEADER, *rows]))

    outcome = read_json(response)
    assert outcome["returned"] == {"count": 2, "amountInr": 400}
    assert outcome["returnedAfterPayment"] == {"count": 1, "amountInr": 300}


async def test_reviewer_cannot_enter_the_return_of_their_own_payout(backend, student, withdrawal, batch_path):
    await grant_finance_role(backend, student)

    response = await post_payout_result(student, batch_path, withdrawal, status="returned", reason="Closed")

    assert read_error(response) == (403, "own_withdrawal")


async def test_reviewer_cannot_import_the_return_of_their_own_payout(
    backend, student, withdrawal, batch_path
):
    await grant_finance_role(backend, student)

    response = await import_rows(student, batch_path, f"{withdrawal['reference']},300,Returned,,Closed")

    [error] = response.json()["details"]["errors"]
    assert "your own request" in error["message"]
