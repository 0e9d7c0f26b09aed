"""Deletes the notifications of content that was deleted or hidden."""

from collections.abc import Mapping

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.notifications.kinds import NotificationKind, NotificationParameters
from kasauti.notifications.models import Notification


async def retract_notifications(
    session: AsyncSession, kind: NotificationKind, parameters: Mapping[str, object], **columns: object
) -> None:
    """Delete the notifications of `kind` whose parameters include `parameters`.

    `columns` are values of `Notification`, and must include the indexed `user_id` or `actor_id`.
    """
    values = NotificationParameters.model_validate(parameters).model_dump(mode="json", exclude_unset=True)
    statement = delete(Notification).filter_by(kind=kind, **columns)
    await session.execute(statement.where(Notification.parameters.contains(values)))
