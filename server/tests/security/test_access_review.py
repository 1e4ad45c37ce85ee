from uuid import uuid4

import pytest

from formlane.access.rules import Scope
from formlane.processes.models import Process
from formlane.security.models import Role
from tests.support.api.records import act_on_record, submit_record
from tests.support.api.workflows import build_workflow_body, publish_workflow, save_workflow


@pytest.fixture
def participant(factory, workspace):
    role = factory.save_rows(Role(workspace_id=workspace.id, name="Staff", is_default_submitter=True))
    return factory.create_member(workspace, role)


@pytest.fixture
def manager(factory, workspace):
    return factory.create_member(workspace)


@pytest.fixture
def process(workspace, owner, participant, manager):
    """An unpublished process whose first step is assigned to the manager's role."""
    process = Process(id=uuid4())
    fields = [{"key": "salary", "label": "Salary", "type": "number"}]
    owner.client.put(f"/api/processes/{process.id}", json={"workspaceId": workspace.id, "name": "Pay rise"})
    owner.client.put(f"/api/forms/{process.id}", json={"baseVersion": 0, "fields": fields})
    assign_first_step(owner, process, manager.role)
    return process


def assign_first_step(actor, process, role):
    body = build_workflow_body(actor, process, condition=None)
    body["steps"][0]["assigneeRoleId"] = role.id
    save_workflow(actor, process, body)


def get_proposals(actor, process):
    entries = actor.client.get(f"/api/processes/{process.id}/access-review").json
    return {entry["permission"].pop("roleId"): entry["permission"] for entry in entries if entry["isProposed"]}


def test_first_publish_proposes_the_least_access(factory, workspace, owner, participant, manager, process):
    factory.create_role(workspace, "Viewer")
    base = {"create": False, "read": "own", "edit": "none", "act": False, "admin": False, "hiddenFieldKeys": []}

    assert get_proposals(owner, process) == {
        str(participant.role.id): base | {"create": True, "edit": "own"},
        str(manager.role.id): base | {"act": True},
    }


def test_published_process_works_without_further_permissions(owner, participant, manager, process):
    publish_workflow(owner, process)
    process.current_form_version_id = participant.client.get(f"/api/forms/{process.id}").json["id"]

    record = act_on_record(manager, submit_record(participant, process, salary=1))

    assert record["status"] == "done"


def test_no_submitter_is_proposed_when_a_role_can_already_submit(factory, owner, manager, process):
    factory.create_permission(manager.role, process, create=True)

    assert list(get_proposals(owner, process)) == [str(manager.role.id)]


def test_proposal_keeps_existing_rights(factory, owner, manager, process):
    factory.create_permission(manager.role, process, read=Scope.ALL)

    proposal = get_proposals(owner, process)[str(manager.role.id)]

    assert (proposal["read"], proposal["act"]) == ("all", True)


def test_proposal_hides_every_field_that_is_hidden_from_any_role(factory, workspace, owner, manager, process):
    factory.create_permission(factory.create_role(workspace), process, hidden_field_keys=["salary"])

    assert get_proposals(owner, process)[str(manager.role.id)]["hiddenFieldKeys"] == ["salary"]


def test_later_publish_proposes_only_newly_assigned_roles(factory, workspace, owner, process):
    publish_workflow(owner, process)
    new_role = factory.create_role(workspace)

    assign_first_step(owner, process, new_role)

    assert list(get_proposals(owner, process)) == [str(new_role.id)]


def test_later_publish_does_not_restore_revoked_access(owner, participant, manager, process):
    publish_workflow(owner, process)

    for member in (participant, manager):
        owner.client.put("/api/permissions", json={"roleId": member.role.id, "processId": process.id})

    assert get_proposals(owner, process) == {}


def test_reviewed_permissions_replace_the_proposal(workspace, owner, manager, process):
    publish_workflow(owner, process, {"permissions": [{"roleId": manager.role.id, "read": "all"}]})

    permissions = owner.client.get(f"/api/permissions?workspaceId={workspace.id}").json

    assert [(row["roleId"], row["read"]) for row in permissions] == [(str(manager.role.id), "all")]
