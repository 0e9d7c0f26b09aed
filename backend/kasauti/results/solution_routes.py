"""The response sheet, solutions, challenges and the revision list."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import Select, and_, delete, select
from sqlalchemy.dialects.postgresql import insert

from kasauti.accounts.dependencies import CurrentUser
from kasauti.attempts.models import Attempt
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.exam_papers.models import ExamPaper, FrozenQuestion
from kasauti.results.challenges import open_challenge
from kasauti.results.lookups import (
    EvaluatedAttempt,
    OwnAttempt,
    PublishedAttempt,
    fetch_question_solution,
    get_frozen_question,
)
from kasauti.results.models import QuestionBookmark
from kasauti.results.response_sheet import fetch_response_sheet
from kasauti.results.schemas import (
    BookmarkedQuestion,
    BookmarkedSubjects,
    ChallengeRequest,
    ChallengeResponse,
    QuestionSolution,
    ResponseSheet,
)
from kasauti.rich_text.figures import list_figure_ids

router = APIRouter()


@router.get("/attempts/{attempt_id}/response-sheet")
async def get_response_sheet(own: EvaluatedAttempt, session: DatabaseSession, now: Now) -> ResponseSheet:
    return await fetch_response_sheet(session, own, now)


@router.get("/attempts/{attempt_id}/solutions/{question_id}")
async def get_solution(
    own: EvaluatedAttempt, question_id: UUID, session: DatabaseSession, runtime: AppRuntime
) -> QuestionSolution:
    return await fetch_question_solution(session, runtime.settings, own.paper.id, question_id)


@router.post("/attempts/{attempt_id}/challenges", status_code=201)
async def create_challenge(
    own: OwnAttempt, body: ChallengeRequest, session: DatabaseSession, now: Now
) -> ChallengeResponse:
    challenge = await open_challenge(session, own.attempt, body.question_id, body.reason, now)
    return ChallengeResponse.model_validate(challenge)


@router.put("/attempts/{attempt_id}/bookmarks/{question_id}", status_code=204)
async def add_question_bookmark(own: PublishedAttempt, question_id: UUID, session: DatabaseSession) -> None:
    await get_frozen_question(session, own.paper.id, question_id)
    await session.execute(
        insert(QuestionBookmark)
        .values(user_id=own.attempt.user_id, attempt_id=own.attempt.id, question_id=question_id)
        .on_conflict_do_nothing()
    )


@router.delete("/attempts/{attempt_id}/bookmarks/{question_id}", status_code=204)
async def remove_question_bookmark(own: OwnAttempt, question_id: UUID, session: DatabaseSession) -> None:
    await session.execute(
        delete(QuestionBookmark).filter_by(attempt_id=own.attempt.id, question_id=question_id)
    )


def select_bookmarks(user_id: UUID) -> Select[UUID, ExamPaper, FrozenQuestion]:
    return (
        select(QuestionBookmark.attempt_id, ExamPaper, FrozenQuestion)
        .select_from(QuestionBookmark)
        .join(Attempt, Attempt.id == QuestionBookmark.attempt_id)
        .join(ExamPaper, ExamPaper.id == Attempt.exam_paper_id)
        .join(
            FrozenQuestion,
            and_(
                FrozenQuestion.exam_paper_id == ExamPaper.id,
                FrozenQuestion.question_id == QuestionBookmark.question_id,
            ),
        )
        .where(QuestionBookmark.user_id == user_id)
    )


@router.get("/revision-list/subjects")
async def list_bookmarked_subjects(user: CurrentUser, session: DatabaseSession) -> BookmarkedSubjects:
    statement = select_bookmarks(user.id).with_only_columns(FrozenQuestion.subject).distinct()
    return BookmarkedSubjects(subjects=sorted(await session.scalars(statement)))


@router.get("/revision-list")
async def list_bookmarked_questions(
    user: CurrentUser,
    page_request: Pagination,
    session: DatabaseSession,
    subject: Annotated[str | None, Query(max_length=100)] = None,
) -> Page[BookmarkedQuestion]:
    statement = select_bookmarks(user.id)
    if subject:
        statement = statement.where(FrozenQuestion.subject == subject)
    rows, next_cursor = await fetch_page(session, statement, page_request, [QuestionBookmark.id])

    items = [
        BookmarkedQuestion(
            attempt_id=attempt_id,
            question_id=question.question_id,
            test_title=paper.title,
            test_title_hi=paper.title_hi,
            number=question.position + 1,
            subject=question.subject,
            topic=question.topic,
            text={
                language: [node for node in version["text"] if not list_figure_ids([node])]
                for language, version in question.content.items()
            },
        )
        for attempt_id, paper, question in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
