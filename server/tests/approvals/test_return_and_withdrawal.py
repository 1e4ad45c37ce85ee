import pytest

from formlane.access.rules import Scope
from formlane.workflows.definitions import WorkflowOptions
from tests.support.api.notifications import list_inbox_texts, save_rule
from tests.support.api.records import (
    act_on_record,
    build_action_change,
    get_feed,
    get_ids,
    query_records,
    send_change,
    update_record,
)
from tests.support.api.spreadsheets import export_csv_rows
from tests.support.api.widgets import list_widget_titles, post_preview, save_widget
from tests.support.scenarios.approvals import get_action_error, get_task_ids


def create_returned_record(team):
    record = act_on_record(team.manager, team.submit_record())
    return act_on_record(team.director, record, "returnToSubmitter", comment="Economy class, please")


def test_returned_record_is_a_task_of_its_submitter_only(team):
    team.publish_process()

    record = create_returned_record(team)

    assert (get_task_ids(team.submitter), get_task_ids(team.manager)) == ([record["id"]], [])


def test_returned_record_adds_my_tasks_to_the_dashboard_of_its_submitter(owner, team):
    team.publish_process()
    save_widget(owner, type="myTasks", title="Tasks")

    create_returned_record(team)

    assert list_widget_titles(team.submitter) == ["Tasks"]


def test_submitter_without_edit_permission_corrects_a_formerly_locked_field(team):
    team.publish_process()

    assert update_record(team.submitter, create_returned_record(team), amount=300)["values"]["amount"] == 300


def test_resubmission_restarts_the_approvals(team):
    team.publish_process()

    record = act_on_record(team.submitter, create_returned_record(team), "resubmit")

    assert (record["assigneeIds"], record["hasApproval"], record["isReturned"]) == (
        [str(team.manager.role.id)],
        False,
        False,
    )


def test_admin_cannot_approve_a_returned_record(team):
    team.publish_process()

    assert get_action_error(team.owner, create_returned_record(team)) == "action_not_allowed"


def test_approval_from_before_the_return_conflicts(team):
    team.publish_process()
    record = team.submit_record()
    act_on_record(team.manager, record, "returnToSubmitter", comment="No receipt")

    assert send_change(team.colleague, build_action_change(record))["conflict"]["reason"] == "stepChanged"


def test_return_requires_a_comment(team):
    team.publish_process()

    assert get_action_error(team.manager, team.submit_record(), "returnToSubmitter") == "comment_required"


def test_return_to_a_removed_submitter_is_refused(team):
    team.publish_process()
    record = team.submit_record()
    team.owner.client.delete(f"/api/members/{team.submitter.membership.id}")

    assert get_action_error(team.manager, record, "returnToSubmitter", comment="Why?") == "submitter_unavailable"


def test_return_notifies_the_submitter(team):
    team.publish_process()
    save_rule(team.owner, team.process, trigger="actionTaken", recipients=["submitter"], template="{event.action}")

    create_returned_record(team)

    assert list_inbox_texts(team.submitter) == ["sent back", "approved"]


def test_feed_has_the_record_of_a_submitter_without_read_permission_only_while_it_is_returned(team):
    team.publish_process(submitter_scope=Scope.NONE)
    team.submit_record()
    record = act_on_record(team.manager, query_records(team.manager)[0], "returnToSubmitter", comment="No receipt")
    first_page = get_feed(team.submitter)

    act_on_record(team.submitter, record, "resubmit")

    assert get_ids(first_page["records"]) == [record["id"]]
    assert get_feed(team.submitter, first_page["cursor"])["removedRecordIds"] == [record["id"]]


@pytest.mark.parametrize("action", ["returnToSubmitter", "withdraw"])
def test_action_needs_its_workflow_option(team, action):
    team.publish_process(options=WorkflowOptions())

    assert (
        get_action_error(team.manager, team.submit_record(team.manager), action, comment="No") == "action_not_allowed"
    )


def test_chart_by_step_omits_a_withdrawn_record(team):
    team.publish_process()

    act_on_record(team.submitter, team.submit_record(), "withdraw")

    assert post_preview(team.submitter, type="bar", groupBy="step").json["groups"] == []


def test_withdrawal_closes_a_record_that_has_moved_on(team):
    team.publish_process()
    record = team.submit_record()
    act_on_record(team.manager, record)

    record = act_on_record(team.submitter, record, "withdraw")

    assert (record["status"], record["assigneeIds"]) == ("withdrawn", [])


def test_withdrawal_of_a_closed_record_conflicts(team):
    team.publish_process()
    record = team.submit_record(amount=100)
    act_on_record(team.manager, record)

    assert send_change(team.submitter, build_action_change(record, "withdraw"))["status"] == "conflict"


def test_only_the_submitter_withdraws(team):
    team.publish_process()

    assert get_action_error(team.owner, team.submit_record(), "withdraw") == "action_not_allowed"


def test_step_filter_omits_a_withdrawn_record(team):
    team.publish_process()

    act_on_record(team.submitter, team.submit_record(), "withdraw")

    assert query_records(team.owner, stepIds=["manager"]) == []


def test_export_omits_the_approvers_of_a_returned_record(team):
    team.publish_process()
    record = act_on_record(team.manager, team.submit_record())

    act_on_record(team.director, record, "returnToSubmitter", comment="No receipt")

    assert [row["Approved by"] for row in export_csv_rows(team.owner)] == [""]
