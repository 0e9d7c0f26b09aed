"""Orders the feed by tier (matching exam, then language), and within a tier by boosted time.

A segment is the posts of one exam, language and subject. The query merges the first rows of each
segment from an index, so its cost does not depend on the number of posts.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import Language, User
from kasauti.contributions.models import IS_LISTED_SQL
from kasauti.core.errors import InvalidRequestError
from kasauti.core.pagination import PageRequest, decode_cursor, encode_cursor
from kasauti.feed.models import NO_SUBJECT
from kasauti.syllabus.service import SYLLABUS

# A post on one of the viewer's interests, or their own, ranks as if it were this much newer.
INTEREST_BOOST = timedelta(hours=24)
TOP_TIER = 3
MAX_NUMBER = 2**63 - 1
END_OF_TIME = datetime(9000, 1, 1, tzinfo=UTC)

RANKING_SQL = """
    WITH blocked_users AS MATERIALIZED (
        SELECT blocked_id AS id FROM user_blocks WHERE blocker_id = :viewer_id
        UNION ALL SELECT blocker_id FROM user_blocks WHERE blocked_id = :viewer_id
    )
    SELECT tier, ranked_at, number, least(:max_number, (SELECT max(number) FROM posts)) FROM (
        SELECT segment.tier, post.created_at + segment.boost AS ranked_at, post.number
        FROM unnest(
            CAST(:tiers AS integer[]), CAST(:exams AS text[]), CAST(:languages AS text[]),
            CAST(:subjects AS text[]), CAST(:boosts AS interval[]), CAST(:boundaries AS timestamptz[])
        ) AS segment(tier, exam, language, subject, boost, boundary)
        CROSS JOIN LATERAL (
            SELECT created_at, number FROM posts
            WHERE (exam, language, subject) = (segment.exam, segment.language, segment.subject)
                AND (created_at, number) < (segment.boundary, :number) AND number <= :max_number
                AND (kind = 'curated' OR author_id NOT IN (SELECT id FROM blocked_users))
                AND NOT (author_id = :viewer_id AND kind <> 'curated') AND {condition}
            ORDER BY created_at DESC, number DESC LIMIT :row_count
        ) AS post
        UNION ALL (
            SELECT :own_tier, created_at + :own_boost, number FROM posts
            WHERE :includes_own AND author_id = :viewer_id AND kind <> 'curated' AND {condition}
                AND (created_at, number) < (:own_boundary, :number) AND number <= :max_number
            ORDER BY created_at DESC, number DESC LIMIT :row_count
        )
    ) AS candidate
    ORDER BY tier DESC, ranked_at DESC, number DESC LIMIT :row_count
"""
RANK_ALL_POSTS = text(RANKING_SQL.format(condition=IS_LISTED_SQL))
RANK_RESOURCES = text(RANKING_SQL.format(condition=f"kind = 'resource' AND {IS_LISTED_SQL}"))


@dataclass(frozen=True)
class FeedCursor:
    """The columns of the last row that `RANKING_SQL` returned."""

    tier: int = TOP_TIER
    ranked_at: datetime = END_OF_TIME
    number: int = MAX_NUMBER
    # The newest post at the time of the first page. Later posts wait for a refresh.
    max_number: int = MAX_NUMBER

    def get_boundary(self, tier: int, boost: timedelta) -> datetime:
        """Return the `created_at` below which a segment continues."""
        return self.ranked_at - boost if tier == self.tier else END_OF_TIME


def parse_feed_cursor(encoded_cursor: str | None) -> FeedCursor:
    if not encoded_cursor:
        return FeedCursor()
    cursor = FeedCursor(*decode_cursor(encoded_cursor, [int, datetime, int, int]))
    if not (0 <= cursor.tier <= TOP_TIER and cursor.ranked_at.tzinfo and cursor.ranked_at.year > 1):
        raise InvalidRequestError(f"cursor={encoded_cursor!r} is not a cursor of the feed")
    return cursor


def build_segment_parameters(viewer: User, cursor: FeedCursor) -> dict[str, list[Any]]:
    segments = []
    for exam, subjects in SYLLABUS.items():
        for language in Language:
            tier = 2 * (exam == viewer.target_exam) + (language == viewer.language)
            for subject in (NO_SUBJECT, *subjects) if tier <= cursor.tier else ():
                boost = INTEREST_BOOST if subject in viewer.interests else timedelta()
                boundary = cursor.get_boundary(tier, boost)
                segments.append((tier, exam.value, language.value, subject, boost, boundary))
    names = ("tiers", "exams", "languages", "subjects", "boosts", "boundaries")
    return {name: [segment[index] for segment in segments] for index, name in enumerate(names)}


async def rank_post_numbers(
    session: AsyncSession, viewer: User, page: PageRequest, *, is_resources_only: bool
) -> tuple[list[int], str | None]:
    """Return the `number` of each post on one page, in order, and the cursor of the next page."""
    cursor = parse_feed_cursor(page.cursor)
    parameters = {
        **build_segment_parameters(viewer, cursor),
        "viewer_id": viewer.id,
        "number": cursor.number,
        "max_number": cursor.max_number,
        "row_count": page.limit + 1,
        "includes_own": cursor.tier == TOP_TIER,
        "own_tier": TOP_TIER,
        "own_boost": INTEREST_BOOST,
        "own_boundary": cursor.get_boundary(TOP_TIER, INTEREST_BOOST),
    }
    rows = (await session.execute(RANK_RESOURCES if is_resources_only else RANK_ALL_POSTS, parameters)).all()
    page_rows = rows[: page.limit]
    has_next_page = len(rows) > page.limit
    next_cursor = encode_cursor(page_rows[-1]) if has_next_page else None
    return [row.number for row in page_rows], next_cursor
