"""Lists a paper's questions for staff: from the bank for a draft, and from the frozen copy afterwards."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, defer

from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion, PaperQuestion
from kasauti.exam_papers.service import IS_VISIBLE_TO_STUDENTS
from kasauti.exam_papers.staff_schemas import PaperQuestionItem
from kasauti.questions.drafts import QuestionDraft, find_option_warnings
from kasauti.questions.models import Question, ReviewStatus

BANK_FIELDS = PaperQuestionItem.model_fields.keys() - {
    "has_solution",
    "has_option_warning",
    "is_used_elsewhere",
    "is_disputed_in_bank",
}


def build_used_elsewhere_condition(paper_id: UUID) -> ColumnElement[bool]:
    """Compare fingerprints, since a file that is imported twice gives one question two ids."""
    membership, duplicate = aliased(PaperQuestion), aliased(Question)
    is_used = exists().where(
        duplicate.fingerprint == Question.fingerprint,
        membership.question_id == duplicate.id,
        membership.exam_paper_id != paper_id,
        ExamPaper.id == membership.exam_paper_id,
        IS_VISIBLE_TO_STUDENTS,
        (ExamPaper.stored_state != ExamPaperState.CANCELLED) | ExamPaper.was_cancelled_after_start,
    )
    # IS TRUE keeps this an indexed lookup per question. As an anti join it can get a quadratic plan.
    return is_used.is_(True)


def is_disputed_in_bank(question: Question, frozen: FrozenQuestion) -> bool:
    bank_choices = [] if question.correct_index is None else [question.correct_index]
    bank_key = (bank_choices, question.numeric_min, question.numeric_max)
    frozen_key = (frozen.accepted_choices, frozen.numeric_min, frozen.numeric_max)
    return bank_key != frozen_key or question.status == ReviewStatus.CHANGES_REQUESTED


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
    draft = QuestionDraft.model_validate(question)
    return PaperQuestionItem(
        **fields,
        has_solution=any(version.solution for version in draft.source.values()),
        has_option_warning=bool(find_option_warnings(draft)),
        is_used_elsewhere=is_used_elsewhere,
        is_disputed_in_bank=frozen is not None and is_disputed_in_bank(question, frozen),
    )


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
