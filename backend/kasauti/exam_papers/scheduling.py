"""Opens a ready draft for registration."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.exam_papers.errors import PaperNotReadyError, ReuseNotAcknowledgedError
from kasauti.exam_papers.freezing import freeze_questions
from kasauti.exam_papers.membership import list_question_ids
from kasauti.exam_papers.models import ExamPaper
from kasauti.exam_papers.question_items import list_question_items
from kasauti.exam_papers.readiness import assess_readiness
from kasauti.questions.models import Question


async def require_acknowledged_reuse(
    session: AsyncSession, paper: ExamPaper, acknowledged_ids: Collection[UUID]
) -> None:
    """A student who knows a question from another test could win a prize with it."""
    if not paper.prize_bands:
        return
    items = await list_question_items(session, paper.id)
    if missing_ids := [
        str(item.id) for item in items if item.is_used_elsewhere and item.id not in acknowledged_ids
    ]:
        raise ReuseNotAcknowledgedError(
            f"acknowledgedQuestionIds lacks the reused question ids={missing_ids}"
        )


async def schedule_paper(session: AsyncSession, paper: ExamPaper, now: datetime) -> None:
    """The caller holds `lock_draft_paper`."""
    question_ids = await list_question_ids(session, paper.id)
    # The shared locks keep an edit from landing between the approval check and the copy.
    locked_questions = await session.scalars(
        select(Question)
        .where(Question.id.in_(question_ids))
        .order_by(Question.id)
        .with_for_update(read=True)
        .execution_options(populate_existing=True)
    )
    question_by_id = {question.id: question for question in locked_questions}

    readiness = assess_readiness(paper, await list_question_items(session, paper.id), now)
    if not readiness.is_ready:
        failed_checks = [
            check.name.value for check in readiness.checks if check.is_required and check.failure_count
        ]
        raise PaperNotReadyError(f"test id={paper.id} fails checks={failed_checks}", checks=failed_checks)
    freeze_questions(session, paper, [question_by_id[question_id] for question_id in question_ids])
    await session.flush()
