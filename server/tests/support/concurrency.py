"""Holds sync requests at their workspace's lock, so that a test controls what happens while they wait."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from formlane.core.database import db
from formlane.sync.group_commit import open_group_by_workspace_id
from formlane.workspaces.change_counter import lock_change_counter
from tests.support.api.records import post_changes

BLOCKED_COUNT_STATEMENT = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def count_waiting_requests(connection, workspace_id):
    """A group's leader waits in PostgreSQL, and its other requests wait for the leader."""
    group = open_group_by_workspace_id.get(workspace_id)
    return connection.scalar(BLOCKED_COUNT_STATEMENT) + (len(group.requests[1:]) if group else 0)


def wait_until_blocked(workspace_id, request_count, timeout_seconds=10):
    deadline = time.monotonic() + timeout_seconds
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        while count_waiting_requests(connection, workspace_id) < request_count:
            assert time.monotonic() < deadline, f"Fewer than {request_count} requests wait for the lock"
            time.sleep(0.01)


@contextmanager
def block_changes(app, *requests):
    """Send each `(actor, change)` in order and hold it during the block. Yield the futures of the responses."""
    workspace_id, futures = requests[0][0].membership.workspace_id, []
    with ThreadPoolExecutor(len(requests)) as executor, app.app_context():
        lock_change_counter(workspace_id)
        for actor, change in requests:
            futures.append(executor.submit(post_changes, actor, [change]))
            wait_until_blocked(workspace_id, len(futures))
        yield futures
        db.session.commit()


def send_simultaneously(app, *requests):
    """Return the result of each `(actor, change)`."""
    with block_changes(app, *requests) as futures:
        pass
    return [future.result().json[0] for future in futures]
