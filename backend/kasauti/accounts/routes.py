from datetime import timedelta

from fastapi import APIRouter, Request

from kasauti.accounts.auth_sessions import create_auth_token, revoke_auth_sessions
from kasauti.accounts.dependencies import AppCodeDelivery, CurrentAuthSession
from kasauti.accounts.models import AuthSession, CodePurpose
from kasauti.accounts.one_time_codes import CODE_LIFETIME, consume_code, issue_code
from kasauti.accounts.schemas import CodeRequest, CodeRequestResponse, TokenResponse, VerificationRequest
from kasauti.accounts.users import get_or_create_user
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit

# A coaching centre or a mobile carrier puts many students behind one client address.
CLIENT_RATE_LIMIT = RateLimit("code_per_client", max_count=100, window=timedelta(minutes=10))

router = APIRouter(prefix="/auth", tags=["accounts"])


@router.post("/request-code")
async def request_sign_in_code(
    body: CodeRequest,
    request: Request,
    session: DatabaseSession,
    runtime: AppRuntime,
    delivery: AppCodeDelivery,
    now: Now,
) -> CodeRequestResponse:
    await enforce_rate_limit(session, CLIENT_RATE_LIMIT, request.client and request.client.host, now)
    code = await issue_code(session, runtime.settings, body.address, CodePurpose.SIGN_IN, now)
    # Release the row locks and the connection before waiting for the mail server or SMS gateway.
    await session.commit()
    await delivery.send_code(body.address, code, CodePurpose.SIGN_IN, body.language)
    return CodeRequestResponse(expires_in_sec=int(CODE_LIFETIME.total_seconds()))


@router.post("/verify")
async def verify_sign_in_code(
    body: VerificationRequest, session: DatabaseSession, runtime: AppRuntime, now: Now
) -> TokenResponse:
    await consume_code(session, runtime.settings, body.address, CodePurpose.SIGN_IN, body.code, now)
    user = await get_or_create_user(session, body.address, now)
    return TokenResponse(token=await create_auth_token(session, runtime.settings, user, now), user_id=user.id)


@router.post("/sign-out", status_code=204)
async def sign_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    await revoke_auth_sessions(session, AuthSession.id == auth_session.id)
