from types import SimpleNamespace

import pytest

from formlane.access import rules
from tests.support.vectors import load_vectors

VECTORS = load_vectors("access")
RULE_BY_OPERATION = {
    "read": rules.can_read_record,
    "act": rules.can_act_on_record,
    "edit": rules.can_edit_record,
    "delete": rules.can_delete_record,
    "resubmit": rules.can_resubmit_record,
}


def build_member(access, is_admin=False, is_delegate=False):
    return rules.Member(
        user_id=VECTORS["member"]["userId"],
        workspace_id="workspace",
        role_id=VECTORS["member"]["roleId"],
        is_owner=False,
        is_admin=is_admin,
        access_by_process_id={"process": rules.ProcessAccess(**access)},
        delegators=[rules.Delegator(*VECTORS["delegator"].values())] if is_delegate else [],
    )


def build_record(overrides, workspace_id="workspace"):
    record = VECTORS["defaultRecord"] | overrides
    return SimpleNamespace(
        workspace_id=workspace_id,
        process_id="process",
        submitter_id=record["submitterId"],
        status=record["status"],
        assignee_ids=record["assigneeIds"],
        all_assignee_ids=record["allAssigneeIds"],
        prevent_self_approval=record["preventSelfApproval"],
        is_returned=record["isReturned"],
        has_approval=record["hasApproval"],
        locked_field_keys=record["lockedFieldKeys"],
        deleted=record["deleted"],
    )


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_shared_vector(case):
    member, record = build_member(case["access"], is_delegate=case.get("isDelegate")), build_record(case["record"])

    operations = [operation for operation, rule in RULE_BY_OPERATION.items() if rule(member, record)]
    editable_keys = rules.get_editable_field_keys(member, record, VECTORS["fieldKeys"], set())

    assert operations == case["expected"]["operations"]
    assert editable_keys == set(case["expected"]["editableFieldKeys"])


@pytest.mark.parametrize("case", VECTORS["taskCases"], ids=lambda case: case["name"])
def test_shared_task_vector(case):
    member, record = build_member(case["access"], is_delegate=case.get("isDelegate")), build_record(case["record"])
    rule_by_name = {"task": rules.has_task, "reassign": rules.can_reassign_task, "withdraw": rules.can_withdraw_record}

    assert [name for name, rule in rule_by_name.items() if rule(member, record)] == case["expected"]


def test_admin_cannot_read_a_record_of_another_workspace():
    assert not rules.can_read_record(build_member({}, is_admin=True), build_record({}, workspace_id="other"))
