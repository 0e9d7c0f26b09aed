"""Reads the rows of a bank's result file. It knows the file's format and nothing about the database."""

import csv
import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from pydantic import ValidationError

from kasauti.spreadsheets.tables import (
    DELIMITERS,
    TableRow,
    UnreadableFileError,
    collect_rows,
    decode_text,
    read_records,
)
from kasauti.spreadsheets.workbooks import ZIP_SIGNATURE, read_workbook
from kasauti.withdrawals.models import WithdrawalStatus
from kasauti.withdrawals.schemas import MAX_REASON_LENGTH, PayoutResult, PayoutRowError

# Titles are compared by their letters alone. Where a file has several of one column, the earlier here wins.
COLUMN_TITLES = {
    "reference": (
        *("reference", "customerreference", "customerreferencenumber", "customerrefno", "clientreference"),
        *("paymentreference", "referencenumber", "referenceno", "refno"),
    ),
    "status": ("status", "paymentstatus", "transactionstatus", "result"),
    "bank_reference": (
        *("bankreference", "utr", "utrnumber", "utrno"),
        *("bankreferencenumber", "bankreferenceno", "bankrefno"),
    ),
    "reason": ("reason", "returnreason", "failurereason", "rejectreason", "remarks"),
    "amount": ("amountinr", "amount", "amountrs", "transactionamount"),
}
# None means that the bank has no result yet.
STATUSES = {
    **dict.fromkeys(
        ["paid", "success", "successful", "processed", "executed", "credited", "completed"],
        WithdrawalStatus.PAID,
    ),
    **dict.fromkeys(["returned", "failed", "failure", "rejected", "reversed"], WithdrawalStatus.RETURNED),
    **dict.fromkeys(["pending", "processing", "inprocess", "inprogress"]),
}
EMPTY_MARKERS = {"-", "na", "n/a", "null", "#n/a"}
REFERENCE_PATTERN = re.compile(r"KW[0-9]{8,}")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9.]+E\+[0-9]+", re.IGNORECASE)
# Commas must form Indian or international groups, so that "300,00" is not read as 30000.
AMOUNT_PATTERN = re.compile(
    r"(?:₹|rs\.?|inr)?([0-9]+(?:(?:,[0-9]{2,3})*,[0-9]{3})?(?:\.[0-9]{1,2})?)(?:/-)?", re.IGNORECASE
)


@dataclass(frozen=True)
class ResultRow:
    row_number: int
    reference: str
    amount_inr: Decimal | None
    result: PayoutResult


@dataclass(frozen=True)
class ResultFile:
    rows: list[ResultRow]
    errors: list[PayoutRowError]


def normalize_title(text: str) -> str:
    return "".join(filter(str.isalnum, text.lower()))


def find_columns(cells: Sequence[str]) -> dict[str, int]:
    """Return the index of each column, or nothing if `cells` is not a header row."""
    titles = [normalize_title(cell) for cell in cells]
    columns = {}
    for name, aliases in COLUMN_TITLES.items():
        if indexes := [titles.index(alias) for alias in aliases if alias in titles]:
            columns[name] = indexes[0]
    return columns if {"reference", "status"} <= columns.keys() else {}


def read_csv_rows(text: str) -> list[TableRow]:
    """The delimiter is the one that yields a header row."""
    try:
        for delimiter in DELIMITERS:
            if any(map(find_columns, read_records(text, delimiter, strict=False))):
                records = enumerate(read_records(text, delimiter, strict=True), start=1)
                return collect_rows(TableRow(number, cells) for number, cells in records)
    except csv.Error as error:
        raise UnreadableFileError(f"The file is not valid CSV ({error})") from error
    return []


def read_rows(content: bytes) -> list[TableRow]:
    if not content.startswith(ZIP_SIGNATURE):
        return read_csv_rows(decode_text(content))
    tables = read_workbook(content)
    result_tables = [table for table in tables if any(find_columns(row.cells) for row in table.rows)]
    return [row for table in result_tables for row in table.rows]


def read_cell(row: TableRow, index: int | None) -> str:
    text = "" if index is None else " ".join(row.get_cell(index).split())
    return "" if text.lower() in EMPTY_MARKERS else text


def parse_amount(text: str) -> Decimal | None:
    if not text:
        return None
    match = AMOUNT_PATTERN.fullmatch(text.replace(" ", ""))
    if match is None:
        raise ValueError(f"Amount {text!r} is not a number of rupees; expected the form 1200 or 1,200.00")
    return Decimal(match[1].replace(",", ""))


def parse_status(values: dict[str, str]) -> WithdrawalStatus | None:
    """Return None for a row without a result: a blank, a total, a note or a pending transfer."""
    if not values["status"]:
        # Skipping this row would put a paid transfer into the next export.
        if values["bank_reference"] and REFERENCE_PATTERN.fullmatch(values["reference"].upper()):
            raise ValueError("The row has a Bank reference but no Status; expected Paid, Returned or Pending")
        return None
    status_name = normalize_title(values["status"])
    if status_name not in STATUSES:
        raise ValueError(f"Status {values['status']!r} is unknown; expected Paid, Returned or Pending")
    return STATUSES[status_name]


def parse_result(status: WithdrawalStatus, values: dict[str, str]) -> PayoutResult:
    if status == WithdrawalStatus.PAID:
        # The apostrophe is a spreadsheet's text marker, which protects leading zeros.
        bank_reference = values["bank_reference"].removeprefix("'")
        fields = {"bank_reference": bank_reference}
        if SCIENTIFIC_NOTATION_PATTERN.fullmatch(bank_reference):
            raise ValueError(
                f"A spreadsheet rounded the Bank reference to {bank_reference}; import the bank's original "
                "file, or format the column as Text and type it again"
            )
        found_text = bank_reference or "a blank"
        message = f"A paid row needs a Bank reference of 4-64 letters or digits, not {found_text}"
    else:
        fields = {"reason": values["reason"]}
        message = f"A returned row needs a Reason of up to {MAX_REASON_LENGTH} characters"
    try:
        return PayoutResult.model_validate({"status": status, **fields})
    except ValidationError:
        raise ValueError(message) from None


def parse_row(row_number: int, values: dict[str, str]) -> ResultRow | None:
    status = parse_status(values)
    if status is None:
        return None
    reference = values["reference"].upper()
    if not REFERENCE_PATTERN.fullmatch(reference):
        raise ValueError(f"Reference {values['reference']!r} is not of the form KW00000001")
    return ResultRow(row_number, reference, parse_amount(values["amount"]), parse_result(status, values))


def parse_result_file(content: bytes) -> ResultFile:
    """Rows above the first header row are titles. A later header row starts a new page."""
    try:
        rows = read_rows(content)
    except UnreadableFileError as error:
        return ResultFile([], [PayoutRowError(row=error.row_number or 1, message=error.message)])
    if not rows:
        return ResultFile([], [PayoutRowError(row=1, message="No row has the titles Reference and Status")])

    columns: dict[str, int] = {}
    result_file = ResultFile([], [])
    for row in rows:
        if header_columns := find_columns(row.cells):
            columns = header_columns
        elif columns:
            values = {name: read_cell(row, columns.get(name)) for name in COLUMN_TITLES}
            try:
                if result_row := parse_row(row.number, values):
                    result_file.rows.append(result_row)
            except ValueError as error:
                result_file.errors.append(PayoutRowError(row=row.number, message=str(error)))
    return result_file
