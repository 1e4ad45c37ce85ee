"""A member who reads every record gets counts that the writes maintain."""

from unittest.mock import patch

import pytest

from formlane.access.rules import Scope
from formlane.core import compiled_statements
from formlane.forms.definitions import FieldDef, FieldType
from tests.support.api.records import (
    act_on_record,
    build_create_change,
    build_update_change,
    delete_record,
    send_changes,
    submit_record,
    update_record,
)
from tests.support.api.widgets import post_preview
from tests.support.factory import EXPENSE_FIELDS
from tests.support.scenarios.expense_team import create_expense_team
from tests.support.statements import capture_statements

FIELDS = [
    *EXPENSE_FIELDS,
    FieldDef("category", "Category", FieldType.CHOICE, options=["Travel", "Meals"]),
    FieldDef("tags", "Tags", FieldType.CHOICE, options=["Client", "Urgent"], multiple=True),
    FieldDef("is_billable", "Billable", FieldType.CHECKBOX),
]


@pytest.fixture
def team(factory, workspace):
    return create_expense_team(factory, workspace, fields=FIELDS)


def get_count(actor, **record_filter):
    return post_preview(actor, filter=record_filter).json["count"]


def get_groups(team, **grouping):
    result = post_preview(team.manager, type="bar", processId=team.process.id, **grouping).json
    return {group["value"]: group["count"] for group in result["groups"]}


def test_chart_of_a_choice_reads_no_record(team):
    submit_record(team.submitter, team.process, category="Travel")

    with capture_statements() as statements:
        get_groups(team, groupByField="category")

    assert [statement for statement in statements if "FROM records" in statement] == []


@pytest.mark.parametrize(
    "grouping", [{"groupBy": "step"}, {"groupBy": "status"}, {"groupBy": "process"}, {"groupByField": "category"}]
)
def test_repeated_chart_compiles_no_statement(team, grouping):
    # The first request caches the caller, and the second compiles the statement that verifies it.
    for _ in range(2):
        get_groups(team, **grouping)

    with patch.object(compiled_statements, "CompiledStatement", wraps=compiled_statements.CompiledStatement) as spy:
        get_groups(team, **grouping)

    assert spy.call_count == 0


def test_record_without_a_value_counts_as_blank(team):
    for category in ["Travel", "Travel", None]:
        submit_record(team.submitter, team.process, category=category)

    assert get_groups(team, groupByField="category") == {"Travel": 2, None: 1}


def test_record_counts_once_for_each_selected_option(team):
    for tags in [["Client", "Urgent"], ["Client"], []]:
        submit_record(team.submitter, team.process, tags=tags)

    assert get_groups(team, groupByField="tags") == {"Client": 2, "Urgent": 1, None: 1}


def test_unchecked_checkbox_is_not_blank(team):
    for is_billable in [True, False, None]:
        submit_record(team.submitter, team.process, is_billable=is_billable)

    assert get_groups(team, groupByField="is_billable") == {True: 1, False: 1, None: 1}


def test_edit_moves_a_record_to_the_group_of_its_new_value(team):
    record = submit_record(team.submitter, team.process, category="Travel")

    update_record(team.submitter, record, category="Meals")

    assert get_groups(team, groupByField="category") == {"Meals": 1}


def test_two_edits_in_one_request_count_the_record_once(team):
    record = submit_record(team.submitter, team.process, category="Travel")

    send_changes(team.submitter, build_update_change(record, category="Meals"), build_update_change(record, amount=5))

    assert get_groups(team, groupByField="category") == {"Meals": 1}


def test_action_moves_a_record_to_its_new_status(team):
    act_on_record(team.manager, submit_record(team.submitter, team.process))

    assert get_groups(team, groupBy="status") == {"done": 1}


def test_replayed_change_is_counted_once(team):
    change = build_create_change(team.process)

    for _ in range(2):
        send_changes(team.submitter, change)

    assert get_count(team.manager) == 1


def test_deleted_record_is_not_counted(owner, team):
    delete_record(owner, submit_record(team.submitter, team.process))

    assert get_count(owner) == 0


def test_restored_record_is_counted_again(owner, team):
    record = submit_record(team.submitter, team.process)
    delete_record(owner, record)

    owner.client.post(f"/api/records/{record['id']}/restore")

    assert get_count(owner) == 1


def test_count_omits_a_process_without_permission(factory, workspace, owner, team):
    submit_record(owner, factory.create_process(workspace))

    assert get_count(team.manager) == 0


def test_count_omits_other_workspaces(factory, owner):
    foreign_team = create_expense_team(factory, factory.create_workspace())
    submit_record(foreign_team.submitter, foreign_team.process)

    assert get_count(owner) == 0


def test_count_adds_own_records_of_one_process_to_all_records_of_another(factory, workspace, owner, team):
    other_process = factory.create_process(workspace)
    factory.create_permission(team.manager.role, other_process, create=True, read=Scope.OWN)
    for submitter, process in [(owner, team.process), (owner, other_process), (team.manager, other_process)]:
        submit_record(submitter, process)

    assert get_count(team.manager) == 2
