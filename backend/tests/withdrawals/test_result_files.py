import pytest

from kasauti.withdrawals.result_files import parse_result_file

HEADER = "Reference;Amount;Status;UTR;Reason"


def parse_rows(*rows):
    return parse_result_file("\n".join([HEADER, *rows]).encode())


@pytest.mark.parametrize("amount", ["120000", "1,20,000", "120,000.00", "₹ 1,20,000", "Rs. 1,20,000/-"])
def test_amount_is_read_in_indian_and_international_forms(amount):
    [row] = parse_rows(f"KW00000001;{amount};Paid;N1234;").rows

    assert row.amount_inr == 120_000


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("KW00000001;-100;Paid;N1234;", "not a number of rupees"),
        ("KW00000001;100.000;Paid;N1234;", "not a number of rupees"),
        ("KW00000001;300,00;Paid;N1234;", "not a number of rupees"),
        ("KW00000001;100;Paid;;", "needs a Bank reference"),
        ("KW00000001;100;Paid;7.01012E+11;", "rounded the Bank reference"),
        ("KW00000001;100;Returned;;", "needs a Reason"),
        ("KW00000001;100;Not paid;N1234;", "is unknown"),
        ("KW00000001;100;✓;N1234;", "is unknown"),
        ("KW00000001;100;;N1234;", "no Status"),
        (";100;Paid;N1234;", "not of the form"),
    ],
)
def test_invalid_row_is_reported_with_its_number(row, expected_message):
    [error] = parse_rows(row).errors

    assert error.row == 2
    assert expected_message in error.message


@pytest.mark.parametrize("row", ["KW00000001;100;;;", "KW00000001;100;In process;N1234;", "Total;100;;;"])
def test_row_without_a_result_is_skipped(row):
    result_file = parse_rows(row)

    assert (result_file.rows, result_file.errors) == ([], [])
