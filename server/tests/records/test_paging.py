from uuid import uuid4

import pytest

from formlane.core.http.cursors import encode_cursor
from tests.support.api.records import act_on_record, get_ids, load_all_pages, post_query, submit_record, update_record


@pytest.mark.parametrize(
    ("sort_key", "direction", "expected_numbers"),
    [
        ("updatedAt", "desc", ["EXP-1", "EXP-3", "EXP-2"]),
        ("updatedAt", "asc", ["EXP-2", "EXP-3", "EXP-1"]),
        ("createdAt", "asc", ["EXP-1", "EXP-2", "EXP-3"]),
        ("dueAt", "asc", ["EXP-2", "EXP-3", "EXP-1"]),
        ("dueAt", "desc", ["EXP-3", "EXP-2", "EXP-1"]),
    ],
)
def test_pages_follow_a_time_sort(team, sort_key, direction, expected_numbers):
    first_record, _, _ = (submit_record(team.submitter, team.process) for _ in range(3))
    act_on_record(team.manager, first_record)

    records = load_all_pages(team.manager, by=sort_key, direction=direction)

    assert [record["recordNumber"] for record in records] == expected_numbers


@pytest.mark.parametrize(
    ("key", "direction", "expected_values"),
    [
        ("amount", "asc", [-1, 0, 9.1, 9.1, 10, None, None]),
        ("amount", "desc", [10, 9.1, 9.1, 0, -1, None, None]),
        ("title", "asc", ["apple", "Äpricot", "Banana", "cherry", None]),
    ],
)
def test_pages_follow_a_field_sort_with_blanks_last(team, key, direction, expected_values):
    for value in reversed(expected_values):
        submit_record(team.submitter, team.process, **{key: value})

    records = load_all_pages(team.manager, by="field", fieldKey=key, direction=direction)

    assert [record["values"].get(key) for record in records] == expected_values


def test_writes_between_pages_do_not_shift_the_next_page(team):
    older_record, newer_record = (submit_record(team.submitter, team.process) for _ in range(2))
    cursor = post_query(team.manager, limit=1).json["nextCursor"]
    submit_record(team.submitter, team.process)
    update_record(team.submitter, newer_record, title="Taxi")

    assert get_ids(post_query(team.manager, cursor=cursor).json["records"]) == [older_record["id"]]


@pytest.mark.parametrize(
    ("body", "expected_path"),
    [
        ({"cursor": "x"}, "cursor"),
        ({"cursor": encode_cursor(["title", uuid4()])}, "cursor"),
        ({"limit": 201}, "limit"),
        ({"sort": {"by": "field", "direction": "asc"}}, "sort.fieldKey"),
        ({"filter": {"fieldValue": {"key": "amount", "value": {}}}}, "filter.fieldValue.value"),
    ],
)
def test_invalid_query_is_refused_with_its_path(team, body, expected_path):
    assert list(post_query(team.manager, **body).json["details"]["fields"]) == [expected_path]


@pytest.mark.parametrize("limit", [2, 3], ids=["more tasks than a page", "one page of tasks"])
def test_task_page_holds_the_newest_tasks(team, limit):
    tasks = [submit_record(team.submitter, team.process) for _ in range(3)]
    act_on_record(team.manager, submit_record(team.submitter, team.process, amount=800))

    page = post_query(team.manager, filter={"myTasks": True}, limit=limit).json

    assert get_ids(page["records"]) == get_ids(reversed(tasks))[:limit]
