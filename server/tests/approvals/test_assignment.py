from formlane.workflows.definitions import AssigneeType
from tests.support.api.notifications import list_inbox_texts, save_rule
from tests.support.api.records import act_on_record, query_records
from tests.support.api.responses import request_snapshot
from tests.support.api.workflows import build_workflow_body, publish_workflow
from tests.support.scenarios.approvals import get_action_error, get_task_ids


def test_step_is_assigned_to_the_submitters_manager(team):
    team.publish_process(assignee_type=AssigneeType.MANAGER)
    team.set_manager(team.submitter, team.manager)

    assert team.submit_record()["assigneeIds"] == [str(team.manager.user.id)]


def test_assignment_to_a_user_gives_their_role_no_access(team):
    team.publish_process(assignee_type=AssigneeType.MANAGER)
    team.set_manager(team.submitter, team.manager)

    team.submit_record()

    assert query_records(team.colleague) == []


def test_role_is_the_fallback_without_a_manager(team):
    team.publish_process(assignee_type=AssigneeType.MANAGER)

    assert team.submit_record()["assigneeIds"] == [str(team.manager.role.id)]


def test_role_is_the_fallback_for_a_manager_who_may_not_act(team):
    team.publish_process(assignee_type=AssigneeType.MANAGER)
    team.set_manager(team.submitter, team.factory.create_member(team.workspace))

    assert team.submit_record()["assigneeIds"] == [str(team.manager.role.id)]


def test_role_is_the_fallback_for_a_removed_manager(team):
    team.publish_process(assignee_type=AssigneeType.MANAGER)
    team.set_manager(team.submitter, team.manager)
    team.owner.client.delete(f"/api/members/{team.manager.membership.id}")

    assert team.submit_record()["assigneeIds"] == [str(team.manager.role.id)]


def test_member_cannot_be_their_own_manager(team):
    assert list(team.set_manager(team.manager, team.manager).json["details"]["fields"]) == ["managerId"]


def test_step_is_assigned_to_the_value_of_a_user_field(team):
    team.publish_process(assignee_type=AssigneeType.USER_FIELD, assignee_field_key="approver")

    assert team.submit_record(approver=team.director.user.id)["assigneeIds"] == [str(team.director.user.id)]


def test_role_is_the_fallback_for_a_user_field_that_is_hidden_from_any_role(team):
    team.publish_process(
        assignee_type=AssigneeType.USER_FIELD, assignee_field_key="approver", director_hidden_keys=["approver"]
    )

    assert team.submit_record(approver=team.manager.user.id)["allAssigneeIds"] == [str(team.manager.role.id)]


def test_snapshot_omits_a_hidden_assignee_field(team):
    team.publish_process(
        assignee_type=AssigneeType.USER_FIELD, assignee_field_key="approver", director_hidden_keys=["approver"]
    )

    assert "approver" not in request_snapshot(team.director).text


def test_publishing_a_submitter_step_lets_submitters_act(team):
    team.publish_process()
    body = build_workflow_body(team.owner, team.process)
    body["steps"][0]["assigneeType"] = "submitter"

    publish_workflow(team.owner, team.process, body)

    assert team.submit_record()["assigneeIds"] == [str(team.submitter.user.id)]


def test_claimed_task_leaves_the_other_members_of_the_role(team):
    team.publish_process()

    record = act_on_record(team.manager, team.submit_record(), "claimTask")

    assert (get_task_ids(team.manager), get_task_ids(team.colleague)) == ([record["id"]], [])


def test_second_claim_is_refused(team):
    team.publish_process()
    record = team.submit_record()
    act_on_record(team.manager, record, "claimTask")

    assert get_action_error(team.colleague, record, "claimTask") == "action_not_allowed"


def test_claimed_task_can_be_reassigned_to_the_role(team):
    team.publish_process()
    record = act_on_record(team.manager, team.submit_record(), "claimTask")

    act_on_record(team.manager, record, "reassignTask", assigneeId=team.manager.role.id)

    assert get_task_ids(team.colleague) == [record["id"]]


def test_reassignment_notifies_only_the_new_assignee(team):
    team.publish_process()
    record = team.submit_record()
    save_rule(team.owner, team.process, recipients=["assignee", "submitter"])

    act_on_record(team.manager, record, "reassignTask", assigneeId=team.director.user.id)

    assert (list_inbox_texts(team.director), list_inbox_texts(team.submitter)) == (["Flights"], [])


def test_reassignment_to_a_member_who_may_not_act_is_refused(team):
    team.publish_process()

    error_code = get_action_error(team.manager, team.submit_record(), "reassignTask", assigneeId=team.submitter.user.id)

    assert error_code == "assignee_not_allowed"
