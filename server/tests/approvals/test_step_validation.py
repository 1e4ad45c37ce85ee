import pytest

from formlane.workflows.definitions import (
    Action,
    AssigneeType,
    StepField,
)
from tests.support.api.workflows import get_workflow


def list_issues(team):
    issues = get_workflow(team.owner, team.process)["issues"]
    return [(issue["code"], issue["severity"]) for issue in issues if issue["transitionIndex"] is None]


@pytest.mark.parametrize(
    ("attributes", "expected_code"),
    [
        ({"assignee_type": AssigneeType.USER_FIELD, "assignee_field_key": "title"}, "invalidAssigneeField"),
        ({"assignee_type": AssigneeType.SUBMITTER, "prevent_self_approval": True}, "excludedAssignee"),
        ({"step_fields": [StepField("unknown")]}, "invalidStepField"),
    ],
)
def test_invalid_option_blocks_publishing(team, attributes, expected_code):
    team.publish_process(**attributes)

    assert list_issues(team) == [(expected_code, "blocking")]


def test_escalation_needs_due_hours(team):
    team.publish_process(escalation_role_id=team.director.role.id, due_hours=None)

    assert list_issues(team) == [("escalationWithoutDueHours", "blocking")]


def test_parallel_step_cannot_name_a_user(team):
    team.publish_process(parallel_role_ids=[team.director.role.id], assignee_type=AssigneeType.MANAGER)

    assert list_issues(team) == [("parallelUserAssignee", "blocking")]


def test_parallel_step_has_one_forward_action(team):
    team.publish_process(parallel_role_ids=[team.director.role.id], actions=list(Action))

    assert ("ambiguousParallelAction", "blocking") in list_issues(team)


def test_hidden_assignee_field_is_advisory(team):
    team.publish_process(
        assignee_type=AssigneeType.USER_FIELD, assignee_field_key="approver", director_hidden_keys=["approver"]
    )

    assert list_issues(team) == [("hiddenAssigneeField", "advisory")]


def test_hidden_required_step_field_is_advisory(team):
    team.publish_process(
        assignee_role_id=team.director.role.id,
        step_fields=[StepField("reference", required=True)],
        director_hidden_keys=["reference"],
    )

    assert list_issues(team) == [("hiddenStepField", "advisory")]
