from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from formlane.access.rules import Scope
from formlane.core.database import db
from formlane.core.http.cursors import encode_cursor
from formlane.workspaces.models import ChangeCounter
from tests.support.api.records import act_on_record, delete_record, get_feed, get_ids, submit_record, update_record
from tests.support.clock import advance_clock
from tests.support.statements import run_before_statement


def test_feed_carries_a_submitted_record_with_its_history(team):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process))

    assert get_feed(team.submitter)["records"] == [record]


def test_feed_carries_only_the_changes_after_the_cursor(team):
    record = submit_record(team.submitter, team.process)
    submit_record(team.submitter, team.process)
    cursor = get_feed(team.submitter)["cursor"]
    edited_record = update_record(team.manager, record, title="Taxi")

    assert get_feed(team.submitter, cursor)["records"] == [edited_record]


def test_record_enters_the_feed_when_it_is_assigned(team):
    record = submit_record(team.submitter, team.process, amount=800)
    first_page = get_feed(team.director)
    act_on_record(team.manager, record)

    assert first_page["records"] == []
    assert get_ids(get_feed(team.director, first_page["cursor"])["records"]) == [record["id"]]


def test_readable_record_outside_the_sync_scope_is_omitted(team):
    submit_record(team.submitter, team.process)

    assert get_feed(team.add_member(read=Scope.ALL))["records"] == []


def test_own_record_is_omitted_without_read_permission(team):
    member = team.add_member(create=True)
    submit_record(member, team.process)

    assert get_feed(member)["records"] == []


def test_first_sync_omits_records_closed_more_than_thirty_days_ago_on_every_page(team):
    open_records = [submit_record(team.submitter, team.process) for _ in range(2)]
    act_on_record(team.manager, submit_record(team.submitter, team.process))

    with advance_clock(timedelta(days=31)):
        first_page = get_feed(team.submitter, limit=1)
        second_page = get_feed(team.submitter, first_page["cursor"])

    assert first_page["records"] + second_page["records"] == open_records


def test_device_that_was_offline_for_a_month_learns_that_a_record_closed(team):
    record = submit_record(team.submitter, team.process)
    cursor = get_feed(team.submitter)["cursor"]
    closed_record = act_on_record(team.manager, record)

    with advance_clock(timedelta(days=31)):
        assert get_feed(team.submitter, cursor)["records"] == [closed_record]


def test_only_the_last_page_has_no_more(team):
    for _ in range(4):
        submit_record(team.submitter, team.process)

    first_page = get_feed(team.submitter, limit=2)
    second_page = get_feed(team.submitter, first_page["cursor"], limit=2)

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_deleted_record_is_reported_by_id_to_a_former_reader(team, owner):
    reader = team.add_member(read=Scope.ALL)
    record = submit_record(team.submitter, team.process)
    cursor = get_feed(reader)["cursor"]
    delete_record(owner, record)

    page = get_feed(reader, cursor)

    assert (page["records"], page["removedRecordIds"]) == ([], [record["id"]])


def test_deleted_record_is_not_reported_to_a_member_who_could_not_read_it(team, owner):
    cursor = get_feed(team.director)["cursor"]
    delete_record(owner, submit_record(team.submitter, team.process))

    assert get_feed(team.director, cursor)["removedRecordIds"] == []


def test_first_sync_reports_no_earlier_deletion(team, owner):
    delete_record(owner, submit_record(team.submitter, team.process))

    assert get_feed(team.manager)["removedRecordIds"] == []


def test_admin_receives_the_deleted_record_itself(team, owner):
    cursor = get_feed(owner)["cursor"]
    deleted_record = delete_record(owner, submit_record(team.submitter, team.process))

    assert get_feed(owner, cursor)["records"] == [deleted_record]


def test_permission_change_restarts_the_feed(factory, workspace, team):
    record = submit_record(team.submitter, team.process)
    cursor = get_feed(team.submitter)["cursor"]
    factory.create_permission(team.submitter.role, factory.create_process(workspace), read=Scope.ALL)

    page = get_feed(team.submitter, cursor)

    assert page["requiresCacheReset"] is True
    assert get_feed(team.submitter, page["cursor"])["records"] == [record]


def test_new_epoch_requires_a_cache_reset(app, team):
    cursor = get_feed(team.submitter)["cursor"]
    with app.app_context(), db.engine.begin() as connection:
        connection.execute(update(ChangeCounter).values(epoch=uuid4()))

    assert get_feed(team.submitter, cursor)["requiresCacheReset"] is True


@pytest.mark.parametrize("cursor", ["x", "é", encode_cursor({}), encode_cursor(["version", 0, 2**63])])
def test_malformed_cursor_is_refused(team, cursor):
    assert list(get_feed(team.submitter, cursor)["details"]["fields"]) == ["since"]


def test_sparse_feed_pages_in_commit_order(team, monkeypatch):
    monkeypatch.setattr("formlane.sync.feed.MAX_SHORT_CHANGE_COUNT", 0)
    first_record, second_record = (submit_record(team.submitter, team.process) for _ in range(2))
    updated_record = update_record(team.submitter, first_record, title="Taxi")

    first_page = get_feed(team.submitter, limit=1)
    second_page = get_feed(team.submitter, first_page["cursor"], limit=1)

    assert first_page["records"] + second_page["records"] == [second_record, updated_record]


def test_sparse_feed_continues_after_a_page_that_a_concurrent_edit_shortened(team, monkeypatch):
    monkeypatch.setattr("formlane.sync.feed.MAX_SHORT_CHANGE_COUNT", 0)
    first_record, *other_records = (submit_record(team.submitter, team.process) for _ in range(3))

    with run_before_statement("is_readable", lambda: update_record(team.manager, first_record, title="Taxi")):
        first_page = get_feed(team.submitter, limit=1)
    second_page = get_feed(team.submitter, first_page["cursor"])

    assert first_page["hasMore"] is True
    assert get_ids(first_page["records"] + second_page["records"]) == get_ids([*other_records, first_record])
