"""Parses a question file into drafts. It uses no database and typesets nothing."""

from dataclasses import dataclass, field
from itertools import islice

from kasauti.accounts.models import Language, TargetExam
from kasauti.questions.drafts import QuestionDraft
from kasauti.questions.imports.aiken import is_aiken_text, read_aiken_records
from kasauti.questions.imports.delimiters import choose_delimiter, has_csv_header
from kasauti.questions.imports.keys import KeyFormat, list_possible_formats
from kasauti.questions.imports.layout import (
    InputRequiredError,
    read_table_records,
    select_table,
)
from kasauti.questions.imports.limits import MAX_QUESTION_COUNT
from kasauti.questions.imports.records import QuestionRecord, build_draft, check_cell_lengths
from kasauti.questions.imports.schemas import (
    ImportAnalysis,
    ImportIssue,
    ImportKeyExample,
    ImportOptions,
    RequiredInput,
)
from kasauti.spreadsheets.drawings import read_drawings
from kasauti.spreadsheets.tables import UnreadableFileError, decode_text, read_csv_table
from kasauti.spreadsheets.workbooks import ZIP_SIGNATURE, read_workbook

KEY_EXAMPLE_COUNT = 3


@dataclass
class ParsedRow:
    row_number: int
    draft: QuestionDraft | None
    errors: list[ImportIssue]
    warnings: list[ImportIssue]


@dataclass
class ParsedFile:
    analysis: ImportAnalysis
    rows: list[ParsedRow] = field(default_factory=list)


def build_issue(
    analysis: ImportAnalysis, row_number: int, field_name: str | None, message: str
) -> ImportIssue:
    # A question in Hindi only may be in the unsuffixed columns.
    names = analysis.column_names
    column = field_name and (names.get(field_name) or names.get(field_name.removesuffix("_hi"), field_name))
    return ImportIssue(row=row_number, column=column, message=message)


def read_workbook_records(
    content: bytes, options: ImportOptions, analysis: ImportAnalysis
) -> list[QuestionRecord]:
    tables = read_workbook(content)
    if not tables:
        return []
    table = select_table(tables, options, analysis)
    return read_table_records(table, read_drawings(content, table.name), options, analysis)


def read_file_records(
    content: bytes, options: ImportOptions, analysis: ImportAnalysis
) -> list[QuestionRecord]:
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook_records(content, options, analysis)
    text = decode_text(content)
    if not has_csv_header(text) and is_aiken_text(text):
        analysis.key_format = KeyFormat.LETTER
        return list(islice(read_aiken_records(text), MAX_QUESTION_COUNT + 1))
    table = read_csv_table(text, choose_delimiter(text))
    return read_table_records(table, [], options, analysis) if table.rows else []


def resolve_key_format(
    records: list[QuestionRecord], options: ImportOptions, analysis: ImportAnalysis
) -> KeyFormat:
    keyed_records = [(record, readings) for record in records if (readings := record.get_key_readings())]
    analysis.possible_key_formats = list_possible_formats([readings for _, readings in keyed_records])
    keyed_records.sort(key=lambda pair: -len(set(pair[1].values())))
    analysis.key_examples = [
        ImportKeyExample(
            row=record.row_number,
            question=record.cells.get("question") or record.cells.get("question_hi", ""),
            key=record.cells["answer"],
            options=max(map(record.list_options, Language), key=all),
            readings=readings,
        )
        for record, readings in keyed_records[:KEY_EXAMPLE_COUNT]
    ]
    key_format = options.key_format or analysis.key_format
    if key_format is None and len(analysis.possible_key_formats) > 1:
        example = analysis.key_examples[0]
        raise InputRequiredError(
            RequiredInput.KEY_FORMAT,
            f'The answer "{example.key}" in row {example.row} can be read in more than one way.',
        )
    analysis.key_format = key_format or analysis.possible_key_formats[0]
    return analysis.key_format


def parse_rows(
    content: bytes, exam: TargetExam, options: ImportOptions, analysis: ImportAnalysis
) -> list[ParsedRow]:
    records = read_file_records(content, options, analysis)
    if not records:
        raise UnreadableFileError("The file has no questions.")
    if len(records) > MAX_QUESTION_COUNT:
        raise UnreadableFileError(f"The file has more than {MAX_QUESTION_COUNT:,} questions. Split it.")
    for record in records:
        check_cell_lengths(record)
    key_format = resolve_key_format(records, options, analysis)
    has_subjects = any("subject" in record.cells for record in records)
    has_hindi_columns = "question_hi" in analysis.column_names

    rows = []
    for record in records:
        draft = build_draft(record, exam, options.default_subject or "", key_format, has_hindi_columns)
        if draft and has_subjects and draft.subject and "subject" not in record.cells:
            record.warnings["subject"] = f"The subject is empty, so {draft.subject} is used."
        errors, warnings = (
            [build_issue(analysis, record.row_number, name, message) for name, message in messages.items()]
            for messages in (record.errors, record.warnings)
        )
        rows.append(ParsedRow(record.row_number, draft, errors, warnings))
    if not has_subjects and not options.default_subject and any(row.draft for row in rows):
        raise InputRequiredError(RequiredInput.SUBJECT, "The file does not name a subject.")
    return rows


def parse_question_file(content: bytes, exam: TargetExam, options: ImportOptions) -> ParsedFile:
    parsed = ParsedFile(ImportAnalysis())
    try:
        parsed.rows = parse_rows(content, exam, options, parsed.analysis)
    except InputRequiredError as error:
        parsed.analysis.required_input = error.required_input
        parsed.analysis.input_reason = error.reason
    except UnreadableFileError as error:
        parsed.analysis.file_errors.append(ImportIssue(row=error.row_number, message=error.message))
    return parsed
