import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import literal, select, text

from kasauti.accounts.models import User
from kasauti.chat import sockets
from kasauti.chat.models import UserPresence
from kasauti.chat.sockets import CloseCode, SocketClosedError, UserSocket
from kasauti.notifications.kinds import NotificationKind
from kasauti.notifications.service import notify_users
from tests.support.backend import read_json
from tests.support.chat import create_chat

TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = :name"
)


class StalledWebSocket:
    """A client that does not read."""

    async def send_text(self, _frame):
        await asyncio.Event().wait()


async def get_is_online(user, chat_id):
    return read_json(await user.get(f"/chats/{chat_id}"))["isOnline"]


@pytest.mark.parametrize("frame", [{"type": "connect", "token": "invalid"}, {"type": "ping"}, []])
async def test_socket_without_a_valid_token_is_closed(open_socket, frame):
    client = await open_socket()

    await client.send_frame(frame)

    assert await client.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_sign_out_closes_only_that_auth_sessions_socket(backend, student, open_socket):
    signed_out = await open_socket(student)
    other_device = await open_socket(await backend.sign_in(student.user))

    await student.post("/auth/sign-out")

    assert await signed_out.wait_for_close_code() == CloseCode.UNAUTHENTICATED
    await other_device.send_frame({"type": "ping"})
    await other_device.receive_event("pong")


async def test_heartbeat_closes_the_socket_of_an_expired_auth_session(backend, student, open_socket):
    client = await open_socket(student)
    backend.clock.time += timedelta(days=90)

    await backend.app.state.chat_hub.renew_sockets()

    assert await client.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_listener_reconnects_and_sends_clients_a_sync_event(
    backend, student, friend, chat_id, open_socket
):
    sender, recipient = await open_socket(student), await open_socket(friend)

    async with backend.begin_transaction() as session:
        name = f"chat-listener-{backend.app.state.chat_hub.process_id}"
        await session.execute(TERMINATE_LISTENER, {"name": name})

    await recipient.receive_event("sync")
    ack = await sender.send_message(chat_id)
    assert (await recipient.receive_event("message.new"))["message"] == ack["message"]


async def test_more_sockets_than_database_connections_can_chat(backend, student, chat_id, open_socket):
    for _ in range(backend.runtime.settings.database_pool_size * 2):
        await open_socket(await backend.create_student())

    assert (await (await open_socket(student)).send_message(chat_id))["type"] == "message.ack"


async def test_presence_follows_the_users_last_socket(student, friend, chat_id, open_socket):
    observer = await open_socket(student)
    assert not await get_is_online(student, chat_id)

    phone, tablet = await open_socket(friend), await open_socket(friend)
    await observer.receive_event("presence", userId=str(friend.id), isOnline=True)
    await phone.connection.close()
    assert await get_is_online(student, chat_id)

    await tablet.connection.close()
    await observer.receive_event("presence", userId=str(friend.id), isOnline=False)
    assert not await get_is_online(student, chat_id)


async def test_presence_of_a_dead_process_expires(backend, student, friend, chat_id, open_socket):
    expires_at = backend.clock.now() + timedelta(seconds=10)
    await backend.insert_rows(UserPresence(user_id=friend.id, process_id=uuid4(), expires_at=expires_at))
    observer = await open_socket(student)
    await observer.receive_event("presence", userId=str(friend.id), isOnline=True)

    backend.clock.time = expires_at
    await backend.app.state.chat_hub.renew_sockets()

    await observer.receive_event("presence", userId=str(friend.id), isOnline=False)


async def test_block_hides_presence(backend, student, friend, chat_id, open_socket, list_delivered_types):
    observer = await backend.create_student()
    await create_chat(backend, student, observer)
    await student.post("/blocks", json={"userId": str(friend.id)})
    blocked_client, observer_client = await open_socket(friend), await open_socket(observer)

    await open_socket(student)

    await observer_client.receive_event("presence", userId=str(student.id))
    assert "presence" not in await list_delivered_types(friend, blocked_client)


async def test_notification_is_pushed_to_its_recipient(student, friend, open_socket):
    recipient = await open_socket(student)

    await friend.post("/connections", json={"toId": str(student.id)})

    notification = (await recipient.receive_event("notification.new"))["notification"]
    assert (notification["kind"], notification["actor"]["displayName"]) == (
        "connection_requested",
        "Arjun K.",
    )


async def test_set_based_notifications_are_pushed_to_each_recipient(backend, student, friend, open_socket):
    clients = {user: await open_socket(user) for user in (student, friend)}
    recipients = select(
        User.id.label("user_id"), User.display_name.label("test_title"), literal(500).label("amount_inr")
    )

    async with backend.begin_transaction() as session:
        await notify_users(session, recipients, NotificationKind.PRIZE_CREDITED, backend.clock.now())

    for user, client in clients.items():
        event = await client.receive_event("notification.new")
        assert event["notification"]["parameters"]["testTitle"] == user.user.display_name


async def test_socket_past_the_frame_limit_is_closed(student, open_socket, monkeypatch):
    monkeypatch.setattr(sockets, "MAX_FRAME_COUNT_PER_WINDOW", 3)
    client = await open_socket(student)

    for _ in range(4):
        await client.send_frame({"type": "ping"})

    assert await client.wait_for_close_code() == CloseCode.LIMIT_EXCEEDED


async def test_oldest_socket_is_closed_past_the_limit_per_user(student, open_socket):
    clients = [await open_socket(student) for _ in range(sockets.MAX_SOCKET_COUNT_PER_USER + 1)]

    assert await clients[0].wait_for_close_code() == CloseCode.LIMIT_EXCEEDED


async def test_client_that_stops_reading_is_closed():
    socket = UserSocket(StalledWebSocket(), uuid4(), uuid4())

    for _ in range(sockets.MAX_PENDING_FRAME_COUNT + 1):
        socket.send("{}")

    with pytest.raises(SocketClosedError, match="TRY_AGAIN_LATER"):
        await socket.receive()
    socket.writer_task.cancel()


async def test_suspension_and_its_end_are_pushed_to_the_student(
    backend, student, open_socket, list_delivered_types
):
    editor = await backend.create_staff("editor")
    client = await open_socket(student)

    await editor.put(f"/staff/suspensions/{student.id}", json={"reason": "Spam"})
    await editor.delete(f"/staff/suspensions/{student.id}")

    assert (await list_delivered_types(student, client)).count("profile.changed") == 2
