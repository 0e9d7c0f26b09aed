"""Creates and deletes notifications in the caller's transaction."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    Uuid,
    case,
    cast,
    delete,
    func,
    insert,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.accounts.models import User
from kasauti.core.schemas import ApiModel
from kasauti.notifications.kinds import (
    KIND_DEFINITIONS,
    NotificationKind,
    NotificationParameters,
    check_parameter_names,
)
from kasauti.notifications.models import Notification

# The NOTIFY payload is a `NotificationBatch`. Processes push its rows to their open sockets.
NOTIFICATION_CHANNEL = "notifications_created"


class NotificationBatch(ApiModel):
    """The id range that one statement inserted. `user_id` is set when the range is a single row."""

    first_id: int
    last_id: int
    user_id: UUID | None


async def insert_notifications(
    session: AsyncSession,
    kind: NotificationKind,
    is_recipient: ColumnElement[bool],
    parameters: ColumnElement[Any],
    actor_id: UUID | None,
    now: datetime,
) -> None:
    """Insert one row per user who matches `is_recipient`, is not deleted and has not muted `kind`."""
    rows = select(User.id, literal(actor_id, Uuid), literal(kind.value), parameters, literal(now)).where(
        is_recipient, User.deleted_at.is_(None)
    )
    if category := KIND_DEFINITIONS[kind].category:
        rows = rows.where(~User.muted_notification_categories.contains([category.value]))
    inserted = (
        insert(Notification)
        .from_select(["user_id", "actor_id", "kind", "parameters", "created_at"], rows)
        .returning(Notification.id, Notification.user_id)
        .cte()
    )
    batch = func.json_build_object(
        *("first_id", func.min(inserted.c.id)),
        *("last_id", func.max(inserted.c.id)),
        *("user_id", case((func.count() == 1, func.min(cast(inserted.c.user_id, Text))))),
    )
    await session.execute(
        select(func.pg_notify(NOTIFICATION_CHANNEL, cast(batch, Text))).having(func.count() > 0)
    )


async def notify_user(
    session: AsyncSession,
    user_id: UUID,
    kind: NotificationKind,
    parameters: Mapping[str, object],
    now: datetime,
    *,
    actor_id: UUID | None = None,
) -> None:
    """`actor_id` is the user who caused the notification. Nobody is notified of their own action."""
    check_parameter_names(kind, parameters)
    if actor_id == user_id:
        return
    values = NotificationParameters.model_validate(parameters).model_dump(mode="json", exclude_unset=True)
    await insert_notifications(session, kind, User.id == user_id, literal(values, JSONB), actor_id, now)


async def notify_users(
    session: AsyncSession, recipients: Select[*tuple[Any, ...]], kind: NotificationKind, now: datetime
) -> None:
    """Notify in one statement. `recipients` selects `user_id` and one labelled column per parameter."""
    source = recipients.subquery()
    names = [column.name for column in source.c if column.name != "user_id"]
    check_parameter_names(kind, names)
    parameters = func.jsonb_build_object(
        *(argument for name in names for argument in (literal(name, Text), source.c[name]))
    )
    await insert_notifications(session, kind, User.id == source.c.user_id, parameters, None, now)


async def delete_notifications_from(
    session: AsyncSession, user_id: UUID, actor_id: UUID, kind: NotificationKind | None = None
) -> None:
    """Delete what `actor_id` caused in the inbox of `user_id`: of `kind`, or of every kind."""
    statement = delete(Notification).where(Notification.user_id == user_id, Notification.actor_id == actor_id)
    await session.execute(statement.where(Notification.kind == kind) if kind else statement)


async def delete_user_notifications(session: AsyncSession, user_id: UUID) -> None:
    """For account deletion: delete the user's inbox and the notifications that they caused."""
    await session.execute(
        delete(Notification).where(or_(Notification.user_id == user_id, Notification.actor_id == user_id))
    )
