"""Import into a test, export of a test, and the commit of any import."""

from uuid import UUID

from fastapi import APIRouter, Response, UploadFile
from sqlalchemy import select

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import Expert
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.exam_papers.membership import append_questions
from kasauti.exam_papers.models import ExamPaperState, PaperQuestion
from kasauti.exam_papers.service import get_paper, lock_draft_paper, require_state
from kasauti.questions.export import FileFormatQuery, build_export_response
from kasauti.questions.imports import service as imports
from kasauti.questions.imports.schemas import ImportCommitRequest, QuestionImportDetail
from kasauti.questions.models import Question

router = APIRouter(tags=["staff: questions"])


@router.post("/tests/{test_id}/question-imports", status_code=201)
async def start_paper_import(
    test_id: UUID,
    file: UploadFile,
    user: Expert,
    session: DatabaseSession,
    now: Now,
    default_subject: imports.DefaultSubjectField = None,
) -> QuestionImportDetail:
    paper = await get_paper(session, test_id)
    require_state(paper, now, ExamPaperState.DRAFT)
    return await imports.start_import(
        session,
        file,
        exam=paper.exam,
        exam_paper_id=paper.id,
        default_subject=default_subject,
        author_id=user.id,
        now=now,
    )


@router.post("/question-imports/{import_id}/commit")
async def commit_question_import(
    import_id: UUID, user: Expert, session: DatabaseSession, now: Now, body: ImportCommitRequest | None = None
) -> QuestionImportDetail:
    """Write the questions in one transaction. Repeating the request writes nothing more."""
    question_import = await imports.lock_own_import(session, import_id, user.id)
    if question_import.committed_at is None:
        paper_id = question_import.exam_paper_id
        paper = await lock_draft_paper(session, paper_id, now) if paper_id else None
        question_ids = await imports.commit_import(
            session, question_import, body or ImportCommitRequest(), now
        )
        if paper:
            await append_questions(session, paper, question_ids)
        add_audit_details(session, test_id=paper_id, question_count=len(question_ids))
    return await imports.describe_import(session, question_import)


@router.get("/tests/{test_id}/question-export", response_class=Response)
async def export_paper_questions(
    test_id: UUID, _user: Expert, session: DatabaseSession, file_format: FileFormatQuery = "xlsx"
) -> Response:
    await get_paper(session, test_id)
    statement = (
        select(Question)
        .join(PaperQuestion, PaperQuestion.question_id == Question.id)
        .where(PaperQuestion.exam_paper_id == test_id)
        .order_by(PaperQuestion.position)
    )
    return await build_export_response(session, statement, file_format)
