"""A repeated query reuses its SQL, and must still see everything that has changed since."""

from datetime import timedelta

import pytest

from formlane.access.rules import Scope
from tests.support.api.records import post_query, query_records, submit_record
from tests.support.clock import advance_clock


def change_manager_permission(owner, team, **changes):
    target = {"roleId": team.manager.role.id, "processId": team.process.id}
    access = {"create": False, "read": Scope.ALL, "edit": Scope.NONE, "act": False, "admin": False}
    response = owner.client.put("/api/permissions", json=target | access | {"hiddenFieldKeys": []} | changes)
    assert response.status_code == 200, response.json


def test_repeated_list_omits_a_record_after_read_access_is_revoked(owner, team):
    submit_record(team.submitter, team.process)
    query_records(team.manager)

    change_manager_permission(owner, team, read=Scope.OWN)

    assert query_records(team.manager) == []


def test_repeated_search_ignores_a_field_after_it_is_hidden(owner, team):
    submit_record(team.submitter, team.process, title="Zebra")
    query_records(team.manager, searchText="zebra")

    change_manager_permission(owner, team, hiddenFieldKeys=["title"])

    assert query_records(team.manager, searchText="zebra") == []


def test_second_search_uses_its_own_text(team):
    record = submit_record(team.submitter, team.process, title="Zebra")
    query_records(team.manager, searchText="taxi")

    assert query_records(team.manager, searchText="zebra") == [record]


def test_repeated_overdue_filter_uses_the_current_time(team):
    record = submit_record(team.submitter, team.process)
    query_records(team.manager, overdue=True)

    with advance_clock(timedelta(hours=25)):
        assert query_records(team.manager, overdue=True) == [record]


def test_filter_for_true_does_not_reuse_the_filter_for_1(team):
    submit_record(team.submitter, team.process, amount=1)
    query_records(team.manager, fieldValue={"key": "amount", "value": 1})

    assert query_records(team.manager, fieldValue={"key": "amount", "value": True}) == []


def test_sort_accepts_a_field_once_a_new_form_version_has_it(owner, team):
    sort = {"by": "field", "fieldKey": "site", "direction": "asc"}
    post_query(team.manager, sort=sort)
    form_path = f"/api/forms/{team.process.id}"
    fields = [*owner.client.get(form_path).json["fields"], {"key": "site", "label": "Site", "type": "text"}]

    owner.client.put(form_path, json={"baseVersion": 1, "fields": fields})

    assert post_query(team.manager, sort=sort).status_code == 200


@pytest.mark.parametrize(
    ("record_filter", "expected_path"),
    [
        ({"stepIds": ["x" * 10_001]}, "filter.stepIds.0"),
        ({"recordNumber": "x" * 10_001}, "filter.recordNumber"),
        ({"qrValue": "x" * 10_001}, "filter.qrValue"),
        ({"fieldValue": {"key": "title", "value": "x" * 10_001}}, "filter.fieldValue.value"),
    ],
)
def test_filter_text_that_is_longer_than_any_value_is_refused(team, record_filter, expected_path):
    response = post_query(team.manager, filter=record_filter)

    assert response.status_code == 422
    assert list(response.json["details"]["fields"]) == [expected_path]
