"""Each test kills and restarts one process while eight writers and a feed reader are running."""

from threading import Event

import pytest
import socketio
from sqlalchemy import select

from formlane.core.database import db
from formlane.notifications.models import Notification
from formlane.outbox.models import OutboxEvent
from formlane.records.models import Record
from tests.faults.load import FeedReader, Load, Writer
from tests.faults.processes import TIMEOUT_SECONDS, wait_until
from tests.support.api.notifications import save_rule
from tests.support.api.records import submit_record

pytestmark = pytest.mark.faults

WRITER_COUNT = 8
PROCESS_NAMES = ["api", "worker", "redis", "postgres"]


@pytest.fixture
def load(factory, team, owner):
    actors = [factory.create_member(team.workspace, owner.role) for _ in range(WRITER_COUNT)]
    return Load([Writer(actor, team.process) for actor in actors], FeedReader(team.manager))


@pytest.fixture
def socket_client(installation, factory, team):
    client = socketio.Client(handle_sigint=False, request_timeout=TIMEOUT_SECONDS)
    auth = {"token": factory.create_token(team.manager.user), "workspaceId": str(team.workspace.id)}
    url = f"http://127.0.0.1:{installation.sockets.port}"
    client.connect(url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS)
    yield client
    client.shutdown()


def restart_under_load(process, load):
    with load.run_devices():
        load.wait_for_acknowledgements(15)
        process.kill()
        load.wait_for_attempts(6)
        process.start()
        load.wait_for_acknowledgements(15)


def list_acknowledged_change_ids(load):
    return sorted(change["id"] for writer in load.writers for change in writer.acknowledged_changes)


def select_strings(app, statement):
    with app.app_context():
        return sorted(str(value) for value in db.session.scalars(statement))


@pytest.mark.parametrize("process_name", PROCESS_NAMES)
def test_each_acknowledged_change_is_applied_once(app, installation, workspace, load, process_name):
    restart_under_load(getattr(installation, process_name), load)

    with app.app_context():
        histories = db.session.scalars(select(Record.history).where(Record.workspace_id == workspace.id)).all()
    change_ids = [str(entry.change_id) for history in histories for entry in history]
    assert sorted(change_ids) == list_acknowledged_change_ids(load)


@pytest.mark.parametrize("process_name", PROCESS_NAMES)
def test_feed_skips_no_change(installation, load, process_name):
    restart_under_load(getattr(installation, process_name), load)

    wait_until(lambda: not load.reader.pull_page()["hasMore"], "the end of the feed")
    change_ids = [entry["changeId"] for record in load.reader.record_by_id.values() for entry in record["history"]]
    assert sorted(change_ids) == list_acknowledged_change_ids(load)


@pytest.mark.parametrize("process_name", PROCESS_NAMES)
def test_each_notification_arrives_once(app, installation, team, owner, load, process_name):
    save_rule(owner, team.process, trigger="recordCreated", recipients=["assignee"])

    restart_under_load(getattr(installation, process_name), load)

    wait_until(lambda: not select_strings(app, select(OutboxEvent.id).limit(1)), "an empty outbox")
    record_ids = {change["entityId"] for writer in load.writers for change in writer.acknowledged_changes}
    statement = select(Notification.record_id).where(Notification.user_id == team.manager.user.id)
    assert select_strings(app, statement) == sorted(record_ids)


@pytest.mark.parametrize("process_name", [*PROCESS_NAMES, "sockets"])
def test_live_events_resume(installation, team, owner, load, socket_client, process_name):
    save_rule(owner, team.process, trigger="recordCreated", recipients=["assignee"])
    restart_under_load(getattr(installation, process_name), load)

    event_from_api, event_from_worker = Event(), Event()
    socket_client.on("workspaceChanged", event_from_api.set)
    socket_client.on("notificationsChanged", event_from_worker.set)

    def trigger_and_receive_events():
        owner.client.patch(f"/api/workspaces/{team.workspace.id}", json={"name": "Estates"})
        submit_record(team.submitter, team.process)
        return event_from_api.wait(1) and event_from_worker.wait(1)

    wait_until(trigger_and_receive_events, "a live event from the API and one from the worker")
