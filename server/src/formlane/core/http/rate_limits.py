"""Request counters that all API processes share through Redis.

This uses `limits` without Flask-Limiter, whose hooks take 5% of every short request, limited or not.
"""

import logging
import time
from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import Flask, Response, after_this_request, current_app, request
from limits import parse_many
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError
from werkzeug.exceptions import TooManyRequests

from formlane.core.settings import Settings
from formlane.core.task_queue import REDIS_TIMEOUT_OPTIONS

REDIS_RETRY_INTERVAL_SECONDS = 10

View = Callable[..., Any]

logger = logging.getLogger(__name__)


class RequestCounters:
    """While Redis is unavailable, each process enforces the same limits with its own counters."""

    def __init__(self, settings: Settings) -> None:
        key_prefix = f"{settings.redis_key_prefix}:rate-limits"
        storage = storage_from_string(settings.redis_url, key_prefix=key_prefix, **REDIS_TIMEOUT_OPTIONS)
        self.shared_limiter = FixedWindowRateLimiter(storage)
        self.local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self.redis_retry_time = 0.0

    def run_operation(self, operation: Callable[[RateLimiter], bool]) -> bool:
        if time.monotonic() >= self.redis_retry_time:
            try:
                return operation(self.shared_limiter)
            except RedisError:
                logger.warning("Rate limits use this process's counters, because Redis is unavailable")
                self.redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
        return operation(self.local_limiter)


def get_client_address() -> str:
    return request.remote_addr or ""


def build_rate_limit(
    rate: str, get_key: Callable[[], str] = get_client_address, is_counted: Callable[[Response], bool] | None = None
) -> Callable[[View], View]:
    """Return a view decorator. Each view counts the requests of each key: all, or those that `is_counted` accepts."""
    limits = parse_many(rate)

    def admit_request() -> bool:
        counters: RequestCounters = current_app.extensions["request_counters"]
        key = f"{request.endpoint}/{get_key()}"

        def count_request() -> bool:
            return counters.run_operation(lambda limiter: all(limiter.hit(limit, key) for limit in limits))

        if is_counted is None:
            return count_request()

        @after_this_request
        def count_response(response: Response) -> Response:
            if is_counted(response):
                count_request()
            return response

        return counters.run_operation(lambda limiter: all(limiter.test(limit, key) for limit in limits))

    def limit_view(view: View) -> View:
        @wraps(view)
        def call_view(*args: Any, **kwargs: Any) -> Any:
            if not admit_request():
                raise TooManyRequests(f"The request exceeds the limit of {rate}")
            return view(*args, **kwargs)

        return call_view

    return limit_view


def is_failed_attempt(response: Response) -> bool:
    return 400 <= response.status_code < 500 and response.status_code != 429


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.extensions["request_counters"] = RequestCounters(settings)
