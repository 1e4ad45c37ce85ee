from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from formlane.access.rules import Scope
from formlane.processes.models import ProcessStatus
from tests.support.api.responses import get_error, get_snapshot
from tests.support.api.workflows import build_workflow_body, publish_workflow, save_condition, save_workflow


def list_published_conditions(actor):
    return [version["transitions"][0]["condition"] for version in get_snapshot(actor)["workflowVersions"]]


def test_publish_adds_a_version_and_keeps_the_previous_one(owner, process):
    save_condition(owner, process, "amount > 900")

    version = publish_workflow(owner, process).json

    assert get_snapshot(owner)["processes"][0]["currentWorkflowVersionId"] == version["id"]
    assert list_published_conditions(owner) == ["amount > 500", "amount > 900"]


def test_publish_saves_the_workflow_in_its_body(owner, process):
    response = publish_workflow(owner, process, build_workflow_body(owner, process, "amount > 900"))

    assert response.json["transitions"][0]["condition"] == "amount > 900"


def test_publish_rejects_a_partial_workflow(owner, process):
    assert publish_workflow(owner, process, {"steps": []}).status_code == 422


def test_publish_names_an_unreachable_step(owner, process):
    body = build_workflow_body(owner, process)
    del body["transitions"][0]
    save_workflow(owner, process, body)

    response = publish_workflow(owner, process)

    (issue,) = response.json["details"]["issues"]
    assert get_error(response) == (422, "workflow_invalid")
    assert (issue["code"], issue["stepId"]) == ("unreachableStep", "director")


def test_publish_of_a_stale_revision_is_a_conflict(owner, process):
    save_condition(owner, process, "amount > 900")

    assert publish_workflow(owner, process, {"baseRevision": 1}).status_code == 409
    assert list_published_conditions(owner) == ["amount > 500"]


def test_publish_with_a_stale_form_version_is_a_conflict(owner, process):
    assert publish_workflow(owner, process, {"formVersionId": str(uuid4())}).status_code == 409


def test_concurrent_publishes_create_one_version(factory, owner, process):
    save_condition(owner, process, "amount > 900")
    clients = [factory.create_client(owner.user) for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda client: client.post(f"/api/workflows/{process.id}/publish"), clients))

    assert [response.json["version"] for response in responses] == [2, 2, 2, 2]


def test_archived_process_cannot_be_published(factory, workspace, owner):
    process = factory.create_process(workspace, status=ProcessStatus.ARCHIVED)

    assert publish_workflow(owner, process).json["code"] == "process_archived"


def test_publish_grants_act_to_a_newly_assigned_role(factory, workspace, owner, process):
    member = factory.create_member(workspace)
    body = build_workflow_body(owner, process)
    body["steps"][1]["assigneeRoleId"] = str(member.role.id)

    publish_workflow(owner, process, body)

    assert get_snapshot(member)["accessByProcessId"][str(process.id)]["act"] is True


def test_condition_on_a_hidden_field_is_stripped_from_the_snapshot(factory, workspace, process):
    member = factory.create_member(workspace)
    factory.create_permission(member.role, process, read=Scope.ALL, hidden_field_keys=["amount"])

    (version,) = get_snapshot(member)["workflowVersions"]

    assert version["transitions"][0]["hasHiddenCondition"] is True
    assert "amount" not in str(version)
