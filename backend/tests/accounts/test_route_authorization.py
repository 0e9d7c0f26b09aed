"""Walks the OpenAPI document, so a new route is covered without a new test."""

import re
from uuid import uuid4

import pytest

from kasauti.accounts.models import StaffRole

PUBLIC_PATHS = {"/time", "/config", "/syllabus", "/auth/request-code", "/auth/verify"}
PATHS_FOR_ANY_STAFF = {"/staff/me", "/staff/syllabus"}
ADMIN_PATHS = {"/staff/accounts", "/staff/audit-entries"}


@pytest.fixture
def operations(app):
    return [(method, path) for path, methods in app.openapi()["paths"].items() for method in methods]


@pytest.fixture
def staff_operations(operations):
    return [(method, path) for method, path in operations if path.startswith("/staff/")]


async def list_reachable_paths(user, operations, expected_status):
    """Return the paths of the `operations` that do not answer with `expected_status`."""
    paths = set()
    for method, path in operations:
        response = await user.request(
            method.upper(), re.sub(r"{\w+}", str(uuid4()), path), json={"testId": str(uuid4()), "answers": {}}
        )
        if response.status_code != expected_status:
            paths.add(path)
    return paths


async def test_only_public_routes_answer_without_a_token(backend, operations):
    assert await list_reachable_paths(backend.client, operations, 401) == PUBLIC_PATHS


async def test_every_staff_route_refuses_a_student(student, staff_operations):
    assert await list_reachable_paths(student, staff_operations, 403) == set()


async def test_every_staff_route_checks_its_role(backend, staff_operations):
    admin = await backend.create_staff(StaffRole.ADMIN)

    assert await list_reachable_paths(admin, staff_operations, 403) == ADMIN_PATHS | PATHS_FOR_ANY_STAFF


async def test_editor_and_finance_reviewer_share_no_route(backend, staff_operations):
    editor = await backend.create_staff(StaffRole.EDITOR)
    reviewer = await backend.create_staff(StaffRole.FINANCE)

    editor_paths = await list_reachable_paths(editor, staff_operations, 403)
    reviewer_paths = await list_reachable_paths(reviewer, staff_operations, 403)

    assert editor_paths & reviewer_paths == PATHS_FOR_ANY_STAFF
