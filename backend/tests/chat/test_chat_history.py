import asyncio
import io

from PIL import ExifTags, Image

from kasauti.chat.service import erase_user_messages
from tests.support.backend import read_error, read_json
from tests.support.chat import create_chat, list_messages, store_message
from tests.support.connections import connect_users
from tests.support.uploads import build_image, upload_image


async def list_chats(user):
    return read_json(await user.get("/chats"))["items"]


async def count_unread(user):
    return read_json(await user.get("/chats/unread-count"))["unreadCount"]


async def store_image(backend, sender, chat_id, content=None):
    upload = await upload_image(sender, content)
    return upload, await store_message(backend, sender, chat_id, None, imageUrl=upload["url"])


async def test_concurrent_opening_creates_one_chat(backend, student, friend):
    await connect_users(backend, student, friend)
    pairs = [(student, friend), (friend, student)] * 2

    responses = await asyncio.gather(
        *(user.post("/chats", json={"userId": str(other.id)}) for user, other in pairs)
    )

    assert len({read_json(response)["id"] for response in responses}) == 1


async def test_chats_are_listed_by_last_message_with_unread_counts(backend, student, friend, chat_id):
    other = await backend.create_student()
    other_chat_id = await create_chat(backend, student, other)
    await create_chat(backend, student, await backend.create_student())
    await store_message(backend, friend, chat_id)
    await store_message(backend, other, other_chat_id, "earlier")
    await store_message(backend, friend, chat_id)
    await store_message(backend, student, chat_id, "latest")

    rows = [
        (chat["id"], chat["lastMessage"]["text"], chat["unreadCount"]) for chat in await list_chats(student)
    ]

    assert rows == [(chat_id, "latest", 2), (other_chat_id, "earlier", 1)]
    assert await count_unread(student) == 3


async def test_read_position_never_decreases_or_passes_the_last_message(backend, student, friend, chat_id):
    message = await store_message(backend, friend, chat_id)

    for message_id in (2**40, 0):
        await student.post(f"/chats/{chat_id}/read", json={"messageId": message_id})
    await store_message(backend, friend, chat_id)

    assert (await list_chats(friend))[0]["otherLastReadMessageId"] == message.id
    assert await count_unread(student) == 1


async def test_history_pages_backwards_and_catch_up_pages_forwards(backend, student, chat_id):
    ids = [(await store_message(backend, student, chat_id)).id for _ in range(5)]

    async def list_ids(**parameters):
        return [message["id"] for message in await list_messages(student, chat_id, limit=2, **parameters)]

    assert await list_ids() == [ids[4], ids[3]]
    assert await list_ids(before=ids[3]) == [ids[2], ids[1]]
    assert await list_ids(after=ids[0]) == [ids[1], ids[2]]


async def test_third_user_cannot_read_a_chat_or_its_images(backend, student, chat_id):
    upload, message = await store_image(backend, student, chat_id)
    outsider = await backend.create_student()
    outsider_chat_id = await create_chat(backend, outsider, student)
    paths = [
        f"/chats/{chat_id}",
        f"/chats/{chat_id}/messages",
        message.image_url,
        message.image_url.replace(chat_id, outsider_chat_id),
        upload["url"],
    ]

    for path in paths:
        assert read_error(await outsider.get(path)) == (404, "not_found")
    assert read_error(await outsider.post(f"/chats/{chat_id}/read", json={"messageId": 1}))[0] == 404
    assert read_error(await backend.client.get(message.image_url))[0] == 401


async def test_recipient_reads_an_image_without_its_location(backend, student, friend, chat_id):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {1: "N", 2: (28.0, 36.0, 0.0)}
    _, message = await store_image(backend, student, chat_id, build_image(image_format="JPEG", exif=exif))

    image = Image.open(io.BytesIO((await friend.get(message.image_url)).content))

    assert (image.size, dict(image.getexif())) == ((40, 30), {})


async def test_another_users_upload_cannot_be_attached(student, friend, chat_id, open_socket):
    upload = await upload_image(friend)

    reply = await (await open_socket(student)).send_message(chat_id, imageUrl=upload["url"])

    assert reply["code"] == "not_found"


async def test_block_hides_the_chat_from_both_users(backend, student, friend, chat_id):
    _, message = await store_image(backend, student, chat_id)
    await store_message(backend, friend, chat_id)

    await student.post("/blocks", json={"userId": str(friend.id)})

    for user in (student, friend):
        assert (await list_chats(user), await count_unread(user)) == ([], 0)
        for path in (f"/chats/{chat_id}", f"/chats/{chat_id}/messages", message.image_url):
            assert read_error(await user.get(path)) == (404, "not_found")


async def test_history_stays_readable_after_the_connection_is_removed(backend, student, friend, chat_id):
    await store_message(backend, friend, chat_id)
    [connection] = read_json(await student.get("/connections"))["items"]

    await student.delete(f"/connections/{connection['id']}")

    [chat] = await list_chats(student)
    assert (chat["isConnected"], chat["lastMessage"]["text"]) == (False, "Hello")


async def test_account_deletion_erases_only_that_users_messages(backend, student, friend, chat_id):
    _, image_message = await store_image(backend, student, chat_id)
    await store_message(backend, student, chat_id, "erased")
    await store_message(backend, friend, chat_id, "kept")

    async with backend.begin_transaction() as session:
        await erase_user_messages(session, student.id, backend.clock.now())

    assert [message["text"] for message in await list_messages(friend, chat_id)] == ["kept", None, None]
    assert read_error(await friend.get(image_message.image_url))[0] == 404
