"""Every background job, and the timer that runs them."""

import asyncio
import contextlib
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from kasauti.accounts import jobs as account_jobs
from kasauti.attempts import jobs as attempt_jobs
from kasauti.core.jobs import Job, run_job_to_completion
from kasauti.core.runtime import Runtime
from kasauti.insights import jobs as insight_jobs
from kasauti.moderation import jobs as moderation_jobs
from kasauti.questions import jobs as question_jobs
from kasauti.registrations import jobs as registration_jobs
from kasauti.results import jobs as result_jobs
from kasauti.services import Services
from kasauti.uploads import jobs as upload_jobs


def build_jobs(services: Services) -> list[Job]:
    """Return the jobs in the order in which one's output becomes another's input."""
    return [
        *account_jobs.JOBS,
        *moderation_jobs.JOBS,
        *upload_jobs.JOBS,
        *question_jobs.JOBS,
        *registration_jobs.build_jobs(services.payment_gateway),
        *attempt_jobs.JOBS,
        *result_jobs.JOBS,
        *insight_jobs.build_jobs(services.insight_engine),
    ]


async def run_due_jobs(runtime: Runtime, services: Services) -> None:
    for job in build_jobs(services):
        await run_job_to_completion(job, runtime)


async def run_scheduled_job(job: Job, runtime: Runtime) -> None:
    # A shutdown cancels the running jobs, which APScheduler would log as failures.
    with contextlib.suppress(asyncio.CancelledError):
        await run_job_to_completion(job, runtime)


def create_scheduler(runtime: Runtime, services: Services) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job in build_jobs(services):
        scheduler.add_job(
            run_scheduled_job,
            "interval",
            args=[job, runtime],
            name=job.name,
            seconds=job.interval_sec,
            next_run_time=datetime.now(UTC),
        )
    return scheduler
