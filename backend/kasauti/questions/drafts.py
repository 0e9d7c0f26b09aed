"""A question as its author typed it, and the rules that the editor and the importer share."""

import hashlib
import re
import unicodedata
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from kasauti.accounts.models import Language, TargetExam
from kasauti.core.schemas import ApiModel
from kasauti.questions.models import OPTION_LETTERS, Difficulty, QuestionType
from kasauti.syllabus.service import SYLLABUS

MAX_TEXT_LENGTH = 10_000
MAX_OPTION_LENGTH = 2_000
MAX_SUBJECT_LENGTH = 60
MAX_TOPIC_LENGTH = 150
MAX_KEY_DIGIT_COUNT = 15
MAX_KEY_DECIMAL_PLACES = 6
# The app's keypad takes this many characters.
MAX_KEYPAD_ENTRY_LENGTH = 12

OPTION_FIELDS = [f"option_{letter.lower()}" for letter in OPTION_LETTERS]
FIELD_SUFFIXES = {Language.ENGLISH: "", Language.HINDI: "_hi"}
EXTERNAL_IMAGE_PATTERN = re.compile(r"!\[[^\[\]]*\]\((?!upload:)|<img\b")


def normalize_source_text(text: str) -> str:
    return "\n".join(text.strip().splitlines())


LongText = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), AfterValidator(normalize_source_text)]
OptionText = Annotated[str, Field(max_length=MAX_OPTION_LENGTH), AfterValidator(normalize_source_text)]
SubjectName = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_SUBJECT_LENGTH)]
TopicName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TOPIC_LENGTH)
]
NumericKey = Annotated[Decimal, Field(max_digits=MAX_KEY_DIGIT_COUNT, decimal_places=MAX_KEY_DECIMAL_PLACES)]


class QuestionText(ApiModel):
    text: LongText
    options: Annotated[list[OptionText], Field(max_length=len(OPTION_LETTERS))] = Field(default_factory=list)
    solution: LongText = ""

    @property
    def is_blank(self) -> bool:
        return not (self.text or self.solution or any(self.options))


class QuestionDraft(ApiModel):
    exam: TargetExam
    subject: SubjectName
    topic: TopicName | None = None
    type: QuestionType = QuestionType.SINGLE
    difficulty: Difficulty = Difficulty.MEDIUM
    source: dict[Language, QuestionText]
    correct_index: Annotated[int, Field(ge=0, lt=len(OPTION_LETTERS))] | None = None
    numeric_min: NumericKey | None = None
    numeric_max: NumericKey | None = None


class QuestionIssue(ApiModel):
    """`field` is the name of an import column, such as `option_b_hi`."""

    field: str
    message: str


def pad_options(options: list[str]) -> list[str]:
    return options + [""] * (len(OPTION_LETTERS) - len(options))


def normalize_draft(draft: QuestionDraft) -> QuestionDraft:
    """Drop blank languages, and whatever belongs to the other question type."""
    is_single = draft.type == QuestionType.SINGLE
    source = {
        language: text.model_copy(update={"options": pad_options(text.options) if is_single else []})
        for language in Language
        if (text := draft.source.get(language))
    }
    numeric_max = draft.numeric_min if draft.numeric_max is None else draft.numeric_max
    return draft.model_copy(
        update={
            "source": {language: text for language, text in source.items() if not text.is_blank},
            "correct_index": draft.correct_index if is_single else None,
            "numeric_min": None if is_single else draft.numeric_min,
            "numeric_max": None if is_single else numeric_max,
        }
    )


def list_source_fields(draft: QuestionDraft) -> dict[str, str]:
    """Return every text of `draft` by its import column."""
    return {
        name + FIELD_SUFFIXES[language]: source
        for language, text in draft.source.items()
        for name, source in [
            ("question", text.text),
            *zip(OPTION_FIELDS, text.options, strict=False),
            ("solution", text.solution),
        ]
    }


def resolve_options(draft: QuestionDraft, language: Language) -> list[str]:
    """A blank Hindi option shows the English one, since formulas and numbers need no translation."""
    fallback = draft.source.get(Language.ENGLISH, draft.source[language])
    return [
        option or fallback_option
        for option, fallback_option in zip(draft.source[language].options, fallback.options, strict=True)
    ]


def count_keypad_characters(number: Decimal) -> int:
    return len(f"{number.normalize():f}")


