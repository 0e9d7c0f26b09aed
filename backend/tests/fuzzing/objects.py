"""One stored object of every kind that a route takes the id of."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from kasauti.accounts.models import StaffRole
from kasauti.payments.models import Refund, RefundReason, RefundStatus
from kasauti.registrations.models import Registration
from tests.support import community
from tests.support.attempts import start_attempt
from tests.support.backend import SignedInUser, read_json
from tests.support.chat import create_chat, store_message
from tests.support.exam_papers import create_draft_paper, create_scheduled_paper, fetch_question_ids
from tests.support.questions import (
    build_question_csv,
    build_question_row,
    create_question,
    upload_question_file,
)
from tests.support.registrations import register_student, start_checkout
from tests.support.results import CORRECT, WRONG, build_prize_bands, create_attempted_paper
from tests.support.uploads import upload_image
from tests.support.wallet import fund_wallet
from tests.support.withdrawals import create_batch, create_pending_withdrawal


@dataclass
class StoredObjects:
    """Each of `id_sets` maps snake_case id names to ids. The sets differ in the state of their objects."""

    owner: SignedInUser
    staff: SignedInUser
    id_sets: list[dict]


async def create_paper_id_sets(backend, owner, staff):
    """Return the ids of a published, an evaluated, a live, an upcoming and a draft paper."""
    now = backend.clock.now()
    id_sets = []
    for start_at in (now - timedelta(days=1), now - timedelta(minutes=70)):
        attempted = await create_attempted_paper(
            backend,
            [[CORRECT, WRONG], [WRONG, WRONG]],
            students=[owner],
            start_at=start_at,
            prize_bands=build_prize_bands({50: 500}),
        )
        await register_student(backend, owner, attempted.paper)
        ids = {"attempt_id": attempted.participants[0].attempt_id, "question_id": attempted.question_ids[0]}
        id_sets.append({"test_id": attempted.paper.id, **ids})
    await backend.run_jobs()
    read_json(await attempted.participants[0].challenge(attempted.question_ids[1]))
    id_sets.append(id_sets[-1] | {"question_id": attempted.question_ids[1]})

    live = await create_scheduled_paper(backend, start_at=now)
    await register_student(backend, owner, live)
    ids = {"attempt_id": (await start_attempt(owner, live))["id"]}
    id_sets.append({"test_id": live.id, "question_id": (await fetch_question_ids(backend, live))[0], **ids})

    upcoming = await create_scheduled_paper(backend, author=staff)
    registration, _ = await start_checkout(owner, upcoming)
    id_sets.append({"test_id": upcoming.id, "registration_id": registration["id"]})

    draft = await create_draft_paper(backend, questions=1, author=staff)
    [question] = await community.list_items(staff, f"/staff/tests/{draft.id}/questions")
    unused_question = await create_question(backend, await backend.create_staff("expert"), status="in_review")
    id_sets += [{"test_id": draft.id, "question_id": id_} for id_ in (question["id"], unused_question.id)]
    return id_sets


async def create_money_ids(backend, owner, staff):
    other_withdrawal = await create_pending_withdrawal(backend, await backend.create_student())
    withdrawal = await create_pending_withdrawal(backend, owner, shouldSaveDestination=True)
    batch_path = await create_batch(staff, withdrawal)
    await fund_wallet(backend, owner, 1000)
    paid_registration = select(Registration).filter_by(user_id=owner.id, status="registered")
    registration = (await backend.fetch_all(paid_registration))[0]
    refund = Refund(
        payment_id=registration.payment_id,
        amount_inr=49,
        reason=RefundReason.TEST_CANCELLED,
        status=RefundStatus.FAILED,
        created_at=backend.clock.now(),
    )
    await backend.insert_rows(refund)
    ids = {
        "withdrawal_id": withdrawal["id"],
        "destination_id": read_json(await owner.get("/withdrawals/options"))["savedDestinations"][0]["id"],
        "transaction_id": (await community.list_ids(owner, "/wallet/transactions"))[0],
        "batch_id": batch_path.rpartition("/")[2],
        "payment_id": registration.payment_id,
        "registration_id": registration.id,
        "refund_id": refund.id,
    }
    return ids, {"withdrawal_id": other_withdrawal["id"]}


async def create_community_ids(backend, owner, staff):
    async def upload_image_id():
        return (await upload_image(owner))["id"]

    friend, requester = await backend.create_student(), await backend.create_student()
    chat_id = await create_chat(backend, owner, friend)
    message = await store_message(backend, owner, chat_id, imageUrl=(await upload_image(owner))["url"])
    post = await community.create_post(owner, imageId=await upload_image_id())
    question = await community.ask_question(owner, imageId=await upload_image_id())
    case_path = await community.open_case(friend, staff, "post", post["id"])
    upload_id = await upload_image_id()
    ids = {
        "user_id": friend.id,
        "to_id": requester.id,
        "chat_id": chat_id,
        "message_id": message.id,
        "connection_id": read_json(await requester.post("/connections", json={"toId": str(owner.id)}))["id"],
        "upload_id": upload_id,
        "image_id": upload_id,
        "post_id": post["id"],
        "target_id": (await community.create_post(friend))["id"],
        "comment_id": (await community.create_comment(owner, post))["id"],
        "question_id": question["id"],
        "answer_id": (await community.create_answer(owner, question, imageId=await upload_image_id()))["id"],
        "case_id": case_path.rpartition("/")[2],
    }
    alternative_ids = {
        "post_id": (await community.create_curated_post(staff))["id"],
        "answer_id": (await community.create_answer(friend, question))["id"],
        "image_id": (await upload_image(staff))["id"],
    }
    return ids, alternative_ids


def build_offer_body(now):
    return {
        "institution": "Sample College",
        "benefit": "Free tuition",
        "exam": "JEE",
        "minPercentile": 50,
        "minTests": 1,
        "seats": 1,
        "closesAt": (now + timedelta(days=1)).isoformat(),
    }


async def create_stored_objects(backend):
    owner, staff = await backend.create_student(), await backend.create_staff(*StaffRole)
    paper_id_sets = await create_paper_id_sets(backend, owner, staff)
    money_ids, alternative_money_ids = await create_money_ids(backend, owner, staff)
    community_ids, alternative_community_ids = await create_community_ids(backend, owner, staff)
    offer = read_json(await staff.post("/staff/scholarships", json=build_offer_body(backend.clock.now())))
    question_import = await upload_question_file(backend, staff, build_question_csv([build_question_row()]))
    ids = (
        paper_id_sets[0]
        | money_ids
        | community_ids
        | {
            "offer_id": offer["id"],
            "application_id": read_json(await owner.post(f"/scholarships/{offer['id']}/applications"))["id"],
            "import_id": question_import["id"],
            "expert_id": staff.id,
        }
    )
    variations = [{}, alternative_money_ids | alternative_community_ids, *paper_id_sets]
    id_sets = [{name: str(id_) for name, id_ in (ids | variation).items()} for variation in variations]
    return StoredObjects(owner, staff, id_sets)
