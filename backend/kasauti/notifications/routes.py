from fastapi import APIRouter
from sqlalchemy import func, select, update
from sqlalchemy.orm import joinedload

from kasauti.accounts.dependencies import CurrentUser
from kasauti.core.dependencies import DatabaseSession, Now
from kasauti.core.pagination import Page, Pagination, fetch_page
from kasauti.notifications.models import Notification
from kasauti.notifications.schemas import NotificationReadRequest, NotificationResponse, UnreadCountResponse

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    user: CurrentUser, session: DatabaseSession, page: Pagination
) -> Page[NotificationResponse]:
    statement = (
        select(Notification).where(Notification.user_id == user.id).options(joinedload(Notification.actor))
    )
    notifications, next_cursor = await fetch_page(
        session, statement, page, [Notification.created_at, Notification.id]
    )
    return Page(items=list(map(NotificationResponse.model_validate, notifications)), next_cursor=next_cursor)


@router.get("/unread-count")
async def count_unread_notifications(user: CurrentUser, session: DatabaseSession) -> UnreadCountResponse:
    statement = select(func.count()).where(Notification.user_id == user.id, Notification.read_at.is_(None))
    return UnreadCountResponse(unread_count=(await session.scalars(statement)).one())


@router.post("/read", status_code=204)
async def mark_notifications_read(
    body: NotificationReadRequest, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    await session.execute(
        update(Notification)
        .where(
            Notification.user_id == user.id,
            Notification.id.between(body.first_id, body.last_id),
            Notification.read_at.is_(None),
        )
        .values(read_at=now)
    )
