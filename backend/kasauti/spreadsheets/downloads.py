"""CSV and XLSX downloads in which a text cell is never evaluated as a formula."""

import csv
import io
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import Literal

from fastapi import Response
from fastapi.concurrency import run_in_threadpool
from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE

SpreadsheetFormat = Literal["csv", "xlsx"]
CellValue = str | int | float | Decimal | None
Rows = Iterable[Sequence[CellValue]]

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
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
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet()

    def build_text_cell(text: str) -> Cell:
        cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub("", text))
        cell.data_type = "s"
        cell.number_format = "@"
        return cell

    for row in rows:
        sheet.append([build_text_cell(value) if isinstance(value, str) else value for value in row])
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


async def build_spreadsheet_response(rows: Rows, file_stem: str, file_format: SpreadsheetFormat) -> Response:
    """`file_stem` goes into a header, so it must not contain users' text."""
    content = await run_in_threadpool(write_csv if file_format == "csv" else write_xlsx, rows)
    headers = {"Content-Disposition": f'attachment; filename="{file_stem}.{file_format}"'}
    return Response(content, media_type=MEDIA_TYPES[file_format], headers=headers)
