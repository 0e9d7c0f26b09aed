"""Creates, edits and deletes bank questions."""

from datetime import datetime
from uuid import UUID, uuid4

from psycopg.errors import ForeignKeyViolation
from sqlalchemy import Select, delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import StaffRole, User
from kasauti.core.errors import NotFoundError
from kasauti.questions.drafts import (
    QuestionDraft,
    build_search_text,
    calculate_fingerprint,
    find_draft_errors,
)
from kasauti.questions.errors import (
    InvalidQuestionError,
    QuestionInUseError,
    QuestionOwnerRequiredError,
    StaleRevisionError,
)
from kasauti.questions.models import Question, QuestionRevision, ReviewStatus
from kasauti.questions.rendering import RenderedDraft, build_excerpt, render_drafts


async def fetch_one_question(
    session: AsyncSession, statement: Select[Question], question_id: UUID
) -> Question:
    question = await session.scalar(
        statement.where(Question.id == question_id).execution_options(populate_existing=True)
    )
    if question is None:
        raise NotFoundError("question", question_id)
    return question


async def lock_question(session: AsyncSession, question_id: UUID, expected_revision: int) -> Question:
    statement = select(Question).with_for_update(key_share=True)
    question = await fetch_one_question(session, statement, question_id)
    if question.revision != expected_revision:
        raise StaleRevisionError(
            f"question id={question_id} is at revision={question.revision}, not {expected_revision}",
            revision=question.revision,
        )
    return question


async def render_valid_draft(session: AsyncSession, draft: QuestionDraft) -> RenderedDraft:
    [rendered] = await render_drafts(session, [draft])
    if errors := find_draft_errors(draft) + rendered.errors:
        fields = {error.field: error.message for error in errors}
        raise InvalidQuestionError(f"question has errors in fields={list(fields)}", fields=fields)
    return rendered


def apply_draft(
    question: Question, draft: QuestionDraft, rendered: RenderedDraft, editor_id: UUID, now: datetime
) -> QuestionRevision:
    """Make `draft` the next revision of `question`, which sends it to review. The caller adds the result."""
    for name, value in draft.model_dump().items():
        setattr(question, name, value)
    question.content = rendered.content
    question.solution = rendered.solution
    question.excerpt = build_excerpt(rendered.content)
    question.search_text = build_search_text(draft)
    question.fingerprint = calculate_fingerprint(draft)
    question.status = ReviewStatus.IN_REVIEW
    question.revision += 1
    question.last_editor_id = editor_id
    question.updated_at = now
    return QuestionRevision(
        question_id=question.id,
        revision=question.revision,
        draft=draft.model_dump(mode="json"),
        editor_id=editor_id,
        created_at=now,
    )


async def insert_questions(
    session: AsyncSession, drafts: list[tuple[QuestionDraft, RenderedDraft]], author_id: UUID, now: datetime
) -> list[Question]:
    questions = [Question(id=uuid4(), author_id=author_id, created_at=now, revision=0) for _ in drafts]
    revisions = [
        apply_draft(question, draft, rendered, author_id, now)
        for question, (draft, rendered) in zip(questions, drafts, strict=True)
    ]
    session.add_all(questions)
    await session.flush()
    session.add_all(revisions)
    await session.flush()
    return questions


async def edit_question(
    session: AsyncSession,
    question_id: UUID,
    expected_revision: int,
    draft: QuestionDraft,
    editor_id: UUID,
    now: datetime,
) -> None:
    """Saving an unchanged question keeps its approval, but resubmits one with changes requested."""
    rendered = await render_valid_draft(session, draft)
    question = await lock_question(session, question_id, expected_revision)
    if draft.exam != question.exam:
        raise InvalidQuestionError(
            f"exam={draft.exam} differs from exam={question.exam}, which cannot change",
            fields={"exam": "The exam of a saved question cannot change."},
        )
    if draft != QuestionDraft.model_validate(question):
        session.add(apply_draft(question, draft, rendered, editor_id, now))
    elif question.status == ReviewStatus.CHANGES_REQUESTED:
        question.status = ReviewStatus.IN_REVIEW
    await session.flush()


async def delete_unused_question(session: AsyncSession, question_id: UUID, user: User) -> None:
    question = await fetch_one_question(session, select(Question), question_id)
    if question.author_id != user.id and StaffRole.EDITOR not in user.roles:
        raise QuestionOwnerRequiredError(f"only its author or an editor deletes question id={question_id}")
    try:
        await session.execute(delete(Question).where(Question.id == question_id))
    except IntegrityError as error:
        if isinstance(error.orig, ForeignKeyViolation):
            raise QuestionInUseError(f"question id={question_id} belongs to a test") from error
        raise
