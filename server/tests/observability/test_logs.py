import json
import logging

import pytest

from lowtag.observability.logs import create_formatter

EMAIL = "dana@shopper.example"


def format_record(message, *arguments, error=None):
    exc_info = error and (type(error), error, error.__traceback__)
    record = logging.LogRecord("library", logging.ERROR, "", 0, message, arguments, exc_info)
    return create_formatter().format(record)


@pytest.fixture
def error():
    error = RuntimeError(EMAIL)
    error.__cause__ = ExceptionGroup(EMAIL, [KeyError(EMAIL)])
    return error


def test_exception_messages_are_omitted(error):
    assert EMAIL not in format_record("Task raised %r", error, error=error)


def test_exception_is_logged_with_the_types_of_its_causes(error):
    exceptions = json.loads(format_record("Task failed", error=error))["exceptions"]

    assert [item["type"] for item in exceptions] == [
        "builtins.RuntimeError",
        "builtins.ExceptionGroup",
        "builtins.KeyError",
    ]


def test_exception_among_the_arguments_is_replaced_with_its_type(error):
    line = format_record("Cannot connect to %s: %s", "redis", error)

    assert json.loads(line)["event"] == "Cannot connect to redis: RuntimeError"


def test_details_after_the_first_line_are_omitted():
    assert EMAIL not in format_record(f"Task exception was never retrieved\nfuture: {EMAIL}")
