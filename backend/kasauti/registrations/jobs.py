from kasauti.core.jobs import Job
from kasauti.payments.gateway import PaymentGateway


def build_jobs(gateway: PaymentGateway | None) -> list[Job]:
    return []
