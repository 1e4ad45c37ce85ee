from datetime import timedelta

import pytest

from formlane.access.rules import Scope
from formlane.forms.definitions import FieldDef, FieldType
from formlane.members.models import MembershipStatus
from tests.support.api.records import act_on_record, query_records, submit_record
from tests.support.clock import advance_clock
from tests.support.factory import EXPENSE_FIELDS, build_expense_steps


@pytest.fixture
def asset_process(factory, workspace):
    fields = [
        FieldDef("tag", "Tag", FieldType.QR_VALUE),
        FieldDef("faults", "Faults", FieldType.CHOICE, options=["Rust", "Leak"], multiple=True),
    ]
    return factory.create_process(workspace, fields=EXPENSE_FIELDS + fields)


@pytest.fixture
def record_by_step(team):
    waiting, escalated, paid = (
        submit_record(team.submitter, team.process, amount=amount) for amount in (None, 800, 40)
    )
    return {
        "manager": waiting,
        "director": act_on_record(team.manager, escalated),
        "paid": act_on_record(team.manager, paid),
    }


@pytest.mark.parametrize(
    ("record_filter", "expected_step_id"),
    [
        ({"stepIds": ["director"]}, "director"),
        ({"statuses": ["done", "rejected"]}, "paid"),
        ({"myTasks": True}, "manager"),
        ({"recordNumber": " exp-2"}, "director"),
        ({"searchText": "exp-3"}, "paid"),
        ({"fieldValue": {"key": "amount", "value": 800.0}}, "director"),
        ({"fieldValue": {"key": "amount", "value": None}}, "manager"),
        ({"statuses": ["open"], "stepIds": ["manager", "paid"]}, "manager"),
    ],
    ids=str,
)
def test_filter_selects_the_matching_record(team, record_by_step, record_filter, expected_step_id):
    assert query_records(team.manager, **record_filter) == [record_by_step[expected_step_id]]


def test_assignee_filter_selects_the_current_assignments(team, record_by_step):
    assert query_records(team.manager, assigneeRoleIds=[team.manager.role.id]) == [record_by_step["manager"]]


def test_date_range_includes_its_start_and_excludes_its_end(team, record_by_step):
    second, third = record_by_step["director"], record_by_step["paid"]

    assert query_records(team.manager, createdFrom=second["createdAt"], createdBefore=third["createdAt"]) == [second]


@pytest.mark.parametrize(("hour_count", "expected_step_ids"), [(23, []), (25, ["manager"])])
def test_record_is_overdue_after_its_due_date(team, record_by_step, hour_count, expected_step_ids):
    with advance_clock(timedelta(hours=hour_count)):
        records = query_records(team.manager, overdue=True)

    assert records == [record_by_step[step_id] for step_id in expected_step_ids]


def test_date_range_may_span_the_whole_calendar(team):
    record = submit_record(team.submitter, team.process)
    date_range = {"createdFrom": "0001-01-01T00:00:00+23:00", "createdBefore": "9999-12-31T23:59:59-23:00"}

    assert query_records(team.manager, **date_range) == [record]


def test_process_filter_selects_its_records(team, owner, asset_process):
    submit_record(owner, team.process)
    record = submit_record(owner, asset_process)

    assert query_records(owner, processIds=[asset_process.id]) == [record]


def test_submitter_filters_select_the_records_of_one_member(team, owner):
    submit_record(team.submitter, team.process)
    record = submit_record(owner, team.process)

    assert query_records(owner, submittedByMe=True) == query_records(owner, submitterIds=[owner.user.id]) == [record]


def test_field_value_matches_one_of_several_choices(owner, asset_process):
    submit_record(owner, asset_process, faults=["Rust"])
    record = submit_record(owner, asset_process, faults=["Rust", "Leak"])

    assert query_records(owner, fieldValue={"key": "faults", "value": "Leak"}) == [record]


def test_qr_value_matches_qr_fields_exactly(owner, asset_process):
    submit_record(owner, asset_process, tag="12345", title="012345")
    record = submit_record(owner, asset_process, tag="012345")

    assert query_records(owner, qrValue="012345") == [record]


def test_qr_value_does_not_match_a_hidden_field(factory, workspace, owner, asset_process):
    member = factory.create_member(workspace)
    factory.create_permission(member.role, asset_process, read=Scope.ALL, hidden_field_keys=["tag"])
    submit_record(owner, asset_process, tag="012345")

    assert query_records(member, qrValue="012345") == []


def test_record_is_unassigned_when_its_role_has_no_active_member(factory, team, owner, record_by_step):
    team.director.membership.status = MembershipStatus.REMOVED
    factory.save_rows(team.director.membership)

    assert query_records(owner, unassigned=True) == [record_by_step["director"]]


def test_record_is_unassigned_when_its_role_lacks_the_act_permission(factory, workspace, owner):
    role = factory.create_member(workspace).role
    process = factory.create_process(workspace, steps=build_expense_steps(role, role))
    factory.create_permission(role, process, read=Scope.ALL)
    record = submit_record(owner, process)

    assert query_records(owner, unassigned=True) == [record]


def test_record_assigned_to_an_admin_role_is_not_unassigned(factory, workspace, owner):
    submit_record(owner, factory.create_process(workspace, steps=build_expense_steps(owner.role, owner.role)))

    assert query_records(owner, unassigned=True) == []


def test_only_admins_list_unassigned_records(factory, workspace, owner, asset_process):
    member = factory.create_member(workspace)
    factory.create_permission(member.role, asset_process, read=Scope.ALL)
    submit_record(owner, asset_process)

    assert query_records(member, unassigned=True) == []
