from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from kasauti.accounts.audit import add_audit_details
from kasauti.accounts.dependencies import Admin, StaffMember
from kasauti.accounts.models import AuditEntry, User
from kasauti.accounts.schemas import AuditEntryResponse, StaffAccount, StaffAccountRequest
from kasauti.accounts.staff import IS_STAFF, assign_roles
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page

router = APIRouter(tags=["staff: accounts"])


@router.get("/me")
async def get_own_staff_account(user: StaffMember) -> StaffAccount:
    return StaffAccount.model_validate(user)


@router.get("/accounts")
async def list_staff_accounts(
    _admin: Admin, session: DatabaseSession, page: Pagination
) -> Page[StaffAccount]:
    users, next_cursor = await fetch_page(
        session, select(User).where(IS_STAFF), page, [User.created_at, User.id]
    )
    return Page[StaffAccount](items=users, next_cursor=next_cursor)


@router.put("/accounts")
async def save_staff_account(
    body: StaffAccountRequest, _admin: Admin, session: DatabaseSession, now: Now
) -> StaffAccount:
    user = await assign_roles(session, body.email, body.roles, now)
    user.display_name = body.display_name
    user.credentials = body.credentials.strip() or None
    user.biography = body.biography.strip() or None
    add_audit_details(session, email=body.email, roles=user.roles)
    return StaffAccount.model_validate(user)


@router.get("/audit-entries")
async def list_audit_entries(
    _admin: Admin,
    session: DatabaseSession,
    page: Pagination,
    actor_id: Annotated[UUID | None, Query(alias="actorId")] = None,
) -> Page[AuditEntryResponse]:
    statement = select(AuditEntry).options(joinedload(AuditEntry.actor))
    if actor_id:
        statement = statement.where(AuditEntry.actor_id == actor_id)
    entries, next_cursor = await fetch_page(session, statement, page, [AuditEntry.id])
    return Page[AuditEntryResponse](items=entries, next_cursor=next_cursor)
