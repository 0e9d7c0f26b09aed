"""CSV and XLSX downloads in which a text cell is never evaluated as a formula."""

import csv
import io
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import Literal

from fastapi import Response
from fastapi.concurrency import run_in_threadpool
from xlsxwriter import Workbook

SpreadsheetFormat = Literal["csv", "xlsx"]
CellValue = str | int | float | Decimal | None
Rows = Iterable[Sequence[CellValue]]

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
# In characters. It fits the longest account number.
XLSX_COLUMN_WIDTH = 20
MEDIA_TYPES = {
    "csv": "text/csv; charset=utf-8",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def escape_csv_cell(value: CellValue) -> CellValue:
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value


def unescape_csv_cell(text: str) -> str:
    """Reverse `escape_csv_cell`."""
    return text[1:] if text.startswith("'") and text[1:].startswith(FORMULA_PREFIXES) else text


def write_csv(rows: Rows) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(map(escape_csv_cell, row) for row in rows)
    # Excel reads UTF-8 only after a byte order mark.
    return buffer.getvalue().encode("utf-8-sig")


def write_xlsx(rows: Rows) -> bytes:
    buffer = io.BytesIO()
    with Workbook(buffer, {"constant_memory": True}) as workbook:
        sheet = workbook.add_worksheet()
        sheet.set_column("A:Z", XLSX_COLUMN_WIDTH)
        text_format = workbook.add_format({"num_format": "@"})
        for row_index, row in enumerate(rows):
            for column_index, value in enumerate(row):
                if isinstance(value, str):
                    sheet.write_string(row_index, column_index, value, text_format)
                elif value is not None:
                    sheet.write_number(row_index, column_index, value)
    return buffer.getvalue()


async def build_spreadsheet_response(rows: Rows, file_stem: str, file_format: SpreadsheetFormat) -> Response:
    """`file_stem` goes into a header, so it must not contain users' text."""
    content = await run_in_threadpool(write_csv if file_format == "csv" else write_xlsx, rows)
    headers = {"Content-Disposition": f'attachment; filename="{file_stem}.{file_format}"'}
    return Response(content, media_type=MEDIA_TYPES[file_format], headers=headers)
