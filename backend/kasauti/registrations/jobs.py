from functools import partial

from sqlalchemy import select, update

from kasauti.core.jobs import Job
from kasauti.core.runtime import Runtime
from kasauti.payments.gateway import PaymentGateway
from kasauti.payments.refunds import send_due_refunds
from kasauti.registrations.models import Registration, RegistrationStatus
from kasauti.registrations.settlement import reconcile_due_payments

EXPIRY_BATCH_SIZE = 1000


async def expire_registrations(runtime: Runtime) -> int:
    due_ids = (
        select(Registration.id)
        .where(
            Registration.status == RegistrationStatus.PENDING_PAYMENT,
            Registration.expires_at <= runtime.clock.now(),
        )
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with runtime.engine.begin() as connection:
        result = await connection.execute(
            update(Registration)
            .where(Registration.id.in_(due_ids))
            .values(status=RegistrationStatus.EXPIRED, expires_at=None)
        )
    return result.rowcount


def build_jobs(gateway: PaymentGateway | None) -> list[Job]:
    expiry_job = Job("expire_registrations", interval_sec=10, run=expire_registrations)
    if gateway is None:
        return [expiry_job]
    return [
        Job("reconcile_payments", interval_sec=5, run=partial(reconcile_due_payments, gateway)),
        expiry_job,
        Job("send_refunds", interval_sec=10, run=partial(send_due_refunds, gateway)),
    ]
