from typing import Any

from marshmallow import ValidationError, fields, post_dump, post_load, pre_load, validate

from formlane.access.reader import get_hidden_field_keys
from formlane.core.schemas import BaseSchema, CounterField, NameField, ResponseSchema
from formlane.forms.definitions import FieldDef, FieldType
from formlane.forms.models import FormVersion

MAX_FIELD_COUNT = 100
MAX_OPTION_COUNT = 50


class FieldKeyField(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        # The lookahead is there because Python's `$` also matches before a final newline.
        pattern = validate.Regexp(r"^[a-z0-9_]{1,40}(?!\n)$", error="Must be 1 to 40 characters from [a-z0-9_].")
        super().__init__(validate=pattern, **kwargs)


class FieldDefSchema(BaseSchema):
    key = FieldKeyField(required=True)
    label = NameField(max_length=200, required=True)
    type = fields.Enum(FieldType, by_value=fields.String, required=True)
    order = CounterField()
    required = fields.Boolean()
    help_text = fields.String(allow_none=True, validate=validate.Length(max=500))
    min = fields.Float(allow_none=True)
    max = fields.Float(allow_none=True)
    default_value = fields.Raw(allow_none=True)
    multiline = fields.Boolean()
    decimal_count = fields.Integer(allow_none=True, strict=True, validate=validate.Range(min=0, max=6))
    unit = NameField(max_length=20, allow_none=True)
    currency = fields.String(allow_none=True, validate=[validate.Length(equal=3), validate.Regexp("^[A-Z]{3}")])
    options = fields.List(NameField(max_length=200), allow_none=True, validate=validate.Length(max=MAX_OPTION_COUNT))
    multiple = fields.Boolean()

    @post_load
    def build_field(self, data: dict[str, Any], **_kwargs: Any) -> FieldDef:
        return FieldDef(**data)


class FormVersionSchema(ResponseSchema):
    """A form without the fields that are hidden from the reader."""

    id = fields.UUID()
    process_id = fields.UUID()
    version = fields.Integer()
    # Marshmallow reserves the attribute `fields`.
    field_definitions = fields.List(fields.Nested(FieldDefSchema), attribute="fields", data_key="fields")
    title_field_key = fields.String(allow_none=True)
    created_by = fields.UUID()
    created_at = fields.DateTime()
    replaced_at = fields.DateTime(allow_none=True)

    @post_dump(pass_original=True)
    def strip_hidden_fields(self, data: dict[str, Any], form_version: FormVersion, **_kwargs: Any) -> dict[str, Any]:
        hidden_keys = get_hidden_field_keys(form_version.process_id)
        data["fields"] = [field for field in data["fields"] if field["key"] not in hidden_keys]
        if data["titleFieldKey"] in hidden_keys:
            data["titleFieldKey"] = None
        return data


class FormInputSchema(BaseSchema):
    base_version = CounterField(required=True, metadata={"description": "The current version, or 0 if there is none."})
    field_definitions = fields.List(
        fields.Nested(FieldDefSchema), data_key="fields", required=True, metadata={"maxItems": MAX_FIELD_COUNT}
    )
    title_field_key = FieldKeyField(allow_none=True)
    hidden_role_ids_by_field_key = fields.Dict(
        keys=FieldKeyField(),
        values=fields.List(fields.UUID()),
        metadata={"description": "Hides each listed field from exactly its roles. Other fields are unchanged."},
    )

    @pre_load
    def check_field_count(self, data: Any, **_kwargs: Any) -> Any:
        """A length validator would run only after every element of an oversized list has been loaded."""
        if isinstance(data, dict) and isinstance(data.get("fields"), list) and len(data["fields"]) > MAX_FIELD_COUNT:
            raise ValidationError(f"Must have at most {MAX_FIELD_COUNT} fields.", "fields")
        return data


class FormDesignSchema(ResponseSchema):
    """What a process's admin needs in order to edit its form."""

    form_version = fields.Nested(FormVersionSchema, allow_none=True)
    hidden_role_ids_by_field_key = fields.Dict(keys=fields.String(), values=fields.List(fields.UUID()))
    published_type_by_field_key = fields.Dict(
        keys=fields.String(), values=fields.Enum(FieldType, by_value=fields.String)
    )
    process_admin_role_ids = fields.List(fields.UUID())
