"""The callers have sent a request before, so they and their workspace's configuration are cached."""

import pytest

from tests.support.api.records import (
    build_action_change,
    build_create_change,
    build_update_change,
    get_feed,
    get_record,
    query_records,
    search_workspace,
    send_changes,
)
from tests.support.api.widgets import get_dashboard, save_widget
from tests.support.statements import capture_statements

pytestmark = pytest.mark.usefixtures("deferred_tasks")


@pytest.fixture(params=[1, 100], ids=["1 record", "100 records"])
def records(request, team):
    query_records(team.manager)
    changes = [build_create_change(team.process, title="Taxi") for _ in range(request.param)]
    return [result["record"] for result in send_changes(team.submitter, *changes)]


def count_statements(send_request, *arguments):
    with capture_statements() as statements:
        send_request(*arguments)
    return len(statements)


def test_create_statement_count(team, records):
    assert count_statements(send_changes, team.submitter, *(build_create_change(team.process) for _ in records)) == 3


def test_update_statement_count(team, records):
    changes = [build_update_change(record, amount=1) for record in records]

    assert count_statements(send_changes, team.submitter, *changes) == 3


def test_action_statement_count(team, records):
    assert count_statements(send_changes, team.manager, *map(build_action_change, records)) == 3


def test_list_statement_count(team, records):
    assert count_statements(query_records, team.manager) == 1


def test_list_statement_count_of_a_new_caller(team, records):
    assert count_statements(query_records, team.director) == 2


def test_task_list_statement_count(team, records):
    assert count_statements(lambda: query_records(team.manager, myTasks=True)) == 2


def test_detail_statement_count(team, records):
    assert count_statements(get_record, team.manager, records[0]) == 3


def test_feed_statement_count(team, records):
    assert count_statements(get_feed, team.manager) == 2


def test_search_statement_count(team, records):
    assert count_statements(search_workspace, team.manager, "taxi") == 3


def test_dashboard_statement_count(owner, team, records):
    for widget in [{"type": "count"}, {"type": "list"}, {"type": "bar", "groupBy": "status"}]:
        save_widget(owner, **widget)

    assert count_statements(get_dashboard, team.manager) == 4
