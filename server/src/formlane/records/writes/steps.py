"""What entering a step and following a transition do to a record. Each function modifies `record`."""

from datetime import datetime, timedelta

from formlane.records.definitions import RecordData
from formlane.workflows.definitions import Action, Step, Transition, WorkflowGraph, get_record_status, get_step
from formlane.workflows.reachability import find_reachable_ids
from formlane.workflows.routing import get_condition_keys, resolve_automatic_steps


def leave_step(record: RecordData, left_at: datetime) -> None:
    record.step_entry_number += 1
    record.step_entered_at = left_at
    record.due_at = record.escalates_at = None
    record.assignee_role_id = None
    record.assignee_ids = []
    record.pending_role_ids = []
    record.prevent_self_approval = record.is_returned = False


def enter_step(record: RecordData, step: Step, entered_at: datetime) -> None:
    """Assign the step's roles. `assignment.assign_step_user` then replaces them if the step names a user."""
    leave_step(record, entered_at)
    record.current_step_id = step.id
    if step.terminal:
        return
    record.due_at = entered_at + timedelta(hours=step.due_hours) if step.due_hours else None
    record.escalates_at = record.due_at if step.escalation_role_id else None
    record.assignee_role_id = step.assignee_role_id
    record.assignee_ids = step.required_role_ids
    record.pending_role_ids = step.required_role_ids if step.parallel_role_ids else []
    record.prevent_self_approval = step.prevent_self_approval


def route_record(
    record: RecordData, workflow: WorkflowGraph, step_id: str | None, entered_at: datetime, action: Action
) -> list[Transition]:
    """Enter `step_id` or, if it is automatic, the step that it leads to. Return the transitions on the way."""
    step, selection_by_step_id = resolve_automatic_steps(workflow, step_id, record.values)
    enter_step(record, step, entered_at)
    record.status = get_record_status(workflow, step, action)
    locked_keys = set(record.locked_field_keys)
    for selection in selection_by_step_id.values():
        locked_keys |= selection.read_field_keys
    if step.step_fields:
        # In a loop, the assignee must be able to change what only this step's conditions read, as they will again.
        locked_keys &= get_condition_keys(other for other in workflow.transitions if other.from_step_id != step.id)
    record.locked_field_keys = sorted(locked_keys)
    return [selection.transition for selection in selection_by_step_id.values() if selection.transition]


def reset_approvals(record: RecordData) -> None:
    record.has_approval = False
    record.locked_field_keys = []
    record.changed_after_approval_keys = []


def restarts_approvals(workflow: WorkflowGraph, transition: Transition) -> bool:
    """Whether `transition` is a rejection after which the record must pass the start step again to end as done.

    After any other rejection, an edit of a locked field would bypass the condition that has read it.
    """
    if transition.action != Action.REJECT or get_step(workflow, transition.to_step_id).terminal:
        return False
    later_transitions = [other for other in workflow.transitions if other.from_step_id != workflow.start_step_id]
    edges = [(other.from_step_id, other.to_step_id) for other in later_transitions]
    reachable_ids = find_reachable_ids({transition.to_step_id}, edges)
    return not any(
        other.action != Action.REJECT and get_step(workflow, other.to_step_id).terminal
        for other in later_transitions
        if other.from_step_id in reachable_ids
    )


def apply_decision(record: RecordData, workflow: WorkflowGraph, transition: Transition, read_keys: set[str]) -> None:
    """`read_keys` are the fields that the conditions read while `transition` was selected."""
    if restarts_approvals(workflow, transition):
        reset_approvals(record)
    else:
        record.locked_field_keys = sorted(read_keys.union(record.locked_field_keys))
