from uuid import uuid4

from kasauti.chat.frames import MAX_MESSAGE_LENGTH, SendFrame
from kasauti.chat.sending import MESSAGE_RATE_LIMIT, SendRequest, send_messages
from tests.support.chat import build_send_frame, list_messages


def build_request(sender, chat_id, text="Hello", **fields):
    return SendRequest(sender.id, SendFrame.model_validate(build_send_frame(chat_id, text, **fields)))


async def send_batch(backend, requests):
    async with backend.begin_transaction() as session:
        return await send_messages(session, requests, backend.clock.now())


async def test_messages_of_one_chat_are_linked_in_request_order(backend, student, friend, chat_id):
    requests = [build_request(sender, chat_id) for sender in (student, friend, student)]

    first, second, third = await send_batch(backend, requests)

    assert [first.previous_id, second.previous_id, third.previous_id] == [0, first.id, second.id]
    assert [first.sender_id, second.sender_id] == [student.id, friend.id]


async def test_client_id_repeated_within_a_batch_is_stored_once(backend, student, chat_id):
    first, second = await send_batch(backend, [build_request(student, chat_id, clientId="same")] * 2)

    assert first == second
    assert len(await list_messages(student, chat_id)) == 1


async def test_refused_messages_do_not_affect_the_batch(backend, student, chat_id):
    requests = [
        build_request(student, str(uuid4())),
        build_request(student, chat_id, imageUrl="https://example.com/image.png"),
        build_request(student, chat_id, "Stored"),
    ]

    unknown_chat, foreign_image, _ = await send_batch(backend, requests)

    assert (unknown_chat.code, foreign_image.code) == ("not_found", "invalid_request")
    assert [message["text"] for message in await list_messages(student, chat_id)] == ["Stored"]


async def test_rate_limit_counts_each_message_of_a_batch_per_sender(backend, student, friend, chat_id):
    requests = [build_request(student, chat_id) for _ in range(MESSAGE_RATE_LIMIT.max_count + 1)]

    *_, refused, stored = await send_batch(backend, [*requests, build_request(friend, chat_id)])

    assert refused.code == "rate_limit_exceeded"
    assert stored.sender_id == friend.id


async def test_long_messages_with_equal_chunks_are_all_delivered(
    backend, student, friend, chat_id, open_socket
):
    recipient = await open_socket(friend)
    requests = [build_request(student, chat_id, "a" * MAX_MESSAGE_LENGTH) for _ in range(2)]

    messages = await send_batch(backend, requests)

    for message in messages:
        delivered = (await recipient.receive_event("message.new"))["message"]
        assert (delivered["id"], delivered["text"]) == (message.id, message.text)
