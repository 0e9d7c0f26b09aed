"""Checks that a reporter can see a target, and copies it with its context."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.chat.models import ChatMessage
from kasauti.chat.service import get_received_message
from kasauti.contributions.models import EXCERPT_LENGTH, Contribution
from kasauti.contributions.reading import get_visible
from kasauti.core.errors import NotFoundError
from kasauti.feed.models import Post, PostComment
from kasauti.forum.models import ForumAnswer, ForumQuestion
from kasauti.moderation.models import ModerationCase, TargetType
from kasauti.moderation.schemas import AbuseReportRequest, ContextEntry, TargetSnapshot
from kasauti.rich_text.nodes import build_text_node

CONTEXT_ENTRY_COUNT = 5
CONTRIBUTION_MODELS: dict[TargetType, type[Contribution]] = {
    TargetType.POST: Post,
    TargetType.COMMENT: PostComment,
    TargetType.QUESTION: ForumQuestion,
    TargetType.ANSWER: ForumAnswer,
}


@dataclass(frozen=True)
class CapturedTarget:
    author_id: UUID
    snapshot: TargetSnapshot
    image_id: UUID | None = None


def build_context_entry(contribution: Contribution) -> ContextEntry:
    text = contribution.title if isinstance(contribution, ForumQuestion) else contribution.excerpt
    return ContextEntry(author_id=contribution.author_id, text=text, created_at=contribution.created_at)


def describe_message(message: ChatMessage) -> str:
    return message.text or ("[Photo]" if message.image_id else "[Shared post]")


async def capture_contribution(session: AsyncSession, target: Contribution) -> CapturedTarget:
    snapshot = TargetSnapshot(body=target.body, excerpt=target.excerpt, created_at=target.created_at)
    match target:
        case Post():
            snapshot.link_url = target.link_url
        case ForumQuestion():
            snapshot.title = target.title
        case PostComment():
            snapshot.context = [build_context_entry(await session.get_one(Post, target.post_id))]
        case ForumAnswer():
            snapshot.context = [build_context_entry(await session.get_one(ForumQuestion, target.question_id))]
    return CapturedTarget(target.author_id, snapshot, target.image_id)


async def capture_message(session: AsyncSession, reporter_id: UUID, message_id: int) -> CapturedTarget:
    message = await get_received_message(session, reporter_id, message_id)
    if message.hidden_at:
        raise NotFoundError("message", message_id)
    earlier_messages = await session.scalars(
        select(ChatMessage)
        .filter_by(chat_id=message.chat_id, hidden_at=None)
        .where(ChatMessage.id < message_id)
        .order_by(ChatMessage.id.desc())
        .limit(CONTEXT_ENTRY_COUNT)
    )
    text = describe_message(message)
    snapshot = TargetSnapshot(
        body=[{"type": "paragraph", "children": [build_text_node(text)]}],
        excerpt=text[:EXCERPT_LENGTH],
        created_at=message.created_at,
        context=[
            ContextEntry(author_id=entry.sender_id, text=describe_message(entry), created_at=entry.created_at)
            for entry in reversed(earlier_messages.all())
        ],
    )
    return CapturedTarget(message.sender_id, snapshot, message.image_id)


async def capture_profile(session: AsyncSession, user_id: UUID) -> CapturedTarget:
    """A block does not prevent this report, because people often block first."""
    user = await session.get(User, user_id)
    if user is None or user.is_deleted:
        raise NotFoundError("user", user_id)
    recent_posts = await session.scalars(
        select(Post)
        .where(Post.author_id == user_id, Post.is_listed(), Post.is_personal())
        .order_by(Post.created_at.desc())
        .limit(CONTEXT_ENTRY_COUNT)
    )
    context = list(map(build_context_entry, recent_posts))
    snapshot = TargetSnapshot(title=user.display_name, created_at=user.created_at, context=context)
    return CapturedTarget(user_id, snapshot)


async def capture_target(
    session: AsyncSession, reporter_id: UUID, request: AbuseReportRequest
) -> CapturedTarget:
    if isinstance(request.target_id, int):
        return await capture_message(session, reporter_id, request.target_id)
    if request.target_type == TargetType.PROFILE:
        return await capture_profile(session, request.target_id)
    model = CONTRIBUTION_MODELS[request.target_type]
    contribution = await get_visible(session, model, reporter_id, request.target_id)
    return await capture_contribution(session, contribution)


def has_text_changed(case: ModerationCase, snapshot: TargetSnapshot) -> bool:
    return (case.snapshot["title"], case.snapshot["body"]) != (snapshot.title, snapshot.body)


async def capture_edited_version(session: AsyncSession, case: ModerationCase) -> TargetSnapshot | None:
    """Return the target's current text, unless it is deleted or equals the snapshot of `case`."""
    if case.target_type not in CONTRIBUTION_MODELS:
        return None
    target = await session.get_one(CONTRIBUTION_MODELS[case.target_type], UUID(case.target_id))
    if target.deleted_at:
        return None
    snapshot = (await capture_contribution(session, target)).snapshot
    return snapshot if has_text_changed(case, snapshot) else None
