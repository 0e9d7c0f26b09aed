"""Finds a table's sheet, header and columns, and splits its rows into records."""

from collections import Counter

from openpyxl.utils import get_column_letter

from kasauti.questions.imports.columns import (
    MIN_KNOWN_HEADER_COUNT,
    ColumnMapping,
    count_known_headers,
    count_missing_option_columns,
    find_mapping_error,
    is_extra_option_header,
    map_headers,
    suggest_mapping,
)
from kasauti.questions.imports.limits import MAX_HEADER_ROW_OFFSET
from kasauti.questions.imports.pictures import attach_pictures, is_picture_header
from kasauti.questions.imports.records import QuestionRecord, describe_option_count
from kasauti.questions.imports.schemas import (
    ImportAnalysis,
    ImportIssue,
    ImportOptions,
    ImportSampleRow,
    RequiredInput,
)
from kasauti.spreadsheets.drawings import Drawing
from kasauti.spreadsheets.tables import Table, TableRow

SAMPLE_DATA_ROW_COUNT = 5
MAX_SAMPLE_CELL_LENGTH = 120


class InputRequiredError(Exception):
    def __init__(self, required_input: RequiredInput, reason: str) -> None:
        super().__init__(reason)
        self.required_input = required_input
        self.reason = reason


def find_header_row(table: Table) -> TableRow | None:
    row = max(table.rows[:MAX_HEADER_ROW_OFFSET], key=lambda candidate: count_known_headers(candidate.cells))
    return row if count_known_headers(row.cells) >= MIN_KNOWN_HEADER_COUNT else None


def select_table(tables: list[Table], options: ImportOptions, analysis: ImportAnalysis) -> Table:
    analysis.sheets = [table.name for table in tables]
    candidates = (
        [table for table in tables if table.name == options.sheet]
        or [table for table in tables if find_header_row(table)]
        or tables
    )
    if len(candidates) > 1:
        raise InputRequiredError(RequiredInput.SHEET, "More than one sheet may hold questions.")
    analysis.sheet = candidates[0].name
    return candidates[0]


def find_usual_width(rows: list[TableRow]) -> int:
    return Counter(len(row.cells) for row in rows).most_common(1)[0][0] if rows else 0


def resolve_columns(table: Table, options: ImportOptions, analysis: ImportAnalysis) -> list[str]:
    """Fill in the header row and columns of `analysis`, and return each column's header."""
    if options.header_row is None:
        header = find_header_row(table)
    else:
        header = next((row for row in table.rows if row.number == options.header_row), None)
    analysis.header_row = header.number if header else options.header_row or 0
    data_rows = [row for row in table.rows if row.number > analysis.header_row]
    headers = header.cells if header else [""] * find_usual_width(data_rows)
    sample_count = min(len(table.rows) - len(data_rows), MAX_HEADER_ROW_OFFSET) + SAMPLE_DATA_ROW_COUNT
    analysis.sample_rows = [
        ImportSampleRow(row=row.number, cells=[cell[:MAX_SAMPLE_CELL_LENGTH] for cell in row.cells])
        for row in table.rows[:sample_count]
    ]

    if options.columns is not None:
        analysis.columns = (options.columns + [None] * len(headers))[: len(headers)]
        reason = find_mapping_error(analysis.columns)
    else:
        analysis.columns = map_headers(headers)
        reason = find_mapping_error(analysis.columns) if header else "The file has no known header row."
        if not reason and may_have_unknown_options(analysis.columns, data_rows):
            reason = "The columns that hold the four options are not all known."
        if reason:
            analysis.columns = suggest_mapping(analysis.columns, data_rows[0].cells if data_rows else [])
    if reason:
        raise InputRequiredError(RequiredInput.COLUMNS, reason)
    return headers


def list_ignored_indexes(mapping: ColumnMapping, rows: list[TableRow]) -> list[int]:
    """Return the columns that have text but no field."""
    return [
        index for index, field in enumerate(mapping) if not field and any(row.get_cell(index) for row in rows)
    ]


def may_have_unknown_options(mapping: ColumnMapping, rows: list[TableRow]) -> bool:
    """Without this check, a file with unknown option headers and keys 1 to 4 would import as numeric."""
    return 0 < count_missing_option_columns(mapping) <= len(list_ignored_indexes(mapping, rows))


def read_record(row: TableRow, mapping: ColumnMapping, extra_option_indexes: list[int]) -> QuestionRecord:
    fields = {index: field.value for index, field in enumerate(mapping[: len(row.cells)]) if field}
    record = QuestionRecord(
        row.number, {name: row.cells[index] for index, name in fields.items() if row.cells[index]}
    )
    record.errors |= {fields[index]: error for index, error in row.cell_errors.items() if index in fields}
    if extra_count := sum(bool(row.get_cell(index)) for index in extra_option_indexes):
        record.errors[None] = describe_option_count(record.count_options() + extra_count)
    return record


def read_table_records(
    table: Table, drawings: list[Drawing], options: ImportOptions, analysis: ImportAnalysis
) -> list[QuestionRecord]:
    headers = resolve_columns(table, options, analysis)
    mapping = analysis.columns
    names = [header or f"Column {get_column_letter(index)}" for index, header in enumerate(headers, 1)]
    analysis.column_names = {field.value: name for field, name in zip(mapping, names, strict=True) if field}
    # A header that is repeated lower down, as when files are joined, is not a question.
    rows = [row for row in table.rows if row.number > analysis.header_row and row.cells != headers]
    ignored_indexes = list_ignored_indexes(mapping, rows)
    analysis.ignored_columns = [names[index] for index in ignored_indexes]
    extra_option_indexes = [index for index in ignored_indexes if is_extra_option_header(headers[index])]
    picture_indexes = [index for index in ignored_indexes if is_picture_header(headers[index])]
    max_width = max(len(headers), find_usual_width(rows))

    records = []
    for row in rows:
        record = read_record(row, mapping, extra_option_indexes)
        record.errors |= {
            names[index]: row.cell_errors[index] for index in picture_indexes if index in row.cell_errors
        }
        if len(row.cells) > max_width or any(row.cells[len(headers) :]):
            record.errors = {
                None: f"The row has {len(row.cells)} cells, not {len(headers)}. "
                "Put quotation marks around text that contains the separator."
            }
        if record.cells or record.errors:
            records.append(record)
        else:
            analysis.file_warnings.append(
                ImportIssue(
                    row=row.number, message="The row has text only in ignored columns, so it is skipped."
                )
            )
    analysis.file_warnings += attach_pictures(records, drawings, mapping, headers)
    return records
