from dataclasses import replace
from itertools import pairwise
from uuid import UUID

import pytest

from formlane.forms.definitions import FieldDef, FieldType
from formlane.workflows.definitions import Action, Step, Transition, WorkflowDefinition
from formlane.workflows.validation.graph import validate_workflow

ROLE_ID = UUID(int=1)
EMPTY_ROLE_ID = UUID(int=2)
FIELDS = [
    FieldDef("amount", "Amount", FieldType.NUMBER, required=True),
    FieldDef("type", "Type", FieldType.CHOICE, required=True, options=["Travel", "Meals"]),
    FieldDef("tip", "Tip", FieldType.NUMBER),
    FieldDef("urgent", "Urgent", FieldType.CHECKBOX),
]
END = Step("end", "End", terminal=True)


def build_step(step_id, **attributes):
    return replace(Step(step_id, step_id, ROLE_ID, [Action.APPROVE]), **attributes)


def build_transition(from_step_id="review", to_step_id="end", condition=None):
    return Transition(from_step_id, Action.APPROVE, to_step_id, condition)


REVIEW = build_step("review")


def validate_changes(fields=FIELDS, **changes):
    workflow = replace(WorkflowDefinition("review", [REVIEW, END], [build_transition()]), **changes)
    return validate_workflow(workflow, fields, {ROLE_ID: 1, EMPTY_ROLE_ID: 0})


def validate_conditions(*conditions):
    issues = validate_changes(transitions=[build_transition(condition=condition) for condition in conditions])
    return [(issue.code, issue.severity, issue.transition_index) for issue in issues]


def validate_chain(step_count):
    steps = [REVIEW, *(build_step(str(index)) for index in range(step_count - 2)), END]
    transitions = [build_transition(step.id, next_step.id) for step, next_step in pairwise(steps)]
    return validate_changes(steps=steps, transitions=transitions)


def test_valid_workflow_has_no_issue():
    assert validate_changes() == []


@pytest.mark.parametrize(
    ("expected_code", "expected_step_id", "changes"),
    [
        ("emptyForm", None, {"fields": []}),
        ("missingStartStep", None, {"start_step_id": None}),
        ("missingStartStep", None, {"start_step_id": "deleted"}),
        ("terminalStartStep", "end", {"start_step_id": "end", "steps": [END], "transitions": []}),
        ("duplicateStepId", "end", {"steps": [REVIEW, END, END]}),
        ("assignedTerminalStep", "end", {"steps": [REVIEW, replace(END, assignee_role_id=ROLE_ID)]}),
        ("missingAssignee", "review", {"steps": [build_step("review", assignee_role_id=None), END]}),
        ("missingTransition", "review", {"steps": [build_step("review", actions=list(Action)[:2]), END]}),
        ("unreachableStep", "paid", {"steps": [REVIEW, END, replace(END, id="paid")]}),
        ("unknownStep", None, {"transitions": [build_transition(), build_transition("deleted")]}),
        ("unknownStep", "review", {"transitions": [build_transition("review", "x", "amount > 1"), build_transition()]}),
        ("disallowedAction", "end", {"transitions": [build_transition(), build_transition("end", "review")]}),
    ],
)
def test_structural_fault_is_a_blocking_issue_on_its_step(expected_code, expected_step_id, changes):
    (issue,) = validate_changes(**changes)

    assert (issue.code, issue.step_id, issue.severity) == (expected_code, expected_step_id, "blocking")


def test_step_without_actions_is_blocking():
    (issue,) = validate_changes(steps=[build_step("review", actions=[])], transitions=[])

    assert issue.code == "missingActions"


def test_step_limit_is_50():
    assert validate_chain(50) == []
    assert [(issue.code, issue.parameters) for issue in validate_chain(51)] == [("tooManySteps", {"limit": 50})]


