"""Evaluates, publishes and computes statistics, each paper in its own transaction."""

from collections.abc import Awaitable, Callable
from datetime import datetime

import structlog
from sqlalchemy import Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kasauti.core.jobs import Job
from kasauti.core.runtime import Runtime
from kasauti.exam_papers.models import GRACE_PERIOD, ExamPaper, ExamPaperState
from kasauti.results.challenges import IS_OPEN
from kasauti.results.errors import OpenChallengesError
from kasauti.results.evaluation import evaluate_paper
from kasauti.results.models import KeyChallenge, PaperEvaluation
from kasauti.results.publishing import publish_paper
from kasauti.results.statistics import compute_statistics

logger = structlog.get_logger()


async def process_due_papers(
    runtime: Runtime,
    due_papers: Select[ExamPaper],
    claimed_model: type[ExamPaper | PaperEvaluation],
    process: Callable[[AsyncSession, ExamPaper], Awaitable[None]],
) -> int:
    """Claim each due paper by its row in `claimed_model`. One that fails does not delay the others."""
    async with runtime.session_factory() as session:
        paper_ids = (
            await session.scalars(due_papers.with_only_columns(ExamPaper.id).order_by(ExamPaper.end_at))
        ).all()

    claim = due_papers.with_for_update(of=claimed_model, key_share=True, skip_locked=True)
    completed_count = 0
    for paper_id in paper_ids:
        try:
            async with runtime.session_factory.begin() as session:
                paper = await session.scalar(claim.where(ExamPaper.id == paper_id))
                if paper is None:
                    continue
                await process(session, paper)
            completed_count += 1
        except OpenChallengesError:
            logger.info("publishing deferred by a concurrent challenge", exam_paper_id=str(paper_id))
        except Exception:
            logger.exception("results job failed and will be retried", exam_paper_id=str(paper_id))
    return completed_count


def select_papers_to_publish(now: datetime) -> Select[ExamPaper]:
    return select(ExamPaper).where(
        ExamPaper.stored_state == ExamPaperState.EVALUATED,
        ExamPaper.results_at <= now,
        ~ExamPaper.is_results_held,
        ~exists().where(KeyChallenge.exam_paper_id == ExamPaper.id, IS_OPEN),
    )


async def evaluate_closed_papers(runtime: Runtime) -> int:
    now = runtime.clock.now()
    due_papers = select(ExamPaper).where(
        ExamPaper.stored_state == ExamPaperState.SCHEDULED, ExamPaper.end_at < now - GRACE_PERIOD
    )
    return await process_due_papers(
        runtime, due_papers, ExamPaper, lambda session, paper: evaluate_paper(session, paper, now)
    )


async def publish_due_papers(runtime: Runtime) -> int:
    now = runtime.clock.now()
    return await process_due_papers(
        runtime,
        select_papers_to_publish(now),
        ExamPaper,
        lambda session, paper: publish_paper(session, paper, now),
    )


async def compute_due_statistics(runtime: Runtime) -> int:
    due_papers = (
        select(ExamPaper)
        .join(PaperEvaluation, PaperEvaluation.exam_paper_id == ExamPaper.id)
        .where(~PaperEvaluation.has_statistics)
    )
    return await process_due_papers(runtime, due_papers, PaperEvaluation, compute_statistics)


JOBS = [
    Job("evaluate_closed_papers", interval_sec=5, run=evaluate_closed_papers),
    Job("publish_due_papers", interval_sec=5, run=publish_due_papers),
    Job("compute_due_statistics", interval_sec=5, run=compute_due_statistics),
]
