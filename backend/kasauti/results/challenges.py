"""Participants' challenges to the provisional key."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Label, Text, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.attempts.models import Attempt
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.exam_papers.service import lock_paper_shared
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import notify_users
from kasauti.results.errors import ChallengesClosedError, DuplicateChallengeError
from kasauti.results.lookups import get_frozen_question, require_released_key
from kasauti.results.models import ChallengeStatus, KeyChallenge, PaperEvaluation

IS_OPEN = KeyChallenge.status == ChallengeStatus.OPEN
MIN_CHALLENGE_WINDOW = timedelta(minutes=30)


def calculate_challenge_deadline(paper: ExamPaper, evaluated_at: datetime | None) -> datetime | None:
    """Return when an evaluated, unpublished paper stops accepting challenges, and None for any other paper.

    `evaluated_at` is the latest evaluation, so a key correction extends the deadline and a challenge never
    does. The deadline does not delay publishing.
    """
    if paper.stored_state != ExamPaperState.EVALUATED or evaluated_at is None:
        return None
    return max(paper.results_at, evaluated_at + MIN_CHALLENGE_WINDOW)


def build_title_columns(paper: ExamPaper) -> tuple[Label[str], Label[str]]:
    """Return the notification parameters that name `paper`."""
    return literal(paper.title).label("test_title"), literal(paper.title_hi, Text).label("test_title_hi")


async def count_open_challenges(session: AsyncSession, exam_paper_id: UUID) -> int:
    statement = select(func.count()).where(KeyChallenge.exam_paper_id == exam_paper_id, IS_OPEN)
    return (await session.scalars(statement)).one()


async def open_challenge(
    session: AsyncSession, attempt: Attempt, question_id: UUID, reason: str, now: datetime
) -> KeyChallenge:
    """The shared lock makes a concurrent publication either see this challenge or precede and refuse it."""
    paper = await lock_paper_shared(session, attempt.exam_paper_id)
    require_released_key(paper)
    evaluation = await session.get_one(PaperEvaluation, paper.id)
    deadline = calculate_challenge_deadline(paper, evaluation.evaluated_at)
    if deadline is None or now >= deadline:
        raise ChallengesClosedError(
            f"test id={paper.id} accepted challenges until {deadline or paper.published_at}"
        )
    await get_frozen_question(session, paper.id, question_id)

    challenge = await session.scalar(
        insert(KeyChallenge)
        .values(
            exam_paper_id=paper.id,
            question_id=question_id,
            attempt_id=attempt.id,
            user_id=attempt.user_id,
            reason=reason,
            status=ChallengeStatus.OPEN,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(KeyChallenge)
    )
    if challenge is None:
        raise DuplicateChallengeError(f"attempt id={attempt.id} has challenged question id={question_id}")
    return challenge


async def resolve_challenges(
    session: AsyncSession,
    paper: ExamPaper,
    question_id: UUID | None,
    status: ChallengeStatus,
    resolution: str,
    now: datetime,
) -> int:
    """Resolve the open challenges to one question, or to all if `question_id` is None, and return how many.

    The caller holds the lock of `paper`, so no challenge is opened between the two statements.
    """
    conditions = [KeyChallenge.exam_paper_id == paper.id, IS_OPEN]
    if question_id:
        conditions.append(KeyChallenge.question_id == question_id)

    recipients = select(
        KeyChallenge.user_id,
        KeyChallenge.attempt_id,
        *build_title_columns(paper),
        literal(status == ChallengeStatus.ACCEPTED).label("is_accepted"),
    )
    await notify_users(
        session, recipients.where(*conditions).distinct(), NotificationKind.CHALLENGE_RESOLVED, now
    )
    resolved = (
        update(KeyChallenge)
        .where(*conditions)
        .values(status=status, resolution=resolution, resolved_at=now)
        .returning(KeyChallenge.id)
        .cte()
    )
    return (await session.scalars(select(func.count()).select_from(resolved))).one()
