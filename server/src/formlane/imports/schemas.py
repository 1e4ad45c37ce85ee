from typing import Any

from marshmallow import fields, post_load, validate

from formlane.core.errors import ErrorCode
from formlane.core.schemas import (
    MAX_POSTGRES_INTEGER,
    BaseSchema,
    CounterField,
    NameField,
    ResponseSchema,
    WorkspaceQuerySchema,
)
from formlane.forms.definitions import FieldType
from formlane.forms.issues import ValueIssueCode
from formlane.forms.schemas import FieldDefSchema, FieldKeyField
from formlane.imports.cells.suggestions import NEW_FIELD_TYPES
from formlane.imports.definitions import ColumnOverride, ImportOptions, Notation, RowIssueCode
from formlane.imports.models import ImportStatus
from formlane.imports.reading.encodings import LegacyEncoding
from formlane.imports.reading.limits import MAX_COLUMN_COUNT
from formlane.imports.service import NewProcess


class ImportUploadQuerySchema(WorkspaceQuerySchema):
    file_name = NameField(max_length=255, required=True)
    process_id = fields.UUID(load_default=None, metadata={"description": "Absent if the import creates its process."})
    encoding = fields.Enum(
        LegacyEncoding, by_value=fields.String, metadata={"description": "For a CSV file that is not Unicode."}
    )


class ColumnOverrideSchema(BaseSchema):
    index = CounterField(required=True)
    is_skipped = fields.Boolean()
    field_key = FieldKeyField(metadata={"description": "For an existing process."})
    field_type = fields.String(
        validate=validate.OneOf([item.value for item in NEW_FIELD_TYPES]),
        metadata={"description": "For a new process."},
    )
    notation = fields.Enum(Notation, by_value=fields.String)

    @post_load
    def build_override(self, data: dict[str, Any], **_kwargs: Any) -> ColumnOverride:
        type_name = data.pop("field_type", None)
        return ColumnOverride(field_type=FieldType(type_name) if type_name else None, **data)


class ImportOptionsSchema(BaseSchema):
    """Whatever is absent is detected from the file."""

    sheet_name = fields.String()
    header_row_number = CounterField()
    column_overrides = fields.List(fields.Nested(ColumnOverrideSchema), validate=validate.Length(max=MAX_COLUMN_COUNT))

    @post_load
    def build_options(self, data: dict[str, Any], **_kwargs: Any) -> ImportOptions:
        return ImportOptions(**data)


class NewProcessSchema(BaseSchema):
    name = NameField(required=True)
    is_lookup_table = fields.Boolean()
    is_private = fields.Boolean(metadata={"description": "Omits the permissions that Publish would propose."})

    @post_load
    def build_new_process(self, data: dict[str, Any], **_kwargs: Any) -> NewProcess:
        return NewProcess(**data)


class ImportStartSchema(BaseSchema):
    options = fields.Nested(ImportOptionsSchema, load_default=ImportOptions)
    new_process = fields.Nested(NewProcessSchema, load_default=None)


class InterpretationSchema(ResponseSchema):
    notation = fields.Enum(Notation, by_value=fields.String)
    value = fields.Raw(allow_none=True)


class AmbiguitySchema(ResponseSchema):
    cell_text = fields.String()
    interpretations = fields.List(fields.Nested(InterpretationSchema))


class ImportColumnSchema(ResponseSchema):
    index = fields.Integer()
    header = fields.String()
    field = fields.Nested(FieldDefSchema, allow_none=True)
    notation = fields.Enum(Notation, by_value=fields.String, allow_none=True)
    ambiguity = fields.Nested(AmbiguitySchema, allow_none=True)


class RowIssueSchema(ResponseSchema):
    code = fields.String(
        validate=validate.OneOf([code.value for codes in (RowIssueCode, ValueIssueCode) for code in codes])
    )
    field_label = fields.String(allow_none=True)
    cell_text = fields.String(allow_none=True)
    limit = fields.Float(allow_none=True)


class SampleRowSchema(ResponseSchema):
    number = fields.Integer()
    values = fields.Dict(keys=fields.String())


class RejectedRowSchema(ResponseSchema):
    number = fields.Integer()
    issues = fields.List(fields.Nested(RowIssueSchema))


class HeaderCandidateSchema(ResponseSchema):
    number = fields.Integer()
    text = fields.String()


class ImportPreviewSchema(ResponseSchema):
    sheet_names = fields.List(fields.String())
    sheet_name = fields.String(allow_none=True)
    header_row_number = fields.Integer()
    header_candidates = fields.List(fields.Nested(HeaderCandidateSchema))
    columns = fields.List(fields.Nested(ImportColumnSchema))
    importable_field_keys = fields.List(fields.String())
    missing_field_keys = fields.List(fields.String(), metadata={"description": "Required fields without a column."})
    row_count = fields.Integer()
    sample_rows = fields.List(fields.Nested(SampleRowSchema))
    rejected_count = fields.Integer(metadata={"description": "Among the first 2,000 rows and the footer."})
    rejected_rows = fields.List(fields.Nested(RejectedRowSchema), metadata={"description": "The first few."})


class ImportUploadSchema(ResponseSchema):
    previously_imported_at = fields.DateTime(
        allow_none=True, metadata={"description": "When the same file last added records to the same process."}
    )


class ImportJobSchema(ResponseSchema):
    id = fields.UUID()
    process_id = fields.UUID(allow_none=True)
    file_name = fields.String()
    status = fields.Enum(ImportStatus, by_value=fields.String)
    row_count = fields.Integer()
    imported_count = fields.Integer()
    rejected_count = fields.Integer()
    error_code = fields.Enum(ErrorCode, by_value=fields.String, allow_none=True)
    created_at = fields.DateTime()


class RejectedRowsQuerySchema(BaseSchema):
    after_row_number = fields.Integer(load_default=0, validate=validate.Range(0, MAX_POSTGRES_INTEGER))
