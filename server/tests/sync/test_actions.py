import pytest

from formlane.access.rules import Scope
from formlane.workflows.definitions import Action, Transition
from tests.support.api.records import (
    act_on_record,
    apply_change,
    build_action_change,
    build_comment_change,
    get_record,
    send_change,
    send_changes,
    submit_record,
    update_record,
)
from tests.support.factory import EXPENSE_TRANSITIONS
from tests.support.scenarios.expense_team import create_expense_team


@pytest.fixture
def looping_team(factory, workspace):
    """The director's rejection returns a record to the manager."""
    transitions = [Transition("director", Action.REJECT, "manager"), *EXPENSE_TRANSITIONS]
    return create_expense_team(factory, workspace, transitions=transitions)


@pytest.mark.parametrize(
    ("amount", "action", "expected_state"),
    [
        (800, "approve", ("director", "open")),
        (500, "approve", ("paid", "done")),
        (800, "reject", ("declined", "rejected")),
    ],
)
def test_action_follows_the_first_matching_transition(team, amount, action, expected_state):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process, amount=amount), action)

    assert (record["currentStepId"], record["status"]) == expected_state


def test_action_adds_its_steps_and_comment_to_the_history(team):
    record = submit_record(team.submitter, team.process, amount=800)

    entry = act_on_record(team.manager, record, comment="Agreed")["history"][-1]

    assert (entry["action"], entry["fromStepId"], entry["toStepId"]) == ("approve", "manager", "director")
    assert (entry["comment"], entry["onBehalfOfId"]) == ("Agreed", None)


def test_closed_record_has_no_assignee_and_no_due_date(team):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process))

    assert (record["assigneeRoleId"], record["assigneeIds"], record["dueAt"]) == (None, [], None)


def test_history_names_the_assignee_in_whose_stead_an_admin_acted(team, owner):
    record = act_on_record(owner, submit_record(team.submitter, team.process))

    assert record["history"][-1]["onBehalfOfId"] == str(team.manager.role.id)


@pytest.mark.parametrize("has_act_permission", [True, False])
def test_member_who_is_not_assigned_cannot_act(team, has_act_permission):
    member = team.add_member(read=Scope.ALL, act=has_act_permission)

    result = send_change(member, build_action_change(submit_record(team.submitter, team.process)))

    assert result["error"]["code"] == "action_not_allowed"


def test_action_that_the_step_does_not_offer_is_refused(team):
    result = send_change(team.manager, build_action_change(submit_record(team.submitter, team.process), "complete"))

    assert result["error"]["code"] == "action_not_allowed"


def test_action_without_a_matching_transition_changes_nothing(factory, workspace):
    team = create_expense_team(factory, workspace, transitions=EXPENSE_TRANSITIONS[:1])
    record = submit_record(team.submitter, team.process, amount=40)

    result = send_change(team.manager, build_action_change(record, values={"title": "Taxi"}))

    assert (result["error"]["code"], result["record"]) == ("no_matching_transition", record)


def test_values_sent_with_an_action_decide_its_transition(team):
    record = submit_record(team.submitter, team.process, amount=40)

    record = act_on_record(team.manager, record, values={"amount": 800}, baseValues={"amount": 40})

    assert (record["currentStepId"], record["values"]) == ("director", {"amount": 800})


def test_values_sent_with_an_action_need_the_edit_permission(team):
    record = act_on_record(team.manager, submit_record(team.submitter, team.process, amount=800))

    result = send_change(team.director, build_action_change(record, values={"title": "Taxi"}))

    assert result["error"]["code"] == "record_not_editable"


def test_approving_twice_takes_one_transition(team, owner):
    record = submit_record(team.submitter, team.process, amount=800)

    send_changes(owner, build_action_change(record), build_action_change(record))

    assert get_record(owner, record)["currentStepId"] == "director"


def test_action_conflicts_when_the_record_has_left_the_step(team, owner):
    record = submit_record(team.submitter, team.process)
    act_on_record(owner, record, "reject")

    conflict = send_change(team.manager, build_action_change(record))["conflict"]

    assert (conflict["reason"], conflict["changedBy"]) == ("stepChanged", str(owner.user.id))


def test_action_conflicts_when_the_record_has_entered_the_step_again(looping_team):
    record = submit_record(looping_team.submitter, looping_team.process, amount=800)
    act_on_record(looping_team.director, act_on_record(looping_team.manager, record), "reject")

    assert send_change(looping_team.manager, build_action_change(record))["conflict"]["reason"] == "stepReentered"


def test_offline_approval_of_an_amount_that_was_raised_meanwhile_conflicts(team):
    seen_record = submit_record(team.submitter, team.process, amount=400)
    update_record(team.submitter, update_record(team.submitter, seen_record, amount=450), amount=4000)

    result = send_change(team.manager, build_action_change(seen_record))

    (field,) = result["conflict"]["fields"]
    assert (result["conflict"]["reason"], result["record"]["currentStepId"]) == ("valuesChanged", "manager")
    assert (field["key"], field["localValue"], field["remoteValue"]) == ("amount", 400, 4000)


def test_own_edit_does_not_conflict_with_an_action(team):
    seen_record = submit_record(team.submitter, team.process, amount=400)
    update_record(team.manager, seen_record, amount=450)

    assert send_change(team.manager, build_action_change(seen_record))["status"] == "applied"


def test_comment_does_not_conflict_with_an_action(team):
    seen_record = submit_record(team.submitter, team.process)
    apply_change(team.submitter, build_comment_change(seen_record["id"]))

    assert send_change(team.manager, build_action_change(seen_record))["status"] == "applied"


def test_rejection_to_the_start_step_lets_the_submitter_edit_a_locked_field(looping_team):
    record = submit_record(looping_team.submitter, looping_team.process, amount=800)
    record = act_on_record(looping_team.director, act_on_record(looping_team.manager, record), "reject")

    record = update_record(looping_team.submitter, record, amount=600)

    assert (record["status"], record["values"], record["changedAfterApprovalKeys"]) == ("open", {"amount": 600}, [])
