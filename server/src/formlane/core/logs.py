"""JSON logs. URLs, bodies and exception messages can hold tokens and field values, so none of them is logged."""

import logging
import re
import secrets
import time
import traceback
from datetime import UTC, datetime
from typing import Any

import msgspec
from celery import current_task
from flask import Flask, Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{16,36}")

request_logger = logging.getLogger("formlane.requests")


def describe_exception(error: BaseException) -> dict[str, Any]:
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if error.__cause__:
        description["cause"] = describe_exception(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {"time": datetime.fromtimestamp(record.created, UTC), "level": record.levelname, "logger": record.name}
        if has_request_context():
            entry["requestId"] = g.get("request_id")
        if current_task:
            entry["task"] = current_task.name
        # Flask, gunicorn and Celery put the URL or the exception's text into the message of such a record.
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        else:
            entry["message"] = record.getMessage()
        return msgspec.json.encode(entry | getattr(record, "attributes", {})).decode()


def configure_json_logging() -> None:
    """Write the records of the application, Celery and gunicorn to standard error, one JSON object per line."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("formlane").setLevel(logging.INFO)
    logging.getLogger("gunicorn.error").handlers = [handler]


def start_request() -> None:
    g.request_start_time = time.perf_counter()
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else secrets.token_hex(16)


def log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    attributes = {
        "method": request.method,
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    request_logger.info("request", extra={"attributes": attributes})
    return response


def init_request_logging(app: Flask) -> None:
    """Call this before any other hook is registered, so that the logged status includes the commit."""
    app.before_request(start_request)
    app.after_request(log_request)