def find_draft_errors(draft: QuestionDraft) -> list[QuestionIssue]:
    """Return what a normalised draft lacks."""
    messages: dict[str, str] = {}
    if not draft.subject:
        messages["subject"] = "The subject is missing."
    if not draft.source:
        messages["question"] = "The question text is missing."
    for language, text in draft.source.items():
        if not text.text:
            messages[f"question{FIELD_SUFFIXES[language]}"] = "The question text is missing."
    if draft.source:
        language, text = next(iter(draft.source.items()))
        for field, letter, option in zip(OPTION_FIELDS, OPTION_LETTERS, text.options, strict=False):
            if not option:
                messages[field + FIELD_SUFFIXES[language]] = f"Option {letter} is missing."

    if draft.type == QuestionType.SINGLE:
        if draft.correct_index is None:
            messages["answer"] = "The correct option is missing."
    elif draft.numeric_min is None or draft.numeric_max is None:
        messages["answer"] = "The numeric answer is missing."
    elif draft.numeric_min > draft.numeric_max:
        messages["answer"] = f"The range starts at {draft.numeric_min}, above its end {draft.numeric_max}."
    elif min(map(count_keypad_characters, (draft.numeric_min, draft.numeric_max))) > MAX_KEYPAD_ENTRY_LENGTH:
        messages["answer"] = f"Students can type {MAX_KEYPAD_ENTRY_LENGTH} characters. Round the answer."
    return [QuestionIssue(field=field, message=message) for field, message in messages.items()]


def find_option_warnings(draft: QuestionDraft) -> dict[str, str]:
    """Return messages by import column for repeated options, and for Hindi options in another order."""
    messages: dict[str, str] = {}
    english_options = english.options if (english := draft.source.get(Language.ENGLISH)) else []
    for language, text in draft.source.items():
        for index, option in enumerate(text.options):
            if not option:
                continue
            field, letter = OPTION_FIELDS[index] + FIELD_SUFFIXES[language], OPTION_LETTERS[index]
            if (first_index := text.options.index(option)) < index:
                messages[field] = f"Options {OPTION_LETTERS[first_index]} and {letter} are the same."
            elif option in english_options and option != english_options[index]:
                english_letter = OPTION_LETTERS[english_options.index(option)]
                messages[field] = (
                    f"Hindi option {letter} is English option {english_letter}. "
                    "Both languages share one key, so keep the same order."
                )
    return messages


def find_draft_warnings(draft: QuestionDraft) -> list[QuestionIssue]:
    """Return what is allowed in a normalised draft but probably a mistake."""
    messages: dict[str, str] = {}
    units = SYLLABUS[draft.exam].get(draft.subject)
    if units is None and draft.subject:
        messages["subject"] = f'"{draft.subject}" is not a subject of the {draft.exam} syllabus.'
    if units and draft.topic and draft.topic not in units:
        messages["topic"] = f'"{draft.topic}" is not a unit of {draft.subject}, so it adds no coverage.'
    messages |= find_option_warnings(draft)
    for field, source in list_source_fields(draft).items():
        if EXTERNAL_IMAGE_PATTERN.search(source):
            messages[field] = "Students will see the picture's address as text. Add it as a figure instead."
    return [QuestionIssue(field=field, message=message) for field, message in messages.items()]


def normalize_search_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).casefold().split())


def build_search_text(draft: QuestionDraft) -> str:
    parts = [part for text in draft.source.values() for part in (text.text, *text.options)]
    return normalize_search_text(" ".join(parts))


def calculate_fingerprint(draft: QuestionDraft) -> str:
    """Hash the first language's text and options, ignoring case, spacing and option order."""
    text = next(iter(draft.source.values()), QuestionText(text=""))
    question, *options = (normalize_search_text(part).replace(" ", "") for part in (text.text, *text.options))
    return hashlib.sha256("\n".join([question, *sorted(options)]).encode()).hexdigest()


def describe_answer(draft: QuestionDraft) -> tuple[str | Decimal | None, ...]:
    """Return a value that is equal for duplicates with the same answer, in any option order."""
    if draft.correct_index is None:
        return draft.numeric_min, draft.numeric_max
    correct_option = next(iter(draft.source.values())).options[draft.correct_index]
    return ("".join(correct_option.split()),)
