"""An external service that never answers fails its own requests, and no others."""

import asyncio
from datetime import timedelta
from itertools import cycle, islice

import pytest
from sqlalchemy import select

from kasauti.exam_papers.models import ExamPaper
from kasauti.middleware.load_shedding import MAX_CONCURRENT_REQUEST_COUNT
from tests.faults.deployment import CONDITION_TIMEOUT_SEC, wait_until
from tests.faults.traffic import LiveTest
from tests.support.backend import read_json
from tests.support.exam_papers import create_scheduled_paper
from tests.support.registrations import post_registration
from tests.support.results import build_answer_rows, create_attempted_paper

pytestmark = pytest.mark.faults

REQUEST_COUNT = MAX_CONCURRENT_REQUEST_COUNT + 8


class HangingServer:
    """Accepts connections and sends nothing."""

    def __init__(self):
        self.writers = []
        self.has_connection = asyncio.Event()

    def accept_connection(self, _reader, writer):
        self.writers.append(writer)
        self.has_connection.set()

    def close_connections(self):
        for writer in self.writers:
            writer.close()


@pytest.fixture
async def hanging_server(deployment):
    """Every external service of `deployment` hangs."""
    hanging_server = HangingServer()
    async with await asyncio.start_server(hanging_server.accept_connection, "127.0.0.1", 0) as server:
        port = server.sockets[0].getsockname()[1]
        deployment.variables |= {
            "SMTP_PORT": str(port),
            "KANNEL_URL": f"http://127.0.0.1:{port}",
            "INSIGHT_SERVER_URL": f"http://127.0.0.1:{port}",
            "PAYMENT_GATEWAY": "tests.faults.gateways:HangingGateway",
        }
        yield hanging_server
        hanging_server.close_connections()


async def exceed_request_limit(requests):
    """Return the tasks of `requests` once the first has been shed."""
    tasks = [asyncio.create_task(request) for request in requests]
    await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    return tasks


async def collect_outcomes(tasks):
    bodies = [response.json() for response in await asyncio.gather(*tasks)]
    return {body.get("code") or body["status"] for body in bodies}


def build_code_request(number):
    return {"email": f"{number}@example.com"} if number % 2 else {"phone": f"98765{number:05d}"}


@pytest.mark.usefixtures("hanging_server")
async def test_hanging_smtp_sms_and_card_gateway_time_out_and_delay_no_other_request(backend, deployment):
    api = deployment.start_api()
    async with LiveTest(backend) as live_test, api.create_client() as client:
        upcoming = await create_scheduled_paper(backend, start_at=backend.clock.now() + timedelta(days=1))
        await deployment.wait_until_started()
        await live_test.connect(api)
        students = [examinee.remote_student for examinee in live_test.examinees]

        code_requests = await exceed_request_limit(
            client.post("/auth/request-code", json=build_code_request(number))
            for number in range(REQUEST_COUNT)
        )
        checkouts = await exceed_request_limit(
            post_registration(student, upcoming, "card") for student in islice(cycle(students), REQUEST_COUNT)
        )

        read_json(await students[0].get("/wallet"))
        assert await live_test.run_round() == set()
        assert await collect_outcomes(code_requests) == {"code_delivery_failed", "service_unavailable"}
        assert await collect_outcomes(checkouts) == {"pending_payment", "service_unavailable"}
        await live_test.assert_recovery_is_complete()


async def test_hanging_insight_server_delays_no_other_job(backend, deployment, hanging_server):
    start_at = backend.clock.now() - timedelta(days=1)
    [participant] = (
        await create_attempted_paper(backend, build_answer_rows(1), start_at=start_at)
    ).participants

    async def are_papers_evaluated():
        return "scheduled" not in await backend.fetch_all(select(ExamPaper.stored_state))

    async def has_report_failed():
        return (await participant.read("/report"))["status"] == "failed"

    await backend.run_jobs()
    await participant.read("/report")
    deployment.start_worker()
    await asyncio.wait_for(hanging_server.has_connection.wait(), CONDITION_TIMEOUT_SEC)
    await create_attempted_paper(backend, build_answer_rows(1), start_at=start_at)

    await wait_until(are_papers_evaluated)

    assert (await participant.read("/report"))["status"] == "generating"
    hanging_server.close_connections()
    await wait_until(has_report_failed)
