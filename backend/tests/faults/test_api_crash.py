import pytest

from tests.faults.traffic import LiveTest

pytestmark = pytest.mark.faults


async def test_killed_api_process_loses_no_acknowledged_answer_or_message(backend, deployment):
    killed_api, surviving_api = deployment.start_api(), deployment.start_api()
    async with LiveTest(backend) as live_test:
        await deployment.wait_until_started()
        await live_test.connect(killed_api)

        failures = await live_test.run_until_fault(killed_api.kill)

        assert failures == {"disconnected"}
        await live_test.assert_acknowledged_writes_are_stored()
        await live_test.connect(surviving_api)
        await live_test.assert_recovery_is_complete()
