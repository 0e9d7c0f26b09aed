"""Limits how long a decided case keeps its copy of reported content. An open case never expires."""

from datetime import timedelta

from sqlalchemy import and_, delete, or_

from kasauti.accounts.models import User
from kasauti.core.jobs import Job
from kasauti.core.runtime import Runtime
from kasauti.moderation.cases import SELECT_CASES
from kasauti.moderation.hiding import erase_hidden_target, retract_author_notification
from kasauti.moderation.models import AbuseReport, CaseStatus, ModerationCase

CASE_RETENTION = timedelta(days=180)
BATCH_SIZE = 100


async def delete_expired_cases(runtime: Runtime) -> int:
    """A dismissed case is evidence of nothing, so it also expires with its author's account."""
    now = runtime.clock.now()
    is_old = and_(
        ModerationCase.status != CaseStatus.OPEN, ModerationCase.status_changed_at <= now - CASE_RETENTION
    )
    is_orphaned = and_(
        ModerationCase.status == CaseStatus.DISMISSED, ModerationCase.author.has(User.deleted_at.is_not(None))
    )
    statement = (
        SELECT_CASES.where(or_(is_old, is_orphaned))
        .limit(BATCH_SIZE)
        .with_for_update(of=ModerationCase, skip_locked=True)
    )
    async with runtime.session_factory.begin() as session:
        cases = (await session.scalars(statement)).all()
        for case in cases:
            if case.status == CaseStatus.HIDDEN:
                await erase_hidden_target(session, case, now)
            # The notification quotes the hidden text.
            await retract_author_notification(session, case)
        case_ids = [case.id for case in cases]
        await session.execute(delete(AbuseReport).where(AbuseReport.case_id.in_(case_ids)))
        await session.execute(delete(ModerationCase).where(ModerationCase.id.in_(case_ids)))
    return len(cases)


JOBS = [Job("delete_expired_cases", interval_sec=3600, run=delete_expired_cases)]
