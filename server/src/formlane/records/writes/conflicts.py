"""Detects that a record changed in a way that the author of a change has not seen."""

from collections.abc import Sequence, Set
from dataclasses import dataclass, replace
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from formlane.forms.definitions import FieldDef, FieldValues
from formlane.forms.field_types import merge_value
from formlane.records.definitions import HistoryEntryData, RecordData
from formlane.workflows.definitions import RecordStatus

# After the restore of a backup, an open record's revision continues at the next multiple of this number.
REVISION_BLOCK_SIZE = 100_000


class ConflictReason(StrEnum):
    # Both sides edited the same field.
    SAME_FIELD = "sameField"
    # The other reasons apply to actions.
    VALUES_CHANGED = "valuesChanged"
    STEP_CHANGED = "stepChanged"
    STEP_REENTERED = "stepReentered"
    REVISION_LOST = "revisionLost"


@dataclass(frozen=True)
class MergedValues:
    """A table with the edits of both sides, in which the conflicting cells and rows are those of one side."""

    local: Any
    remote: Any


@dataclass(frozen=True)
class FieldConflict:
    key: str
    local_value: Any
    remote_value: Any
    changed_by: UUID
    changed_at: datetime
    merged_values: MergedValues | None = None


@dataclass(frozen=True)
class ChangeConflict:
    reason: ConflictReason
    fields: list[FieldConflict]
    changed_by: UUID
    changed_at: datetime


class ChangeConflictError(Exception):
    def __init__(self, conflict: ChangeConflict) -> None:
        super().__init__(f"The change conflicts with the record: reason={conflict.reason}")
        self.conflict = conflict


def get_last_edit(record: RecordData, key: str) -> HistoryEntryData:
    """Return the entry that gave the field `key` its current value."""
    edits = (entry for entry in reversed(record.history) if any(change.key == key for change in entry.value_changes))
    return next(edits, record.history[0])


def build_value_conflict(reason: ConflictReason, record: RecordData, local_values: FieldValues) -> ChangeConflict:
    """The conflict reveals the record's value for each key of `local_values`, so none of them may be hidden."""
    fields = []
    for key, local_value in local_values.items():
        entry = get_last_edit(record, key)
        fields.append(FieldConflict(key, local_value, record.values.get(key), entry.user_id, entry.at))
    latest_field = max(fields, key=lambda field: field.changed_at)
    return ChangeConflict(reason, fields, latest_field.changed_by, latest_field.changed_at)


def build_edit_conflict(
    record: RecordData, fields: Sequence[FieldDef], values: FieldValues, base_values: FieldValues
) -> ChangeConflict:
    """`fields` are the conflicting ones."""
    conflict = build_value_conflict(
        ConflictReason.SAME_FIELD, record, {field.key: values[field.key] for field in fields}
    )
    field_conflicts = []
    for field, field_conflict in zip(fields, conflict.fields, strict=True):
        base, local, remote = base_values.get(field.key), field_conflict.local_value, field_conflict.remote_value
        merged_values = MergedValues(
            local=merge_value(field, base, remote, local).value, remote=merge_value(field, base, local, remote).value
        )
        field_conflicts.append(replace(field_conflict, merged_values=merged_values if field.columns else None))
    return replace(conflict, fields=field_conflicts)


def is_lost_revision(record: RecordData, revision: int) -> bool:
    """Whether `revision` was written before the restore of a backup that does not contain it."""
    block_index, offset = divmod(revision, REVISION_BLOCK_SIZE)
    is_before_restore = block_index < record.revision // REVISION_BLOCK_SIZE
    # The first number of a block has no history entry: it is 0, or the revision that a restore assigned.
    return is_before_restore and offset > 0 and all(entry.revision != revision for entry in record.history)


def check_seen_values(
    record: RecordData, base_revision: int, user_id: UUID, hidden_keys: Set[str], step_keys: Set[str]
) -> None:
    """Raise ChangeConflictError if a user other than `user_id` changed a visible field after `base_revision`.

    What the other roles of a parallel step have filled into its `step_keys` is no conflict.
    """
    if is_lost_revision(record, base_revision):
        last_entry = record.history[-1]
        raise ChangeConflictError(ChangeConflict(ConflictReason.REVISION_LOST, [], last_entry.user_id, last_entry.at))
    seen_values: FieldValues = {}
    for entry in record.history:
        if entry.revision > base_revision and entry.user_id != user_id:
            is_parallel_action = entry.from_step_id == record.current_step_id and entry.to_step_id is None
            for change in entry.value_changes:
                if change.key not in hidden_keys and not (is_parallel_action and change.key in step_keys):
                    seen_values.setdefault(change.key, change.old_value)
    if seen_values:
        raise ChangeConflictError(build_value_conflict(ConflictReason.VALUES_CHANGED, record, seen_values))


def check_step_entry(record: RecordData, step_id: str, step_entry_number: int) -> None:
    """Raise ChangeConflictError if `record` has left `step_id` since `step_entry_number`, even if it has returned."""
    if (record.current_step_id, record.step_entry_number) == (step_id, step_entry_number):
        return
    is_at_step = record.current_step_id == step_id and record.status == RecordStatus.OPEN and not record.is_returned
    reason = ConflictReason.STEP_REENTERED if is_at_step else ConflictReason.STEP_CHANGED
    entry = next(entry for entry in reversed(record.history) if entry.to_step_id)
    raise ChangeConflictError(ChangeConflict(reason, [], entry.user_id, entry.at))
