from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import Text, case, delete, func, select

from kasauti.accounts.dependencies import CommunityMember, CurrentUser
from kasauti.accounts.models import User
from kasauti.accounts.schemas import UserSummary
from kasauti.connections import service
from kasauti.connections.conditions import is_party
from kasauti.connections.models import UserBlock, UserConnection
from kasauti.connections.schemas import (
    BlockRequest,
    BlockResponse,
    ConnectionCounts,
    ConnectionFilter,
    ConnectionListItem,
    ConnectionRequest,
    ConnectionResponse,
)
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.errors import NotFoundError
from kasauti.core.pagination import Page, Pagination, fetch_page

# A user has no display name before onboarding.
SORT_NAME = func.lower(func.coalesce(User.display_name, ""), type_=Text)

router = APIRouter(tags=["connections"])


@router.post("/connections")
async def create_connection(
    body: ConnectionRequest, user: CommunityMember, session: DatabaseSession, now: Now
) -> ConnectionResponse:
    return ConnectionResponse.model_validate(
        await service.request_connection(session, user.id, body.to_id, now)
    )


@router.get("/connections")
async def list_connections(
    user: CurrentUser,
    session: DatabaseSession,
    page: Pagination,
    connection_filter: Annotated[ConnectionFilter, Query(alias="filter")] = ConnectionFilter.ACCEPTED,
    name: Annotated[str | None, Query(max_length=50, description="Any part of a display name.")] = None,
) -> Page[ConnectionListItem]:
    """Accepted connections by name, and requests newest first."""
    other_id = case((UserConnection.from_id == user.id, UserConnection.to_id), else_=UserConnection.from_id)
    statement = (
        select(UserConnection, User)
        .join(User, User.id == other_id)
        .where(service.build_connection_filter(user.id, connection_filter))
    )
    if name:
        statement = statement.where(User.display_name.icontains(name, autoescape=True))
    is_request_list = connection_filter != ConnectionFilter.ACCEPTED
    sort_key = [UserConnection.updated_at if is_request_list else SORT_NAME, UserConnection.id]
    rows, next_cursor = await fetch_page(session, statement, page, sort_key, descending=is_request_list)
    items = [
        ConnectionListItem(
            **dict(ConnectionResponse.model_validate(connection)),
            user=UserSummary.model_validate(other),
            target_exam=other.target_exam,
        )
        for connection, other in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/connections/counts")
async def count_connections(user: CurrentUser, session: DatabaseSession) -> ConnectionCounts:
    counts = [
        func.count().filter(service.build_connection_filter(user.id, name)).label(name.value)
        for name in ConnectionFilter
    ]
    return ConnectionCounts.model_validate(
        (await session.execute(select(*counts).where(is_party(user.id)))).one()
    )


@router.post("/connections/{connection_id}/accept")
async def accept_connection(
    connection_id: UUID, user: CommunityMember, session: DatabaseSession, now: Now
) -> ConnectionResponse:
    connection = await service.lock_connection(session, user.id, connection_id)
    if connection.to_id != user.id:
        raise NotFoundError("incoming connection request", connection_id)
    await service.accept_request(session, connection, now)
    return ConnectionResponse.model_validate(connection)


@router.delete("/connections/{connection_id}", status_code=204)
async def delete_connection(connection_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Decline an incoming request, withdraw an outgoing one or remove an accepted connection."""
    await service.remove_connection(session, await service.lock_connection(session, user.id, connection_id))


@router.post("/blocks", status_code=204)
async def block_user(body: BlockRequest, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    await service.insert_block(session, user.id, body.user_id, now)


@router.get("/blocks")
async def list_blocks(user: CurrentUser, session: DatabaseSession, page: Pagination) -> Page[BlockResponse]:
    statement = (
        select(User, UserBlock.created_at)
        .join(UserBlock, UserBlock.blocked_id == User.id)
        .where(UserBlock.blocker_id == user.id)
    )
    rows, next_cursor = await fetch_page(
        session, statement, page, [UserBlock.created_at, UserBlock.blocked_id]
    )
    items = [
        BlockResponse(user=UserSummary.model_validate(blocked), created_at=created_at)
        for blocked, created_at in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """The connection that the block deleted is not restored."""
    await session.execute(
        delete(UserBlock).where(UserBlock.blocker_id == user.id, UserBlock.blocked_id == user_id)
    )
