"""Chooses the delimiter of a question file."""

import csv
from collections import Counter
from itertools import islice

from kasauti.questions.imports.columns import MIN_KNOWN_HEADER_COUNT, count_known_headers
from kasauti.questions.imports.limits import MAX_HEADER_ROW_OFFSET
from kasauti.spreadsheets.tables import DELIMITERS, read_records

# A question, four options and a key need six; narrower rows are titles or wrongly split text.
MIN_SAMPLED_CELL_COUNT = 6


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """`csv.Sniffer` is misled by LaTeX and title rows, so prefer known headers, then equal row widths."""
    try:
        records = list(islice(read_records(text, delimiter, strict=False), MAX_HEADER_ROW_OFFSET))
    except csv.Error:
        return 0, 0
    header_count = max((count_known_headers(record) for record in records if len(record) > 1), default=0)
    widths = Counter(len(record) for record in records if len(record) >= MIN_SAMPLED_CELL_COUNT)
    return header_count, max(widths.values(), default=0)


def has_csv_header(text: str) -> bool:
    return any(score_delimiter(text, delimiter)[0] >= MIN_KNOWN_HEADER_COUNT for delimiter in DELIMITERS)


def choose_delimiter(text: str) -> str:
    return max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
