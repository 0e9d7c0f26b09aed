import asyncio
import csv
import io
from datetime import timedelta

import pytest
from sqlalchemy import select

from kasauti.results import jobs
from kasauti.results.models import PaperEvaluation
from kasauti.results.publishing import publish_paper
from kasauti.results.statistics import compute_statistics
from tests.support.backend import read_error, read_json
from tests.support.notifications import list_notification_kinds
from tests.support.registrations import register_students
from tests.support.results import (
    CORRECT,
    SKIPPED,
    WRONG,
    build_answer_rows,
    build_prize_bands,
    create_attempted_paper,
    create_evaluated_paper,
    create_published_paper,
)
from tests.support.wallet import list_ledger_entries, read_balance

PRIZE_BANDS = build_prize_bands({50: 100})


@pytest.fixture
async def evaluated(backend, student):
    """`student` ranks first of two and wins ₹100."""
    return await create_evaluated_paper(
        backend, build_answer_rows(2, 1), students=[student], prize_bands=PRIZE_BANDS
    )


async def test_acceptance_7_percentile_92_wins_the_highest_band_reached(backend, student):
    attempted = await create_published_paper(
        backend,
        build_answer_rows(2, 3, *[1] * 23),
        students=[student],
        prize_bands=build_prize_bands({90: 500, 75: 100}),
    )

    assert (await attempted.participants[0].read())["percentile"] == 92
    assert read_json(await student.get("/wallet"))["balanceInr"] == 500
    transactions = read_json(await student.get("/wallet/transactions"))["items"]
    assert [(item["type"], item["amountInr"]) for item in transactions] == [("prize", 500)]


async def test_results_publish_at_results_time_and_not_before(backend, student, evaluated):
    await backend.advance_to(evaluated.paper.results_at - timedelta(seconds=1))
    assert await read_balance(backend, student) == 0

    await backend.advance_to(evaluated.paper.results_at)
    assert await read_balance(backend, student) == 100


async def test_publishing_notifies_participants_and_winners(backend, evaluated):
    await backend.advance_to(evaluated.paper.results_at)

    winner, other = (participant.student for participant in evaluated.participants)
    assert await list_notification_kinds(winner) == ["prize_credited", "result_published"]
    assert await list_notification_kinds(other) == ["result_published"]


async def test_concurrent_publishers_credit_one_prize_per_attempt(backend, student, editor, evaluated):
    backend.clock.time = evaluated.paper.results_at

    *_, first_response, second_response = await asyncio.gather(
        *(jobs.publish_due_papers(backend.runtime) for _ in range(2)),
        *(editor.post(f"{evaluated.staff_path}/publish") for _ in range(2)),
    )

    assert read_json(first_response)["state"] == read_json(second_response)["state"] == "published"
    assert await list_ledger_entries(backend, student) == [("prize", 100)]
    assert await read_balance(backend, student) == 100
    assert await list_notification_kinds(student) == ["prize_credited", "result_published"]


async def test_rolled_back_publication_shows_and_pays_nothing(backend, student, evaluated):
    async with backend.runtime.session_factory() as session:
        await publish_paper(session, evaluated.paper, backend.clock.now())
        await session.rollback()

    assert await evaluated.read_field("rank") == [None, None]
    assert await read_balance(backend, student) == 0
    assert await list_notification_kinds(student) == []


async def test_running_statistics_job_does_not_delay_publishing(backend, student):
    attempted = await create_attempted_paper(
        backend, build_answer_rows(2, 1), students=[student], prize_bands=PRIZE_BANDS
    )
    backend.clock.time = attempted.paper.results_at
    await jobs.evaluate_closed_papers(backend.runtime)

    async with backend.begin_transaction() as session:
        await compute_statistics(session, attempted.paper)
        assert await jobs.publish_due_papers(backend.runtime) == 1
        result = await attempted.participants[0].read("/result")

    assert (result["prizeInr"], result["hasStatistics"]) == (100, False)
    assert (result["subjects"][0]["score"], result["subjects"][0]["meanScore"]) == (8, None)
    assert await backend.fetch_all(select(PaperEvaluation.has_statistics)) == [True]


async def test_hold_defers_publishing_until_released(backend, student, editor, evaluated):
    hold_path = f"{evaluated.staff_path}/results-hold"
    read_json(await editor.put(hold_path, json={"isHeld": True}))
    await backend.advance_to(evaluated.paper.results_at)
    assert await read_balance(backend, student) == 0

    read_json(await editor.put(hold_path, json={"isHeld": False}))
    await backend.run_jobs()
    assert await read_balance(backend, student) == 100


async def test_editor_publishes_before_results_time(backend, student, editor, evaluated):
    assert read_json(await editor.post(f"{evaluated.staff_path}/publish"))["state"] == "published"
    assert await read_balance(backend, student) == 100


async def test_unevaluated_paper_cannot_be_published(backend, editor):
    attempted = await create_attempted_paper(backend, build_answer_rows(1))
    await backend.advance_to(attempted.paper.grace_period_ends_at)

    assert read_error(await editor.post(f"{attempted.staff_path}/publish")) == (409, "invalid_test_state")


async def test_cancelled_paper_pays_no_prize(backend, student, editor, evaluated):
    read_json(await editor.post(f"{evaluated.staff_path}/cancel", json={"reason": "The paper leaked."}))
    await backend.advance_to(evaluated.paper.results_at)

    assert await evaluated.read_field("rank") == [None, None]
    assert await read_balance(backend, student) == 0


async def test_preview_shows_fees_payout_and_empty_band(backend, editor):
    attempted = await create_evaluated_paper(
        backend, build_answer_rows(3, 2, 1, 1), prize_bands=build_prize_bands({90: 500, 50: 100})
    )
    students = [participant.student for participant in attempted.participants]
    await register_students(backend, [*students, await backend.create_student()], attempted.paper)

    preview = read_json(await editor.get(f"{attempted.staff_path}/publish-preview"))

    assert (preview["participantCount"], preview["feesInr"], preview["payoutInr"]) == (4, 5 * 49, 200)
    assert [band["winnerCount"] for band in preview["bands"]] == [0, 2]


async def test_export_lists_ranks_and_keeps_names_as_text(backend, editor):
    student = await backend.create_student(display_name="=SUM(A1)")
    attempted = await create_published_paper(
        backend, [[CORRECT, WRONG, SKIPPED], [CORRECT] * 3], students=[student], prize_bands=PRIZE_BANDS
    )

    response = await editor.get(f"{attempted.staff_path}/results-export")

    rows = list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"))))
    assert [row[:8] for row in rows[1:]] == [
        ["1", "Student 2", "12.0", "50.00", "100", "3", "0", "0"],
        ["2", "'=SUM(A1)", "3.0", "0.00", "0", "1", "1", "1"],
    ]
