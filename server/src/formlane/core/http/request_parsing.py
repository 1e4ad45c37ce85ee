"""The request boundary: refuses input that is malformed or that PostgreSQL cannot store."""

import math
import re
from typing import Any, NoReturn

import marshmallow
import msgspec
from flask import Request, Response
from flask.json.provider import JSONProvider
from webargs.flaskparser import FlaskParser

from formlane.core.errors import InvalidRequestError, ValidationError
from formlane.core.schemas import OptionalBodySchema

MAX_JSON_BYTE_COUNT = 5 * 1024 * 1024
MAX_JSON_DEPTH = 32
# Marshmallow loads every item of a list before it checks the length, which takes minutes for 5 MB of `{}`.
MAX_JSON_VALUE_COUNT = 50_000
SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")


class MsgspecJsonProvider(JSONProvider):
    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return msgspec.json.encode(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return msgspec.json.decode(s)

    def response(self, *args: Any, **kwargs: Any) -> Response:
        """Unlike the default, sends the encoder's bytes without two conversions."""
        return Response(msgspec.json.encode(self._prepare_response_obj(args, kwargs)), mimetype="application/json")


def build_field_error(messages_by_path: dict[str, list[str]]) -> ValidationError:
    summary = " ".join(f"{path}: {' '.join(messages)}" for path, messages in messages_by_path.items())
    return ValidationError(summary, details={"fields": messages_by_path})


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> dict[str, list[str]]:
    """Turn Marshmallow's nested `messages` into `{"fields.0.key": [...]}`."""
    if not isinstance(messages, dict):
        return {".".join(path) or "body": [str(message) for message in messages]}
    messages_by_path: dict[str, list[str]] = {}
    for key, nested_messages in messages.items():
        messages_by_path |= flatten_messages(nested_messages, path if key == "_schema" else (*path, str(key)))
    return messages_by_path


def check_storable_value(value: Any, path: tuple[str | int, ...] = ()) -> int:
    """Return the number of values in `value`. Raise ValidationError if jsonb cannot hold it or it exceeds a limit."""
    value_count = 1
    if isinstance(value, str):
        if "\x00" in value or (not value.isascii() and SURROGATE_PATTERN.search(value)):
            raise build_field_error({".".join(map(str, path)): ["Must not contain NUL or a lone surrogate."]})
    elif isinstance(value, float):
        if not math.isfinite(value):
            raise build_field_error({".".join(map(str, path)): ["Must be a finite number."]})
    elif isinstance(value, dict | list):
        if len(path) >= MAX_JSON_DEPTH:
            raise build_field_error({".".join(map(str, path)): [f"Exceeds the nesting depth of {MAX_JSON_DEPTH}."]})
        if isinstance(value, dict):
            check_storable_value("".join(value.keys()), path)
        for key, item in value.items() if isinstance(value, dict) else enumerate(value):
            value_count += check_storable_value(item, (*path, key))
            if value_count > MAX_JSON_VALUE_COUNT:
                raise build_field_error({".".join(map(str, path)): [f"Exceeds {MAX_JSON_VALUE_COUNT} values."]})
    return value_count


def decode_json_body(request: Request) -> Any:
    """Unlike the `json` module, msgspec refuses NaN, 1e999 and lone surrogates, which jsonb cannot hold."""
    try:
        return msgspec.json.decode(request.get_data())
    except (msgspec.DecodeError, UnicodeDecodeError, RecursionError) as error:
        raise InvalidRequestError(f"The request body is not valid JSON: {error}") from error


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: marshmallow.Schema) -> Any:
        if isinstance(schema, OptionalBodySchema) and not req.get_data():
            return {}
        body = decode_json_body(req)
        check_storable_value(body)
        return body

    def load_querystring(self, req: Request, schema: marshmallow.Schema) -> Any:
        check_storable_value(req.args.to_dict(flat=False))
        return super().load_querystring(req, schema)

    def handle_error(self, error: marshmallow.ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under their location, "json" or "query".
        (messages,) = error.messages_dict.values()
        raise build_field_error(flatten_messages(messages)) from error
