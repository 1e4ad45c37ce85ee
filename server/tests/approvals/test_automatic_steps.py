from dataclasses import replace

from formlane.workflows.definitions import (
    Action,
    Step,
    Transition,
)
from tests.support.api.records import (
    act_on_record,
)
from tests.support.api.workflows import publish_workflow

ROUTER = Step("router", "Router", actions=[Action.COMPLETE], automatic=True)
TRANSITIONS = [
    Transition("manager", Action.APPROVE, "router"),
    Transition("manager", Action.REJECT, "router"),
    Transition("router", Action.COMPLETE, "director", "amount > 500"),
    Transition("router", Action.COMPLETE, "paid"),
    Transition("director", Action.APPROVE, "paid"),
    Transition("director", Action.REJECT, "declined"),
]


def list_issue_codes(team):
    return [issue["code"] for issue in publish_workflow(team.owner, team.process).json["details"]["issues"]]


def test_record_passes_an_automatic_step(team):
    team.publish_process(extra_steps=[ROUTER], transitions=TRANSITIONS)

    entry = act_on_record(team.manager, team.submit_record())["history"][-1]

    assert (entry["automaticStepIds"], entry["toStepId"]) == (["router"], "director")


def test_automatic_step_locks_the_fields_that_it_reads(team):
    team.publish_process(extra_steps=[ROUTER], transitions=TRANSITIONS)

    assert act_on_record(team.manager, team.submit_record())["lockedFieldKeys"] == ["amount"]


def test_rejection_through_an_automatic_step_ends_as_rejected(team):
    team.publish_process(extra_steps=[ROUTER], transitions=TRANSITIONS)

    assert act_on_record(team.manager, team.submit_record(amount=100), "reject")["status"] == "rejected"


def test_automatic_transition_to_the_step_that_rejections_reach_ends_as_rejected(team):
    automatic_rejection = Transition("router", Action.COMPLETE, "declined", "amount > 700")
    team.publish_process(extra_steps=[ROUTER], transitions=[automatic_rejection, *TRANSITIONS])

    assert act_on_record(team.manager, team.submit_record(amount=800))["status"] == "rejected"


def test_automatic_start_step_can_close_a_new_record(team):
    team.publish_process(automatic=True, transitions=[Transition("manager", Action.COMPLETE, "paid")])

    assert team.submit_record()["status"] == "done"


def test_cycle_of_automatic_steps_blocks_publishing(team):
    cycle = [
        Transition("router", Action.COMPLETE, "second", "amount > 900"),
        Transition("second", Action.COMPLETE, "router"),
    ]
    team.publish_process(extra_steps=[ROUTER, replace(ROUTER, id="second")], transitions=[*cycle, *TRANSITIONS])

    assert list_issue_codes(team) == ["automaticStepCycle", "automaticStepCycle"]


def test_automatic_step_without_a_default_transition_blocks_publishing(team):
    team.publish_process(extra_steps=[ROUTER], transitions=TRANSITIONS[:3] + TRANSITIONS[4:])

    assert list_issue_codes(team) == ["automaticStepWithoutDefault"]


def test_simulation_lists_an_automatic_step(team):
    team.publish_process(extra_steps=[ROUTER], transitions=TRANSITIONS)
    body = {"values": {"amount": 100}, "actions": ["approve"]}

    simulation = team.owner.client.post(f"/api/workflows/{team.process.id}/simulate", json=body).json

    assert [action["stepId"] for action in simulation["actions"]] == ["manager", "router"]
