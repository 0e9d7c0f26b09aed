import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.settings import build_development_settings
from kasauti.migrations import upgrade_database
from kasauti.results.models import AttemptResult
from tests.faults.cluster import find_binary_directory, run_cluster
from tests.faults.deployment import Deployment, create_current_clock, open_backend, wait_until
from tests.faults.traffic import LiveTest
from tests.support.results import build_answer_rows, create_attempted_paper

pytestmark = [
    pytest.mark.faults,
    pytest.mark.skipif(
        not find_binary_directory(), reason="the PostgreSQL server binaries are not installed"
    ),
]


@pytest.fixture
def cluster():
    with run_cluster() as cluster:
        upgrade_database(cluster.database_url)
        yield cluster


@pytest.fixture
async def backend(cluster, tmp_path):
    settings = build_development_settings(cluster.database_url, upload_directory=tmp_path)
    async with open_backend(settings, create_current_clock()) as backend:
        yield backend


@pytest.fixture
def deployment(backend, tmp_path):
    with Deployment(backend.runtime.settings, tmp_path) as deployment:
        yield deployment


async def restart_cluster(cluster, backend):
    await asyncio.to_thread(cluster.start)
    await backend.runtime.engine.dispose()


async def fetch_statuses(client, *paths):
    return [(await client.get(path)).status_code for path in paths]


async def test_database_crash_mid_test_gives_503_and_then_recovers(cluster, backend, deployment):
    api = deployment.start_api()
    async with LiveTest(backend) as live_test:
        await deployment.wait_until_started()
        await live_test.connect(api)
        examinee = live_test.examinees[0]

        failures = await live_test.run_until_fault(cluster.crash)

        assert failures == {"service_unavailable"}
        for response in (await examinee.sync_next_answer(), await examinee.remote_student.get("/wallet")):
            assert (response.status_code, "Retry-After" in response.headers) == (503, True)
        assert await fetch_statuses(examinee.remote_student, "/health", "/ready") == [204, 503]

        await restart_cluster(cluster, backend)

        # The sockets stayed open. `sync` tells each that its process listens again.
        for examinee in live_test.examinees:
            await examinee.socket.receive_event("sync")
        assert await fetch_statuses(examinee.remote_student, "/health", "/ready") == [204, 204]
        await live_test.assert_acknowledged_writes_are_stored()
        await live_test.assert_recovery_is_complete()


async def test_worker_resumes_its_jobs_after_a_database_crash(cluster, backend, deployment):
    worker = deployment.start_worker()
    await deployment.wait_until_started()

    async def has_metric(prefix):
        lines = (await worker.fetch_metrics()).splitlines()
        return any(line.startswith(prefix) and not line.endswith(" 0.0") for line in lines)

    await wait_until(lambda: has_metric('kasauti_job_last_completion_timestamp_seconds{job="evaluate_closed'))
    cluster.crash()
    await wait_until(lambda: has_metric("kasauti_job_failures_total"))
    await restart_cluster(cluster, backend)
    await create_attempted_paper(
        backend, build_answer_rows(1), start_at=backend.clock.now() - timedelta(days=1)
    )

    await wait_until(lambda: backend.fetch_all(select(AttemptResult)))
    assert any("OperationalError" in record.get("exception", "") for record in worker.read_log_records())
