"""One deployment from an empty database: two API processes and two workers.

`python -m dev.check_wheel` runs this module against the installed wheel.
"""

import asyncio
import re
from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlalchemy import select, text

from dev.databases import create_empty_database
from dev.messages import MessageLog, start_smtp_receiver
from dev.settings import build_development_settings
from kasauti.core.rate_limits import RateLimitCounter
from kasauti.questions.models import Question
from kasauti.rich_text.nodes import iterate_nodes
from tests.faults.deployment import Deployment, create_current_clock, open_backend, wait_until
from tests.support.backend import SignedInUser, read_error, read_json
from tests.support.questions import build_question_csv, build_question_row
from tests.support.uploads import upload_image
from tests.support.wallet import fund_wallet
from tests.support.withdrawals import BANK_DESTINATION, post_withdrawal

# One pytest worker runs the whole module, so that the deployment starts once.
pytestmark = [pytest.mark.faults, pytest.mark.xdist_group("production_entries")]

ADMIN_EMAIL = "admin@example.com"


@pytest.fixture(scope="module")
def empty_database_url():
    with create_empty_database() as database_url:
        yield database_url


@pytest.fixture(scope="module")
async def production(empty_database_url, tmp_path_factory):
    """Only the process behind `proxied_client` trusts loopback as a proxy."""
    directory = tmp_path_factory.mktemp("production")
    settings = build_development_settings(empty_database_url, upload_directory=directory)
    message_log = MessageLog()
    smtp_server = await start_smtp_receiver(message_log)
    smtp_port = str(smtp_server.sockets[0].getsockname()[1])
    with Deployment(settings, directory, SMTP_PORT=smtp_port, SMTP_SECURITY="none") as deployment:
        await asyncio.to_thread(deployment.run_command, "migrate")
        apis = [deployment.start_api("--trusted-proxy=127.0.0.1"), deployment.start_api()]
        workers = [deployment.start_worker(), deployment.start_worker()]
        await asyncio.to_thread(deployment.run_command, "create-admin", ADMIN_EMAIL, "First Admin")
        await deployment.wait_until_started()
        async with (
            smtp_server,
            open_backend(settings, create_current_clock()) as backend,
            apis[0].create_client() as proxied_client,
            apis[1].create_client() as direct_client,
        ):
            yield SimpleNamespace(
                backend=backend,
                apis=apis,
                workers=workers,
                message_log=message_log,
                proxied_client=proxied_client,
                direct_client=direct_client,
            )


def bind_user(client, user):
    return SignedInUser(client, user.user, user.token)


async def sign_in_by_email(production, email):
    """Request the code from one process and verify it on the other. Return the code and the token."""
    read_json(await production.proxied_client.post("/auth/request-code", json={"email": email}))
    code = re.search(r"\d{6}", production.message_log.latest_text_by_address[email])[0]
    response = await production.direct_client.post("/auth/verify", json={"email": email, "code": code})
    return code, read_json(response)["token"]


async def wait_for_log_records(api, response, record_count=1):
    """A request is logged after its response is sent."""

    async def find_records():
        request_id = response.headers["x-request-id"]
        records = [record for record in api.read_log_records() if record.get("request_id") == request_id]
        return len(records) >= record_count and records

    return await wait_until(find_records)


async def test_first_admin_signs_in_across_processes(production):
    _, token = await sign_in_by_email(production, ADMIN_EMAIL)

    response = await production.proxied_client.get("/staff/me", headers={"Authorization": f"Bearer {token}"})

    assert read_json(response)["roles"] == ["admin"]


async def test_worker_imports_and_typesets_a_formula(production):
    expert = bind_user(production.direct_client, await production.backend.create_staff("expert"))
    content = build_question_csv(
        [build_question_row(question=r"Balance $\ce{H2 + O2}$ at $\frac{1}{2}$ atm")]
    )
    response = await expert.post("/staff/question-imports", files={"file": content}, data={"exam": "JEE"})
    path = f"/staff/question-imports/{read_json(response)['id']}"

    async def is_processed():
        return read_json(await expert.get(path))["status"] != "processing"

    await wait_until(is_processed)
    read_json(await expert.post(f"{path}/commit"))
    [content] = await production.backend.fetch_all(select(Question.content))
    formulas = [node for node in iterate_nodes(content["en"]["text"]) if node["type"] == "formula"]
    assert [bool(formula["parts"]) for formula in formulas] == [True, True]


