"""The definition of a periodic background job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from kasauti.core.metrics import JOB_FAILURES, JOB_LAST_COMPLETION
from kasauti.core.runtime import Runtime


@dataclass(frozen=True)
class Job:
    """`run` processes one batch of due rows and returns how many it completed.

    It is called again until it returns 0, so a row that failed must no longer be due. It claims rows
    with FOR UPDATE SKIP LOCKED, because any number of workers may run it concurrently.
    """

    name: str
    interval_sec: int
    run: Callable[[Runtime], Awaitable[int]]


async def run_job_to_completion(job: Job, runtime: Runtime) -> int:
    total_count = 0
    with JOB_FAILURES.labels(job.name).count_exceptions():
        while batch_count := await job.run(runtime):
            total_count += batch_count
    JOB_LAST_COMPLETION.labels(job.name).set_to_current_time()
    return total_count
