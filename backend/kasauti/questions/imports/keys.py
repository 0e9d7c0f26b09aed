"""Reads answer keys. A key with two possible meanings is never guessed."""

import re
from collections.abc import Sequence
from decimal import Decimal
from enum import StrEnum

from kasauti.questions.drafts import normalize_search_text

LETTER_SETS = ["abcd", "कखगघ", "अबसद"]
LABEL_PREFIX = r"(?P<prefix>option|opt|choice|विकल्प)?[\s_.-]*"
LETTER_PATTERN = re.compile(
    rf"{LABEL_PREFIX}[(\[]?(?P<letter>[{''.join(LETTER_SETS)}])(?:[)\].:]\s*(?P<text>.*))?"
)
INDEX_PATTERN = re.compile(
    r"(?:(?P<prefix>option|opt|choice|विकल्प)[\s_.-]*)?[(\[]?(?P<digit>[0-4])(?:\.0*)?[)\]]?"
)
NUMBER = r"[+-]?(?:[0-9]+\.?[0-9]*|\.[0-9]+)(?:e[+-]?[0-9]{1,2})?"
NUMERIC_KEY_PATTERNS = [
    re.compile(rf"({NUMBER})"),
    re.compile(rf"({NUMBER})\s*(?:to|से|\.\.|-|–)\s*({NUMBER})"),
    re.compile(rf"\[\s*({NUMBER})\s*,\s*({NUMBER})\s*\]"),
]
MAX_NUMERIC_KEY_LENGTH = 60
NUMBER_CHARACTERS = str.maketrans("०१२३४५६७८९−", "0123456789-")


class KeyFormat(StrEnum):
    LETTER = "letter"
    TEXT = "text"
    INDEX_FROM_0 = "index0"
    INDEX_FROM_1 = "index1"


# The option index that one key means in each format that can read it.
KeyReadings = dict[KeyFormat, int]


def parse_numeric_key(key: str) -> tuple[Decimal, Decimal] | None:
    text = key.translate(NUMBER_CHARACTERS).strip("$ ").casefold()
    if len(text) <= MAX_NUMERIC_KEY_LENGTH:
        for pattern in NUMERIC_KEY_PATTERNS:
            if match := pattern.fullmatch(text):
                return Decimal(match.groups()[0]), Decimal(match.groups()[-1])
    return None


def normalize_option(text: str) -> Decimal | str:
    bounds = parse_numeric_key(text)
    return bounds[0] if bounds and bounds[0] == bounds[1] else normalize_search_text(text.strip("$"))


def find_option_by_text(key: str, option_lists: Sequence[Sequence[str]]) -> int | None:
    """An exact match comes first, because case and zeros matter in `Co` and `CO`, or `2.0` and `2.00`."""
    for normalize in (str, normalize_option):
        indexes = {
            index
            for options in option_lists
            for index, option in enumerate(options)
            if option and normalize(option) == normalize(key)
        }
        if indexes:
            return indexes.pop() if len(indexes) == 1 else None
    return None


def read_key(key: str, option_lists: Sequence[Sequence[str]]) -> KeyReadings:
    """`option_lists` holds the question's options in each language."""
    readings: KeyReadings = {}
    label = normalize_search_text(key).translate(NUMBER_CHARACTERS)
    if match := LETTER_PATTERN.fullmatch(label):
        index = next(letters.index(match["letter"]) for letters in LETTER_SETS if match["letter"] in letters)
        if not match["text"] or find_option_by_text(match["text"], option_lists) == index:
            readings[KeyFormat.LETTER] = index
    if (text_index := find_option_by_text(key, option_lists)) is not None:
        readings[KeyFormat.TEXT] = text_index
    if match := INDEX_PATTERN.fullmatch(label):
        digit = int(match["digit"])
        if match["prefix"] and digit:
            # "Option 2" names a column, like a letter.
            readings[KeyFormat.LETTER] = digit - 1
        else:
            indexes = {KeyFormat.INDEX_FROM_0: digit, KeyFormat.INDEX_FROM_1: digit - 1}
            readings |= {key_format: index for key_format, index in indexes.items() if index in range(4)}
    return readings


def is_index_reading(readings: KeyReadings) -> bool:
    return KeyFormat.INDEX_FROM_0 in readings or KeyFormat.INDEX_FROM_1 in readings


def list_possible_formats(all_readings: Sequence[KeyReadings]) -> list[KeyFormat]:
    """Return one format if the file proves how its keys are written, and otherwise the ones to ask about.

    A format is proven when it reads every readable key, and no other that does gives a different option.
    """
    readable = [readings for readings in all_readings if readings]
    formats = [key_format for key_format in KeyFormat if all(key_format in readings for readings in readable)]
    if formats:
        outcomes = {tuple(readings[key_format] for readings in readable) for key_format in formats}
        return formats if len(outcomes) > 1 else formats[:1]
    if any(is_index_reading(readings) or len(set(readings.values())) > 1 for readings in readable):
        return [
            key_format for key_format in KeyFormat if any(key_format in readings for readings in readable)
        ]
    # Letters mixed with option text, each with one meaning.
    return [KeyFormat.LETTER]


def resolve_key(readings: KeyReadings, key_format: KeyFormat) -> int | None:
    """A key in another format than the file's counts only if it is no number and has one meaning."""
    if key_format in readings:
        return readings[key_format]
    indexes = set(readings.values())
    return indexes.pop() if len(indexes) == 1 and not is_index_reading(readings) else None
