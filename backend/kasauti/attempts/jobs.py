from sqlalchemy import select, update

from kasauti.attempts.models import Attempt, AttemptState
from kasauti.core.jobs import Job
from kasauti.core.runtime import Runtime
from kasauti.exam_papers.models import ExamPaper

# A sync waits for the batch that holds its attempt, so batches stay short.
AUTO_SUBMIT_BATCH_SIZE = 1000


async def auto_submit_attempts(runtime: Runtime) -> int:
    due = (
        select(Attempt.id, ExamPaper.end_at)
        .join(ExamPaper, ExamPaper.id == Attempt.exam_paper_id)
        .where(Attempt.state == AttemptState.IN_PROGRESS, ExamPaper.end_at <= runtime.clock.now())
        .limit(AUTO_SUBMIT_BATCH_SIZE)
        .with_for_update(of=Attempt, key_share=True, skip_locked=True)
        .cte()
    )
    async with runtime.engine.begin() as connection:
        result = await connection.execute(
            update(Attempt)
            .where(Attempt.id == due.c.id)
            .values(state=AttemptState.AUTO_SUBMITTED, submitted_at=due.c.end_at)
        )
    return result.rowcount


JOBS = [Job("auto_submit_attempts", interval_sec=5, run=auto_submit_attempts)]
