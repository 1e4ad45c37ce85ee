from marshmallow import fields

from formlane.core.schemas import BaseSchema, validate_time_zone
from formlane.exports.writers import FileFormat
from formlane.records.queries.definitions import RecordFilter, RecordSort
from formlane.records.queries.schemas import RecordFilterSchema, RecordSortSchema


class RecordExportSchema(BaseSchema):
    workspace_id = fields.UUID(required=True)
    record_filter = fields.Nested(RecordFilterSchema, data_key="filter", load_default=RecordFilter)
    sort = fields.Nested(RecordSortSchema, load_default=RecordSort)
    file_format = fields.Enum(FileFormat, by_value=fields.String, data_key="format", required=True)
    time_zone = fields.String(load_default="UTC", validate=validate_time_zone)
