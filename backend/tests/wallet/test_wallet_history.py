import csv
import io
from datetime import datetime
from uuid import uuid4

import pytest

from kasauti.core.clock import INDIA_TIME_ZONE
from kasauti.wallet.models import TransactionType
from tests.support.backend import read_json
from tests.support.wallet import build_titled_paper, fund_wallet, post_entry
from tests.support.withdrawals import post_withdrawal, publish_prize


def read_csv_rows(response):
    assert response.is_success, response.text
    return list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"))))


async def list_transactions(student, **parameters):
    return read_json(await student.get("/wallet/transactions", params=parameters))


async def credit_prize_at(backend, student, amount_inr, *local_time):
    current_time, backend.clock.time = backend.clock.time, datetime(*local_time, tzinfo=INDIA_TIME_ZONE)
    await fund_wallet(backend, student, amount_inr)
    backend.clock.time = current_time


@pytest.fixture
async def active_student(backend, student):
    """Has one entry of each kind, and a balance of ₹500."""
    await fund_wallet(backend, student, 500)
    payment_id = uuid4()
    await post_entry(backend, student, TransactionType.FEE, -49, payment_id)
    await post_entry(backend, student, TransactionType.REVERSAL, 49, payment_id)
    withdrawal = read_json(await post_withdrawal(student, 200))
    await student.post(f"/withdrawals/{withdrawal['id']}/cancel")
    return student


async def test_new_wallet_is_empty(student):
    wallet = read_json(await student.get("/wallet"))

    assert (wallet["balanceInr"], wallet["onHoldInr"], wallet["totalWonInr"]) == (0, 0, 0)
    assert (await list_transactions(student))["items"] == []


async def test_entries_of_one_instant_page_newest_first(active_student):
    first_page = await list_transactions(active_student, limit=3)
    second_page = await list_transactions(active_student, cursor=first_page["nextCursor"])

    amounts = [item["amountInr"] for item in first_page["items"] + second_page["items"]]
    assert amounts == [200, -200, 49, -49, 500]


@pytest.mark.parametrize(
    ("category", "expected_amounts"), [("prizes", [500]), ("fees", [49, -49]), ("withdrawals", [200, -200])]
)
async def test_category_includes_its_reversals(active_student, category, expected_amounts):
    items = (await list_transactions(active_student, category=category))["items"]

    assert [item["amountInr"] for item in items] == expected_amounts


async def test_detail_links_to_its_source_and_gives_the_balance_after_it(active_student):
    _, hold, _, fee, prize = (await list_transactions(active_student))["items"]
    [withdrawal] = read_json(await active_student.get("/withdrawals"))["items"]

    detail = read_json(await active_student.get(f"/wallet/transactions/{hold['id']}"))

    assert (detail["withdrawalId"], detail["testId"]) == (withdrawal["id"], None)
    assert (detail["balanceAfterInr"], detail["description"]) == (300, "HDFC Bank")
    assert (fee["withdrawalId"], fee["attemptId"], prize["attemptId"]) == (None, None, prize["refId"])


async def test_another_student_cannot_read_a_transaction(backend, active_student):
    entry = (await list_transactions(active_student))["items"][0]
    other = await backend.create_student()

    assert (await other.get(f"/wallet/transactions/{entry['id']}")).status_code == 404


async def test_financial_year_starts_at_midnight_on_1_april_in_india(backend, active_student):
    await credit_prize_at(backend, active_student, 10, 2026, 3, 31, 23, 59)
    await credit_prize_at(backend, active_student, 20, 2026, 4, 1, 0, 0)

    summaries = read_json(await active_student.get("/wallet/statements"))["items"]

    assert [list(summary.values()) for summary in summaries] == [
        [2026, 10, 520, 0, 0, 530],
        [2025, 0, 10, 0, 0, 10],
    ]


async def test_statement_runs_from_the_opening_to_the_closing_balance(backend, active_student):
    await credit_prize_at(backend, active_student, 10, 2026, 3, 31)

    rows = read_csv_rows(await active_student.get("/wallet/statement", params={"financialYear": 2026}))

    assert [row[-1] for row in rows[2:]] == ["10", "510", "461", "510", "310", "510", "510"]
    assert (rows[4][0], *rows[4][2:5]) == ("2027-01-10 09:00", "Test fee", "Sample Test", "-49")


async def test_statement_names_what_each_reversal_reverses(active_student):
    rows = read_csv_rows(await active_student.get("/wallet/statement", params={"financialYear": 2026}))

    assert [row[2] for row in rows[5:8]] == ["Fee refunded", "Withdrawal", "Withdrawal reversed"]


async def test_statement_is_in_the_students_language_and_keeps_titles_as_text(backend):
    student = await backend.create_student(language="hi")
    await post_entry(backend, student, TransactionType.PRIZE, 5, exam_paper=build_titled_paper("=1+1"))

    rows = read_csv_rows(await student.get("/wallet/statement", params={"financialYear": 2026}))

    assert rows[3][2:4] == ["इनाम", "'=1+1"]


@pytest.mark.parametrize(
    ("filters", "expected_totals"),
    [({}, [12_000, 520]), ({"minPrizesInr": 10_000}, [12_000]), ({"search": "kabir"}, [12_000])],
)
async def test_winnings_total_each_students_prizes_of_the_year(
    backend, active_student, filters, expected_totals
):
    await credit_prize_at(backend, active_student, 10, 2026, 3, 31)
    await fund_wallet(backend, active_student, 20)
    await fund_wallet(backend, await backend.create_student(display_name="Kabir M."), 12_000)
    reviewer = await backend.create_staff("finance")

    page = read_json(await reviewer.get("/staff/winnings", params={"financialYear": 2026, **filters}))

    assert [item["prizesInr"] for item in page["items"]] == expected_totals


async def test_winnings_are_paged_largest_first(backend):
    for amount_inr in (30, 50, 10, 50, 40, 20):
        await fund_wallet(backend, await backend.create_student(), amount_inr)
    reviewer = await backend.create_staff("finance")
    params = {"financialYear": 2026, "limit": 3}

    first = read_json(await reviewer.get("/staff/winnings", params=params))
    second = read_json(await reviewer.get("/staff/winnings", params=params | {"cursor": first["nextCursor"]}))

    assert [item["prizesInr"] for item in first["items"] + second["items"]] == [50, 50, 40, 30, 20, 10]


async def test_winnings_add_published_prizes_once(backend, student):
    await publish_prize(backend, student, 300)
    await publish_prize(backend, student, 100)
    await backend.run_jobs()
    reviewer = await backend.create_staff("finance")

    [item] = read_json(await reviewer.get("/staff/winnings", params={"financialYear": 2026}))["items"]

    assert (item["prizeCount"], item["prizesInr"], item["largestPrizeInr"]) == (2, 400, 300)


async def test_winnings_export_lists_the_largest_first_with_a_total(backend, active_student):
    await fund_wallet(backend, await backend.create_student(), 12_000)
    reviewer = await backend.create_staff("finance")

    response = await reviewer.post("/staff/winnings/export", params={"financialYear": 2026, "format": "csv"})

    assert [row[4:6] for row in read_csv_rows(response)[1:]] == [["1", "12000"], ["1", "500"], ["2", "12500"]]
