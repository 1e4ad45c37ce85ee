from formlane.workflows.definitions import Action, Step, Transition, WorkflowDefinition
from formlane.workflows.impact.simulation import trace_path
from formlane.workflows.routing import select_transition

WORKFLOW = WorkflowDefinition(
    "review",
    [
        Step("review", "Review", actions=[Action.REJECT, Action.APPROVE]),
        Step("rework", "Rework", actions=[Action.COMPLETE]),
        Step("end", "End", terminal=True),
    ],
    [
        Transition("review", Action.REJECT, "rework"),
        Transition("review", Action.APPROVE, "rework", "amount > 500"),
        Transition("review", Action.APPROVE, "end", "urgent = true"),
        Transition("review", Action.APPROVE, "end", "tip > 5"),
        Transition("rework", Action.COMPLETE, "review"),
    ],
)


def select_approval(**values):
    return select_transition(WORKFLOW, "review", Action.APPROVE, values)


def test_first_true_condition_in_listed_order_is_selected():
    assert select_approval(amount=800, urgent=True).transition.to_step_id == "rework"


def test_no_transition_is_selected_if_every_condition_is_false():
    assert select_approval(amount=100).transition is None


def test_read_keys_include_earlier_conditions_and_exclude_later_ones():
    assert select_approval(amount=100, urgent=True).read_field_keys == {"amount", "urgent"}


def test_trace_repeats_recorded_actions_before_it_assumes_approval():
    path = trace_path(WORKFLOW, {"urgent": True}, [("review", Action.REJECT)])

    assert path == ["review", "rework", "review", "end"]


def test_trace_ends_when_the_path_loops():
    assert trace_path(WORKFLOW, {"amount": 800}, []) == ["review", "rework", "review"]
