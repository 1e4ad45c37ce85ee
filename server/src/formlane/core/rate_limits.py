"""Request counters that all API processes share through Redis. A limit is per client address by default."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug import Response

from formlane.core.settings import Settings
from formlane.core.task_queue import REDIS_TIMEOUT_OPTIONS

limiter = Limiter(key_func=get_remote_address)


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
