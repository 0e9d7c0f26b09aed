"""Review by a second expert: nobody reviews a question that they wrote or last edited."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.questions.errors import SelfReviewError
from kasauti.questions.models import Question, QuestionReview, ReviewStatus


def build_awaits_review_condition(reviewer_id: UUID) -> ColumnElement[bool]:
    return and_(
        Question.status == ReviewStatus.IN_REVIEW,
        Question.author_id != reviewer_id,
        Question.last_editor_id != reviewer_id,
    )


def require_second_expert(question: Question, reviewer_id: UUID) -> None:
    if question.is_written_by(reviewer_id):
        raise SelfReviewError(f"user id={reviewer_id} wrote or last edited question id={question.id}")


def record_review(
    session: AsyncSession,
    question: Question,
    reviewer_id: UUID,
    decision: ReviewStatus,
    comment: str | None,
    now: datetime,
) -> None:
    """The caller holds the row lock of `question`."""
    question.status = decision
    session.add(
        QuestionReview(
            question_id=question.id,
            revision=question.revision,
            decision=decision,
            comment=comment,
            reviewer_id=reviewer_id,
            created_at=now,
        )
    )


async def approve_questions(
    session: AsyncSession, question_ids: Sequence[UUID], reviewer_id: UUID, now: datetime
) -> int:
    """Approve those of `question_ids` that await this reviewer, and return how many those are."""
    statement = (
        select(Question)
        .where(Question.id.in_(question_ids), build_awaits_review_condition(reviewer_id))
        .order_by(Question.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    questions = (await session.scalars(statement)).all()
    for question in questions:
        record_review(session, question, reviewer_id, ReviewStatus.APPROVED, None, now)
    await session.flush()
    return len(questions)


async def return_corrected_question(
    session: AsyncSession, question_id: UUID, editor_id: UUID, reason: str, now: datetime
) -> None:
    """Withdraw the approval of a question whose key was corrected in a test, so that no test reuses it."""
    question = await session.get_one(
        Question, question_id, with_for_update={"key_share": True}, populate_existing=True
    )
    comment = f"Its key was corrected after a test. {reason}"
    record_review(session, question, editor_id, ReviewStatus.CHANGES_REQUESTED, comment, now)
