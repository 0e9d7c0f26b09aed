from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kasauti.accounts.audit import READ_ONLY_ROUTE, add_audit_details
from kasauti.accounts.dependencies import Expert
from kasauti.accounts.models import User
from kasauti.accounts.schemas import UserSummary
from kasauti.core.dependencies import AppRuntime, DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.core.schemas import CountResponse
from kasauti.questions import service
from kasauti.questions.drafts import QuestionDraft, find_draft_errors, find_draft_warnings, normalize_draft
from kasauti.questions.export import (
    TEMPLATE_DRAFTS,
    FileFormatQuery,
    build_drafts_response,
    build_export_response,
)
from kasauti.questions.imports.staff_routes import router as imports_router
from kasauti.questions.models import Question, QuestionReview, QuestionRevision, ReviewStatus
from kasauti.questions.rendering import (
    build_excerpt,
    embed_content_figures,
    embed_solution_figures,
    render_drafts,
)
from kasauti.questions.review import build_awaits_review_condition, record_review, require_second_expert
from kasauti.questions.schemas import (
    QuestionBankOverview,
    QuestionDetail,
    QuestionEditRequest,
    QuestionPreview,
    QuestionPreviewRequest,
    QuestionReviewEntry,
    QuestionReviewRequest,
    QuestionRevisionEntry,
    QuestionSummary,
)
from kasauti.questions.search import BankConditions, find_similar_questions, select_question_summaries

MAX_LISTED_REVIEW_COUNT = 50


router = APIRouter(tags=["staff: questions"])
router.include_router(imports_router)


async def fetch_question_detail(session: AsyncSession, question_id: UUID, user: User) -> QuestionDetail:
    statement = select_question_summaries().options(joinedload(Question.last_editor))
    question = await service.fetch_one_question(session, statement, question_id)
    reviews = await session.scalars(
        select(QuestionReview)
        .where(QuestionReview.question_id == question_id)
        .options(joinedload(QuestionReview.reviewer))
        .order_by(QuestionReview.id.desc())
        .limit(MAX_LISTED_REVIEW_COUNT)
    )
    return QuestionDetail(
        **dict(QuestionSummary.model_validate(question)),
        draft=QuestionDraft.model_validate(question),
        revision=question.revision,
        last_editor=UserSummary.model_validate(question.last_editor),
        can_review=not question.is_written_by(user.id),
        reviews=[QuestionReviewEntry.model_validate(review) for review in reviews],
    )


