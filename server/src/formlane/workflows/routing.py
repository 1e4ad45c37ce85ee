"""Transition selection. Every condition of the workflow must parse."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Any

from formlane.expressions.definitions import get_referenced_keys
from formlane.expressions.evaluation import evaluate_expression
from formlane.expressions.parser import parse_expression
from formlane.workflows.definitions import Action, AssigneeType, Step, Transition, WorkflowGraph, get_step


@dataclass(frozen=True)
class TransitionSelection:
    # None if no transition matches.
    transition: Transition | None
    # The transitions listed before it, whose conditions are false.
    skipped_transitions: list[Transition]

    @property
    def read_field_keys(self) -> set[str]:
        """The keys that decided the selection, including those of the false conditions."""
        return get_condition_keys(filter(None, [*self.skipped_transitions, self.transition]))


def get_condition_keys(transitions: Iterable[Transition]) -> set[str]:
    conditions = [transition.condition for transition in transitions if transition.condition]
    return {key for condition in conditions for key in get_referenced_keys(parse_expression(condition))}


def get_used_field_keys(workflow: WorkflowGraph) -> set[str]:
    keys = get_condition_keys(workflow.transitions)
    keys.update(key for transition in workflow.transitions for key in transition.copied_keys)
    for step in workflow.steps:
        keys.update(step_field.key for step_field in step.step_fields)
        if step.assignee_type == AssigneeType.USER_FIELD and step.assignee_field_key:
            keys.add(step.assignee_field_key)
    return keys


def select_transition(
    workflow: WorkflowGraph, step_id: str, action: Action, values: Mapping[str, Any]
) -> TransitionSelection:
    """Select the first transition of `step_id` and `action`, in listed order, whose condition is true or absent."""
    skipped_transitions: list[Transition] = []
    for transition in workflow.transitions:
        if transition.from_step_id != step_id or transition.action != action:
            continue
        if not transition.condition or evaluate_expression(parse_expression(transition.condition), values):
            return TransitionSelection(transition, skipped_transitions)
        skipped_transitions.append(transition)
    return TransitionSelection(None, skipped_transitions)


def resolve_automatic_steps(
    workflow: WorkflowGraph, step_id: str | None, values: Mapping[str, Any]
) -> tuple[Step, dict[str, TransitionSelection]]:
    """Return the step at which a record that is sent to `step_id` stops, and the selection of each step on the way.

    Validation ensures that automatic steps have a default transition and form no cycle.
    """
    step = get_step(workflow, step_id)
    selection_by_step_id = {}
    while step.automatic:
        selection = selection_by_step_id[step.id] = select_transition(workflow, step.id, Action.COMPLETE, values)
        if selection.transition is None:
            raise LookupError(f"Automatic step_id={step.id} has no default transition")
        step = get_step(workflow, selection.transition.to_step_id)
    return step, selection_by_step_id
