from tests.support.backend import read_json
from tests.support.withdrawals import pay_withdrawal, post_payout_result, post_rejection, post_withdrawal


async def read_last_failure(student):
    [saved] = read_json(await student.get("/withdrawals/options"))["savedDestinations"]
    return saved["lastFailure"]


async def test_saved_destination_reports_a_returned_payout(student, reviewer, withdrawal):
    batch_path = await pay_withdrawal(reviewer, withdrawal)
    await post_payout_result(reviewer, batch_path, withdrawal, status="returned", reason="Account closed")

    assert await read_last_failure(student) == {"status": "returned", "reason": "Account closed"}


async def test_later_request_clears_the_failure(student, reviewer, withdrawal):
    await post_rejection(reviewer, withdrawal)
    read_json(await post_withdrawal(student, 300, holderName="Riya K. Sharma"))

    assert await read_last_failure(student) is None


async def test_cancelled_request_does_not_clear_the_failure(student, reviewer, withdrawal):
    await post_rejection(reviewer, withdrawal)
    repeated = read_json(await post_withdrawal(student, 300))
    await student.post(f"/withdrawals/{repeated['id']}/cancel")

    assert (await read_last_failure(student))["status"] == "rejected"
