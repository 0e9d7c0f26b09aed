"""Prometheus metrics. Each process serves its own on a separate port."""

from prometheus_client import Counter, Gauge, Histogram

REQUEST_DURATION = Histogram(
    "kasauti_request_duration_seconds",
    "Time to answer an HTTP request.",
    ["route", "status"],
    buckets=[0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10],
)
JOB_LAST_COMPLETION = Gauge(
    "kasauti_job_last_completion_timestamp_seconds",
    "When a job last found no due row. Its lag is the time since then.",
    ["job"],
)
JOB_FAILURES = Counter("kasauti_job_failures", "Runs of a job that raised an exception.", ["job"])
LOGGED_ERRORS = Counter(
    "kasauti_logged_errors", "Log records at level ERROR, which include failures that a job caught."
)