async def count_questions(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    return await session.scalar(select(func.count()).select_from(Question).where(*conditions)) or 0


@router.get("/questions")
async def list_bank_questions(
    conditions: BankConditions, pagination: Pagination, session: DatabaseSession
) -> Page[QuestionSummary]:
    statement = select_question_summaries().where(*conditions)
    questions, next_cursor = await fetch_page(session, statement, pagination, [Question.number])
    return Page(items=[QuestionSummary.model_validate(row) for row in questions], next_cursor=next_cursor)


@router.get("/question-bank")
async def get_question_bank_overview(user: Expert, session: DatabaseSession) -> QuestionBankOverview:
    authors = await session.scalars(
        select(User).where(exists().where(Question.author_id == User.id)).order_by(User.display_name)
    )
    return QuestionBankOverview(
        question_count=await count_questions(session),
        awaiting_my_review_count=await count_questions(session, build_awaits_review_condition(user.id)),
        my_changes_requested_count=await count_questions(
            session, Question.status == ReviewStatus.CHANGES_REQUESTED, Question.author_id == user.id
        ),
        authors=[UserSummary.model_validate(author) for author in authors],
    )


@router.get("/question-bank/review-count")
async def count_questions_awaiting_review(user: Expert, session: DatabaseSession) -> CountResponse:
    return CountResponse(count=await count_questions(session, build_awaits_review_condition(user.id)))


@router.get("/question-export", response_class=Response)
async def export_bank_questions(
    conditions: BankConditions, session: DatabaseSession, file_format: FileFormatQuery = "xlsx"
) -> Response:
    statement = select(Question).where(*conditions).order_by(Question.number)
    return await build_export_response(session, statement, file_format)


@router.get("/question-template", response_class=Response)
async def download_question_template(_user: Expert, file_format: FileFormatQuery = "xlsx") -> Response:
    return await build_drafts_response(TEMPLATE_DRAFTS, "question-template", file_format)


@router.post("/question-previews", openapi_extra=READ_ONLY_ROUTE)
async def preview_question(
    body: QuestionPreviewRequest, _user: Expert, session: DatabaseSession, runtime: AppRuntime
) -> QuestionPreview:
    """Render an unsaved question, however incomplete, with all that saving it would report."""
    draft = normalize_draft(body.draft)
    [rendered] = await render_drafts(session, [draft])
    excerpt = build_excerpt(rendered.content)
    duplicates = (
        await find_similar_questions(session, draft, excerpt, body.question_id) if draft.source else []
    )
    return QuestionPreview(
        content=await embed_content_figures(session, runtime.settings, rendered.content),
        solution=await embed_solution_figures(session, runtime.settings, rendered.solution),
        errors=find_draft_errors(draft) + rendered.errors,
        warnings=find_draft_warnings(draft),
        duplicates=[QuestionSummary.model_validate(question) for question in duplicates],
    )


@router.post("/questions", status_code=201)
async def create_bank_question(
    body: QuestionDraft, user: Expert, session: DatabaseSession, now: Now
) -> QuestionDetail:
    draft = normalize_draft(body)
    rendered = await service.render_valid_draft(session, draft)
    [question] = await service.insert_questions(session, [(draft, rendered)], user.id, now)
    add_audit_details(session, question_id=question.id)
    return await fetch_question_detail(session, question.id, user)


@router.get("/questions/{question_id}")
async def get_bank_question(question_id: UUID, user: Expert, session: DatabaseSession) -> QuestionDetail:
    return await fetch_question_detail(session, question_id, user)


@router.put("/questions/{question_id}")
async def edit_bank_question(
    question_id: UUID, body: QuestionEditRequest, user: Expert, session: DatabaseSession, now: Now
) -> QuestionDetail:
    draft = normalize_draft(body.draft)
    await service.edit_question(session, question_id, body.revision, draft, user.id, now)
    return await fetch_question_detail(session, question_id, user)


@router.delete("/questions/{question_id}", status_code=204)
async def delete_bank_question(question_id: UUID, user: Expert, session: DatabaseSession) -> None:
    await service.delete_unused_question(session, question_id, user)


@router.get("/questions/{question_id}/revisions")
async def list_question_revisions(
    question_id: UUID, _user: Expert, pagination: Pagination, session: DatabaseSession
) -> Page[QuestionRevisionEntry]:
    await service.fetch_one_question(session, select_question_summaries(), question_id)
    statement = (
        select(QuestionRevision)
        .where(QuestionRevision.question_id == question_id)
        .options(joinedload(QuestionRevision.editor))
    )
    revisions, next_cursor = await fetch_page(session, statement, pagination, [QuestionRevision.revision])
    return Page(
        items=[QuestionRevisionEntry.model_validate(row) for row in revisions], next_cursor=next_cursor
    )


@router.post("/questions/{question_id}/reviews")
async def review_bank_question(
    question_id: UUID, body: QuestionReviewRequest, user: Expert, session: DatabaseSession, now: Now
) -> QuestionDetail:
    question = await service.lock_question(session, question_id, body.revision)
    require_second_expert(question, user.id)
    record_review(session, question, user.id, body.decision, body.comment or None, now)
    add_audit_details(session, decision=body.decision, revision=body.revision)
    await session.flush()
    return await fetch_question_detail(session, question_id, user)
