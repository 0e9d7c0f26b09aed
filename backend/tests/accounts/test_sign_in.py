import pytest
from sqlalchemy import select

from kasauti.accounts.models import OneTimeCode
from tests.support.backend import read_error, read_json

EMAIL = {"email": "riya@example.com"}


async def request_code(backend, address=EMAIL):
    read_json(await backend.client.post("/auth/request-code", json=address))
    return backend.services.email_sender.get_latest_code()


async def verify_code(backend, code, address=EMAIL):
    return await backend.client.post("/auth/verify", json={**address, "code": code})


async def sign_in(backend, address):
    return read_json(await verify_code(backend, await request_code(backend, address), address))


async def guess_incorrectly(backend, code, guess_count):
    for _ in range(guess_count):
        response = await verify_code(backend, f"{(int(code) + 1) % 1_000_000:06d}")
    return response


async def test_correct_code_returns_a_working_token(backend):
    token = (await sign_in(backend, EMAIL))["token"]

    response = await backend.client.post("/auth/sign-out", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 204


@pytest.mark.parametrize("phone", ["98765 43210", "098765-43210", "+91 98765 43210", "919876543210"])
async def test_spellings_of_a_phone_number_are_one_account(backend, phone):
    expected_user_id = (await sign_in(backend, {"phone": "9876543210"}))["userId"]

    assert (await sign_in(backend, {"phone": phone}))["userId"] == expected_user_id


async def test_email_ignores_case_and_surrounding_spaces(backend):
    expected_user_id = (await sign_in(backend, EMAIL))["userId"]

    assert (await sign_in(backend, {"email": " Riya@Example.COM "}))["userId"] == expected_user_id


@pytest.mark.parametrize(
    "address",
    [
        {"phone": "5876543210"},
        {"phone": "९८७६५४३२१०"},
        {"phone": "9876543210 9876543211"},
        {"email": "riya@example.com\nBcc: other@example.com"},
        {"email": "riya@example.com", "phone": "9876543210"},
        {},
    ],
)
async def test_invalid_address_is_refused(backend, address):
    response = await backend.client.post("/auth/request-code", json=address)

    assert read_error(response) == (422, "invalid_request")


async def test_code_is_not_stored_in_plain_text(backend):
    code = await request_code(backend)

    [code_hash] = await backend.fetch_all(select(OneTimeCode.code_hash))

    assert code.encode() not in code_hash


async def test_incorrect_code_reports_remaining_attempts(backend):
    response = await guess_incorrectly(backend, await request_code(backend), guess_count=2)

    assert response.json()["details"] == {"remainingAttemptCount": 3}


async def test_fifth_incorrect_code_reports_the_lockout(backend):
    response = await guess_incorrectly(backend, await request_code(backend), guess_count=5)

    assert read_error(response) == (429, "code_attempts_exhausted")


async def test_code_expires_after_ten_minutes(backend):
    code = await request_code(backend)
    backend.clock.advance(minutes=10)

    assert read_error(await verify_code(backend, code)) == (400, "expired_code")


async def test_code_works_once(backend):
    code = await request_code(backend)
    read_json(await verify_code(backend, code))

    assert read_error(await verify_code(backend, code)) == (400, "expired_code")


async def test_resend_does_not_reset_the_limit_on_guesses(backend):
    await guess_incorrectly(backend, await request_code(backend), guess_count=4)
    code = await request_code(backend)
    await guess_incorrectly(backend, code, guess_count=1)

    assert read_error(await verify_code(backend, code)) == (429, "code_attempts_exhausted")


async def test_sixth_code_request_in_an_hour_is_refused(backend):
    for _ in range(5):
        await request_code(backend)

    response = await backend.client.post("/auth/request-code", json=EMAIL)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3600")


async def test_phone_sign_in_is_refused_without_an_sms_gateway(backend):
    backend.replace_services(sms_sender=None)

    response = await backend.client.post("/auth/request-code", json={"phone": "9876543210"})

    assert read_error(response) == (409, "sms_unavailable")


async def test_sign_out_revokes_the_token(student):
    await student.post("/auth/sign-out")

    assert read_error(await student.post("/auth/sign-out")) == (401, "unauthenticated")


async def test_student_session_expires_after_ninety_days(backend, student):
    backend.clock.advance(days=90)

    assert read_error(await student.post("/auth/sign-out")) == (401, "unauthenticated")


async def test_staff_session_expires_after_twelve_hours(backend):
    editor = await backend.create_staff("editor")
    backend.clock.advance(hours=12)

    assert read_error(await editor.get("/staff/syllabus")) == (401, "unauthenticated")
