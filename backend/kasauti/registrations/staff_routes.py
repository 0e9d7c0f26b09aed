from uuid import UUID

from fastapi import APIRouter

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import Editor
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.registrations import paper_staff_routes
from kasauti.registrations.cancellation import cancel_paper, sum_cancellation_refunds
from kasauti.registrations.schemas import CancellationRequest, CancellationResponse

router = APIRouter(tags=["staff: registrations"])
router.include_router(paper_staff_routes.router)


@router.post("/tests/{test_id}/cancel")
async def cancel_test(
    test_id: UUID, body: CancellationRequest, _editor: Editor, session: DatabaseSession, now: Now
) -> CancellationResponse:
    paper = await cancel_paper(session, test_id, body.reason, now)
    refund_count, refund_inr = await sum_cancellation_refunds(session, paper.id)
    add_audit_details(session, reason=body.reason, refund_count=refund_count, refund_inr=refund_inr)
    return CancellationResponse(
        id=paper.id, state=paper.stored_state, refund_count=refund_count, refund_inr=refund_inr
    )
