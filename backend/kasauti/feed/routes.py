from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from kasauti.accounts.dependencies import CommunityMember, CurrentUser
from kasauti.contributions.reading import build_attachment_response, get_visible, lock_own, select_visible
from kasauti.contributions.schemas import ContributionRequest
from kasauti.contributions.writing import set_vote
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.feed.comments import (
    build_comment_responses,
    refresh_comment_count,
    retract_comment_notification,
    retract_post_notifications,
    store_comment,
)
from kasauti.feed.models import Post, PostComment, PostKind, SavedPost
from kasauti.feed.posts import build_post_responses, fetch_feed, fetch_posts_by_author, store_post
from kasauti.feed.schemas import CommentResponse, FeedFilter, PostRequest, PostResponse

router = APIRouter(tags=["feed"])


@router.get("/posts")
async def list_posts(
    user: CurrentUser,
    session: DatabaseSession,
    page: Pagination,
    feed_filter: Annotated[FeedFilter, Query(alias="filter")] = FeedFilter.FOR_YOU,
    author_id: Annotated[UUID | None, Query(alias="authorId", description="Replaces `filter`.")] = None,
) -> Page[PostResponse]:
    if author_id:
        posts, next_cursor = await fetch_posts_by_author(session, user.id, author_id, page)
    else:
        posts, next_cursor = await fetch_feed(session, user, feed_filter, page)
    return Page(items=await build_post_responses(session, user.id, posts), next_cursor=next_cursor)


@router.post("/posts", status_code=201)
async def create_post(
    body: PostRequest, user: CommunityMember, session: DatabaseSession, now: Now
) -> PostResponse:
    post = await store_post(session, user, body, now)
    return (await build_post_responses(session, user.id, [post]))[0]


@router.get("/posts/{post_id}")
async def get_post(post_id: UUID, user: CurrentUser, session: DatabaseSession) -> PostResponse:
    post = await get_visible(session, Post, user.id, post_id)
    return (await build_post_responses(session, user.id, [post]))[0]


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(post_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    post = await lock_own(session, Post, user.id, post_id)
    # Only the audited staff route deletes a curated post.
    if post.kind == PostKind.CURATED:
        raise NotFoundError("post", post_id)
    post.erase_content(now)
    await retract_post_notifications(session, post)


@router.get("/posts/{post_id}/image", response_class=Response)
async def get_post_image(
    post_id: UUID, user: CurrentUser, session: DatabaseSession, runtime: AppRuntime
) -> Response:
    post = await get_visible(session, Post, user.id, post_id)
    return await build_attachment_response(runtime.settings, post)


@router.put("/posts/{post_id}/like", status_code=204)
async def like_post(post_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now) -> None:
    await set_vote(session, Post, user.id, post_id, now, is_voted=True, allows_own=True)


@router.delete("/posts/{post_id}/like", status_code=204)
async def unlike_post(post_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now) -> None:
    await set_vote(session, Post, user.id, post_id, now, is_voted=False, allows_own=True)


@router.put("/posts/{post_id}/save", status_code=204)
async def save_post(post_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await get_visible(session, Post, user.id, post_id)
    statement = insert(SavedPost).values(user_id=user.id, post_id=post_id, created_at=now)
    await session.execute(statement.on_conflict_do_nothing())


@router.delete("/posts/{post_id}/save", status_code=204)
async def unsave_post(post_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await session.execute(delete(SavedPost).filter_by(user_id=user.id, post_id=post_id))


@router.get("/posts/{post_id}/comments")
async def list_comments(
    post_id: UUID, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[CommentResponse]:
    """Newest first."""
    await get_visible(session, Post, user.id, post_id)
    statement = select_visible(PostComment, user.id).where(PostComment.post_id == post_id)
    comments, next_cursor = await fetch_page(session, statement, page, [PostComment.number])
    return Page(items=await build_comment_responses(session, user.id, comments), next_cursor=next_cursor)


@router.post("/posts/{post_id}/comments", status_code=201)
async def create_comment(
    post_id: UUID, body: ContributionRequest, user: CommunityMember, session: DatabaseSession, now: Now
) -> CommentResponse:
    comment = await store_comment(session, user.id, post_id, body, now)
    return (await build_comment_responses(session, user.id, [comment]))[0]


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(comment_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    comment = await lock_own(session, PostComment, user.id, comment_id)
    comment.erase_content(now)
    await refresh_comment_count(session, comment.post_id)
    await retract_comment_notification(session, comment)


@router.get("/comments/{comment_id}/image", response_class=Response)
async def get_comment_image(
    comment_id: UUID, user: CurrentUser, session: DatabaseSession, runtime: AppRuntime
) -> Response:
    comment = await get_visible(session, PostComment, user.id, comment_id)
    return await build_attachment_response(runtime.settings, comment)


@router.put("/comments/{comment_id}/upvote", status_code=204)
async def upvote_comment(comment_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now) -> None:
    await set_vote(session, PostComment, user.id, comment_id, now, is_voted=True)


@router.delete("/comments/{comment_id}/upvote", status_code=204)
async def remove_comment_upvote(
    comment_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now
) -> None:
    await set_vote(session, PostComment, user.id, comment_id, now, is_voted=False)
