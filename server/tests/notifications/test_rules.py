from uuid import uuid4

import pytest

from tests.support.api.notifications import list_inbox_texts, list_rules, put_rule, save_rule
from tests.support.api.records import submit_record


def create_process(owner):
    body = {"workspaceId": owner.membership.workspace_id, "name": "Travel"}
    return owner.client.put(f"/api/processes/{uuid4()}", json=body).json


def test_new_process_has_the_two_default_rules(owner):
    rules = list_rules(owner, create_process(owner)["id"])

    assert [(rule["trigger"], rule["recipients"]) for rule in rules] == [
        ("stepEntered", ["assignee"]),
        ("actionTaken", ["submitter"]),
    ]


def test_template_adds_its_own_rules(owner, workspace):
    body = {"workspaceId": workspace.id, "templateId": "visitor_pass"}

    process = owner.client.post("/api/processes/from-template", json=body).json

    assert list_rules(owner, process["id"])[2]["template"] == "{visitor_name} has arrived"


def test_duplicate_copies_the_rules(owner, team):
    rule = save_rule(owner, team.process, stepId="director", enabled=False)

    duplicate = owner.client.post(f"/api/processes/{team.process.id}/duplicate", json={"name": "Copy"}).json

    (copied_rule,) = list_rules(owner, duplicate["id"])
    assert copied_rule == rule | {"id": copied_rule["id"], "processId": duplicate["id"]}


@pytest.mark.parametrize(
    ("attributes", "expected_field"),
    [
        ({"recipients": []}, "recipients"),
        ({"recipients": ["role"]}, "recipientRoleIds"),
        ({"action": "approve"}, "action"),
        ({"stepId": "unknown"}, "stepId"),
        ({"template": " "}, "template"),
        ({"template": "x" * 501}, "template"),
    ],
)
def test_invalid_rule_is_refused_with_its_field(owner, team, attributes, expected_field):
    response = put_rule(owner, team.process, **attributes)

    assert response.status_code == 422
    assert expected_field in str(response.json["details"])


def test_rule_of_a_deleted_step_can_be_disabled(owner):
    process_id = create_process(owner)["id"]
    rule = list_rules(owner, process_id)[0] | {"stepId": "review"}
    owner.client.put(f"/api/notification-rules/{rule['id']}", json=rule)
    empty_workflow = {"baseRevision": 0, "startStepId": None, "steps": [], "transitions": []}
    assert owner.client.put(f"/api/workflows/{process_id}", json=empty_workflow).status_code == 200

    response = owner.client.put(f"/api/notification-rules/{rule['id']}", json=rule | {"enabled": False})

    assert response.json["enabled"] is False


def test_deleted_rule_keeps_its_notifications_and_sends_no_more(owner, team):
    rule = save_rule(owner, team.process)
    submit_record(team.submitter, team.process, title="Taxi")

    owner.client.delete(f"/api/notification-rules/{rule['id']}")
    submit_record(team.submitter, team.process, title="Hotel")

    assert list_inbox_texts(team.manager) == ["Taxi"]


def test_deleted_role_is_replaced_among_the_recipients(owner, team):
    role_ids = [team.director.role.id, team.manager.role.id]
    save_rule(owner, team.process, recipients=["role"], recipientRoleIds=role_ids)

    owner.client.delete(f"/api/roles/{role_ids[0]}", query_string={"replacementRoleId": role_ids[1]})

    assert list_rules(owner, team.process.id)[0]["recipientRoleIds"] == [str(team.manager.role.id)]
