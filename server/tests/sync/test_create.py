from dataclasses import replace
from datetime import datetime, timedelta

import pytest

from formlane.access.rules import Scope
from formlane.core.clock import get_current_time
from formlane.core.database import db
from formlane.forms.definitions import FieldDef, FieldType
from formlane.forms.models import FormVersion
from formlane.processes.models import ProcessStatus
from formlane.workflows.definitions import StepField
from tests.support.api.records import build_create_change, get_record, send_change, send_changes, submit_record
from tests.support.factory import EXPENSE_FIELDS, build_expense_steps


def replace_form_version(factory, process, day_count):
    """Mark the current form version as replaced `day_count` days ago."""
    with factory.app.app_context():
        form_version = db.session.get_one(FormVersion, process.current_form_version_id)
        form_version.replaced_at = get_current_time() - timedelta(days=day_count)
        db.session.commit()


def archive_process(factory, process):
    process.status, process.archived_at = ProcessStatus.ARCHIVED, get_current_time()
    factory.save_rows(process)


def test_new_record_is_assigned_to_the_role_of_the_start_step(team):
    record = submit_record(team.submitter, team.process, title="Taxi")

    assert (record["status"], record["currentStepId"], record["stepEntryNumber"]) == ("open", "manager", 1)
    assert record["assigneeIds"] == [record["assigneeRoleId"]] == [str(team.manager.role.id)]


def test_due_date_is_the_entry_time_plus_the_due_hours(team):
    record = submit_record(team.submitter, team.process)

    due_at, entered_at = (datetime.fromisoformat(record[key]) for key in ("dueAt", "stepEnteredAt"))
    assert due_at - entered_at == timedelta(hours=24)


def test_history_starts_with_the_submission(team):
    change = build_create_change(team.process)

    (entry,) = send_change(team.submitter, change)["record"]["history"]

    assert (entry["action"], entry["toStepId"], entry["changeId"]) == ("create", "manager", change["id"])


def test_refused_record_uses_no_record_number(team):
    changes = [build_create_change(team.process, amount=amount) for amount in (1, "text", 2)]

    first, _, third = send_changes(team.submitter, *changes)
    fourth = submit_record(team.submitter, team.process)

    numbers = [record["recordNumber"] for record in (first["record"], third["record"], fourth)]
    assert numbers == ["EXP-1", "EXP-2", "EXP-3"]


def test_blank_values_are_not_stored(team):
    record = submit_record(team.submitter, team.process, title="  ", amount=0)

    assert record["values"] == {"amount": 0}


def test_invalid_value_is_refused_with_its_key(team):
    result = send_change(team.submitter, build_create_change(team.process, amount="many"))

    assert list(result["error"]["details"]["fields"]) == ["payload.values.amount"]


def test_values_above_one_megabyte_are_refused(factory, workspace, owner):
    fields = [FieldDef(f"text_{index}", "Text", FieldType.TEXT) for index in range(40)]
    process = factory.create_process(workspace, fields=fields)

    result = send_change(owner, build_create_change(process, **{field.key: "€" * 10_000 for field in fields}))

    assert (result["error"]["code"], result["error"]["details"]) == ("record_too_large", {"maxByteCount": 1_048_576})


def test_member_without_create_permission_is_refused(team):
    result = send_change(team.manager, build_create_change(team.process))

    assert result["error"]["code"] == "forbidden"


def test_member_who_may_create_but_not_read_receives_no_record(team):
    result = send_change(team.add_member(create=True), build_create_change(team.process))

    assert result["status"] == "applied"
    assert "record" not in result


def test_process_of_another_workspace_is_refused(factory, owner):
    foreign_process = factory.create_process(factory.create_workspace())

    assert send_change(owner, build_create_change(foreign_process))["error"]["code"] == "forbidden"


def test_form_version_of_another_process_is_refused(factory, workspace, team, owner):
    change = build_create_change(team.process)
    change["payload"]["formVersionId"] = factory.create_process(workspace).current_form_version_id

    _, result = send_changes(owner, build_create_change(team.process), change)

    assert result["error"]["code"] == "forbidden"


def test_record_id_of_another_workspace_is_not_overwritten(factory, team):
    record = submit_record(team.submitter, team.process, title="Taxi")
    other_workspace = factory.create_workspace()
    change = build_create_change(factory.create_process(other_workspace), title="Other") | {"entityId": record["id"]}

    result = send_change(factory.create_owner(other_workspace), change)

    assert (result["error"]["code"], result.get("record")) == ("forbidden", None)
    assert get_record(team.submitter, record) == record


def test_hidden_field_is_not_required(factory, workspace):
    member = factory.create_member(workspace)
    process = factory.create_process(workspace, fields=[FieldDef("amount", "Amount", FieldType.NUMBER, required=True)])
    factory.create_permission(member.role, process, create=True, read=Scope.OWN, hidden_field_keys=["amount"])

    assert send_change(member, build_create_change(process))["status"] == "applied"


@pytest.mark.parametrize(
    ("field_type", "default_value", "expected_values"),
    [(FieldType.TEXT, "Normal", {"priority": "Normal"}), (FieldType.DATE, "today", {})],
)
def test_hidden_field_gets_a_fixed_default(factory, workspace, owner, field_type, default_value, expected_values):
    member = factory.create_member(workspace)
    field = FieldDef("priority", "Priority", field_type, default_value=default_value)
    process = factory.create_process(workspace, fields=[field])
    factory.create_permission(member.role, process, create=True, read=Scope.OWN, hidden_field_keys=["priority"])

    record = submit_record(member, process)

    assert get_record(owner, record)["values"] == expected_values


def test_replaced_form_version_is_accepted_for_thirty_days(factory, team):
    replace_form_version(factory, team.process, day_count=29)

    assert send_change(team.submitter, build_create_change(team.process))["status"] == "applied"


def test_replaced_form_version_is_refused_after_thirty_days(factory, team):
    replace_form_version(factory, team.process, day_count=31)

    assert send_change(team.submitter, build_create_change(team.process))["error"]["code"] == "form_version_outdated"


def test_replaced_form_version_without_a_field_of_the_workflow_is_refused(factory, workspace, owner):
    process = factory.create_process(workspace, fields=EXPENSE_FIELDS[:1])
    replace_form_version(factory, process, day_count=1)

    assert send_change(owner, build_create_change(process))["error"]["code"] == "form_version_outdated"


def test_replaced_form_version_without_a_step_field_is_refused(factory, workspace, owner):
    first_step, *other_steps = build_expense_steps(owner.role, owner.role)
    steps = [replace(first_step, step_fields=[StepField("reference", required=True)]), *other_steps]
    process = factory.create_process(workspace, steps=steps)
    replace_form_version(factory, process, day_count=1)

    assert send_change(owner, build_create_change(process))["error"]["code"] == "form_version_outdated"


@pytest.mark.parametrize("timestamp", [{}, {"createdAt": "2999-01-01T00:00:00Z"}], ids=["no time", "later time"])
def test_archived_process_takes_no_new_record(factory, team, timestamp):
    archive_process(factory, team.process)

    result = send_change(team.submitter, build_create_change(team.process) | timestamp)

    assert result["error"]["code"] == "process_archived"


def test_record_queued_before_archiving_is_accepted(factory, team):
    change = build_create_change(team.process) | {"createdAt": get_current_time()}
    archive_process(factory, team.process)

    assert send_change(team.submitter, change)["status"] == "applied"
