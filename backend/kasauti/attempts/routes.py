"""The routes of a live test. The batched ones declare no dependency, since each costs CPU."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.security import HTTPBearer

from kasauti.accounts.auth_sessions import read_auth_session_id
from kasauti.accounts.dependencies import CurrentAuthSession
from kasauti.accounts.errors import UnauthenticatedError
from kasauti.attempts.answer_sync import save_answers
from kasauti.attempts.entry import enter_waiting_room, start_or_resume_attempt
from kasauti.attempts.paper_download import EncryptedPaperResponse, build_paper_response
from kasauti.attempts.resources import get_resources, open_resources
from kasauti.attempts.schemas import (
    AnswerSyncRequest,
    AnswerSyncResponse,
    AttemptStartRequest,
    StartedAttempt,
)
from kasauti.core.dependencies import DatabaseSession, Now

BEARER_SCHEME = HTTPBearer(auto_error=False)
BEARER_SECURITY: dict[str, Any] = {"security": [{BEARER_SCHEME.scheme_name: []}]}

router = APIRouter(tags=["attempts"], lifespan=open_resources)


async def read_token(request: Request) -> str:
    credentials = await BEARER_SCHEME(request)
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return credentials.credentials


async def handle_answers(
    request: Request, attempt_id: UUID, body: AnswerSyncRequest, *, is_submit: bool
) -> AnswerSyncResponse:
    resources = get_resources(request)
    auth_session_id = read_auth_session_id(resources.runtime.settings.secret_key, await read_token(request))
    now = resources.runtime.clock.now()
    return await save_answers(
        resources.sync_batcher, auth_session_id, attempt_id, body, now, is_submit=is_submit
    )


@router.put("/attempts/{attempt_id}/answers", openapi_extra=BEARER_SECURITY)
async def sync_answers(attempt_id: UUID, body: AnswerSyncRequest, request: Request) -> AnswerSyncResponse:
    """For each question the highest `sequenceNumber` wins, whatever the order of arrival."""
    return await handle_answers(request, attempt_id, body, is_submit=False)


@router.post("/attempts/{attempt_id}/submit", openapi_extra=BEARER_SECURITY)
async def submit_attempt(
    attempt_id: UUID, request: Request, body: AnswerSyncRequest | None = None
) -> AnswerSyncResponse:
    """Save the last answers and end the attempt. Repeating it changes nothing."""
    return await handle_answers(request, attempt_id, body or AnswerSyncRequest(), is_submit=True)


@router.post("/attempts", openapi_extra=BEARER_SECURITY)
async def start_attempt(body: AttemptStartRequest, request: Request) -> StartedAttempt:
    """Repeating it resumes the attempt. A different `deviceId` moves the attempt to that device."""
    resources = get_resources(request)
    token = await read_token(request)
    return await start_or_resume_attempt(resources.runtime, resources.start_batcher, token, body)


@router.get("/tests/{test_id}/paper", response_class=EncryptedPaperResponse)
async def download_paper(
    test_id: UUID, request: Request, auth_session: CurrentAuthSession, session: DatabaseSession, now: Now
) -> EncryptedPaperResponse:
    """A 12-byte nonce, the paper's ZIP archive encrypted with AES-256-GCM, and a 16-byte tag.

    With `Range: bytes=first-last`, and optionally `If-Range`, the response is that range with status 206.
    """
    paper = await enter_waiting_room(session, auth_session, test_id, now)
    # The build needs a connection, so the requests that wait for it must not hold the whole pool.
    await session.commit()
    file = await get_resources(request).get_paper_file(paper.id)
    return build_paper_response(file, request.headers.get("Range"), request.headers.get("If-Range"))
