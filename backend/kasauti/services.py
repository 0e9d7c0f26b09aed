"""The external services that an entry point hands to the API and the job worker."""

import pkgutil
from dataclasses import dataclass

from kasauti.accounts.senders import EmailSender, KannelSmsSender, SmsSender, SmtpEmailSender
from kasauti.core.clock import Clock, SystemClock
from kasauti.core.settings import Settings
from kasauti.payments.gateway import PaymentGateway


@dataclass(frozen=True)
class Services:
    clock: Clock
    email_sender: EmailSender
    sms_sender: SmsSender | None
    payment_gateway: PaymentGateway | None


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        sms_sender=KannelSmsSender(settings.kannel_url, settings) if settings.kannel_url else None,
        payment_gateway=pkgutil.resolve_name(settings.payment_gateway)()
        if settings.payment_gateway
        else None,
    )
