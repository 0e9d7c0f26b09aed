"""Replaces one value at a time in a valid request, which reaches code that random requests rarely do."""

import base64
import json
from collections import defaultdict
from datetime import datetime

from kasauti.middleware.body_limit import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES
from tests.fuzzing.operations import find_accepted_request, roll_back_writes, send_request

EXTREME_NUMBERS = [-1, 2**31 - 1, 2**63, 1e308]
EXTREME_TIMES = [
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59Z",
    "9999-12-31T23:59:59-12:00",
    "2027-02-01T00:00",
]
EXTREME_CURSOR_VALUES = [[10**30], ["\x00", 2**63], [EXTREME_TIMES[0], 1], [EXTREME_TIMES[2], "0" * 32]]
EXTREME_CURSORS = [
    base64.urlsafe_b64encode(json.dumps(values).encode()).decode() for values in EXTREME_CURSOR_VALUES
]
MALFORMED_FILES = [b"", b"\x00" * 64, b"PK\x03\x04" + b"\xff" * 64, b"\x89PNG\r\n\x1a\n" + b"\xff" * 64]


def is_time(value):
    try:
        return bool(datetime.fromisoformat(value))
    except ValueError:
        return False


def list_variants(value):
    """Return copies of a JSON value, each with one leaf replaced by an extreme value."""
    if isinstance(value, dict):
        return [value | {name: variant} for name, item in value.items() for variant in list_variants(item)]
    if isinstance(value, list):
        return [[variant, *value[1:]] for item in value[:1] for variant in list_variants(item)] + [value * 2]
    if not isinstance(value, str):
        return [*EXTREME_NUMBERS, None]
    return EXTREME_TIMES if is_time(value) else [f"{value}\x00{value[-1:]}", f"{value}\ud800", "", None]


def list_query_values(parameter):
    """Identifiers, booleans and enumerations admit no extreme value."""
    schema = parameter["schema"].get("anyOf", [parameter["schema"]])[0]
    if parameter["name"] == "cursor":
        return EXTREME_CURSORS
    if schema.get("type") in ("integer", "number"):
        return EXTREME_NUMBERS
    if schema.get("type") != "string" or schema.get("format") == "uuid" or "enum" in schema:
        return []
    return {"date-time": EXTREME_TIMES, "date": ["0001-01-01", "9999-12-31"]}.get(
        schema.get("format"), ["ab\x00cd", "%_\\':*&!(", "   "]
    )


def list_extreme_requests(operation, request):
    requests = []
    for parameter in operation.parameters:
        part = "path" if parameter["in"] == "path" else "params"
        requests += [
            request | {part: request[part] | {parameter["name"]: value}}
            for value in list_query_values(parameter)
        ]
    if operation.media_type == "application/json":
        requests += [request | {"body": body} for body in list_variants(request["body"])]
    elif operation.media_type:
        requests += [request | {"file": content} for content in MALFORMED_FILES]
        requests += [request | {"body": request["body"] | {name: "a\x00b"}} for name in request["body"]]
    return requests


async def list_broken_reads(backend, objects, reads):
    """A value that was accepted but cannot be read back would break a list for every user."""
    broken_reads = []
    for operation, request in reads:
        response = await send_request(backend, operation.get_user(objects), operation, request)
        if response.is_server_error or response.status_code == 422:
            broken_reads.append(str(operation))
    return broken_reads


async def test_no_extreme_value_causes_a_server_error_or_breaks_a_later_read(backend, objects, operations):
    reads_by_resource = defaultdict(list)
    failures, rejected_operations = [], []
    for operation in sorted(operations, key=lambda operation: operation.method != "GET"):
        valid_request, valid_status = await find_accepted_request(backend, objects, operation)
        reads = reads_by_resource[operation.resource_name]
        if valid_status >= 400:
            rejected_operations.append(str(operation))
        if valid_status >= 500:
            failures.append(f"{operation} {valid_status} {valid_request!a}")
        elif operation.method == "GET" and operation.path.count("{") <= 1 and valid_status == 200:
            reads.append((operation, valid_request))

        for request in list_extreme_requests(operation, valid_request):
            async with roll_back_writes(backend):
                response = await send_request(backend, operation.get_user(objects), operation, request)
                if response.is_server_error:
                    failures.append(f"{operation} {response.status_code} {request!a}")
                elif response.is_success and operation.method != "GET":
                    for read in await list_broken_reads(backend, objects, reads):
                        failures.append(f"{read} fails after {operation} {request!a}")

    assert not failures, "\n".join(failures)
    # A variant of a rejected request tests little, so the sample values must keep up with the schemas.
    assert len(rejected_operations) < len(operations) / 8, rejected_operations


async def test_every_route_with_a_body_refuses_an_oversized_one(backend, objects, operations):
    oversized_parts = {
        "body": {"padding": "x" * MAX_JSON_BODY_BYTES},
        "file": bytes(MAX_MULTIPART_BODY_BYTES),
    }
    statuses = set()
    for operation in operations:
        if operation.media_type:
            request = operation.build_request(objects.id_sets[0], backend.clock.now()) | oversized_parts
            statuses.add(
                (await send_request(backend, operation.get_user(objects), operation, request)).status_code
            )

    assert statuses == {413}
