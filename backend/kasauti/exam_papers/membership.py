"""Adds, removes and orders the questions of a draft. The caller holds `lock_draft_paper`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.errors import NotFoundError
from kasauti.exam_papers.errors import ExamMismatchError, StaleQuestionOrderError, TooManyQuestionsError
from kasauti.exam_papers.models import MAX_QUESTION_COUNT, ExamPaper, PaperQuestion
from kasauti.questions.models import Question


async def list_question_ids(session: AsyncSession, paper_id: UUID) -> Sequence[UUID]:
    statement = select(PaperQuestion.question_id).where(PaperQuestion.exam_paper_id == paper_id)
    return (await session.scalars(statement.order_by(PaperQuestion.position))).all()


async def append_questions(session: AsyncSession, paper: ExamPaper, question_ids: Sequence[UUID]) -> int:
    """Append in the given order, skip the questions already in the paper, and return the number added."""
    existing_ids = set(await list_question_ids(session, paper.id))
    new_ids = [question_id for question_id in dict.fromkeys(question_ids) if question_id not in existing_ids]
    if not new_ids:
        return 0
    question_count = len(existing_ids) + len(new_ids)
    if question_count > MAX_QUESTION_COUNT:
        raise TooManyQuestionsError(
            f"question_count={question_count} exceeds {MAX_QUESTION_COUNT}", max_count=MAX_QUESTION_COUNT
        )
    # The lock makes a concurrent deletion a missing question here, not a foreign key violation below.
    statement = select(Question.id, Question.exam).where(Question.id.in_(new_ids))
    rows = await session.execute(statement.with_for_update(read=True, key_share=True))
    exam_by_question_id = {row.id: row.exam for row in rows}
    for question_id in new_ids:
        exam = exam_by_question_id.get(question_id)
        if exam is None:
            raise NotFoundError("question", question_id)
        if exam != paper.exam:
            raise ExamMismatchError(f"question id={question_id} has exam={exam}, expected {paper.exam}")
    await session.execute(insert(PaperQuestion), build_rows(paper, new_ids, len(existing_ids)))
    return len(new_ids)


def build_rows(
    paper: ExamPaper, question_ids: Sequence[UUID], first_position: int
) -> list[dict[str, object]]:
    return [
        {"exam_paper_id": paper.id, "question_id": question_id, "position": position}
        for position, question_id in enumerate(question_ids, first_position)
    ]


async def remove_question(session: AsyncSession, paper: ExamPaper, question_id: UUID) -> None:
    is_in_paper = PaperQuestion.exam_paper_id == paper.id
    position = await session.scalar(
        delete(PaperQuestion)
        .where(is_in_paper, PaperQuestion.question_id == question_id)
        .returning(PaperQuestion.position)
    )
    if position is None:
        raise NotFoundError("question", question_id)
    await session.execute(
        update(PaperQuestion)
        .where(is_in_paper, PaperQuestion.position > position)
        .values(position=PaperQuestion.position - 1)
    )


async def swap_question(session: AsyncSession, paper: ExamPaper, old_id: UUID, new_id: UUID) -> None:
    """Put `new_id`, which is not in the paper, at the position of `old_id`."""
    is_new = Question.id == new_id
    if not await session.scalar(select(Question.id).where(is_new).with_for_update(read=True, key_share=True)):
        raise NotFoundError("question", new_id)
    await session.execute(
        update(PaperQuestion)
        .where(PaperQuestion.exam_paper_id == paper.id, PaperQuestion.question_id == old_id)
        .values(question_id=new_id)
    )


async def reorder_questions(session: AsyncSession, paper: ExamPaper, question_ids: Sequence[UUID]) -> None:
    if sorted(question_ids) != sorted(await list_question_ids(session, paper.id)):
        raise StaleQuestionOrderError(f"questionIds must list each question of test id={paper.id} once")
    if question_ids:
        await session.execute(update(PaperQuestion), build_rows(paper, question_ids, 0))
