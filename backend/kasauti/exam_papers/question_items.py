"""Lists a paper's questions for staff: from the bank for a draft, and from the frozen copy afterwards."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, defer

from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion, PaperQuestion
from kasauti.exam_papers.staff_schemas import PaperQuestionItem
from kasauti.questions.models import Question, ReviewStatus

BANK_FIELDS = PaperQuestionItem.model_fields.keys() - {"has_solution", "is_used_elsewhere"}


def build_used_elsewhere_condition(paper_id: UUID) -> ColumnElement[bool]:
    other_copy = aliased(FrozenQuestion)
    return exists().where(
        other_copy.question_id == Question.id,
        other_copy.exam_paper_id != paper_id,
        ExamPaper.id == other_copy.exam_paper_id,
        ExamPaper.stored_state != ExamPaperState.CANCELLED,
    )


def build_question_item(
    question: Question, frozen: FrozenQuestion | None, is_used_elsewhere: bool
) -> PaperQuestionItem:
    fields: dict[str, Any] = {name: getattr(question, name) for name in BANK_FIELDS}
    if frozen:
        fields |= {name: getattr(frozen, name) for name in ("excerpt", "subject", "topic", "type")}
        fields |= {
            "status": ReviewStatus.APPROVED,
            "correct_index": min(frozen.accepted_choices, default=None),
        }
    has_solution = any(version.get("solution") for version in question.source.values())
    return PaperQuestionItem(**fields, has_solution=has_solution, is_used_elsewhere=is_used_elsewhere)


async def list_question_items(session: AsyncSession, paper_id: UUID) -> list[PaperQuestionItem]:
    is_frozen_copy = and_(FrozenQuestion.exam_paper_id == paper_id, FrozenQuestion.question_id == Question.id)
    typeset_columns = (Question.content, Question.solution, FrozenQuestion.content, FrozenQuestion.solution)
    rows = await session.execute(
        select(Question, FrozenQuestion, build_used_elsewhere_condition(paper_id))
        .join_from(Question, PaperQuestion)
        .outerjoin(FrozenQuestion, is_frozen_copy)
        .where(PaperQuestion.exam_paper_id == paper_id)
        .order_by(PaperQuestion.position)
        .options(*(defer(column, raiseload=True) for column in typeset_columns))
    )
    return [build_question_item(*row) for row in rows]
