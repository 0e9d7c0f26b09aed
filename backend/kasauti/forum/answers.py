"""A change to an answer locks its question first, and then the answer."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import StaffRole, User
from kasauti.contributions.reading import (
    build_upvoted_fields,
    fetch_voted_ids,
    get_contribution,
    lock_visible,
)
from kasauti.contributions.schemas import ContributionRequest
from kasauti.contributions.writing import REPLY_RATE_LIMIT, insert_contribution, prepare_content
from kasauti.forum.errors import AskerRequiredError
from kasauti.forum.models import ForumAnswer, ForumQuestion
from kasauti.forum.schemas import ForumAnswerResponse
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import notify_user

EXPERT_ROLES = [StaffRole.EXPERT.value, StaffRole.EDITOR.value]


async def build_answer_responses(
    session: AsyncSession, viewer_id: UUID, answers: Sequence[ForumAnswer]
) -> list[ForumAnswerResponse]:
    voted_ids = await fetch_voted_ids(session, viewer_id, answers)
    return [
        ForumAnswerResponse(
            **build_upvoted_fields(answer, "/forum/answers", voted_ids),
            question_id=answer.question_id,
            is_accepted=answer.is_accepted,
            credentials=answer.author.credentials if answer.author.is_expert else None,
        )
        for answer in answers
    ]


async def lock_question_of_answer(session: AsyncSession, answer_id: UUID) -> ForumQuestion:
    answer = await get_contribution(session, ForumAnswer, answer_id)
    return await get_contribution(session, ForumQuestion, answer.question_id, is_locked=True)


async def refresh_answer_summary(session: AsyncSession, question: ForumQuestion) -> None:
    """The caller holds the question's row lock."""
    statement = (
        select(
            func.count(),
            func.bool_or(User.roles.overlap(EXPERT_ROLES)),
            func.max(ForumAnswer.plain_text).filter(ForumAnswer.is_accepted),
        )
        .join_from(ForumAnswer, User)
        .where(ForumAnswer.question_id == question.id, ForumAnswer.is_listed())
    )
    question.answer_count, has_expert_answer, accepted_text = (await session.execute(statement)).one()
    question.has_expert_answer = bool(has_expert_answer)
    question.is_solved = accepted_text is not None
    question.accepted_answer_text = accepted_text or ""


async def store_answer(
    session: AsyncSession, author_id: UUID, question_id: UUID, request: ContributionRequest, now: datetime
) -> ForumAnswer:
    reference = {"question_id": question_id}
    columns = await prepare_content(session, author_id, request, REPLY_RATE_LIMIT, now) | reference
    question = await lock_visible(session, ForumQuestion, author_id, question_id)
    answer, is_new = await insert_contribution(
        session, ForumAnswer, author_id, request.idempotency_key, columns, now
    )
    if is_new:
        await refresh_answer_summary(session, question)
        kind = NotificationKind.QUESTION_ANSWERED
        await notify_user(session, question.author_id, kind, reference, now, actor_id=author_id)
    return answer


async def set_answer_accepted(
    session: AsyncSession, user_id: UUID, answer_id: UUID, now: datetime, *, is_accepted: bool
) -> None:
    question = await lock_question_of_answer(session, answer_id)
    answer = await lock_visible(session, ForumAnswer, user_id, answer_id)
    if question.author_id != user_id:
        raise AskerRequiredError(f"user id={user_id} did not ask forum question id={question.id}")
    if answer.is_accepted == is_accepted:
        return
    accepted_answer = update(ForumAnswer).filter_by(question_id=question.id, is_accepted=True)
    await session.execute(accepted_answer.values(is_accepted=False))
    answer.is_accepted = is_accepted
    await refresh_answer_summary(session, question)
    if is_accepted:
        kind, parameters = NotificationKind.ANSWER_ACCEPTED, {"question_id": question.id}
        await notify_user(session, answer.author_id, kind, parameters, now, actor_id=user_id)
