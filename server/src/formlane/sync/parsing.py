"""Loads each change of a request on its own, so that a malformed change does not fail the others."""

import json
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import marshmallow

from formlane.core.errors import ApiError, InvalidRequestError, PayloadTooLargeError, ValidationError
from formlane.core.http.request_parsing import build_field_error, check_storable_value, flatten_messages
from formlane.sync.definitions import PendingChange
from formlane.sync.schemas import CHANGE_SCHEMA_BY_OPERATION, MAX_CHANGE_COUNT


@dataclass(frozen=True)
class MalformedChange:
    """The ids are None unless they are well-formed."""

    id: UUID | None
    entity_id: UUID | None
    error: ApiError


ParsedChange = PendingChange | MalformedChange


def find_uuid(item: Any, key: str) -> UUID | None:
    try:
        return UUID(item[key])
    except (AttributeError, KeyError, TypeError, ValueError):
        return None


def load_change(item: Any) -> PendingChange:
    check_storable_value(item)
    schema = CHANGE_SCHEMA_BY_OPERATION.get(str(item.get("op"))) if isinstance(item, dict) else None
    if schema is None:
        raise build_field_error({"op": [f"Must be one of: {', '.join(CHANGE_SCHEMA_BY_OPERATION)}."]})
    try:
        return PendingChange(**schema.load(item))
    except marshmallow.ValidationError as error:
        raise build_field_error(flatten_messages(error.messages)) from error


def parse_change(item: Any) -> ParsedChange:
    try:
        return load_change(item)
    except ValidationError as error:
        return MalformedChange(find_uuid(item, "id"), find_uuid(item, "entityId"), error)


def parse_changes(body: bytes) -> list[ParsedChange]:
    try:
        # msgspec would refuse the whole body for one lone surrogate, which a truncated emoji produces.
        items = json.loads(body)
    except (ValueError, RecursionError) as error:
        raise InvalidRequestError(f"The request body is not valid JSON: {error}") from error
    if not isinstance(items, list):
        raise build_field_error({"body": ["Must be an array of changes."]})
    if len(items) > MAX_CHANGE_COUNT:
        raise PayloadTooLargeError(
            f"change_count={len(items)} exceeds the limit of {MAX_CHANGE_COUNT} changes in one request",
            details={"maxChangeCount": MAX_CHANGE_COUNT},
        )
    return [parse_change(item) for item in items]
