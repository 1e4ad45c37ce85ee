"""Decides whose task a record is."""

from dataclasses import replace
from uuid import UUID

from formlane.access.rules import has_task
from formlane.records.definitions import HistoryAction, HistoryEntryData, RecordData
from formlane.records.writes.batch import RecordBatch
from formlane.records.writes.steps import route_record
from formlane.workflows.definitions import Action, AssigneeType, Step, Transition, WorkflowGraph, get_step


def can_assign_user(batch: RecordBatch, record: RecordData, user_id: UUID) -> bool:
    """Whether the user may act on `record` and, during a delegation period, their delegate too."""
    task = replace(record, assignee_ids=[user_id])
    member = batch.member_by_user_id.get(user_id)
    delegate = batch.delegate_by_user_id.get(user_id)
    if delegate and (delegate.user_id in batch.delegate_by_user_id or not has_task(delegate, task)):
        return False
    return member is not None and has_task(member, task)


def find_step_user_id(batch: RecordBatch, record: RecordData, step: Step) -> UUID | None:
    match step.assignee_type:
        case AssigneeType.ROLE:
            return None
        case AssigneeType.SUBMITTER:
            return record.submitter_id
        case AssigneeType.MANAGER:
            return batch.configuration.manager_id_by_user_id.get(record.submitter_id)
        case AssigneeType.USER_FIELD:
            key = step.assignee_field_key
            # Every reader sees the assignee, which would reveal the value of a hidden field.
            if (
                key is None
                or key not in record.values
                or (record.process_id, key) in batch.configuration.restricted_fields
            ):
                return None
            return UUID(record.values[key])


def assign_step_user(batch: RecordBatch, record: RecordData, step: Step) -> None:
    user_id = None if step.terminal else find_step_user_id(batch, record, step)
    if user_id and can_assign_user(batch, record, user_id):
        record.assignee_ids = [user_id]


def advance_record(
    batch: RecordBatch, record: RecordData, workflow: WorkflowGraph, step_id: str | None, entry: HistoryEntryData
) -> list[Transition]:
    """Send `record` to `step_id`, assign it, and write its path into `entry`. Return the automatic transitions."""
    action = Action.REJECT if entry.action == HistoryAction.REJECT else Action.COMPLETE
    transitions = route_record(record, workflow, step_id, entry.at, action)
    entry.automatic_step_ids = [transition.from_step_id for transition in transitions]
    entry.to_step_id = record.current_step_id
    # The only member of a workspace could otherwise finish no record.
    record.prevent_self_approval = record.prevent_self_approval and len(batch.configuration.active_user_ids) > 1
    assign_step_user(batch, record, get_step(workflow, record.current_step_id))
    return transitions
