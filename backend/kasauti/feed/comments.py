from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.contributions.reading import (
    build_upvoted_fields,
    fetch_voted_ids,
    get_contribution,
    lock_visible,
)
from kasauti.contributions.schemas import ContributionRequest
from kasauti.contributions.writing import REPLY_RATE_LIMIT, insert_contribution, prepare_content
from kasauti.feed.models import Post, PostComment, PostKind
from kasauti.feed.schemas import CommentResponse
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.retraction import retract_notifications
from kasauti.notifications.service import notify_user


async def build_comment_responses(
    session: AsyncSession, viewer_id: UUID, comments: Sequence[PostComment]
) -> list[CommentResponse]:
    voted_ids = await fetch_voted_ids(session, viewer_id, comments)
    return [
        CommentResponse(**build_upvoted_fields(comment, "/comments", voted_ids), post_id=comment.post_id)
        for comment in comments
    ]


async def refresh_comment_count(session: AsyncSession, post_id: UUID) -> None:
    """Count under the post's row lock, so that concurrent changes cannot store a stale count."""
    post = await get_contribution(session, Post, post_id, is_locked=True)
    statement = select(func.count()).where(PostComment.post_id == post_id, PostComment.is_listed())
    post.comment_count = (await session.scalars(statement)).one()


async def store_comment(
    session: AsyncSession, author_id: UUID, post_id: UUID, request: ContributionRequest, now: datetime
) -> PostComment:
    columns = await prepare_content(session, author_id, request, REPLY_RATE_LIMIT, now) | {"post_id": post_id}
    post = await lock_visible(session, Post, author_id, post_id)
    comment, is_new = await insert_contribution(
        session, PostComment, author_id, request.idempotency_key, columns, now
    )
    if is_new:
        post.comment_count += 1
    if is_new and post.kind != PostKind.CURATED:
        kind = NotificationKind.POST_COMMENTED
        await notify_user(session, post.author_id, kind, {"post_id": post_id}, now, actor_id=author_id)
    return comment


async def retract_comment_notification(session: AsyncSession, comment: PostComment) -> None:
    """A comment and its notification have the same `created_at`."""
    await retract_notifications(
        session,
        NotificationKind.POST_COMMENTED,
        {"post_id": comment.post_id},
        actor_id=comment.author_id,
        created_at=comment.created_at,
    )


async def retract_post_notifications(session: AsyncSession, post: Post) -> None:
    kind = NotificationKind.POST_COMMENTED
    await retract_notifications(session, kind, {"post_id": post.id}, user_id=post.author_id)
