"""Every record leaves the server through ProcessRecordSchema, which strips the reader's hidden fields."""

from operator import attrgetter
from typing import Any
from uuid import UUID

import msgspec
from marshmallow import fields

from formlane.access.reader import get_hidden_field_keys
from formlane.core.schemas import ResponseSchema
from formlane.records.definitions import HistoryAction, RecordData, SerializedRecord
from formlane.records.stripping import encode_json, encode_visible_record
from formlane.workflows.definitions import RecordStatus


class ValueChangeSchema(ResponseSchema):
    key = fields.String()
    old_value = fields.Raw(allow_none=True)
    new_value = fields.Raw(allow_none=True)


class HistoryEntrySchema(ResponseSchema):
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
    revision = fields.Integer(metadata={"description": "The revision of the record that the entry produced."})
    from_step_entered_at = fields.DateTime(allow_none=True)

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        # The app uses this type for the entries of queued changes too, which lack both.
        field_obj.required = field_name not in ("revision", "from_step_entered_at")


class RecordStateSchema(ResponseSchema):
    """A record without its values and history. `Record.state_json` stores it, so a change needs a migration."""

    id = fields.UUID()
    workspace_id = fields.UUID()
    process_id = fields.UUID()
    form_version_id = fields.UUID()
    workflow_version_id = fields.UUID()
    record_number = fields.String()
    submitter_id = fields.UUID()
    source_record_id = fields.UUID(allow_none=True, metadata={"description": "The record whose transition created it."})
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


STATE_KEY_BY_NAME = {name: field.data_key for name, field in RecordStateSchema().fields.items()}
StateStruct = msgspec.defstruct("StateStruct", list(STATE_KEY_BY_NAME), rename=STATE_KEY_BY_NAME.get)
get_state_attributes = attrgetter(*STATE_KEY_BY_NAME)


def encode_record_state(record: RecordData) -> str:
    """A batch encodes hundreds of records, for which a call to each Marshmallow field is too slow."""
    return encode_json(StateStruct(*get_state_attributes(record)))


def serialize_record(record: RecordData) -> SerializedRecord:
    parts = encode_record_state(record), encode_json(record.values), encode_json(record.history)
    return SerializedRecord(str(record.id), str(record.process_id), *parts)


class ProcessRecordSchema(RecordStateSchema):
    """A record. The name avoids TypeScript's built-in `Record`."""

    values = fields.Dict(keys=fields.String())
    history = fields.List(fields.Nested(HistoryEntrySchema), metadata={"description": "Oldest first."})

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """`obj` is one RecordData or, with `many`, a list of SerializedRecord."""
        if not (many or self.many):
            return encode_visible_record(serialize_record(obj), get_hidden_field_keys(obj.process_id))
        process_ids = {record.process_id for record in obj}
        keys_by_process_id = {process_id: get_hidden_field_keys(UUID(process_id)) for process_id in process_ids}
        return [encode_visible_record(record, keys_by_process_id[record.process_id]) for record in obj]
