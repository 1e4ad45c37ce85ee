from typing import Any

from marshmallow import EXCLUDE, ValidationError, fields, post_load, validate, validates_schema

from formlane.core.schemas import BaseSchema, NameField, ResponseSchema, validate_time_zone
from formlane.dashboard.definitions import Coverage, CoveragePeriod, GroupBy, WidgetDefinition, WidgetType
from formlane.forms.schemas import FieldKeyField
from formlane.records.queries.schemas import RecordFilterSchema
from formlane.records.schemas import ProcessRecordSchema

MAX_ORDER = 1_000_000
MAX_ORDERED_ID_COUNT = 200


class CoverageSchema(BaseSchema):
    process_id = fields.UUID(required=True, metadata={"description": "The process whose records refer to the table."})
    period = fields.Enum(CoveragePeriod, by_value=fields.String, required=True)
    time_zone = fields.String(required=True, validate=validate_time_zone)

    @post_load
    def build_coverage(self, data: dict[str, Any], **_kwargs: Any) -> Coverage:
        return Coverage(**data)


class WidgetInputSchema(BaseSchema):
    class Meta:
        # A widget that was read can be sent back with its `id`.
        unknown = EXCLUDE

    workspace_id = fields.UUID(required=True)
    type = fields.Enum(WidgetType, by_value=fields.String, required=True)
    title = NameField(allow_none=True)
    process_id = fields.UUID(allow_none=True)
    record_filter = fields.Nested(RecordFilterSchema, data_key="filter")
    group_by = fields.Enum(GroupBy, by_value=fields.String, allow_none=True)
    group_by_field = FieldKeyField(allow_none=True, metadata={"description": "An alternative to `groupBy`."})
    coverage = fields.Nested(CoverageSchema, allow_none=True)
    order = fields.Integer(
        strict=True, validate=validate.Range(0, MAX_ORDER), metadata={"description": "A new widget defaults to last."}
    )

    @validates_schema
    def check_grouping(self, data: dict[str, Any], **_kwargs: Any) -> None:
        grouping_count = bool(data.get("group_by")) + bool(data.get("group_by_field"))
        if grouping_count != (1 if data["type"] == WidgetType.BAR else 0):
            raise ValidationError("A bar chart, and no other type, has either `groupBy` or `groupByField`.", "groupBy")
        if not data.get("group_by_field"):
            return
        if not data.get("process_id"):
            raise ValidationError("Required with `groupByField`.", "processId")
        # A filter holds one field value, and each bar needs it for its own.
        if "record_filter" in data and data["record_filter"].field_value:
            raise ValidationError("Cannot be combined with `filter.fieldValue`.", "groupByField")

    @validates_schema
    def check_coverage(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if bool(data.get("coverage")) != (data["type"] == WidgetType.COVERAGE):
            raise ValidationError("Must be set for a coverage widget, and for no other type.", "coverage")
        if "record_filter" in data and data["record_filter"].unreferenced_by:
            raise ValidationError("Must not have `unreferencedBy`, which is derived from `coverage`.", "filter")

    @post_load
    def build_definition(self, data: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        workspace_id, order = data.pop("workspace_id"), data.pop("order", None)
        return {"workspace_id": workspace_id, "order": order, "definition": WidgetDefinition(**data)}


class WidgetOrderInputSchema(BaseSchema):
    workspace_id = fields.UUID(required=True)
    widget_ids = fields.List(fields.UUID(), required=True, validate=validate.Length(max=MAX_ORDERED_ID_COUNT))


class WidgetSchema(ResponseSchema):
    id = fields.UUID()
    workspace_id = fields.UUID()
    order = fields.Integer()
    type = fields.Enum(WidgetType, by_value=fields.String, attribute="definition.type")
    title = fields.String(allow_none=True, attribute="definition.title")
    process_id = fields.UUID(allow_none=True, attribute="definition.process_id")
    record_filter = fields.Nested(RecordFilterSchema, data_key="filter", attribute="definition.record_filter")
    group_by = fields.Enum(GroupBy, by_value=fields.String, allow_none=True, attribute="definition.group_by")
    group_by_field = fields.String(allow_none=True, attribute="definition.group_by_field")
    coverage = fields.Nested(CoverageSchema, allow_none=True, attribute="definition.coverage")


class RecordCountSchema(ResponseSchema):
    count = fields.Integer(metadata={"description": "The number of records that `filter` selects for the caller."})
    record_filter = fields.Nested(RecordFilterSchema, data_key="filter")


class RecordGroupSchema(RecordCountSchema):
    value = fields.Raw(allow_none=True, metadata={"description": "A field value, step id, status or process id."})
    average_seconds = fields.Integer(allow_none=True)


class WidgetResultSchema(RecordCountSchema):
    records = fields.Nested(ProcessRecordSchema, many=True)
    groups = fields.List(fields.Nested(RecordGroupSchema))
    has_more_groups = fields.Boolean()
    total_count = fields.Integer(allow_none=True, metadata={"description": "For coverage: `count` plus those covered."})


class DashboardItemSchema(ResponseSchema):
    widget = fields.Nested(WidgetSchema)
    result = fields.Nested(WidgetResultSchema)
