"""Applying for an offer and deciding applications. The offer's row lock serialises both."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.errors import NotFoundError
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import notify_user, notify_users
from kasauti.scholarships.eligibility import fetch_student_record
from kasauti.scholarships.errors import (
    ApplicationDecidedError,
    NoSeatLeftError,
    NotEligibleError,
    OfferClosedError,
    OfferTermsFrozenError,
    SeatsBelowAwardsError,
)
from kasauti.scholarships.models import ApplicationStatus, ScholarshipApplication, ScholarshipOffer
from kasauti.scholarships.schemas import OfferRequest

CRITERIA_FIELDS = ("exam", "min_percentile", "min_tests")


async def lock_offer(session: AsyncSession, offer_id: UUID) -> ScholarshipOffer:
    offer = await session.get(ScholarshipOffer, offer_id, with_for_update=True)
    if offer is None:
        raise NotFoundError("scholarship offer", offer_id)
    return offer


def require_free_seat(offer: ScholarshipOffer) -> None:
    if offer.awarded_count >= offer.seats:
        raise NoSeatLeftError(f"all seats={offer.seats} of offer id={offer.id} are awarded")


async def update_offer(session: AsyncSession, offer_id: UUID, request: OfferRequest) -> ScholarshipOffer:
    offer = await lock_offer(session, offer_id)
    if request.seats < offer.awarded_count:
        raise SeatsBelowAwardsError(
            f"seats={request.seats} is below awarded_count={offer.awarded_count}",
            awarded_count=offer.awarded_count,
        )
    changes_criteria = any(getattr(request, name) != getattr(offer, name) for name in CRITERIA_FIELDS)
    if changes_criteria and await session.scalar(
        select(exists().where(ScholarshipApplication.offer_id == offer_id))
    ):
        raise OfferTermsFrozenError(f"offer id={offer_id} has applications, so {CRITERIA_FIELDS} are frozen")
    for name, value in request:
        setattr(offer, name, value)
    return offer


async def apply_for_offer(
    session: AsyncSession, user_id: UUID, offer_id: UUID, now: datetime
) -> ScholarshipApplication:
    """Repeating it returns the existing application."""
    offer = await lock_offer(session, offer_id)
    if application := await session.scalar(
        select(ScholarshipApplication).filter_by(user_id=user_id, offer_id=offer_id)
    ):
        await session.refresh(application, ["offer"])
        return application

    if now >= offer.closes_at:
        raise OfferClosedError(f"offer id={offer_id} closed at {offer.closes_at.isoformat()}")
    require_free_seat(offer)
    record = await fetch_student_record(session, user_id, offer.exam)
    if not record.meets_criteria(offer):
        raise NotEligibleError(
            f"{record} does not meet min_percentile={offer.min_percentile} and min_tests={offer.min_tests}"
        )

    application = ScholarshipApplication(
        offer=offer,
        user_id=user_id,
        status=ApplicationStatus.APPLIED,
        best_percentile=record.best_percentile,
        average_percentile=record.average_percentile,
        test_count=record.test_count,
        created_at=now,
    )
    session.add(application)
    await session.flush()
    return application


async def decide_application(
    session: AsyncSession, offer_id: UUID, application_id: UUID, status: ApplicationStatus, now: datetime
) -> None:
    """Award or decline. A decision is final, and repeating it changes nothing."""
    offer = await lock_offer(session, offer_id)
    application = await session.get(ScholarshipApplication, application_id, with_for_update=True)
    if application is None or application.offer_id != offer_id:
        raise NotFoundError("scholarship application", application_id)
    if application.status == status:
        return
    if application.status != ApplicationStatus.APPLIED:
        raise ApplicationDecidedError(f"application id={application_id} has status={application.status}")

    if status == ApplicationStatus.AWARDED:
        require_free_seat(offer)
        offer.awarded_count += 1
    application.status = status
    application.decided_at = now
    parameters = {"offer_id": offer.id, "institution": offer.institution, "status": status.value}
    await notify_user(session, application.user_id, NotificationKind.SCHOLARSHIP_DECIDED, parameters, now)


async def decline_remaining_applications(session: AsyncSession, offer_id: UUID, now: datetime) -> int:
    """Decline every undecided application of the offer, and return their count."""
    offer = await lock_offer(session, offer_id)
    is_undecided = (ScholarshipApplication.offer_id == offer.id) & (
        ScholarshipApplication.status == ApplicationStatus.APPLIED
    )
    recipients = select(
        ScholarshipApplication.user_id,
        ScholarshipApplication.offer_id,
        literal(offer.institution).label("institution"),
        literal(ApplicationStatus.DECLINED.value).label("status"),
    ).where(is_undecided)
    await notify_users(session, recipients, NotificationKind.SCHOLARSHIP_DECIDED, now)
    declined_ids = await session.scalars(
        update(ScholarshipApplication)
        .where(is_undecided)
        .values(status=ApplicationStatus.DECLINED, decided_at=now)
        .returning(ScholarshipApplication.id)
    )
    return len(declined_ids.all())


async def delete_undecided_applications(session: AsyncSession, user_id: UUID) -> None:
    """For account deletion, so that no seat goes to a deleted account."""
    await session.execute(
        delete(ScholarshipApplication).filter_by(user_id=user_id, status=ApplicationStatus.APPLIED)
    )
