"""Logs, emails and live events have no reader whose permissions could apply, so they hold no field at all."""

import logging
from itertools import takewhile

import pytest
import redis

from formlane.core.logs import JsonFormatter
from tests.access.cases.members import build_invite_body
from tests.access.hidden_fields import SENTINEL_PATTERN
from tests.access.openapi import OPERATION_BY_ID
from tests.access.request_case import parametrize_cases

END_MARKER = b"end"


@pytest.fixture
def read_outputs(settings, mailer, caplog):
    """Return a function that gives the text of each output since the test began."""
    caplog.set_level(logging.INFO, "formlane")

    def read_captured_outputs():
        client.publish(f"{settings.redis_key_prefix}:test", END_MARKER)
        messages = (message["data"] for message in subscription.listen())
        events = list(takewhile(lambda data: data != END_MARKER, messages))
        return {
            "logs": "".join(map(JsonFormatter().format, caplog.records)),
            "emails": repr(mailer.sent_emails),
            "events": repr(events),
        }

    with redis.Redis.from_url(settings.redis_url, socket_timeout=30) as client, client.pubsub() as subscription:
        subscription.psubscribe(f"{settings.redis_key_prefix}:*")
        _confirmation = next(subscription.listen())
        yield read_captured_outputs


@pytest.mark.parametrize(
    ("output_name", "expected_text"),
    [("logs", "/api/invites"), ("emails", "invited you"), ("events", "workspaceChanged")],
)
def test_output_is_captured(read_outputs, scenario, output_name, expected_text):
    scenario.owner.client.post("/api/invites", json=build_invite_body(scenario))

    assert expected_text in read_outputs()[output_name]


@parametrize_cases(lambda case: OPERATION_BY_ID[case.operation_id].method != "GET")
def test_write_puts_no_sentinel_into_any_output(read_outputs, scenario, record, case):
    scenario.get_caller(case.required_level).client.open(**case.build_request(scenario))

    assert SENTINEL_PATTERN.findall(str(read_outputs())) == []
