"""Every process writes its log to standard error, as one JSON object per line."""

import logging

import structlog

from roadstead.config import get_settings

# The keys of `extra` that are written. Libraries attach others, such as a task's arguments.
EXTRA_KEYS = ["method", "route", "status", "close_code", "duration_ms"]


def build_log_handler() -> logging.Handler:
    handler = logging.StreamHandler()
    handler.addFilter(_is_safe_record)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ExtraAdder(EXTRA_KEYS),
                # Unlike structlog's dict_tracebacks, this prints no local variables.
                structlog.processors.format_exc_info,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    return handler


def configure_logging() -> None:
    logging.basicConfig(level=get_settings().log_level, handlers=[build_log_handler()])
    logging.captureWarnings(True)

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Uvicorn's access log prints request paths, and the OsmAnd path holds a device token.
    logging.getLogger("uvicorn.access").handlers.clear()
    logging.getLogger("uvicorn.access").propagate = False


def _is_safe_record(record: logging.LogRecord) -> bool:
    """Reject the library records that can hold a token."""
    if record.levelno < logging.INFO:
        # At DEBUG, libraries print HTTP headers and WebSocket frames.
        return record.name.startswith("roadstead.")
    # Uvicorn prints the URL of each WebSocket handshake outside its access log.
    return '"WebSocket %s"' not in str(record.msg)
