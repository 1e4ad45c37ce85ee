"""Sends the messages that only say "there is something new" from a background thread, and merges their repeats."""

import logging
import time
from collections.abc import Callable, Hashable
from concurrent.futures import ThreadPoolExecutor
from threading import Lock

from flask import Flask, current_app

from formlane.core.database import run_after_commit

INTERVAL_SECONDS = 0.05

logger = logging.getLogger(__name__)


class Throttle:
    """Starts a call at once when idle. Otherwise it waits for the next interval, in which equal calls run once."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        # The thread starts with the first call, and therefore after gunicorn or Celery has forked.
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="throttle")
        self._lock = Lock()
        self._pending_calls: dict[tuple[Callable[..., None], tuple[Hashable, ...]], None] = {}

    def schedule_call(self, callback: Callable[..., None], *arguments: Hashable) -> None:
        with self._lock:
            if not self._pending_calls:
                self._executor.submit(self._run_pending_calls)
            self._pending_calls[callback, arguments] = None

    def _run_pending_calls(self) -> None:
        with self._lock:
            calls, self._pending_calls = self._pending_calls, {}
        with self._app.app_context():
            for callback, arguments in calls:
                try:
                    callback(*arguments)
                except Exception:
                    logger.exception("The throttled call of %s failed", callback.__name__)
        time.sleep(INTERVAL_SECONDS)


def init_throttling(app: Flask) -> None:
    app.extensions["throttle"] = Throttle(app)


def run_throttled_after_commit(callback: Callable[..., None], *arguments: Hashable) -> None:
    """Like `run_after_commit`, but the caller does not wait, and one call can stand for several transactions."""
    run_after_commit(current_app.extensions["throttle"].schedule_call, callback, *arguments)
