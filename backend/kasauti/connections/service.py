"""Connection requests and blocks. Every change to a pair of users holds that pair's lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.connections.conditions import is_between, is_party, is_unblocked
from kasauti.connections.errors import SelfConnectionError, StaffConnectionError
from kasauti.connections.models import ConnectionStatus, UserBlock, UserConnection
from kasauti.connections.schemas import ConnectionChangedEvent, ConnectionFilter
from kasauti.core.errors import NotFoundError
from kasauti.core.rate_limits import RateLimit, enforce_rate_limit
from kasauti.notifications.events import publish_event
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import delete_notifications_from, notify_user

REQUEST_RATE_LIMIT = RateLimit("connection_requests", max_count=50, window=timedelta(days=1))
# Stops a user from repeating a request each time that it is declined.
REPEATED_REQUEST_RATE_LIMIT = RateLimit("connection_requests_per_pair", max_count=3, window=timedelta(days=7))


def build_connection_filter(user_id: UUID, connection_filter: ConnectionFilter) -> ColumnElement[bool]:
    if connection_filter == ConnectionFilter.ACCEPTED:
        return and_(is_party(user_id), UserConnection.status == ConnectionStatus.ACCEPTED)
    column = (
        UserConnection.to_id if connection_filter == ConnectionFilter.INCOMING else UserConnection.from_id
    )
    return and_(column == user_id, UserConnection.status == ConnectionStatus.REQUESTED)


async def lock_user_pair(session: AsyncSession, user_id: UUID, other_id: UUID) -> None:
    if user_id == other_id:
        raise SelfConnectionError(f"user id={user_id} cannot connect to or block themselves")
    key = func.hashtextextended(f"user_pair:{min(user_id, other_id)}:{max(user_id, other_id)}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(key)))


async def get_visible_user(session: AsyncSession, viewer_id: UUID, user_id: UUID) -> User:
    """A deleted user, and one on either side of a block, is indistinguishable from one who never existed."""
    user = await session.scalar(
        select(User).where(User.id == user_id, User.deleted_at.is_(None), is_unblocked(viewer_id, user_id))
    )
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def find_connection(session: AsyncSession, user_id: UUID, other_id: UUID) -> UserConnection | None:
    return await session.scalar(select(UserConnection).where(is_between(user_id, other_id)))


async def lock_connection(session: AsyncSession, user_id: UUID, connection_id: UUID) -> UserConnection:
    statement = select(UserConnection).where(UserConnection.id == connection_id, is_party(user_id))
    if connection := await session.scalar(statement):
        await lock_user_pair(session, connection.from_id, connection.to_id)
        connection = await session.scalar(statement.execution_options(populate_existing=True))
    if connection is None:
        raise NotFoundError("connection", connection_id)
    return connection


async def request_connection(
    session: AsyncSession, from_id: UUID, to_id: UUID, now: datetime
) -> UserConnection:
    """A repeated request changes nothing, and one that crosses the other user's request accepts it."""
    await lock_user_pair(session, from_id, to_id)
    if (await get_visible_user(session, from_id, to_id)).roles:
        raise StaffConnectionError(f"user id={to_id} is a staff member and takes no connection requests")
    if connection := await find_connection(session, from_id, to_id):
        if connection.to_id == from_id:
            await accept_request(session, connection, now)
        return connection

    await enforce_rate_limit(session, REQUEST_RATE_LIMIT, from_id, now)
    await enforce_rate_limit(session, REPEATED_REQUEST_RATE_LIMIT, f"{from_id}:{to_id}", now)
    connection = UserConnection(
        from_id=from_id, to_id=to_id, status=ConnectionStatus.REQUESTED, updated_at=now
    )
    session.add(connection)
    await session.flush()
    await notify_user(session, to_id, NotificationKind.CONNECTION_REQUESTED, {}, now, actor_id=from_id)
    await publish_event(session, [from_id, to_id], ConnectionChangedEvent())
    return connection


async def delete_request_notification(session: AsyncSession, connection: UserConnection) -> None:
    await delete_notifications_from(
        session, connection.to_id, connection.from_id, NotificationKind.CONNECTION_REQUESTED
    )


async def accept_request(session: AsyncSession, connection: UserConnection, now: datetime) -> None:
    if connection.status == ConnectionStatus.ACCEPTED:
        return
    connection.status = ConnectionStatus.ACCEPTED
    connection.updated_at = now
    await delete_request_notification(session, connection)
    await notify_user(
        session, connection.from_id, NotificationKind.CONNECTION_ACCEPTED, {}, now, actor_id=connection.to_id
    )
    await publish_event(session, [connection.from_id, connection.to_id], ConnectionChangedEvent())


async def remove_connection(session: AsyncSession, connection: UserConnection) -> None:
    await session.delete(connection)
    await delete_request_notification(session, connection)
    await publish_event(session, [connection.from_id, connection.to_id], ConnectionChangedEvent())


async def insert_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID, now: datetime) -> None:
    await lock_user_pair(session, blocker_id, blocked_id)
    if await session.get(User, blocked_id) is None:
        raise NotFoundError("user", blocked_id)
    await session.execute(
        insert(UserBlock)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )
    await session.execute(delete(UserConnection).where(is_between(blocker_id, blocked_id)))
    await delete_notifications_from(session, blocker_id, blocked_id)
    await delete_notifications_from(session, blocked_id, blocker_id)
    await publish_event(session, [blocker_id, blocked_id], ConnectionChangedEvent())


async def delete_user_connections(session: AsyncSession, user_id: UUID) -> None:
    """For account deletion: delete the user's connections, requests and blocks.

    Other users' blocks stay, because the deleted user's posts and replies stay too.
    """
    deleted = await session.execute(
        delete(UserConnection)
        .where(is_party(user_id))
        .returning(UserConnection.from_id, UserConnection.to_id)
    )
    other_ids = [to_id if from_id == user_id else from_id for from_id, to_id in deleted]
    await session.execute(delete(UserBlock).where(UserBlock.blocker_id == user_id))
    await publish_event(session, other_ids, ConnectionChangedEvent())
