import pytest
from sqlalchemy import update

from formlane.access.rules import Scope
from formlane.core.database import db
from formlane.forms.definitions import FieldDef, FieldType
from formlane.security.models import Permission
from formlane.workflows.definitions import Action, Transition
from tests.support.api.records import (
    act_on_record,
    build_action_change,
    build_change,
    build_comment_change,
    build_create_change,
    build_update_change,
    get_feed,
    get_ids,
    get_record,
    post_query,
    query_records,
    search_workspace,
    send_change,
    submit_record,
    update_record,
)
from tests.support.factory import EXPENSE_FIELDS


@pytest.fixture
def manager(app, team):
    """The team's manager, who may also create, with `amount` hidden."""
    statement = update(Permission).where(Permission.role_id == team.manager.role.id)
    with app.app_context(), db.engine.begin() as connection:
        connection.execute(statement.values(create=True, hidden_field_keys=["amount"]))
    return team.manager


@pytest.fixture
def unrestricted_process(factory, workspace, manager):
    """Another process with an `amount` field, which the manager does see."""
    process = factory.create_process(workspace)
    factory.create_permission(manager.role, process, read=Scope.ALL)
    return process


def test_no_response_has_the_key_or_value_of_a_hidden_field(team, owner, manager):
    record = act_on_record(manager, submit_record(team.submitter, team.process, title="Taxi", amount=7001.25))
    update_record(owner, get_record(owner, record), amount=7001.75)

    responses = [
        get_record(manager, record),
        get_feed(manager),
        query_records(manager),
        search_workspace(manager, "taxi"),
        send_change(manager, build_comment_change(record["id"])),
    ]

    for text in map(str, responses):
        assert "Taxi" in text
        assert "amount" not in text
        assert "7001." not in text


def test_edit_of_only_hidden_fields_leaves_no_visible_history_entry(team, manager):
    record = update_record(team.submitter, submit_record(team.submitter, team.process), amount=800)

    assert [entry["action"] for entry in get_record(manager, record)["history"]] == ["create"]


def test_hidden_field_is_not_listed_as_changed_after_an_approval(factory, workspace, owner):
    process = factory.create_process(workspace, transitions=[Transition("manager", Action.APPROVE, "director")])
    reader = factory.create_member(workspace)
    factory.create_permission(reader.role, process, read=Scope.ALL, hidden_field_keys=["amount"])

    update_record(owner, act_on_record(owner, submit_record(owner, process)), title="Taxi", amount=800)

    assert query_records(reader)[0]["changedAfterApprovalKeys"] == ["title"]


def test_submission_of_a_hidden_field_is_refused_like_an_unknown_one(team, manager):
    hidden_error = send_change(manager, build_create_change(team.process, amount=1))["error"]
    unknown_error = send_change(manager, build_create_change(team.process, absent=1))["error"]

    assert str(hidden_error).replace("amount", "absent") == str(unknown_error)


def test_edit_of_a_hidden_field_is_refused_like_an_unknown_one(team, manager):
    record = submit_record(team.submitter, team.process, amount=800)

    hidden_error = send_change(manager, build_update_change(record, amount=800))["error"]
    unknown_error = send_change(manager, build_update_change(record, absent=800))["error"]

    assert str(hidden_error).replace("amount", "absent") == str(unknown_error)


def test_edit_keeps_hidden_values_whatever_its_base_values_claim(team, manager):
    record = submit_record(team.submitter, team.process, amount=800)

    send_change(
        manager, build_change("update", record["id"], {"values": {"title": "Taxi"}, "baseValues": {"amount": 1}})
    )

    assert get_record(team.submitter, record)["values"] == {"title": "Taxi", "amount": 800}


def test_action_conflict_lists_only_visible_fields(team, manager):
    seen_record = submit_record(team.submitter, team.process)
    update_record(team.submitter, seen_record, title="Taxi", amount=800)

    conflict = send_change(manager, build_action_change(seen_record))["conflict"]

    assert [field["key"] for field in conflict["fields"]] == ["title"]


def test_action_is_routed_on_the_current_value_of_a_hidden_field(team, manager):
    seen_record = submit_record(team.submitter, team.process, amount=40)
    update_record(team.submitter, seen_record, amount=800)

    assert act_on_record(manager, seen_record)["currentStepId"] == "director"


def test_filter_by_a_hidden_field_is_refused_like_an_unknown_one(manager):
    hidden, unknown = (
        post_query(manager, filter={"fieldValue": {"key": key, "value": 1}}) for key in ("amount", "absent")
    )

    assert (hidden.status_code, hidden.json) == (422, unknown.json)


def test_sort_by_a_hidden_field_is_refused_like_an_unknown_one(manager):
    sort = {"by": "field", "direction": "asc"}

    hidden, unknown = (post_query(manager, sort=sort | {"fieldKey": key}) for key in ("amount", "absent"))

    assert (hidden.status_code, hidden.json) == (422, unknown.json)


def test_filter_skips_the_processes_in_which_its_field_is_hidden(team, owner, manager, unrestricted_process):
    submit_record(owner, team.process, amount=800)
    visible_record = submit_record(owner, unrestricted_process, amount=800)

    assert query_records(manager, fieldValue={"key": "amount", "value": 800}) == [visible_record]


def test_sort_treats_a_hidden_value_as_blank(team, owner, manager, unrestricted_process):
    records = [submit_record(owner, unrestricted_process, amount=800), submit_record(owner, team.process, amount=1)]

    page = post_query(manager, sort={"by": "field", "direction": "asc", "fieldKey": "amount"}).json

    assert get_ids(page["records"]) == get_ids(records)


@pytest.mark.parametrize("key", ["id", "comment", "status", "key", "values", "history"])
def test_hidden_key_that_names_a_property_removes_only_the_value(factory, workspace, owner, key):
    process = factory.create_process(workspace, fields=[*EXPENSE_FIELDS, FieldDef(key, "Secret", FieldType.TEXT)])
    reader = factory.create_member(workspace)
    factory.create_permission(reader.role, process, read=Scope.ALL, hidden_field_keys=[key])
    record = update_record(owner, submit_record(owner, process, **{key: "Zebra"}), title=key)

    assert query_records(reader) == [record | {"values": {"title": key}}]
