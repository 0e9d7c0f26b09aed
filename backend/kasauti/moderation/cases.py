"""Files reports into cases, and records the decisions on them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.models import User
from kasauti.contributions.errors import OwnContributionError
from kasauti.core.errors import NotFoundError
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.moderation.errors import InvalidCaseStatusError
from kasauti.moderation.models import AbuseReport, CaseStatus, ModerationCase, TargetType
from kasauti.moderation.schemas import AbuseReportRequest, CaseDetail, CaseSummary
from kasauti.moderation.snapshots import capture_edited_version, capture_target, has_text_changed

REPORT_RATE_LIMIT = RateLimit("abuse_report", max_count=20, window=timedelta(hours=1))
MAX_LISTED_REPORT_COUNT = 50
SELECT_CASES = select(ModerationCase).options(joinedload(ModerationCase.author, innerjoin=True))


async def file_report(
    session: AsyncSession, reporter_id: UUID, request: AbuseReportRequest, now: datetime
) -> None:
    """One report per user and target. A repeated report reopens a dismissed case only after an edit."""
    await enforce_rate_limit(session, REPORT_RATE_LIMIT, reporter_id, now)
    target = await capture_target(session, reporter_id, request)
    if target.author_id == reporter_id:
        raise OwnContributionError(f"{request.target_type} id={request.target_id} belongs to the reporter")

    key = {"target_type": request.target_type, "target_id": str(request.target_id)}
    opening = {
        "snapshot": target.snapshot.model_dump(mode="json"),
        "image_id": target.image_id,
        "status": CaseStatus.OPEN,
        "status_changed_at": now,
    }
    # The update changes nothing: it locks and returns an existing case.
    upsert = (
        insert(ModerationCase)
        .values(author_id=target.author_id, **key, **opening)
        .on_conflict_do_update(index_elements=list(key), set_={"author_id": target.author_id})
    )
    case = (await session.scalars(upsert.returning(ModerationCase))).one()

    report_key = {"case_id": case.id, "reporter_id": reporter_id}
    is_new_reporter = await session.get(AbuseReport, report_key) is None
    case.report_count += is_new_reporter
    report = AbuseReport(**report_key, reason=request.reason, details=request.details, created_at=now)
    await session.merge(report)

    is_edited = case.image_id != target.image_id or has_text_changed(case, target.snapshot)
    # Only a profile stays reportable while hidden. Any other target was hidden after `capture_target`.
    is_hidden_profile = case.status == CaseStatus.HIDDEN and case.target_type == TargetType.PROFILE
    if is_hidden_profile or (case.status == CaseStatus.DISMISSED and (is_new_reporter or is_edited)):
        for name, value in opening.items():
            setattr(case, name, value)


async def get_case(session: AsyncSession, case_id: UUID, *, is_locked: bool = False) -> ModerationCase:
    statement = SELECT_CASES.where(ModerationCase.id == case_id)
    case = await session.scalar(statement.with_for_update(of=ModerationCase) if is_locked else statement)
    if case is None:
        raise NotFoundError("moderation case", case_id)
    return case


async def change_case_status(
    session: AsyncSession, case_id: UUID, allowed_statuses: set[CaseStatus], status: CaseStatus, now: datetime
) -> ModerationCase:
    case = await get_case(session, case_id, is_locked=True)
    if case.status not in allowed_statuses:
        raise InvalidCaseStatusError(f"case id={case_id} has status={case.status}", status=case.status)
    case.status = status
    case.status_changed_at = now
    add_audit_details(
        session, target_type=case.target_type, target_id=case.target_id, author_id=case.author_id
    )
    return case


async def build_case_detail(session: AsyncSession, case: ModerationCase) -> CaseDetail:
    summary = CaseSummary.model_validate(case)
    reports = await session.scalars(
        select(AbuseReport)
        .filter_by(case_id=case.id)
        .options(joinedload(AbuseReport.reporter))
        .order_by(AbuseReport.created_at.desc())
        .limit(MAX_LISTED_REPORT_COUNT)
    )
    hidden_count = select(func.count()).where(
        ModerationCase.author_id == case.author_id,
        ModerationCase.status == CaseStatus.HIDDEN,
        ModerationCase.id != case.id,
    )
    context_user_ids = [entry.author_id for entry in summary.snapshot.context]
    # A reopened case can have another image, so its id is in the URL that browsers cache.
    image_url = f"/staff/moderation-cases/{case.id}/image?version={case.image_id}"
    return CaseDetail.model_validate(
        {
            **dict(summary),
            "image_url": image_url if case.image_id else None,
            "current_version": await capture_edited_version(session, case),
            "reports": reports.all(),
            "author_hidden_count": await session.scalar(hidden_count),
            "context_users": (await session.scalars(select(User).where(User.id.in_(context_user_ids)))).all(),
        }
    )
