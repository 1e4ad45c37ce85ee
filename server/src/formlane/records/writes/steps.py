"""What entering a step and following a transition do to a record. Each function modifies `record`."""

from datetime import datetime, timedelta

from formlane.records.definitions import RecordData
from formlane.workflows.definitions import Action, Step, Transition, WorkflowGraph, get_record_status, get_step


def enter_step(record: RecordData, step: Step, entered_at: datetime, action: Action = Action.COMPLETE) -> None:
    role_id = None if step.terminal else step.assignee_role_id
    record.current_step_id = step.id
    record.status = get_record_status(step, action)
    record.step_entry_number += 1
    record.step_entered_at = entered_at
    record.due_at = entered_at + timedelta(hours=step.due_hours) if step.due_hours and not step.terminal else None
    record.assignee_role_id = role_id
    record.assignee_ids = [role_id] if role_id else []
    record.all_assignee_ids = list(dict.fromkeys(record.all_assignee_ids + record.assignee_ids))


def restarts_approvals(workflow: WorkflowGraph, transition: Transition) -> bool:
    """Whether `transition` is a rejection after which the record must pass the start step again to end as done.

    After any other rejection, an edit of a locked field would bypass the condition that has read it.
    """
    if transition.action != Action.REJECT or get_step(workflow, transition.to_step_id).terminal:
        return False
    visited_step_ids = {workflow.start_step_id}
    pending_step_ids = [transition.to_step_id]
    while pending_step_ids:
        step_id = pending_step_ids.pop()
        if step_id in visited_step_ids:
            continue
        visited_step_ids.add(step_id)
        for candidate in workflow.transitions:
            if candidate.from_step_id != step_id:
                continue
            if candidate.action != Action.REJECT and get_step(workflow, candidate.to_step_id).terminal:
                return False
            pending_step_ids.append(candidate.to_step_id)
    return True


def follow_transition(
    record: RecordData, workflow: WorkflowGraph, transition: Transition, read_keys: set[str], acted_at: datetime
) -> None:
    """`read_keys` are the fields that the conditions read while `transition` was selected."""
    enter_step(record, get_step(workflow, transition.to_step_id), acted_at, transition.action)
    if restarts_approvals(workflow, transition):
        record.has_approval = False
        record.locked_field_keys = []
        record.changed_after_approval_keys = []
    else:
        record.has_approval = record.has_approval or transition.action == Action.APPROVE
        record.locked_field_keys = sorted(read_keys.union(record.locked_field_keys))
