from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from marshmallow import ValidationError, fields

from formlane.core.schemas import BaseSchema
from formlane.exports.writers import FileFormat
from formlane.records.queries.definitions import RecordFilter, RecordSort
from formlane.records.queries.schemas import RecordFilterSchema, RecordSortSchema


def validate_time_zone(name: str) -> None:
    try:
        ZoneInfo(name)
    except (ZoneInfoNotFoundError, ValueError, OSError) as error:
        raise ValidationError("Must be an IANA time zone, such as Europe/Berlin.") from error


class RecordExportSchema(BaseSchema):
    workspace_id = fields.UUID(required=True)
    record_filter = fields.Nested(RecordFilterSchema, data_key="filter", load_default=RecordFilter)
    sort = fields.Nested(RecordSortSchema, load_default=RecordSort)
    file_format = fields.Enum(FileFormat, by_value=fields.String, data_key="format", required=True)
    time_zone = fields.String(load_default="UTC", validate=validate_time_zone)
