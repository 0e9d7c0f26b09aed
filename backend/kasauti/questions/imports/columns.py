"""Recognises header spellings, and suggests columns where there are none."""

import re
import unicodedata
from collections.abc import Sequence
from enum import StrEnum


class ImportField(StrEnum):
    SUBJECT = "subject"
    TOPIC = "topic"
    TYPE = "type"
    DIFFICULTY = "difficulty"
    QUESTION = "question"
    OPTION_A = "option_a"
    OPTION_B = "option_b"
    OPTION_C = "option_c"
    OPTION_D = "option_d"
    ANSWER = "answer"
    SOLUTION = "solution"
    QUESTION_HI = "question_hi"
    OPTION_A_HI = "option_a_hi"
    OPTION_B_HI = "option_b_hi"
    OPTION_C_HI = "option_c_hi"
    OPTION_D_HI = "option_d_hi"
    SOLUTION_HI = "solution_hi"


ColumnMapping = list[ImportField | None]

MIN_KNOWN_HEADER_COUNT = 2
OPTION_COLUMNS = [ImportField.OPTION_A, ImportField.OPTION_B, ImportField.OPTION_C, ImportField.OPTION_D]
OPTION_PREFIXES = ["option", "opt", "choice", "answer", "ans", "विकल्प"]
EXTRA_OPTION_PATTERN = re.compile(r"(?:option|opt|choice|विकल्प)[e-h5-9](?:hi|hindi)?|e")
SERIAL_NUMBER_PATTERN = re.compile(r"[Qq]?[0-9]+\.?")
LANGUAGE_MARKERS = {"": ["en", "eng", "english"], "_hi": ["hi", "hin", "hindi", "हिंदी", "हिन्दी"]}

# Within a field, an earlier spelling is more specific: a file with "chapter" and "topic" has its unit in
# "chapter".
HEADER_SPELLINGS = {
    ImportField.SUBJECT: "subject subjectname विषय",
    ImportField.TOPIC: "unit syllabusunit unitname chapter chaptername topic topicname इकाई अध्याय",
    ImportField.TYPE: "type questiontype qtype प्रकार",
    ImportField.DIFFICULTY: "difficulty difficultylevel कठिनाई",
    ImportField.QUESTION: "question questions questiontext questionstatement ques stem text प्रश्न",
    ImportField.ANSWER: "answer answers ans key answerkey correct correctanswer correctans correctoption "
    "correctchoice correctindex answerindex rightanswer उत्तर सहीउत्तर",
    ImportField.SOLUTION: "solution solutions explanation rationale हल व्याख्या",
    **{
        field: " ".join(
            [letter, *(prefix + label for prefix in OPTION_PREFIXES for label in (letter, digit))]
        )
        for field, letter, digit in zip(OPTION_COLUMNS, "abcd", "1234", strict=True)
    },
}


def build_header_index() -> dict[str, ImportField]:
    index = {}
    for field, spellings in HEADER_SPELLINGS.items():
        for spelling in spellings.split():
            index[spelling] = field
            if f"{field.name}_HI" not in ImportField.__members__:
                continue
            for suffix, markers in LANGUAGE_MARKERS.items():
                for marker in markers:
                    for header in (spelling + marker, f"{spelling}in{marker}", marker + spelling):
                        index[header] = ImportField(field + suffix)
    return index


FIELDS_BY_HEADER = build_header_index()
HEADER_RANKS = {header: rank for rank, header in enumerate(FIELDS_BY_HEADER)}


def normalize_name(name: str) -> str:
    """Keep letters, digits and combining marks, which `\\w` would drop from Devanagari."""
    characters = unicodedata.normalize("NFKC", name).casefold().replace("&", "and")
    return "".join(character for character in characters if unicodedata.category(character)[0] in "LMN")


def count_known_headers(cells: Sequence[str]) -> int:
    return len({FIELDS_BY_HEADER.get(normalize_name(cell[:100])) for cell in cells} - {None})


def is_extra_option_header(header: str) -> bool:
    return EXTRA_OPTION_PATTERN.fullmatch(normalize_name(header)) is not None


def map_headers(headers: Sequence[str]) -> ColumnMapping:
    """A field that several headers name stays repeated, except the unit, which takes the most specific."""
    names = [normalize_name(header) for header in headers]
    mapping: ColumnMapping = [FIELDS_BY_HEADER.get(name) for name in names]
    topic_indexes = [index for index, field in enumerate(mapping) if field == ImportField.TOPIC]
    for index in sorted(topic_indexes, key=lambda index: HEADER_RANKS[names[index]])[1:]:
        mapping[index] = None
    return mapping


def find_mapping_error(mapping: ColumnMapping) -> str | None:
    fields = [field for field in mapping if field]
    if repeated_fields := sorted({field.value for field in fields if fields.count(field) > 1}):
        return f"More than one column holds {', '.join(repeated_fields)}."
    missing_fields = [] if ImportField.ANSWER in fields else [ImportField.ANSWER]
    if ImportField.QUESTION not in fields and ImportField.QUESTION_HI not in fields:
        missing_fields.insert(0, ImportField.QUESTION)
    if missing_fields:
        return f"No column is known to hold the {' or the '.join(missing_fields)}."
    return None


def count_missing_option_columns(mapping: ColumnMapping) -> int:
    return sum(field not in mapping and f"{field}_hi" not in mapping for field in OPTION_COLUMNS)


def suggest_mapping(mapping: ColumnMapping, first_row_cells: Sequence[str]) -> ColumnMapping:
    """Fill unrecognised columns in the usual order: serial number, question, four options, key."""
    suggestion = [None if field in mapping[:index] else field for index, field in enumerate(mapping)]
    start_index = 1 if first_row_cells and SERIAL_NUMBER_PATTERN.fullmatch(first_row_cells[0]) else 0
    for field in (ImportField.QUESTION, *OPTION_COLUMNS, ImportField.ANSWER):
        if field not in suggestion and None in suggestion[start_index:]:
            suggestion[suggestion.index(None, start_index)] = field
        if field in suggestion:
            start_index = suggestion.index(field) + 1
    return suggestion
