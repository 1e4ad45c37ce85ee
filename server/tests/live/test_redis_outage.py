import dataclasses
import socket
import time

import pytest

from formlane.app import create_app
from formlane.core.database import close_connections
from formlane.core.task_queue import publish_task
from formlane.mail.tasks import send_pending_emails
from tests.support.api.credentials import sign_in
from tests.support.api.records import get_record, submit_record
from tests.support.factory import Factory

# The expected duration is below one second. The margin is for a busy machine.
MAX_DURATION_SECONDS = 3


@pytest.fixture(params=["refusing", "unresponsive"])
def outage_app(request, app, settings, mailer):
    """An application whose Redis address is a local port that refuses connections or never answers."""
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        if request.param == "unresponsive":
            listener.listen()
        redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}/0"
        outage_app = create_app(dataclasses.replace(settings, redis_url=redis_url), mailer)
        yield outage_app
    with outage_app.app_context():
        close_connections()


def test_record_write_succeeds_promptly_without_redis(outage_app, team):
    submitter = dataclasses.replace(team.submitter, client=Factory(outage_app).create_client(team.submitter.user))
    start_time = time.monotonic()

    record = submit_record(submitter, team.process)

    assert time.monotonic() - start_time < MAX_DURATION_SECONDS
    assert get_record(team.manager, record) == record


def test_enqueueing_a_task_fails_promptly_without_raising(outage_app, caplog):
    start_time = time.monotonic()

    publish_task(outage_app.extensions["celery"].tasks[send_pending_emails.name])

    assert time.monotonic() - start_time < MAX_DURATION_SECONDS
    assert "the broker is unavailable" in caplog.text


def test_rate_limit_applies_without_redis(outage_app):
    client = outage_app.test_client()

    status_codes = [sign_in(client, password="incorrect").status_code for _ in range(11)]

    assert status_codes == [401] * 10 + [429]


def test_use_of_local_request_counters_is_logged(outage_app, caplog):
    sign_in(outage_app.test_client())

    assert "Rate limits use this process's counters" in caplog.text
