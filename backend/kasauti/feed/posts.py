"""Lists, describes and creates posts."""

import re
from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import Language, User
from kasauti.connections.conditions import select_blocked_user_ids, select_connected_user_ids
from kasauti.contributions.reading import build_common_fields, fetch_voted_ids, select_visible
from kasauti.contributions.writing import (
    POST_RATE_LIMIT,
    check_subject,
    get_target_exam,
    insert_contribution,
    prepare_content,
)
from kasauti.core.pagination import PageRequest, decode_cursor, fetch_page
from kasauti.feed.models import Post, PostComment, PostKind, SavedPost
from kasauti.feed.ranking import rank_post_numbers
from kasauti.feed.schemas import FeedFilter, PostRequest, PostResponse

DEVANAGARI_CHARACTER = re.compile(r"[\u0900-\u097f]")
LATIN_LETTER = re.compile(r"[A-Za-z]")

PostPage = tuple[list[Post], str | None]


def build_summary_fields(post: Post, collection_path: str) -> dict[str, Any]:
    """Return the fields of `PostSummary`."""
    return build_common_fields(post, collection_path) | {
        "kind": post.kind,
        "exam": post.exam,
        "language": post.language,
        "subject": post.subject or None,
        "link_url": post.link_url,
        "like_count": post.vote_count,
        "comment_count": post.comment_count,
    }


async def count_blocked_comments(
    session: AsyncSession, viewer_id: UUID, posts: Sequence[Post]
) -> Counter[UUID]:
    """Return, by post id, how many of `Post.comment_count` a block hides from the viewer."""
    blocked_ids = select_blocked_user_ids(viewer_id)
    statement = select(PostComment.post_id).where(
        # Evaluated once, so that a viewer without a block reads no comment.
        blocked_ids.exists(),
        PostComment.post_id.in_([post.id for post in posts]),
        PostComment.author_id.in_(blocked_ids),
        PostComment.is_listed(),
    )
    return Counter(await session.scalars(statement))


async def build_post_responses(
    session: AsyncSession, viewer_id: UUID, posts: Sequence[Post]
) -> list[PostResponse]:
    liked_ids = await fetch_voted_ids(session, viewer_id, posts)
    is_saved = (SavedPost.user_id == viewer_id, SavedPost.post_id.in_([post.id for post in posts]))
    saved_ids = set(await session.scalars(select(SavedPost.post_id).where(*is_saved)))
    blocked_counts = await count_blocked_comments(session, viewer_id, posts)
    return [
        PostResponse.model_validate(
            {
                **build_summary_fields(post, "/posts"),
                "author": None if post.kind == PostKind.CURATED else post.author,
                "comment_count": post.comment_count - blocked_counts[post.id],
                "is_liked": post.id in liked_ids,
                "is_saved": post.id in saved_ids,
            }
        )
        for post in posts
    ]


async def fetch_posts_by_author(
    session: AsyncSession, viewer_id: UUID, author_id: UUID, page: PageRequest
) -> PostPage:
    statement = select_visible(Post, viewer_id).where(Post.author_id == author_id, Post.is_personal())
    return await fetch_page(session, statement, page, [Post.created_at, Post.number])


async def fetch_connection_post_numbers(
    session: AsyncSession, viewer_id: UUID, page: PageRequest
) -> tuple[list[int], str | None]:
    """Merge the newest posts of each connection, reading only the index. A block ends a connection."""
    connections = select_connected_user_ids(viewer_id).subquery()
    newest = select(Post.created_at, Post.number).where(
        Post.author_id == connections.c[0], Post.is_listed(), Post.is_personal()
    )
    if page.cursor:
        boundary = tuple(decode_cursor(page.cursor, [datetime, int]))
        newest = newest.where(tuple_(Post.created_at, Post.number) < boundary)
    candidates = newest.order_by(Post.created_at.desc(), Post.number.desc()).limit(page.limit + 1).lateral()
    statement = select(candidates.c.number).join_from(connections, candidates, true())
    return await fetch_page(session, statement, page, list(candidates.c))


async def fetch_feed(
    session: AsyncSession, viewer: User, feed_filter: FeedFilter, page: PageRequest
) -> PostPage:
    if feed_filter == FeedFilter.SAVED:
        statement = select_visible(Post, viewer.id).join(SavedPost).where(SavedPost.user_id == viewer.id)
        return await fetch_page(session, statement, page, [SavedPost.created_at, SavedPost.post_id])

    if feed_filter == FeedFilter.CONNECTIONS:
        numbers, next_cursor = await fetch_connection_post_numbers(session, viewer.id, page)
    else:
        is_resources_only = feed_filter == FeedFilter.RESOURCES
        numbers, next_cursor = await rank_post_numbers(
            session, viewer, page, is_resources_only=is_resources_only
        )
    posts = await session.scalars(select_visible(Post, viewer.id).where(Post.number.in_(numbers)))
    return sorted(posts, key=lambda post: numbers.index(post.number)), next_cursor


def detect_language(plain_text: str, author_language: Language) -> Language:
    """Latin script decides nothing, because Hindi is often written in it."""
    is_devanagari = len(DEVANAGARI_CHARACTER.findall(plain_text)) > len(LATIN_LETTER.findall(plain_text))
    return Language.HINDI if is_devanagari else author_language


async def store_post(session: AsyncSession, author: User, request: PostRequest, now: datetime) -> Post:
    exam = get_target_exam(author)
    check_subject(exam, request.subject)
    content = await prepare_content(session, author.id, request, POST_RATE_LIMIT, now)
    language = detect_language(content["plain_text"], author.language)
    columns = {**content, **request.build_post_columns(), "kind": request.kind}
    columns |= {"exam": exam, "language": language}
    post, _ = await insert_contribution(session, Post, author.id, request.idempotency_key, columns, now)
    return post
