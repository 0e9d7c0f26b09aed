from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.dependencies import Student
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.payments.dependencies import AppPaymentGateway
from kasauti.payments.gateway import ChargeStatus
from kasauti.registrations import catalog_routes
from kasauti.registrations.models import Registration, RegistrationStatus
from kasauti.registrations.schemas import RegistrationRequest, RegistrationResponse
from kasauti.registrations.service import SELECT_REGISTRATIONS, register_for_paper
from kasauti.registrations.settlement import open_checkout, reconcile_payment

CHECKOUT_RATE_LIMIT = RateLimit("checkout", max_count=30, window=timedelta(minutes=10))
REFRESH_RATE_LIMIT = RateLimit("registration_refresh", max_count=60, window=timedelta(minutes=1))

router = APIRouter(tags=["registrations"])
router.include_router(catalog_routes.router)


async def get_own_registration(session: AsyncSession, user_id: UUID, registration_id: UUID) -> Registration:
    registration = await session.scalar(
        SELECT_REGISTRATIONS.where(Registration.id == registration_id, Registration.user_id == user_id)
    )
    if registration is None:
        raise NotFoundError("registration", registration_id)
    return registration


@router.post("/registrations")
async def create_registration(
    body: RegistrationRequest,
    student: Student,
    session: DatabaseSession,
    runtime: AppRuntime,
    gateway: AppPaymentGateway,
    now: Now,
) -> RegistrationResponse:
    """Repeating the request returns the same registration and, while it is open, the same checkout."""
    registration = await register_for_paper(
        session, student.id, body, now, is_card_payment_available=gateway is not None
    )
    if gateway and registration.payment and registration.status == RegistrationStatus.PENDING_PAYMENT:
        await enforce_rate_limit(session, CHECKOUT_RATE_LIMIT, student.id, now)
        await session.commit()
        await open_checkout(gateway, runtime, registration.payment)
    return RegistrationResponse.model_validate(
        await get_own_registration(session, student.id, registration.id)
    )


@router.post("/registrations/{registration_id}/refresh")
async def refresh_registration(
    registration_id: UUID,
    student: Student,
    session: DatabaseSession,
    runtime: AppRuntime,
    gateway: AppPaymentGateway,
    now: Now,
) -> RegistrationResponse:
    """Ask the gateway about an unsettled charge now, instead of waiting for the reconciliation job."""
    registration = await get_own_registration(session, student.id, registration_id)
    if gateway and registration.payment and registration.payment.status != ChargeStatus.SUCCEEDED:
        await enforce_rate_limit(session, REFRESH_RATE_LIMIT, student.id, now)
        await session.commit()
        await reconcile_payment(gateway, runtime, registration.payment)
        registration = await get_own_registration(session, student.id, registration_id)
    return RegistrationResponse.model_validate(registration)
