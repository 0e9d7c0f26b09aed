"""What an editor sees and does while a test is live."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.attempts.errors import TooManyAnnouncementsError
from kasauti.attempts.models import Announcement, Attempt, AttemptState
from kasauti.attempts.schemas import (
    MAX_ANNOUNCEMENT_COUNT,
    AnnouncementRequest,
    AnnouncementResponse,
    FlaggedAttempt,
    LiveMonitorResponse,
)
from kasauti.core.pagination import Page, PageRequest, fetch_page
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.exam_papers.service import lock_paper, require_state
from kasauti.registrations.counters import get_registered_count

SYNC_SILENCE_LIMIT = timedelta(minutes=1)


async def build_live_monitor(session: AsyncSession, paper: ExamPaper, now: datetime) -> LiveMonitorResponse:
    """Count the attempts as of `now`."""
    is_submitted = (Attempt.state == AttemptState.SUBMITTED) & (Attempt.submitted_at <= now)
    is_silent = (Attempt.state == AttemptState.IN_PROGRESS) & (
        Attempt.last_synced_at < now - SYNC_SILENCE_LIMIT
    )
    counts = select(func.count(), func.count().filter(is_submitted), func.count().filter(is_silent)).where(
        Attempt.exam_paper_id == paper.id, Attempt.started_at <= now
    )
    started_count, submitted_count, silent_count = (await session.execute(counts)).one()
    unsubmitted_count = started_count - submitted_count
    has_ended = now >= paper.end_at
    announcements = await session.scalars(
        select(Announcement).filter_by(exam_paper_id=paper.id).order_by(Announcement.number.desc())
    )
    return LiveMonitorResponse(
        now=now,
        registered_count=await get_registered_count(session, paper.id),
        started_count=started_count,
        syncing_count=0 if has_ended else unsubmitted_count - silent_count,
        disconnected_count=0 if has_ended else silent_count,
        submitted_count=submitted_count,
        auto_submitted_count=unsubmitted_count if has_ended else 0,
        announcements=[AnnouncementResponse.model_validate(row) for row in announcements],
    )


async def fetch_flagged_attempts(
    session: AsyncSession, paper_id: UUID, page_request: PageRequest
) -> Page[FlaggedAttempt]:
    """Return the attempts that left the player or changed device, longest absence first."""
    statement = (
        select(Attempt, User.display_name)
        .join(User, User.id == Attempt.user_id)
        .where(
            Attempt.exam_paper_id == paper_id,
            or_(Attempt.background_count > 0, Attempt.device_change_count > 0),
        )
    )
    rows, next_cursor = await fetch_page(
        session, statement, page_request, [Attempt.background_sec, Attempt.id]
    )
    items = [
        FlaggedAttempt(
            id=attempt.id,
            display_name=display_name,
            background_count=attempt.background_count,
            background_sec=attempt.background_sec,
            device_change_count=attempt.device_change_count,
        )
        for attempt, display_name in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def add_announcement(
    session: AsyncSession, paper_id: UUID, author_id: UUID, body: AnnouncementRequest, now: datetime
) -> Announcement:
    paper = await lock_paper(session, paper_id)
    require_state(paper, now, ExamPaperState.SCHEDULED, ExamPaperState.LIVE)
    count = await session.scalar(select(func.count()).where(Announcement.exam_paper_id == paper_id)) or 0
    if count >= MAX_ANNOUNCEMENT_COUNT:
        raise TooManyAnnouncementsError(
            f"test id={paper_id} has max_count={MAX_ANNOUNCEMENT_COUNT} announcements",
            max_count=MAX_ANNOUNCEMENT_COUNT,
        )
    announcement = Announcement(
        exam_paper_id=paper_id, number=count + 1, author_id=author_id, created_at=now, **body.model_dump()
    )
    session.add(announcement)
    return announcement
