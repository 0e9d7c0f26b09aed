from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import FinanceReviewer
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.core.schemas import CountResponse
from kasauti.scholarships.models import ApplicationStatus, ScholarshipApplication, ScholarshipOffer
from kasauti.scholarships.schemas import Applicant, OfferRequest, OfferSummary, StaffOffer
from kasauti.scholarships.service import decide_application, decline_remaining_applications, update_offer

COUNT_UNDECIDED = select(func.count()).where(ScholarshipApplication.status == ApplicationStatus.APPLIED)
SELECT_STAFF_OFFERS = select(
    ScholarshipOffer,
    COUNT_UNDECIDED.where(ScholarshipApplication.offer_id == ScholarshipOffer.id).scalar_subquery(),
)

router = APIRouter(prefix="/scholarships", tags=["staff: scholarships"])


def build_staff_offer(offer: ScholarshipOffer, undecided_count: int) -> StaffOffer:
    return StaffOffer(**dict(OfferSummary.model_validate(offer)), undecided_count=undecided_count)


@router.get("")
async def list_scholarship_offers(
    _reviewer: FinanceReviewer, session: DatabaseSession, page: Pagination
) -> Page[StaffOffer]:
    sort_key = (ScholarshipOffer.closes_at, ScholarshipOffer.id)
    rows, next_cursor = await fetch_page(session, SELECT_STAFF_OFFERS, page, sort_key)
    return Page(items=[build_staff_offer(*row) for row in rows], next_cursor=next_cursor)


@router.get("/undecided-count")
async def count_undecided_applications(_reviewer: FinanceReviewer, session: DatabaseSession) -> CountResponse:
    return CountResponse(count=(await session.scalars(COUNT_UNDECIDED)).one())


@router.post("")
async def create_scholarship_offer(
    body: OfferRequest, _reviewer: FinanceReviewer, session: DatabaseSession
) -> OfferSummary:
    offer = ScholarshipOffer(**dict(body))
    session.add(offer)
    await session.flush()
    add_audit_details(session, offer_id=offer.id, institution=offer.institution, seats=offer.seats)
    return OfferSummary.model_validate(offer)


@router.get("/{offer_id}")
async def get_scholarship_offer(
    offer_id: UUID, _reviewer: FinanceReviewer, session: DatabaseSession
) -> StaffOffer:
    row = (await session.execute(SELECT_STAFF_OFFERS.where(ScholarshipOffer.id == offer_id))).first()
    if row is None:
        raise NotFoundError("scholarship offer", offer_id)
    return build_staff_offer(*row)


@router.put("/{offer_id}")
async def update_scholarship_offer(
    offer_id: UUID, body: OfferRequest, _reviewer: FinanceReviewer, session: DatabaseSession
) -> OfferSummary:
    add_audit_details(session, seats=body.seats, closes_at=body.closes_at)
    return OfferSummary.model_validate(await update_offer(session, offer_id, body))


@router.get("/{offer_id}/applications")
async def list_scholarship_applicants(
    offer_id: UUID, _reviewer: FinanceReviewer, session: DatabaseSession, page: Pagination
) -> Page[Applicant]:
    """Ranked by best percentile, then by average percentile."""
    statement = (
        select(ScholarshipApplication)
        .filter_by(offer_id=offer_id)
        .options(joinedload(ScholarshipApplication.user))
    )
    sort_key = (
        ScholarshipApplication.best_percentile,
        ScholarshipApplication.average_percentile,
        ScholarshipApplication.id,
    )
    applications, next_cursor = await fetch_page(session, statement, page, sort_key)
    return Page[Applicant](items=applications, next_cursor=next_cursor)


@router.post("/{offer_id}/applications/{application_id}/award", status_code=204)
async def award_scholarship(
    offer_id: UUID, application_id: UUID, _reviewer: FinanceReviewer, session: DatabaseSession, now: Now
) -> None:
    await decide_application(session, offer_id, application_id, ApplicationStatus.AWARDED, now)


@router.post("/{offer_id}/applications/{application_id}/decline", status_code=204)
async def decline_scholarship(
    offer_id: UUID, application_id: UUID, _reviewer: FinanceReviewer, session: DatabaseSession, now: Now
) -> None:
    await decide_application(session, offer_id, application_id, ApplicationStatus.DECLINED, now)


@router.post("/{offer_id}/decline-remaining")
async def decline_remaining_scholarship_applications(
    offer_id: UUID, _reviewer: FinanceReviewer, session: DatabaseSession, now: Now
) -> CountResponse:
    declined_count = await decline_remaining_applications(session, offer_id, now)
    add_audit_details(session, declined_count=declined_count)
    return CountResponse(count=declined_count)
