"""Starts, describes and commits imports."""

from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Form, UploadFile
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import TargetExam
from kasauti.core.errors import NotFoundError
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.questions.drafts import MAX_SUBJECT_LENGTH, QuestionDraft
from kasauti.questions.errors import ImportAlreadyCommittedError, ImportFileTooLargeError, ImportNotReadyError
from kasauti.questions.imports.duplicates import insert_missing_questions
from kasauti.questions.imports.limits import MAX_FILE_SIZE_BYTES, MAX_LISTED_ISSUE_COUNT
from kasauti.questions.imports.models import ImportStatus, QuestionImport, QuestionImportRow
from kasauti.questions.imports.schemas import (
    ImportAnalysis,
    ImportCommitRequest,
    ImportOptions,
    QuestionImportDetail,
)
from kasauti.questions.rendering import RenderedDraft
from kasauti.questions.service import insert_questions

MAX_FILE_NAME_LENGTH = 200
IMPORT_RATE_LIMIT = RateLimit("question_import", 300, timedelta(hours=1))
HAS_ERRORS = func.jsonb_array_length(QuestionImportRow.errors) > 0

DefaultSubjectField = Annotated[str | None, Form(alias="defaultSubject", max_length=MAX_SUBJECT_LENGTH)]


async def start_import(
    session: AsyncSession,
    file: UploadFile,
    *,
    exam: TargetExam,
    exam_paper_id: UUID | None,
    default_subject: str | None,
    author_id: UUID,
    now: datetime,
) -> QuestionImportDetail:
    await enforce_rate_limit(session, IMPORT_RATE_LIMIT, author_id, now)
    content = await file.read(MAX_FILE_SIZE_BYTES + 1)
    if len(content) > MAX_FILE_SIZE_BYTES:
        raise ImportFileTooLargeError(
            f"file exceeds max_size_bytes={MAX_FILE_SIZE_BYTES}", max_size_bytes=MAX_FILE_SIZE_BYTES
        )
    question_import = QuestionImport(
        author_id=author_id,
        exam=exam,
        exam_paper_id=exam_paper_id,
        file_name=(file.filename or "")[:MAX_FILE_NAME_LENGTH],
        file_content=content,
        status=ImportStatus.PROCESSING,
        options=ImportOptions(default_subject=default_subject).model_dump(mode="json"),
        created_at=now,
    )
    session.add(question_import)
    await session.flush()
    return await describe_import(session, question_import)


async def get_own_import(session: AsyncSession, import_id: UUID, author_id: UUID) -> QuestionImport:
    question_import = await session.get(QuestionImport, import_id)
    if question_import is None or question_import.author_id != author_id:
        raise NotFoundError("question import", import_id)
    return question_import


async def lock_own_import(session: AsyncSession, import_id: UUID, author_id: UUID) -> QuestionImport:
    question_import = await get_own_import(session, import_id, author_id)
    await session.refresh(question_import, with_for_update=True)
    return question_import


async def describe_import(session: AsyncSession, question_import: QuestionImport) -> QuestionImportDetail:
    analysis = ImportAnalysis.model_validate(question_import.analysis)
    statement = (
        select(QuestionImportRow.errors, QuestionImportRow.warnings, QuestionImportRow.is_duplicate)
        .where(QuestionImportRow.import_id == question_import.id)
        .order_by(QuestionImportRow.row_number)
        .limit(question_import.processed_row_count)
    )
    rows = (await session.execute(statement)).all()
    valid_rows = [row for row in rows if not row.errors]
    errors = [*analysis.file_errors, *(error for row in rows for error in row.errors)]
    warnings = [*analysis.file_warnings, *(warning for row in rows for warning in row.warnings)]
    return QuestionImportDetail(
        id=question_import.id,
        file_name=question_import.file_name,
        exam=question_import.exam,
        test_id=question_import.exam_paper_id,
        status=question_import.status,
        row_count=question_import.row_count,
        processed_row_count=question_import.processed_row_count,
        question_count=len(valid_rows),
        duplicate_count=sum(row.is_duplicate for row in valid_rows),
        errors=errors[:MAX_LISTED_ISSUE_COUNT],
        warnings=warnings[:MAX_LISTED_ISSUE_COUNT],
        options=ImportOptions.model_validate(question_import.options),
        analysis=analysis,
        committed_at=question_import.committed_at,
        committed_count=question_import.committed_count,
    )


async def delete_import_rows(session: AsyncSession, question_import: QuestionImport) -> None:
    await session.execute(delete(QuestionImportRow).where(QuestionImportRow.import_id == question_import.id))
    question_import.row_count = question_import.processed_row_count = 0


async def restart_import(
    session: AsyncSession, question_import: QuestionImport, options: ImportOptions, now: datetime
) -> None:
    if question_import.committed_at:
        raise ImportAlreadyCommittedError(f"question import id={question_import.id} is already committed")
    await enforce_rate_limit(session, IMPORT_RATE_LIMIT, question_import.author_id, now)
    await delete_import_rows(session, question_import)
    question_import.options = options.model_dump(mode="json")
    question_import.analysis = {}
    question_import.status = ImportStatus.PROCESSING


async def commit_import(
    session: AsyncSession, question_import: QuestionImport, request: ImportCommitRequest, now: datetime
) -> list[UUID]:
    """Add the rows without errors to the bank, and return their question ids in file order."""
    rows = (
        await session.scalars(
            select(QuestionImportRow)
            .where(QuestionImportRow.import_id == question_import.id, ~HAS_ERRORS)
            .order_by(QuestionImportRow.row_number)
        )
    ).all()
    status = question_import.status
    is_partial = status == ImportStatus.INVALID and request.skip_invalid_rows
    if not rows or not (status == ImportStatus.READY or is_partial):
        raise ImportNotReadyError(
            f"question import id={question_import.id} has status={status}", status=status
        )

    drafts = [
        (QuestionDraft.model_validate(row.draft), RenderedDraft(row.content, row.solution)) for row in rows
    ]
    if request.reuse_duplicates:
        question_ids = await insert_missing_questions(session, question_import, drafts, now)
    else:
        questions = await insert_questions(session, drafts, question_import.author_id, now)
        question_ids = [question.id for question in questions]
    question_import.committed_at = now
    question_import.committed_count = len(question_ids)
    return question_ids
