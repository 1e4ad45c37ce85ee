"""Opaque cursors for keyset paging. A cursor is not signed, so it must hold nothing that grants access."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import TypeVar

import msgspec

from formlane.core.http.request_parsing import build_field_error, check_storable_value

Position = TypeVar("Position")


def encode_cursor(position: object) -> str:
    return urlsafe_b64encode(msgspec.json.encode(position)).decode().rstrip("=")


def decode_cursor(cursor: str, position_type: type[Position], parameter_name: str) -> Position:
    """Raise a ValidationError that names `parameter_name` unless `cursor` encodes a `position_type`."""
    try:
        position = msgspec.json.decode(urlsafe_b64decode(cursor + "=" * (-len(cursor) % 4)))
        check_storable_value(position, (parameter_name,))
        return msgspec.convert(position, position_type)
    except (ValueError, RecursionError, msgspec.DecodeError) as error:
        raise build_field_error({parameter_name: ["Not a valid cursor."]}) from error
