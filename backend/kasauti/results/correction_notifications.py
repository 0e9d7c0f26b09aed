"""Tells the participants of a paper that its provisional key changed."""

from datetime import datetime

from sqlalchemy import Text, cast, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.exam_papers.models import ExamPaper
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.models import Notification
from kasauti.notifications.service import notify_users
from kasauti.results.challenges import build_title_columns
from kasauti.results.jobs import select_papers_to_publish
from kasauti.results.models import AttemptResult, ChallengeStatus, KeyChallenge, KeyCorrection


async def notify_key_correction(
    session: AsyncSession, paper: ExamPaper, correction: KeyCorrection, now: datetime
) -> None:
    """The caller holds the lock of `paper`, and has accepted the challenges that `correction` resolves.

    Those challengers have their own notification. So does everyone if `paper` is now due for publishing.
    """
    if await session.scalar(select_papers_to_publish(now).where(ExamPaper.id == paper.id)):
        return
    is_challenger = exists().where(
        KeyChallenge.exam_paper_id == paper.id,
        KeyChallenge.question_id == correction.question_id,
        KeyChallenge.attempt_id == AttemptResult.attempt_id,
        KeyChallenge.status == ChallengeStatus.ACCEPTED,
        KeyChallenge.resolved_at == now,
    )
    has_unread_notification = exists().where(
        Notification.user_id == AttemptResult.user_id,
        Notification.read_at.is_(None),
        Notification.kind == NotificationKind.KEY_CORRECTED,
        Notification.parameters["attempt_id"].astext == cast(AttemptResult.attempt_id, Text),
    )
    # `evaluate_paper` disabled nested loops for this transaction, so stale statistics keep these hash joins.
    recipients = select(AttemptResult.user_id, AttemptResult.attempt_id, *build_title_columns(paper)).where(
        AttemptResult.exam_paper_id == paper.id, ~is_challenger, ~has_unread_notification
    )
    await notify_users(session, recipients, NotificationKind.KEY_CORRECTED, now)
