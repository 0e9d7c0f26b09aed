"""Routes that describe the server itself."""

from datetime import datetime

from fastapi import APIRouter, Request

from kasauti.core.data_key import require_current_data_key
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.schemas import ApiModel
from kasauti.services import Services

router = APIRouter(tags=["system"])


class ServerTime(ApiModel):
    now: datetime


class ClientConfig(ApiModel):
    is_sms_available: bool
    is_card_payment_available: bool
    support_email: str
    privacy_policy_url: str | None


@router.get("/time")
async def get_server_time(now: Now) -> ServerTime:
    return ServerTime(now=now)


@router.get("/config")
async def get_client_config(request: Request, runtime: AppRuntime) -> ClientConfig:
    services: Services = request.app.state.services
    return ClientConfig(
        is_sms_available=services.sms_sender is not None,
        is_card_payment_available=services.payment_gateway is not None,
        support_email=runtime.settings.support_email,
        privacy_policy_url=runtime.settings.privacy_policy_url,
    )


@router.api_route("/health", methods=["GET", "HEAD"], status_code=204, include_in_schema=False)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""


@router.get("/ready", status_code=204, include_in_schema=False)
async def check_readiness(session: DatabaseSession, runtime: AppRuntime) -> None:
    """Succeeds while the database answers and this process has its key."""
    await require_current_data_key(session, runtime.settings)