def test_cycle_without_an_exit_is_blocking():
    transitions = [
        build_transition("review", "loop", "amount > 1"),
        build_transition(),
        build_transition("loop", "loop"),
    ]

    (issue,) = validate_changes(steps=[REVIEW, build_step("loop"), END], transitions=transitions)

    assert (issue.code, issue.step_id) == ("noPathToTerminalStep", "loop")


def test_cycle_with_an_exit_is_valid():
    assert validate_changes(transitions=[build_transition("review", "review", "amount > 1"), build_transition()]) == []


@pytest.mark.parametrize("condition", ["amount >", "cost > 1", 'type = "Hotel"', 'amount > "1"'])
def test_invalid_condition_is_blocking(condition):
    assert validate_conditions(condition, None) == [("invalidCondition", "blocking", 0)]


def test_role_without_members_is_advisory():
    (issue,) = validate_changes(steps=[build_step("review", assignee_role_id=EMPTY_ROLE_ID), END])

    assert (issue.code, issue.severity) == ("roleWithoutMembers", "advisory")


def test_escalation_role_without_members_is_reported():
    (issue,) = validate_changes(steps=[build_step("review", due_hours=8, escalation_role_id=EMPTY_ROLE_ID), END])

    assert (issue.code, issue.step_id) == ("roleWithoutMembers", "review")


def test_escalation_role_with_a_step_is_reported_only_at_that_step():
    review = build_step("review", due_hours=8, escalation_role_id=EMPTY_ROLE_ID)
    director = build_step("director", assignee_role_id=EMPTY_ROLE_ID)
    transitions = [build_transition("review", "director"), build_transition("director", "end")]

    (issue,) = validate_changes(steps=[review, director, END], transitions=transitions)

    assert (issue.code, issue.step_id) == ("roleWithoutMembers", "director")


@pytest.mark.parametrize("conditions", [["amount > 500"], ["amount > 500", "amount < 500"], ['type = "Travel"']])
def test_missing_default_transition_is_advisory(conditions):
    assert validate_conditions(*conditions) == [("missingDefaultTransition", "advisory", None)]


@pytest.mark.parametrize(
    "conditions",
    [
        ["amount > 500", "amount <= 500"],
        ['type = "Travel"', 'type = "Meals"'],
        ["urgent = true", "NOT urgent = true"],
        ["tip IS EMPTY", "tip IS NOT EMPTY"],
    ],
)
def test_exhaustive_conditions_need_no_default_transition(conditions):
    assert validate_conditions(*conditions) == []


@pytest.mark.parametrize(
    ("first_condition", "second_condition"),
    [
        ("amount > 500", "amount > 5000"),
        ("amount <= 500", "amount = 500"),
        ('type = "travel"', 'amount > 1 AND type = "Travel"'),
        ("amount < 1 OR amount > 5", "amount > 9"),
        ("NOT urgent = true", "NOT urgent = true"),
    ],
)
def test_transition_behind_a_broader_condition_is_advisory(first_condition, second_condition):
    assert validate_conditions(first_condition, second_condition, None) == [("shadowedTransition", "advisory", 1)]


def test_transition_behind_the_default_transition_is_advisory():
    assert validate_conditions(None, "amount > 500") == [("shadowedTransition", "advisory", 1)]


@pytest.mark.parametrize(
    ("first_condition", "second_condition"),
    [("amount > 5000", "amount > 500"), ("amount > 500", "amount >= 500"), ("amount > 500", "amount < 900")],
)
def test_transition_behind_a_narrower_condition_is_not_shadowed(first_condition, second_condition):
    assert validate_conditions(first_condition, second_condition, None) == []


def test_comparison_with_an_optional_field_is_advisory():
    assert validate_conditions("tip > 5", None) == [("optionalField", "advisory", 0)]


def test_optional_field_that_is_tested_for_emptiness_has_no_issue():
    assert validate_conditions("tip IS EMPTY OR tip > 5", None) == []
