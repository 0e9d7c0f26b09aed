"""The rows of a CSV file or worksheet, as text."""

import csv
import io
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field

from kasauti.spreadsheets.downloads import unescape_csv_cell

DELIMITERS = ",;\t|"
# Includes title rows and empty rows.
MAX_ROW_COUNT = 5_000
MAX_COLUMN_COUNT = 100


class UnreadableFileError(Exception):
    def __init__(self, message: str, row_number: int | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.row_number = row_number


@dataclass
class TableRow:
    # Starts at 1, as a spreadsheet shows it.
    number: int
    cells: list[str]
    # Column index -> why the cell's value cannot be trusted.
    cell_errors: dict[int, str] = field(default_factory=dict)

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass
class Table:
    name: str
    rows: list[TableRow]


def collect_rows(rows: Iterable[TableRow]) -> list[TableRow]:
    """Drop empty rows, and stop at the first row beyond the limits."""
    filled_rows = []
    for row in rows:
        if not any(row.cells):
            continue
        if row.number > MAX_ROW_COUNT:
            raise UnreadableFileError(f"The file has more than {MAX_ROW_COUNT:,} rows.", row.number)
        if any(row.cells[MAX_COLUMN_COUNT:]):
            raise UnreadableFileError(f"The row has more than {MAX_COLUMN_COUNT} columns.", row.number)
        del row.cells[MAX_COLUMN_COUNT:]
        filled_rows.append(row)
    return filled_rows


def decode_text(content: bytes) -> str:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise UnreadableFileError(
            'The file is not UTF-8 text or an XLSX workbook. Save it as XLSX or as "CSV UTF-8".'
        ) from error
    if "\0" in text:
        raise UnreadableFileError('The file has NUL characters. Save it as XLSX or as "CSV UTF-8".')
    return text


def read_records(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    return csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=strict
    )


def read_csv_table(text: str, delimiter: str) -> Table:
    def generate_rows() -> Iterator[TableRow]:
        number = 0
        try:
            for number, record in enumerate(read_records(text, delimiter, strict=True), 1):
                yield TableRow(number, [unescape_csv_cell(cell.strip()) for cell in record])
        except csv.Error as error:
            raise UnreadableFileError(
                f"The row is not valid CSV ({error}). Close each quotation mark, and write one inside "
                'a quoted cell as "".',
                number + 1,
            ) from error

    return Table("", collect_rows(generate_rows()))
