from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from kasauti.accounts.models import TargetExam
from kasauti.core.schemas import ApiModel
from kasauti.questions.drafts import QuestionDraft, SubjectName
from kasauti.questions.imports.columns import ColumnMapping
from kasauti.questions.imports.keys import KeyFormat
from kasauti.questions.imports.models import ImportStatus
from kasauti.spreadsheets.tables import MAX_COLUMN_COUNT, MAX_ROW_COUNT

MAX_SHEET_NAME_LENGTH = 100


class RequiredInput(StrEnum):
    SHEET = "sheet"
    COLUMNS = "columns"
    KEY_FORMAT = "key_format"
    SUBJECT = "subject"


class ImportOptions(ApiModel):
    """The author's answers. What is left out is read from the file, or asked."""

    sheet: Annotated[str, Field(max_length=MAX_SHEET_NAME_LENGTH)] | None = None
    # 0 means that the file has no header.
    header_row: Annotated[int, Field(ge=0, le=MAX_ROW_COUNT)] | None = None
    columns: Annotated[ColumnMapping, Field(max_length=MAX_COLUMN_COUNT)] | None = None
    key_format: KeyFormat | None = None
    default_subject: SubjectName | None = None


class ImportIssue(ApiModel):
    # The line of an Aiken file. None for the whole file.
    row: int | None = None
    # The header as the file spells it. None for the whole row.
    column: str | None = None
    message: str


class ImportSampleRow(ApiModel):
    row: int
    cells: list[str]


class ImportKeyExample(ApiModel):
    row: int
    question: str
    key: str
    options: list[str]
    readings: dict[KeyFormat, int]


class ImportAnalysis(ApiModel):
    """How the file was read, or what must be answered before it can be."""

    required_input: RequiredInput | None = None
    input_reason: str | None = None
    sheets: list[str] = Field(default_factory=list)
    sheet: str | None = None
    header_row: int = 0
    columns: ColumnMapping = Field(default_factory=list)
    ignored_columns: list[str] = Field(default_factory=list)
    sample_rows: list[ImportSampleRow] = Field(default_factory=list)
    key_format: KeyFormat | None = None
    possible_key_formats: list[KeyFormat] = Field(default_factory=list)
    key_examples: list[ImportKeyExample] = Field(default_factory=list)
    # Import field -> the header as the file spells it.
    column_names: dict[str, str] = Field(default_factory=dict)
    file_errors: list[ImportIssue] = Field(default_factory=list)
    file_warnings: list[ImportIssue] = Field(default_factory=list)


class QuestionImportDetail(ApiModel):
    id: UUID
    file_name: str
    exam: TargetExam
    test_id: UUID | None
    status: ImportStatus
    row_count: int
    processed_row_count: int
    # The rows without errors.
    question_count: int
    duplicate_count: int
    errors: list[ImportIssue]
    warnings: list[ImportIssue]
    options: ImportOptions
    analysis: ImportAnalysis
    committed_at: datetime | None
    committed_count: int | None


class QuestionImportRowPreview(ApiModel):
    row: int
    draft: QuestionDraft | None
    excerpt: str | None
    content: dict[str, Any]
    solution: dict[str, Any]
    errors: list[ImportIssue]
    warnings: list[ImportIssue]


class ImportCommitRequest(ApiModel):
    skip_invalid_rows: bool = False
    # Use the bank's question for a row that repeats it with the same answer.
    reuse_duplicates: bool = False
