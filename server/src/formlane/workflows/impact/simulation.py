"""Runs a valid workflow on values without creating a record."""

from collections import defaultdict, deque
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Any

from formlane.workflows.definitions import Action, RecordStatus, Step, WorkflowGraph, get_record_status, get_step
from formlane.workflows.routing import TransitionSelection, select_transition


@dataclass(frozen=True)
class SimulatedAction:
    step_id: str
    action: Action
    selection: TransitionSelection


@dataclass(frozen=True)
class Simulation:
    actions: list[SimulatedAction]
    current_step_id: str
    status: RecordStatus


def simulate_actions(workflow: WorkflowGraph, values: Mapping[str, Any], actions: Iterable[Action]) -> Simulation:
    """Take `actions` from the start step, up to the first that its step does not allow or that has no transition."""
    step = get_step(workflow, workflow.start_step_id)
    status = RecordStatus.OPEN
    simulated_actions = []
    for action in actions:
        if action not in step.actions:
            break
        selection = select_transition(workflow, step.id, action, values)
        simulated_actions.append(SimulatedAction(step.id, action, selection))
        if selection.transition is None:
            break
        step = get_step(workflow, selection.transition.to_step_id)
        status = get_record_status(step, action)
    return Simulation(simulated_actions, step.id, status)


def get_forward_action(step: Step) -> Action | None:
    return next((action for action in step.actions if action != Action.REJECT), None)


def trace_path(
    workflow: WorkflowGraph, values: Mapping[str, Any], recorded_actions: Iterable[tuple[str, Action]]
) -> list[str]:
    """Return the step ids that a record visits, given its `recorded_actions` as pairs of step id and action.

    A step without a recorded action that it allows takes its forward action, once. The path ends at a non-terminal
    step if it loops or no transition matches.
    """
    actions_by_step_id: dict[str, deque[Action]] = defaultdict(deque)
    for step_id, recorded_action in recorded_actions:
        actions_by_step_id[step_id].append(recorded_action)
    step = get_step(workflow, workflow.start_step_id)
    path = [step.id]
    forwarded_step_ids = set()
    while step.id not in forwarded_step_ids:
        action = actions_by_step_id[step.id].popleft() if actions_by_step_id[step.id] else None
        if action not in step.actions:
            action = get_forward_action(step)
            forwarded_step_ids.add(step.id)
        transition = select_transition(workflow, step.id, action, values).transition if action else None
        if transition is None:
            break
        step = get_step(workflow, transition.to_step_id)
        path.append(step.id)
    return path
