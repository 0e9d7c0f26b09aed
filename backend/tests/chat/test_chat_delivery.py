import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, update

from kasauti.accounts.models import User
from kasauti.chat.models import ChatMessage
from kasauti.chat.sending import MESSAGE_RATE_LIMIT
from kasauti.chat.service import set_message_hidden_at
from kasauti.connections.models import UserConnection
from tests.support.backend import read_error
from tests.support.chat import build_send_frame, list_messages, store_message
from tests.support.community import create_post
from tests.support.connections import insert_block


async def test_message_is_acknowledged_and_delivered(student, friend, chat_id, open_socket):
    sender, recipient = await open_socket(student), await open_socket(friend)

    ack = await sender.send_message(chat_id, "Option C", clientId="first")

    assert (ack["type"], ack["clientId"], ack["message"]["text"]) == ("message.ack", "first", "Option C")
    assert (await recipient.receive_event("message.new"))["message"] == ack["message"]
    assert await list_messages(friend, chat_id) == [ack["message"]]


async def test_message_reaches_the_senders_other_device(student, chat_id, open_socket):
    phone, tablet = await open_socket(student), await open_socket(student)

    ack = await phone.send_message(chat_id)

    assert (await tablet.receive_event("message.new"))["message"] == ack["message"]


async def test_acceptance_11_server_refuses_chat_without_an_accepted_connection(student, friend):
    body = {"userId": str(friend.id)}
    assert read_error(await student.post("/chats", json=body)) == (403, "not_connected")

    await student.post("/connections", json={"toId": str(friend.id)})
    assert read_error(await student.post("/chats", json=body)) == (403, "not_connected")


async def test_acceptance_11_server_refuses_message_after_the_connection_is_removed(
    backend, student, friend, chat_id, open_socket
):
    sender = await open_socket(student)
    async with backend.begin_transaction() as session:
        await session.execute(delete(UserConnection))

    reply = await sender.send_message(chat_id, clientId="refused")

    assert (reply["type"], reply["code"], reply["clientId"]) == ("error", "not_connected", "refused")
    assert await list_messages(friend, chat_id) == []


async def test_resend_after_lost_ack_and_offline_messages_appear_once_in_order(
    student, friend, chat_id, open_socket, list_delivered_types
):
    sender, recipient = await open_socket(student), await open_socket(friend)
    frame = build_send_frame(chat_id, "one")
    await sender.send_frame(frame)
    await recipient.receive_event("message.new")
    await sender.connection.close()
    for text in ("two", "three", "four"):
        await recipient.send_message(chat_id, text)

    sender = await open_socket(student)
    await sender.send_frame(frame)
    resent_message = (await sender.receive_event("message.ack"))["message"]

    missed = await list_messages(student, chat_id, after=resent_message["id"])
    assert [message["text"] for message in missed] == ["two", "three", "four"]
    assert await list_messages(student, chat_id, after=0) == [resent_message, *missed]
    assert (await list_delivered_types(friend, recipient)).count("message.new") == 3


async def test_users_on_different_processes_exchange_maximum_length_messages(
    student, friend, chat_id, open_socket, peer_socket_url
):
    local, remote = await open_socket(student), await open_socket(friend, peer_socket_url)
    await local.receive_event("presence", userId=str(friend.id), isOnline=True)

    for sender, recipient, text in [(local, remote, "कसौटी" * 400), (remote, local, "\U0001d465" * 2_000)]:
        ack = await sender.send_message(chat_id, text)
        event = await recipient.receive_event("message.new", message=ack["message"])
        assert event["message"]["text"] == text


async def test_concurrent_messages_form_one_chain_in_id_order(backend, student, friend, chat_id):
    await asyncio.gather(*(store_message(backend, sender, chat_id) for sender in [student, friend] * 10))

    messages = await list_messages(student, chat_id, after=0)
    ids = [message["id"] for message in messages]
    assert len(ids) == 20
    assert [message["previousId"] for message in messages] == [0, *ids[:-1]]


async def test_concurrent_resends_are_stored_once(backend, student, chat_id):
    await asyncio.gather(*(store_message(backend, student, chat_id, clientId="same") for _ in range(5)))

    assert len(await list_messages(student, chat_id)) == 1


