"""The checks that apply to every write of field values."""

from collections.abc import Iterable, Sequence, Set

import msgspec

from formlane.access.rules import Member, can_edit_record, get_editable_field_keys
from formlane.attachments.service import link_attachments
from formlane.core.errors import ErrorCode, ForbiddenError, PayloadTooLargeError, ValidationError
from formlane.core.http.request_parsing import build_field_error
from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import HANDLERS_BY_TYPE
from formlane.forms.issues import ValueIssue
from formlane.forms.validation import validate_entered_values, validate_state, validate_values
from formlane.lookup_tables.references import can_reference_record
from formlane.records.definitions import RecordData, ValueChange
from formlane.records.writes.batch import RecordBatch
from formlane.records.writes.conflicts import ChangeConflictError, build_edit_conflict
from formlane.records.writes.merging import apply_value_changes, merge_values

MAX_VALUES_BYTE_COUNT = 1024 * 1024


def raise_for_issues(issues: Iterable[ValueIssue]) -> None:
    if messages_by_path := {f"payload.values.{issue.key}": [issue.message] for issue in issues}:
        raise build_field_error(messages_by_path)


def check_values(fields: Sequence[FieldDef], values: FieldValues) -> None:
    raise_for_issues(validate_values(fields, values))


def check_values_size(values: FieldValues) -> None:
    if len(msgspec.json.encode(values)) > MAX_VALUES_BYTE_COUNT:
        raise PayloadTooLargeError(
            f"The record's values exceed the limit of {MAX_VALUES_BYTE_COUNT} bytes",
            ErrorCode.RECORD_TOO_LARGE,
            {"maxByteCount": MAX_VALUES_BYTE_COUNT},
        )


def resolve_references(batch: RecordBatch, member: Member, record: RecordData, new_values: FieldValues) -> None:
    """Check the users and records that `new_values` name, and link their attachments. Nothing may fail after that."""
    fields = [field for field in batch.configuration.get_fields(record) if new_values.get(field.key) is not None]
    attachment_ids = []
    for field in fields:
        handler, value = HANDLERS_BY_TYPE[field.type], new_values[field.key]
        attachment_ids += handler.get_attachment_ids(field, value)
        for user_id in handler.get_user_ids(value):
            if user_id not in batch.configuration.active_user_ids:
                raise ValidationError(
                    f"values.{field.key}: user_id={user_id} is not an active member of the workspace",
                    ErrorCode.USER_NOT_MEMBER,
                    {"fieldKeys": [field.key]},
                )
        for record_id in handler.get_record_ids(value):
            if not can_reference_record(member, field, batch.find_referenced_record(record_id)):
                raise ValidationError(
                    f"values.{field.key}: record_id={record_id} is not a readable record of the field's lookup table",
                    ErrorCode.REFERENCE_UNAVAILABLE,
                    {"fieldKeys": [field.key]},
                )
    if attachment_ids:
        batch.lock_uploads(member)
        link_attachments(member, record.id, fields, new_values)


def apply_form_rules(
    batch: RecordBatch, member: Member, record: RecordData, changes: Sequence[ValueChange], editable_keys: Set[str]
) -> list[ValueChange]:
    """Return the valid `changes` with their effects on other fields. Only what they affect is validated."""
    if not changes:
        return []
    form = batch.configuration.get_member_form(member, record)
    old_state = form.evaluate_values(record.values)
    state = form.evaluate_values(apply_value_changes(record.values, changes))
    all_changes = [
        ValueChange(field.key, record.values.get(field.key), state.values.get(field.key))
        for field in batch.configuration.get_fields(record)
        if old_state.values.get(field.key) != state.values.get(field.key)
    ]
    # A newly active field is required only of a member who may fill it in.
    activated_keys = (old_state.inactive_keys - state.inactive_keys) & editable_keys
    affected_keys = {change.key for change in all_changes} | activated_keys
    raise_for_issues(validate_state(form.visible_fields, state, affected_keys))
    return [change for change in all_changes if change.old_value != change.new_value]


def edit_values(
    batch: RecordBatch,
    member: Member,
    record: RecordData,
    values: FieldValues,
    base_values: FieldValues,
    step_keys: Set[str] = frozenset(),
) -> list[ValueChange]:
    """Merge the edit from `base_values` to `values` into `record`, and return what changed.

    `step_keys` are the fields that the member fills in as an assignee, for which no `edit` permission is needed.
    """
    if not (can_edit_record(member, record) or (step_keys and values.keys() <= step_keys)):
        message = f"role_id={member.role_id} lacks permission 'edit' on record_id={record.id} in its current state"
        raise ForbiddenError(message, ErrorCode.RECORD_NOT_EDITABLE)
    form = batch.configuration.get_member_form(member, record)
    fields = [field for field in form.visible_fields if field.key in values]
    raise_for_issues(validate_entered_values(fields, values))

    merge = merge_values(fields, base_values, values, record.values)
    written_keys = {change.key for change in merge.changes}.union(merge.conflicting_keys)
    form_keys = [field.key for field in batch.configuration.get_fields(record)]
    editable_keys = get_editable_field_keys(member, record, form_keys, form.step_only_keys) | step_keys
    if locked_keys := sorted(written_keys - editable_keys):
        message = f"The fields {locked_keys} of record_id={record.id} were read by a condition or belong to a step"
        raise ForbiddenError(message, ErrorCode.FIELD_LOCKED, {"fieldKeys": locked_keys})
    if merge.conflicting_keys:
        conflicting_fields = [field for field in fields if field.key in merge.conflicting_keys]
        raise ChangeConflictError(build_edit_conflict(record, conflicting_fields, values, base_values))

    changes = apply_form_rules(batch, member, record, merge.changes, editable_keys)
    record.values = apply_value_changes(record.values, changes)
    check_values_size(record.values)
    if record.has_approval:
        changed_keys = {change.key for change in changes} - (form.step_only_keys & step_keys)
        record.changed_after_approval_keys = sorted(changed_keys.union(record.changed_after_approval_keys))
    return changes
