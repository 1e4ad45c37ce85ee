from queue import Queue
from threading import Event

import pytest
from flask import Flask

from formlane.core.throttling import Throttle

TIMEOUT_SECONDS = 10


class BlockingSender:
    """Each call records its message and then waits until `may_continue` is set."""

    def __init__(self):
        self.messages = Queue()
        self.may_continue = Event()

    def send_message(self, message):
        if message == "invalid":
            raise ValueError(message)
        self.messages.put(message)
        self.may_continue.wait(TIMEOUT_SECONDS)

    def wait_for_messages(self, message_count):
        return [self.messages.get(timeout=TIMEOUT_SECONDS) for _ in range(message_count)]


@pytest.fixture
def sender():
    return BlockingSender()


@pytest.fixture
def busy_throttle(sender):
    """A throttle whose call with the message "running" has started."""
    throttle = Throttle(Flask(__name__), sender.send_message, interval_seconds=0)
    throttle.schedule_call("running")
    sender.wait_for_messages(1)
    return throttle


def test_equal_calls_that_wait_together_run_once(busy_throttle, sender):
    for message in ["first", "first", "first", "second"]:
        busy_throttle.schedule_call(message)
    sender.may_continue.set()

    assert sender.wait_for_messages(2) == ["first", "second"]


def test_call_that_equals_the_running_one_runs_again(busy_throttle, sender):
    busy_throttle.schedule_call("running")
    sender.may_continue.set()

    assert sender.wait_for_messages(1) == ["running"]


def test_failed_call_is_logged_and_the_next_one_runs(busy_throttle, sender, caplog):
    busy_throttle.schedule_call("invalid")
    busy_throttle.schedule_call("valid")
    sender.may_continue.set()

    assert sender.wait_for_messages(1) == ["valid"]
    assert "The throttled call of send_message failed" in caplog.text
