import io
from decimal import Decimal

import pytest
from openpyxl import load_workbook

from kasauti.spreadsheets.downloads import write_xlsx


def write_and_read_row(row):
    return load_workbook(io.BytesIO(write_xlsx([row]))).active[1]


@pytest.mark.parametrize(
    "text", ["=1+1", "{=A1}", "https://example.com", "007", "<r><t>a</t></r>", " मीरा\nशर्मा "]
)
def test_xlsx_stores_text_unchanged(text):
    (cell,) = write_and_read_row([text])

    assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)


def test_xlsx_stores_numbers_as_numbers():
    cells = write_and_read_row([0, -2.5, None, Decimal("99.25")])

    assert [cell.value for cell in cells] == [0, -2.5, None, 99.25]