async def test_block_takes_effect_on_open_sockets(
    student, friend, chat_id, open_socket, list_delivered_types
):
    blocker, blocked = await open_socket(student), await open_socket(friend)

    await student.post("/blocks", json={"userId": str(friend.id)})

    await blocked.receive_event("connection.changed")
    assert (await blocked.send_message(chat_id))["code"] == "not_connected"
    assert (await blocker.send_message(chat_id))["code"] == "not_connected"
    await blocked.send_frame({"type": "typing", "chatId": chat_id})
    await blocked.receive_event("error", code="not_connected")
    assert not {"message.new", "typing"} & set(await list_delivered_types(student, blocker))


async def test_suspension_takes_effect_on_an_open_socket(backend, student, chat_id, open_socket):
    sender = await open_socket(student)
    async with backend.begin_transaction() as session:
        await session.execute(update(User).filter_by(id=student.id).values(suspended_at=backend.clock.now()))

    assert (await sender.send_message(chat_id))["code"] == "account_suspended"
    assert (await student.get(f"/chats/{chat_id}/messages")).is_success


async def test_third_user_cannot_send_into_a_chat(backend, chat_id, open_socket):
    outsider = await open_socket(await backend.create_student())

    assert (await outsider.send_message(chat_id))["code"] == "not_found"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"text": "   "}, "invalid_request"),
        ({"text": "a" * 2_001}, "invalid_request"),
        ({"text": "a\x00b"}, "invalid_request"),
        ({"text": "a" * 40_000}, "request_too_large"),
        ({"type": "unknown"}, "invalid_request"),
        ({"imageUrl": "photo.png"}, "invalid_request"),
        ({"imageUrl": f"/uploads/{'0' * 32}"}, "not_found"),
        ({"postId": "not-a-uuid"}, "invalid_request"),
    ],
)
async def test_invalid_message_is_refused_and_the_socket_stays_open(
    student, chat_id, open_socket, fields, expected_code
):
    sender = await open_socket(student)

    reply = await sender.send_message(chat_id, clientId="invalid", **fields)

    assert (reply["code"], reply["clientId"]) == (expected_code, "invalid")
    assert (await sender.send_message(chat_id))["type"] == "message.ack"


async def test_message_rate_limit_resets_after_its_window(backend, student, chat_id, open_socket):
    sender = await open_socket(student)
    for _ in range(MESSAGE_RATE_LIMIT.max_count):
        await sender.send_message(chat_id)

    reply = await sender.send_message(chat_id)
    assert (reply["code"], reply["details"]) == ("rate_limit_exceeded", {"retryAfterSec": 60})

    backend.clock.time += timedelta(minutes=1)
    assert (await sender.send_message(chat_id))["type"] == "message.ack"


async def test_typing_and_read_events_reach_the_other_user(student, friend, chat_id, open_socket):
    sender, recipient = await open_socket(student), await open_socket(friend)

    await sender.send_frame({"type": "typing", "chatId": chat_id})
    await recipient.receive_event("typing", chatId=chat_id)
    message_id = (await sender.send_message(chat_id))["message"]["id"]
    await friend.post(f"/chats/{chat_id}/read", json={"messageId": message_id})

    event = await sender.receive_event("message.read")
    assert (event["userId"], event["messageId"]) == (str(friend.id), message_id)


async def test_hidden_message_loses_its_content_on_open_sockets(
    backend, student, friend, chat_id, open_socket
):
    message = await store_message(backend, student, chat_id)
    recipient = await open_socket(friend)

    async with backend.begin_transaction() as session:
        await set_message_hidden_at(session, await session.get(ChatMessage, message.id), backend.clock.now())

    updated_message = (await recipient.receive_event("message.updated"))["message"]
    assert (updated_message["isHidden"], updated_message["text"]) == (True, None)
    assert await list_messages(friend, chat_id) == [updated_message]


async def test_post_that_the_sender_cannot_see_is_not_shared(backend, student, chat_id, open_socket):
    author = await backend.create_student()
    post = await create_post(author)
    await insert_block(backend, author, student)
    sender = await open_socket(student)

    replies = [await sender.send_message(chat_id, postId=post_id) for post_id in (post["id"], str(uuid4()))]

    assert [reply.get("code") for reply in replies] == ["not_found", "not_found"]
    assert await list_messages(student, chat_id) == []


async def test_resend_is_acknowledged_after_the_shared_post_is_deleted(student, friend, chat_id, open_socket):
    post = await create_post(friend)
    sender = await open_socket(student)
    ack = await sender.send_message(chat_id, clientId="share", postId=post["id"])
    await friend.delete(f"/posts/{post['id']}")

    assert await sender.send_message(chat_id, clientId="share", postId=post["id"]) == ack
    assert ack["message"]["postId"] == post["id"]
