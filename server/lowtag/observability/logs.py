"""JSON logs on standard error. They hold no value that a user sent.

Any exception's message can quote input: PostgreSQL names the duplicate email address, and an SMTP
server the recipient. An exception is therefore logged as its type and stack, without its message.
"""

import logging
import sys
import traceback
from typing import Any

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def describe_exception(error: BaseException) -> dict[str, Any]:
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }


def list_exceptions(error: BaseException) -> list[BaseException]:
    """Return `error`, its causes and the members of its groups, each once."""
    errors = [error]
    for current in errors:
        members = current.exceptions if isinstance(current, BaseExceptionGroup) else ()
        for related in (current.__cause__ or current.__context__, *members):
            if related is not None and related not in errors:
                errors.append(related)
    return errors


def add_exceptions(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["exceptions"] = [describe_exception(item) for item in list_exceptions(error)]
    return event


def remove_quoted_values(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Libraries quote an exception in the arguments or the later lines of their message."""
    record: logging.LogRecord = event["_record"]
    message = str(record.msg)
    arguments = event.pop("positional_args", None)
    if arguments and isinstance(arguments, tuple) and not record.exc_info:
        message %= tuple(
            type(item).__name__ if isinstance(item, BaseException) else item for item in arguments
        )
    event["event"] = message.strip().partition("\n")[0]
    return event


def create_formatter() -> logging.Formatter:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso", utc=True),
        add_exceptions,
        structlog.stdlib.ProcessorFormatter.remove_processors_meta,
        structlog.processors.JSONRenderer(),
    ]
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[remove_quoted_values], processors=processors, pass_foreign_args=True
    )


def configure_logging(level: str) -> None:
    """`level` applies to Lowtag's loggers. Below WARNING, libraries log whole URLs."""
    handler = logging.StreamHandler()
    handler.setFormatter(create_formatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("lowtag").setLevel(level)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.setLevel(logging.WARNING)
        logger.propagate = name != "uvicorn.access"
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
