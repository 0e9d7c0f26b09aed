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
