"""Admits a registered student to a test: the paper download, the first start and later resumptions."""

import base64
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.auth_sessions import authenticate_token, extend_auth_session, read_auth_session_id
from kasauti.accounts.models import AuthSession
from kasauti.attempts.answers import fetch_answers
from kasauti.attempts.batching import StatementBatcher
from kasauti.attempts.encrypted_papers import derive_paper_key
from kasauti.attempts.errors import (
    PaperCancelledError,
    PaperEndedError,
    PaperNotStartedError,
    RegistrationRequiredError,
    WaitingRoomClosedError,
)
from kasauti.attempts.models import Attempt, AttemptState
from kasauti.attempts.schemas import AttemptStartRequest, StartedAttempt
from kasauti.core.runtime import Runtime
from kasauti.core.settings import Settings
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.exam_papers.service import get_visible_paper
from kasauti.registrations.models import Registration, RegistrationStatus

# More changes than a device can make in one test.
SEQUENCE_RANGE_PER_DEVICE = 1_000_000_000
# Entering a test keeps the auth session valid until this long after `end_at`, which covers the grace period.
SESSION_MARGIN = timedelta(hours=1)

# Returns a row only for an attempt that it created. Inserting in key order prevents deadlocks.
START_STATEMENT = text("""
WITH admitted AS MATERIALIZED (
    SELECT request.*, gen_random_uuid() AS attempt_id, auth_session.*, paper.*
    FROM ROWS FROM (jsonb_to_recordset(CAST(:requests AS jsonb)) AS (
        auth_session_id uuid, test_id uuid, device_id text, now timestamptz
    )) WITH ORDINALITY request,
    LATERAL (
        SELECT user_id, expires_at AS session_expires_at FROM auth_sessions
        WHERE id = request.auth_session_id AND expires_at > request.now LIMIT 1
    ) auth_session,
    LATERAL (
        SELECT end_at, results_at FROM exam_papers
        WHERE id = request.test_id AND stored_state = 'scheduled'
            AND start_at <= request.now AND request.now < end_at LIMIT 1
    ) paper,
    LATERAL (
        SELECT status FROM registrations
        WHERE user_id = auth_session.user_id AND exam_paper_id = request.test_id LIMIT 1
    ) registration
    WHERE registration.status = 'registered'
), created AS (
    INSERT INTO attempts (id, user_id, exam_paper_id, state, started_at, last_synced_at, device_id)
    SELECT attempt_id, user_id, test_id, 'in_progress', now, now, device_id
    FROM admitted ORDER BY user_id, test_id
    ON CONFLICT (user_id, exam_paper_id) DO NOTHING
    RETURNING id
)
SELECT ordinality, attempt_id, end_at, results_at, session_expires_at
FROM admitted WHERE attempt_id IN (SELECT id FROM created)
""")


def encode_paper_key(settings: Settings, paper_id: UUID) -> str:
    return base64.b64encode(derive_paper_key(settings, paper_id)).decode()


async def get_registered_paper(session: AsyncSession, user_id: UUID, paper_id: UUID) -> ExamPaper:
    paper = await get_visible_paper(session, paper_id)
    if paper.stored_state == ExamPaperState.CANCELLED:
        raise PaperCancelledError(f"test id={paper_id} is cancelled")
    is_registered = exists().where(
        Registration.user_id == user_id,
        Registration.exam_paper_id == paper_id,
        Registration.status == RegistrationStatus.REGISTERED,
    )
    if not await session.scalar(select(is_registered)):
        raise RegistrationRequiredError(f"user id={user_id} is not registered for test id={paper_id}")
    return paper


async def enter_waiting_room(
    session: AsyncSession, auth_session: AuthSession, paper_id: UUID, now: datetime
) -> ExamPaper:
    paper = await get_registered_paper(session, auth_session.user_id, paper_id)
    opens_at = paper.waiting_room_opens_at
    if now < opens_at:
        raise WaitingRoomClosedError(
            f"the paper of test id={paper_id} is available from {opens_at.isoformat()}", opens_at=opens_at
        )
    await extend_auth_session(session, auth_session, paper.end_at + SESSION_MARGIN)
    return paper


async def start_or_resume_attempt(
    runtime: Runtime, batcher: StatementBatcher, token: str, body: AttemptStartRequest
) -> StartedAttempt:
    """First starts arrive as one burst and are batched. Resumptions and refusals take the ordinary path."""
    now = runtime.clock.now()
    auth_session_id = read_auth_session_id(runtime.settings.secret_key, token)
    created = await batcher.execute({"auth_session_id": auth_session_id, "now": now} | vars(body))
    if created is None:
        async with runtime.session_factory.begin() as session:
            auth_session = await authenticate_token(session, runtime.settings, token, now)
            return await resume_attempt(session, runtime.settings, auth_session, body, now)
    if created.session_expires_at < created.end_at + SESSION_MARGIN:
        async with runtime.session_factory.begin() as session:
            auth_session = await authenticate_token(session, runtime.settings, token, now)
            await extend_auth_session(session, auth_session, created.end_at + SESSION_MARGIN)
    return StartedAttempt(
        id=created.attempt_id,
        state=AttemptState.IN_PROGRESS,
        device_id=body.device_id,
        answers={},
        decryption_key=encode_paper_key(runtime.settings, body.test_id),
        next_sequence_number=1,
        background_count=0,
        background_sec=0,
        end_at=created.end_at,
        results_at=created.results_at,
        now=now,
    )


async def resume_attempt(
    session: AsyncSession,
    settings: Settings,
    auth_session: AuthSession,
    body: AttemptStartRequest,
    now: datetime,
) -> StartedAttempt:
    user_id = auth_session.user_id
    paper = await get_registered_paper(session, user_id, body.test_id)
    if now < paper.start_at:
        raise PaperNotStartedError(
            f"test id={paper.id} starts at {paper.start_at.isoformat()}", start_at=paper.start_at
        )
    await extend_auth_session(session, auth_session, paper.end_at + SESSION_MARGIN)
    attempt = await session.scalar(
        select(Attempt).filter_by(user_id=user_id, exam_paper_id=paper.id).with_for_update(key_share=True)
    )
    if attempt is None:
        raise PaperEndedError(f"test id={paper.id} ended at {paper.end_at.isoformat()}")

    state = attempt.get_state(paper, now)
    answers = await fetch_answers(session, attempt.id)
    last_sequence_number = max([attempt.sequence_base, *(row.sequence_number for row in answers.values())])
    if state == AttemptState.IN_PROGRESS and body.device_id not in (None, attempt.device_id):
        last_sequence_number += SEQUENCE_RANGE_PER_DEVICE
        attempt.sequence_base = last_sequence_number
        attempt.device_id = body.device_id
        attempt.device_change_count += 1
    return StartedAttempt(
        id=attempt.id,
        state=state,
        device_id=attempt.device_id,
        answers=answers,
        decryption_key=encode_paper_key(settings, paper.id),
        next_sequence_number=last_sequence_number + 1,
        background_count=attempt.background_count,
        background_sec=attempt.background_sec,
        end_at=paper.end_at,
        results_at=paper.results_at,
        now=now,
    )
