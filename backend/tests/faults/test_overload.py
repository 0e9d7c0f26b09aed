"""A table lock makes feed reads accumulate. `npm run bench -- live-test` overloads the CPU instead."""

import asyncio

import pytest
from sqlalchemy import text

from kasauti.feed.models import Post
from kasauti.middleware.load_shedding import MAX_CONCURRENT_REQUEST_COUNT
from tests.faults.traffic import LiveTest
from tests.support.backend import read_json

pytestmark = pytest.mark.faults


async def test_twice_the_capacity_in_feed_reads_is_shed_while_answers_sync(backend, deployment):
    api = deployment.start_api()
    async with LiveTest(backend) as live_test:
        await deployment.wait_until_started()
        await live_test.connect(api)
        reader = live_test.examinees[0].remote_student

        async with backend.begin_transaction() as session:
            await session.execute(text(f"LOCK TABLE {Post.__tablename__}"))
            reads = [
                asyncio.create_task(reader.get("/posts")) for _ in range(2 * MAX_CONCURRENT_REQUEST_COUNT)
            ]
            shed_response = await next(asyncio.as_completed(reads))
            for examinee in live_test.examinees:
                read_json(await examinee.sync_next_answer())

        assert (shed_response.status_code, "Retry-After" in shed_response.headers) == (503, True)
        assert "active_request_count" in shed_response.json()["message"]
        assert {response.status_code for response in await asyncio.gather(*reads)} == {200, 503}
        await live_test.assert_recovery_is_complete()
