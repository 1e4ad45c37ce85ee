"""The operations that take a record to another step."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from uuid import UUID

from formlane.access.rules import Member, can_act_on_record, get_represented_ids, list_matching_assignee_ids
from formlane.core.errors import ErrorCode, ForbiddenError, ValidationError
from formlane.forms.definitions import FieldValues
from formlane.forms.rules.dependencies import add_calculated_keys
from formlane.records.definitions import HistoryAction, HistoryEntryData, RecordData
from formlane.records.writes.assignment import advance_record
from formlane.records.writes.batch import Author, RecordBatch, open_record_batch
from formlane.records.writes.conflicts import check_seen_values, check_step_entry
from formlane.records.writes.creation import create_linked_records
from formlane.records.writes.step_fields import check_required_step_fields, get_writable_step_keys
from formlane.records.writes.steps import apply_decision
from formlane.records.writes.values import edit_values, resolve_references
from formlane.workflows.definitions import Action, TaskAction, Transition, get_step
from formlane.workflows.models import WorkflowVersion
from formlane.workflows.routing import select_transition
from formlane.workspaces.change_counter import lock_change_counter


@dataclass(frozen=True)
class ActionRequest:
    action: Action | TaskAction
    # The state of the record that the member saw.
    from_step_id: str
    step_entry_number: int
    base_revision: int
    comment: str | None = None
    # The user to reassign the task to. At a parallel step, the role for which the member acts.
    assignee_id: UUID | None = None
    # An edit that is saved together with the action.
    values: FieldValues = field(default_factory=dict)
    base_values: FieldValues = field(default_factory=dict)


def build_action_error(member: Member, record: RecordData, request: ActionRequest) -> ForbiddenError:
    message = f"role_id={member.role_id} may not take action={request.action} at step_id={record.current_step_id}"
    return ForbiddenError(message, ErrorCode.ACTION_NOT_ALLOWED)


def check_action(member: Member, record: RecordData, request: ActionRequest, is_allowed: bool) -> None:
    # A record that has left the step is no longer assigned to the member. That is a conflict, not a ForbiddenError.
    if member.get_access(record.process_id).act:
        check_step_entry(record, request.from_step_id, request.step_entry_number)
    if not is_allowed:
        raise build_action_error(member, record, request)


def check_comment(entry: HistoryEntryData) -> None:
    if entry.comment is None:
        raise ValidationError(f"action={entry.action} requires a comment", ErrorCode.COMMENT_REQUIRED)


def build_action_entry(author: Author, record: RecordData, request: ActionRequest) -> HistoryEntryData:
    """`record` is still at the step at which the action is taken."""
    entry = author.build_entry(record, HistoryAction(request.action))
    entry.from_step_id = record.current_step_id
    entry.comment = (request.comment or "").strip() or None
    return entry


def attribute_action(member: Member, record: RecordData, entry: HistoryEntryData) -> None:
    """Name the assignee for whom `member` acts, if that is someone else. A delegate then keeps read access."""
    represented_ids = get_represented_ids(member, record)
    other_role_ids = set(record.pending_role_ids) - {entry.assignee_id} if entry.assignee_id else set()
    matching_ids = [match for match in list_matching_assignee_ids(member, record) if match not in other_role_ids]
    if not matching_ids:
        entry.on_behalf_of_id = entry.assignee_id or next(iter(record.assignee_ids), None)
    elif represented_ids[matching_ids[0]] != member.user_id:
        entry.on_behalf_of_id = represented_ids[matching_ids[0]]
        record.all_assignee_ids = [*record.all_assignee_ids, member.user_id]


def select_parallel_role(member: Member, record: RecordData, request: ActionRequest) -> UUID:
    """An admin and a member of the escalation role may act for any pending role."""
    matching_ids = list_matching_assignee_ids(member, record)
    role_ids = [role_id for role_id in matching_ids if role_id in record.pending_role_ids]
    if member.get_access(record.process_id).admin or role_ids != matching_ids:
        role_ids += record.pending_role_ids
    if request.assignee_id not in (None, *role_ids):
        raise build_action_error(member, record, request)
    return request.assignee_id or role_ids[0]


def follow_transition(batch: RecordBatch, record: RecordData, entry: HistoryEntryData) -> list[Transition]:
    """Return the selected transition and those of the automatic steps after it."""
    workflow = batch.configuration.get_workflow(record)
    selection = select_transition(workflow, record.current_step_id, Action(entry.action), record.values)
    if selection.transition is None:
        message = f"No transition matches action={entry.action} at step_id={record.current_step_id}"
        raise ValidationError(message, ErrorCode.NO_MATCHING_TRANSITION)
    entry.from_step_entered_at = record.step_entered_at
    apply_decision(record, workflow, selection.transition, selection.read_field_keys)
    return [selection.transition, *advance_record(batch, record, workflow, selection.transition.to_step_id, entry)]


def act_on_record(batch: RecordBatch, author: Author, record_id: UUID, request: ActionRequest) -> RecordData:
    member = author.member
    record = batch.copy_readable_record(member, record_id)
    step = get_step(batch.configuration.get_workflow(record), record.current_step_id)
    check_action(member, record, request, can_act_on_record(member, record) and request.action in step.actions)
    hidden_keys = member.get_access(record.process_id).hidden_field_keys
    step_keys = add_calculated_keys(
        batch.configuration.get_fields(record), (step_field.key for step_field in step.step_fields)
    )
    check_seen_values(record, request.base_revision, member.user_id, hidden_keys, step_keys)

    entry = build_action_entry(author, record, request)
    if any(options.requires_comment for options in step.action_options if options.action == request.action):
        check_comment(entry)
    if record.pending_role_ids:
        entry.assignee_id = select_parallel_role(member, record, request)
    attribute_action(member, record, entry)
    if request.values:
        writable_keys = get_writable_step_keys(member, record, step)
        entry.value_changes = edit_values(batch, member, record, request.values, request.base_values, writable_keys)
    if request.action != Action.REJECT:
        check_required_step_fields(batch, member, record, step)

    record.has_approval = record.has_approval or request.action == Action.APPROVE
    remaining_role_ids = [role_id for role_id in record.pending_role_ids if role_id != entry.assignee_id]
    transitions = []
    if remaining_role_ids and request.action != Action.REJECT:
        record.pending_role_ids = remaining_role_ids
        record.assignee_ids = [other_id for other_id in record.assignee_ids if other_id != entry.assignee_id]
    else:
        transitions = follow_transition(batch, record, entry)
    resolve_references(batch, member, record, {change.key: change.new_value for change in entry.value_changes})
    batch.add_revision(record, entry)
    create_linked_records(batch, member, record, transitions)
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
            entry = Author(member).build_entry(record, HistoryAction.MOVE)
            entry.from_step_id = record.current_step_id
            record.workflow_version_id = workflow_version.id
            if record.is_returned:
                entry.to_step_id = record.current_step_id = workflow_version.start_step_id
            else:
                entry.from_step_entered_at = record.step_entered_at
                advance_record(batch, record, workflow_version, step_id_by_old_id[record.current_step_id], entry)
            batch.add_revision(record, entry)
