"""The operations that take a record to another step."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from uuid import UUID

from formlane.access.rules import Member, can_act_on_record, is_assignee
from formlane.core.errors import ErrorCode, ForbiddenError, ValidationError
from formlane.forms.definitions import FieldValues
from formlane.linked_records.service import create_linked_record
from formlane.records.definitions import HistoryAction, HistoryEntryData, RecordData
from formlane.records.writes.batch import Author, RecordBatch, open_record_batch
from formlane.records.writes.conflicts import check_seen_values, check_step_entry
from formlane.records.writes.steps import enter_step, follow_transition
from formlane.records.writes.values import edit_values, resolve_references
from formlane.workflows.definitions import Action, WorkflowGraph, get_step
from formlane.workflows.models import WorkflowVersion
from formlane.workflows.routing import select_transition
from formlane.workspaces.change_counter import lock_change_counter


@dataclass(frozen=True)
class ActionRequest:
    action: Action
    # The state of the record that the member saw.
    from_step_id: str
    step_entry_number: int
    base_revision: int
    comment: str | None = None
    # An edit that is saved together with the action.
    values: FieldValues = field(default_factory=dict)
    base_values: FieldValues = field(default_factory=dict)


def check_action(member: Member, record: RecordData, workflow: WorkflowGraph, request: ActionRequest) -> None:
    access = member.get_access(record.process_id)
    # A record that has moved on is no longer assigned to the member. That is a conflict rather than a refusal.
    if access.act:
        check_step_entry(record, request.from_step_id, request.step_entry_number)
    step = get_step(workflow, record.current_step_id)
    if not can_act_on_record(member, record) or request.action not in step.actions:
        message = f"role_id={member.role_id} may not take action={request.action} at step_id={step.id}"
        raise ForbiddenError(message, ErrorCode.ACTION_NOT_ALLOWED)
    check_seen_values(record, request.base_revision, member.user_id, access.hidden_field_keys)


def build_step_entry(author: Author, record: RecordData, action: HistoryAction, to_step_id: str) -> HistoryEntryData:
    """`record` is still at the step that it leaves."""
    entry = author.build_entry(record, action)
    entry.from_step_id = record.current_step_id
    entry.from_step_entered_at = record.step_entered_at
    entry.to_step_id = to_step_id
    return entry


def act_on_record(batch: RecordBatch, author: Author, record_id: UUID, request: ActionRequest) -> RecordData:
    member = author.member
    record = batch.copy_readable_record(member, record_id)
    workflow = batch.definitions.workflow_version_by_id[record.workflow_version_id]
    check_action(member, record, workflow, request)
    value_changes = edit_values(batch, member, record, request.values, request.base_values) if request.values else []
    selection = select_transition(workflow, record.current_step_id, request.action, record.values)
    if selection.transition is None:
        message = f"No transition matches action={request.action} at step_id={record.current_step_id}"
        raise ValidationError(message, ErrorCode.NO_MATCHING_TRANSITION)
    resolve_references(batch, member, record, {change.key: change.new_value for change in value_changes})

    entry = build_step_entry(author, record, HistoryAction(request.action), selection.transition.to_step_id)
    entry.comment = (request.comment or "").strip() or None
    entry.value_changes = value_changes
    if not is_assignee(member, record):
        entry.on_behalf_of_id = next(iter(record.assignee_ids), None)
    follow_transition(record, workflow, selection.transition, selection.read_field_keys, entry.at)
    batch.add_revision(record, entry)
    if selection.transition.linked_record:
        create_linked_record(batch, member, record, selection.transition.linked_record)
    return record


def move_records(
    member: Member,
    record_ids: Collection[UUID],
    workflow_version: WorkflowVersion,
    step_id_by_old_id: Mapping[str, str],
) -> None:
    """Put open records on `workflow_version`. The caller has checked admin rights and that each step is mapped."""
    with open_record_batch(lock_change_counter(member.workspace_id), record_ids) as batch:
        for record_id in record_ids:
            record = batch.copy_readable_record(member, record_id)
            step = get_step(workflow_version, step_id_by_old_id[record.current_step_id])
            entry = build_step_entry(Author(member), record, HistoryAction.MOVE, step.id)
            record.workflow_version_id = workflow_version.id
            enter_step(record, step, entry.at)
            batch.add_revision(record, entry)