async def test_image_uploaded_to_one_process_is_served_by_the_other(production):
    student = await production.backend.create_student()
    upload = await upload_image(bind_user(production.proxied_client, student))

    response = await bind_user(production.direct_client, student).get(upload["url"])

    assert (response.status_code, response.headers["content-type"]) == (200, "image/webp")


@pytest.mark.parametrize("path", ["/dev/sign-in", "/dev/clock", "/docs", "/openapi.json", "/metrics"])
async def test_internal_path_is_not_served(production, path):
    assert read_error(await production.direct_client.post(path, json={})) == (404, "not_found")


async def test_no_browser_origin_is_allowed_by_default(production):
    response = await production.direct_client.get("/time", headers={"Origin": "https://example.com"})

    assert "access-control-allow-origin" not in response.headers


async def test_config_offers_nothing_that_is_not_configured(production):
    config = read_json(await production.direct_client.get("/config"))

    assert (config["isSmsAvailable"], config["isCardPaymentAvailable"]) == (False, False)
    assert config["privacyPolicyUrl"] is None


async def test_forwarded_address_counts_only_from_a_trusted_proxy(production):
    for client, address in [
        (production.proxied_client, "203.0.113.1"),
        (production.direct_client, "203.0.113.2"),
    ]:
        # A client can send any prefix. The proxy appends the address that it saw.
        headers = {"X-Forwarded-For": f"198.51.100.9, {address}"}
        read_json(
            await client.post("/auth/request-code", json={"email": f"{address}@example.com"}, headers=headers)
        )

    keys = select(RateLimitCounter.key).where(RateLimitCounter.key.startswith("code_per_client"))
    assert set(await production.backend.fetch_all(keys)) == {
        "code_per_client:203.0.113.1",
        "code_per_client:127.0.0.1",
    }


async def test_unhandled_exception_has_the_error_body_and_a_traceback_under_the_request_id(production):
    student = bind_user(production.direct_client, await production.backend.create_student())
    await fund_wallet(production.backend, student, 777)
    async with production.backend.begin_transaction() as session:
        await session.execute(
            text("ALTER TABLE withdrawals ADD CONSTRAINT injected CHECK (amount_inr <> 777)")
        )

    response = await post_withdrawal(student, 777)

    assert read_error(response) == (500, "internal_error")
    request_record, error_record = await wait_for_log_records(production.apis[1], response, record_count=2)
    assert (request_record["status"], error_record["level"]) == (500, "error")
    assert 'violates check constraint "injected"' in error_record["exception"]
    assert str(student.id) not in error_record["exception"]
    assert "kasauti_logged_errors_total 1.0" in await production.apis[1].fetch_metrics()


async def test_logs_are_json_without_codes_tokens_or_account_numbers(production):
    student = await production.backend.create_student()
    await fund_wallet(production.backend, student, 300)
    code, token = await sign_in_by_email(production, student.user.email)
    student = SignedInUser(production.proxied_client, student.user, token)
    assert read_error(await post_withdrawal(student, 300, ifsc="invalid")) == (422, "invalid_request")

    response = await post_withdrawal(student, 300)

    [record] = await wait_for_log_records(production.apis[0], response)
    assert record["status"] == response.status_code < 300
    records = [
        record for entry in production.apis + production.workers for record in entry.read_log_records()
    ]
    # Six digits of an id or a timestamp can equal the code by chance.
    logged_text = str([record | {"request_id": None, "timestamp": None} for record in records])
    secrets = [code, token, student.user.email, BANK_DESTINATION["accountNumber"]]
    assert [secret for secret in secrets if secret in logged_text] == []


async def test_api_serves_sync_latency(production):
    response = await production.direct_client.put(f"/attempts/{uuid4()}/answers", json={"answers": {}})
    await wait_for_log_records(production.apis[1], response)

    metrics = await production.apis[1].fetch_metrics()

    assert 'kasauti_request_duration_seconds_count{route="sync_answers",status="401"} 1.0' in metrics


async def test_each_worker_serves_job_lag(production):
    async def have_completed_jobs():
        sample = 'kasauti_job_last_completion_timestamp_seconds{job="publish_due_papers"}'
        return all([sample in await worker.fetch_metrics() for worker in production.workers])

    assert await wait_until(have_completed_jobs)
