from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, exists, literal, literal_column, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.connections.conditions import is_unblocked
from kasauti.contributions.reading import build_upvoted_fields, fetch_voted_ids, lock_own, select_visible
from kasauti.contributions.writing import (
    EDIT_RATE_LIMIT,
    POST_RATE_LIMIT,
    Columns,
    check_subject,
    edit_contribution,
    insert_contribution,
    prepare_content,
)
from kasauti.core.pagination import Page, PageRequest, fetch_page
from kasauti.core.rate_limits import RateLimit
from kasauti.forum.answers import fetch_question_ids_with_only_blocked_answers, fetch_viewer_summaries
from kasauti.forum.errors import QuestionAnsweredError
from kasauti.forum.models import ForumAnswer, ForumQuestion
from kasauti.forum.schemas import DiscussionRequest, ForumQuestionRequest, ForumQuestionResponse, ForumSort
from kasauti.rich_text.service import render_lenient


async def build_question_responses(
    session: AsyncSession, viewer_id: UUID, questions: Sequence[ForumQuestion]
) -> list[ForumQuestionResponse]:
    voted_ids = await fetch_voted_ids(session, viewer_id, questions)
    viewer_summaries = await fetch_viewer_summaries(session, viewer_id, questions)

    def build_response(question: ForumQuestion) -> ForumQuestionResponse:
        summary = viewer_summaries.get(question.id, question)
        return ForumQuestionResponse(
            **build_upvoted_fields(question, "/forum/questions", voted_ids),
            exam=question.exam,
            subject=question.subject,
            title=question.title,
            rich_title=question.rich_title,
            test_id=question.exam_paper_id,
            test_question_id=question.test_question_id,
            answer_count=summary.answer_count,
            has_expert_answer=summary.has_expert_answer,
            is_solved=summary.is_solved,
        )

    return list(map(build_response, questions))


async def build_unanswered_condition(session: AsyncSession, viewer_id: UUID) -> ColumnElement[bool]:
    """Match the questions without an answer that the viewer can see."""
    # A literal, because a prepared statement cannot match a parameter to the partial index.
    has_no_answer = ForumQuestion.answer_count == literal_column("0")
    # Fetched first: a subquery under OR could use neither the partial index nor the primary key.
    question_ids = await fetch_question_ids_with_only_blocked_answers(session, viewer_id)
    if not question_ids:
        return has_no_answer
    return or_(has_no_answer, ForumQuestion.id == any_(literal(question_ids, ARRAY(Uuid))))


async def fetch_question_page(
    session: AsyncSession,
    viewer_id: UUID,
    conditions: Sequence[ColumnElement[bool]],
    sort: ForumSort,
    page: PageRequest,
) -> Page[ForumQuestionResponse]:
    statement = select_visible(ForumQuestion, viewer_id).where(*conditions)
    if sort == ForumSort.UNANSWERED:
        statement = statement.where(await build_unanswered_condition(session, viewer_id))
    leading_columns = [ForumQuestion.vote_count] if sort == ForumSort.TOP else []
    rows, next_cursor = await fetch_page(session, statement, page, [*leading_columns, ForumQuestion.number])
    return Page(items=await build_question_responses(session, viewer_id, rows), next_cursor=next_cursor)


async def prepare_question(
    session: AsyncSession, author_id: UUID, request: DiscussionRequest, limit: RateLimit, now: datetime
) -> Columns:
    content = await prepare_content(session, author_id, request, limit, now)
    title = " ".join(request.title.split())
    return content | {"title": title, "rich_title": await render_lenient(title)}


async def store_question(
    session: AsyncSession, author_id: UUID, request: DiscussionRequest, classification: Columns, now: datetime
) -> ForumQuestionResponse:
    """`classification` holds `exam` and `subject`, and the ids of a discussed test question."""
    columns = await prepare_question(session, author_id, request, POST_RATE_LIMIT, now) | classification
    question, _ = await insert_contribution(
        session, ForumQuestion, author_id, request.idempotency_key, columns, now
    )
    return (await build_question_responses(session, author_id, [question]))[0]


async def update_question(
    session: AsyncSession, author_id: UUID, question_id: UUID, request: ForumQuestionRequest, now: datetime
) -> ForumQuestion:
    columns = await prepare_question(session, author_id, request, EDIT_RATE_LIMIT, now)
    question = await lock_own(session, ForumQuestion, author_id, question_id)
    if request.subject != question.subject:
        check_subject(question.exam, request.subject)
    await edit_contribution(session, question, columns | {"subject": request.subject}, now)
    return question


async def erase_question(session: AsyncSession, author_id: UUID, question_id: UUID, now: datetime) -> None:
    """Refused once the author can see another user's answer, because deletion would remove that too."""
    question = await lock_own(session, ForumQuestion, author_id, question_id)
    has_other_answer = exists().where(
        ForumAnswer.question_id == question_id,
        ForumAnswer.author_id != author_id,
        ForumAnswer.is_listed(),
        is_unblocked(author_id, ForumAnswer.author_id),
    )
    if await session.scalar(select(has_other_answer)):
        raise QuestionAnsweredError(f"forum question id={question_id} has an answer by another user")
    question.erase_content(now)
