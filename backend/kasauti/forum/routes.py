from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kasauti.accounts.dependencies import CommunityMember, CurrentUser
from kasauti.contributions.reading import build_attachment_response, get_visible
from kasauti.contributions.schemas import SubjectName
from kasauti.contributions.writing import check_subject, get_target_exam, set_vote
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination
from kasauti.forum import answer_routes
from kasauti.forum.models import ForumQuestion
from kasauti.forum.questions import (
    build_question_responses,
    erase_question,
    fetch_question_page,
    store_question,
    update_question,
)
from kasauti.forum.schemas import ForumQuestionRequest, ForumQuestionResponse, ForumSort

router = APIRouter(prefix="/forum", tags=["forum"])
router.include_router(answer_routes.router)


@router.get("/questions")
async def list_forum_questions(
    user: CurrentUser,
    session: DatabaseSession,
    page: Pagination,
    sort: ForumSort = ForumSort.NEWEST,
    subject: SubjectName | None = None,
    author_id: Annotated[UUID | None, Query(alias="authorId")] = None,
) -> Page[ForumQuestionResponse]:
    """The questions of one author, or else those of the caller's exam."""
    conditions = [ForumQuestion.subject == subject] if subject else []
    if author_id:
        conditions.append(ForumQuestion.author_id == author_id)
    elif user.target_exam:
        conditions.append(ForumQuestion.exam == user.target_exam)
    return await fetch_question_page(session, user.id, conditions, sort, page)


@router.post("/questions", status_code=201)
async def create_forum_question(
    body: ForumQuestionRequest, user: CommunityMember, session: DatabaseSession, now: Now
) -> ForumQuestionResponse:
    exam = get_target_exam(user)
    check_subject(exam, body.subject)
    return await store_question(session, user.id, body, {"exam": exam, "subject": body.subject}, now)


@router.get("/questions/{question_id}")
async def get_forum_question(
    question_id: UUID, user: CurrentUser, session: DatabaseSession
) -> ForumQuestionResponse:
    question = await get_visible(session, ForumQuestion, user.id, question_id)
    return (await build_question_responses(session, user.id, [question]))[0]


@router.put("/questions/{question_id}")
async def edit_forum_question(
    question_id: UUID, body: ForumQuestionRequest, user: CommunityMember, session: DatabaseSession, now: Now
) -> ForumQuestionResponse:
    question = await update_question(session, user.id, question_id, body, now)
    return (await build_question_responses(session, user.id, [question]))[0]


@router.delete("/questions/{question_id}", status_code=204)
async def delete_forum_question(
    question_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    await erase_question(session, user.id, question_id, now)


@router.get("/questions/{question_id}/image", response_class=Response)
async def get_forum_question_image(
    question_id: UUID, user: CurrentUser, session: DatabaseSession, runtime: AppRuntime
) -> Response:
    question = await get_visible(session, ForumQuestion, user.id, question_id)
    return await build_attachment_response(runtime.settings, question)


@router.put("/questions/{question_id}/upvote", status_code=204)
async def upvote_forum_question(
    question_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now
) -> None:
    await set_vote(session, ForumQuestion, user.id, question_id, now, is_voted=True)


@router.delete("/questions/{question_id}/upvote", status_code=204)
async def remove_forum_question_upvote(
    question_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now
) -> None:
    await set_vote(session, ForumQuestion, user.id, question_id, now, is_voted=False)
