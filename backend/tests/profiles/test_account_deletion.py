from sqlalchemy import select

from kasauti.accounts.models import User
from kasauti.feed.models import SavedPost
from kasauti.results.models import KeyChallenge
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_scheduled_paper
from tests.support.registrations import cancel_paper, pay_by_card, register_student, start_checkout
from tests.support.results import build_answer_rows, create_evaluated_paper, create_published_paper
from tests.support.wallet import fund_wallet
from tests.support.withdrawals import create_pending_withdrawal


async def read_blockers(student):
    response = await student.delete("/me")
    assert read_error(response) == (409, "account_deletion_blocked")
    return response.json()["details"]["blockers"]


async def test_deletion_erases_the_name_and_address(backend, student):
    await student.delete("/me")

    [user] = await backend.fetch_all(select(User).where(User.id == student.id))
    assert (user.display_name, user.email, user.is_deleted) == (None, None, True)


async def test_deletion_revokes_every_auth_session(backend, student):
    other_device = await backend.sign_in(student.user)

    await student.delete("/me")

    assert read_error(await other_device.get("/me")) == (401, "unauthenticated")


async def test_deletion_erases_saved_posts(backend, student):
    post = read_json(await student.post("/posts", json={"text": "Rolling motion notes", "kind": "post"}))
    async with backend.begin_transaction() as session:
        session.add(SavedPost(user_id=student.id, post_id=post["id"], created_at=backend.clock.now()))

    await student.delete("/me")

    assert await backend.fetch_all(select(SavedPost)) == []


async def test_deletion_erases_the_reasons_of_key_challenges(backend, student):
    evaluated = await create_evaluated_paper(
        backend, build_answer_rows(1, 0), students=[student], fee_inr=0, prize_bands=[]
    )
    read_json(await evaluated.participants[0].challenge(evaluated.question_ids[0]))

    await student.delete("/me")

    assert await backend.fetch_all(select(KeyChallenge.reason)) == [""]


async def test_balance_blocks_deletion(backend, student):
    await fund_wallet(backend, student, 51)

    assert await read_blockers(student) == ["wallet_balance"]


async def test_open_withdrawal_blocks_deletion(backend, student):
    await create_pending_withdrawal(backend, student)

    assert await read_blockers(student) == ["open_withdrawal"]


async def test_unpublished_paid_test_blocks_deletion(backend, student):
    await register_student(backend, student, await create_scheduled_paper(backend, fee_inr=49))

    assert await read_blockers(student) == ["unpublished_test"]


async def test_open_checkout_blocks_deletion(backend, student):
    await start_checkout(student, await create_scheduled_paper(backend, fee_inr=49))

    assert await read_blockers(student) == ["pending_refund"]


async def test_pending_refund_blocks_deletion(backend, student):
    paper = await create_scheduled_paper(backend, fee_inr=49)
    await pay_by_card(backend, student, paper)
    await cancel_paper(backend, paper)

    assert await read_blockers(student) == ["pending_refund"]


async def test_deletion_leaves_other_ranks_unchanged(backend, student):
    topper = await backend.create_student()
    await create_published_paper(backend, build_answer_rows(3, 1), students=[topper, student], prize_bands=[])

    assert (await topper.delete("/me")).status_code == 204

    [attempt] = read_json(await student.get("/attempts"))["items"]
    assert (attempt["rank"], attempt["participantCount"]) == (2, 2)
