from uuid import UUID

from formlane.records.definitions import HistoryAction, HistoryEntryData, RecordData
from formlane.records.writes.steps import restarts_approvals
from formlane.workflows.definitions import WorkflowGraph


def resets_approvals(entry: HistoryEntryData, workflow: WorkflowGraph) -> bool:
    if entry.action != HistoryAction.REJECT:
        return entry.action == HistoryAction.RETURN_TO_SUBMITTER
    next_step_id = [*entry.automatic_step_ids, entry.to_step_id][0]
    return any(
        restarts_approvals(workflow, transition)
        for transition in workflow.transitions
        if (transition.from_step_id, transition.to_step_id) == (entry.from_step_id, next_step_id)
    )


def list_approver_ids(record: RecordData, workflow: WorkflowGraph) -> list[UUID]:
    """List the users who have approved since the record's approvals were last reset."""
    user_ids: list[UUID] = []
    for entry in record.history:
        if resets_approvals(entry, workflow):
            user_ids.clear()
        elif entry.action == HistoryAction.APPROVE and entry.user_id not in user_ids:
            user_ids.append(entry.user_id)
    return user_ids
