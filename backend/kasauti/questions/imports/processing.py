"""The job that parses and typesets imports.

Each step is one transaction, so progress is visible and a step that a crash interrupts is simply repeated.
"""

from collections.abc import Sequence

import structlog
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, exists, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.runtime import Runtime
from kasauti.core.settings import Settings
from kasauti.questions.drafts import QuestionDraft
from kasauti.questions.imports.duplicates import flag_duplicates
from kasauti.questions.imports.figures import (
    UNREADABLE_PICTURE_MESSAGE,
    find_figure_ids,
    store_missing_figures,
)
from kasauti.questions.imports.limits import IMPORT_RETENTION
from kasauti.questions.imports.models import ImportStatus, QuestionImport, QuestionImportRow
from kasauti.questions.imports.parser import build_issue, parse_question_file
from kasauti.questions.imports.schemas import ImportAnalysis, ImportIssue, ImportOptions
from kasauti.questions.imports.service import HAS_ERRORS, delete_import_rows
from kasauti.questions.rendering import render_drafts

ROWS_PER_STEP = 10
FAILURE_MESSAGE = "The server could not process the file. Upload it again."

logger = structlog.get_logger()


async def parse_import(session: AsyncSession, question_import: QuestionImport) -> None:
    await session.refresh(question_import, ["file_content"])
    options = ImportOptions.model_validate(question_import.options)
    parsed = await run_in_threadpool(
        parse_question_file, question_import.file_content, question_import.exam, options
    )
    duplicate_numbers = await flag_duplicates(session, question_import.exam, parsed.rows)
    session.add_all(
        QuestionImportRow(
            import_id=question_import.id,
            row_number=row.row_number,
            draft=row.draft.model_dump(mode="json") if row.draft else {},
            errors=[issue.model_dump() for issue in row.errors],
            warnings=[issue.model_dump() for issue in row.warnings],
            is_duplicate=row.row_number in duplicate_numbers,
        )
        for row in parsed.rows
    )
    question_import.analysis = parsed.analysis.model_dump(mode="json")
    question_import.row_count = len(parsed.rows)
    if parsed.analysis.required_input:
        question_import.status = ImportStatus.NEEDS_INPUT
    elif parsed.analysis.file_errors:
        question_import.status = ImportStatus.INVALID


async def store_row_figures(
    session: AsyncSession,
    settings: Settings,
    question_import: QuestionImport,
    sheet_name: str,
    rows: Sequence[QuestionImportRow],
) -> None:
    """A row with an unreadable picture gets an error and loses its draft."""
    ids_by_row = {row: find_figure_ids(QuestionDraft.model_validate(row.draft)) for row in rows if row.draft}
    figure_ids = {figure_id for ids in ids_by_row.values() for figure_id in ids}
    unreadable_ids = await store_missing_figures(session, settings, question_import, sheet_name, figure_ids)
    for row, ids in ids_by_row.items():
        if ids & unreadable_ids:
            issue = ImportIssue(row=row.row_number, message=UNREADABLE_PICTURE_MESSAGE)
            row.draft, row.errors = {}, [*row.errors, issue.model_dump()]


async def render_next_rows(
    session: AsyncSession, settings: Settings, question_import: QuestionImport
) -> None:
    analysis = ImportAnalysis.model_validate(question_import.analysis)
    is_own_row = QuestionImportRow.import_id == question_import.id
    statement = (
        select(QuestionImportRow)
        .where(is_own_row)
        .order_by(QuestionImportRow.row_number)
        .offset(question_import.processed_row_count)
        .limit(ROWS_PER_STEP)
    )
    rows = (await session.scalars(statement)).all()
    if analysis.sheet:
        await store_row_figures(session, settings, question_import, analysis.sheet, rows)
    draft_rows = [row for row in rows if row.draft]
    results = await render_drafts(session, [QuestionDraft.model_validate(row.draft) for row in draft_rows])
    for row, rendered in zip(draft_rows, results, strict=True):
        row.content, row.solution = rendered.content, rendered.solution
        row.errors = row.errors + [
            build_issue(analysis, row.row_number, issue.field, issue.message).model_dump()
            for issue in rendered.errors
        ]
    question_import.processed_row_count += len(rows)
    if question_import.processed_row_count == question_import.row_count:
        has_errors = await session.scalar(select(exists().where(is_own_row, HAS_ERRORS)))
        question_import.status = ImportStatus.INVALID if has_errors else ImportStatus.READY


async def fail_import(session: AsyncSession, question_import: QuestionImport) -> None:
    await session.refresh(question_import)
    await delete_import_rows(session, question_import)
    question_import.analysis = ImportAnalysis(file_errors=[ImportIssue(message=FAILURE_MESSAGE)]).model_dump()
    question_import.status = ImportStatus.INVALID


async def process_next_import_step(runtime: Runtime) -> int:
    """Advance the import with the least progress, so that a long file does not delay a short one.

    The claim waits for a locked row instead of skipping it: a result of 0 then means that every import is
    complete, and steps are short.
    """
    async with runtime.session_factory.begin() as session:
        question_import = await session.scalar(
            select(QuestionImport)
            .where(QuestionImport.status == ImportStatus.PROCESSING)
            .order_by(QuestionImport.processed_row_count, QuestionImport.created_at)
            .limit(1)
            .with_for_update()
        )
        if question_import is None:
            return 0
        import_id = question_import.id
        try:
            async with session.begin_nested():
                if question_import.analysis:
                    await render_next_rows(session, runtime.settings, question_import)
                else:
                    await parse_import(session, question_import)
        except OperationalError:
            raise
        except Exception:
            logger.exception("question_import_failed", import_id=str(import_id))
            await fail_import(session, question_import)
    return 1


async def delete_expired_imports(runtime: Runtime) -> int:
    is_expired = QuestionImport.created_at < runtime.clock.now() - IMPORT_RETENTION
    async with runtime.session_factory.begin() as session:
        deleted_ids = await session.scalars(
            delete(QuestionImport).where(is_expired).returning(QuestionImport.id)
        )
        return len(deleted_ids.all())
