from datetime import timedelta

from kasauti.accounts.models import TargetExam
from kasauti.syllabus.service import SYLLABUS
from tests.support.backend import read_error, read_json
from tests.support.exam_papers import create_draft_paper, create_scheduled_paper
from tests.support.registrations import cancel_paper, register_student, register_students, start_checkout


async def list_titles(student, **parameters):
    return [item["title"] for item in read_json(await student.get("/tests", params=parameters))["items"]]


async def test_acceptance_1_list_holds_only_the_target_exam(backend, student):
    await create_scheduled_paper(backend, title="NEET paper", exam=TargetExam.NEET)
    assert await list_titles(student) == []

    await create_scheduled_paper(backend, title="JEE paper")
    assert await list_titles(student) == ["JEE paper"]


async def test_list_holds_live_and_upcoming_tests_soonest_first(backend, student):
    now = backend.clock.now()
    for title, offset_min in [("Later", 90), ("Ended", -60), ("Live", -5), ("Next", 10)]:
        await create_scheduled_paper(backend, title=title, start_at=now + timedelta(minutes=offset_min))
    await cancel_paper(backend, await create_scheduled_paper(backend, title="Cancelled"))

    first_page = read_json(await student.get("/tests", params={"limit": 2}))

    assert [(item["title"], item["state"]) for item in first_page["items"]] == [
        ("Live", "live"),
        ("Next", "scheduled"),
    ]
    assert await list_titles(student, cursor=first_page["nextCursor"]) == ["Later"]


async def test_draft_is_hidden_even_after_cancellation(backend, student):
    draft = await create_draft_paper(backend, questions=2)
    assert await list_titles(student) == []
    assert read_error(await student.get(f"/tests/{draft.id}")) == (404, "not_found")

    read_json(await cancel_paper(backend, draft))
    assert read_error(await student.get(f"/tests/{draft.id}")) == (404, "not_found")


async def test_registered_filter_covers_every_exam_and_skips_pending_payments(backend, student, paper):
    await start_checkout(student, paper)
    neet_paper = await create_scheduled_paper(backend, title="NEET paper", exam=TargetExam.NEET)
    await register_student(backend, student, neet_paper)

    assert await list_titles(student, filter="registered") == ["NEET paper"]


async def test_full_syllabus_filter(backend, student, paper):
    await create_scheduled_paper(backend, title="Full", is_full_syllabus=True)

    assert await list_titles(student, filter="full_syllabus") == ["Full"]


async def test_registrations_of_others_are_counted_but_not_shown(backend, student, paper):
    await register_students(backend, [await backend.create_student() for _ in range(2)], paper)
    await start_checkout(await backend.create_student(), paper)

    [item] = read_json(await student.get("/tests"))["items"]

    assert (item["registeredCount"], item["registration"]) == (2, None)


async def test_detail_has_coverage_experts_and_prizes_but_no_question_text(backend, student):
    author = await backend.create_staff("expert", display_name="Author", credentials="MSc Physics")
    question = {"subject": "Physics", "topic": "Kinematics", "text": "Confidential stem"}
    bands = [{"minPercentile": 90, "prizeInr": 500}]
    paper = await create_scheduled_paper(backend, questions=[question], author=author, prize_bands=bands)

    response = await student.get(f"/tests/{paper.id}")

    detail = read_json(response)
    assert "Confidential" not in response.text
    assert detail["coverage"][0]["coveredUnitCount"] == 1
    assert len(detail["coverage"][0]["units"]) == len(SYLLABUS[TargetExam.JEE]["Physics"])
    assert detail["experts"][0]["credentials"] == "MSc Physics"
    assert detail["prizeProjections"][0]["minParticipantCount"] == 10
