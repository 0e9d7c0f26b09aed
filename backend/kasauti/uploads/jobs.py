from kasauti.core.jobs import Job

JOBS: list[Job] = []
