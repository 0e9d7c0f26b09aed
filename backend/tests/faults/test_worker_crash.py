"""A table lock stops the worker inside a job's transaction, so each SIGKILL hits a known statement."""

import asyncio
import contextlib
from datetime import timedelta

import pytest
from sqlalchemy import select, text, update

from kasauti.exam_papers.models import ExamPaper
from kasauti.notifications.models import Notification
from kasauti.payments.models import Payment, Refund, RefundStatus
from kasauti.payments.polling import BATCH_SIZE
from kasauti.results.evaluation import evaluate_paper
from kasauti.results.models import AttemptResult
from kasauti.wallet.models import WalletTransaction
from tests.faults.deployment import CONDITION_TIMEOUT_SEC, fetch_balanced_totals, wait_until
from tests.support.backend import read_json
from tests.support.exam_papers import create_scheduled_paper
from tests.support.registrations import cancel_paper, register_students
from tests.support.results import build_answer_rows, build_prize_bands, create_attempted_paper

pytestmark = pytest.mark.faults

# The tables that a session has written in its transaction, once it waits for a lock.
SELECT_WRITTEN_TABLES = text("""
    SELECT CAST(CAST(relation AS regclass) AS text) FROM pg_locks
    WHERE granted AND mode = 'RowExclusiveLock' AND pid IN (
        SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
        WHERE NOT granted AND datname = current_database()
    )
""")


@contextlib.asynccontextmanager
async def block_worker_before_write(backend, deployment, blocked_model, written_model):
    """Yield a worker that has uncommitted rows of `written_model` and is about to write `blocked_model`."""

    async def is_blocked():
        return written_model.__tablename__ in await backend.fetch_all(SELECT_WRITTEN_TABLES)

    async with backend.begin_transaction() as session:
        await session.execute(text(f"LOCK TABLE {blocked_model.__tablename__} IN SHARE MODE"))
        worker = deployment.start_worker()
        await wait_until(is_blocked)
        yield worker


async def kill_worker_before_write(backend, deployment, blocked_model, written_model):
    async with block_worker_before_write(backend, deployment, blocked_model, written_model) as worker:
        worker.kill()


async def list_notified_user_ids(backend, kind):
    return sorted(await backend.fetch_all(select(Notification.user_id).filter_by(kind=kind)))


@pytest.fixture
async def attempted(backend, deployment):
    """A paper whose results are due."""
    return await create_attempted_paper(
        backend,
        build_answer_rows(4, 3, 3, 1),
        start_at=backend.clock.now() - timedelta(days=1),
        prize_bands=build_prize_bands({75: 500, 25: 100}),
    )


async def assert_next_worker_publishes_once(backend, deployment, attempted):
    deployment.start_worker()
    await wait_until(lambda: backend.fetch_all(select(ExamPaper).filter_by(stored_state="published")))

    assert await attempted.read_field("percentile") == [75, 25, 25, 0]
    assert (await fetch_balanced_totals(backend)).wallet_balances_inr == 700
    participant_ids = sorted(participant.student.id for participant in attempted.participants)
    assert await list_notified_user_ids(backend, "result_published") == participant_ids


async def test_worker_killed_during_evaluation_leaves_no_partial_result(backend, deployment, attempted):
    await kill_worker_before_write(backend, deployment, ExamPaper, written_model=AttemptResult)

    assert await backend.fetch_all(select(AttemptResult)) == []
    await assert_next_worker_publishes_once(backend, deployment, attempted)


async def test_worker_killed_during_publishing_credits_each_prize_once(backend, deployment, attempted):
    async with backend.begin_transaction() as session:
        await evaluate_paper(session, attempted.paper, backend.clock.now())

    await kill_worker_before_write(backend, deployment, ExamPaper, written_model=WalletTransaction)

    assert (await fetch_balanced_totals(backend)).wallet_balances_inr == 0
    await assert_next_worker_publishes_once(backend, deployment, attempted)


async def test_worker_killed_during_refunds_refunds_each_payment_once(backend, deployment, tmp_path):
    journal_path = tmp_path / "refunds.txt"
    journal_path.touch()
    deployment.variables |= {
        "PAYMENT_GATEWAY": "tests.faults.gateways:JournalGateway",
        "REFUND_JOURNAL_PATH": str(journal_path),
    }
    paper = await create_scheduled_paper(backend)
    students = [await backend.create_student() for _ in range(BATCH_SIZE + 5)]
    await register_students(backend, students, paper)
    read_json(await cancel_paper(backend, paper))
    pending_refunds = select(Refund).filter_by(status=RefundStatus.PENDING)

    await kill_worker_before_write(backend, deployment, Notification, written_model=Refund)

    # The processor has refunded one batch, and the database has recorded none of it.
    assert len(journal_path.read_text().splitlines()) == BATCH_SIZE
    assert len(await backend.fetch_all(pending_refunds)) == len(students)

    async with backend.begin_transaction() as session:
        # Expire the killed worker's claims instead of waiting for them.
        await session.execute(update(Refund).values(next_check_at=backend.clock.now()))
    deployment.start_worker()

    async def are_refunds_settled():
        return not await backend.fetch_all(pending_refunds)

    await wait_until(are_refunds_settled)
    refunded_payment_ids = [line.split()[0] for line in journal_path.read_text().splitlines()]
    assert sorted(refunded_payment_ids) == sorted(map(str, await backend.fetch_all(select(Payment.id))))
    assert (await fetch_balanced_totals(backend)).refunded_inr == len(students) * paper.fee_inr
    assert await list_notified_user_ids(backend, "payment_refunded") == sorted(
        student.id for student in students
    )


@pytest.mark.usefixtures("attempted")
async def test_worker_stopped_during_a_job_rolls_back_and_logs_no_error(backend, deployment):
    async with block_worker_before_write(backend, deployment, ExamPaper, AttemptResult) as worker:
        worker.process.terminate()
        exit_status = await asyncio.to_thread(worker.process.wait, CONDITION_TIMEOUT_SEC)

    assert exit_status == 0
    assert [record for record in worker.read_log_records() if record["level"] == "error"] == []
    assert await backend.fetch_all(select(AttemptResult)) == []
