"""JSON log lines on standard error, from structlog and from libraries that use `logging`."""

import logging

import structlog
from structlog.typing import Processor

from kasauti.core.metrics import LOGGED_ERRORS

# httpx logs each URL, which for Kannel holds a password and a code. APScheduler logs every run.
QUIET_LOGGER_NAMES = ["httpx", "apscheduler"]


def count_error_record(record: logging.LogRecord) -> bool:
    if record.levelno >= logging.ERROR:
        LOGGED_ERRORS.inc()
    return True


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    handler.addFilter(count_error_record)
    logging.captureWarnings(True)
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    for name in QUIET_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.ERROR)
