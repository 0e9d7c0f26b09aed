"""Lists, describes and creates posts."""

import re
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import Language, User
from kasauti.connections.conditions import select_connected_user_ids
from kasauti.contributions.reading import (
    build_common_fields,
    fetch_voted_ids,
    select_contributions,
    select_visible,
)
from kasauti.contributions.writing import (
    POST_RATE_LIMIT,
    check_subject,
    get_target_exam,
    insert_contribution,
    prepare_content,
)
from kasauti.core.pagination import PageRequest, fetch_page
from kasauti.feed.models import Post, PostKind, SavedPost
from kasauti.feed.ranking import rank_post_ids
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


async def build_post_responses(
    session: AsyncSession, viewer_id: UUID, posts: Sequence[Post]
) -> list[PostResponse]:
    liked_ids = await fetch_voted_ids(session, viewer_id, posts)
    is_saved = (SavedPost.user_id == viewer_id, SavedPost.post_id.in_([post.id for post in posts]))
    saved_ids = set(await session.scalars(select(SavedPost.post_id).where(*is_saved)))
    return [
        PostResponse.model_validate(
            {
                **build_summary_fields(post, "/posts"),
                "author": None if post.kind == PostKind.CURATED else post.author,
                "is_liked": post.id in liked_ids,
                "is_saved": post.id in saved_ids,
            }
        )
        for post in posts
    ]


async def fetch_posts_by_author(
    session: AsyncSession, viewer_id: UUID, author_condition: ColumnElement[bool], page: PageRequest
) -> PostPage:
    statement = select_visible(Post, viewer_id).where(author_condition, Post.kind != PostKind.CURATED)
    return await fetch_page(session, statement, page, [Post.created_at, Post.number])


async def fetch_feed(
    session: AsyncSession, viewer: User, feed_filter: FeedFilter, page: PageRequest
) -> PostPage:
    if feed_filter == FeedFilter.CONNECTIONS:
        is_by_connection = Post.author_id.in_(select_connected_user_ids(viewer.id))
        return await fetch_posts_by_author(session, viewer.id, is_by_connection, page)
    if feed_filter == FeedFilter.SAVED:
        statement = select_visible(Post, viewer.id).join(SavedPost).where(SavedPost.user_id == viewer.id)
        return await fetch_page(session, statement, page, [SavedPost.created_at, SavedPost.post_id])

    is_resources_only = feed_filter == FeedFilter.RESOURCES
    post_ids, next_cursor = await rank_post_ids(session, viewer, page, is_resources_only=is_resources_only)
    posts = await session.scalars(select_contributions(Post).where(Post.id.in_(post_ids)))
    return sorted(posts, key=lambda post: post_ids.index(post.id)), next_cursor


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
