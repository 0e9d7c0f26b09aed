"""A change to an answer locks its question first, and then the answer."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, Uuid, all_, any_, func, literal, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import StaffRole, User
from kasauti.connections.conditions import select_blocked_user_ids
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
from kasauti.notifications.retraction import retract_notifications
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


def select_answer_summary(*conditions: ColumnElement[bool]) -> Select[int, bool, bool]:
    """Aggregate the listed answers that match `conditions` into one row, even if there are none."""
    return (
        select(
            func.count().label("answer_count"),
            (func.count().filter(User.roles.overlap(EXPERT_ROLES)) > 0).label("has_expert_answer"),
            (func.count().filter(ForumAnswer.is_accepted) > 0).label("is_solved"),
        )
        .join_from(ForumAnswer, User)
        .where(ForumAnswer.is_listed(), *conditions)
    )


async def refresh_answer_summary(session: AsyncSession, question: ForumQuestion) -> None:
    """The caller holds the question's row lock."""
    accepted_text = func.coalesce(func.max(ForumAnswer.plain_text).filter(ForumAnswer.is_accepted), "")
    statement = select_answer_summary(ForumAnswer.question_id == question.id).add_columns(accepted_text)
    question.answer_count, question.has_expert_answer, question.is_solved, question.accepted_answer_text = (
        await session.execute(statement)
    ).one()


async def fetch_viewer_summaries(
    session: AsyncSession, viewer_id: UUID, questions: Sequence[ForumQuestion]
) -> dict[UUID, Row[UUID, int, bool, bool]]:
    """Summarize again, without those answers, each question that has an answer across a block."""
    blocked_ids = select_blocked_user_ids(viewer_id)
    affected_ids = select(ForumAnswer.question_id).where(
        # Evaluated once, so that a viewer without a block reads no answer.
        blocked_ids.exists(),
        ForumAnswer.question_id.in_([question.id for question in questions]),
        ForumAnswer.author_id.in_(blocked_ids),
    )
    affected = affected_ids.distinct().subquery()
    summary = select_answer_summary(
        ForumAnswer.question_id == affected.c.question_id, ForumAnswer.author_id.not_in(blocked_ids)
    ).lateral()
    rows = await session.execute(select(affected, summary).join_from(affected, summary, true()))
    return {row.question_id: row for row in rows}


async def fetch_question_ids_with_only_blocked_answers(session: AsyncSession, viewer_id: UUID) -> list[UUID]:
    """Reads only the questions that a user across a block has answered."""
    blocked_ids = list(await session.scalars(select_blocked_user_ids(viewer_id)))
    if not blocked_ids:
        return []
    blocked_id_array = literal(blocked_ids, ARRAY(Uuid))
    answered_ids = select(ForumAnswer.question_id).where(ForumAnswer.author_id == any_(blocked_id_array))
    candidates = answered_ids.distinct().subquery()
    # A scalar subquery stays one index lookup per question, where NOT EXISTS could become a hash join.
    visible_answer_id = select(ForumAnswer.id).where(
        ForumAnswer.question_id == candidates.c.question_id,
        ForumAnswer.is_listed(),
        ForumAnswer.author_id != all_(blocked_id_array),
    )
    statement = select(candidates.c.question_id).where(visible_answer_id.limit(1).scalar_subquery().is_(None))
    return list(await session.scalars(statement))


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
    await retract_acceptance_notification(session, question)
    if is_accepted:
        kind, parameters = NotificationKind.ANSWER_ACCEPTED, {"question_id": question.id}
        await notify_user(session, answer.author_id, kind, parameters, now, actor_id=user_id)


async def retract_acceptance_notification(session: AsyncSession, question: ForumQuestion) -> None:
    kind = NotificationKind.ANSWER_ACCEPTED
    await retract_notifications(session, kind, {"question_id": question.id}, actor_id=question.author_id)


async def retract_answer_notifications(session: AsyncSession, answer: ForumAnswer) -> None:
    """An answer and its notification have the same `created_at`."""
    parameters = {"question_id": answer.question_id}
    await retract_notifications(
        session,
        NotificationKind.QUESTION_ANSWERED,
        parameters,
        actor_id=answer.author_id,
        created_at=answer.created_at,
    )
    if answer.is_accepted:
        await retract_notifications(
            session, NotificationKind.ANSWER_ACCEPTED, parameters, user_id=answer.author_id
        )


async def retract_question_notifications(session: AsyncSession, question: ForumQuestion) -> None:
    kind = NotificationKind.QUESTION_ANSWERED
    await retract_notifications(session, kind, {"question_id": question.id}, user_id=question.author_id)
    await retract_acceptance_notification(session, question)
