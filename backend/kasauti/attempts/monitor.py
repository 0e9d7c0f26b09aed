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
    is_in_progress = Attempt.state == AttemptState.IN_PROGRESS
    counts = select(
        func.count(),
        func.count().filter(is_in_progress),
        func.count().filter(is_in_progress, Attempt.last_synced_at >= now - SYNC_SILENCE_LIMIT),
        func.count().filter(Attempt.state == AttemptState.SUBMITTED),
    ).where(Attempt.exam_paper_id == paper.id)
    started_count, in_progress_count, syncing_count, submitted_count = (await session.execute(counts)).one()
    if now >= paper.end_at:
        in_progress_count = syncing_count = 0
    announcements = await session.scalars(
        select(Announcement).filter_by(exam_paper_id=paper.id).order_by(Announcement.number.desc())
    )
    return LiveMonitorResponse(
        now=now,
        registered_count=await get_registered_count(session, paper.id),
        started_count=started_count,
        syncing_count=syncing_count,
        disconnected_count=in_progress_count - syncing_count,
        submitted_count=submitted_count,
        auto_submitted_count=started_count - in_progress_count - submitted_count,
        announcements=[AnnouncementResponse.model_validate(row) for row in announcements],
    )


async def fetch_flagged_attempts(
    session: AsyncSession, paper_id: UUID, page_request: PageRequest
) -> Page[FlaggedAttempt]:
    """Return the attempts that left the app or changed device, longest time outside the app first."""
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
