from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import and_, select
from sqlalchemy.orm import joinedload

from kasauti.accounts.dependencies import CurrentUser, Student
from kasauti.accounts.models import TargetExam
from kasauti.accounts.users import lock_active_user
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.scholarships.eligibility import fetch_student_record
from kasauti.scholarships.models import ScholarshipApplication, ScholarshipOffer
from kasauti.scholarships.schemas import OfferSummary, OwnApplication, StudentOffer
from kasauti.scholarships.service import apply_for_offer

router = APIRouter(tags=["scholarships"])


@router.get("/scholarships")
async def list_open_scholarships(
    user: CurrentUser, session: DatabaseSession, page: Pagination, now: Now, exam: TargetExam | None = None
) -> Page[StudentOffer]:
    """The open offers of `exam`, by default the student's own, closing soonest first."""
    exam = exam or user.target_exam or TargetExam.JEE
    is_own_application = and_(
        ScholarshipApplication.offer_id == ScholarshipOffer.id, ScholarshipApplication.user_id == user.id
    )
    statement = (
        select(ScholarshipOffer, ScholarshipApplication.status)
        .outerjoin(ScholarshipApplication, is_own_application)
        .where(ScholarshipOffer.exam == exam, ScholarshipOffer.closes_at > now)
    )
    sort_key = (ScholarshipOffer.closes_at, ScholarshipOffer.id)
    rows, next_cursor = await fetch_page(session, statement, page, sort_key, descending=False)
    record = await fetch_student_record(session, user.id, exam)
    items = [
        StudentOffer(
            **dict(OfferSummary.model_validate(offer)),
            best_percentile=record.best_percentile,
            test_count=record.test_count,
            is_eligible=record.meets_criteria(offer),
            application_status=status,
        )
        for offer, status in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/scholarships/{offer_id}/applications")
async def apply_for_scholarship(
    offer_id: UUID, student: Student, session: DatabaseSession, now: Now
) -> OwnApplication:
    await lock_active_user(session, student.id)
    return OwnApplication.model_validate(await apply_for_offer(session, student.id, offer_id, now))


@router.get("/scholarship-applications")
async def list_own_scholarship_applications(
    user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[OwnApplication]:
    statement = (
        select(ScholarshipApplication)
        .filter_by(user_id=user.id)
        .options(joinedload(ScholarshipApplication.offer))
    )
    sort_key = (ScholarshipApplication.created_at, ScholarshipApplication.id)
    applications, next_cursor = await fetch_page(session, statement, page, sort_key)
    return Page[OwnApplication](items=applications, next_cursor=next_cursor)
