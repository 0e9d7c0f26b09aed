"""Routes that control the development server."""

from datetime import timedelta

from fastapi import APIRouter, Request
from pydantic import NonNegativeFloat

from kasauti.accounts.addresses import EmailAddress
from kasauti.accounts.auth_sessions import create_auth_token
from kasauti.accounts.models import StaffRole
from kasauti.accounts.schemas import TokenResponse
from kasauti.accounts.users import get_or_create_user
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.schemas import ApiModel
from kasauti.jobs import run_due_jobs
from kasauti.system_routes import ServerTime

router = APIRouter(prefix="/dev", tags=["dev"])


class SignInRequest(ApiModel):
    email: EmailAddress
    roles: list[StaffRole] | None = None


class ClockRequest(ApiModel):
    advance_sec: NonNegativeFloat


class LoggedMessage(ApiModel):
    text: str


@router.post("/sign-in")
async def sign_in_without_code(
    body: SignInRequest, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> TokenResponse:
    user = await get_or_create_user(session, body.email, now)
    if body.roles is not None:
        user.roles = [role.value for role in body.roles]
    return TokenResponse(token=await create_auth_token(session, runtime.settings, user, now), user_id=user.id)


@router.post("/clock")
async def advance_clock(body: ClockRequest, request: Request, runtime: AppRuntime) -> ServerTime:
    services = request.app.state.services
    services.clock.offset += timedelta(seconds=body.advance_sec)
    await run_due_jobs(runtime, services)
    return ServerTime(now=runtime.clock.now())


@router.get("/messages/{address}")
async def get_latest_message(address: str, request: Request) -> LoggedMessage:
    text = request.app.state.message_log.latest_text_by_address.get(address)
    if text is None:
        raise NotFoundError("message", address)
    return LoggedMessage(text=text)
