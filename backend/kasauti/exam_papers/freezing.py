"""Copies a draft's questions, so that later edits in the bank cannot change a scheduled test."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import Language
from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion
from kasauti.questions.models import Question


def freeze_questions(session: AsyncSession, paper: ExamPaper, questions: Sequence[Question]) -> None:
    """Mark `paper` as scheduled with a copy of `questions`, in their order."""
    paper.stored_state = ExamPaperState.SCHEDULED
    paper.question_count = len(questions)
    paper.subjects = list(dict.fromkeys(question.subject for question in questions))
    paper.languages = [
        language.value for language in Language if any(language in question.content for question in questions)
    ]
    session.add_all(
        FrozenQuestion(
            exam_paper_id=paper.id,
            question_id=question.id,
            position=position,
            subject=question.subject,
            topic=question.topic,
            type=question.type,
            excerpt=question.excerpt,
            content=question.content,
            solution=question.solution,
            accepted_choices=[] if question.correct_index is None else [question.correct_index],
            numeric_min=question.numeric_min,
            numeric_max=question.numeric_max,
            author_id=question.author_id,
        )
        for position, question in enumerate(questions)
    )
