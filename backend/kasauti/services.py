"""The external services that an entry point hands to the API and the job worker."""

import pkgutil
from dataclasses import dataclass

from pydantic_settings import SettingsError

from kasauti.accounts.senders import EmailSender, KannelSmsSender, SmsSender, SmtpEmailSender
from kasauti.core.clock import Clock, SystemClock
from kasauti.core.settings import Settings
from kasauti.insights.chat_completions import ChatCompletionsInsightEngine
from kasauti.insights.engine import InsightEngine, StatisticalInsightEngine
from kasauti.payments.gateway import PaymentGateway


@dataclass(frozen=True)
class Services:
    clock: Clock
    email_sender: EmailSender
    sms_sender: SmsSender | None
    payment_gateway: PaymentGateway | None
    insight_engine: InsightEngine


def create_insight_engine(settings: Settings) -> InsightEngine:
    if not settings.insight_server_url:
        return StatisticalInsightEngine()
    return ChatCompletionsInsightEngine(
        settings.insight_server_url, settings.insight_server_model, settings.insight_server_api_key
    )


def load_payment_gateway(import_path: str) -> PaymentGateway:
    try:
        gateway_class: type[PaymentGateway] = pkgutil.resolve_name(import_path)
    except (ImportError, AttributeError, ValueError) as error:
        raise SettingsError(f"PAYMENT_GATEWAY={import_path} cannot be imported: {error}") from error
    return gateway_class()


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings),
        sms_sender=KannelSmsSender(settings.kannel_url, settings) if settings.kannel_url else None,
        payment_gateway=load_payment_gateway(settings.payment_gateway) if settings.payment_gateway else None,
        insight_engine=create_insight_engine(settings),
    )
