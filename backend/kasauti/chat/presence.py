"""Records which users have an open socket on any process, and tells their connections."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    delete,
    exists,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.chat.frames import PresenceEvent
from kasauti.chat.models import UserPresence
from kasauti.connections.models import ConnectionStatus, UserConnection
from kasauti.notifications.events import publish_events

HEARTBEAT_INTERVAL_SEC = 30
# The users of a process that died appear online for at most this long.
PRESENCE_LIFETIME = timedelta(seconds=2.5 * HEARTBEAT_INTERVAL_SEC)


def build_id_array(ids: Collection[UUID]) -> ColumnElement[list[UUID]]:
    """One bound parameter, however many ids there are."""
    return literal(list(ids), ARRAY(Uuid))


def is_online(user_id: SQLColumnExpression[UUID], now: datetime) -> ColumnElement[bool]:
    return exists().where(UserPresence.user_id == user_id, UserPresence.expires_at > now)


async def renew_presences(
    session: AsyncSession, process_id: UUID, user_ids: Collection[UUID], now: datetime
) -> None:
    expires_at = now + PRESENCE_LIFETIME
    rows = select(func.unnest(build_id_array(user_ids)), literal(process_id), literal(expires_at))
    await session.execute(
        insert(UserPresence)
        .from_select(["user_id", "process_id", "expires_at"], rows)
        .on_conflict_do_update(index_elements=["user_id", "process_id"], set_={"expires_at": expires_at})
    )


async def delete_presences(session: AsyncSession, process_id: UUID, user_ids: Collection[UUID]) -> None:
    await session.execute(
        delete(UserPresence).where(
            UserPresence.process_id == process_id, UserPresence.user_id == any_(build_id_array(user_ids))
        )
    )


async def delete_expired_presences(session: AsyncSession, now: datetime) -> list[UUID]:
    """Return the users whose process stopped renewing their presence."""
    statement = delete(UserPresence).where(UserPresence.expires_at <= now).returning(UserPresence.user_id)
    return list(await session.scalars(statement))


async def publish_presences(
    session: AsyncSession, user_ids: Collection[UUID], now: datetime
) -> dict[UUID, list[UUID]]:
    """Tell each user's online connections whether the user is online. Return those connections by user."""
    directions = [
        (UserConnection.from_id, UserConnection.to_id),
        (UserConnection.to_id, UserConnection.from_id),
    ]
    rows = await session.execute(
        union_all(
            *(
                select(user_id, is_online(user_id, now), other_id).where(
                    user_id == any_(build_id_array(user_ids)),
                    UserConnection.status == ConnectionStatus.ACCEPTED,
                    is_online(other_id, now),
                )
                for user_id, other_id in directions
            )
        )
    )
    recipient_ids: dict[UUID, list[UUID]] = defaultdict(list)
    events = {}
    for user_id, is_user_online, other_id in rows:
        recipient_ids[user_id].append(other_id)
        events[user_id] = PresenceEvent(user_id=user_id, is_online=is_user_online)
    await publish_events(session, [(recipient_ids[user_id], event) for user_id, event in events.items()])
    return recipient_ids
