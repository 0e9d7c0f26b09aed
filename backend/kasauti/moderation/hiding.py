"""Hides, restores and erases the target of a case."""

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


async def set_profile_hidden(session: AsyncSession, case: ModerationCase, *, is_hidden: bool) -> None:
    """The display name is the only text of a profile. A name that changed since the report is kept."""
    reported_name, neutral_name = case.snapshot["title"], f"Student {case.author_id.hex[:4].upper()}"
    old_name, new_name = (reported_name, neutral_name) if is_hidden else (neutral_name, reported_name)
    statement = update(User).filter_by(id=case.author_id, display_name=old_name, deleted_at=None)
    await session.execute(statement.values(display_name=new_name))
    await publish_event(session, [case.author_id], ProfileChangedEvent())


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


async def set_contribution_hidden_at(
    session: AsyncSession, target_type: TargetType, target_id: UUID, hidden_at: datetime | None
) -> None:
    question = await lock_question_of_answer(session, target_id) if target_type == TargetType.ANSWER else None
    target = await get_contribution(session, CONTRIBUTION_MODELS[target_type], target_id, is_locked=True)
    target.hidden_at = hidden_at
    if question:
        await refresh_answer_summary(session, question)
    if isinstance(target, PostComment):
        await refresh_comment_count(session, target.post_id)
    if hidden_at:
        await retract_contribution_notifications(session, target)


async def set_target_hidden_at(
    session: AsyncSession, case: ModerationCase, hidden_at: datetime | None
) -> None:
    """`hidden_at=None` restores the target."""
    if case.target_type == TargetType.PROFILE:
        await set_profile_hidden(session, case, is_hidden=hidden_at is not None)
    elif case.target_type != TargetType.MESSAGE:
        await set_contribution_hidden_at(session, case.target_type, UUID(case.target_id), hidden_at)
    # Account deletion erased and hid the author's messages for good.
    elif not case.author.is_deleted:
        message = await session.get_one(ChatMessage, int(case.target_id))
        await set_message_hidden_at(session, message, hidden_at)


async def erase_hidden_target(session: AsyncSession, case: ModerationCase, now: datetime) -> None:
    """Only the case holds the name of a hidden profile, so a profile needs no change."""
    if case.target_type == TargetType.MESSAGE:
        await erase_messages(session, ChatMessage.id == int(case.target_id), now)
    elif model := CONTRIBUTION_MODELS.get(case.target_type):
        (await session.get_one(model, UUID(case.target_id))).erase_content(now)
