"""The tests that a student can see, each with their own registration."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import Select, func, select

from kasauti.accounts.dependencies import CurrentUser
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.exam_papers.coverage import fetch_coverage
from kasauti.exam_papers.experts import list_paper_experts
from kasauti.exam_papers.models import ExamPaper, ExamPaperState
from kasauti.exam_papers.prizes import project_prize_bands
from kasauti.exam_papers.schemas import build_paper_summary
from kasauti.exam_papers.service import IS_VISIBLE_TO_STUDENTS
from kasauti.payments.dependencies import AppPaymentGateway
from kasauti.registrations.models import Registration, RegistrationCounter, RegistrationStatus
from kasauti.registrations.schemas import CatalogDetail, CatalogFilter, CatalogItem, RegistrationResponse
from kasauti.registrations.service import LOAD_PAYMENT

router = APIRouter(prefix="/tests")


def select_catalog(user_id: UUID) -> Select[ExamPaper, Registration, int]:
    is_own_registration = (Registration.exam_paper_id == ExamPaper.id) & (Registration.user_id == user_id)
    return (
        select(ExamPaper, Registration, func.coalesce(RegistrationCounter.registered_count, 0))
        .select_from(ExamPaper)
        .outerjoin(Registration, is_own_registration)
        .outerjoin(RegistrationCounter, RegistrationCounter.exam_paper_id == ExamPaper.id)
        .where(IS_VISIBLE_TO_STUDENTS)
        .options(LOAD_PAYMENT)
    )


def build_catalog_item(
    paper: ExamPaper, registration: Registration | None, registered_count: int, now: datetime
) -> CatalogItem:
    return CatalogItem(
        **dict(build_paper_summary(paper, now)),
        waiting_room_opens_at=paper.waiting_room_opens_at,
        registered_count=registered_count,
        registration=RegistrationResponse.model_validate(registration) if registration else None,
    )


@router.get("")
async def list_available_tests(
    user: CurrentUser,
    session: DatabaseSession,
    page_request: Pagination,
    now: Now,
    catalog_filter: Annotated[CatalogFilter, Query(alias="filter")] = CatalogFilter.ALL,
) -> Page[CatalogItem]:
    """List upcoming and live tests of the target exam, soonest first. `registered` covers every exam."""
    statement = select_catalog(user.id).where(
        ExamPaper.stored_state == ExamPaperState.SCHEDULED, ExamPaper.end_at > now
    )
    if catalog_filter == CatalogFilter.REGISTERED:
        statement = statement.where(Registration.status == RegistrationStatus.REGISTERED)
    elif user.target_exam:
        statement = statement.where(ExamPaper.exam == user.target_exam)
    if catalog_filter == CatalogFilter.FULL_SYLLABUS:
        statement = statement.where(ExamPaper.is_full_syllabus)
    rows, next_cursor = await fetch_page(
        session, statement, page_request, [ExamPaper.start_at, ExamPaper.id], descending=False
    )
    items = [build_catalog_item(paper, registration, count, now) for paper, registration, count in rows]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/{test_id}")
async def get_test_detail(
    test_id: UUID, user: CurrentUser, session: DatabaseSession, gateway: AppPaymentGateway, now: Now
) -> CatalogDetail:
    row = (await session.execute(select_catalog(user.id).where(ExamPaper.id == test_id))).one_or_none()
    if row is None:
        raise NotFoundError("test", test_id)
    paper, registration, registered_count = row
    item = build_catalog_item(paper, registration, registered_count, now)
    return CatalogDetail(
        **dict(item),
        prize_projections=project_prize_bands(item.prize_bands, registered_count),
        coverage=await fetch_coverage(session, paper),
        experts=await list_paper_experts(session, paper.id),
        is_card_payment_available=gateway is not None,
    )
