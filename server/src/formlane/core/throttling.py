"""Runs the follow-up work of commits in background threads, and merges its repeats. A crash may lose such work."""

import logging
import time
from collections.abc import Callable, Hashable
from concurrent.futures import ThreadPoolExecutor
from functools import cache, partial
from threading import Lock

from flask import Flask, current_app

from formlane.core.database import run_after_commit

DEFAULT_INTERVAL_SECONDS = 0.05

logger = logging.getLogger(__name__)


class Throttle:
    """Calls `callback` at once when idle. Otherwise a call waits for the next interval, where equal calls run once."""

    def __init__(self, app: Flask, callback: Callable[..., object], interval_seconds: float) -> None:
        self._app = app
        self._callback = callback
        self._interval_seconds = interval_seconds
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix=callback.__name__)
        self._lock = Lock()
        self._pending_arguments: dict[tuple[Hashable, ...], None] = {}

    def schedule_call(self, *arguments: Hashable) -> None:
        with self._lock:
            if not self._pending_arguments:
                self._executor.submit(self._run_pending_calls)
            self._pending_arguments[arguments] = None

    def _run_pending_calls(self) -> None:
        with self._lock:
            pending_arguments, self._pending_arguments = self._pending_arguments, {}
        with self._app.app_context():
            for arguments in pending_arguments:
                try:
                    self._callback(*arguments)
                except Exception:
                    logger.exception("The throttled call of %s failed", self._callback.__name__)
        time.sleep(self._interval_seconds)


def init_throttling(app: Flask) -> None:
    # Each callback's thread starts with its first call, and therefore after gunicorn or Celery has forked.
    app.extensions["get_throttle"] = cache(partial(Throttle, app))


def run_throttled_after_commit(
    callback: Callable[..., None], *arguments: Hashable, interval_seconds: float = DEFAULT_INTERVAL_SECONDS
) -> None:
    """Like `run_after_commit`, but nobody waits for the module-level `callback`, and one call serves many commits."""
    run_after_commit(current_app.extensions["get_throttle"](callback, interval_seconds).schedule_call, *arguments)
