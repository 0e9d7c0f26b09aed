import pytest

from kasauti.core.pagination import encode_cursor
from tests.support.backend import read_error, read_json


async def test_rows_with_equal_times_are_paged_once_each(backend):
    staff = [await backend.create_staff("admin") for _ in range(3)]

    first_page = read_json(await staff[0].get("/staff/accounts", params={"limit": 2}))
    last_page = read_json(await staff[0].get("/staff/accounts", params={"cursor": first_page["nextCursor"]}))

    actual_ids = [account["id"] for account in first_page["items"] + last_page["items"]]
    assert sorted(actual_ids) == sorted(str(member.id) for member in staff)


@pytest.mark.parametrize("cursor", ["not base64", "हिन्दी", encode_cursor([1]), encode_cursor(["x", "y"])])
async def test_invalid_cursor_is_refused(backend, cursor):
    admin = await backend.create_staff("admin")

    assert read_error(await admin.get("/staff/accounts", params={"cursor": cursor})) == (
        422,
        "invalid_request",
    )
