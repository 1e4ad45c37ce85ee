"""Every record leaves the server through ProcessRecordSchema, which strips the reader's hidden fields."""

from collections.abc import Callable, Sequence
from functools import cached_property
from operator import attrgetter
from typing import Any

import msgspec
from marshmallow import fields

from formlane.access.reader import get_reader
from formlane.access.rules import Member
from formlane.core.schemas import ResponseSchema
from formlane.records.definitions import HistoryAction, HistoryEntryData, RecordData
from formlane.records.outgoing import OutgoingHistoryEntry, OutgoingRecord
from formlane.workflows.definitions import RecordStatus


class AttributeSchema(ResponseSchema):
    """For objects that are dumped by the hundred, where a call to each field would take most of the request's time."""

    @cached_property
    def output_type(self) -> type[Any]:
        key_by_name = {name: field.data_key or name for name, field in self.dump_fields.items()}
        return msgspec.defstruct(type(self).__name__, list(key_by_name), rename=key_by_name)

    @cached_property
    def attribute_getter(self) -> Callable[[object], tuple[Any, ...]]:
        return attrgetter(*self.dump_fields)

    def copy_attributes(self, source: object) -> Any:
        """Return a struct of the declared attributes, unconverted. The JSON encoder handles UUIDs and datetimes."""
        return self.output_type(*self.attribute_getter(source))


class ValueChangeSchema(AttributeSchema):
    key = fields.String()
    old_value = fields.Raw(allow_none=True)
    new_value = fields.Raw(allow_none=True)


class HistoryEntrySchema(AttributeSchema):
    id = fields.UUID()
    record_id = fields.UUID()
    user_id = fields.UUID()
    action = fields.Enum(HistoryAction, by_value=fields.String)
    from_step_id = fields.String(allow_none=True)
    to_step_id = fields.String(allow_none=True)
    comment = fields.String(allow_none=True)
    at = fields.DateTime()
    value_changes = fields.List(fields.Nested(ValueChangeSchema))
    on_behalf_of_id = fields.UUID(
        allow_none=True, metadata={"description": "The assigned role or user for whom an admin or a delegate acted."}
    )
    assignee_id = fields.UUID(
        allow_none=True,
        metadata={"description": "The new assignee or, at a parallel step, the role for which the action counted."},
    )
    automatic_step_ids = fields.List(fields.String())
    change_id = fields.UUID(allow_none=True, metadata={"description": "The PendingChange that produced the entry."})


VALUE_CHANGE_SCHEMA = ValueChangeSchema()
HISTORY_ENTRY_SCHEMA = HistoryEntrySchema()


def dump_visible_history(
    history: Sequence[HistoryEntryData | OutgoingHistoryEntry], hidden_keys: frozenset[str]
) -> list[Any]:
    visible_entries = []
    for entry in history:
        output = HISTORY_ENTRY_SCHEMA.copy_attributes(entry)
        if entry.value_changes:
            output.value_changes = [
                VALUE_CHANGE_SCHEMA.copy_attributes(change)
                for change in entry.value_changes
                if change.key not in hidden_keys
            ]
        if output.value_changes or entry.action != HistoryAction.UPDATE:
            visible_entries.append(output)
    return visible_entries


def omit_keys(keys: Sequence[str], hidden_keys: frozenset[str]) -> Sequence[str]:
    return [key for key in keys if key not in hidden_keys] if keys else keys


class ProcessRecordSchema(AttributeSchema):
    """A record. The name avoids TypeScript's built-in `Record`."""

    id = fields.UUID()
    workspace_id = fields.UUID()
    process_id = fields.UUID()
    form_version_id = fields.UUID()
    workflow_version_id = fields.UUID()
    record_number = fields.String()
    submitter_id = fields.UUID()
    source_record_id = fields.UUID(allow_none=True, metadata={"description": "The record whose transition created it."})
    values = fields.Dict(keys=fields.String())
    status = fields.Enum(RecordStatus, by_value=fields.String)
    current_step_id = fields.String()
    step_entry_number = fields.Integer()
    step_entered_at = fields.DateTime()
    due_at = fields.DateTime(allow_none=True)
    assignee_role_id = fields.UUID(allow_none=True)
    assignee_ids = fields.List(fields.UUID())
    all_assignee_ids = fields.List(fields.UUID())
    pending_role_ids = fields.List(fields.UUID(), metadata={"description": "Who has yet to act at a parallel step."})
    prevent_self_approval = fields.Boolean()
    is_returned = fields.Boolean()
    has_approval = fields.Boolean()
    locked_field_keys = fields.List(fields.String())
    changed_after_approval_keys = fields.List(fields.String())
    revision = fields.Integer()
    created_at = fields.DateTime()
    updated_at = fields.DateTime()
    deleted = fields.Boolean()
    history = fields.List(fields.Nested(HistoryEntrySchema), metadata={"description": "Oldest first."})

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        reader = get_reader()
        if many or self.many:
            return [self.dump_record(reader, record) for record in obj]
        return self.dump_record(reader, obj)

    def dump_record(self, reader: Member, record: RecordData | OutgoingRecord) -> Any:
        hidden_keys = reader.get_access(record.process_id).hidden_field_keys
        output = self.copy_attributes(record)
        output.values = {key: value for key, value in record.values.items() if key not in hidden_keys}
        output.locked_field_keys = omit_keys(record.locked_field_keys, hidden_keys)
        output.changed_after_approval_keys = omit_keys(record.changed_after_approval_keys, hidden_keys)
        output.history = dump_visible_history(record.history, hidden_keys)
        return output
