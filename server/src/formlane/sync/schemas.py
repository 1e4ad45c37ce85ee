from typing import Any

from marshmallow import EXCLUDE, fields, validate

from formlane.core.schemas import (
    BaseSchema,
    CounterField,
    ErrorBodySchema,
    NameField,
    ResponseSchema,
    WorkspaceQuerySchema,
)
from formlane.records.schemas import ProcessRecordSchema
from formlane.records.writes.conflicts import ConflictReason
from formlane.sync.definitions import ChangeOperation, ChangeStatus
from formlane.workflows.schemas import RecordActionField

MAX_CHANGE_COUNT = 200
MAX_COMMENT_LENGTH = 10_000
DEFAULT_FEED_PAGE_SIZE = 500
MAX_FEED_PAGE_SIZE = 1000


def build_values_field(**kwargs: Any) -> fields.Dict:
    return fields.Dict(metadata={"additionalProperties": {}}, **kwargs)


def build_literal_field(value: str) -> fields.String:
    return fields.String(required=True, validate=validate.OneOf([str(value)]))


class CreatePayloadSchema(BaseSchema):
    process_id = fields.UUID(required=True)
    form_version_id = fields.UUID(required=True)
    values = build_values_field(required=True)


class UpdatePayloadSchema(BaseSchema):
    values = build_values_field(required=True)
    base_values = build_values_field(required=True)


class ActionPayloadSchema(BaseSchema):
    action = RecordActionField(required=True)
    from_step_id = fields.String(required=True)
    step_entry_number = CounterField(required=True)
    comment = fields.String(allow_none=True, validate=validate.Length(max=MAX_COMMENT_LENGTH))
    assignee_id = fields.UUID(
        metadata={"description": "The new assignee of `reassignTask`. At a parallel step, the role to act for."}
    )
    values = build_values_field()
    base_values = build_values_field()


class CommentPayloadSchema(BaseSchema):
    text = NameField(max_length=MAX_COMMENT_LENGTH, required=True)


class ChangeSchema(BaseSchema):
    class Meta:
        # A device may send its queue entry whole, with local keys such as `attempts` and `lastError`.
        unknown = EXCLUDE

    id = fields.UUID(required=True, metadata={"description": "The idempotency key."})
    entity = build_literal_field("record")
    entity_id = fields.UUID(required=True)
    base_revision = CounterField(required=True)
    created_at = fields.AwareDateTime(metadata={"description": "When the device queued the change."})


class CreateChangeSchema(ChangeSchema):
    op = build_literal_field(ChangeOperation.CREATE)
    payload = fields.Nested(CreatePayloadSchema, required=True)


class UpdateChangeSchema(ChangeSchema):
    op = build_literal_field(ChangeOperation.UPDATE)
    payload = fields.Nested(UpdatePayloadSchema, required=True)


class ActionChangeSchema(ChangeSchema):
    op = build_literal_field(ChangeOperation.ACTION)
    payload = fields.Nested(ActionPayloadSchema, required=True)


class CommentChangeSchema(ChangeSchema):
    op = build_literal_field(ChangeOperation.COMMENT)
    payload = fields.Nested(CommentPayloadSchema, required=True)


class DeleteChangeSchema(ChangeSchema):
    op = build_literal_field(ChangeOperation.DELETE)


CHANGE_SCHEMA_BY_OPERATION: dict[str, ChangeSchema] = {
    ChangeOperation.CREATE: CreateChangeSchema(),
    ChangeOperation.UPDATE: UpdateChangeSchema(),
    ChangeOperation.ACTION: ActionChangeSchema(),
    ChangeOperation.COMMENT: CommentChangeSchema(),
    ChangeOperation.DELETE: DeleteChangeSchema(),
}


class MergedValuesSchema(ResponseSchema):
    """For a table: the edits of both sides, with the conflicting cells and rows of the named side."""

    local = fields.Raw(allow_none=True)
    remote = fields.Raw(allow_none=True)


class FieldConflictSchema(BaseSchema):
    key = fields.String(required=True)
    local_value = fields.Raw(
        required=True,
        allow_none=True,
        metadata={"description": "What the caller entered or, for `valuesChanged`, last saw."},
    )
    remote_value = fields.Raw(required=True, allow_none=True)
    merged_values = fields.Nested(MergedValuesSchema, allow_none=True)
    changed_by = fields.UUID(required=True)
    changed_at = fields.DateTime(required=True)


class ChangeConflictSchema(ResponseSchema):
    reason = fields.Enum(ConflictReason, by_value=fields.String)
    # Marshmallow reserves the attribute `fields`.
    field_conflicts = fields.List(fields.Nested(FieldConflictSchema), attribute="fields", data_key="fields")
    changed_by = fields.UUID()
    changed_at = fields.DateTime()


class ChangeResultSchema(BaseSchema):
    change_id = fields.String(required=True)
    status = fields.Enum(ChangeStatus, by_value=fields.String, required=True)
    record = fields.Nested(ProcessRecordSchema)
    conflict = fields.Nested(ChangeConflictSchema)
    error = fields.Nested(ErrorBodySchema)


class FeedQuerySchema(WorkspaceQuerySchema):
    since = fields.String(metadata={"description": "The last response's `cursor`. Absent on the first sync."})
    limit = fields.Integer(load_default=DEFAULT_FEED_PAGE_SIZE, validate=validate.Range(1, MAX_FEED_PAGE_SIZE))


class FeedPageSchema(ResponseSchema):
    records = fields.Nested(ProcessRecordSchema, many=True)
    removed_record_ids = fields.List(fields.UUID())
    cursor = fields.String()
    has_more = fields.Boolean()
    requires_cache_reset = fields.Boolean()
