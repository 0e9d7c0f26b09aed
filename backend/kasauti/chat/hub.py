"""Connects one process's sockets to the database: events in through LISTEN, and presence out."""

import asyncio
import contextlib
from collections.abc import AsyncIterator, Awaitable, Callable
from uuid import UUID, uuid4

import psycopg
import structlog
from fastapi import FastAPI
from psycopg import sql
from sqlalchemy import any_, select
from sqlalchemy.orm import joinedload

from kasauti.accounts.auth_sessions import REVOCATION_CHANNEL
from kasauti.accounts.models import AuthSession
from kasauti.chat import presence
from kasauti.chat.frames import NotificationNewEvent, PresenceEvent, SyncEvent
from kasauti.chat.sending import MessageBatcher
from kasauti.chat.sockets import SocketRegistry, UserSocket
from kasauti.core.database import CONNECTION_OPTIONS
from kasauti.core.runtime import Runtime
from kasauti.notifications.events import EVENT_CHANNEL, PayloadDecoder
from kasauti.notifications.models import Notification
from kasauti.notifications.schemas import NotificationResponse
from kasauti.notifications.service import NOTIFICATION_CHANNEL, NotificationBatch

RETRY_DELAY_SEC = 0.5

logger = structlog.get_logger()


async def repeat_forever(step: Callable[[], Awaitable[None]]) -> None:
    """Keep a background task alive through any failure of `step`, such as a database restart."""
    while True:
        try:
            await step()
        except Exception as error:
            logger.warning("chat_task_failed", task=step.__name__, error=repr(error))
            await asyncio.sleep(RETRY_DELAY_SEC)


class ChatHub:
    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.process_id = uuid4()
        self.sockets = SocketRegistry()
        self.message_batcher = MessageBatcher(runtime)
        self.is_listening = asyncio.Event()
        self.changed_user_ids: set[UUID] = set()
        self.has_presence_changes = asyncio.Event()
        self.presence_lock = asyncio.Lock()
        self.notification_batches: asyncio.Queue[NotificationBatch] = asyncio.Queue()

    def add_socket(self, socket: UserSocket) -> None:
        self.sockets.add(socket)
        self.queue_presence_change(socket.user_id)

    def remove_socket(self, socket: UserSocket) -> None:
        self.sockets.remove(socket)
        if socket.user_id not in self.sockets.sockets_by_user_id:
            self.queue_presence_change(socket.user_id)

    def queue_presence_change(self, *user_ids: UUID) -> None:
        if user_ids:
            self.changed_user_ids.update(user_ids)
            self.has_presence_changes.set()

    async def listen_for_events(self) -> None:
        url = psycopg.conninfo.make_conninfo(
            self.runtime.settings.database_url,
            application_name=f"chat-listener-{self.process_id}",
            **CONNECTION_OPTIONS,
        )
        async with await psycopg.AsyncConnection.connect(url, autocommit=True) as connection:
            for channel in (EVENT_CHANNEL, NOTIFICATION_CHANNEL, REVOCATION_CHANNEL):
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
            # NOTIFY has no replay: clients and this process must fetch what happened while nobody listened.
            await self.renew_sockets()
            self.sockets.send_to_users(self.sockets.sockets_by_user_id, SyncEvent().encode())
            self.is_listening.set()
            try:
                decoder = PayloadDecoder()
                async for notify in connection.notifies():
                    self.dispatch_notify(notify, decoder)
            finally:
                self.is_listening.clear()

    def dispatch_notify(self, notify: psycopg.Notify, decoder: PayloadDecoder) -> None:
        if notify.channel == REVOCATION_CHANNEL:
            self.sockets.close_auth_sessions({UUID(notify.payload)})
        elif notify.channel == NOTIFICATION_CHANNEL:
            self.notification_batches.put_nowait(NotificationBatch.model_validate_json(notify.payload))
        elif event := decoder.decode_payload(notify.payload):
            self.sockets.send_to_users(*event)

    async def push_notification_batch(self) -> None:
        batch = await self.notification_batches.get()
        local_user_ids = self.sockets.sockets_by_user_id.keys()
        user_ids = local_user_ids & {batch.user_id} if batch.user_id else local_user_ids
        if not user_ids:
            return
        statement = (
            select(Notification)
            .where(
                Notification.user_id == any_(presence.build_id_array(user_ids)),
                Notification.id.between(batch.first_id, batch.last_id),
            )
            .options(joinedload(Notification.actor))
        )
        async with self.runtime.session_factory() as session:
            notifications = (await session.scalars(statement)).all()
        for notification in notifications:
            event = NotificationNewEvent(notification=NotificationResponse.model_validate(notification))
            self.sockets.send_to_users([notification.user_id], event.encode())

    async def write_presence_changes(self) -> None:
        """Write every queued change at once, so that a burst of reconnections costs few transactions."""
        await self.has_presence_changes.wait()
        self.has_presence_changes.clear()
        user_ids, self.changed_user_ids = self.changed_user_ids, set()
        try:
            await self.write_presences(user_ids)
        except BaseException:
            self.queue_presence_change(*user_ids)
            raise

    async def write_presences(self, user_ids: set[UUID]) -> None:
        now = self.runtime.clock.now()
        async with self.presence_lock, self.runtime.session_factory() as session:
            online_ids = user_ids & self.sockets.sockets_by_user_id.keys()
            await presence.renew_presences(session, self.process_id, online_ids, now)
            await presence.delete_presences(session, self.process_id, user_ids - online_ids)
            # Committing first lets two users who connect to different processes at once see each other.
            await session.commit()
            online_connection_ids = await presence.publish_presences(session, user_ids, now)
            await session.commit()
        for user_id in online_ids:
            for other_id in online_connection_ids.get(user_id, ()):
                self.sockets.send_to_users(
                    [user_id], PresenceEvent(user_id=other_id, is_online=True).encode()
                )

    async def renew_sockets(self) -> None:
        """Renew presence, expire that of dead processes, and close sockets whose auth session ended."""
        auth_session_ids = {socket.auth_session_id for socket in self.sockets}
        if not auth_session_ids:
            return
        now = self.runtime.clock.now()
        select_valid_ids = select(AuthSession.id).where(
            AuthSession.id == any_(presence.build_id_array(auth_session_ids)), AuthSession.expires_at > now
        )
        async with self.presence_lock, self.runtime.session_factory.begin() as session:
            valid_ids = set(await session.scalars(select_valid_ids))
            await presence.renew_presences(session, self.process_id, self.sockets.sockets_by_user_id, now)
            expired_user_ids = await presence.delete_expired_presences(session, now)
        self.sockets.close_auth_sessions(auth_session_ids - valid_ids)
        self.queue_presence_change(*expired_user_ids)

    async def run_heartbeat(self) -> None:
        await asyncio.sleep(presence.HEARTBEAT_INTERVAL_SEC)
        await self.renew_sockets()


@contextlib.asynccontextmanager
async def run_chat_hub(app: FastAPI) -> AsyncIterator[None]:
    """The lifespan of the chat router."""
    hub = app.state.chat_hub = ChatHub(app.state.runtime)
    steps = (
        hub.listen_for_events,
        hub.push_notification_batch,
        hub.write_presence_changes,
        hub.run_heartbeat,
    )
    tasks = [asyncio.create_task(repeat_forever(step)) for step in steps]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
        await hub.message_batcher.close()
