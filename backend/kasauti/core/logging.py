"""JSON log lines on standard error, from structlog and from libraries that use `logging`."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

from kasauti.core.metrics import LOGGED_ERRORS

# httpx logs each URL, which for Kannel holds a password and a code. APScheduler logs every run.
QUIET_LOGGER_NAMES = ["httpx", "apscheduler"]
# PostgreSQL quotes the failing row or input here. It ends at SQLAlchemy's statement or the next traceback.
DATABASE_DETAIL_PATTERN = re.compile(
    r"\n(DETAIL|CONTEXT):  .*?(?=\n\[SQL: |\n\nThe above exception|\n\nDuring handling|\Z)", re.DOTALL
)


def remove_row_values(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    if "exception" in event:
        event["exception"] = DATABASE_DETAIL_PATTERN.sub("", event["exception"])
    return event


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
        remove_row_values,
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
