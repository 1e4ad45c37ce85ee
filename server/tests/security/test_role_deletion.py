import pytest

from tests.support.api.records import (
    act_on_record,
    apply_change,
    build_create_change,
    get_feed,
    get_ids,
    get_record,
    query_records,
    submit_record,
)
from tests.support.api.responses import get_snapshot
from tests.support.api.workflows import build_workflow_body, get_workflow, save_workflow


@pytest.fixture
def successor(factory, workspace):
    """A member of the replacement role, which has no access yet."""
    return factory.create_member(workspace)


def delete_role(actor, role, replacement_role):
    return actor.client.delete(f"/api/roles/{role.id}?replacementRoleId={replacement_role.id}")


def test_members_move_to_the_replacement(owner, team, successor):
    delete_role(owner, team.manager.role, successor.role)

    snapshot = get_snapshot(team.manager)
    assert snapshot["currentMember"]["roleId"] == str(successor.role.id)
    assert str(team.manager.role.id) not in get_ids(snapshot["roles"])


def test_invites_move_to_the_replacement(workspace, owner, team, successor):
    owner.client.post("/api/invites", json={"workspaceId": workspace.id, "roleId": team.manager.role.id})

    delete_role(owner, team.manager.role, successor.role)

    (invite,) = owner.client.get(f"/api/invites?workspaceId={workspace.id}").json
    assert invite["roleId"] == str(successor.role.id)


def test_draft_steps_move_to_the_replacement(owner, team, successor):
    delete_role(owner, team.manager.role, successor.role)

    assert get_workflow(owner, team.process)["steps"][0]["assigneeRoleId"] == str(successor.role.id)


def test_draft_loaded_before_the_deletion_cannot_be_saved(owner, team, successor):
    body = build_workflow_body(owner, team.process)

    delete_role(owner, team.manager.role, successor.role)

    assert save_workflow(owner, team.process, body).status_code == 409


def test_replacement_acts_on_a_waiting_record(owner, team, successor):
    record = submit_record(team.submitter, team.process, amount=100)

    delete_role(owner, team.manager.role, successor.role)

    assert act_on_record(successor, record)["status"] == "done"


def test_record_that_reaches_the_step_later_is_assigned_to_the_replacement(owner, team, successor):
    record = submit_record(team.submitter, team.process, amount=800)

    delete_role(owner, team.director.role, successor.role)

    assert act_on_record(team.manager, record)["assigneeIds"] == [str(successor.role.id)]


def test_feed_carries_every_reassigned_record(owner, team, successor):
    records = [submit_record(team.submitter, team.process) for _ in range(2)]
    cursor = get_feed(team.submitter)["cursor"]

    delete_role(owner, team.manager.role, successor.role)
    records.append(submit_record(team.submitter, team.process))

    assert get_ids(get_feed(team.submitter, cursor)["records"]) == get_ids(records)


def test_replacement_cannot_read_records_that_the_deleted_role_finished(owner, team, successor):
    act_on_record(team.manager, submit_record(team.submitter, team.process, amount=100))

    delete_role(owner, team.manager.role, successor.role)

    assert query_records(successor) == []


def test_newly_granted_replacement_inherits_the_hidden_fields(owner, team, successor):
    permission = {"roleId": team.manager.role.id, "processId": team.process.id, "read": "own", "act": True}
    owner.client.put("/api/permissions", json=permission | {"hiddenFieldKeys": ["amount"]})
    submit_record(team.submitter, team.process, title="Taxi", amount=100)

    delete_role(owner, team.manager.role, successor.role)

    assert [record["values"] for record in query_records(successor)] == [{"title": "Taxi"}]


def test_replacement_gains_nothing_from_a_role_without_steps(owner, team, successor):
    delete_role(owner, team.submitter.role, successor.role)

    assert get_snapshot(successor)["processes"] == []


def test_role_cannot_replace_itself(owner):
    response = delete_role(owner, owner.role, owner.role)

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["replacementRoleId"])


def test_list_shows_the_replacement_as_the_record_does(owner, team, successor):
    record = submit_record(team.submitter, team.process)

    delete_role(owner, team.manager.role, successor.role)

    assert query_records(owner) == [get_record(owner, record)]


def test_record_that_has_the_id_of_the_role_keeps_it(owner, team, successor):
    record_id = str(team.manager.role.id)
    apply_change(team.submitter, build_create_change(team.process) | {"entityId": record_id})

    delete_role(owner, team.manager.role, successor.role)

    assert get_ids(query_records(owner)) == [record_id]
