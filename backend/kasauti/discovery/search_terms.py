"""Turns typed text into PostgreSQL text search queries. Only letters and digits reach the query parser."""

import re
import unicodedata
from itertools import combinations

from sqlalchemy import ColumnElement, func, literal_column

from kasauti.contributions.models import SEARCH_CONFIGURATION

MAX_TERM_COUNT = 8
MIN_PREFIX_LENGTH = 3
# `\w` excludes Devanagari vowel signs. The gap in the range is the danda, which ends a sentence.
TERM_PATTERN = re.compile(r"(?:[^\W_]|[\u0300-\u036f\u0900-\u0963\u0966-\u097f]|(?<=[0-9])\.(?=[0-9]))+")
# The same folding as `build_search_vector_sql`.
SPELLING_FOLDS = str.maketrans("\u0901", "\u0902", "\u093c")
# PostgreSQL has no Hindi stop words. It drops the English ones too, but after terms are counted and paired.
STOP_WORD_TEXT = """
    का की के को में से पर और या है हैं था थे थी हो होता होती होते यह वह ये वे एक भी तो ही ने लिए क्या क्यों कैसे कब
    a an and are at be by can do does for from how i in is it not of on or s the this to we what when which
    why with
"""
STOP_WORDS = frozenset(STOP_WORD_TEXT.split())


def extract_terms(text: str) -> list[str]:
    folded_text = unicodedata.normalize("NFD", text.lower()).translate(SPELLING_FOLDS)
    terms = dict.fromkeys(term for term in TERM_PATTERN.findall(folded_text) if term not in STOP_WORDS)
    return list(terms)[:MAX_TERM_COUNT]


def parse_query(query_text: str) -> ColumnElement[str]:
    return func.to_tsquery(literal_column(f"'{SEARCH_CONFIGURATION}'"), query_text)


def build_all_terms_query(terms: list[str]) -> ColumnElement[str]:
    """The last term also matches as a prefix, because the user may still be typing it."""
    prefix_suffix = ":*" if terms and len(terms[-1]) >= MIN_PREFIX_LENGTH else ""
    return parse_query(" & ".join(terms) + prefix_suffix)


def build_any_pair_query(terms: list[str]) -> ColumnElement[str]:
    """Match any two of `terms`, or the only term."""
    pairs = [f"({first} & {second})" for first, second in combinations(terms, 2)]
    return parse_query(" | ".join(pairs or terms))
