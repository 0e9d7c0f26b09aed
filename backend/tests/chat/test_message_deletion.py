import pytest
from sqlalchemy import select

from kasauti.chat.models import ChatMessage
from kasauti.uploads.jobs import UNREFERENCED_RETENTION
from kasauti.uploads.models import Upload
from tests.support.backend import read_error, read_json
from tests.support.chat import create_chat, list_messages, store_message
from tests.support.community import open_case
from tests.support.uploads import upload_image


@pytest.fixture
async def message(backend, student, chat_id):
    upload = await upload_image(student)
    return await store_message(backend, student, chat_id, "Wrong chat", imageUrl=upload["url"])


async def delete_message(user, message, chat_id=None):
    return await user.delete(f"/chats/{chat_id or message.chat_id}/messages/{message.id}")


async def test_deletion_reaches_the_sockets_of_both_users(student, friend, message, open_socket):
    sockets = [await open_socket(student), await open_socket(friend)]

    assert (await delete_message(student, message)).status_code == 204

    for socket in sockets:
        updated = (await socket.receive_event("message.updated"))["message"]
        assert (updated["isHidden"], updated["text"], updated["imageUrl"]) == (True, None, None)


async def test_catch_up_lists_a_deleted_message_without_content(student, friend, chat_id, message):
    await delete_message(student, message)

    [listed] = await list_messages(friend, chat_id, after=0)

    assert (listed["id"], listed["isHidden"], listed["text"]) == (message.id, True, None)


async def test_deletion_erases_the_text_and_the_image(backend, student, friend, message):
    await delete_message(student, message)
    assert read_error(await friend.get(message.image_url)) == (404, "not_found")

    await backend.advance_to(backend.clock.now() + UNREFERENCED_RETENTION)

    assert await backend.fetch_all(select(ChatMessage.text)) == [None]
    assert await backend.fetch_all(select(Upload)) == []


async def test_repeated_deletion_succeeds(student, message):
    assert [(await delete_message(student, message)).status_code for _ in range(2)] == [204, 204]


async def test_resend_does_not_restore_a_deleted_message(student, chat_id, message, open_socket):
    await delete_message(student, message)

    reply = await (await open_socket(student)).send_message(chat_id, "Wrong chat", clientId=message.client_id)

    assert (reply["message"]["id"], reply["message"]["text"]) == (message.id, None)


async def test_only_the_sender_deletes_a_message(backend, student, friend, message):
    outsider = await backend.create_student()
    outsider_chat_id = await create_chat(backend, outsider, student)

    for user, chat_id in ((friend, None), (outsider, None), (outsider, outsider_chat_id)):
        assert read_error(await delete_message(user, message, chat_id)) == (404, "not_found")


async def test_earlier_report_keeps_the_text_and_the_image(backend, student, friend, message):
    editor = await backend.create_staff("editor")
    case_path = await open_case(friend, editor, "message", message.id)

    await delete_message(student, message)
    await backend.advance_to(backend.clock.now() + UNREFERENCED_RETENTION)

    editor = await backend.create_staff("editor")
    case = read_json(await editor.get(case_path))
    assert case["snapshot"]["excerpt"] == "Wrong chat"
    assert (await editor.get(case["imageUrl"])).status_code == 200


async def test_editor_cannot_restore_a_deleted_message(backend, student, friend, chat_id, message):
    editor = await backend.create_staff("editor")
    case_path = await open_case(friend, editor, "message", message.id)
    await delete_message(student, message)

    for action in ("hide", "restore"):
        assert (await editor.post(f"{case_path}/{action}")).is_success

    assert [item["isHidden"] for item in await list_messages(friend, chat_id)] == [True]
