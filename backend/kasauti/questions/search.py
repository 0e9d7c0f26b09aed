"""Filters the bank and finds duplicates."""

import re
from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, Select, and_, false, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, joinedload

from kasauti.accounts.dependencies import Expert
from kasauti.accounts.models import Language, TargetExam
from kasauti.questions.drafts import (
    MAX_SUBJECT_LENGTH,
    MAX_TOPIC_LENGTH,
    QuestionDraft,
    calculate_fingerprint,
    normalize_search_text,
)
from kasauti.questions.models import Difficulty, Question, QuestionType, ReviewStatus
from kasauti.questions.rendering import FIGURE_ONLY_EXCERPT
from kasauti.questions.review import build_awaits_review_condition

MAX_SEARCH_LENGTH = 200
MAX_DUPLICATE_COUNT = 3
MIN_DUPLICATE_SIMILARITY = 0.75
QUESTION_NUMBER_PATTERN = re.compile(r"[q#]([0-9]{1,9})")
TRIGRAM_LENGTH = 3
WORD_DELIMITERS = " ({$"


def build_word_condition(word: str) -> ColumnElement[bool]:
    """A short word has a trigram only at the start of a word. Matching it anywhere would scan the bank."""
    if len(word) < TRIGRAM_LENGTH and word[0].isalnum():
        return or_(
            Question.search_text.startswith(word, autoescape=True),
            *(Question.search_text.contains(prefix + word, autoescape=True) for prefix in WORD_DELIMITERS),
        )
    return Question.search_text.contains(word, autoescape=True)


def build_search_condition(search: str) -> ColumnElement[bool]:
    """`Q12` and `#12` match a question's number. Otherwise every word must occur in its text or options."""
    words = normalize_search_text(search).split()
    if match := QUESTION_NUMBER_PATTERN.fullmatch(" ".join(words)):
        return Question.number == int(match[1])
    return and_(true(), *map(build_word_condition, words))


async def build_bank_conditions(
    user: Expert,
    exam: TargetExam | None = None,
    subject: Annotated[str | None, Query(max_length=MAX_SUBJECT_LENGTH)] = None,
    topic: Annotated[str | None, Query(max_length=MAX_TOPIC_LENGTH)] = None,
    difficulty: Difficulty | None = None,
    question_type: Annotated[QuestionType | None, Query(alias="type")] = None,
    language: Language | None = None,
    status: ReviewStatus | None = None,
    author_id: Annotated[UUID | None, Query(alias="authorId")] = None,
    awaits_my_review: Annotated[bool, Query(alias="awaitsMyReview")] = False,
    search: Annotated[str, Query(max_length=MAX_SEARCH_LENGTH)] = "",
) -> list[ColumnElement[bool]]:
    column_values = [
        (Question.exam, exam),
        (Question.subject, subject),
        (Question.topic, topic),
        (Question.difficulty, difficulty),
        (Question.type, question_type),
        (Question.status, status),
        (Question.author_id, author_id),
    ]
    conditions = [column == value for column, value in column_values if value is not None]
    if language:
        conditions.append(Question.source.has_key(language.value))
    if awaits_my_review:
        conditions.append(build_awaits_review_condition(user.id))
    return [*conditions, build_search_condition(search)]


BankConditions = Annotated[list[ColumnElement[bool]], Depends(build_bank_conditions)]


def select_question_summaries() -> Select[Question]:
    return select(Question).options(
        joinedload(Question.author), defer(Question.content), defer(Question.solution)
    )


async def find_similar_questions(
    session: AsyncSession, draft: QuestionDraft, excerpt: str, excluded_id: UUID | None
) -> Sequence[Question]:
    """Compare excerpts, since trigram matching on whole texts is too slow for a live preview."""
    # The `%` operator uses the trigram index, and reads its threshold from this transaction's setting.
    await session.execute(
        select(func.set_config("pg_trgm.similarity_threshold", str(MIN_DUPLICATE_SIMILARITY), True))
    )
    is_similar = false() if excerpt == FIGURE_ONLY_EXCERPT else Question.excerpt.bool_op("%")(excerpt)
    statement = (
        select_question_summaries()
        .where(Question.exam == draft.exam, Question.id.is_distinct_from(excluded_id))
        .where(or_(Question.fingerprint == calculate_fingerprint(draft), is_similar))
        .order_by(func.similarity(Question.excerpt, excerpt).desc(), Question.number)
    )
    return (await session.scalars(statement.limit(MAX_DUPLICATE_COUNT))).all()


async def find_questions_by_fingerprint(
    session: AsyncSession, exam: TargetExam, fingerprints: Sequence[str]
) -> Sequence[Question]:
    """Return the questions of `exam` with any of `fingerprints`, oldest first."""
    statement = select_question_summaries().where(
        Question.exam == exam, Question.fingerprint.in_(fingerprints)
    )
    return (await session.scalars(statement.order_by(Question.number))).all()
