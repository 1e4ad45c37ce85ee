"""What callers see while a service is down."""

import pytest

from tests.faults.processes import wait_until
from tests.support.api.notifications import save_rule
from tests.support.api.records import submit_record

pytestmark = pytest.mark.faults


@pytest.mark.parametrize(
    ("path", "expected_status"), [("/api/account", 503), ("/api/ready", 503), ("/api/health", 204)]
)
def test_status_without_postgres(installation, owner, path, expected_status):
    installation.postgres.kill()

    assert owner.client.get(path, buffered=True).status_code == expected_status


def test_api_is_ready_without_redis(installation, owner):
    installation.redis.kill()

    assert owner.client.get("/api/ready").json == {"isRedisAvailable": False}


def test_notification_from_a_redis_outage_arrives_without_a_further_write(installation, team, owner):
    save_rule(owner, team.process, trigger="recordCreated", recipients=["assignee"])
    installation.redis.kill()
    submit_record(team.submitter, team.process)

    installation.redis.start()

    wait_until(lambda: team.manager.client.get("/api/notifications").json["unreadCount"] == 1, "the notification")
