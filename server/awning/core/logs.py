"""Log configuration. Every record carries the id of the request that caused it."""

import logging
from contextvars import ContextVar
from typing import Any

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def build_log_config(log_level: str) -> dict[str, Any]:
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "line": {
                "format": "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s",
                "datefmt": "%Y-%m-%dT%H:%M:%S%z",
            }
        },
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "line", "filters": [add_request_id]}},
        # Below WARNING, libraries log URLs and query parameters.
        "root": {"handlers": ["stderr"], "level": "WARNING"},
        "loggers": {
            "awning": {"level": log_level.upper()},
            "uvicorn.error": {"level": log_level.upper()},
            # The scheduler warns each time a job outlasts its interval, which any backlog causes.
            "apscheduler.scheduler": {"level": "ERROR"},
        },
    }
