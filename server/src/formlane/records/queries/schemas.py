from typing import Any

import msgspec
from marshmallow import ValidationError, fields, post_load, validate

from formlane.core.schemas import MAX_NAME_LENGTH, BaseSchema, ResponseSchema
from formlane.forms.field_types.text import MAX_TEXT_LENGTH
from formlane.forms.schemas import FieldKeyField
from formlane.records.queries.definitions import (
    FieldValueFilter,
    RecordFilter,
    RecordSort,
    ReferrerFilter,
    SortDirection,
    SortKey,
)
from formlane.records.schemas import ProcessRecordSchema
from formlane.workflows.definitions import RecordStatus

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_FILTER_ITEM_COUNT = 200
MAX_SEARCH_TEXT_LENGTH = 500

# `cache_sql` keeps filters in memory, so each text in one needs a limit.
validate_text_length = validate.Length(max=MAX_TEXT_LENGTH)


def build_list_field(item_field: fields.Field[Any]) -> fields.List[Any]:
    return fields.List(item_field, validate=validate.Length(max=MAX_FILTER_ITEM_COUNT))


def validate_scalar(value: Any) -> None:
    if isinstance(value, dict | list):
        raise ValidationError("Must be a string, a number, a boolean or null.")
    if isinstance(value, str):
        validate_text_length(value)


class FieldValueFilterSchema(BaseSchema):
    key = FieldKeyField(required=True)
    value = fields.Raw(required=True, allow_none=True, validate=validate_scalar)

    @post_load
    def build_filter(self, data: dict[str, Any], **_kwargs: Any) -> FieldValueFilter:
        return FieldValueFilter(**data)


class ReferrerFilterSchema(BaseSchema):
    process_id = fields.UUID(required=True)
    created_from = fields.AwareDateTime(required=True)

    @post_load
    def build_filter(self, data: dict[str, Any], **_kwargs: Any) -> ReferrerFilter:
        return ReferrerFilter(**data)


class RecordFilterSchema(BaseSchema):
    process_ids = build_list_field(fields.UUID())
    step_ids = build_list_field(fields.String(validate=validate.Length(max=MAX_NAME_LENGTH)))
    statuses = build_list_field(fields.Enum(RecordStatus, by_value=fields.String))
    assignee_role_ids = build_list_field(fields.UUID())
    submitter_ids = build_list_field(fields.UUID())
    created_from = fields.AwareDateTime(allow_none=True, metadata={"description": "Inclusive."})
    created_before = fields.AwareDateTime(allow_none=True, metadata={"description": "Exclusive."})
    my_tasks = fields.Boolean()
    submitted_by_me = fields.Boolean()
    overdue = fields.Boolean()
    unassigned = fields.Boolean(metadata={"description": "Open records on which no assignee may act. For admins."})
    deleted = fields.Boolean(metadata={"description": "Deleted records instead of the others. For admins."})
    search_text = fields.String(allow_none=True, validate=validate.Length(max=MAX_SEARCH_TEXT_LENGTH))
    record_number = fields.String(
        allow_none=True, validate=validate_text_length, metadata={"description": "A whole record number, in any case."}
    )
    qr_value = fields.String(
        allow_none=True,
        validate=validate_text_length,
        metadata={"description": "The exact value of any visible QR field."},
    )
    field_value = fields.Nested(FieldValueFilterSchema, allow_none=True)
    related_record_id = fields.UUID(
        allow_none=True,
        metadata={"description": "Records that refer to this record, or that one of its transitions created."},
    )
    unreferenced_by = fields.Nested(ReferrerFilterSchema, allow_none=True)

    @post_load
    def build_filter(self, data: dict[str, Any], **_kwargs: Any) -> RecordFilter:
        data |= {name: tuple(value) for name, value in data.items() if isinstance(value, list)}
        return RecordFilter(**data)

    def dump(self, obj: RecordFilter, *, many: bool | None = None) -> dict[str, Any]:
        """Omit the criteria that have their default."""
        return {
            self.fields[name].data_key or name: self.fields[name].serialize(name, obj)
            for name, value in msgspec.structs.asdict(obj).items()
            if value not in (None, False, ())
        }


class RecordSortSchema(BaseSchema):
    by = fields.Enum(SortKey, by_value=fields.String, required=True)
    direction = fields.Enum(SortDirection, by_value=fields.String, required=True)
    field_key = FieldKeyField(metadata={"description": "Required when `by` is `field`."})

    @post_load
    def build_sort(self, data: dict[str, Any], **_kwargs: Any) -> RecordSort:
        return RecordSort(**data)


class RecordQuerySchema(BaseSchema):
    workspace_id = fields.UUID(required=True)
    record_filter = fields.Nested(RecordFilterSchema, data_key="filter", load_default=RecordFilter)
    sort = fields.Nested(RecordSortSchema, load_default=RecordSort)
    cursor = fields.String(load_default=None)
    limit = fields.Integer(strict=True, load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE))


class RecordPageSchema(ResponseSchema):
    records = fields.Nested(ProcessRecordSchema, many=True)
    next_cursor = fields.String(allow_none=True)
