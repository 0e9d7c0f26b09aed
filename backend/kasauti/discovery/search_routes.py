from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from kasauti.accounts.dependencies import CurrentUser
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.discovery.search import find_similar_questions, search_contributions
from kasauti.discovery.user_search import FoundUser, search_users
from kasauti.feed.models import Post
from kasauti.feed.posts import build_post_responses
from kasauti.feed.schemas import PostResponse
from kasauti.forum.models import ForumQuestion
from kasauti.forum.questions import build_question_responses
from kasauti.forum.schemas import MAX_TITLE_LENGTH, ForumQuestionResponse

SEARCH_RATE_LIMIT = RateLimit("search", max_count=120, window=timedelta(minutes=1))

router = APIRouter(prefix="/search")


async def accept_search_text(
    text: Annotated[str, Query(alias="q", min_length=2, max_length=MAX_TITLE_LENGTH, pattern=r"\S")],
    user: CurrentUser,
    session: DatabaseSession,
    now: Now,
) -> str:
    await enforce_rate_limit(session, SEARCH_RATE_LIMIT, user.id, now)
    return " ".join(text.split())


SearchText = Annotated[str, Depends(accept_search_text)]


@router.get("/posts")
async def search_posts(
    text: SearchText, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[PostResponse]:
    posts, next_cursor = await search_contributions(session, Post, user.id, text, page)
    return Page(items=await build_post_responses(session, user.id, posts), next_cursor=next_cursor)


@router.get("/questions")
async def search_forum_questions(
    text: SearchText, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[ForumQuestionResponse]:
    """Matches the title, the details and the accepted answer."""
    questions, next_cursor = await search_contributions(session, ForumQuestion, user.id, text, page)
    return Page(items=await build_question_responses(session, user.id, questions), next_cursor=next_cursor)


@router.get("/similar-questions")
async def list_similar_questions(
    text: SearchText, user: CurrentUser, session: DatabaseSession
) -> Page[ForumQuestionResponse]:
    questions = await find_similar_questions(session, user.id, text)
    return Page(items=await build_question_responses(session, user.id, questions), next_cursor=None)


@router.get("/people")
async def search_people(
    text: SearchText, user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[FoundUser]:
    return await search_users(session, user.id, text, page)
