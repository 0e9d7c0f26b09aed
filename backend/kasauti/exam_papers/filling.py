"""Draws approved bank questions at random. The caller holds `lock_draft_paper`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select, update
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kasauti.exam_papers.membership import append_questions
from kasauti.exam_papers.models import ExamPaper, PaperQuestion
from kasauti.exam_papers.question_items import build_used_elsewhere_condition, list_question_items
from kasauti.exam_papers.staff_schemas import FillRequest, PaperQuestionItem
from kasauti.questions.models import Question, ReviewStatus


def select_candidate_ids(paper: ExamPaper, subject: str) -> Select[UUID]:
    """Select the approved questions that are neither in `paper` nor duplicates of one that is."""
    member = aliased(Question)
    member_fingerprints = (
        select(member.fingerprint)
        .join(PaperQuestion, PaperQuestion.question_id == member.id)
        .where(PaperQuestion.exam_paper_id == paper.id)
    )
    return select(Question.id).where(
        Question.exam == paper.exam,
        Question.subject == subject,
        Question.status == ReviewStatus.APPROVED,
        Question.fingerprint.not_in(member_fingerprints),
    )


async def fill_paper(session: AsyncSession, paper: ExamPaper, request: FillRequest) -> int:
    """Start with the least covered units. Return the number added, which the bank's matches may limit."""
    candidate_ids = select_candidate_ids(paper, request.subject)
    if request.topics:
        candidate_ids = candidate_ids.where(Question.topic.in_(request.topics))
    if request.difficulty:
        candidate_ids = candidate_ids.where(Question.difficulty == request.difficulty)
    if request.type:
        candidate_ids = candidate_ids.where(Question.type == request.type)
    if not request.includes_used:
        candidate_ids = candidate_ids.where(~build_used_elsewhere_condition(paper.id))
    # One candidate of each set of duplicates.
    candidates = candidate_ids.add_columns(Question.topic).ext(distinct_on(Question.fingerprint)).subquery()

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


async def draw_replacement(session: AsyncSession, paper: ExamPaper, item: PaperQuestionItem) -> UUID | None:
    """Keep the subject and type, and where the bank allows, the unit and then the difficulty."""
    statement = (
        select_candidate_ids(paper, item.subject)
        .where(Question.type == item.type, ~build_used_elsewhere_condition(paper.id))
        .order_by(
            Question.topic.is_distinct_from(item.topic),
            Question.topic.is_(None),
            Question.difficulty != item.difficulty,
            func.random(),
        )
        .limit(1)
        .with_for_update(read=True, key_share=True)
    )
    return await session.scalar(statement)


async def replace_questions(session: AsyncSession, paper: ExamPaper, question_ids: Sequence[UUID]) -> int:
    """Put an unused question at the position of each, and return how many had a replacement."""
    replaced_count = 0
    for item in await list_question_items(session, paper.id):
        if item.id in question_ids and (replacement_id := await draw_replacement(session, paper, item)):
            await session.execute(
                update(PaperQuestion)
                .where(PaperQuestion.exam_paper_id == paper.id, PaperQuestion.question_id == item.id)
                .values(question_id=replacement_id)
            )
            replaced_count += 1
    return replaced_count
