import pytest

from tests.support.backend import read_error, read_json


@pytest.fixture
async def admin(backend):
    return await backend.create_staff("admin")


async def save_account(admin, email, roles):
    return await admin.put("/staff/accounts", json={"email": email, "displayName": "Staff", "roles": roles})


async def test_added_staff_member_is_listed(admin):
    await save_account(admin, "new@example.com", ["expert"])

    accounts = read_json(await admin.get("/staff/accounts"))["items"]

    assert ("new@example.com", ["expert"]) in [(account["email"], account["roles"]) for account in accounts]


async def test_removing_every_role_signs_the_staff_member_out(backend, admin):
    editor = await backend.create_staff("editor")

    await save_account(admin, editor.user.email, [])

    assert read_error(await editor.get("/staff/me")) == (401, "unauthenticated")


async def test_last_admin_keeps_the_role(admin):
    assert read_error(await save_account(admin, admin.user.email, ["editor"])) == (409, "last_admin")


async def test_student_cannot_become_staff(admin, student):
    assert read_error(await save_account(admin, student.user.email, ["expert"])) == (409, "student_account")


async def test_staff_write_is_audited(admin):
    await save_account(admin, "new@example.com", ["expert"])

    [entry] = read_json(await admin.get("/staff/audit-entries"))["items"]

    assert (entry["action"], entry["details"]) == (
        "save_staff_account",
        {"email": "new@example.com", "roles": ["expert"]},
    )


async def test_refused_staff_write_is_not_audited(admin):
    await save_account(admin, admin.user.email, [])

    assert read_json(await admin.get("/staff/audit-entries"))["items"] == []
