"""The questions of a paper, their approval, and the readiness checklist."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import Editor, Expert
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.exam_papers.filling import fill_paper, replace_questions
from kasauti.exam_papers.membership import (
    append_questions,
    list_question_ids,
    remove_question,
    reorder_questions,
)
from kasauti.exam_papers.question_items import build_used_elsewhere_condition, list_question_items
from kasauti.exam_papers.readiness import PaperReadiness, assess_readiness
from kasauti.exam_papers.service import get_paper, lock_draft_paper
from kasauti.exam_papers.staff_schemas import (
    AddedQuestionsResponse,
    ApprovedQuestionsResponse,
    CandidateQuestion,
    FillRequest,
    PaperQuestionItem,
    QuestionIdsRequest,
    ReplacedQuestionsResponse,
)
from kasauti.questions.models import Question
from kasauti.questions.review import approve_questions
from kasauti.questions.schemas import QuestionSummary
from kasauti.questions.search import BankConditions, select_question_summaries

router = APIRouter(prefix="/tests/{test_id}")


@router.get("/questions")
async def list_test_questions(
    test_id: UUID, _expert: Expert, session: DatabaseSession
) -> Page[PaperQuestionItem]:
    """The whole paper is one page."""
    paper = await get_paper(session, test_id)
    return Page(items=await list_question_items(session, paper.id), next_cursor=None)


@router.get("/candidate-questions")
async def list_test_candidates(
    test_id: UUID,
    conditions: BankConditions,
    pagination: Pagination,
    session: DatabaseSession,
    includes_used: Annotated[bool, Query(alias="includesUsed")] = False,
) -> Page[CandidateQuestion]:
    """The bank's questions for the test's exam."""
    paper = await get_paper(session, test_id)
    is_used_elsewhere = build_used_elsewhere_condition(paper.id)
    statement = (
        select_question_summaries()
        .add_columns(is_used_elsewhere)
        .where(Question.exam == paper.exam, *conditions)
    )
    if not includes_used:
        statement = statement.where(~is_used_elsewhere)
    rows, next_cursor = await fetch_page(session, statement, pagination, [Question.number])
    items = [
        CandidateQuestion(**dict(QuestionSummary.model_validate(question)), is_used_elsewhere=is_used)
        for question, is_used in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/questions")
async def add_test_questions(
    test_id: UUID, body: QuestionIdsRequest, _expert: Expert, session: DatabaseSession, now: Now
) -> AddedQuestionsResponse:
    paper = await lock_draft_paper(session, test_id, now)
    added_count = await append_questions(session, paper, body.question_ids)
    add_audit_details(session, added_count=added_count)
    return AddedQuestionsResponse(added_count=added_count)


@router.post("/fill")
async def fill_test(
    test_id: UUID, body: FillRequest, _editor: Editor, session: DatabaseSession, now: Now
) -> AddedQuestionsResponse:
    added_count = await fill_paper(session, await lock_draft_paper(session, test_id, now), body)
    add_audit_details(session, subject=body.subject, added_count=added_count)
    return AddedQuestionsResponse(added_count=added_count)


@router.post("/replacements")
async def replace_test_questions(
    test_id: UUID, body: QuestionIdsRequest, _editor: Editor, session: DatabaseSession, now: Now
) -> ReplacedQuestionsResponse:
    paper = await lock_draft_paper(session, test_id, now)
    replaced_count = await replace_questions(session, paper, body.question_ids)
    add_audit_details(session, replaced_count=replaced_count)
    return ReplacedQuestionsResponse(replaced_count=replaced_count)


@router.delete("/questions/{question_id}", status_code=204)
async def remove_test_question(
    test_id: UUID, question_id: UUID, _editor: Editor, session: DatabaseSession, now: Now
) -> None:
    await remove_question(session, await lock_draft_paper(session, test_id, now), question_id)


@router.put("/question-order", status_code=204)
async def reorder_test_questions(
    test_id: UUID, body: QuestionIdsRequest, _editor: Editor, session: DatabaseSession, now: Now
) -> None:
    await reorder_questions(session, await lock_draft_paper(session, test_id, now), body.question_ids)


@router.post("/approve")
async def approve_test_questions(
    test_id: UUID, reviewer: Expert, session: DatabaseSession, now: Now
) -> ApprovedQuestionsResponse:
    paper = await lock_draft_paper(session, test_id, now)
    question_ids = await list_question_ids(session, paper.id)
    approved_count = await approve_questions(session, question_ids, reviewer.id, now)
    add_audit_details(session, approved_count=approved_count)
    return ApprovedQuestionsResponse(approved_count=approved_count)


@router.get("/readiness")
async def get_test_readiness(
    test_id: UUID, _expert: Expert, session: DatabaseSession, now: Now
) -> PaperReadiness:
    paper = await get_paper(session, test_id)
    return assess_readiness(paper, await list_question_items(session, paper.id), now)
