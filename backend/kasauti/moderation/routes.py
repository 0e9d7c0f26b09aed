from fastapi import APIRouter

from kasauti.accounts.dependencies import CurrentUser
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.moderation.cases import file_report
from kasauti.moderation.schemas import AbuseReportRequest

router = APIRouter(tags=["moderation"])


@router.post("/abuse-reports", status_code=204)
async def create_abuse_report(
    body: AbuseReportRequest, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    """A suspended user can still report."""
    await file_report(session, user.id, body, now)
