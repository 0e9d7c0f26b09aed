"""Reads an XLSX workbook's cells as the text that the spreadsheet shows."""

import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, time, timedelta
from decimal import Decimal
from fractions import Fraction
from typing import Any

from openpyxl import load_workbook
from openpyxl.cell.rich_text import CellRichText, TextBlock
from openpyxl.utils.escape import unescape

from kasauti.spreadsheets.tables import MAX_COLUMN_COUNT, Table, TableRow, UnreadableFileError, collect_rows

MAX_UNCOMPRESSED_SIZE_BYTES = 30 * 1024 * 1024
MAX_SHEET_COUNT = 20
ZIP_SIGNATURE = b"PK\x03\x04"
# A spreadsheet stores this many significant digits; more are binary rounding noise.
SIGNIFICANT_DIGIT_COUNT = 15
DECIMAL_FORMAT_PATTERN = re.compile(r"(?:#,##)?0(?:\.(0+))?(%?)")
FRACTION_FORMAT_PATTERN = re.compile(r"\?/[?0-9]")
TAGS_BY_ALIGNMENT = {"superscript": "sup", "subscript": "sub"}
# What Excel and WPS store as the value of a cell that holds a picture.
CELL_PICTURE_VALUES = ("#VALUE!", "=DISPIMG(")
CELL_PICTURE_MESSAGE = (
    "The cell holds a picture or the spreadsheet error #VALUE!. For a picture, choose Place over Cells. "
    "Otherwise format the cell as Text and type it again."
)


def format_number(value: float, number_format: str) -> str:
    """Keep the trailing zeros and percent sign of the cell's format, but never round digits away."""
    text = f"{value:.{SIGNIFICANT_DIGIT_COUNT}g}"
    if FRACTION_FORMAT_PATTERN.search(number_format):
        return str(Fraction(value).limit_denominator())
    match = DECIMAL_FORMAT_PATTERN.fullmatch(number_format)
    if not match:
        return text
    zeros, percent_sign = match[1] or "", match[2]
    number = (Decimal(text) * (100 if percent_sign else 1)).normalize()
    padded_text = f"{number:.{len(zeros)}f}"
    return (padded_text if Decimal(padded_text) == number else f"{number:f}") + percent_sign


def format_text_run(run: str | TextBlock) -> str:
    tag = isinstance(run, TextBlock) and TAGS_BY_ALIGNMENT.get(str(run.font.vertAlign))
    return f"<{tag}>{run}</{tag}>" if tag else str(run)


def format_cell(cell: Any) -> str:  # noqa: ANN401
    match cell.value:
        case None:
            return ""
        case bool(value):
            return str(value).upper()
        case int(value) | float(value):
            return format_number(value, cell.number_format)
        case CellRichText() as runs:
            return unescape("".join(map(format_text_run, runs))).replace("\0", "").strip()
        case value:
            return unescape(str(value)).replace("\0", "").strip()


def find_cell_error(cell: Any) -> str | None:  # noqa: ANN401
    if isinstance(cell.value, date | time | timedelta):
        return (
            f"The spreadsheet turned this cell into a date or time ({cell.value}). "
            "Format the cell as Text and type it again."
        )
    if isinstance(cell.value, str) and cell.value.startswith(CELL_PICTURE_VALUES):
        return CELL_PICTURE_MESSAGE
    if cell.data_type == "e":
        return f"The cell holds the spreadsheet error {cell.value}. Format it as Text and type it again."
    return None


def read_sheet(sheet: Any) -> Table:  # noqa: ANN401
    def generate_rows() -> Iterator[TableRow]:
        for number, row in enumerate(sheet.iter_rows(), 1):
            cells = row[: MAX_COLUMN_COUNT + 1]
            errors = {index: error for index, cell in enumerate(cells) if (error := find_cell_error(cell))}
            yield TableRow(number, [format_cell(cell) for cell in cells], errors)

    # Some programs declare wrong dimensions, which would hide rows.
    sheet.reset_dimensions()
    rows = collect_rows(generate_rows())
    width = max((index + 1 for row in rows for index, cell in enumerate(row.cells) if cell), default=0)
    for row in rows:
        row.cells = (row.cells + [""] * width)[:width]
    return Table(sheet.title, rows)


@contextmanager
def translate_workbook_errors() -> Iterator[None]:
    """openpyxl has no error class of its own for a damaged file: it raises whatever its parsers do."""
    try:
        yield
    except UnreadableFileError:
        raise
    except Exception as error:
        raise UnreadableFileError(
            "The file is damaged or is not an XLSX workbook. Save it as XLSX."
        ) from error


def read_workbook(content: bytes) -> list[Table]:
    """Return the visible sheets that have cells."""
    with translate_workbook_errors():
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            entries = archive.infolist()
        if sum(entry.file_size for entry in entries) > MAX_UNCOMPRESSED_SIZE_BYTES:
            raise UnreadableFileError(
                f"The workbook holds more than {MAX_UNCOMPRESSED_SIZE_BYTES // 2**20} MB of data."
            )
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True, rich_text=True)
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if len(sheets) > MAX_SHEET_COUNT:
            raise UnreadableFileError(f"The workbook has more than {MAX_SHEET_COUNT} sheets.")
        return [table for table in map(read_sheet, sheets) if table.rows]
