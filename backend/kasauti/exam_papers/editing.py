"""Creates papers and changes their settings, within what each state allows."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import TargetExam
from kasauti.core.errors import InvalidRequestError
from kasauti.exam_papers.errors import (
    ExamMismatchError,
    InvalidPaperStateError,
    NoticeTooShortError,
    ResultsTooEarlyError,
    StartTimeInPastError,
    TermsFrozenError,
    WaitingRoomOpenError,
)
from kasauti.exam_papers.membership import append_questions, list_question_ids
from kasauti.exam_papers.models import (
    GRACE_PERIOD,
    WAITING_ROOM_DURATION,
    ExamPaper,
    ExamPaperState,
    PresetName,
)
from kasauti.exam_papers.presets import PRESETS
from kasauti.exam_papers.service import require_state
from kasauti.exam_papers.staff_schemas import (
    CreatePaperRequest,
    DuplicatePaperRequest,
    RescheduleRequest,
    UpdatePaperRequest,
)

Columns = dict[str, Any]

PLAIN_FIELDS = {"title", "exam", "fee_inr", "is_full_syllabus", "is_shuffled"}
CLEARABLE_FIELDS = {"title_hi", "preset"}
TERM_COLUMNS = {"fee_inr", "prize_bands", "correct_numerator", "wrong_numerator", "marks_denominator"}
DRAFT_ONLY_COLUMNS = {"exam", "preset", "is_full_syllabus", "start_at", "end_at", "results_at"}
DUPLICATED_COLUMNS = TERM_COLUMNS | {"exam", "preset", "is_full_syllabus", "is_shuffled"}


def build_time_columns(start_at: datetime, duration_min: int, results_at: datetime) -> Columns:
    end_at = start_at + timedelta(minutes=duration_min)
    earliest_results_at = end_at + GRACE_PERIOD
    if results_at < earliest_results_at:
        raise ResultsTooEarlyError(
            f"resultsAt={results_at} precedes the end of the grace period at {earliest_results_at}",
            earliest_results_at=earliest_results_at,
        )
    times = {"start_at": start_at, "end_at": end_at, "results_at": results_at}
    return {name: time.astimezone(UTC) for name, time in times.items()}


def build_moved_time_columns(paper: ExamPaper, start_at: datetime, results_at: datetime | None) -> Columns:
    results_at = results_at or start_at + (paper.results_at - paper.start_at)
    return build_time_columns(start_at, paper.duration_min, results_at)


def build_setting_columns(request: CreatePaperRequest | UpdatePaperRequest) -> Columns:
    columns = request.model_dump(include=PLAIN_FIELDS, exclude_none=True)
    columns |= request.model_dump(include=CLEARABLE_FIELDS, exclude_unset=True)
    if request.marking is not None:
        columns |= request.marking.to_columns()
    if request.prize_bands is not None:
        columns["prize_bands"] = [band.model_dump(by_alias=True) for band in request.prize_bands]
    return columns


def check_future_start(start_at: datetime, now: datetime) -> None:
    if start_at <= now:
        raise StartTimeInPastError(f"startAt={start_at} is not after now={now}")


def check_preset(preset: PresetName | None, exam: TargetExam) -> None:
    if preset and PRESETS[preset].exam != exam:
        raise InvalidRequestError(f"preset={preset} is not a pattern of exam={exam}")


def check_editable(paper: ExamPaper, now: datetime) -> None:
    require_state(paper, now, ExamPaperState.DRAFT, ExamPaperState.SCHEDULED)
    if paper.stored_state == ExamPaperState.SCHEDULED and now >= paper.waiting_room_opens_at:
        raise WaitingRoomOpenError(
            f"test id={paper.id} has been downloadable since {paper.waiting_room_opens_at}"
        )


def assign_columns(paper: ExamPaper, columns: Columns) -> None:
    for name, value in columns.items():
        setattr(paper, name, value)


async def insert_draft(session: AsyncSession, columns: Columns, creator_id: UUID, now: datetime) -> ExamPaper:
    check_future_start(columns["start_at"], now)
    paper = ExamPaper(**columns, created_by_id=creator_id, created_at=now)
    session.add(paper)
    await session.flush()
    return paper


async def create_paper(
    session: AsyncSession, request: CreatePaperRequest, creator_id: UUID, now: datetime
) -> ExamPaper:
    check_preset(request.preset, request.exam)
    time_columns = build_time_columns(request.start_at, request.duration_min, request.results_at)
    return await insert_draft(session, build_setting_columns(request) | time_columns, creator_id, now)


async def duplicate_paper(
    session: AsyncSession, source: ExamPaper, request: DuplicatePaperRequest, creator_id: UUID, now: datetime
) -> ExamPaper:
    columns = {name: getattr(source, name) for name in DUPLICATED_COLUMNS}
    columns |= build_moved_time_columns(source, request.start_at, None) | {"title": request.title}
    paper = await insert_draft(session, columns, creator_id, now)
    if request.includes_questions:
        await append_questions(session, paper, await list_question_ids(session, source.id))
    return paper


async def update_paper(
    session: AsyncSession, paper: ExamPaper, request: UpdatePaperRequest, now: datetime
) -> Columns:
    """Return the columns that changed. The caller holds `lock_paper`."""
    check_editable(paper, now)
    columns = build_setting_columns(request) | build_time_columns(
        request.start_at or paper.start_at,
        request.duration_min or paper.duration_min,
        request.results_at or paper.results_at,
    )
    changes = {name: value for name, value in columns.items() if value != getattr(paper, name)}

    if paper.terms_frozen_at and changes.keys() & TERM_COLUMNS:
        raise TermsFrozenError(f"fee, marking and prize bands of test id={paper.id} are frozen")
    draft_only_names = sorted(map(to_camel, changes.keys() & DRAFT_ONLY_COLUMNS))
    if draft_only_names and paper.stored_state != ExamPaperState.DRAFT:
        raise InvalidPaperStateError(
            f"{draft_only_names} can change only in a draft", state=paper.stored_state
        )
    if "start_at" in changes:
        check_future_start(changes["start_at"], now)
    if "exam" in changes and await list_question_ids(session, paper.id):
        raise ExamMismatchError(f"test id={paper.id} holds questions of exam={paper.exam}")
    check_preset(changes.get("preset", paper.preset), changes.get("exam", paper.exam))

    assign_columns(paper, changes)
    return changes


def reschedule_paper(paper: ExamPaper, request: RescheduleRequest, now: datetime) -> None:
    """Move a scheduled paper and keep its duration. The caller holds `lock_paper`."""
    require_state(paper, now, ExamPaperState.SCHEDULED)
    check_editable(paper, now)
    earliest_start_at = now + WAITING_ROOM_DURATION
    if request.start_at < earliest_start_at:
        raise NoticeTooShortError(f"startAt={request.start_at} precedes {earliest_start_at}")
    assign_columns(paper, build_moved_time_columns(paper, request.start_at, request.results_at))
