from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from formlane.core.database import db
from formlane.security.models import Permission
from formlane.sync import group_commit
from tests.support.api.records import (
    build_action_change,
    build_create_change,
    get_feed,
    get_ids,
    get_record,
    query_records,
    submit_record,
)
from tests.support.concurrency import block_changes, send_simultaneously


@pytest.fixture(
    autouse=True, params=[1, group_commit.MAX_GROUP_CHANGE_COUNT], ids=["separate transactions", "group commit"]
)
def max_group_change_count(request, monkeypatch):
    """With groups of one, requests meet only at PostgreSQL's lock, as those of different processes do."""
    monkeypatch.setattr(group_commit, "MAX_GROUP_CHANGE_COUNT", request.param)


def test_two_members_approving_at_the_same_instant_take_one_transition(app, factory, workspace, team):
    managers = [team.manager, factory.create_member(workspace, team.manager.role)]
    record = submit_record(team.submitter, team.process, amount=800)

    results = send_simultaneously(app, *((manager, build_action_change(record)) for manager in managers))

    assert sorted(result["status"] for result in results) == ["applied", "conflict"]
    assert [entry["action"] for entry in get_record(team.manager, record)["history"]] == ["create", "approve"]


def test_retry_that_overlaps_the_first_attempt_applies_once(app, team):
    request = (team.submitter, build_create_change(team.process))

    results = send_simultaneously(app, request, request)

    assert [result["status"] for result in results] == ["applied", "applied"]
    assert [record["revision"] for record in query_records(team.submitter)] == [1]


def test_permission_revoked_while_a_change_waits_for_the_lock_is_enforced(app, team):
    with block_changes(app, (team.submitter, build_create_change(team.process))) as (future,):
        db.session.execute(update(Permission).values(create=False))

    assert future.result().json[0]["error"]["code"] == "forbidden"


def test_feed_skips_no_record_with_eight_concurrent_writers(factory, workspace, team):
    def submit_records(writer):
        return [submit_record(writer, team.process)["id"] for _ in range(15)]

    writers = [factory.create_member(workspace, team.submitter.role) for _ in range(8)]
    received_ids, cursor, is_complete = [], None, False

    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(submit_records, writer) for writer in writers]
        while not is_complete:
            have_writers_finished = all(future.done() for future in futures)
            page = get_feed(team.manager, cursor, limit=7)
            received_ids += get_ids(page["records"])
            cursor, is_complete = page["cursor"], have_writers_finished and not page["hasMore"]

    assert sorted(received_ids) == sorted(record_id for future in futures for record_id in future.result())
