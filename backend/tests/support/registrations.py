from uuid import UUID

from sqlalchemy import select

from dev.seed.registrations import insert_registrations
from kasauti.registrations.models import Registration
from tests.support.backend import read_json


async def register_students(backend, students, paper):
    """Insert a confirmed, card-paid registration for each of `students`, whatever the time."""
    async with backend.begin_transaction() as session:
        await insert_registrations(session, paper, [student.id for student in students], backend.clock.now())


async def register_student(backend, student, paper):
    await register_students(backend, [student], paper)
    statement = select(Registration).filter_by(user_id=student.id, exam_paper_id=paper.id)
    return (await backend.fetch_all(statement))[0]


async def post_registration(student, paper, method=None, **fields):
    return await student.post("/registrations", json={"testId": str(paper.id), "method": method, **fields})


async def refresh_registration(student, registration):
    return read_json(await student.post(f"/registrations/{registration['id']}/refresh"))


async def start_checkout(student, paper):
    """Return the pending registration and the id of its card payment."""
    registration = read_json(await post_registration(student, paper, "card"))
    return registration, UUID(registration["paymentId"])


async def pay_by_card(backend, student, paper):
    """Register through the API with an approved card, and return the payment id."""
    registration, payment_id = await start_checkout(student, paper)
    backend.services.payment_gateway.approve_charge(payment_id, backend.clock.now())
    await refresh_registration(student, registration)
    return payment_id


async def read_registration_status(student, paper):
    registration = read_json(await student.get(f"/tests/{paper.id}"))["registration"]
    return registration and registration["status"]


async def read_refund(student, payment_id):
    """Return (status, reason) of the payment's refund, or None."""
    refund = read_json(await student.get(f"/payments/{payment_id}"))["refund"]
    return refund and (refund["status"], refund["reason"])


async def cancel_paper(backend, paper, reason="The paper leaked"):
    editor = await backend.create_staff("editor")
    return await editor.post(f"/staff/tests/{paper.id}/cancel", json={"reason": reason})
