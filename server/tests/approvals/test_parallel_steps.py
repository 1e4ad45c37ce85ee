import pytest

from formlane.workflows.definitions import (
    StepField,
)
from formlane.workflows.schemas import MAX_PARALLEL_ROLE_COUNT
from tests.support.api.notifications import list_inbox_texts, save_rule
from tests.support.api.records import (
    act_on_record,
    build_action_change,
    get_ids,
    query_records,
    send_change,
    update_record,
)
from tests.support.scenarios.approvals import get_action_error


@pytest.fixture
def record(team):
    team.publish_process(parallel_role_ids=[team.director.role.id], step_fields=[StepField("reference")])
    return team.submit_record(amount=100)


def test_step_waits_for_the_remaining_role(team, record):
    record = act_on_record(team.manager, record)

    assert (record["currentStepId"], record["pendingRoleIds"]) == ("manager", [str(team.director.role.id)])


def test_record_at_the_largest_parallel_step_fits_its_index_row(factory, workspace, team):
    roles = [factory.create_role(workspace) for _ in range(MAX_PARALLEL_ROLE_COUNT)]
    team.publish_process(parallel_role_ids=[role.id for role in roles])

    record = team.submit_record(amount=100)

    assert len(record["pendingRoleIds"]) == MAX_PARALLEL_ROLE_COUNT + 1


def test_actions_on_the_same_revision_do_not_conflict(team, record):
    act_on_record(team.manager, record, values={"reference": "A-1"})

    assert act_on_record(team.director, record)["status"] == "done"


def test_edit_by_someone_else_still_conflicts(team, record):
    update_record(team.owner, record, reference="A-1")

    assert send_change(team.director, build_action_change(record))["conflict"]["reason"] == "valuesChanged"


def test_role_counts_once(team, record):
    act_on_record(team.manager, record)

    assert get_action_error(team.colleague, record) == "action_not_allowed"


def test_one_rejection_ends_the_step(team, record):
    record = act_on_record(team.director, record, "reject")

    assert (record["status"], record["pendingRoleIds"]) == ("rejected", [])


def test_member_cannot_act_for_another_role(team, record):
    assert get_action_error(team.manager, record, assigneeId=team.director.role.id) == "action_not_allowed"


def test_admin_acts_for_one_named_role(team, record):
    record = act_on_record(team.owner, record, assigneeId=team.director.role.id)

    assert record["pendingRoleIds"] == [str(team.manager.role.id)]
    assert record["history"][-1]["onBehalfOfId"] == str(team.director.role.id)


def test_parallel_step_cannot_be_claimed(team, record):
    assert get_action_error(team.manager, record, "claimTask") == "action_not_allowed"


def test_first_action_does_not_notify_the_remaining_role_again(team, record):
    save_rule(team.owner, team.process)

    act_on_record(team.manager, record)

    assert list_inbox_texts(team.director) == []


def test_record_is_unassigned_if_one_pending_role_has_no_member(team, record):
    team.owner.client.delete(f"/api/members/{team.director.membership.id}")

    assert get_ids(query_records(team.owner, unassigned=True)) == [record["id"]]


def test_deleted_role_is_replaced_among_the_pending_roles(team, record):
    team.owner.client.delete(f"/api/roles/{team.director.role.id}?replacementRoleId={team.manager.role.id}")

    assert act_on_record(team.manager, record)["status"] == "done"
