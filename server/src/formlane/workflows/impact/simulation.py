"""Runs a valid workflow on values without creating a record."""

from collections import defaultdict, deque
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from formlane.workflows.definitions import (
    Action,
    RecordStatus,
    Step,
    TaskAction,
    WorkflowGraph,
    get_record_status,
    get_step,
)
from formlane.workflows.routing import TransitionSelection, resolve_automatic_steps, select_transition


@dataclass(frozen=True)
class SimulatedAction:
    step_id: str
    action: Action | TaskAction
    selection: TransitionSelection = field(default_factory=lambda: TransitionSelection(None, []))
    # At a parallel step, the role for which the action counts.
    role_id: UUID | None = None
    # The action needs a transition, and none matches.
    is_refused: bool = False


class Simulation:
    """The state of a record that is never stored."""

    step: Step
    status: RecordStatus
    is_returned: bool

    def __init__(self, workflow: WorkflowGraph, values: Mapping[str, Any]) -> None:
        self.workflow = workflow
        self.values = values
        self.actions: list[SimulatedAction] = []
        self.enter_step(workflow.start_step_id, Action.COMPLETE)

    @property
    def available_actions(self) -> list[Action | TaskAction]:
        if self.status != RecordStatus.OPEN:
            return []
        actions: list[Action | TaskAction] = [TaskAction.RESUBMIT] if self.is_returned else [*self.step.actions]
        if self.workflow.options.allows_return and not self.is_returned:
            actions.append(TaskAction.RETURN_TO_SUBMITTER)
        if self.workflow.options.allows_withdrawal:
            actions.append(TaskAction.WITHDRAW)
        return actions

    def enter_step(self, step_id: str | None, action: Action) -> None:
        self.step, selection_by_step_id = resolve_automatic_steps(self.workflow, step_id, self.values)
        for automatic_step_id, selection in selection_by_step_id.items():
            self.actions.append(SimulatedAction(automatic_step_id, Action.COMPLETE, selection))
        self.status = get_record_status(self.workflow, self.step, action)
        self.pending_role_ids = self.step.required_role_ids if self.step.parallel_role_ids else []
        self.is_returned = False

    def take_task_action(self, action: TaskAction) -> None:
        self.actions.append(SimulatedAction(self.step.id, action))
        self.is_returned = action == TaskAction.RETURN_TO_SUBMITTER
        if action == TaskAction.RESUBMIT:
            self.enter_step(self.workflow.start_step_id, Action.COMPLETE)
        elif action == TaskAction.WITHDRAW:
            self.status = RecordStatus.WITHDRAWN

    def take_step_action(self, action: Action) -> None:
        role_id = next(iter(self.pending_role_ids), None)
        if action != Action.REJECT and len(self.pending_role_ids) > 1:
            self.actions.append(SimulatedAction(self.step.id, action, role_id=self.pending_role_ids.pop(0)))
            return
        selection = select_transition(self.workflow, self.step.id, action, self.values)
        self.actions.append(SimulatedAction(self.step.id, action, selection, role_id, selection.transition is None))
        if selection.transition:
            self.enter_step(selection.transition.to_step_id, action)


def simulate_actions(
    workflow: WorkflowGraph, values: Mapping[str, Any], actions: Iterable[Action | TaskAction]
) -> Simulation:
    """Take `actions` from the start step, up to the first that is not available or that has no transition."""
    simulation = Simulation(workflow, values)
    for action in actions:
        if action not in simulation.available_actions:
            break
        if isinstance(action, TaskAction):
            simulation.take_task_action(action)
        else:
            simulation.take_step_action(action)
        if simulation.actions[-1].is_refused:
            break
    return simulation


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
