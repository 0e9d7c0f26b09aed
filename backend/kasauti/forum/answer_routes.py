from uuid import UUID

from fastapi import APIRouter, Response

from kasauti.accounts.dependencies import CommunityMember, CurrentUser
from kasauti.contributions.reading import build_attachment_response, get_visible, lock_own, select_visible
from kasauti.contributions.schemas import ContributionRequest
from kasauti.contributions.writing import (
    EDIT_RATE_LIMIT,
    edit_contribution,
    prepare_content,
    set_vote,
)
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.core.rate_limits import enforce_rate_limit
from kasauti.forum.answers import (
    build_answer_responses,
    lock_question_of_answer,
    refresh_answer_summary,
    retract_answer_notifications,
    set_answer_accepted,
    store_answer,
)
from kasauti.forum.models import ForumAnswer, ForumQuestion
from kasauti.forum.schemas import ForumAnswerResponse

router = APIRouter()


@router.get("/questions/{question_id}/answers")
async def list_forum_answers(
    question_id: UUID, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[ForumAnswerResponse]:
    """The accepted answer, then by upvotes, then oldest first."""
    await get_visible(session, ForumQuestion, user.id, question_id)
    statement = select_visible(ForumAnswer, user.id).where(ForumAnswer.question_id == question_id)
    sort_key = (ForumAnswer.is_accepted, ForumAnswer.vote_count, -ForumAnswer.number)
    answers, next_cursor = await fetch_page(session, statement, page, sort_key)
    return Page(items=await build_answer_responses(session, user.id, answers), next_cursor=next_cursor)


@router.post("/questions/{question_id}/answers", status_code=201)
async def create_forum_answer(
    question_id: UUID, body: ContributionRequest, user: CommunityMember, session: DatabaseSession, now: Now
) -> ForumAnswerResponse:
    answer = await store_answer(session, user.id, question_id, body, now)
    return (await build_answer_responses(session, user.id, [answer]))[0]


@router.put("/answers/{answer_id}")
async def edit_forum_answer(
    answer_id: UUID, body: ContributionRequest, user: CommunityMember, session: DatabaseSession, now: Now
) -> ForumAnswerResponse:
    columns = await prepare_content(session, user.id, body, EDIT_RATE_LIMIT, now)
    question = await lock_question_of_answer(session, answer_id)
    answer = await lock_own(session, ForumAnswer, user.id, answer_id)
    await edit_contribution(session, answer, columns, now)
    await refresh_answer_summary(session, question)
    return (await build_answer_responses(session, user.id, [answer]))[0]


@router.delete("/answers/{answer_id}", status_code=204)
async def delete_forum_answer(answer_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    question = await lock_question_of_answer(session, answer_id)
    answer = await lock_own(session, ForumAnswer, user.id, answer_id)
    answer.erase_content(now)
    await refresh_answer_summary(session, question)
    await retract_answer_notifications(session, answer)


@router.get("/answers/{answer_id}/image", response_class=Response)
async def get_forum_answer_image(
    answer_id: UUID, user: CurrentUser, session: DatabaseSession, runtime: AppRuntime
) -> Response:
    answer = await get_visible(session, ForumAnswer, user.id, answer_id)
    return await build_attachment_response(runtime.settings, answer)


@router.put("/answers/{answer_id}/upvote", status_code=204)
async def upvote_forum_answer(
    answer_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now
) -> None:
    await set_vote(session, ForumAnswer, user.id, answer_id, now, is_voted=True)


@router.delete("/answers/{answer_id}/upvote", status_code=204)
async def remove_forum_answer_upvote(
    answer_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now
) -> None:
    await set_vote(session, ForumAnswer, user.id, answer_id, now, is_voted=False)


@router.put("/answers/{answer_id}/acceptance", status_code=204)
async def accept_forum_answer(
    answer_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now
) -> None:
    # Each acceptance notifies the answer's author.
    await enforce_rate_limit(session, EDIT_RATE_LIMIT, user.id, now)
    await set_answer_accepted(session, user.id, answer_id, now, is_accepted=True)


@router.delete("/answers/{answer_id}/acceptance", status_code=204)
async def unaccept_forum_answer(
    answer_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now
) -> None:
    await set_answer_accepted(session, user.id, answer_id, now, is_accepted=False)
