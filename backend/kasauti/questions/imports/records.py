"""Turns one question's cells, from any file format, into a draft."""

import re
from dataclasses import dataclass, field
from typing import Any, TypeVar

from pydantic import ValidationError

from kasauti.accounts.models import Language, TargetExam
from kasauti.questions.drafts import (
    FIELD_SUFFIXES,
    MAX_KEY_DECIMAL_PLACES,
    MAX_KEY_DIGIT_COUNT,
    MAX_OPTION_LENGTH,
    MAX_SUBJECT_LENGTH,
    MAX_TEXT_LENGTH,
    MAX_TOPIC_LENGTH,
    OPTION_FIELDS,
    QuestionDraft,
    find_draft_errors,
    find_draft_warnings,
    normalize_draft,
)
from kasauti.questions.imports.columns import normalize_name
from kasauti.questions.imports.keys import KeyFormat, KeyReadings, parse_numeric_key, read_key, resolve_key
from kasauti.questions.models import OPTION_LETTERS, Difficulty, QuestionType
from kasauti.syllabus.service import SYLLABUS

ValueT = TypeVar("ValueT")

MAX_QUOTED_LENGTH = 60
DEVANAGARI_PATTERN = re.compile("[\u0900-\u097f]")
LATIN_PATTERN = re.compile("[A-Za-z]")
# Formulas, LaTeX commands and the addresses of figures.
MARKUP_PATTERN = re.compile(r"\$[^$]*\$|\\[A-Za-z]+|upload:[0-9a-f-]+")
TEXT_FIELDS = ["question", *OPTION_FIELDS, "solution"]
MAX_LENGTHS = {"subject": MAX_SUBJECT_LENGTH, "topic": MAX_TOPIC_LENGTH, "option": MAX_OPTION_LENGTH}


def index_spellings(spellings_by_value: dict[ValueT, str]) -> dict[str, ValueT]:
    return {spelling: value for value, text in spellings_by_value.items() for spelling in text.split()}


TYPES = index_spellings(
    {
        QuestionType.SINGLE: "single singlechoice singlecorrect mcq scq multiplechoice objective",
        QuestionType.NUMERIC: "numeric numerical numericalvalue number integer nat",
    }
)
DIFFICULTIES = index_spellings(
    {
        Difficulty.EASY: "easy e आसान सरल",
        Difficulty.MEDIUM: "medium moderate m मध्यम",
        Difficulty.HARD: "hard difficult tough h कठिन",
    }
)
SUBJECTS = index_spellings(
    {
        "Physics": "physics phy भौतिकी भौतिकविज्ञान",
        "Chemistry": "chemistry chem रसायन रसायनविज्ञान",
        "Mathematics": "mathematics maths math गणित",
        "Biology": "biology bio botany zoology जीवविज्ञान",
        "General Studies": "generalstudies gs सामान्यअध्ययन",
        "CSAT": "csat",
    }
)


@dataclass
class QuestionRecord:
    # The spreadsheet row, or the first line of an Aiken question.
    row_number: int
    # Import field -> non-empty text.
    cells: dict[str, str]
    # Import field, or None for the whole row -> message.
    errors: dict[str | None, str] = field(default_factory=dict)
    warnings: dict[str | None, str] = field(default_factory=dict)

    def list_options(self, language: Language) -> list[str]:
        return [self.cells.get(name + FIELD_SUFFIXES[language], "") for name in OPTION_FIELDS]

    def count_options(self) -> int:
        return sum(map(any, zip(*map(self.list_options, Language), strict=True)))

    def get_type(self) -> QuestionType | None:
        if "type" in self.cells:
            return TYPES.get(normalize_name(self.cells["type"]))
        is_numeric = not self.count_options() and parse_numeric_key(self.cells.get("answer", ""))
        return QuestionType.NUMERIC if is_numeric else QuestionType.SINGLE

    def get_key_readings(self) -> KeyReadings:
        if self.errors or self.get_type() != QuestionType.SINGLE:
            return {}
        return read_key(self.cells.get("answer", ""), [self.list_options(language) for language in Language])


def quote_cell(text: str) -> str:
    return f'"{text[:MAX_QUOTED_LENGTH]}…"' if len(text) > MAX_QUOTED_LENGTH else f'"{text}"'


def describe_option_count(option_count: int) -> str:
    noun = "option" if option_count == 1 else "options"
    return f"The question has {option_count} {noun}. A single-choice question needs exactly 4."


