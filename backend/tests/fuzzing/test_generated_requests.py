"""Schemathesis generates FUZZ_EXAMPLE_COUNT valid and as many invalid requests per operation."""

import contextlib
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis.errors import Unsatisfiable
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode

from tests.fuzzing.operations import find_accepted_request, send_request

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 3))


def generate_cases(api_operation, mode):
    cases = []

    @given(api_operation.as_strategy(generation_mode=mode))
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def collect_case(case):
        cases.append(case)

    # Some operations have no input that can be made invalid.
    with contextlib.suppress(Unsatisfiable):
        collect_case()
    return cases


def insert_stored_ids(fields, ids):
    """Random ids get no further than a 404."""
    if not isinstance(fields, dict):
        return fields
    return {name: ids.get(to_snake(name), value) if value else value for name, value in fields.items()}


def build_request(case, operation, valid_request, ids):
    body = case.body if isinstance(case.body, dict | list | str | int | float) else None
    request = {
        "path": valid_request["path"],
        "params": case.query or {},
        "body": insert_stored_ids(body, ids),
    }
    if operation.media_type == "multipart/form-data":
        fields = body if isinstance(body, dict) else {}
        request["body"] = {name: ascii(value)[1:-1] for name, value in fields.items() if name != "file"}
    return request


@pytest.mark.parametrize("mode", [GenerationMode.POSITIVE, GenerationMode.NEGATIVE], ids=["valid", "invalid"])
async def test_no_generated_request_causes_a_server_error(backend, objects, operations, mode):
    schema = schemathesis.openapi.from_dict(backend.app.openapi())
    failures, statuses = [], set()
    for operation in operations:
        if not operation.media_type and all(parameter["in"] == "path" for parameter in operation.parameters):
            continue
        valid_request, _ = await find_accepted_request(backend, objects, operation)
        ids = objects.id_sets[0] | valid_request["path"]
        for case in generate_cases(schema[operation.path][operation.method], mode):
            request = build_request(case, operation, valid_request, ids)
            response = await send_request(backend, operation.get_user(objects), operation, request)
            statuses.add(response.status_code)
            if response.is_server_error:
                failures.append(f"{operation} {response.status_code} {request!a}")

    assert not failures, "\n".join(failures)
    assert (200 if mode == GenerationMode.POSITIVE else 422) in statuses
