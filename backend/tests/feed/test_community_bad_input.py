"""Values that PostgreSQL or UTF-8 cannot represent are refused or stored, and never cause a 500."""

import json

import pytest

from kasauti.core.pagination import encode_cursor
from tests.support.community import create_post

JSON_HEADERS = {"Content-Type": "application/json"}
TIME = "2027-01-01T00:00:00Z"


@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["nul", "surrogate"])
@pytest.mark.parametrize(
    ("path", "field_name"),
    [
        ("/posts", "text"),
        ("/posts", "idempotencyKey"),
        ("/posts", "subject"),
        ("/forum/questions", "title"),
        ("/abuse-reports", "details"),
    ],
)
async def test_unstorable_character_in_a_body(backend, student, path, field_name, character):
    post = await create_post(await backend.create_student())
    report = {"targetType": "post", "targetId": post["id"], "reason": "spam"}
    body = {"text": "Hello", "subject": "Physics", **report, field_name: f"Projectile {character} motion"}

    response = await student.post(path, content=json.dumps(body), headers=JSON_HEADERS)

    assert response.status_code < 500


@pytest.mark.parametrize(
    ("path", "parameters"),
    [
        ("/posts", {"cursor": encode_cursor([3, TIME, 2**70, 2**70])}),
        ("/posts", {"cursor": encode_cursor([3, "9999-12-31T23:59:59-23:00", 1, 1])}),
        ("/posts", {"filter": "connections", "cursor": encode_cursor([TIME, 2**70])}),
        ("/search/posts", {"q": "projectile", "cursor": encode_cursor([-(2**70)])}),
        ("/search/people", {"q": "a\x00b"}),
        ("/connections", {"name": "a\x00b"}),
        ("/connections", {"cursor": encode_cursor(["\x00", "0" * 32])}),
        ("/forum/questions", {"subject": "\x00"}),
        ("/people/suggestions", {"cursor": encode_cursor([2**70, "0" * 32])}),
    ],
)
async def test_out_of_range_query_parameter(student, path, parameters):
    await create_post(student)

    assert (await student.get(path, params=parameters)).status_code < 500
