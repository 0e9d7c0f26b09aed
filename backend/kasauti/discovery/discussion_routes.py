"""Forum questions about a test question. Every route reports an unpublished test as missing."""

from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy import select

from kasauti.accounts.dependencies import CommunityMember, CurrentUser
from kasauti.attempts.models import Attempt
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination
from kasauti.core.schemas import ApiModel
from kasauti.exam_papers.models import ExamPaper, ExamPaperState, FrozenQuestion
from kasauti.forum.models import ForumQuestion
from kasauti.forum.questions import fetch_question_page, store_question
from kasauti.forum.schemas import DiscussionRequest, ForumQuestionResponse, ForumSort
from kasauti.questions.rendering import embed_content_figures
from kasauti.results.lookups import get_frozen_question

router = APIRouter(prefix="/tests/{test_id}/questions/{question_id}")


class DiscussedQuestion(ApiModel):
    title: str
    title_hi: str | None
    number: int
    subject: str
    # Language -> `{text, options}`. Only a participant receives the figures.
    content: dict[str, Any]
    # The caller's attempt at the test.
    attempt_id: UUID | None


@dataclass(frozen=True)
class PublishedQuestion:
    paper: ExamPaper
    question: FrozenQuestion


async def get_published_question(
    test_id: UUID, question_id: UUID, _user: CurrentUser, session: DatabaseSession
) -> PublishedQuestion:
    paper = await session.get(ExamPaper, test_id)
    if paper is None or paper.stored_state != ExamPaperState.PUBLISHED:
        raise NotFoundError("question", question_id)
    return PublishedQuestion(paper, await get_frozen_question(session, test_id, question_id))


Published = Annotated[PublishedQuestion, Depends(get_published_question)]


@router.get("")
async def get_discussed_question(
    published: Published, user: CurrentUser, session: DatabaseSession, runtime: AppRuntime
) -> DiscussedQuestion:
    paper, question = published.paper, published.question
    attempt_id = await session.scalar(select(Attempt.id).filter_by(exam_paper_id=paper.id, user_id=user.id))
    content = question.content
    if attempt_id or user.is_expert:
        content = await embed_content_figures(session, runtime.settings, content)
    return DiscussedQuestion(
        title=paper.title,
        title_hi=paper.title_hi,
        number=question.position + 1,
        subject=question.subject,
        content=content,
        attempt_id=attempt_id,
    )


@router.get("/discussions")
async def list_question_discussions(
    published: Published, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[ForumQuestionResponse]:
    conditions = (
        ForumQuestion.exam_paper_id == published.paper.id,
        ForumQuestion.test_question_id == published.question.question_id,
    )
    return await fetch_question_page(session, user.id, conditions, ForumSort.TOP, page)


@router.post("/discussions", status_code=201)
async def create_question_discussion(
    published: Published, body: DiscussionRequest, user: CommunityMember, session: DatabaseSession, now: Now
) -> ForumQuestionResponse:
    classification = {
        "exam": published.paper.exam,
        "subject": published.question.subject,
        "exam_paper_id": published.paper.id,
        "test_question_id": published.question.question_id,
    }
    return await store_question(session, user.id, body, classification, now)
