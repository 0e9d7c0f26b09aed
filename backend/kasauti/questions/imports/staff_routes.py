"""The import routes that do not involve a test. The commit route is in `exam_papers.import_routes`."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from sqlalchemy import select

from kasauti.accounts.dependencies import Expert
from kasauti.accounts.models import TargetExam
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.questions.imports import service
from kasauti.questions.imports.models import QuestionImportRow
from kasauti.questions.imports.schemas import ImportOptions, QuestionImportDetail, QuestionImportRowPreview
from kasauti.questions.rendering import build_excerpt, embed_content_figures, embed_solution_figures

router = APIRouter(prefix="/question-imports")


@router.post("", status_code=201)
async def start_bank_import(
    file: UploadFile,
    exam: Annotated[TargetExam, Form()],
    user: Expert,
    session: DatabaseSession,
    now: Now,
    default_subject: service.DefaultSubjectField = None,
) -> QuestionImportDetail:
    return await service.start_import(
        session,
        file,
        exam=exam,
        exam_paper_id=None,
        default_subject=default_subject,
        author_id=user.id,
        now=now,
    )


@router.get("/{import_id}")
async def get_question_import(
    import_id: UUID, user: Expert, session: DatabaseSession
) -> QuestionImportDetail:
    return await service.describe_import(session, await service.get_own_import(session, import_id, user.id))


@router.put("/{import_id}/options")
async def set_question_import_options(
    import_id: UUID, body: ImportOptions, user: Expert, session: DatabaseSession, now: Now
) -> QuestionImportDetail:
    """Replace the answers to the import's questions, and read the file again."""
    question_import = await service.lock_own_import(session, import_id, user.id)
    await service.restart_import(session, question_import, body, now)
    return await service.describe_import(session, question_import)


@router.get("/{import_id}/rows")
async def list_question_import_rows(
    import_id: UUID,
    user: Expert,
    pagination: Pagination,
    session: DatabaseSession,
    runtime: AppRuntime,
) -> Page[QuestionImportRowPreview]:
    await service.get_own_import(session, import_id, user.id)
    statement = select(QuestionImportRow).where(QuestionImportRow.import_id == import_id)
    rows, next_cursor = await fetch_page(
        session, statement, pagination, [QuestionImportRow.row_number], descending=False
    )
    previews = [
        QuestionImportRowPreview(
            row=row.row_number,
            draft=row.draft or None,
            excerpt=build_excerpt(row.content) if row.content else None,
            content=await embed_content_figures(session, runtime.settings, row.content),
            solution=await embed_solution_figures(session, runtime.settings, row.solution),
            errors=row.errors,
            warnings=row.warnings,
        )
        for row in rows
    ]
    return Page(items=previews, next_cursor=next_cursor)
