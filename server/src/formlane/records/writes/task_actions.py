"""The actions that follow no transition."""

from collections.abc import Callable
from uuid import UUID

from formlane.access.rules import Member, can_act_on_record, can_reassign_task, can_resubmit_record, can_withdraw_record
from formlane.core.errors import ErrorCode, ValidationError
from formlane.core.http.request_parsing import build_field_error
from formlane.records.definitions import HistoryEntryData, RecordData
from formlane.records.writes.actions import (
    ActionRequest,
    attribute_action,
    build_action_entry,
    build_action_error,
    check_action,
    check_comment,
)
from formlane.records.writes.assignment import advance_record, can_assign_user
from formlane.records.writes.batch import Author, RecordBatch
from formlane.records.writes.conflicts import check_step_entry
from formlane.records.writes.creation import create_linked_records
from formlane.records.writes.steps import leave_step, reset_approvals
from formlane.workflows.definitions import RecordStatus, TaskAction, Transition


def return_to_submitter(
    batch: RecordBatch, member: Member, record: RecordData, request: ActionRequest, entry: HistoryEntryData
) -> None:
    workflow = batch.configuration.get_workflow(record)
    check_action(member, record, request, workflow.options.allows_return and can_act_on_record(member, record))
    check_comment(entry)
    submitter = batch.member_by_user_id.get(record.submitter_id)
    if submitter is None or not submitter.get_access(record.process_id).is_granted:
        message = f"submitter_id={record.submitter_id} has no access to process_id={record.process_id}"
        raise ValidationError(message, ErrorCode.SUBMITTER_UNAVAILABLE)
    attribute_action(member, record, entry)
    entry.from_step_entered_at = record.step_entered_at
    leave_step(record, entry.at)
    reset_approvals(record)
    entry.to_step_id = record.current_step_id = workflow.start_step_id
    record.assignee_ids = [record.submitter_id]
    record.is_returned = True


def resubmit_record(
    batch: RecordBatch, member: Member, record: RecordData, request: ActionRequest, entry: HistoryEntryData
) -> list[Transition]:
    check_step_entry(record, request.from_step_id, request.step_entry_number)
    if not can_resubmit_record(member, record):
        raise build_action_error(member, record, request)
    attribute_action(member, record, entry)
    workflow = batch.configuration.get_workflow(record)
    return advance_record(batch, record, workflow, workflow.start_step_id, entry)


def withdraw_record(
    batch: RecordBatch, member: Member, record: RecordData, request: ActionRequest, entry: HistoryEntryData
) -> None:
    # The submitter's intent does not depend on the step, so only a record that has closed meanwhile conflicts.
    if record.status != RecordStatus.OPEN:
        check_step_entry(record, request.from_step_id, request.step_entry_number)
    if not (batch.configuration.get_workflow(record).options.allows_withdrawal and can_withdraw_record(member, record)):
        raise build_action_error(member, record, request)
    leave_step(record, entry.at)
    entry.to_step_id = record.current_step_id
    record.status = RecordStatus.WITHDRAWN


def claim_task(
    _batch: RecordBatch, member: Member, record: RecordData, request: ActionRequest, entry: HistoryEntryData
) -> None:
    check_action(member, record, request, can_act_on_record(member, record) and not record.pending_role_ids)
    attribute_action(member, record, entry)
    record.assignee_ids = [member.user_id]


def reassign_task(
    batch: RecordBatch, member: Member, record: RecordData, request: ActionRequest, entry: HistoryEntryData
) -> None:
    """The new assignee is a user or the step's role."""
    check_action(member, record, request, can_reassign_task(member, record) and not record.pending_role_ids)
    assignee_id = request.assignee_id
    if assignee_id is None or not (
        assignee_id == record.assignee_role_id or can_assign_user(batch, record, assignee_id)
    ):
        message = f"assignee_id={assignee_id} may not act at step_id={record.current_step_id}"
        raise ValidationError(message, ErrorCode.ASSIGNEE_NOT_ALLOWED)
    attribute_action(member, record, entry)
    entry.assignee_id = assignee_id
    record.assignee_ids = [assignee_id]


# A handler returns the transitions of the automatic steps that the record has passed, if any.
HANDLER_BY_ACTION: dict[TaskAction, Callable[..., list[Transition] | None]] = {
    TaskAction.RETURN_TO_SUBMITTER: return_to_submitter,
    TaskAction.RESUBMIT: resubmit_record,
    TaskAction.WITHDRAW: withdraw_record,
    TaskAction.CLAIM_TASK: claim_task,
    TaskAction.REASSIGN_TASK: reassign_task,
}


def take_task_action(batch: RecordBatch, author: Author, record_id: UUID, request: ActionRequest) -> RecordData:
    record = batch.copy_readable_record(author.member, record_id)
    if request.values:
        raise build_field_error({"payload.values": [f"Must be empty for action={request.action}."]})
    entry = build_action_entry(author, record, request)
    transitions = HANDLER_BY_ACTION[TaskAction(request.action)](batch, author.member, record, request, entry)
    batch.add_revision(record, entry)
    create_linked_records(batch, author.member, record, transitions or [])
    return record
