"""Opens a ready draft for registration."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.exam_papers.errors import PaperNotReadyError
from kasauti.exam_papers.freezing import freeze_questions
from kasauti.exam_papers.membership import list_question_ids
from kasauti.exam_papers.models import ExamPaper
from kasauti.exam_papers.question_items import list_question_items
from kasauti.exam_papers.readiness import assess_readiness
from kasauti.questions.models import Question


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
