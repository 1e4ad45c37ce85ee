"""Request counters that all API processes share through Redis. A limit is per client address by default."""

from collections.abc import Callable
from typing import Any

from flask import Flask, current_app, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug import Response

from formlane.core.settings import Settings
from formlane.core.task_queue import REDIS_TIMEOUT_OPTIONS

View = Callable[..., Any]

limiter = Limiter(key_func=get_remote_address)


def build_rate_limit(rate: str, **options: Any) -> Callable[[View], View]:
    """Return the view decorator for Flask-Limiter's `limit(rate, **options)`."""

    def limit_view(view: View) -> View:
        view.has_rate_limit = True  # type: ignore[attr-defined]
        return limiter.limit(rate, **options)(view)

    return limit_view


@limiter.request_filter
def is_unlimited_request() -> bool:
    """Otherwise, Flask-Limiter looks for limits in every request, which takes 7% of a short one."""
    return not hasattr(current_app.view_functions.get(request.endpoint or ""), "has_rate_limit")


def is_failed_attempt(response: Response) -> bool:
    """As `deduct_when`, makes a limit count only refused requests."""
    return 400 <= response.status_code < 500 and response.status_code != 429


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"key_prefix": f"{settings.redis_key_prefix}:rate-limits", **REDIS_TIMEOUT_OPTIONS},
        # While Redis is unavailable, each process enforces the same limits with its own counters.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)