def check_cell_lengths(record: QuestionRecord) -> None:
    for name, text in record.cells.items():
        max_length = MAX_LENGTHS.get(name.partition("_")[0], MAX_TEXT_LENGTH)
        if len(text) > max_length:
            record.errors[name] = f"The cell has {len(text):,} characters; the limit is {max_length:,}."


def is_hindi_text(text: str) -> bool:
    prose = MARKUP_PATTERN.sub("", text)
    return len(DEVANAGARI_PATTERN.findall(prose)) > len(LATIN_PATTERN.findall(prose))


def build_source(cells: dict[str, str], has_hindi_columns: bool) -> dict[Language, dict[str, Any]]:
    """A question in Hindi only may use the unsuffixed columns, for all of its text or for a part."""
    english = [cells.get(name, "") for name in TEXT_FIELDS]
    hindi = [cells.get(f"{name}_hi", "") for name in TEXT_FIELDS]
    texts = {Language.ENGLISH: english, Language.HINDI: hindi}
    if (hindi[0] and not english[0]) or (not has_hindi_columns and is_hindi_text(english[0])):
        texts = {Language.HINDI: [text or fallback for text, fallback in zip(hindi, english, strict=True)]}
    return {
        language: {"text": text, "options": options, "solution": solution}
        for language, (text, *options, solution) in texts.items()
    }


def read_classification(record: QuestionRecord, exam: TargetExam, default_subject: str) -> dict[str, Any]:
    subject = record.cells.get("subject", default_subject)
    subject = SUBJECTS.get(normalize_name(subject), subject)
    units = {normalize_name(unit): unit for unit in SYLLABUS[exam].get(subject, [])}
    topic = record.cells.get("topic")
    difficulty_name = record.cells.get("difficulty", Difficulty.MEDIUM)
    difficulty = DIFFICULTIES.get(normalize_name(difficulty_name))
    if difficulty is None:
        record.warnings["difficulty"] = (
            f"{quote_cell(difficulty_name)} is not easy, medium or hard, so medium is used."
        )
    return {
        "exam": exam,
        "subject": subject,
        "topic": topic and units.get(normalize_name(topic), topic),
        "difficulty": difficulty or Difficulty.MEDIUM,
    }


def read_choice_key(record: QuestionRecord, key_format: KeyFormat) -> dict[str, Any]:
    correct_index = resolve_key(record.get_key_readings(), key_format)
    if (option_count := record.count_options()) < len(OPTION_LETTERS) - 1:
        record.errors[None] = describe_option_count(option_count)
    elif correct_index is None and (key := record.cells.get("answer")):
        record.errors["answer"] = f"{quote_cell(key)} does not name exactly one option. Write A, B, C or D."
    return {"correct_index": correct_index}


def read_numeric_key(record: QuestionRecord) -> dict[str, Any]:
    key = record.cells.get("answer", "")
    bounds = parse_numeric_key(key)
    if record.count_options():
        record.errors["type"] = "The question is numeric but has options. Remove them or change its type."
    elif key and bounds is None:
        record.errors["answer"] = (
            f"{quote_cell(key)} is not a number such as -2.5, or a range such as 2.4 to 2.6. "
            "Use a decimal point and no commas."
        )
    return {"numeric_min": bounds[0], "numeric_max": bounds[1]} if bounds else {}


def build_draft(
    record: QuestionRecord,
    exam: TargetExam,
    default_subject: str,
    key_format: KeyFormat,
    has_hindi_columns: bool,
) -> QuestionDraft | None:
    """Return the record's draft, or None if its cells cannot form one. Adds to its errors and warnings."""
    question_type = record.get_type()
    if question_type is None:
        record.errors.setdefault("type", f"{quote_cell(record.cells['type'])} is not single or numeric.")
    if record.errors:
        return None

    is_single = question_type == QuestionType.SINGLE
    values = read_choice_key(record, key_format) if is_single else read_numeric_key(record)
    if None in record.errors:
        return None
    values |= read_classification(record, exam, default_subject)
    values |= {"type": question_type, "source": build_source(record.cells, has_hindi_columns)}
    try:
        draft = normalize_draft(QuestionDraft.model_validate(values))
    except ValidationError:
        # `check_cell_lengths` has passed, so only the key can be out of bounds.
        record.errors["answer"] = (
            f"A numeric answer has at most {MAX_KEY_DIGIT_COUNT - MAX_KEY_DECIMAL_PLACES} digits "
            f"before the point and {MAX_KEY_DECIMAL_PLACES} after it."
        )
        return None
    for issue in find_draft_errors(draft):
        record.errors.setdefault(issue.field, issue.message)
    record.warnings |= {issue.field: issue.message for issue in find_draft_warnings(draft)}
    return draft
