"""Hides, restores and erases the target of a case, and notifies its author."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.chat.models import ChatMessage
from kasauti.chat.service import erase_messages, set_message_hidden_at
from kasauti.contributions.models import Contribution
from kasauti.contributions.reading import get_contribution
from kasauti.feed.comments import (
    refresh_comment_count,
    retract_comment_notification,
    retract_post_notifications,
)
from kasauti.feed.models import Post, PostComment
from kasauti.forum.answers import (
    lock_question_of_answer,
    refresh_answer_summary,
    retract_answer_notifications,
    retract_question_notifications,
)
from kasauti.forum.models import ForumAnswer, ForumQuestion
from kasauti.moderation.models import ModerationCase, TargetType
from kasauti.moderation.schemas import ProfileChangedEvent
from kasauti.moderation.snapshots import CONTRIBUTION_MODELS
from kasauti.notifications.events import publish_event
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.retraction import retract_notifications
from kasauti.notifications.service import notify_user

NOTIFIED_EXCERPT_LENGTH = 80


async def notify_author(session: AsyncSession, case: ModerationCase, text: str, now: datetime) -> None:
    """The notification has no actor and no field of a report, so it names neither editor nor reporter."""
    excerpt = " ".join(text.split())
    if len(excerpt) > NOTIFIED_EXCERPT_LENGTH:
        excerpt = f"{excerpt[:NOTIFIED_EXCERPT_LENGTH].rsplit(' ', 1)[0]}…"
    parameters = {"target_type": case.target_type, "target_id": case.target_id, "excerpt": excerpt}
    await notify_user(session, case.author_id, NotificationKind.CONTENT_HIDDEN, parameters, now)


async def retract_author_notification(session: AsyncSession, case: ModerationCase) -> None:
    parameters = {"target_type": case.target_type, "target_id": case.target_id}
    await retract_notifications(session, NotificationKind.CONTENT_HIDDEN, parameters, user_id=case.author_id)


async def set_profile_visibility(
    session: AsyncSession, case: ModerationCase, hidden_at: datetime | None
) -> None:
    """The display name is the only text of a profile. A name that changed since the report is kept."""
    reported_name, neutral_name = case.snapshot["title"], f"Student {case.author_id.hex[:4].upper()}"
    old_name, new_name = (reported_name, neutral_name) if hidden_at else (neutral_name, reported_name)
    statement = update(User).filter_by(id=case.author_id, display_name=old_name, deleted_at=None)
    renamed_id = await session.scalar(statement.values(display_name=new_name).returning(User.id))
    await publish_event(session, [case.author_id], ProfileChangedEvent())
    if hidden_at and renamed_id:
        await notify_author(session, case, reported_name, hidden_at)


async def set_message_visibility(
    session: AsyncSession, case: ModerationCase, hidden_at: datetime | None
) -> None:
    """A message that its sender deleted stays deleted."""
    message = await session.get_one(ChatMessage, int(case.target_id), with_for_update=True)
    if message.is_erased:
        return
    await set_message_hidden_at(session, message, hidden_at)
    if hidden_at:
        await notify_author(session, case, message.text or "", hidden_at)


async def retract_contribution_notifications(session: AsyncSession, target: Contribution) -> None:
    match target:
        case Post():
            await retract_post_notifications(session, target)
        case PostComment():
            await retract_comment_notification(session, target)
        case ForumQuestion():
            await retract_question_notifications(session, target)
        case ForumAnswer():
            await retract_answer_notifications(session, target)


async def set_contribution_visibility(
    session: AsyncSession, case: ModerationCase, hidden_at: datetime | None
) -> None:
    model, target_id = CONTRIBUTION_MODELS[case.target_type], UUID(case.target_id)
    question = await lock_question_of_answer(session, target_id) if model is ForumAnswer else None
    target = await get_contribution(session, model, target_id, is_locked=True)
    target.hidden_at = hidden_at
    if question:
        await refresh_answer_summary(session, question)
    if isinstance(target, PostComment):
        await refresh_comment_count(session, target.post_id)
    if hidden_at and not target.deleted_at:
        await retract_contribution_notifications(session, target)
        text = target.title if isinstance(target, ForumQuestion) else target.plain_text
        await notify_author(session, case, text, hidden_at)


async def set_target_hidden_at(
    session: AsyncSession, case: ModerationCase, hidden_at: datetime | None
) -> None:
    """`hidden_at=None` restores the target."""
    if case.target_type == TargetType.PROFILE:
        await set_profile_visibility(session, case, hidden_at)
    elif case.target_type == TargetType.MESSAGE:
        await set_message_visibility(session, case, hidden_at)
    else:
        await set_contribution_visibility(session, case, hidden_at)
    if hidden_at is None:
        await retract_author_notification(session, case)


async def erase_hidden_target(session: AsyncSession, case: ModerationCase, now: datetime) -> None:
    """Only the case holds the name of a hidden profile, so a profile needs no change."""
    if case.target_type == TargetType.MESSAGE:
        await erase_messages(session, ChatMessage.id == int(case.target_id), now)
    elif model := CONTRIBUTION_MODELS.get(case.target_type):
        (await session.get_one(model, UUID(case.target_id))).erase_content(now)
