from queue import Queue
from threading import Event

import pytest
from flask import Flask

from formlane.core.throttling import Throttle

TIMEOUT_SECONDS = 10


@pytest.fixture
def throttle():
    return Throttle(Flask(__name__))


def block_throttle(throttle):
    """Return once a call is running. It ends when the returned event is set."""
    has_started, may_end = Event(), Event()

    def wait_for_release():
        has_started.set()
        may_end.wait(TIMEOUT_SECONDS)

    throttle.schedule_call(wait_for_release)
    assert has_started.wait(TIMEOUT_SECONDS)
    return may_end


def test_equal_calls_that_wait_together_run_once(throttle):
    messages = Queue()
    may_end = block_throttle(throttle)

    for message in ["first", "first", "first", "second"]:
        throttle.schedule_call(messages.put, message)
    may_end.set()

    assert [messages.get(timeout=TIMEOUT_SECONDS) for _ in range(2)] == ["first", "second"]


def test_call_runs_again_when_scheduled_after_its_start(throttle):
    messages = Queue()
    throttle.schedule_call(messages.put, "changed")
    messages.get(timeout=TIMEOUT_SECONDS)

    throttle.schedule_call(messages.put, "changed")

    assert messages.get(timeout=TIMEOUT_SECONDS) == "changed"


def test_failed_call_is_logged_and_the_next_one_runs(throttle, caplog):
    messages = Queue()
    may_end = block_throttle(throttle)

    throttle.schedule_call(int, "not a number")
    throttle.schedule_call(messages.put, "changed")
    may_end.set()

    assert messages.get(timeout=TIMEOUT_SECONDS) == "changed"
    assert "The throttled call of int failed" in caplog.text
