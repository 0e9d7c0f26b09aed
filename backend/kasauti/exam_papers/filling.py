"""Draws approved bank questions at random, starting with the units that the paper covers least."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.exam_papers.membership import append_questions
from kasauti.exam_papers.models import ExamPaper, PaperQuestion
from kasauti.exam_papers.question_items import build_used_elsewhere_condition
from kasauti.exam_papers.staff_schemas import FillRequest
from kasauti.questions.models import Question, ReviewStatus


async def fill_paper(session: AsyncSession, paper: ExamPaper, request: FillRequest) -> int:
    """Return the number added, which is below `request.count` when the bank has too few matches."""
    existing_ids = select(PaperQuestion.question_id).where(PaperQuestion.exam_paper_id == paper.id)
    unit_counts = (
        select(Question.topic, func.count().label("question_count"))
        .where(Question.id.in_(existing_ids), Question.subject == request.subject)
        .group_by(Question.topic)
        .subquery()
    )
    rank_in_unit = func.row_number().over(partition_by=Question.topic, order_by=func.random())
    statement = (
        select(Question.id)
        .outerjoin(unit_counts, unit_counts.c.topic == Question.topic)
        .where(
            Question.exam == paper.exam,
            Question.subject == request.subject,
            Question.status == ReviewStatus.APPROVED,
            Question.id.not_in(existing_ids),
        )
        .order_by(
            Question.topic.is_(None),
            rank_in_unit + func.coalesce(unit_counts.c.question_count, 0),
            func.random(),
        )
        .limit(request.count)
    )
    if request.topics:
        statement = statement.where(Question.topic.in_(request.topics))
    if request.difficulty:
        statement = statement.where(Question.difficulty == request.difficulty)
    if request.type:
        statement = statement.where(Question.type == request.type)
    if not request.includes_used:
        statement = statement.where(~build_used_elsewhere_condition(paper.id))
    return await append_questions(session, paper, (await session.scalars(statement)).all())
