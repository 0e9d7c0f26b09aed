import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from kasauti.connections.service import (
    REPEATED_REQUEST_RATE_LIMIT,
    REQUEST_RATE_LIMIT,
    delete_user_connections,
)
from tests.support.backend import read_error, read_json
from tests.support.community import list_items, list_paged_ids
from tests.support.connections import connect_users, insert_block
from tests.support.notifications import list_notification_kinds

NO_CONNECTIONS = {"accepted": 0, "incoming": 0, "outgoing": 0}


@pytest.fixture
async def other(backend):
    return await backend.create_student(display_name="Meera S.")


async def send_request(user, other):
    return await user.post("/connections", json={"toId": str(other.id)})


async def block_user(user, other):
    return await user.post("/blocks", json={"userId": str(other.id)})


async def count_connections(user):
    return read_json(await user.get("/connections/counts"))


async def list_user_ids(user, path):
    return [item["user"]["id"] for item in read_json(await user.get(path))["items"]]


async def test_request_is_listed_for_both_users_and_notifies_once(student, other):
    first, repeated = [read_json(await send_request(student, other)) for _ in range(2)]

    assert (first["status"], repeated["id"]) == ("requested", first["id"])
    assert await list_user_ids(student, "/connections?filter=outgoing") == [str(other.id)]
    assert await list_user_ids(other, "/connections?filter=incoming") == [str(student.id)]
    assert await list_notification_kinds(other) == ["connection_requested"]


async def test_accepting_connects_both_users_and_notifies_the_requester(student, other):
    request = read_json(await send_request(student, other))

    for _ in range(2):
        assert read_json(await other.post(f"/connections/{request['id']}/accept"))["status"] == "accepted"

    assert await list_user_ids(student, "/connections") == [str(other.id)]
    assert await list_user_ids(other, "/connections") == [str(student.id)]
    assert await list_notification_kinds(student) == ["connection_accepted"]


async def test_only_the_recipient_accepts_and_only_a_party_deletes(backend, student, other):
    path = f"/connections/{read_json(await send_request(student, other))['id']}"
    outsider = await backend.create_student()

    assert read_error(await student.post(f"{path}/accept")) == (404, "not_found")
    assert read_error(await outsider.post(f"{path}/accept")) == (404, "not_found")
    assert read_error(await outsider.delete(path)) == (404, "not_found")


async def test_concurrent_crossing_requests_make_one_connection(student, other):
    responses = await asyncio.gather(send_request(student, other), send_request(other, student))

    assert len({read_json(response)["id"] for response in responses}) == 1
    assert await count_connections(student) == NO_CONNECTIONS | {"accepted": 1}


@pytest.mark.parametrize("is_withdrawn", [True, False])
async def test_withdrawn_or_declined_request_leaves_nothing(student, other, is_withdrawn):
    request = read_json(await send_request(student, other))

    await (student if is_withdrawn else other).delete(f"/connections/{request['id']}")

    assert await count_connections(other) == NO_CONNECTIONS
    assert await list_notification_kinds(other) == await list_notification_kinds(student) == []


async def test_request_to_self_staff_or_a_missing_user_is_refused(backend, student):
    deleted = await backend.create_student(deleted_at=backend.clock.now())
    staff_member = await backend.create_staff("finance")

    assert read_error(await send_request(student, student)) == (422, "self_connection")
    assert read_error(await send_request(student, staff_member)) == (403, "staff_connection")
    assert read_error(await send_request(student, deleted)) == (404, "not_found")
    assert read_error(await student.post("/blocks", json={"userId": str(uuid4())})) == (404, "not_found")


async def test_suspended_user_cannot_connect_but_can_block(backend, other):
    suspended = await backend.create_student(suspended_at=backend.clock.now())

    assert read_error(await send_request(suspended, other)) == (403, "account_suspended")
    assert (await block_user(suspended, other)).is_success


async def test_requests_are_limited_per_day(backend, student, other):
    for _ in range(REQUEST_RATE_LIMIT.max_count):
        read_json(await send_request(student, await backend.create_student()))

    assert read_error(await send_request(student, other)) == (429, "rate_limit_exceeded")
    backend.clock.time += timedelta(days=1)
    assert (await send_request(student, other)).is_success


async def test_declined_request_cannot_be_repeated_indefinitely(student, other):
    for _ in range(REPEATED_REQUEST_RATE_LIMIT.max_count):
        await other.delete(f"/connections/{read_json(await send_request(student, other))['id']}")

    assert read_error(await send_request(student, other)) == (429, "rate_limit_exceeded")


async def test_block_deletes_the_connection_and_notifications_and_refuses_requests(student, other):
    await send_request(student, other)
    await send_request(other, student)

    await block_user(other, student)

    for user, target in ((student, other), (other, student)):
        assert await count_connections(user) == NO_CONNECTIONS
        assert await list_notification_kinds(user) == []
        assert read_error(await send_request(user, target)) == (404, "not_found")


async def test_block_concurrent_with_acceptance_leaves_no_connection(student, other):
    request = read_json(await send_request(student, other))

    await asyncio.gather(other.post(f"/connections/{request['id']}/accept"), block_user(student, other))

    assert await count_connections(student) == NO_CONNECTIONS


async def test_only_the_blocker_lists_and_lifts_a_block(student, other):
    await block_user(student, other)
    await other.delete(f"/blocks/{student.id}")
    assert await list_user_ids(student, "/blocks") == [str(other.id)]
    assert await list_user_ids(other, "/blocks") == []

    await student.delete(f"/blocks/{other.id}")

    assert (await send_request(other, student)).is_success


async def test_account_deletion_removes_connections_and_own_blocks(backend, student, other):
    blocked = await backend.create_student()
    await connect_users(backend, student, other)
    await insert_block(backend, student, blocked)

    async with backend.begin_transaction() as session:
        await delete_user_connections(session, student.id)

    assert await count_connections(other) == NO_CONNECTIONS
    assert await list_user_ids(student, "/blocks") == []


async def test_connections_are_paged_by_name(backend, student):
    connection_ids = {}
    for name in ("Meera", "arjun", None, "Zoya"):
        connection = await connect_users(backend, student, await backend.create_student(display_name=name))
        connection_ids[name] = str(connection.id)

    listed_ids = await list_paged_ids(student, "/connections", limit=1)

    assert listed_ids == [connection_ids[name] for name in (None, "arjun", "Meera", "Zoya")]


@pytest.mark.parametrize(("name", "expected_names"), [("EER", ["Meera S."]), ("%", [])])
async def test_connections_are_filtered_by_part_of_a_name(backend, student, other, name, expected_names):
    await connect_users(backend, student, other)
    await connect_users(backend, student, await backend.create_student(display_name="Arjun K."))

    items = await list_items(student, "/connections", name=name)

    assert [item["user"]["displayName"] for item in items] == expected_names
