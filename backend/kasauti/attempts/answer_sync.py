"""Saves answers and submits attempts. One statement authenticates, locks and writes a whole batch."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import text

from kasauti.accounts.errors import UnauthenticatedError
from kasauti.attempts.batching import StatementBatcher
from kasauti.attempts.errors import (
    AnswerWindowClosedError,
    AttemptSubmittedError,
    PaperCancelledError,
    UnknownQuestionError,
)
from kasauti.attempts.models import AttemptState
from kasauti.attempts.schemas import AnswerSyncRequest, AnswerSyncResponse
from kasauti.core.errors import NotFoundError
from kasauti.exam_papers.models import GRACE_PERIOD

# Attempts are locked in id order, so the batches of two processes cannot deadlock. A locking subquery
# re-reads a row that changed while it waited, which orders a sync against a submit (the attempt's lock)
# and against evaluation (the paper's lock: see `lock_answers`).
SYNC_STATEMENT = text(f"""
WITH request AS MATERIALIZED (
    SELECT * FROM ROWS FROM (jsonb_to_recordset(CAST(:requests AS jsonb)) AS (
        auth_session_id uuid, attempt_id uuid, now timestamptz, is_submit boolean, answers jsonb,
        device_id text, announcement_count integer, background_count integer, background_sec integer
    )) WITH ORDINALITY
    ORDER BY attempt_id
), locked AS MATERIALIZED (
    SELECT request.*, attempt.exam_paper_id, attempt.state, attempt.sequence_base, paper.end_at,
        request.device_id = attempt.device_id AS is_same_device
    FROM request
    JOIN LATERAL (
        SELECT user_id FROM auth_sessions
        WHERE id = request.auth_session_id AND expires_at > request.now LIMIT 1
    ) auth_session ON true
    LEFT JOIN LATERAL (
        SELECT exam_paper_id, state, device_id, sequence_base FROM attempts
        WHERE id = request.attempt_id AND user_id IS NOT DISTINCT FROM auth_session.user_id
        FOR NO KEY UPDATE
    ) attempt ON true
    LEFT JOIN LATERAL (
        SELECT end_at FROM exam_papers
        WHERE id = attempt.exam_paper_id AND stored_state = 'scheduled'
            AND request.now <= end_at + interval '{GRACE_PERIOD.seconds} seconds'
        FOR KEY SHARE
    ) paper ON true
), writable AS (
    SELECT * FROM locked WHERE end_at IS NOT NULL AND state <> 'submitted'
), answer AS MATERIALIZED (
    SELECT ordinality, attempt_id, exam_paper_id, CAST(entry.key AS uuid) AS question_id, change.*,
        (
            SELECT type FROM frozen_questions
            WHERE exam_paper_id = writable.exam_paper_id AND question_id = CAST(entry.key AS uuid)
        ) AS question_type
    FROM writable, jsonb_each(answers) entry, jsonb_to_record(entry.value) AS change(
        sequence_number bigint, time_spent_sec integer, choice smallint, marked boolean, numeric_value numeric
    )
), invalid AS (
    SELECT ordinality FROM answer WHERE question_type IS NULL
), saved AS (
    INSERT INTO attempt_answers AS stored (
        attempt_id, question_id, exam_paper_id, sequence_number, time_spent_sec, marked, choice, numeric_value
    )
    SELECT DISTINCT ON (attempt_id, question_id)
        attempt_id, question_id, exam_paper_id, sequence_number, time_spent_sec, marked,
        CASE question_type WHEN 'single' THEN choice END,
        CASE question_type WHEN 'numeric' THEN numeric_value END
    FROM answer
    WHERE ordinality NOT IN (SELECT ordinality FROM invalid)
    ORDER BY attempt_id, question_id, sequence_number DESC, time_spent_sec DESC
    ON CONFLICT (attempt_id, question_id) DO UPDATE SET
        sequence_number = excluded.sequence_number, time_spent_sec = excluded.time_spent_sec,
        marked = excluded.marked, choice = excluded.choice, numeric_value = excluded.numeric_value
    WHERE (excluded.sequence_number, excluded.time_spent_sec)
        > (stored.sequence_number, stored.time_spent_sec)
), progress AS MATERIALIZED (
    SELECT attempt_id, max(now) AS now,
        max(background_count) AS background_count, max(background_sec) AS background_sec,
        CASE
            WHEN min(state) <> 'in_progress' THEN NULL
            WHEN bool_or(is_submit AND is_same_device IS NOT false AND now < end_at) THEN 'submitted'
            WHEN bool_or(now >= end_at) THEN 'auto_submitted'
        END AS new_state,
        least(max(now), max(end_at)) AS transition_time
    FROM writable
    WHERE ordinality NOT IN (SELECT ordinality FROM invalid)
    GROUP BY attempt_id
), updated AS (
    UPDATE attempts SET
        state = coalesce(new_state, state),
        submitted_at = CASE WHEN new_state IS NULL THEN submitted_at ELSE transition_time END,
        last_synced_at = progress.now,
        background_count = greatest(attempts.background_count, progress.background_count),
        background_sec = greatest(attempts.background_sec, progress.background_sec)
    FROM progress
    WHERE id = progress.attempt_id AND id = ANY (ARRAY(SELECT attempt_id FROM progress))
)
SELECT ordinality, state AS previous_state, coalesce(new_state, state) AS state,
    sequence_base, is_same_device, end_at IS NOT NULL AS is_open,
    ordinality IN (SELECT ordinality FROM invalid) AS has_unknown_question,
    CASE WHEN end_at IS NULL THEN (
        SELECT stored_state = 'cancelled' FROM exam_papers WHERE id = exam_paper_id
    ) END AS is_cancelled,
    (
        SELECT json_agg(announcements ORDER BY number) FROM announcements
        WHERE exam_paper_id = locked.exam_paper_id AND number > announcement_count
    ) AS announcements
FROM locked LEFT JOIN progress USING (attempt_id)
""")


async def save_answers(
    batcher: StatementBatcher,
    auth_session_id: UUID,
    attempt_id: UUID,
    body: AnswerSyncRequest,
    now: datetime,
    *,
    is_submit: bool,
) -> AnswerSyncResponse:
    """Save `body.answers`, all or none. A submit from a superseded device saves without submitting."""
    row = await batcher.execute(
        {"auth_session_id": auth_session_id, "attempt_id": attempt_id, "now": now, "is_submit": is_submit}
        | vars(body)
    )
    if row is None:
        raise UnauthenticatedError("auth session is expired or revoked")
    if row.state is None:
        raise NotFoundError("attempt", attempt_id)
    if row.is_cancelled:
        raise PaperCancelledError(f"the test of attempt id={attempt_id} is cancelled")
    if row.previous_state == AttemptState.SUBMITTED:
        if not is_submit:
            raise AttemptSubmittedError(f"attempt id={attempt_id} is submitted and accepts no answers")
    elif not row.is_open:
        raise AnswerWindowClosedError(f"attempt id={attempt_id} accepts no answers at now={now.isoformat()}")
    if row.has_unknown_question:
        raise UnknownQuestionError(f"answers has a question id outside the paper of attempt id={attempt_id}")

    is_active_device = row.is_same_device
    if is_active_device is None:
        is_active_device = not any(
            0 < answer.sequence_number <= row.sequence_base for answer in body.answers.values()
        )
    return AnswerSyncResponse(
        state=row.state, now=now, is_active_device=is_active_device, announcements=row.announcements or []
    )
