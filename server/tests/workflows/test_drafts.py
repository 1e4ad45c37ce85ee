import pytest

from formlane.access.rules import Scope
from tests.support.api.responses import get_error
from tests.support.api.workflows import build_workflow_body, get_workflow, save_condition, save_workflow


def test_save_stores_the_draft_at_the_next_revision(owner, process):
    save_condition(owner, process, "amount > 900")

    draft = get_workflow(owner, process)

    assert (draft["revision"], draft["transitions"][0]["condition"]) == (2, "amount > 900")


def test_save_stores_an_invalid_draft_and_reports_the_syntax_error(owner, process):
    response = save_condition(owner, process, "amount >")

    (issue,) = [issue for issue in response.json["issues"] if issue["severity"] == "blocking"]
    assert (issue["code"], issue["stepId"], issue["transitionIndex"]) == ("invalidCondition", "manager", 0)
    assert issue["parameters"]["expressionIssue"]["position"] == 8


def test_save_over_a_newer_revision_is_a_conflict(owner, process):
    stale_body = build_workflow_body(owner, process, "amount > 100")
    save_condition(owner, process, "amount > 900")

    response = save_workflow(owner, process, stale_body)

    assert get_error(response) == (409, "version_conflict")
    assert get_workflow(owner, process)["transitions"][0]["condition"] == "amount > 900"


def test_repeated_save_is_idempotent(owner, process):
    body = build_workflow_body(owner, process, "amount > 900")
    save_workflow(owner, process, body)

    response = save_workflow(owner, process, body)

    assert (response.status_code, response.json["revision"]) == (200, 2)


def test_blank_condition_is_stored_as_a_default_transition(owner, process):
    assert save_condition(owner, process, "  ").json["transitions"][0]["condition"] is None


def test_save_rejects_a_role_of_another_workspace(factory, owner, process):
    body = build_workflow_body(owner, process)
    body["steps"][1]["assigneeRoleId"] = str(factory.create_role(factory.create_workspace()).id)

    response = save_workflow(owner, process, body)

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["steps.1.assigneeRoleId"])


def test_save_rejects_a_condition_above_the_length_limit(owner, process):
    response = save_condition(owner, process, "a" * 1001)

    assert response.json["details"]["fields"] == {"transitions.0.condition": ["Longer than maximum length 1000."]}


@pytest.mark.parametrize("due_hours", [0, -1, 1.5, 10**12])
def test_save_rejects_due_hours_out_of_range(owner, process, due_hours):
    body = build_workflow_body(owner, process)
    body["steps"][0]["dueHours"] = due_hours

    assert list(save_workflow(owner, process, body).json["details"]["fields"]) == ["steps.0.dueHours"]


def test_draft_includes_the_syntax_tree_of_each_condition(owner, process):
    assert get_workflow(owner, process)["expressionsByCondition"] == {
        "amount > 500": {"operator": "greater", "fieldKey": "amount", "value": 500}
    }


def test_reverted_draft_has_no_unpublished_changes(owner, process):
    assert save_condition(owner, process, "amount > 900").json["hasUnpublishedChanges"] is True
    assert save_condition(owner, process, "amount > 500").json["hasUnpublishedChanges"] is False


def test_draft_is_forbidden_without_the_admin_permission(factory, workspace, process):
    member = factory.create_member(workspace)
    factory.create_permission(member.role, process, read=Scope.ALL, act=True)

    assert member.client.get(f"/api/workflows/{process.id}").status_code == 403


def test_condition_check_returns_the_tree_and_the_type_errors(owner, process):
    response = owner.client.post(f"/api/workflows/{process.id}/check-condition", json={"condition": "cost IS EMPTY"})

    assert response.json["expression"] == {"operator": "isEmpty", "fieldKey": "cost", "value": None}
    assert [issue["code"] for issue in response.json["issues"]] == ["unknownKey"]
