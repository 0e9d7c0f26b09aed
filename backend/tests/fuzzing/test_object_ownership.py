"""Walks the OpenAPI document, so a new route that takes an id is covered without a new test."""

import re

import pytest

from tests.fuzzing.operations import find_accepted_request, send_request
from tests.support.backend import read_error
from tests.support.community import post_report
from tests.support.wallet import fund_wallet

# Every student may read, answer and react to community content, and use the catalogue.
SHARED_OPERATION = re.compile(
    r"GET /(posts|comments|forum|users|experts)/.*"
    r"|(PUT|DELETE) .*/(like|save|upvote)"
    r"|POST .*/(comments|answers|discussions|applications)"
    r"|GET /tests/{test_id}(/questions/.*)?"
    r"|DELETE /blocks/{user_id}"
)
PRIVATE_ID_NAMES = [
    "attempt_id",
    "chat_id",
    "connection_id",
    "destination_id",
    "payment_id",
    "registration_id",
    "withdrawal_id",
    "application_id",
]


@pytest.fixture
def student_operations(operations):
    return [operation for operation in operations if not operation.path.startswith("/staff/")]


async def test_every_route_refuses_another_users_object_in_its_path(
    backend, objects, student, student_operations
):
    unexpected_statuses = {}
    for operation in student_operations:
        if "{" in operation.path and not SHARED_OPERATION.fullmatch(str(operation)):
            request, owner_status = await find_accepted_request(backend, objects, operation)
            # The owner's image would be a second reason to refuse.
            request["body"].pop("imageId", None)
            status = (await send_request(backend, student, operation, request)).status_code
            if owner_status in (403, 404) or status not in (403, 404):
                unexpected_statuses[str(operation)] = {"owner": owner_status, "other_user": status}

    assert unexpected_statuses == {}


async def test_every_route_refuses_another_users_image_in_its_body(
    backend, objects, student, student_operations
):
    statuses = set()
    for operation in student_operations:
        if operation.method == "POST" and "imageId" in operation.body_fields:
            request, owner_status = await find_accepted_request(backend, objects, operation)
            statuses.add(
                (owner_status, (await send_request(backend, student, operation, request)).status_code)
            )

    assert statuses == {(201, 404)}


async def test_withdrawal_refuses_another_users_destination(backend, objects, student):
    await fund_wallet(backend, student, 100)
    body = {"amountInr": 100, "destinationId": objects.id_sets[0]["destination_id"]}

    assert read_error(await student.post("/withdrawals", json=body)) == (404, "not_found")


async def test_abuse_report_refuses_a_message_of_other_users(objects, student):
    response = await post_report(student, "message", int(objects.id_sets[0]["message_id"]))

    assert read_error(response) == (404, "not_found")


async def test_no_response_contains_another_users_private_id_or_address(
    backend, objects, student, student_operations
):
    private_values = {ids[name] for ids in objects.id_sets for name in PRIVATE_ID_NAMES} | {
        objects.owner.user.email
    }
    ids = objects.id_sets[0] | {"user_id": str(objects.owner.id)}
    leaking_operations = []
    for operation in student_operations:
        if operation.method == "GET":
            response = await send_request(
                backend, student, operation, operation.build_request(ids, backend.clock.now())
            )
            if response.is_success and any(value in response.text for value in private_values):
                leaking_operations.append(str(operation))

    assert leaking_operations == []
