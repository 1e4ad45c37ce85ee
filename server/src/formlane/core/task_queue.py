"""The Celery application. Each task runs in an application context and commits when it returns."""

import logging
from collections.abc import Hashable, Mapping
from typing import Any

from celery import Celery, Task
from celery.signals import worker_init
from flask import Flask
from kombu.exceptions import OperationalError

from formlane.core.database import commit_transaction, run_after_commit
from formlane.core.garbage_collection import reduce_garbage_collection
from formlane.core.settings import Settings
from formlane.core.throttling import run_throttled_after_commit

# Without timeouts, an unresponsive Redis blocks the sender of a message for more than 40 seconds.
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 0.3, "socket_connect_timeout": 0.3}

logger = logging.getLogger(__name__)


@worker_init.connect
def prepare_worker(**_arguments: Any) -> None:
    reduce_garbage_collection()


def init_task_queue(app: Flask, settings: Settings, interval_seconds_by_task_name: Mapping[str, float]) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context():
                self.run(*args, **kwargs)
                commit_transaction()

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 0,
            # Periodic tasks make up for a lost message, so none is redelivered. With redelivery, a worker
            # that holds unacknowledged messages exits when it loses Redis (kombu 5.7).
            "ack_emulation": False,
            **REDIS_TIMEOUT_OPTIONS,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_publish_retry=False,
        task_ignore_result=True,
        beat_schedule={
            name: {"task": name, "schedule": interval, "options": {"expires": interval}}
            for name, interval in interval_seconds_by_task_name.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def publish_task(task: "Task[..., None]", *arguments: Hashable) -> None:
    try:
        task.delay(*arguments)
    except OperationalError as error:
        logger.warning("Task %s was not enqueued because the broker is unavailable: %s", task.name, error)


def enqueue_after_commit(task: "Task[..., None]", *arguments: Hashable) -> None:
    """Enqueue `task` if the transaction commits. A broker outage drops the message and does not fail the request.

    Work that must not be lost is stored in a table first, and `task` is also scheduled periodically.
    """
    run_after_commit(publish_task, task, *arguments)


def enqueue_throttled_after_commit(task: "Task[[], None]") -> None:
    """For a `task` that handles all stored work of its kind, so that one run serves many transactions."""
    run_throttled_after_commit(publish_task, task)
