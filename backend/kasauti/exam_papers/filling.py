"""Draws approved bank questions at random. The caller holds `lock_draft_paper`."""

import random
from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kasauti.exam_papers.membership import append_questions, swap_question
from kasauti.exam_papers.models import ExamPaper, PaperQuestion
from kasauti.exam_papers.question_items import build_used_elsewhere_condition, list_question_items
from kasauti.exam_papers.staff_schemas import FillRequest, PaperQuestionItem
from kasauti.questions.models import Difficulty, Question, QuestionType, ReviewStatus


def select_candidates(paper: ExamPaper, subject: str) -> Select[UUID, str | None, Difficulty]:
    """Select the approved questions that are not in `paper`, and only one of each set of duplicates."""
    member = aliased(Question)
    member_fingerprints = (
        select(member.fingerprint)
        .join(PaperQuestion, PaperQuestion.question_id == member.id)
        .where(PaperQuestion.exam_paper_id == paper.id)
    )
    return (
        select(Question.id, Question.topic, Question.difficulty)
        .ext(distinct_on(Question.fingerprint))
        .where(
            Question.exam == paper.exam,
            Question.subject == subject,
            Question.status == ReviewStatus.APPROVED,
            Question.fingerprint.not_in(member_fingerprints),
        )
    )


async def fill_paper(session: AsyncSession, paper: ExamPaper, request: FillRequest) -> int:
    """Start with the least covered units. Return the number added, which the bank's matches may limit."""
    matches = select_candidates(paper, request.subject)
    if request.topics:
        matches = matches.where(Question.topic.in_(request.topics))
    if request.difficulty:
        matches = matches.where(Question.difficulty == request.difficulty)
    if request.type:
        matches = matches.where(Question.type == request.type)
    if not request.includes_used:
        matches = matches.where(~build_used_elsewhere_condition(paper.id))
    candidates = matches.subquery()

    unit_counts = (
        select(Question.topic, func.count().label("question_count"))
        .join(PaperQuestion)
        .where(PaperQuestion.exam_paper_id == paper.id, Question.subject == request.subject)
        .group_by(Question.topic)
        .subquery()
    )
    rank_in_unit = func.row_number().over(partition_by=candidates.c.topic, order_by=func.random())
    statement = (
        select(candidates.c.id)
        .outerjoin(unit_counts, unit_counts.c.topic == candidates.c.topic)
        .order_by(
            candidates.c.topic.is_(None),
            rank_in_unit + func.coalesce(unit_counts.c.question_count, 0),
            func.random(),
        )
        .limit(request.count)
    )
    return await append_questions(session, paper, (await session.scalars(statement)).all())


class Candidate(NamedTuple):
    id: UUID
    topic: str | None
    difficulty: Difficulty


async def fetch_unused_candidates(
    session: AsyncSession, paper: ExamPaper, subject: str, question_type: QuestionType
) -> list[Candidate]:
    """Return them in random order."""
    statement = select_candidates(paper, subject).where(
        Question.type == question_type, ~build_used_elsewhere_condition(paper.id)
    )
    candidates = [Candidate(*row) for row in await session.execute(statement)]
    random.shuffle(candidates)
    return candidates


def choose_replacement(item: PaperQuestionItem, candidates: list[Candidate]) -> Candidate:
    """Prefer the same unit, then any unit to none, then the same difficulty."""
    return min(
        candidates,
        key=lambda other: (
            other.topic != item.topic,
            other.topic is None,
            other.difficulty != item.difficulty,
        ),
    )


async def replace_questions(session: AsyncSession, paper: ExamPaper, question_ids: Sequence[UUID]) -> int:
    """Swap each for an unused question of its subject and type, and return how many had one."""
    items_by_section = defaultdict(list)
    for item in await list_question_items(session, paper.id):
        if item.id in question_ids:
            items_by_section[item.subject, item.type].append(item)

    replaced_count = 0
    for (subject, question_type), items in items_by_section.items():
        candidates = await fetch_unused_candidates(session, paper, subject, question_type)
        for item in items[: len(candidates)]:
            replacement = choose_replacement(item, candidates)
            candidates.remove(replacement)
            await swap_question(session, paper, item.id, replacement.id)
            replaced_count += 1
    return replaced_count
