from typing import Any

from marshmallow import ValidationError, fields, post_load, pre_dump, pre_load, validate

from formlane.access.reader import get_hidden_field_keys
from formlane.core.schemas import BaseSchema, CounterField, NameField, ResponseSchema
from formlane.expressions.definitions import EQUALITY_OPERATORS, ORDER_OPERATORS, Operator
from formlane.expressions.parser import MAX_EXPRESSION_LENGTH
from formlane.expressions.schemas import ExpressionSchema
from formlane.forms.definitions import (
    MAX_FIELD_COUNT,
    MAX_OPTION_COUNT,
    Calculation,
    CalculationOperator,
    FieldCheck,
    FieldDef,
    FieldType,
)
from formlane.forms.field_types.number import MAX_MAGNITUDE
from formlane.forms.models import FormVersion
from formlane.forms.rules.redaction import redact_form

MAX_COLUMN_COUNT = 10
MAX_OPERAND_COUNT = 10
MAX_CHECK_COUNT = 5


class FieldKeyField(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        # The app's validators drop the key `__proto__`. Python's `$` also matches before a final newline.
        pattern = validate.Regexp(
            r"^(?!__proto__$)[a-z0-9_]{1,40}(?!\n)$",
            error="Must be 1 to 40 characters from [a-z0-9_], and not __proto__.",
        )
        super().__init__(validate=pattern, **kwargs)


def validate_operand(operand: Any) -> None:
    if not (isinstance(operand, str) or (type(operand) in (int, float) and abs(operand) <= MAX_MAGNITUDE)):
        raise ValidationError(f"Must be a field key, or a number whose magnitude is at most {MAX_MAGNITUDE}.")


class CalculationSchema(BaseSchema):
    operator = fields.Enum(CalculationOperator, by_value=fields.String, required=True)
    operands = fields.List(
        fields.Raw(validate=validate_operand, metadata={"type": ["string", "number"]}),
        required=True,
        validate=validate.Length(max=MAX_OPERAND_COUNT),
        metadata={"description": "A string is a field key, and a number is a constant."},
    )
    column_key = FieldKeyField(allow_none=True)

    @post_load
    def build_calculation(self, data: dict[str, Any], **_kwargs: Any) -> Calculation:
        return Calculation(**data)


class FieldCheckSchema(BaseSchema):
    operator = fields.String(
        required=True, validate=validate.OneOf(sorted(map(str, EQUALITY_OPERATORS | ORDER_OPERATORS)))
    )
    field_key = FieldKeyField(required=True)
    message = NameField(max_length=200, required=True)

    @post_load
    def build_check(self, data: dict[str, Any], **_kwargs: Any) -> FieldCheck:
        return FieldCheck(Operator(data["operator"]), data["field_key"], data["message"])


class ColumnDefSchema(BaseSchema):
    """A column of a table field. A field has the same attributes, and more."""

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
    calculation = fields.Nested(CalculationSchema, allow_none=True)
    options = fields.List(NameField(max_length=200), allow_none=True, validate=validate.Length(max=MAX_OPTION_COUNT))
    multiple = fields.Boolean()

    @post_load
    def build_field(self, data: dict[str, Any], **_kwargs: Any) -> FieldDef:
        return FieldDef(**data)


class FieldDefSchema(ColumnDefSchema):
    lookup_table_id = fields.UUID(allow_none=True)
    section = NameField(max_length=200, allow_none=True)
    visibility_condition = NameField(max_length=MAX_EXPRESSION_LENGTH, allow_none=True)
    visibility_expression = fields.Nested(ExpressionSchema, allow_none=True)
    checks = fields.List(
        fields.Nested(FieldCheckSchema), allow_none=True, validate=validate.Length(max=MAX_CHECK_COUNT)
    )
    columns = fields.List(
        fields.Nested(ColumnDefSchema), allow_none=True, validate=validate.Length(max=MAX_COLUMN_COUNT)
    )

    @pre_load
    def omit_visibility_expression(self, data: Any, **_kwargs: Any) -> Any:
        """A client may send a field back as it received it, but the syntax tree always comes from the condition."""
        if not isinstance(data, dict):
            return data
        return {name: value for name, value in data.items() if name != "visibilityExpression"}


class FormVersionSchema(ResponseSchema):
    """A form without the fields that are hidden from the reader, and without the rules that read them."""

    id = fields.UUID()
    process_id = fields.UUID()
    version = fields.Integer()
    # Marshmallow reserves the attribute `fields`.
    field_definitions = fields.List(fields.Nested(FieldDefSchema), attribute="fields", data_key="fields")
    title_field_key = fields.String(allow_none=True)
    created_by = fields.UUID()
    created_at = fields.DateTime()
    replaced_at = fields.DateTime(allow_none=True)

    @pre_dump
    def strip_hidden_fields(self, version: FormVersion, **_kwargs: Any) -> dict[str, Any]:
        hidden_keys = get_hidden_field_keys(version.process_id)
        return {name: getattr(version, name) for name in self.fields if name != "field_definitions"} | {
            "fields": redact_form(version.fields, hidden_keys),
            "title_field_key": None if version.title_field_key in hidden_keys else version.title_field_key,
        }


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
