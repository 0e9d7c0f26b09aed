import asyncio

import pytest
from sqlalchemy import select, update

from dev.insight_engine import FIXED_TIPS, FakeInsightEngine
from kasauti.exam_papers.models import FrozenQuestion
from kasauti.insights.jobs import LEASE_DURATION, claim_due_reports, generate_due_reports
from kasauti.insights.models import PaperCalibration, PerformanceReport
from kasauti.insights.reports import delete_user_performance_reports
from kasauti.insights.routes import RETRY_LIMIT
from kasauti.syllabus.service import HINDI_NAMES
from tests.support.backend import read_error, read_json
from tests.support.insights import generate_report
from tests.support.results import CORRECT, SKIPPED, WRONG, create_evaluated_paper, create_published_paper

QUESTIONS = [{"topic": "Kinematics"}] * 2 + [{"subject": "Mathematics", "topic": "Integral Calculus"}] * 2
ANSWERS = [CORRECT, CORRECT, WRONG, SKIPPED]


@pytest.fixture
async def participant(backend):
    published = await create_published_paper(backend, [ANSWERS, [CORRECT] * 4], questions=QUESTIONS)
    return published.participants[0]


async def test_report_names_weak_topics_and_strengths(backend, participant):
    report = await generate_report(backend, participant)

    assert report["status"] == "ready"
    assert report["subjectStats"] == [
        {"subject": "Physics", "correct": 2, "wrong": 0, "skipped": 0},
        {"subject": "Mathematics", "correct": 0, "wrong": 1, "skipped": 1},
    ]
    assert (report["weakTopics"], report["strengths"]) == (["Integral Calculus"], ["Kinematics"])
    assert report["tips"][0].startswith(
        "Revise Integral Calculus. You got 0 of 2 right, which cost you 9 marks"
    )


async def test_report_compares_with_the_fitted_answers_of_other_participants(backend):
    rivals = [[CORRECT, CORRECT, CORRECT, WRONG]] * 11
    published = await create_published_paper(backend, [[WRONG, CORRECT, CORRECT, SKIPPED], *rivals])

    content = (await generate_report(backend, published.participants[0]))["content"]

    assert content["summary"]["title"] == "5 more marks were within reach"
    assert content["findings"][0]["questions"] == [{"questionId": published.question_ids[0], "number": 1}]
    assert (content["percentile"], content["reachablePercentile"]) == (0, 91.67)


async def test_publishing_generates_no_report_and_fits_no_model(backend, participant):
    assert await backend.fetch_all(select(PerformanceReport)) == []
    assert await backend.fetch_all(select(PaperCalibration)) == []
    assert (await participant.read("/report"))["status"] == "generating"


async def test_acceptance_12_failed_report_lists_tips_after_retry(backend, participant):
    engine = FakeInsightEngine(is_failing=True)
    backend.replace_services(insight_engine=engine)
    failed_report = await generate_report(backend, participant)
    assert (failed_report["status"], failed_report["tips"]) == ("failed", [])

    engine.is_failing = False
    assert read_json(await participant.request("POST", "/report/retry"))["status"] == "generating"
    report = await generate_report(backend, participant)

    assert report["tips"] == [f"{tip.title}. {tip.body}" for tip in FIXED_TIPS]


async def test_retry_keeps_a_ready_report(backend, participant):
    report = await generate_report(backend, participant)

    assert read_json(await participant.request("POST", "/report/retry")) == report


async def test_retries_are_rate_limited(participant):
    for _ in range(RETRY_LIMIT.max_count):
        read_json(await participant.request("POST", "/report/retry"))

    assert read_error(await participant.request("POST", "/report/retry")) == (429, "rate_limit_exceeded")


async def test_tips_follow_the_current_language(backend, participant):
    english_report = await generate_report(backend, participant)
    read_json(await participant.student.patch("/me", json={"language": "hi"}))

    hindi_report = await generate_report(backend, participant)

    assert hindi_report["tips"][0].startswith(f"{HINDI_NAMES['Integral Calculus']} दोहराएँ")
    assert await participant.read("/report", language="en") == english_report


async def test_mastery_covers_earlier_tests_and_not_later_ones(backend, participant):
    later = await create_published_paper(
        backend, [ANSWERS], questions=QUESTIONS, students=[participant.student]
    )

    reports = [await generate_report(backend, each) for each in (participant, later.participants[0])]

    units = [report["content"]["weakUnits"][0] for report in reports]
    assert [(unit["testCount"], unit["questionCount"]) for unit in units] == [(1, 2), (2, 4)]


async def test_blank_attempt_of_the_only_participant_gets_a_report(backend):
    published = await create_published_paper(backend, [[]], questions=4)

    report = await generate_report(backend, published.participants[0])

    assert (report["status"], report["weakTopics"], len(report["tips"])) == ("ready", [], 3)


async def test_voided_question_is_no_weakness(backend, participant):
    async with backend.begin_transaction() as session:
        await session.execute(update(FrozenQuestion).filter_by(subject="Mathematics").values(is_voided=True))

    report = await generate_report(backend, participant)

    assert (report["status"], report["weakTopics"]) == ("ready", [])


async def test_report_of_a_stopped_worker_is_generated_after_its_lease(backend, participant):
    await participant.read("/report")
    await claim_due_reports(backend.runtime)
    assert (await generate_report(backend, participant))["status"] == "generating"

    await backend.advance_to(backend.clock.now() + LEASE_DURATION)

    assert (await participant.read("/report"))["status"] == "ready"


async def test_concurrent_workers_generate_each_report_once(backend):
    participants = (await create_published_paper(backend, [ANSWERS] * 6)).participants
    await asyncio.gather(*(participant.read("/report") for participant in participants * 2))

    engine = backend.services.insight_engine
    counts = await asyncio.gather(*(generate_due_reports(engine, backend.runtime) for _ in range(2)))

    assert sum(counts) == 6
    assert set(await backend.fetch_all(select(PerformanceReport.status))) == {"ready"}


async def test_report_is_refused_before_publishing(backend):
    participant = (await create_evaluated_paper(backend, [ANSWERS])).participants[0]

    assert read_error(await participant.request("GET", "/report")) == (409, "results_not_published")


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "report"), ("POST", "report/retry"), ("GET", "prediction")]
)
async def test_attempt_of_another_student_is_not_found(participant, student, method, path):
    response = await student.request(method, f"/attempts/{participant.attempt_id}/{path}")

    assert read_error(response) == (404, "not_found")


async def test_deleting_a_users_reports_keeps_those_of_others(backend):
    deleted, kept = (await create_published_paper(backend, [ANSWERS] * 2)).participants
    for participant in (deleted, kept):
        await participant.read("/report")

    async with backend.begin_transaction() as session:
        await delete_user_performance_reports(session, deleted.student.id)

    assert list(map(str, await backend.fetch_all(select(PerformanceReport.attempt_id)))) == [kept.attempt_id]
