from datetime import datetime

from tests.support.api.records import (
    act_on_record,
    build_update_change,
    get_record,
    send_change,
    submit_record,
    update_record,
)


def test_edit_adds_old_and_new_values_to_the_history(team):
    record = submit_record(team.submitter, team.process, title="Taxi", amount=40)

    entry = update_record(team.submitter, record, title="", amount=45)["history"][-1]

    assert entry["valueChanges"] == [
        {"key": "title", "oldValue": "Taxi", "newValue": None},
        {"key": "amount", "oldValue": 40, "newValue": 45},
    ]


def test_edits_of_different_fields_merge(team):
    record = submit_record(team.submitter, team.process, title="Taxi", amount=40)
    update_record(team.manager, record, title="Train")

    result = send_change(team.submitter, build_update_change(record, amount=45))

    assert (result["status"], result["record"]["values"]) == ("merged", {"title": "Train", "amount": 45})


def test_identical_edits_add_one_revision(team):
    record = submit_record(team.submitter, team.process, amount=40)
    update_record(team.manager, record, amount=45)

    assert update_record(team.submitter, record, amount=45)["revision"] == 2


def test_conflict_has_both_values_with_the_author_and_time_of_the_remote_one(team):
    record = submit_record(team.submitter, team.process, amount=800)
    remote_record = update_record(team.manager, record, amount=790)

    result = send_change(team.submitter, build_update_change(record, amount=820))

    origin = {"changedBy": str(team.manager.user.id), "changedAt": result["conflict"]["changedAt"]}
    field_conflict = {"key": "amount", "localValue": 820, "remoteValue": 790, "mergedValues": None, **origin}
    assert result["conflict"] == {"reason": "sameField", "fields": [field_conflict], **origin}
    assert datetime.fromisoformat(origin["changedAt"]) == datetime.fromisoformat(remote_record["updatedAt"])


def test_conflicting_edit_changes_no_field(team):
    record = submit_record(team.submitter, team.process, title="Taxi", amount=800)
    remote_record = update_record(team.manager, record, amount=790)

    send_change(team.submitter, build_update_change(record, title="Train", amount=820))

    assert get_record(team.manager, record) == remote_record


def test_local_resolution_saves_the_local_value(team):
    record = submit_record(team.submitter, team.process, amount=800)
    update_record(team.manager, record, amount=790)
    remote_record = send_change(team.submitter, build_update_change(record, amount=820))["record"]

    assert update_record(team.submitter, remote_record, amount=820)["values"] == {"amount": 820}


def test_edit_own_ends_at_the_first_approval(team):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process, amount=800))

    result = send_change(team.submitter, build_update_change(record, title="Taxi"))

    assert result["error"]["code"] == "record_not_editable"


def test_field_that_a_condition_has_read_is_locked(team):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process, amount=800))

    error = send_change(team.manager, build_update_change(record, amount=8000))["error"]

    assert (error["code"], error["details"]) == ("field_locked", {"fieldKeys": ["amount"]})


def test_value_changed_after_an_approval_is_marked(team):
    record = update_record(team.submitter, submit_record(team.submitter, team.process), amount=800)

    record = update_record(team.manager, act_on_record(team.manager, record), title="Taxi")

    assert record["changedAfterApprovalKeys"] == ["title"]


def test_closed_record_is_not_editable_with_edit_all(team):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process, amount=40))

    result = send_change(team.manager, build_update_change(record, title="Taxi"))

    assert result["error"]["code"] == "record_not_editable"


def test_admin_edits_a_locked_field_of_a_closed_record(team, owner):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process, amount=40))

    assert update_record(owner, record, amount=45)["values"] == {"amount": 45}
