"""Marshmallow base classes and the fields that several features share."""

from typing import Any
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from marshmallow import Schema, ValidationError, fields, validate

from formlane.core.errors import ErrorCode

MAX_NAME_LENGTH = 60
MAX_POSTGRES_INTEGER = 2**31 - 1


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def validate_time_zone(name: str) -> None:
    try:
        ZoneInfo(name)
    except (ZoneInfoNotFoundError, ValueError, OSError) as error:
        raise ValidationError("Must be an IANA time zone, such as Europe/Berlin.") from error


class BaseSchema(Schema):
    """Attributes are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ResponseSchema(BaseSchema):
    """A response always has every key, so the generated types have no optional properties."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class OptionalBodySchema(BaseSchema):
    """A request body that may be omitted, as may each of its keys."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = False


class NameField(fields.String):
    """Text of 1 to `max_length` characters, after surrounding whitespace is removed."""

    def __init__(self, max_length: int = MAX_NAME_LENGTH, **kwargs: Any) -> None:
        super().__init__(validate=validate.Length(min=1, max=max_length), **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, attr, data, **kwargs).strip()


class CounterField(fields.Integer):
    """A revision, version or count in a JSON body: a whole number that fits PostgreSQL's `integer`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=validate.Range(min=0, max=MAX_POSTGRES_INTEGER), **kwargs)


class WorkspaceQuerySchema(BaseSchema):
    workspace_id = fields.UUID(required=True)


class ErrorBodySchema(ResponseSchema):
    code = fields.Enum(ErrorCode, by_value=fields.String)
    message = fields.String()
    details = fields.Dict(keys=fields.String())
